import type { ImportedProject } from '../../models/imports/ParsedImport';
import type { Reader, Transaction } from '../createDatabase';
import { importedProjects } from '../schema/imports';

export async function listImportedProjects({ orm }: Reader): Promise<ImportedProject[]> {
  return orm.select().from(importedProjects);
}

export async function saveImportedProjects(
  { orm }: Transaction,
  projects: ImportedProject[],
): Promise<void> {
  for (const project of projects) {
    await orm.insert(importedProjects).values(project).onConflictDoNothing();
  }
}
