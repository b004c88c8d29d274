import { memoize } from 'lodash-es';
import { z } from 'zod';
import { MAX_ENTRY_TITLE_LENGTH } from '../journalEntry';
import { convertHtmlToText } from '../journalHtml';
import { instantSchema } from '../record';
import { toLocalMoment, type TimeZone } from '../time';
import { addJournalEntry } from './addJournalEntry';
import { convertMarkdownToHtml } from './convertMarkdownToHtml';
import { checkRecordCount } from './ImportError';
import { findTimeZone } from './namedTimeZone';
import { normalizeValue } from './normalizeValue';
import {
  createParsedImport,
  type ImportContext,
  type ParsedImport,
  type Steps,
} from './ParsedImport';

const LEADING_HEADING_PATTERN = /^#{1,6}[ \t].{0,1000}(?:\n|$)/;
/** Words with single spaces and no Markdown syntax, which need neither parser. */
const PLAIN_HEADING_PATTERN = /^#+ ([a-z\d,:?']+(?: [a-z\d,:?']+)*)\n?$/i;
const MEDIA_REFERENCE_PATTERN = /!\[\]\(dayone-moment:[^)\s]*\)/g;

export const dayOneExportSchema = z.object({ entries: z.array(z.unknown()) });

/** Most entries omit these lists, and `default` avoids the error that `catch` would build for each. */
const mediaListSchema = z.array(z.unknown()).default([]).catch([]);

/** Also accepts a space before the time, and an offset without a colon. */
const timestampSchema = z
  .string()
  .transform((text) =>
    normalizeValue(text)
      .replace(' ', 'T')
      .replace(/ ?([+-]\d\d):?(\d\d)$/, '$1:$2'),
  )
  .pipe(z.iso.datetime({ offset: true }))
  .transform((text) => Date.parse(text))
  .pipe(instantSchema);

const entrySchema = z.object({
  uuid: z.string().nullish(),
  creationDate: timestampSchema,
  timeZone: z.string().nullish(),
  text: z.string().nullish(),
  tags: z.array(z.coerce.string()).nullish(),
  photos: mediaListSchema,
  videos: mediaListSchema,
  audios: mediaListSchema,
  pdfAttachments: mediaListSchema,
});

type DayOneEntry = z.infer<typeof entrySchema>;

function countMedia({ text, photos, videos, audios, pdfAttachments }: DayOneEntry): number {
  const listedCount = photos.length + videos.length + audios.length + pdfAttachments.length;
  return Math.max(listedCount, text?.match(MEDIA_REFERENCE_PATTERN)?.length ?? 0);
}

/** A leading heading becomes the title, unless it is too long for one. */
function splitTitle(markdown: string): { title: string; bodyMarkdown: string } {
  const heading = LEADING_HEADING_PATTERN.exec(markdown)?.[0];
  if (heading === undefined) {
    return { title: '', bodyMarkdown: markdown };
  }
  const title =
    PLAIN_HEADING_PATTERN.exec(heading)?.[1] ?? convertHtmlToText(convertMarkdownToHtml(heading));
  return title.length > MAX_ENTRY_TITLE_LENGTH
    ? { title: '', bodyMarkdown: markdown }
    : { title, bodyMarkdown: markdown.slice(heading.length) };
}

/** Punctuation is escaped, so that Markdown keeps each tag as it is spelled. */
function formatTags(tags: string[]): string {
  return tags
    .filter((tag) => tag.trim() !== '')
    .map((tag) => `#${tag.trim().replace(/^#/, '').replace(/\s+/g, '-')}`)
    .join(' ')
    .replace(/[!-/:-@[-`{-~]/g, '\\$&');
}

function addEntry(
  parsed: ParsedImport,
  entry: DayOneEntry,
  itemNumber: number,
  { now, zone, t }: ImportContext,
): void {
  const mediaCount = countMedia(entry);
  const text = (entry.text ?? '')
    .replace(/\r\n?|\u2028/g, '\n')
    .replace(MEDIA_REFERENCE_PATTERN, '\n')
    .trim();
  // Without this line an entry of media alone would be blank, and its day would look unwritten.
  const placeholder = mediaCount > 0 ? `*${t('labels.mediaOnly', { count: mediaCount })}*` : '';
  const markdown = `${text || placeholder}\n\n${formatTags(entry.tags ?? [])}`.trim();
  if (markdown === '') {
    parsed.warnings.push({ code: 'emptyEntry', itemNumber });
    return;
  }
  if (markdown.includes('\uFFFD')) {
    parsed.warnings.push({ code: 'damagedCharacters', itemNumber, value: text });
  }
  const { title, bodyMarkdown } = splitTitle(markdown);
  parsed.omittedMediaCount += mediaCount;
  addJournalEntry(
    parsed,
    {
      key: `dayOne/${entry.uuid?.toUpperCase() || `${entry.creationDate}/${JSON.stringify(text)}`}`,
      title,
      text: bodyMarkdown,
      convertToHtml: convertMarkdownToHtml,
      linkedCheckInIds: [],
      moment: toLocalMoment(entry.creationDate, zone),
      now,
    },
    { itemNumber },
  );
}

export function* parseDayOneJson(
  { entries }: z.infer<typeof dayOneExportSchema>,
  context: ImportContext,
): Steps<ParsedImport> {
  checkRecordCount(entries.length);
  const parsed = createParsedImport('dayOne');
  const findCachedZone = memoize(findTimeZone);

  function resolveZone({ timeZone }: DayOneEntry, itemNumber: number): TimeZone {
    const zone = timeZone ? findCachedZone(timeZone) : context.zone;
    if (zone === null) {
      parsed.warnings.push({ code: 'unknownTimeZone', itemNumber, value: timeZone ?? '' });
    }
    return zone ?? context.zone;
  }

  for (const [index, candidate] of entries.entries()) {
    const itemNumber = index + 1;
    const { data: entry, error } = entrySchema.safeParse(candidate);
    if (entry === undefined) {
      const value = ['entries', ...(error.issues[0]?.path ?? [])].join('.');
      parsed.warnings.push({ code: 'invalidRecord', itemNumber, value });
    } else {
      addEntry(parsed, entry, itemNumber, { ...context, zone: resolveZone(entry, itemNumber) });
    }
    yield itemNumber / entries.length;
  }
  return parsed;
}
