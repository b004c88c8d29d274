import fc from 'fast-check';
import Papa from 'papaparse';
import { parseText } from '../../../test/transfer/importFiles';
import {
  buildDaylioCsv,
  DAYLIO_HEADER,
  generateDaylioCsv,
} from '../../../test/transfer/sourceFiles';

const ROWS = ['2025-06-14,,,09:00,good,rowing,,Early start', '2025-06-13,,,21:30,meh,,,Late train'];
const CLEAN_FILE = buildDaylioCsv(...ROWS);

it.each([
  ['a BOM', `\uFEFF${CLEAN_FILE}`],
  ['CRLF', CLEAN_FILE.replaceAll('\n', '\r\n')],
  ['CR', CLEAN_FILE.replaceAll('\n', '\r')],
  ['semicolons', CLEAN_FILE.replaceAll(',', ';')],
  ['tabs', CLEAN_FILE.replaceAll(',', '\t')],
  ['an upper-case header', [DAYLIO_HEADER.toUpperCase(), ...ROWS].join('\n')],
  ['empty rows', buildDaylioCsv('', ROWS[0], ',,,,,,,', ' ', ROWS[1], '')],
  ['a title above the header', `My moods, 2025\n\n${CLEAN_FILE}`],
  ['a repeated header', buildDaylioCsv(ROWS[0], DAYLIO_HEADER, ROWS[1])],
  ['trailing delimiters', CLEAN_FILE.replace(/$/gm, ',,')],
  ['spaces after delimiters', CLEAN_FILE.replaceAll(',', ', ')],
  ['reordered columns', CLEAN_FILE.replace(/^([^,]*),(.*)$/gm, '$2,$1')],
])('reads a file with %s like a clean one', (_name, text) => {
  expect(parseText(text)).toEqual(parseText(CLEAN_FILE));
});

it('numbers a row by its first line, counting titles, blank lines and multi-line cells', () => {
  const text = `Moods\n${buildDaylioCsv('2025-06-14,,,09:00,good,,,"One\nTwo"', '', 'soon,,,09:00,good,,,')}`;
  expect(parseText(text).warnings).toEqual([{ code: 'unreadableDate', line: 6, value: 'soon' }]);
});

it.each(['"Never closed', '"Closed" early'])(
  'imports the rows after the broken cell %s',
  (note) => {
    const { records, warnings } = parseText(
      buildDaylioCsv(`2025-06-15,,,09:00,good,,,${note}`, ...ROWS),
    );
    expect(records.checkIns).toHaveLength(2);
    expect(warnings).toMatchObject([{ code: 'brokenQuotes', line: 2 }]);
  },
);

it('keeps line numbers and rows exact across parse windows', () => {
  const lines = generateDaylioCsv(2000).split('\n');
  lines[1500] = '2020-01-01,,,09:00,good,,,"Never closed';
  const { records, warnings } = parseText(lines.join('\n'));
  expect(records.checkIns).toHaveLength(1999);
  expect(warnings).toMatchObject([{ code: 'brokenQuotes', line: 1501 }]);
});

it('reads any quoted note back, wherever a window ends', () => {
  const noteArbitrary = fc.string({
    unit: fc.constantFrom('a', '"', ',', '\n', ' ', '🌧'),
    maxLength: 400,
    size: 'max',
  });
  fc.assert(
    fc.property(fc.array(noteArbitrary, { minLength: 150, maxLength: 200 }), (notes) => {
      const rows = notes.map((note) => ['2025-06-14', '', '', '09:00', 'good', '', '', note]);
      const { records, warnings } = parseText(buildDaylioCsv(Papa.unparse(rows)));
      expect(warnings).toEqual([]);
      expect(records.checkIns.map(({ note }) => note).reverse()).toEqual(
        notes.map((note) => note.trim()),
      );
    }),
    { seed: 8, numRuns: 20 },
  );
});

it('reports a row with more cells than the header', () => {
  const { warnings } = parseText(buildDaylioCsv('2025-06-14,,,09:00,good,,,Tea, then bed'));
  expect(warnings).toMatchObject([{ code: 'extraCells', line: 2 }]);
});

it('reports once an unknown column that has text', () => {
  const text = [`${DAYLIO_HEADER},weather`, ...ROWS.map((row) => `${row},fog`)].join('\n');
  expect(parseText(text).warnings).toEqual([{ code: 'ignoredColumn', line: 2, value: 'weather' }]);
});

it('reports characters that were not UTF-8', () => {
  const { warnings } = parseText(buildDaylioCsv('2025-06-14,,,09:00,good,,,Caf\uFFFD'));
  expect(warnings).toMatchObject([{ code: 'damagedCharacters', line: 2 }]);
});

it.each([
  ['emptyFile', ' \n'],
  ['unknownFormat', 'name,price\npear,2'],
  ['unknownFormat', '{"notes": []}'],
  ['damagedJson', '{"entries": [{'],
  ['notUtf8', Buffer.from(`\uFEFF${CLEAN_FILE}`, 'utf16le').toString()],
  ['duplicateColumn', `${DAYLIO_HEADER},note`],
  ['missingColumn', 'full_date,mood,note'],
  ['tooManyRecords', `TYPE,CONTENT\n${'task,a\n'.repeat(200_001)}`],
])('refuses a file with the reason %s', (reason, text) => {
  expect(() => parseText(text)).toThrow(expect.objectContaining({ reason }));
});
