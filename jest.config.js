const preset = require('@react-native/jest-preset/jest-preset');

const SHIPPED_AS_SOURCE = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const asPlatform = (platform) => ({
  ...preset,
  displayName: platform,
  haste: { ...preset.haste, defaultPlatform: platform },
  resolver: '<rootDir>/testing/jest/resolver.js',
  testEnvironment: '<rootDir>/testing/jest/environment.js',
  setupFiles: [
    ...preset.setupFiles,
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/testing/jest/setup.js'],
  transformIgnorePatterns: [`node_modules/(?!(${SHIPPED_AS_SOURCE.join('|')})/)`],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/e2e/'],
});

module.exports = { projects: [asPlatform('ios'), asPlatform('android')], testTimeout: 120_000 };
