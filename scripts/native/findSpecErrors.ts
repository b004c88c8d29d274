import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { basename, join } from 'node:path';
import { difference } from 'lodash-es';
import {
  ANDROID_SOURCE_DIRECTORY,
  listFiles,
  listMatches,
  PROJECT_DIRECTORY,
  readText,
} from './projectFiles';

const CODEGEN_DIRECTORY = join(PROJECT_DIRECTORY, 'build/codegen');

interface CodegenConfig {
  name: string;
  jsSrcsDir: string;
  ios: { modulesProvider: Record<string, string> };
}

function runCodegen(): void {
  rmSync(CODEGEN_DIRECTORY, { recursive: true, force: true });
  execFileSync(
    join(PROJECT_DIRECTORY, 'node_modules/.bin/react-native'),
    ['codegen', '--platform=all', '--source=library', `--outputPath=${CODEGEN_DIRECTORY}`],
    { cwd: PROJECT_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] },
  );
}

/** Returns the text of the file named `fileName` below `directory`. */
function readNamedFile(directory: string, fileName: string): string {
  const path = listFiles(directory, /\./).find((candidate) => basename(candidate) === fileName);
  if (path === undefined) {
    throw new Error(`${directory} has no file ${fileName}`);
  }
  return readText(path);
}

/** Lists the instance methods of Objective-C source, with their types and normalized spaces. */
function listObjcMethods(source: string): string[] {
  return listMatches(source, /^- (\([^;{]+?)\s*[;{]/gm).map((method) =>
    method.replace(/\s+/g, ' '),
  );
}

/** Converts `(void)save:(NSString *)json resolve:(Block)resolve` to `save:resolve:`. */
function toSelector(objcMethod: string): string {
  return objcMethod.replace(/^\([^)]+\)|\([^)]+\)\w+ ?/g, '');
}

/** Lists the selectors that Swift infers for `@objc` methods with an unlabelled first parameter. */
function listSwiftSelectors(source: string): string[] {
  return listMatches(source, /@objc public func (\w+\([^)]*)\)/g).map((declaration) => {
    const name = declaration.slice(0, declaration.indexOf('('));
    const labels = listMatches(declaration, /,\s*(\w+):/g);
    return declaration.endsWith('(') ? name : `${[name, ...labels].join(':')}:`;
  });
}

function findIosErrors(config: CodegenConfig, specName: string, moduleName: string): string[] {
  const className = config.ios.modulesProvider[moduleName];
  if (className === undefined) {
    return [`package.json: codegenConfig.ios.modulesProvider lacks ${moduleName}`];
  }
  const header = readNamedFile(join(CODEGEN_DIRECTORY, 'build'), `${config.name}.h`);
  const protocol = listMatches(header, new RegExp(`@protocol ${specName}Spec (.*?)@end`, 'gs'));
  const specMethods = listObjcMethods(protocol.join(''));
  if (specMethods.length === 0) {
    return [`${specName}: codegen generated no Objective-C method`];
  }
  const swiftFileName = `${className.replace('RCTEvenlark', '')}Module.swift`;
  const objcMethods = listObjcMethods(readNamedFile('ios/Evenlark', `${className}.mm`));
  const swiftSelectors = listSwiftSelectors(readNamedFile('ios/Evenlark', swiftFileName));

  return [
    ...difference(specMethods, objcMethods).map((method) => `${className}.mm: lacks ${method}`),
    ...difference(specMethods.map(toSelector), swiftSelectors).map(
      (selector) => `${swiftFileName}: lacks ${selector}`,
    ),
  ];
}

/** Formats a method as `name(Type, Type)`. Kotlin capitalizes Java's primitive types. */
function formatSignature(declaration: string, typePattern: RegExp): string {
  const [name, parameters = ''] = declaration.split('(');
  const types = listMatches(parameters, typePattern).map((type) => type.toLowerCase());
  return `${name}(${types.join(', ')})`;
}

function findKotlinErrors(specName: string): string[] {
  const className = `${specName.replace('Native', '')}Module`;
  const javaSpec = readNamedFile(join(CODEGEN_DIRECTORY, 'android'), `${specName}Spec.java`);
  const kotlinModule = readNamedFile(ANDROID_SOURCE_DIRECTORY, `${className}.kt`);
  const kotlinPackage = readNamedFile(ANDROID_SOURCE_DIRECTORY, 'EvenlarkPackage.kt');

  const specMethods = listMatches(javaSpec, /public abstract [^(;{]+ (\w+\([^)]*)\)/g).map(
    (declaration) => formatSignature(declaration, /(\w+) \w+(?:,|$)/g),
  );
  const kotlinMethods = listMatches(kotlinModule, /override fun (\w+\([^)]*)\)/g).map(
    (declaration) => formatSignature(declaration, /: (\w+)/g),
  );
  const isRegistered = kotlinPackage.includes(`${specName}Spec.NAME -> ${className}(`);

  return [
    ...difference(specMethods, kotlinMethods).map((method) => `${className}.kt: lacks ${method}`),
    ...(isRegistered ? [] : [`EvenlarkPackage.kt: does not register ${className}`]),
  ];
}

/** Runs React Native's codegen, and compares its output with the native modules. */
export function findSpecErrors(): string[] {
  const { codegenConfig } = JSON.parse(readText('package.json')) as {
    codegenConfig: CodegenConfig;
  };
  runCodegen();

  return listFiles(codegenConfig.jsSrcsDir, /\/Native\w+\.ts$/).flatMap((path) => {
    const specName = basename(path, '.ts');
    const [moduleName = ''] = listMatches(readText(path), /<Spec>\('(\w+)'\)/g);
    return [
      ...findIosErrors(codegenConfig, specName, moduleName),
      // Codegen skips a module on Android when its name has this suffix.
      ...(moduleName.endsWith('IOS') ? [] : findKotlinErrors(specName)),
    ];
  });
}
