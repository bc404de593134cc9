const PACKAGES_TO_TRANSFORM = [
  '@?react-native',
  '@react-navigation',
  '@noble',
  'd3-',
  'internmap',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!${PACKAGES_TO_TRANSFORM.join('|')})`,
  ],
  // The first rendered test of a worker transforms the whole app on a cold cache.
  testTimeout: 180_000,
};
