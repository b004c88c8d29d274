import { Inflate, strFromU8, ZipPassThrough } from 'fflate';
import { noop } from 'lodash-es';
import type { PickedFile } from '../../device/FileAccess';
import { checkByteCount, ImportError } from '../../models/imports/ImportError';
import type { Checkpoint } from './progress';

// fflate reads an archive from one buffer, or streams all of it. Seeking through the central
// directory reads only the entries that are needed. The layout is that of PKWARE's APPNOTE.TXT.
const SIGNATURES = {
  localHeader: 0x04034b50,
  directoryEntry: 0x02014b50,
  directoryEnd: 0x06054b50,
  zip64Locator: 0x07064b50,
};
const LENGTHS = {
  localHeader: 30,
  directoryEntry: 46,
  directoryEnd: 22,
  zip64Locator: 20,
  zip64End: 56,
};
const MAX_COMMENT_LENGTH = 0xffff;
/** In a 32-bit field, this means that the ZIP64 extra field has the value. */
const ZIP64_PLACEHOLDER = 0xffffffff;
const ZIP64_EXTRA_ID = 1;
const METHODS = { stored: 0, deflated: 8 };
const ENCRYPTED_FLAG = 1;
/** Deflate expands about 1,000 times at most, so one chunk bounds the excess of a false size. */
const CHUNK_BYTE_COUNT = 16_384;

export interface ZipEntry {
  pathBytes: Uint8Array;
  isEncrypted: boolean;
  method: number;
  crc: number;
  byteCount: number;
  compressedByteCount: number;
  headerOffset: number;
}

function checkArchive(isValid: boolean): void {
  if (!isValid) {
    throw new ImportError('damagedArchive');
  }
}

