import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import {
  listProjectFiles,
  PROJECT_DIRECTORY,
  readProjectFile,
} from '../project';

interface SyntaxNode {
  hasError: boolean;
  children: SyntaxNode[];
  startPosition: { row: number };
}

/** Runs ktlint from the conda environment `KTLINT_PREFIX` if that is set, and otherwise from `PATH`. */
export function findKotlinFailures(): string[] {
  const prefix = process.env.KTLINT_PREFIX;
  const filePaths = ['android', 'modules'].flatMap(directory =>
    listProjectFiles(directory, '.kt'),
  );
  const { error, status, stdout, stderr } = spawnSync(
    prefix ? path.join(prefix, 'bin/ktlint') : 'ktlint',
    ['--relative', '--log-level=error', ...filePaths],
    {
      cwd: PROJECT_DIRECTORY,
      encoding: 'utf8',
      env: prefix
        ? {
            ...process.env,
            CONDA_PREFIX: prefix,
            JAVA_HOME: path.join(prefix, 'lib/jvm'),
          }
        : process.env,
    },
  );
  if (error) {
    return [`${error.message}. Put ktlint on PATH or set KTLINT_PREFIX.`];
  }
  return status === 0 ? [] : `${stdout}${stderr}`.trim().split('\n');
}

function findErrorLine(node: SyntaxNode): number {
  const child = node.children.find(({ hasError }) => hasError);
  return child ? findErrorLine(child) : node.startPosition.row + 1;
}

/** Loads tree-sitter from `SWIFT_PARSER_PREFIX`, because its peer dependencies conflict under `npm ci`. */
export function findSwiftFailures(): string[] {
  const prefix = process.env.SWIFT_PARSER_PREFIX;
  if (!prefix) {
    return [
      'Set SWIFT_PARSER_PREFIX to an npm prefix that has tree-sitter and tree-sitter-swift.',
    ];
  }
  const requireFromPrefix = createRequire(path.resolve(prefix, 'package.json'));
  const Parser = requireFromPrefix('tree-sitter');
  const parser = new Parser();
  parser.setLanguage(requireFromPrefix('tree-sitter-swift'));

  return ['ios', 'modules']
    .flatMap(directory => listProjectFiles(directory, '.swift'))
    .flatMap(filePath => {
      const root: SyntaxNode = parser.parse(readProjectFile(filePath)).rootNode;
      return root.hasError
        ? [`${filePath}:${findErrorLine(root)}: syntax error`]
        : [];
    });
}
