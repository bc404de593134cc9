import path from 'node:path';
import { listProjectFiles, readProjectFile, runNode } from '../project';
import type { LocalModule } from './localModules';
import {
  findMissingSignatures,
  parseJavaSignatures,
  parseKotlinSignatures,
  parseObjectiveCSignatures,
} from './signatures';

// The two commands that React Native's Gradle plugin runs.
const SCHEMA_CLI =
  'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js';
const SPECS_CLI = 'node_modules/react-native/scripts/generate-specs-cli.js';

function generateSpec(
  { directory, codegenConfig }: LocalModule,
  platform: 'android' | 'ios',
  outputDirectory: string,
): void {
  const schemaPath = path.join(outputDirectory, 'schema.json');
  runNode(
    SCHEMA_CLI,
    schemaPath,
    path.join(directory, codegenConfig.jsSrcsDir),
  );
  runNode(
    SPECS_CLI,
    `--platform=${platform}`,
    `--schemaPath=${schemaPath}`,
    `--outputDir=${outputDirectory}`,
    `--libraryName=${codegenConfig.name}`,
    `--javaPackageName=${codegenConfig.android.javaPackageName}`,
    '--libraryType=modules',
  );
}

function readSources(directory: string, extension: string): string {
  return listProjectFiles(directory, extension)
    .map(filePath => readProjectFile(filePath))
    .join('\n');
}

function findUnknownEmitters(generated: string, source: string): string[] {
  const listEmitters = (text: string): string[] =>
    text.match(/\bemitOn\w+/g) ?? [];
  return listEmitters(source)
    .filter(name => !listEmitters(generated).includes(name))
    .map(name => `${name} is not in the generated spec`);
}

function findMissingFragments(fragments: string[], source: string): string[] {
  return fragments.filter(fragment => !source.includes(fragment));
}

const formatMissing = (text: string): string => `Missing: ${text}`;

export function findKotlinMismatches(
  module: LocalModule,
  outputDirectory: string,
): string[] {
  generateSpec(module, 'android', outputDirectory);
  const generated = readSources(outputDirectory, '.java');
  const source = readSources(`${module.directory}/android`, '.kt');
  const specName = generated.match(/abstract class (\w+)/)?.[1];
  return [
    ...findMissingFragments([`: ${specName}(`], source).map(formatMissing),
    ...findMissingSignatures(
      parseJavaSignatures(generated),
      parseKotlinSignatures(source),
    ).map(formatMissing),
    ...findUnknownEmitters(generated, source),
  ];
}

export function findObjectiveCMismatches(
  module: LocalModule,
  outputDirectory: string,
): string[] {
  generateSpec(module, 'ios', outputDirectory);
  const headerPath = `${module.codegenConfig.name}/${module.codegenConfig.name}.h`;
  const generated = readProjectFile(outputDirectory, headerPath);
  const [protocol = '', specName] =
    generated.match(/@protocol (\w+)[^]*?@end/) ?? [];
  const iosDirectory = `${module.directory}/ios`;
  const source = readSources(iosDirectory, '.mm');
  const expectedFragments = [
    `#import <${headerPath}>`,
    `${specName}Base <${specName}>`,
    `facebook::react::${specName}JSI>`,
  ];
  return [
    ...findMissingFragments(
      expectedFragments,
      readSources(iosDirectory, '.h') + source,
    ).map(formatMissing),
    ...findMissingSignatures(
      parseObjectiveCSignatures(protocol),
      parseObjectiveCSignatures(source),
    ).map(formatMissing),
    ...findUnknownEmitters(generated, source),
  ];
}