async function readView(file: PickedFile, offset: number, byteCount: number): Promise<DataView> {
  checkArchive(offset + byteCount <= file.byteCount);
  const bytes = await file.readBytes(offset, byteCount);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function getUint64(view: DataView, offset: number): number {
  checkArchive(offset + 8 <= view.byteLength);
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

export async function isZipArchive(file: PickedFile): Promise<boolean> {
  const magicNumber = strFromU8(await file.readBytes(0, 4), true);
  return magicNumber === 'PK\x03\x04' || magicNumber === 'PK\x05\x06';
}

async function locateDirectory(file: PickedFile): Promise<{ offset: number; byteCount: number }> {
  const tailLength = Math.min(
    file.byteCount,
    LENGTHS.zip64Locator + LENGTHS.directoryEnd + MAX_COMMENT_LENGTH,
  );
  const tail = await readView(file, file.byteCount - tailLength, tailLength);
  let endOffset = tailLength - LENGTHS.directoryEnd;
  while (endOffset >= 0 && tail.getUint32(endOffset, true) !== SIGNATURES.directoryEnd) {
    endOffset -= 1;
  }
  checkArchive(endOffset >= 0);
  const locatorOffset = endOffset - LENGTHS.zip64Locator;
  if (locatorOffset >= 0 && tail.getUint32(locatorOffset, true) === SIGNATURES.zip64Locator) {
    const zip64End = await readView(file, getUint64(tail, locatorOffset + 8), LENGTHS.zip64End);
    return { byteCount: getUint64(zip64End, 40), offset: getUint64(zip64End, 48) };
  }
  return {
    byteCount: tail.getUint32(endOffset + 12, true),
    offset: tail.getUint32(endOffset + 16, true),
  };
}

function findZip64Values(directory: DataView, extraOffset: number, extraEndOffset: number): number {
  let offset = extraOffset;
  while (offset + 4 <= extraEndOffset && directory.getUint16(offset, true) !== ZIP64_EXTRA_ID) {
    offset += 4 + directory.getUint16(offset + 2, true);
  }
  return offset + 4;
}

function parseEntry(directory: DataView, offset: number): { entry: ZipEntry; nextOffset: number } {
  const pathOffset = offset + LENGTHS.directoryEntry;
  checkArchive(
    pathOffset <= directory.byteLength &&
      directory.getUint32(offset, true) === SIGNATURES.directoryEntry,
  );
  const pathLength = directory.getUint16(offset + 28, true);
  const extraEndOffset = pathOffset + pathLength + directory.getUint16(offset + 30, true);
  checkArchive(extraEndOffset <= directory.byteLength);

  let zip64Offset = findZip64Values(directory, pathOffset + pathLength, extraEndOffset);
  // The ZIP64 values follow one another in the order of these calls.
  function readField(fieldOffset: number): number {
    const value = directory.getUint32(offset + fieldOffset, true);
    if (value !== ZIP64_PLACEHOLDER) {
      return value;
    }
    zip64Offset += 8;
    return getUint64(directory, zip64Offset - 8);
  }
  const entry = {
    pathBytes: new Uint8Array(directory.buffer, directory.byteOffset + pathOffset, pathLength),
    isEncrypted: directory.getUint16(offset + 8, true) % 2 === ENCRYPTED_FLAG,
    method: directory.getUint16(offset + 10, true),
    crc: directory.getInt32(offset + 16, true),
    byteCount: readField(24),
    compressedByteCount: readField(20),
    headerOffset: readField(42),
  };
  return { entry, nextOffset: extraEndOffset + directory.getUint16(offset + 32, true) };
}

export async function listZipEntries(file: PickedFile): Promise<ZipEntry[]> {
  const location = await locateDirectory(file);
  checkByteCount(location.byteCount);
  const directory = await readView(file, location.offset, location.byteCount);
  const entries: ZipEntry[] = [];
  for (let offset = 0; offset < directory.byteLength;) {
    const { entry, nextOffset } = parseEntry(directory, offset);
    entries.push(entry);
    offset = nextOffset;
  }
  return entries;
}

/** Allocates `entry.byteCount` bytes, and rejects an entry that inflates to another size or CRC. */
export async function extractZipEntry(
  file: PickedFile,
  entry: ZipEntry,
  checkpoint: Checkpoint,
): Promise<Uint8Array> {
  if (entry.isEncrypted) {
    throw new ImportError('encryptedArchive');
  }
  const header = await readView(file, entry.headerOffset, LENGTHS.localHeader);
  const dataOffset =
    entry.headerOffset +
    LENGTHS.localHeader +
    header.getUint16(26, true) +
    header.getUint16(28, true);
  const { compressedByteCount } = entry;
  checkArchive(
    header.getUint32(0, true) === SIGNATURES.localHeader &&
      Object.values(METHODS).includes(entry.method) &&
      dataOffset + compressedByteCount <= file.byteCount,
  );

  const output = new Uint8Array(entry.byteCount);
  let outputLength = 0;
  // This stream is the only public access to fflate's CRC-32, which it computes as a signed integer.
  const checksum = new ZipPassThrough('');
  checksum.ondata = noop;
  function appendBytes(bytes: Uint8Array): void {
    // `set` throws when the bytes exceed the declared size.
    output.set(bytes, outputLength);
    outputLength += bytes.length;
    checksum.push(bytes);
  }
  const inflater =
    entry.method === METHODS.stored ? { push: appendBytes } : new Inflate(appendBytes);
  for (let offset = 0; offset < compressedByteCount; offset += CHUNK_BYTE_COUNT) {
    const byteCount = Math.min(CHUNK_BYTE_COUNT, compressedByteCount - offset);
    const chunk = await file.readBytes(dataOffset + offset, byteCount);
    try {
      inflater.push(chunk, offset + byteCount === compressedByteCount);
    } catch {
      throw new ImportError('damagedArchive');
    }
    await checkpoint(offset / compressedByteCount);
  }
  checksum.push(new Uint8Array(), true);
  checkArchive(outputLength === entry.byteCount && checksum.crc === entry.crc);
  return output;
}
