import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { appendFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { pick, saveDocuments } from '@react-native-documents/picker';
import { Platform, Share } from 'react-native';
import { Dirs } from 'react-native-file-access';
import { createNativeStub } from '../../../test/phone/createNativeStub';
import { createFileAccess } from './createFileAccess';

jest.mock('react-native', () => ({
  Platform: { OS: 'ios' },
  Share: { share: jest.fn(), sharedAction: 'sharedAction' },
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('react-native-file-access', () => {
  const fs = jest.requireActual('node:fs');
  return {
    Dirs: { CacheDir: fs.mkdtempSync(`${jest.requireActual('node:os').tmpdir()}/evenlark-`) },
    FileSystem: {
      cp: fs.promises.copyFile,
      exists: async (path) => fs.existsSync(path),
      mkdir: (path) => fs.promises.mkdir(path, { recursive: true }),
      mv: fs.promises.rename,
      readFile: fs.promises.readFile,
      stat: fs.promises.stat,
      unlink: (path) => fs.promises.rm(path, { recursive: true }),
      writeFile: fs.promises.writeFile,
      // Pads the chunk with zeros, as the library does on Android.
      async readFileChunk(path, offset, length, encoding) {
        const chunk = Buffer.alloc(length);
        chunk.set(fs.readFileSync(path).subarray(offset, offset + length));
        return chunk.toString(encoding);
      },
    },
  };
});

const TRANSFER_DIRECTORY = `${Dirs.CacheDir}/transfers`;
const SOURCE_PATH = `${Dirs.CacheDir}/source`;
const CANCELLATION = { code: 'OPERATION_CANCELED' };
const EXPORT = { name: 'My export.json', mimeType: 'application/json', textChunks: ['["é', '"]'] };

const nativeDevice = createNativeStub({
  appendText: (path, text) => appendFile(path, text),
  decodeUtf8: async (base64) => Buffer.from(base64, 'base64').toString(),
});

function pickText(text) {
  writeFileSync(SOURCE_PATH, text);
  pick.mockResolvedValue([{ uri: SOURCE_PATH, name: 'daylio.csv' }]);
  return createFileAccess(nativeDevice).pickFile();
}

beforeEach(() => {
  Platform.OS = 'ios';
});
afterAll(() => rmSync(Dirs.CacheDir, { recursive: true }));

test('reads a picked file without its byte order mark', async () => {
  const file = await pickText('\uFEFF银行');

  expect(file).toMatchObject({ name: 'daylio.csv', byteCount: 9 });
  expect(await file.readText()).toBe('银行');
});

test('reads no bytes past the end of a picked file', async () => {
  const file = await pickText('abc');

  expect([...(await file.readBytes(1, 10))]).toEqual([98, 99]);
  expect(await file.readBytes(5, 10)).toHaveLength(0);
});

test.each([
  ['ios', false],
  ['android', true],
])("leaves no copy after dispose on %s, and keeps the user's document", async (os, keepsSource) => {
  Platform.OS = os;
  const file = await pickText('abc');

  await file.dispose();

  expect(readdirSync(TRANSFER_DIRECTORY)).toEqual([]);
  expect(existsSync(SOURCE_PATH)).toBe(keepsSource);
});

test('resolves with null when the picker is cancelled', async () => {
  pick.mockRejectedValue(CANCELLATION);

  expect(await createFileAccess(nativeDevice).pickFile()).toBeNull();
});

test('deletes the copies of a terminated process', async () => {
  mkdirSync(`${TRANSFER_DIRECTORY}/stale`, { recursive: true });

  await pickText('abc');

  expect(readdirSync(TRANSFER_DIRECTORY)).not.toContain('stale');
});

test('decodes text that is longer than one argument list', async () => {
  const text = 'Café 银行 🙂'.repeat(20_000);

  expect(await createFileAccess(nativeDevice).decodeText(Buffer.from(text))).toBe(text);
});

test('shares the joined chunks on iOS, and then deletes the copy', async () => {
  let sharedText;
  Share.share.mockImplementation(async ({ url }) => {
    sharedText = readFileSync(fileURLToPath(url), 'utf8');
    return { action: 'sharedAction' };
  });

  expect(await createFileAccess(nativeDevice).shareFile(EXPORT)).toBe('shared');
  expect(sharedText).toBe('["é"]');
  expect(readdirSync(TRANSFER_DIRECTORY)).toEqual([]);
});

test('rejects when the disk is full, and deletes the partial copy', async () => {
  const fullDevice = createNativeStub({ appendText: () => Promise.reject(new Error('ENOSPC')) });

  await expect(createFileAccess(fullDevice).shareFile(EXPORT)).rejects.toThrow('ENOSPC');
  expect(readdirSync(TRANSFER_DIRECTORY)).toEqual([]);
});

test('reports a dismissed share sheet as cancelled', async () => {
  Share.share.mockResolvedValue({ action: 'dismissedAction' });

  expect(await createFileAccess(nativeDevice).shareFile(EXPORT)).toBe('cancelled');
});

test('reports a dismissed save dialog on Android as cancelled', async () => {
  Platform.OS = 'android';
  saveDocuments.mockRejectedValue(CANCELLATION);

  expect(await createFileAccess(nativeDevice).shareFile(EXPORT)).toBe('cancelled');
});

test('rejects a failed save on Android, and deletes the copy', async () => {
  Platform.OS = 'android';
  saveDocuments.mockResolvedValue([{ error: 'No space left' }]);

  await expect(createFileAccess(nativeDevice).shareFile(EXPORT)).rejects.toThrow('No space left');
  expect(readdirSync(TRANSFER_DIRECTORY)).toEqual([]);
});
