import Papa from 'papaparse';
import { checkRecordCount, ImportError } from './ImportError';
import type { ImportWarning } from './ImportWarning';
import { normalizeValue } from './normalizeValue';
import type { Steps } from './ParsedImport';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE = 30;
/** The number of characters parsed between two yields. */
const WINDOW_LENGTH = 16_384;

export interface CsvHeader {
  /** Lower-cased, with underscores for spaces. */
  columns: string[];
  delimiter: string;
  line: number;
  /** The index in the text of the line that follows the header. */
  bodyOffset: number;
}

export interface CsvRow<Column extends string> {
  line: number;
  /** Trimmed. A column that the file lacks is empty. */
  cells: Record<Column, string>;
}

interface RawRow {
  cells: string[];
  errorCodes: string[];
  /** The index in the parsed text that follows the row. */
  endOffset: number;
}

/** NUL truncates native strings. NFC gives the same text the same id, whichever system saved it. */
function normalizeCell(cell: string): string {
  return (/[^ -~]/.test(cell) ? cell.replaceAll('\0', '').normalize('NFC') : cell).trim();
}

function toColumnName(cell: string): string {
  return normalizeValue(cell)
    .toLowerCase()
    .replace(/[\s-]+/g, '_');
}

/** `text` must have `\n` line endings. Title rows above the header are skipped. */
export function findCsvHeader(
  text: string,
  isHeader: (columns: string[]) => boolean,
): CsvHeader | null {
  let bodyOffset = 0;
  const lines = text.slice(0, WINDOW_LENGTH).split('\n', MAX_HEADER_LINE);
  for (const [index, lineText] of lines.entries()) {
    bodyOffset += lineText.length + 1;
    for (const delimiter of DELIMITERS) {
      const columns = (parseRows(lineText, delimiter)[0]?.cells ?? []).map(toColumnName);
      if (isHeader(columns)) {
        return { columns, delimiter, line: index + 1, bodyOffset };
      }
    }
  }
  return null;
}

/** Stops after a row with a quoting error, because that row can have consumed its successors. */
function parseRows(text: string, delimiter: string): RawRow[] {
  const rows: RawRow[] = [];
  // Papa Parse removes a leading BOM before it counts `cursor`.
  const bomLength = text.startsWith(Papa.BYTE_ORDER_MARK) ? 1 : 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }, parser): void {
      const errorCodes = errors.map((error) => error.code);
      rows.push({ cells: data, errorCodes, endOffset: meta.cursor + bomLength });
      if (errors.length > 0) {
        parser.abort();
      }
    },
  });
  return rows;
}

/** Returns at least one row, and none that the end of the window has truncated. */
function parseWindow(text: string, offset: number, delimiter: string): RawRow[] {
  for (let length = WINDOW_LENGTH; ; length *= 2) {
    const rows = parseRows(text.slice(offset, offset + length), delimiter);
    if (offset + length >= text.length || rows[0]?.errorCodes.includes('InvalidQuotes')) {
      return rows;
    }
    if (rows.length > 1) {
      return rows.slice(0, -1);
    }
  }
}

/** Yields every row that has text. A row with a quoting error is one line, with null `cells`. */
function* iterateRows(
  text: string,
  header: CsvHeader,
): Generator<{ cells: string[] | null; source: string; line: number; endOffset: number }> {
  let offset = header.bodyOffset;
  let line = header.line + 1;
  while (offset < text.length) {
    const windowOffset = offset;
    const rows = parseWindow(text, windowOffset, header.delimiter);
    for (const row of rows) {
      const isBroken = row.errorCodes.length > 0;
      const endOffset = isBroken
        ? text.indexOf('\n', offset) + 1 || text.length
        : windowOffset + row.endOffset;
      const source = text.slice(offset, endOffset);
      const cells = isBroken ? null : row.cells.map(normalizeCell);
      if (cells?.some((cell) => cell !== '') !== false) {
        yield { cells, source, line, endOffset };
      }
      line += source.split('\n').length - 1;
      offset = endOffset;
    }
    if (rows.length === 0) {
      return;
    }
  }
}

export interface CsvColumns<Column extends string> {
  used: readonly Column[];
  /** They hold nothing that the user wrote. Any other column with text causes a warning. */
  ignored: readonly string[];
}

/** Reads the rows below `header`, and adds to `warnings` those that it cannot read. */
export function* readCsvRows<Column extends string>(
  text: string,
  header: CsvHeader,
  { used, ignored }: CsvColumns<Column>,
  warnings: ImportWarning[],
): Steps<CsvRow<Column>[]> {
  const { columns } = header;
  const duplicate = used.find((name) => columns.indexOf(name) !== columns.lastIndexOf(name));
  if (duplicate !== undefined) {
    throw new ImportError('duplicateColumn', { line: header.line, value: duplicate });
  }
  const knownColumns = new Set([...used, ...ignored]);
  const usedIndexes = used.map((name) => [name, columns.indexOf(name)] as const);
  const unknownColumns = new Map(
    [...columns.entries()].filter(([, name]) => !knownColumns.has(name)),
  );
  const rows: CsvRow<Column>[] = [];
  let rowCount = 0;

  for (const { cells, source, line, endOffset } of iterateRows(text, header)) {
    checkRecordCount((rowCount += 1));
    if (cells === null || cells.slice(columns.length).some((cell) => cell !== '')) {
      warnings.push({ code: cells === null ? 'brokenQuotes' : 'extraCells', line, value: source });
    } else if (!columns.every((name, index) => name === toColumnName(cells[index] ?? ''))) {
      unknownColumns.forEach((name, index) => {
        if (cells[index]) {
          warnings.push({ code: 'ignoredColumn', line, value: name || cells[index] });
          unknownColumns.delete(index);
        }
      });
      if (source.includes('\uFFFD')) {
        warnings.push({ code: 'damagedCharacters', line, value: source });
      }
      const namedCells = usedIndexes.map(([name, index]) => [name, cells[index] ?? '']);
      rows.push({ line, cells: Object.fromEntries(namedCells) as Record<Column, string> });
    }
    yield endOffset / text.length;
  }
  return rows;
}
