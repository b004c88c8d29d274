import { buildJournalEntry, START_TIME } from '../../../test/builders';
import { createTestApp } from '../../../test/createTestApp';
import { engageJournalLock } from '../../../test/engageLocks';
import { waitUntil } from '../../../test/waitUntil';
import { journalEntryTable } from '../../db/tables/journalEntryTable';
import { MAX_ENTRY_BODY_LENGTH, MAX_ENTRY_TITLE_LENGTH } from '../../models/journalEntry';
import { toEditorHtml } from '../../models/journalHtml';
import { DAY_MS } from '../../models/time';
import { LARGE_DELETION_LENGTH } from './entryWrites';

async function openEditor(fields?) {
  const app = await createTestApp();
  const entry = fields ? buildJournalEntry(fields) : null;
  await app.insert(journalEntryTable, entry ? [entry] : []);
  const editor = app.journal.createEditor(entry);
  const stop = editor.start();
  return {
    app,
    entry,
    editor,
    stop,
    getStored: () => app.journal.getEntry(editor.entryId),
    listVersions: async () => (await app.journal.listVersions(editor.entryId, null)).items,
    changeElsewhere: (changes) => app.insert(journalEntryTable, [{ ...entry, ...changes }]),
    saveFields(changes) {
      editor.changeFields(changes);
      return editor.save();
    },
  };
}

describe('autosave', () => {
  it('saves after a pause in typing', async () => {
    const { editor, getStored } = await openEditor();
    editor.changeFields({ body: '<html><p>Hello</p></html>' });
    await waitUntil(async () => expect((await getStored())?.body).toBe('<p>Hello</p>'));
  });

  it('keeps the text when the system ends the app in the background', async () => {
    const { app, editor } = await openEditor();
    editor.changeFields({ body: '<p>One</p><p>Two</p>' });
    app.device.lifecycle.enterBackground();
    await waitUntil(() => expect(editor.store.getState().isStored).toBe(true), 300);
    const restartedApp = await app.restart();
    expect((await restartedApp.journal.getEntry(editor.entryId))?.body).toBe(
      '<p>One</p><p>Two</p>',
    );
  });

  it('saves when the editor is stopped', async () => {
    const { editor, stop, getStored } = await openEditor();
    editor.changeFields({ title: 'Late' });
    stop();
    await waitUntil(async () => expect((await getStored())?.title).toBe('Late'));
  });

  it('keeps the input when the disk is full, and saves it on retry', async () => {
    const { app, editor, getStored, saveFields } = await openEditor();
    app.device.sqlDriver.setDiskFull(true);
    expect(await saveFields({ body: '<p>Kept</p>' })).toBe(false);
    expect(editor.store.getState()).toMatchObject({
      hasSaveFailed: true,
      fields: { body: '<p>Kept</p>' },
    });
    app.device.sqlDriver.setDiskFull(false);
    expect(await editor.save()).toBe(true);
    expect((await getStored())?.body).toBe('<p>Kept</p>');
  });

  it('stores one entry for two simultaneous saves', async () => {
    const { app, editor, saveFields } = await openEditor();
    await Promise.all([saveFields({ title: 'Once' }), editor.save()]);
    expect((await app.journal.listEntries({}, null)).items).toHaveLength(1);
  });

  it('includes what is typed during a save', async () => {
    const { app, editor, getStored, saveFields } = await openEditor();
    const unsubscribe = app.database.subscribe(() => {
      unsubscribe();
      editor.changeFields({ title: 'One two' });
    });
    await saveFields({ title: 'One' });
    expect((await getStored())?.title).toBe('One two');
  });

  it('keeps saving after the journal locks', async () => {
    const { app, getStored, saveFields } = await openEditor({});
    await engageJournalLock(app);
    await saveFields({ title: 'Still saved' });
    await app.locks.unlockJournal();
    expect((await getStored())?.title).toBe('Still saved');
  });

  it('files the entry under the day of its new date', async () => {
    const { getStored, saveFields } = await openEditor({});
    await saveFields({ writtenAt: START_TIME - DAY_MS, utcOffset: -600 });
    expect((await getStored())?.localDate).toBe('2027-01-09');
  });
});

describe('without an edit', () => {
  it('does not store a new entry that has only a date and whitespace', async () => {
    const { getStored, saveFields } = await openEditor();
    await saveFields({
      title: ' ',
      body: '<html>\n<p></p>\n</html>',
      writtenAt: START_TIME - DAY_MS,
    });
    expect(await getStored()).toBeNull();
  });

  it('writes nothing when the input reports the stored text', async () => {
    const { app, saveFields } = await openEditor({ body: '<p>Same</p>' });
    const onCommit = jest.fn();
    app.database.subscribe(onCommit);
    await saveFields({ body: toEditorHtml('\n<p>Same</p>\n') });
    expect(onCommit).not.toHaveBeenCalled();
  });

  it('leaves no trace of a new entry that was emptied again', async () => {
    const { app, stop, getStored, saveFields } = await openEditor();
    await saveFields({ title: 'Oops' });
    await saveFields({ title: '' });
    stop();
    await waitUntil(async () => expect(await getStored()).toBeNull());
    expect((await app.recentlyDeleted.listItems(null)).items).toEqual([]);
  });
});

