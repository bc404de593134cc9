import {
  findBundledLibraries,
  findDevelopmentSources,
} from '../../scripts/bundles/bundleSources';

test.each([
  'dev/fakes/FakeBilling.ts',
  '__tests__/support/setup.ts',
  'src/core/force.test.ts',
])('reports %s as a development source', sourcePath => {
  expect(findDevelopmentSources(['index.js', sourcePath])).toEqual([
    sourcePath,
  ]);
});

test('accepts a directory named dev inside a library', () => {
  expect(findDevelopmentSources(['node_modules/library/dev/index.js'])).toEqual(
    [],
  );
});

test('distinguishes libraries whose names share a prefix', () => {
  const directoryByLibrary = {
    svg: 'node_modules/svg',
    'svg-charts': 'node_modules/svg-charts',
  };

  expect(
    findBundledLibraries(
      ['node_modules/svg-charts/index.js'],
      directoryByLibrary,
    ),
  ).toEqual(['svg-charts']);
});
