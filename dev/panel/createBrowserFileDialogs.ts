import type { OutgoingFile, PickedFile } from '../../src/device/FileAccess';
import type { FileDialogs } from '../fakes/createFakeFileAccess';

/** The browser reads an object URL some time after the click, and reports no completion. */
const DOWNLOAD_URL_LIFETIME_MS = 60_000;

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readText: () => file.text(),
    readBytes: async (offset, byteCount) =>
      new Uint8Array(await file.slice(offset, offset + byteCount).arrayBuffer()),
    dispose: async () => {},
  };
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? toPickedFile(file) : null);
    });
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

async function downloadFile({ name, mimeType, textChunks }: OutgoingFile): Promise<'shared'> {
  const chunks: string[] = [];
  for await (const chunk of textChunks) chunks.push(chunk);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new File(chunks, name, { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
  return 'shared';
}

export function createBrowserFileDialogs(): FileDialogs {
  return { pickFile, shareFile: downloadFile };
}
