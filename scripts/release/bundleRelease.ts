import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { findForbiddenSources } from './forbiddenSources';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = 'build';
const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';
const HERMESC_DIRECTORY = 'node_modules/hermes-compiler/hermesc';
const HERMESC_PATHS: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runExecutable(executable: string, commandArguments: string[]): void {
  execFileSync(executable, commandArguments, { stdio: ['ignore', 'ignore', 'inherit'] });
}

function formatFileSize(path: string): string {
  return `${(statSync(path).size / 1e6).toFixed(1)} MB`;
}

function bundlePlatform(platform: string): void {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;

  // Gradle and Xcode also leave minification to hermesc.
  runExecutable(process.execPath, [
    REACT_NATIVE_CLI,
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);

  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  const forbiddenSources = findForbiddenSources(sources, process.cwd());
  if (forbiddenSources.length > 0) {
    throw new Error(`${bundlePath} contains development code:\n${forbiddenSources.join('\n')}`);
  }

  const hermescPath = `${HERMESC_DIRECTORY}/${HERMESC_PATHS[process.platform]}`;
  runExecutable(hermescPath, ['-w', '-O', '-emit-binary', '-out', bytecodePath, bundlePath]);
  console.log(
    `${bytecodePath}: ${formatFileSize(bytecodePath)}, ${sources.length} modules, no development code`,
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
PLATFORMS.forEach(bundlePlatform);
