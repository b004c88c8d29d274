import type { EntryFields } from '../models/journalEntry';

export interface EntryEditorState {
  /** The input as typed. `body` is the editor's own HTML until a save sanitizes it. */
  fields: EntryFields;
  /** The body that the text input was loaded with. Only `reload` and `restoreVersion` change it. */
  loadedBody: string;
  /** Increases when the text input must be loaded again. */
  loadCount: number;
  isStored: boolean;
  hasUnsavedChanges: boolean;
  hasSaveFailed: boolean;
  isBodyTooLong: boolean;
  /** The stored text was changed from elsewhere after the editor loaded it. */
  isOutdated: boolean;
}
