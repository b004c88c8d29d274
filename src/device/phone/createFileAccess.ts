import { errorCodes, isErrorWithCode, pick, saveDocuments } from '@react-native-documents/picker';
import { Platform, Share } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import { v4 as createUuid } from 'uuid';
import type { FileAccess, OutgoingFile, PickedFile } from '../FileAccess';
import { decodeBase64, encodeBase64 } from './base64';
import type { Spec as NativeDevice } from './specs/NativeDevice';

/** Holds every temporary copy. Imports and exports contain journal text. */
const TRANSFER_DIRECTORY = `${Dirs.CacheDir}/transfers`;

async function removeDirectory(path: string): Promise<void> {
  if (await FileSystem.exists(path)) {
    await FileSystem.unlink(path);
  }
}

/** Resolves with null when the user cancels the system dialog of `operation`. */
async function catchCancellation<Result>(operation: Promise<Result>): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

async function presentFile(path: string, file: OutgoingFile): Promise<'shared' | 'cancelled'> {
  const url = `file://${path.split('/').map(encodeURIComponent).join('/')}`;
  if (Platform.OS === 'ios') {
    const { action } = await Share.share({ url });
    return action === Share.sharedAction ? 'shared' : 'cancelled';
  }
  // Android's share sheet does not report when the receiving app has read the file, so the copy
  // could not be deleted safely. The save dialog completes its write before it resolves.
  const responses = await catchCancellation(
    saveDocuments({ sourceUris: [url], fileName: file.name, mimeType: file.mimeType }),
  );
  if (responses?.[0].error) {
    throw new Error(`Cannot save ${file.name}: ${responses[0].error}`);
  }
  return responses === null ? 'cancelled' : 'shared';
}

export function createFileAccess(nativeDevice: NativeDevice): FileAccess {
  // Deletes the copies of a terminated process. After a failure, the next launch retries.
  const launchCleanup = removeDirectory(TRANSFER_DIRECTORY).catch(() => undefined);

  async function createTemporaryDirectory(): Promise<string> {
    await launchCleanup;
    const directory = `${TRANSFER_DIRECTORY}/${createUuid()}`;
    await FileSystem.mkdir(directory);
    return directory;
  }

  /** Matches `TextDecoder`, which drops the byte order mark and replaces malformed sequences. */
  async function decodeUtf8(base64: string): Promise<string> {
    return (await nativeDevice.decodeUtf8(base64)).replace(/^\uFEFF/, '');
  }

  async function importFile(uri: string, name: string): Promise<PickedFile> {
    const directory = await createTemporaryDirectory();
    const path = `${directory}/import`;
    try {
      // The iOS picker returns a copy that the app owns; Android returns the user's own document.
      await (Platform.OS === 'ios' ? FileSystem.mv(uri, path) : FileSystem.cp(uri, path));
      const { size } = await FileSystem.stat(path);
      return {
        name,
        byteCount: size,
        readText: async () => decodeUtf8(await FileSystem.readFile(path, 'base64')),
        async readBytes(offset, byteCount) {
          // On Android, readFileChunk pads a read past the end of the file with zeros.
          const length = Math.max(0, Math.min(byteCount, size - offset));
          return decodeBase64(await FileSystem.readFileChunk(path, offset, length, 'base64'));
        },
        dispose: () => removeDirectory(directory),
      };
    } catch (error) {
      await removeDirectory(directory);
      throw error;
    }
  }

  return {
    async pickFile() {
      const documents = await catchCancellation(pick({ mode: 'import' }));
      return documents && importFile(documents[0].uri, documents[0].name ?? '');
    },
    decodeText: (bytes) => decodeUtf8(encodeBase64(bytes)),
    async shareFile(file) {
      const directory = await createTemporaryDirectory();
      const path = `${directory}/${file.name}`;
      try {
        await FileSystem.writeFile(path, '');
        for await (const chunk of file.textChunks) {
          // On iOS, FileSystem.appendFile raises an uncaught exception when the disk is full.
          await nativeDevice.appendText(path, chunk);
        }
        return await presentFile(path, file);
      } finally {
        await removeDirectory(directory);
      }
    },
  };
}
