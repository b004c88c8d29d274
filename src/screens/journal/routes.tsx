import { EDITOR_OPTIONS, Stack } from '../../navigation/Stack';
import { JournalEditorScreen } from './editor/JournalEditorScreen';

export type JournalRoutes = {
  /** Without `entryId` it creates an entry. */
  JournalEditor: { entryId?: string } | undefined;
};

export const journalScreens = (
  <Stack.Screen name="JournalEditor" component={JournalEditorScreen} options={EDITOR_OPTIONS} />
);
