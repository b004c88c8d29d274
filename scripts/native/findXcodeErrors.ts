import { existsSync } from 'node:fs';
import { basename, join } from 'node:path';
import { parse } from '@bacons/xcode/json';
import { difference } from 'lodash-es';
import { listFiles, listMatches, PROJECT_DIRECTORY, readText } from './projectFiles';

const TARGET_NAMES = ['Evenlark', 'EvenlarkWidgets'];
const TARGET_FILE = /\.(swift|mm|xcassets|xcprivacy)$/;
const FONT_DIRECTORY = 'src/assets/fonts';

/** The fields that this check reads from the objects of `project.pbxproj`. */
interface XcodeObject {
  isa: string;
  name?: string;
  path?: string;
  mainGroup?: string;
  children?: string[];
  buildPhases?: string[];
  files?: string[];
  fileRef?: string;
}

type XcodeObjects = Record<string, XcodeObject>;

/** Lists `[id, path]` for each file below the group or file `id`. */
function resolvePaths(objects: XcodeObjects, id: string, parentPath: string): [string, string][] {
  const path = join(parentPath, objects[id]?.path ?? '');
  const childIds = objects[id]?.children;
  return childIds?.flatMap((childId) => resolvePaths(objects, childId, path)) ?? [[id, path]];
}

function listTargetFiles(objects: XcodeObjects, targetName: string): string[] {
  const allObjects = Object.values(objects);
  const mainGroupId = allObjects.find(({ isa }) => isa === 'PBXProject')?.mainGroup ?? '';
  const pathById = new Map(resolvePaths(objects, mainGroupId, 'ios'));
  const target = allObjects.find(
    ({ isa, name }) => isa === 'PBXNativeTarget' && name === targetName,
  );
  return (target?.buildPhases ?? [])
    .flatMap((phaseId) => objects[phaseId] ?? [])
    .filter(({ isa }) => isa === 'PBXSourcesBuildPhase' || isa === 'PBXResourcesBuildPhase')
    .flatMap((phase) => phase.files ?? [])
    .map((buildFileId) => pathById.get(objects[buildFileId]?.fileRef ?? '') ?? buildFileId);
}

function findTargetErrors(objects: XcodeObjects, targetName: string): string[] {
  const actualPaths = listTargetFiles(objects, targetName);
  const infoPath = `ios/${targetName}/Info.plist`;
  const fontPaths = listMatches(readText(infoPath), /<string>(.+\.ttf)</g).map((name) =>
    join(FONT_DIRECTORY, name),
  );
  const expectedPaths = [
    ...listFiles(`ios/${targetName}`, TARGET_FILE),
    ...listFiles('ios/Shared', TARGET_FILE),
    ...fontPaths,
  ];
  // The widgets use only some of the fonts.
  const requiredFontPaths = targetName === 'Evenlark' ? listFiles(FONT_DIRECTORY, /\.ttf$/) : [];

  return [
    ...difference(expectedPaths, actualPaths).map(
      (path) => `${path}: not a member of the target ${targetName}`,
    ),
    ...actualPaths
      .filter((path) => !existsSync(join(PROJECT_DIRECTORY, path)))
      .map((path) => `${path}: a member of the target ${targetName}, but does not exist`),
    ...difference(requiredFontPaths, fontPaths).map(
      (path) => `${infoPath}: UIAppFonts lacks ${basename(path)}`,
    ),
  ];
}

/** Compares the files of each Xcode target with the files on disk. */
export function findXcodeErrors(): string[] {
  const objects = parse(readText('ios/Evenlark.xcodeproj/project.pbxproj')).objects as XcodeObjects;
  return TARGET_NAMES.flatMap((targetName) => findTargetErrors(objects, targetName));
}
