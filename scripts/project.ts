import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(__dirname, '..');
export const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';

const GENERATED_DIRECTORIES = [
  '.cxx',
  '.gradle',
  'build',
  'node_modules',
  'Pods',
];

export function resolveProjectPath(...segments: string[]): string {
  return path.resolve(PROJECT_DIRECTORY, ...segments);
}

export function readProjectFile(...segments: string[]): string {
  return readFileSync(resolveProjectPath(...segments), 'utf8');
}

/** Returns project-relative paths, without installed dependencies and build output. */
export function listProjectFiles(
  directory: string,
  extension: string,
): string[] {
  return readdirSync(resolveProjectPath(directory), { withFileTypes: true })
    .filter(entry => !GENERATED_DIRECTORIES.includes(entry.name))
    .flatMap(entry => {
      const entryPath = path.posix.join(directory, entry.name);
      if (entry.isDirectory()) {
        return listProjectFiles(entryPath, extension);
      }
      return entry.name.endsWith(extension) ? [entryPath] : [];
    });
}

/** Runs Node in the project directory and returns its stdout. Throws on a non-zero exit code. */
export function runNode(...nodeArguments: string[]): string {
  return execFileSync(process.execPath, nodeArguments, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Returns `filePath` relative to the project, with forward slashes. */
export function convertToProjectPath(filePath: string): string {
  return path
    .relative(PROJECT_DIRECTORY, resolveProjectPath(filePath))
    .replaceAll(path.sep, '/');
}
