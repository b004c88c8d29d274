import { buildJournalEntry, START_TIME } from '../../../test/builders';
import { createTestApp } from '../../../test/createTestApp';
import { engageJournalLock } from '../../../test/engageLocks';
import { waitUntil } from '../../../test/waitUntil';
import { journalEntryTable } from '../../db/tables/journalEntryTable';
import { MAX_ENTRY_BODY_LENGTH, MAX_ENTRY_TITLE_LENGTH } from '../../models/journalEntry';
import { toEditorHtml } from '../../models/journalHtml';
import { LARGE_DELETION_LENGTH } from '../../models/journalVersion';
import { DAY_MS } from '../../models/time';
import { mergeRecords } from '../sync/mergeRecords';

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

describe('body edits', () => {
  const readWithoutResponse = () => new Promise(() => undefined);

  it('serializes the body once for many keystrokes', async () => {
    const { editor, getStored } = await openEditor();
    const readHtml = jest.fn(async () => '<html><p><b>abc</b></p></html>');
    ['a', 'ab', 'abc'].forEach((text) => editor.changeBody({ text, readHtml }));
    await editor.save();
    expect((await getStored())?.body).toBe('<p><b>abc</b></p>');
    expect(readHtml).toHaveBeenCalledTimes(1);
  });

  it('includes a keystroke that arrives while the body is serialized', async () => {
    const { editor, getStored } = await openEditor();
    editor.changeBody({
      text: 'a',
      async readHtml() {
        editor.changeBody({ text: 'ab', readHtml: async () => '<p>ab</p>' });
        return '<p>a</p>';
      },
    });
    await editor.save();
    expect((await getStored())?.body).toBe('<p>ab</p>');
  });

  it('saves the plain text when the app enters the background during a read', async () => {
    const { app, editor, getStored } = await openEditor({ body: '<h2>One</h2>' });
    editor.changeBody({
      text: 'One\nTwo',
      readHtml() {
        app.device.lifecycle.enterBackground();
        return readWithoutResponse();
      },
    });
    expect(await editor.save()).toBe(true);
    expect((await getStored())?.body).toBe('<h2>One</h2><p>Two</p>');
  });

  it('saves the formatting when the app returns to the foreground', async () => {
    const { app, editor, getStored } = await openEditor();
    editor.changeBody({ text: 'One', readHtml: async () => '<h2>One</h2>' });
    app.device.lifecycle.enterBackground();
    await waitUntil(async () => expect((await getStored())?.body).toBe('<p>One</p>'));
    app.device.lifecycle.enterForeground();
    await waitUntil(async () => expect((await getStored())?.body).toBe('<h2>One</h2>'));
  });

  it('saves the plain text when the input is unmounted', async () => {
    const { editor, stop, getStored } = await openEditor();
    const readHtml = () => Promise.reject(new Error('unmounted'));
    editor.changeBody({ text: 'Last words', readHtml });
    editor.changeBody({ readHtml });
    stop();
    await waitUntil(async () => expect((await getStored())?.body).toBe('<p>Last words</p>'));
  });

  it('does not save a discarded edit', async () => {
    const { editor, getStored } = await openEditor();
    editor.changeBody({ text: 'No', readHtml: async () => '<p>No</p>' });
    editor.discardChanges();
    await editor.save();
    expect(await getStored()).toBeNull();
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
    await waitUntil(() => expect(editor.store.getState().externalChange).toBe('edited'));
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
      externalChange: null,
    });
  });

  it('loads those of a second editor on this device', async () => {
    const { app, entry, editor } = await openEditor({});
    const secondEditor = app.journal.createEditor(entry);
    secondEditor.changeFields({ body: '<p>Newer</p>' });
    await secondEditor.save();
    await editor.reloadLocalChanges();
    expect(editor.store.getState().loadedBody).toBe('<p>Newer</p>');
  });

  it('does not take a pulled change for a local one', async () => {
    const { app, entry, editor } = await openEditor({});
    const pulled = { ...entry, body: '<p>Theirs</p>', updatedAt: START_TIME + DAY_MS };
    await app.database.runTransaction((transaction) =>
      mergeRecords(transaction, journalEntryTable, [pulled], 0),
    );
    await editor.reloadLocalChanges();
    expect(editor.store.getState().loadCount).toBe(0);
  });

  it('reports a deletion, and restores the entry on request', async () => {
    const { app, editor, getStored } = await openEditor({ title: 'Kept' });
    await app.journal.deleteEntry(editor.entryId);
    await app.recentlyDeleted.eraseAllItems();
    await waitUntil(() => expect(editor.store.getState().externalChange).toBe('deleted'));
    await editor.restoreEntry();
    expect((await getStored())?.title).toBe('Kept');
  });

  it('keeps their text once when it saves over them', async () => {
    const { listVersions, changeElsewhere, saveFields } = await openEditor({});
    await changeElsewhere({ body: '<p>Theirs</p>' });
    await saveFields({ body: '<p>Mine</p>' });
    await saveFields({ body: '<p>Mine again</p>' });
    expect(await listVersions()).toMatchObject([{ cause: 'staleEditor', excerpt: 'Theirs' }]);
  });

  it('keeps their body when only the title is edited', async () => {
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

  it.each([
    ['a paste over the whole text', longBody, `<p>${'y'.repeat(500)}</p>`, 1],
    ['a key that replaces a short entry', '<p>Walked by the river at dusk.</p>', '<p>x</p>', 1],
    ['a change of formatting', longBody, longBody.replaceAll('p>', 'h2>'), 0],
    [
      'a corrected word',
      '<p>Walked by teh river at dusk.</p>',
      '<p>Walked by the river at dusk.</p>',
      0,
    ],
  ])('counts the versions after %s', async (_name, body, nextBody, expectedCount) => {
    const { listVersions, saveFields } = await openEditor({ body });
    await saveFields({ body: nextBody });
    expect(await listVersions()).toHaveLength(expectedCount);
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
