import type { RecordTable } from '../RecordTable';
import { checkInTable } from './checkInTable';
import { journalEntryTable } from './journalEntryTable';
import { planItemTable, planTable } from './planTables';
import { categoryTable, taskTable } from './taskTables';

export const RECORD_TABLES: readonly RecordTable[] = [
  categoryTable,
  taskTable,
  planTable,
  planItemTable,
  checkInTable,
  journalEntryTable,
];
