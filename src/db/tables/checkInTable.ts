import { checkInSchema, EMPTY_CHECK_IN, type CheckIn } from '../../models/checkIn';
import { toSearchText } from '../../models/searchText';
import type { RecordTable } from '../RecordTable';
import { checkIns } from '../schema/checkIns';

export const checkInTable: RecordTable<CheckIn> = {
  kind: 'checkIn',
  syncType: 'checkins',
  table: checkIns,
  schema: checkInSchema,
  emptyContent: EMPTY_CHECK_IN,
  deriveColumns: ({ feelings, influences, note }) => ({
    searchText: toSearchText([...feelings, ...influences, note].join('\n')),
  }),
};
