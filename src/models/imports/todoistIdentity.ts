import { getCategoryKey } from '../category';
import { deriveId } from '../record';
import { normalizeValue } from './normalizeValue';
import type { ImportedProject, Steps } from './ParsedImport';
import { buildContentKey, createKeyIndexer } from './recordKeys';
import type { TodoistItem } from './todoistOutline';

const KEYS_PER_HASH = 100;

/** Ignores order and leading zeros, so that `9 Apr` equals a spreadsheet's `09-Apr`. */
function getDateKey(phrase: string): string {
  return normalizeValue(phrase)
    .toLowerCase()
    .split(/[\s,./-]+/)
    .map((token) => token.replace(/^0+/, ''))
    .sort()
    .join(' ');
}

/** The file has no ids, so a task's key is its content and its index among equal tasks. */
export function buildTaskKeys(items: TodoistItem[]): string[] {
  const appendIndex = createKeyIndexer();
  return items.map(({ cells, section, parent }) =>
    appendIndex(
      buildContentKey([
        cells.content,
        cells.description,
        getDateKey(cells.date),
        section,
        parent?.cells.content ?? '',
      ]),
    ),
  );
}

/** A file with exactly the tasks of an imported project is that project, whatever its name. */
export function* identifyProject(
  projectName: string,
  taskKeys: string[],
  importedProjects: ImportedProject[],
): Steps<ImportedProject> {
  const sortedKeys = [...taskKeys].sort();
  let fingerprint = '';
  for (let index = 0; index < sortedKeys.length; index += KEYS_PER_HASH) {
    fingerprint = deriveId(fingerprint + sortedKeys.slice(index, index + KEYS_PER_HASH).join());
    yield index / sortedKeys.length;
  }
  const project = { fingerprint, projectId: deriveId(`todoist/${getCategoryKey(projectName)}`) };
  const matches = importedProjects.filter((other) => other.fingerprint === fingerprint);
  return matches.find((other) => other.projectId === project.projectId) ?? matches[0] ?? project;
}
