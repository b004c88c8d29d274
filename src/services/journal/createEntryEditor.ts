import { Mutex } from 'async-mutex';
import { debounce, isEmpty, isEqual, pickBy } from 'lodash-es';
import { createStore } from 'zustand/vanilla';
import { deleteRecords, findRecord } from '../../db/repositories/recordRepository';
import { journalEntryTable } from '../../db/tables/journalEntryTable';
import type { Unsubscribe } from '../../device/Unsubscribe';
import {
  EMPTY_JOURNAL_ENTRY,
  isEntryBlank,
  MAX_ENTRY_BODY_LENGTH,
  MAX_ENTRY_TITLE_LENGTH,
  type EntryFields,
  type JournalEntry,
} from '../../models/journalEntry';
import { mergePlainText, sanitizeJournalHtml } from '../../models/journalHtml';
import { createId, type Draft } from '../../models/record';
import { toLocalMoment } from '../../models/time';
import type { ReadonlyStore } from '../../store/createPersistedStores';
import type { EntryEditorState } from '../../store/entryEditor';
import { combineSubscriptions } from '../combineSubscriptions';
import type { ServiceContext } from '../ServiceContext';
import {
  findExternalChange,
  removeBlankEntry,
  restoreVersion,
  saveEntryChanges,
} from './entryWrites';
import { readBodyHtml, type BodyEdit } from './readBodyHtml';

const AUTOSAVE_DELAY_MS = 500;
/** Bounds what a crash can lose during continuous typing. */
const AUTOSAVE_MAX_DELAY_MS = 2000;

/** The input of one open entry, and its autosave. Only the user's own actions change `fields`. */
export interface EntryEditor {
  entryId: string;
  store: ReadonlyStore<EntryEditorState>;
  /** Saves whenever the app leaves or enters the foreground, and once more when it is stopped. */
  start(): Unsubscribe;
  changeFields(changes: Partial<EntryFields>): void;
  changeBody: (edit: BodyEdit) => void;
  /** Saves the valid fields now, and resolves with whether all input is stored. It never rejects. */
  save(): Promise<boolean>;
  /** Gives up the input that could not be saved. */
  discardChanges(): void;
  /** Replaces the input by the stored entry. */
  reload(): Promise<void>;
  /** Reloads only when another editor on this device has changed the entry. Sync never causes it. */
  reloadLocalChanges(): Promise<void>;
  /** Stores the entry again after it was deleted elsewhere, even when its content is erased. */
  restoreEntry(): Promise<void>;
  restoreVersion(versionId: number): Promise<void>;
  deleteEntry(): Promise<void>;
}

function getFields(entry: Draft<JournalEntry>): EntryFields {
  const { title, body, writtenAt, utcOffset, linkedTaskIds, linkedCheckInIds } = entry;
  return { title, body, writtenAt, utcOffset, linkedTaskIds, linkedCheckInIds };
}

function buildNewEntry({ device: { clock } }: ServiceContext): Draft<JournalEntry> {
  const { at, utcOffset, localDate } = toLocalMoment(clock.getTime(), clock);
  return {
    ...EMPTY_JOURNAL_ENTRY,
    id: createId(),
    writtenAt: at,
    utcOffset,
    localDate,
    createdAt: at,
  };
}

