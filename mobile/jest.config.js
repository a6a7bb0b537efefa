// These packages ship ES modules or JSX, which Jest has to transform.
const untranspiledPackages = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'nativewind',
  '@formatjs',
  '@shopify',
  'victory-native',
  'd3-',
  'internmap',
  'standard-navigation',
];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/native-mocks.js'],
  transformIgnorePatterns: [`/node_modules/(?!${untranspiledPackages.join('|')})`],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/support/empty-module.js',
    // The presets have no XMLHttpRequest, and the tests call a real server.
    '^axios$': require.resolve('axios'),
  },
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/test/support/start-server.js',
  globalTeardown: '<rootDir>/test/support/stop-server.js',
  maxWorkers: 2,
  testTimeout: 120_000,
};
