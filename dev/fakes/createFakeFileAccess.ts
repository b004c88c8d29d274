import type { FileAccess, PickedFile } from '../../src/device/FileAccess';
import type { FakeContext } from './FakeContext';
import { createMemoryState } from './fakeState';
import { createResponder, type ResponseModeControls } from './responseMode';

export interface QueuedFile {
  name: string;
  content: string | Uint8Array;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  text: string;
}

/** The host's own file dialogs, such as the browser's. */
export type FileDialogs = Pick<FileAccess, 'pickFile' | 'shareFile'>;

export interface FakeFileAccess extends FileAccess, ResponseModeControls {
  /** Adds the result of a later `pickFile`. With none queued, the user cancels. */
  queueFile(file: QueuedFile): void;
  setShareResult(result: 'shared' | 'cancelled'): void;
  listSharedFiles(): SharedFile[];
  /** The number of picked files that have not been disposed. */
  getOpenFileCount(): number;
}

export function createFakeFileAccess(context: FakeContext, dialogs?: FileDialogs): FakeFileAccess {
  const { controls, respond } = createResponder(context, 'fileAccess');
  const state = createMemoryState<{ shareResult: 'shared' | 'cancelled'; shared: SharedFile[] }>(
    context,
    { shareResult: 'shared', shared: [] },
  );
  const queuedFiles: QueuedFile[] = [];
  const openFiles = new Set<PickedFile>();

  const decodeText = async (bytes: Uint8Array): Promise<string> => new TextDecoder().decode(bytes);

  function openFile({ name, content }: QueuedFile): PickedFile {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    const readBytes = async (offset: number, byteCount: number): Promise<Uint8Array> => {
      if (!openFiles.has(file)) throw new Error(`File "${name}" is disposed`);
      return bytes.slice(offset, offset + byteCount);
    };
    const file: PickedFile = {
      name,
      byteCount: bytes.length,
      readBytes,
      readText: async () => decodeText(await readBytes(0, bytes.length)),
      dispose: async () => void openFiles.delete(file),
    };
    openFiles.add(file);
    return file;
  }

  return {
    ...controls,
    decodeText,
    pickFile: () =>
      respond(() => {
        const queuedFile = queuedFiles.shift();
        return queuedFile ? openFile(queuedFile) : (dialogs?.pickFile() ?? null);
      }),
    shareFile: ({ name, mimeType, textChunks }) =>
      respond(async () => {
        let text = '';
        for await (const chunk of textChunks) text += chunk;
        if (state.get().shareResult === 'cancelled') return 'cancelled';
        state.update({ shared: [...state.get().shared, { name, mimeType, text }] });
        return dialogs?.shareFile({ name, mimeType, textChunks: [text] }) ?? 'shared';
      }),
    queueFile: (file) => void queuedFiles.push(file),
    setShareResult: (shareResult) => state.update({ shareResult }),
    listSharedFiles: () => state.get().shared,
    getOpenFileCount: () => openFiles.size,
  };
}
