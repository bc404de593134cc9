import { realpathSync } from 'node:fs';
import { buildBundle } from './bundles/buildBundle';
import {
  findBundledLibraries,
  findDevelopmentSources,
} from './bundles/bundleSources';
import {
  listAutolinkedLibraries,
  readAutolinkingConfig,
  WEAR_LIBRARIES,
} from './native/autolinking';
import { convertToProjectPath } from './project';
import { runChecks } from './runChecks';

function findSourceFailures(sourcePaths: string[]): string[] {
  return findDevelopmentSources(sourcePaths).map(
    sourcePath => `The bundle contains ${sourcePath}`,
  );
}

/** A library whose native half is not linked into the Wear OS app would crash it at import. */
function findWearLibraryFailures(sourcePaths: string[]): string[] {
  const config = readAutolinkingConfig();
  const directoryByLibrary = Object.fromEntries(
    listAutolinkedLibraries(config, 'android').map(name => [
      name,
      convertToProjectPath(realpathSync(config.dependencies[name].root)),
    ]),
  );
  return findBundledLibraries(sourcePaths, directoryByLibrary)
    .filter(name => !WEAR_LIBRARIES.includes(name))
    .map(name => `The bundle imports ${name}, which is not in WEAR_LIBRARIES`);
}

runChecks([
  {
    name: 'Android bundle',
    findFailures: outputDirectory =>
      findSourceFailures(buildBundle('android', 'index.js', outputDirectory)),
  },
  {
    name: 'iOS bundle',
    findFailures: outputDirectory =>
      findSourceFailures(buildBundle('ios', 'index.js', outputDirectory)),
  },
  {
    name: 'Wear OS bundle',
    findFailures: outputDirectory => {
      const sourcePaths = buildBundle(
        'android',
        'index.wear.js',
        outputDirectory,
      );
      return [
        ...findSourceFailures(sourcePaths),
        ...findWearLibraryFailures(sourcePaths),
      ];
    },
  },
]);
