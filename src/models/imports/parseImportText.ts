import { backupEnvelopeSchema, parseBackup } from '../backup/backupFile';
import { findCsvHeader } from './csvTable';
import { ImportError } from './ImportError';
import type { ImportContext, ParsedImport, Steps } from './ParsedImport';
import { isDaylioHeader, parseDaylioCsv } from './parseDaylioCsv';
import { dayOneExportSchema, parseDayOneJson } from './parseDayOneJson';
import { isTodoistHeader, parseTodoistCsv } from './parseTodoistCsv';

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ImportError('damagedJson');
  }
}

function parseJsonFile(text: string, context: ImportContext): Steps<ParsedImport> {
  const document = parseJson(text);
  const backup = backupEnvelopeSchema.safeParse(document).data;
  if (backup !== undefined) {
    return parseBackup(backup);
  }
  const dayOneExport = dayOneExportSchema.safeParse(document).data;
  if (dayOneExport === undefined) {
    throw new ImportError('unknownFormat');
  }
  return parseDayOneJson(dayOneExport, context);
}

function parseCsvFile(rawText: string, context: ImportContext): Steps<ParsedImport> {
  const text = rawText.replace(/\r\r?\n|\r/g, '\n');
  const header = findCsvHeader(
    text,
    (columns) => isDaylioHeader(columns) || isTodoistHeader(columns),
  );
  if (header === null) {
    // UTF-16 text has a NUL beside each ASCII letter.
    throw new ImportError(/^.{0,2}(?:[^\0]\0){8}/.test(text) ? 'notUtf8' : 'unknownFormat');
  }
  const parseCsv = isDaylioHeader(header.columns) ? parseDaylioCsv : parseTodoistCsv;
  return parseCsv(text, header, context);
}

/** Recognises the format by the content. Throws an ImportError when no importer accepts `text`. */
export function parseImportText(text: string, context: ImportContext): Steps<ParsedImport> {
  const firstCharacter = /\S/.exec(text)?.[0];
  if (firstCharacter === undefined) {
    throw new ImportError('emptyFile');
  }
  return firstCharacter === '{' ? parseJsonFile(text, context) : parseCsvFile(text, context);
}
