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
  testMatch: ['<rootDir>/test/*.test.{ts,tsx}', `<rootDir>/test/${platform}/*.test.tsx`],
  resolver: 'react-native-worklets/jest/resolver.js',
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/react-native-skia/jestSetup.js',
  ],
  setupFilesAfterEnv: [
    '<rootDir>/test/support/native-mocks.js',
    '<rootDir>/test/support/test-hooks.js',
  ],
  clearMocks: true,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${untranspiledPackages.join('|')})`],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/support/empty-module.js',
    // The presets have no XMLHttpRequest, and the tests call a real server.
    '^axios$': require.resolve('axios'),
  },
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/test/support/global-setup.js',
  globalTeardown: '<rootDir>/test/support/global-teardown.js',
  maxWorkers: 2,
  testTimeout: 120_000,
};
