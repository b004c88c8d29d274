import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { join, relative, resolve } from 'node:path';

const PROJECT_DIRECTORY = resolve(__dirname, '..');
const OUTPUT_DIRECTORY = join(PROJECT_DIRECTORY, 'build/release');
const DEVELOPMENT_SOURCE = /^(dev|test|bench|scripts)\/|^src\/.*\.test\.tsx?$/;

const HERMESC_PATH = join(
  PROJECT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin/hermesc' : 'linux64-bin/hermesc',
);

function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function listDevelopmentSources(sourceMapPath: string): string[] {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  return sources
    .map((source) => relative(PROJECT_DIRECTORY, resolve(PROJECT_DIRECTORY, source)))
    .filter((source) => DEVELOPMENT_SOURCE.test(source));
}

function checkReleaseBundle(platform: 'ios' | 'android'): void {
  const bundlePath = join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${join(OUTPUT_DIRECTORY, platform)}`,
  ]);
  const developmentSources = listDevelopmentSources(sourceMapPath);
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} release bundle contains ${developmentSources.join(', ')}`);
  }

  runCommand(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const megabyteCount = statSync(bytecodePath).size / 1e6;
  console.log(`${platform}: ${megabyteCount.toFixed(2)} MB of Hermes bytecode`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkReleaseBundle('ios');
checkReleaseBundle('android');
