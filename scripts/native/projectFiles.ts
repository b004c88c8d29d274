import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

export const PROJECT_DIRECTORY = resolve(__dirname, '../..');
export const IOS_SOURCE_DIRECTORIES = ['ios/Evenlark', 'ios/EvenlarkWidgets', 'ios/Shared'];
export const ANDROID_SOURCE_DIRECTORY = 'android/app/src/main';

/** `path` is absolute or relative to the project. */
export function readText(path: string): string {
  return readFileSync(resolve(PROJECT_DIRECTORY, path), 'utf8');
}

/** Lists the paths below `directory` that match `pattern`, each with `directory` as its prefix. */
export function listFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(resolve(PROJECT_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
    .map((path) => join(directory, path))
    .filter((path) => pattern.test(path));
}

/** Lists the first capture group of each match of the global `pattern`. */
export function listMatches(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), (match) => match[1] ?? '');
}
