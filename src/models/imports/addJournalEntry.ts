import { z } from 'zod';
import { journalEntrySchema, type JournalEntry } from '../journalEntry';
import { deriveId } from '../record';
import type { Instant, LocalMoment } from '../time';
import { buildEntryBodies } from './importedText';
import type { ImportWarning } from './ImportWarning';
import { addRecord, getImportTimestamps, type ParsedImport } from './ParsedImport';

/** `buildEntryBodies` sanitizes and bounds each body, and sanitizing is the slowest step of an import. */
const sanitizedEntrySchema = journalEntrySchema.extend({ body: z.string() });

interface ImportedEntry extends Pick<JournalEntry, 'title' | 'linkedCheckInIds'> {
  /** Identifies the entry in every export of its source. */
  key: string;
  text: string;
  convertToHtml: (text: string) => string;
  moment: LocalMoment;
  now: Instant;
}

/** Adds one entry, or several when `text` is too long for one. Consecutive times keep the parts in order. */
export function addJournalEntry(
  parsed: ParsedImport,
  { key, title, text, convertToHtml, linkedCheckInIds, moment, now }: ImportedEntry,
  position: Pick<ImportWarning, 'line' | 'itemNumber'>,
): void {
  const bodies = buildEntryBodies(text, convertToHtml);
  if (bodies.length > 1) {
    parsed.warnings.push({ code: 'splitEntry', ...position, value: title });
  }
  bodies.forEach((body, index) => {
    const entry: JournalEntry = {
      id: deriveId(`${key}/entry/${index}`),
      ...getImportTimestamps(now, moment.at),
      title,
      body,
      linkedTaskIds: [],
      linkedCheckInIds,
      writtenAt: moment.at + index,
      utcOffset: moment.utcOffset,
      localDate: moment.localDate,
      createdAt: moment.at,
    };
    addRecord(parsed, 'journalEntries', entry, position, sanitizedEntrySchema);
  });
}
