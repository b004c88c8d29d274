/** The row, or the named part of it, is not imported. */
export const OMISSION_CODES = [
  'brokenQuotes',
  'extraCells',
  'unreadableDate',
  'unreadableTime',
  'missingMood',
  'missingTitle',
  'unknownRowType',
  'orphanComment',
  'emptySection',
  'notesTooLong',
  'emptyEntry',
  'invalidRecord',
  'duplicateRecord',
  'ignoredColumn',
  'ignoredFile',
] as const;

/** The row is imported, in another form than it had. */
export const ADJUSTMENT_CODES = [
  'damagedCharacters',
  'longNote',
  'extraActivities',
  'splitEntry',
  'longTitle',
  'longCategoryName',
  'detailedSubtask',
  'unreadableDueDate',
  'ambiguousDueDate',
  'unknownPriority',
  'unknownTimeZone',
] as const;

export type WarningCode = (typeof OMISSION_CODES)[number] | (typeof ADJUSTMENT_CODES)[number];

export interface ImportWarning {
  code: WarningCode;
  /** The line on which the CSV row or the backup record starts, from 1. */
  line?: number;
  /** The position in a JSON array, from 1. */
  itemNumber?: number;
  /** Set for a file inside an archive. */
  fileName?: string;
  /** The text that caused the warning. */
  value?: string;
}
