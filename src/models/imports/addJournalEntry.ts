import type { JournalEntry } from '../journalEntry';
import { deriveId } from '../record';
import type { Instant, LocalMoment } from '../time';
import type { ImportWarning } from './ImportWarning';
import { addRecord, getImportTimestamps, type ParsedImport } from './ParsedImport';

interface ImportedEntry extends Pick<JournalEntry, 'title' | 'linkedCheckInIds'> {
  /** Identifies the entry in every export of its source. */
  key: string;
  bodies: string[];
  moment: LocalMoment;
  now: Instant;
}

/** Adds one entry for each body. Consecutive times keep the parts in order. */
export function addJournalEntry(
  parsed: ParsedImport,
  { key, title, bodies, linkedCheckInIds, moment, now }: ImportedEntry,
  position: Pick<ImportWarning, 'line' | 'itemNumber'>,
): void {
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
    addRecord(parsed, 'journalEntries', entry, position);
  });
}
