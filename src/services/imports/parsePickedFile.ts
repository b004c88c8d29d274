import { strFromU8 } from 'fflate';
import { sumBy } from 'lodash-es';
import type { FileAccess, PickedFile } from '../../device/FileAccess';
import { createBackupLineParser, hasBackupLayout } from '../../models/backup/backupLines';
import { countRecords } from '../../models/backup/RecordSet';
import { checkByteCount, checkRecordCount, ImportError } from '../../models/imports/ImportError';
import type { ImportWarning } from '../../models/imports/ImportWarning';
import { mergeParsedImports } from '../../models/imports/mergeParsedImports';
import type { ImportContext, ParsedImport } from '../../models/imports/ParsedImport';
import { parseImportText } from '../../models/imports/parseImportText';
import { runSteps, scaleCheckpoint, type Checkpoint } from './progress';
import { readLines } from './readLines';
import { extractZipEntry, isZipArchive, listZipEntries, type ZipEntry } from './zipArchive';

const TEXT_FILE_PATTERN = /\.(?:json|csv)$/i;
const METADATA_PATH_PATTERN = /(?:^|\/)(?:__MACOSX\/|\._)/;
const EXTRACTED_FRACTION = 0.2;
/** Covers the first line of a backup. */
const LEADING_BYTE_COUNT = 256;

export interface ParseOptions {
  context: ImportContext;
  decodeText: FileAccess['decodeText'];
  checkpoint: Checkpoint;
}

function isTextEntry({ pathBytes }: ZipEntry): boolean {
  // Both patterns are ASCII, so Latin-1 suffices and no media path needs a native decoding call.
  const path = strFromU8(pathBytes, true);
  return TEXT_FILE_PATTERN.test(path) && !METADATA_PATH_PATTERN.test(path);
}

async function parseEntry(
  file: PickedFile,
  entry: ZipEntry,
  options: ParseOptions,
): Promise<ParsedImport> {
  const { context, decodeText, checkpoint } = options;
  const bytes = await extractZipEntry(
    file,
    entry,
    scaleCheckpoint(checkpoint, 0, EXTRACTED_FRACTION),
  );
  const steps = parseImportText(await decodeText(bytes), context);
  const parsed = await runSteps(steps, scaleCheckpoint(checkpoint, EXTRACTED_FRACTION, 1));
  const warnings = parsed.warnings.map((warning) => ({ ...warning, fileName: context.fileName }));
  return { ...parsed, warnings };
}

/** The first recognised file decides the source. Files of any other format are reported. */
async function parseArchive(file: PickedFile, options: ParseOptions): Promise<ParsedImport> {
  const entries = (await listZipEntries(file)).filter(isTextEntry);
  checkByteCount(sumBy(entries, (entry) => entry.byteCount));
  const parts: ParsedImport[] = [];
  const ignoredFiles: ImportWarning[] = [];
  let recordCount = 0;

  for (const [index, entry] of entries.entries()) {
    const fileName = (await options.decodeText(entry.pathBytes)).replace(/^.*[/\\]/, '');
    const parsed = await parseEntry(file, entry, {
      ...options,
      context: { ...options.context, fileName },
      checkpoint: scaleCheckpoint(
        options.checkpoint,
        index / entries.length,
        (index + 1) / entries.length,
      ),
    }).catch((error: unknown) => {
      if (error instanceof ImportError && ['unknownFormat', 'emptyFile'].includes(error.reason)) {
        return null;
      }
      throw error;
    });
    if (parsed !== null && parsed.source === (parts[0] ?? parsed).source) {
      parts.push(parsed);
      recordCount += countRecords(parsed.records);
      checkRecordCount(recordCount);
    } else {
      ignoredFiles.push({ code: 'ignoredFile', fileName });
    }
  }

  const [first, ...others] = parts;
  if (first === undefined) {
    throw new ImportError('unknownFormat');
  }
  return mergeParsedImports([
    { ...first, warnings: first.warnings.concat(ignoredFiles) },
    ...others,
  ]);
}

/** Applies no import limit, so that every backup that the app exports can be restored. */
async function parseBackupLines(
  file: PickedFile,
  { decodeText, checkpoint }: ParseOptions,
): Promise<ParsedImport> {
  const parser = createBackupLineParser();
  for await (const { lines, endOffset } of readLines(file, decodeText)) {
    for (const line of lines) {
      parser.parseLine(line);
      await checkpoint(endOffset / file.byteCount);
    }
  }
  return parser.getResult();
}

export async function parsePickedFile(
  file: PickedFile,
  options: ParseOptions,
): Promise<ParsedImport> {
  if (await isZipArchive(file)) {
    return parseArchive(file, options);
  }
  if (hasBackupLayout(await options.decodeText(await file.readBytes(0, LEADING_BYTE_COUNT)))) {
    return mergeParsedImports([await parseBackupLines(file, options)]);
  }
  checkByteCount(file.byteCount);
  const steps = parseImportText(await file.readText(), options.context);
  const parsed = await runSteps(steps, options.checkpoint);
  checkRecordCount(countRecords(parsed.records));
  return mergeParsedImports([parsed]);
}
