const { availableParallelism } = require('node:os');

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@expo',
  'expo',
  '@gorhom',
  '@shopify/flash-list',
  'standard-navigation',
  'react-error-boundary',
  'jose',
  'stemmer',
];

const transformIgnorePatterns = [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`];

function createPhoneProject(platform, directoryPattern) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/${directoryPattern}/**/*.test.{ts,tsx}`],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
    resolver: 'react-native-worklets/jest/resolver',
    // Metro bundles these from source; the worklets plugin does not recognize their CommonJS builds.
    moduleNameMapper: {
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFilesAfterEnv: ['<rootDir>/mobile/__tests__/support/jestSetup.ts'],
    transformIgnorePatterns,
  };
}

module.exports = {
  // More workers could exceed PostgreSQL's default of 100 connections.
  maxWorkers: Math.min(availableParallelism(), 4),
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{domain,server,dev,integration}/**/*.test.ts'],
      transformIgnorePatterns,
    },
    createPhoneProject('ios', 'mobile'),
    // The directories with platform-specific code, and the checklist as a sample of the screens.
    createPhoneProject(
      'android',
      'mobile/{app,services,shared,features/{checklist,onboarding,shareCard}}',
    ),
  ],
};
