import { execFileSync } from 'node:child_process';
import path from 'node:path';
import {
  convertToProjectPath,
  REACT_NATIVE_CLI,
  readProjectFile,
  resolveProjectPath,
  runNode,
} from '../project';

const HERMESC_BY_PLATFORM: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Builds a release bundle, compiles it to bytecode, and returns the paths of its sources. */
export function buildBundle(
  platform: 'android' | 'ios',
  entryFile: string,
  outputDirectory: string,
): string[] {
  const bundlePath = path.join(outputDirectory, 'bundle.js');
  const sourceMapPath = `${bundlePath}.map`;
  // Like the Gradle and Xcode builds, this leaves minification to hermesc.
  runNode(
    REACT_NATIVE_CLI,
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${entryFile}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  );
  execFileSync(
    resolveProjectPath(
      `node_modules/hermes-compiler/hermesc/${HERMESC_BY_PLATFORM[process.platform]}`,
    ),
    ['-w', '-O', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath],
    { stdio: 'pipe' },
  );
  const sources: string[] = JSON.parse(readProjectFile(sourceMapPath)).sources;
  return sources.map(convertToProjectPath);
}
