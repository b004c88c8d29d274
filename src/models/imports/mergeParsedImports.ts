import { mapCollections, type RecordSet } from '../backup/RecordSet';
import type { SyncedRecord } from '../record';
import type { ImportWarning } from './ImportWarning';
import type { ParsedImport } from './ParsedImport';

/** Joins files of one source, and keeps the first of the records that share an id. */
export function mergeParsedImports(parts: [ParsedImport, ...ParsedImport[]]): ParsedImport {
  const duplicateWarnings: ImportWarning[] = [];
  const records = mapCollections((name) => {
    const ids = new Set<string>();
    return parts
      .flatMap(
        (part): (SyncedRecord & { title?: string; localDate?: string })[] => part.records[name],
      )
      .filter(({ id, localDate, title }) => {
        const isDuplicate = ids.has(id);
        if (isDuplicate) {
          const value = [localDate, title].filter(Boolean).join(' ') || id;
          duplicateWarnings.push({ code: 'duplicateRecord', value });
        }
        ids.add(id);
        return !isDuplicate;
      });
  }) as RecordSet;
  return {
    source: parts[0].source,
    records,
    warnings: parts.flatMap((part) => part.warnings).concat(duplicateWarnings),
    omittedMediaCount: parts.reduce((total, part) => total + part.omittedMediaCount, 0),
    unknownMoodNames: new Map(parts.flatMap((part) => [...part.unknownMoodNames])),
    projects: parts.flatMap((part) => part.projects),
  };
}
