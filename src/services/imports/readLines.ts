import type { FileAccess, PickedFile } from '../../device/FileAccess';
import { checkByteCount } from '../../models/imports/ImportError';

const CHUNK_BYTE_COUNT = 256 * 1024;
/** In UTF-8 this byte is never part of another character, so a chunk can end after it. */
const LINE_FEED = 0x0a;

export interface LineBatch {
  lines: string[];
  /** The byte offset in the file that follows the last line. */
  endOffset: number;
}

/** Reads a UTF-8 file of any size in chunks of whole lines. */
export async function* readLines(
  file: PickedFile,
  decodeText: FileAccess['decodeText'],
): AsyncGenerator<LineBatch, void, void> {
  let offset = 0;
  let byteCount = CHUNK_BYTE_COUNT;
  while (offset < file.byteCount) {
    const bytes = await file.readBytes(offset, byteCount);
    const isLastChunk = offset + byteCount >= file.byteCount;
    const length = isLastChunk ? bytes.length : bytes.lastIndexOf(LINE_FEED);
    if (length === -1) {
      byteCount *= 2;
      checkByteCount(byteCount);
    } else {
      const text = await decodeText(bytes.subarray(0, length));
      offset = isLastChunk ? file.byteCount : offset + length + 1;
      byteCount = CHUNK_BYTE_COUNT;
      yield { lines: text.split('\n'), endOffset: offset };
    }
  }
}
