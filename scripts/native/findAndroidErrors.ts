import { basename, dirname } from 'node:path';
import { difference } from 'lodash-es';
import { ANDROID_SOURCE_DIRECTORY, listFiles, listMatches, readText } from './projectFiles';

const MANIFEST_PATH = `${ANDROID_SOURCE_DIRECTORY}/AndroidManifest.xml`;
const KOTLIN_DIRECTORY = `${ANDROID_SOURCE_DIRECTORY}/java`;
const RESOURCE_DIRECTORY = `${ANDROID_SOURCE_DIRECTORY}/res`;

/** AppCompat defines the resources that have this prefix. */
const LIBRARY_RESOURCE = /\/abc_/;

function toClassName(kotlinPath: string): string {
  return kotlinPath.slice(KOTLIN_DIRECTORY.length + 1, -'.kt'.length).replaceAll('/', '.');
}

/** Lists the resources that `path` defines, each as `type/name`. */
function listDefinedResources(path: string): string[] {
  const text = readText(path);
  const type = basename(dirname(path)).replace(/-.*/, '');
  return type === 'values'
    ? listMatches(text, /<((?:color|string|style) name="[\w.]+)"/g).map((declaration) =>
        declaration.replace(' name="', '/'),
      )
    : [`${type}/${basename(path, '.xml')}`, ...listMatches(text, /"@\+(id\/\w+)"/g)];
}

/** Lists the resources that `path` refers to, each as `type/name`. */
function listUsedResources(path: string): string[] {
  const text = readText(path);
  return path.endsWith('.kt')
    ? listMatches(text, /(?<![\w.])R\.(\w+\.\w+)/g).map((field) => field.replace('.', '/'))
    : listMatches(text, /[">]@(\w+\/[\w.]+)/g).filter((name) => !LIBRARY_RESOURCE.test(name));
}

/** Checks package names, the manifest's classes and every reference to a resource. */
export function findAndroidErrors(): string[] {
  const kotlinPaths = listFiles(KOTLIN_DIRECTORY, /\.kt$/);
  const resourcePaths = listFiles(RESOURCE_DIRECTORY, /\.xml$/);
  const definedResources = resourcePaths.flatMap(listDefinedResources);
  const manifestClasses = listMatches(readText(MANIFEST_PATH), /android:name="(\.[\w.]+)"/g).map(
    (name) => `app.evenlark${name}`,
  );

  return [
    ...kotlinPaths.flatMap((path) => {
      const declaration = `package ${toClassName(path).replace(/\.\w+$/, '')}`;
      return readText(path).startsWith(`${declaration}\n`)
        ? []
        : `${path}: expected "${declaration}"`;
    }),
    ...difference(manifestClasses, kotlinPaths.map(toClassName)).map(
      (name) => `${MANIFEST_PATH}: the class ${name} has no source file`,
    ),
    ...[MANIFEST_PATH, ...kotlinPaths, ...resourcePaths].flatMap((path) =>
      difference(listUsedResources(path), definedResources).map(
        (name) => `${path}: the resource ${name} is not defined`,
      ),
    ),
  ];
}