/** With a null `entry` it edits a new one, which is stored once it has content. */
export function createEntryEditor(
  context: ServiceContext,
  entry: JournalEntry | null,
): EntryEditor {
  const { database, device } = context;
  const mutex = new Mutex();
  /** Each field as this editor last loaded or saved it. */
  let base = entry ?? buildNewEntry(context);
  const entryId = base.id;
  /** A text event that arrives while the screen closes must not undo the deletion. */
  let isDeleted = false;
  let unreadEdit: BodyEdit | null = null;
  let editCount = 0;
  const store = createStore<EntryEditorState>(() => ({
    fields: getFields(base),
    loadedBody: base.body,
    loadCount: 0,
    isStored: entry !== null,
    hasUnsavedChanges: false,
    hasSaveFailed: false,
    isBodyTooLong: false,
    externalChange: null,
  }));
  const scheduleSave = debounce(() => void mutex.runExclusive(saveOnce), AUTOSAVE_DELAY_MS, {
    maxWait: AUTOSAVE_MAX_DELAY_MS,
  });

  async function writeFields(fields: EntryFields): Promise<void> {
    const changes: Partial<EntryFields> = pickBy(
      fields,
      (value, name) => !isEqual(value, base[name as keyof EntryFields]),
    );
    if (isEmpty(changes) || (!store.getState().isStored && isEntryBlank(fields))) {
      return;
    }
    await database.runTransaction((transaction) => saveEntryChanges(transaction, base, changes));
    base = { ...base, ...changes };
    store.setState({ isStored: true });
  }

  /** When the HTML is unavailable it takes the plain text, and the next save reads again. */
  async function readBody(edit: BodyEdit): Promise<void> {
    const html = await readBodyHtml(device.lifecycle, edit);
    if (unreadEdit === null) {
      return;
    }
    const { text } = unreadEdit;
    const { fields } = store.getState();
    const body = html ?? (text === undefined ? fields.body : mergePlainText(fields.body, text));
    store.setState({ fields: { ...fields, body }, hasUnsavedChanges: true });
    if (html !== null && unreadEdit === edit) {
      unreadEdit = null;
    }
  }

  /** Resolves with whether the input is stored, apart from edits that arrive during the call. */
  async function saveOnce(): Promise<boolean> {
    const savedEditCount = editCount;
    if (unreadEdit !== null) {
      await readBody(unreadEdit);
    }
    const { fields, hasUnsavedChanges } = store.getState();
    if (!hasUnsavedChanges) {
      return true;
    }
    // An untouched field is compared as loaded, so that normalizing it is not taken for an edit.
    const title = fields.title === base.title ? base.title : fields.title.trim();
    const body = fields.body === base.body ? base.body : sanitizeJournalHtml(fields.body);
    const isTitleTooLong = title.length > MAX_ENTRY_TITLE_LENGTH;
    const isBodyTooLong = body.length > MAX_ENTRY_BODY_LENGTH;
    try {
      await writeFields({
        ...fields,
        title: isTitleTooLong ? base.title : title,
        body: isBodyTooLong ? base.body : body,
      });
    } catch {
      store.setState({ hasSaveFailed: true, isBodyTooLong });
      return false;
    }
    const isValid = !isTitleTooLong && !isBodyTooLong;
    store.setState({
      hasSaveFailed: false,
      isBodyTooLong,
      hasUnsavedChanges: !isValid || editCount !== savedEditCount,
    });
    return isValid;
  }

  async function saveInput(): Promise<boolean> {
    const savedEditCount = editCount;
    const isSaved = await saveOnce();
    return editCount === savedEditCount ? isSaved : saveInput();
  }

  function save(): Promise<boolean> {
    scheduleSave.cancel();
    return mutex.runExclusive(saveInput);
  }

  function changeFields(changes: Partial<EntryFields>): void {
    if (isDeleted) {
      return;
    }
    editCount += 1;
    store.setState(({ fields }) => ({
      fields: { ...fields, ...changes },
      hasUnsavedChanges: true,
    }));
    // The keyboard can commit its last word after the app has left the foreground, where timers stop.
    if (device.lifecycle.getState() === 'active') {
      scheduleSave();
    } else {
      void save();
    }
  }

  function discardChanges(): void {
    scheduleSave.cancel();
    unreadEdit = null;
    store.setState({ hasUnsavedChanges: false, hasSaveFailed: false, isBodyTooLong: false });
  }

  /** Saves first, because `write` and the reload would otherwise replace input that is nowhere else. */
  function replaceInput(write?: () => Promise<void>): Promise<void> {
    return mutex.runExclusive(async () => {
      if (!(await saveInput())) {
        throw new Error(`entry ${entryId} has input that cannot be saved`);
      }
      await write?.();
      base = (await findRecord(database, journalEntryTable, entryId)) ?? base;
      unreadEdit = null;
      store.setState(({ loadCount }) => ({
        fields: getFields(base),
        loadedBody: base.body,
        loadCount: loadCount + 1,
        externalChange: null,
      }));
    });
  }

  async function detectExternalChange(): Promise<void> {
    if (!isDeleted && store.getState().isStored) {
      store.setState({ externalChange: await findExternalChange(database, base) });
    }
  }

  async function finishEditing(): Promise<void> {
    await save();
    if (entry === null && store.getState().isStored && isEntryBlank(base)) {
      await database.runTransaction((transaction) => removeBlankEntry(transaction, entryId));
    }
  }

  return {
    entryId,
    store,
    // A failure of either background task loses no text: it leaves a blank entry or omits a notice.
    start: () =>
      combineSubscriptions([
        device.lifecycle.subscribe(() => void save()),
        database.subscribe((changedTables) => {
          if (changedTables.has('journal_entries')) {
            mutex.runExclusive(detectExternalChange).catch(() => undefined);
          }
        }),
        () => void finishEditing().catch(() => undefined),
      ]),
    changeFields,
    changeBody(edit) {
      unreadEdit = isDeleted ? null : { ...unreadEdit, ...edit };
      changeFields({});
    },
    save,
    discardChanges,
    reload: () => replaceInput(),
    async reloadLocalChanges() {
      const stored = await findRecord(database, journalEntryTable, entryId);
      // A row that sync wrote has no local revision.
      const isChangedLocally =
        stored !== null && stored.localRevision > 0 && !isEqual(getFields(stored), getFields(base));
      if (isChangedLocally && !store.getState().hasUnsavedChanges) {
        await replaceInput();
      }
    },
    restoreEntry: () =>
      mutex.runExclusive(() =>
        database.runTransaction((transaction) => saveEntryChanges(transaction, base, {})),
      ),
    restoreVersion: (versionId) =>
      replaceInput(() =>
        database.runTransaction((transaction) => restoreVersion(transaction, versionId)),
      ),
    deleteEntry: () =>
      mutex.runExclusive(async () => {
        // Undo then brings back the latest text.
        await saveInput();
        await database.runTransaction((transaction) =>
          deleteRecords(transaction, journalEntryTable, [entryId]),
        );
        isDeleted = true;
        discardChanges();
      }),
  };
}