describe('limits', () => {
  it('saves the body while the title is too long', async () => {
    const { getStored, saveFields } = await openEditor({ title: 'Short' });
    const title = 'x'.repeat(MAX_ENTRY_TITLE_LENGTH + 1);
    expect(await saveFields({ title, body: '<p>New</p>' })).toBe(false);
    expect(await getStored()).toMatchObject({ title: 'Short', body: '<p>New</p>' });
  });

  it('accepts a body at the limit, and refuses a longer one', async () => {
    const { editor, saveFields } = await openEditor();
    const text = 'x'.repeat(MAX_ENTRY_BODY_LENGTH - '<p></p>'.length);
    expect(await saveFields({ body: `<p>${text}</p>` })).toBe(true);
    expect(await saveFields({ body: `<p>${text}x</p>` })).toBe(false);
    expect(editor.store.getState()).toMatchObject({ isBodyTooLong: true, hasUnsavedChanges: true });
  });
});

describe('changes from elsewhere', () => {
  it('reports them without changing the input', async () => {
    const { editor, changeElsewhere } = await openEditor({ body: '<p>Mine</p>' });
    await changeElsewhere({ body: '<p>Theirs</p>' });
    await waitUntil(() => expect(editor.store.getState().isOutdated).toBe(true));
    expect(editor.store.getState()).toMatchObject({
      loadCount: 0,
      fields: { body: '<p>Mine</p>' },
    });
  });

  it('loads them on request', async () => {
    const { editor, changeElsewhere } = await openEditor({});
    await changeElsewhere({ body: '<p>Theirs</p>' });
    await editor.reload();
    expect(editor.store.getState()).toMatchObject({
      loadedBody: '<p>Theirs</p>',
      isOutdated: false,
    });
  });

  it('keeps their text once when it saves over them', async () => {
    const { listVersions, changeElsewhere, saveFields } = await openEditor({});
    await changeElsewhere({ body: '<p>Theirs</p>' });
    await saveFields({ body: '<p>Mine</p>' });
    await saveFields({ body: '<p>Mine again</p>' });
    expect(await listVersions()).toMatchObject([{ cause: 'staleEditor', excerpt: 'Theirs' }]);
  });

  it('leaves their body in place when only the title is edited', async () => {
    const { getStored, changeElsewhere, saveFields } = await openEditor({});
    await changeElsewhere({ body: '<p>Theirs</p>' });
    await saveFields({ title: 'Mine' });
    expect(await getStored()).toMatchObject({ title: 'Mine', body: '<p>Theirs</p>' });
  });

  it('saves the whole entry again after it was deleted and erased', async () => {
    const { app, editor, getStored, saveFields } = await openEditor({ title: 'Kept' });
    await app.journal.deleteEntry(editor.entryId);
    await app.recentlyDeleted.eraseAllItems();
    await saveFields({ body: '<p>More</p>' });
    expect(await getStored()).toMatchObject({ title: 'Kept', body: '<p>More</p>' });
  });
});

describe('earlier versions', () => {
  const longBody = `<p>${'x'.repeat(LARGE_DELETION_LENGTH)}</p>`;

  it('keeps the text before a large deletion', async () => {
    const { listVersions, saveFields } = await openEditor({ body: longBody });
    await saveFields({ body: '' });
    expect(await listVersions()).toMatchObject([{ cause: 'largeDeletion' }]);
  });

  it('restores a version, and keeps the unsaved text that it replaces', async () => {
    const { editor, listVersions, saveFields } = await openEditor({ body: longBody });
    await saveFields({ body: '' });
    editor.changeFields({ body: '<p>Typed</p>' });
    await editor.restoreVersion((await listVersions())[0].id);
    expect(editor.store.getState().loadedBody).toBe(longBody);
    expect((await listVersions())[0]).toMatchObject({ cause: 'restore', excerpt: 'Typed' });
  });
});

describe('deletion', () => {
  it('brings back the latest text on undo', async () => {
    const { app, editor, getStored } = await openEditor({});
    editor.changeFields({ body: '<p>Latest</p>' });
    await editor.deleteEntry();
    await app.journal.undeleteEntry(editor.entryId);
    expect((await getStored())?.body).toBe('<p>Latest</p>');
  });

  it('ignores a text event that follows it', async () => {
    const { editor, getStored, saveFields } = await openEditor({});
    await editor.deleteEntry();
    await saveFields({ body: '<p>Late</p>' });
    expect(await getStored()).toBeNull();
  });
});
