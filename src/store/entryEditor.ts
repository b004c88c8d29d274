import type { EntryFields } from '../models/journalEntry';

export interface EntryEditorState {
  /** The input as typed. `body` is the text input's own HTML, as the latest save read it. */
  fields: EntryFields;
  /** The body that the text input was loaded with. It changes only with `loadCount`. */
  loadedBody: string;
  /** Increases when the text input must be loaded again. */
  loadCount: number;
  isStored: boolean;
  hasUnsavedChanges: boolean;
  hasSaveFailed: boolean;
  isBodyTooLong: boolean;
  /** What sync or another editor did to the stored entry after this editor loaded it. */
  externalChange: 'edited' | 'deleted' | null;
}
