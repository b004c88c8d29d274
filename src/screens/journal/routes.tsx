import { Stack } from '../../navigation/Stack';

export type JournalRoutes = {
  /** Without `entryId` it creates an entry. */
  JournalEditor: { entryId?: string } | undefined;
};

export const journalScreens = <Stack.Group>{null}</Stack.Group>;
