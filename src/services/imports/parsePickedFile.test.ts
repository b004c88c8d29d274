import { strToU8, zipSync } from 'fflate';
import { createTestApp } from '../../../test/createTestApp';
import { previewFile } from '../../../test/transfer/importFiles';
import {
  buildDayOneJson,
  buildTodoistCsv,
  generateDayOneJson,
} from '../../../test/transfer/sourceFiles';

const JOURNAL = strToU8(buildDayOneJson([{}]));
const DIRECTORY_SIGNATURE = 'PK\x01\x02';

/** Returns an archive of one journal, after `patch` has changed its central directory entry. */
function buildPatchedZip(patch) {
  const zip = Buffer.from(zipSync({ 'Journal.json': JOURNAL }));
  patch(zip.subarray(zip.indexOf(DIRECTORY_SIGNATURE)));
  return zip;
}

/** Moves the directory's location into a ZIP64 record, and the entry's size into an extra field. */
function buildZip64() {
  const extra = Buffer.alloc(8);
  extra.writeBigUInt64LE(BigInt(JOURNAL.length));
  // fflate refuses to write extra field 1, so field 2 is renumbered.
  const zip = Buffer.from(zipSync({ 'Journal.json': [JOURNAL, { extra: { 2: extra } }] }));
  const directoryOffset = zip.indexOf(DIRECTORY_SIGNATURE);
  const endOffset = zip.length - 22;
  zip.writeUInt32LE(0xffffffff, directoryOffset + 24);
  zip.writeUInt16LE(1, directoryOffset + 46 + 'Journal.json'.length);
  const records = Buffer.alloc(56 + 20);
  records.write('PK\x06\x06');
  records.writeBigUInt64LE(BigInt(endOffset - directoryOffset), 40);
  records.writeBigUInt64LE(BigInt(directoryOffset), 48);
  records.write('PK\x06\x07', 56);
  records.writeBigUInt64LE(BigInt(endOffset), 64);
  zip.fill(0xff, endOffset + 8, endOffset + 20);
  return Buffer.concat([zip.subarray(0, endOffset), records, zip.subarray(endOffset)]);
}

it('reads every journal of a zip, deflated or stored, and skips macOS metadata', async () => {
  const zip = zipSync({
    'Export/Daily.json': strToU8(generateDayOneJson(3000)),
    'Export/Träume.json': [strToU8(buildDayOneJson([{ uuid: 'AB' }])), { level: 0 }],
    '__MACOSX/Export/._Daily.json': new Uint8Array([0, 5, 22]),
  });
  expect(await previewFile(await createTestApp(), zip)).toMatchObject({
    counts: { journalEntries: 3001 },
    warnings: [],
  });
});

it('reads none of the media in a zip', async () => {
  const app = await createTestApp();
  const content = zipSync({
    'videos/a.mp4': [new Uint8Array(5_000_000), { level: 0 }],
    'Journal.json': JOURNAL,
  });
  const readBytes = jest.fn(async (offset, byteCount) =>
    content.subarray(offset, offset + byteCount),
  );
  const file = {
    name: 'a.zip',
    byteCount: content.length,
    readBytes,
    readText: jest.fn(),
    dispose: async () => {},
  };
  jest.spyOn(app.device.fileAccess, 'pickFile').mockResolvedValue(file);

  expect(await app.imports.previewFile()).toMatchObject({ counts: { journalEntries: 1 } });
  expect(readBytes.mock.calls.reduce((total, [, byteCount]) => total + byteCount, 0)).toBeLessThan(
    70_000,
  );
  expect(file.readText).not.toHaveBeenCalled();
});

it('reads a ZIP64 archive', async () => {
  expect(await previewFile(await createTestApp(), buildZip64())).toMatchObject({
    counts: { journalEntries: 1 },
  });
});

it('makes a category of each project in a Todoist backup, and reports other files', async () => {
  const zip = zipSync({
    'Café [12].csv': strToU8(buildTodoistCsv('task,Order cups')),
    'Home [34].csv': strToU8(buildTodoistCsv('task,Order cups', 'task,')),
    'prices.csv': strToU8('pear,2'),
  });
  const { records, warnings } = await previewFile(await createTestApp(), zip);
  expect(records.categories).toMatchObject([
    { name: 'Café', sortOrder: 0 },
    { name: 'Home', sortOrder: 1 },
  ]);
  expect(warnings).toMatchObject([
    { code: 'missingTitle', fileName: 'Home [34].csv', line: 3 },
    { code: 'ignoredFile', fileName: 'prices.csv' },
  ]);
});

it('imports once an entry that two journals contain', async () => {
  expect(
    await previewFile(await createTestApp(), zipSync({ 'a.json': JOURNAL, 'b.json': JOURNAL })),
  ).toMatchObject({
    counts: { journalEntries: 1 },
    warnings: [{ code: 'duplicateRecord' }],
  });
});

it.each([
  ['is truncated', 'damagedArchive', zipSync({ 'Journal.json': JOURNAL }).slice(0, 90)],
  ['has no text file', 'unknownFormat', zipSync({ 'a.jpg': new Uint8Array(9) })],
  ['has a password', 'encryptedArchive', buildPatchedZip((entry) => entry.writeUInt16LE(1, 8))],
  [
    'declares over 100 MB',
    'tooLarge',
    buildPatchedZip((entry) => entry.writeUInt32LE(2 ** 30, 24)),
  ],
  [
    'has another CRC than it declares',
    'damagedArchive',
    buildPatchedZip((entry) => entry.writeUInt32LE(1, 16)),
  ],
  [
    'inflates beyond its declared size',
    'damagedArchive',
    buildPatchedZip((entry) => entry.writeUInt32LE(10, 24)),
  ],
])('refuses a zip that %s', async (_name, reason, zip) => {
  await expect(previewFile(await createTestApp(), zip)).rejects.toMatchObject({ reason });
});
