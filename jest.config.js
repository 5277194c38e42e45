// Tests expect the phone to be in the state.
process.env.TZ = 'America/Mexico_City';

const shippedAsModules = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  'react-redux',
  'redux[^/]*',
  'reselect',
  'immer',
  'uuid',
];

module.exports = {
  globalSetup: './dev/testing/jestGlobalSetup.js',
  globalTeardown: './dev/testing/jestGlobalTeardown.js',
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        './dev/testing/app/reactNativeVersion.js',
      ],
      transformIgnorePatterns: [
        `node_modules/(?!(${shippedAsModules.join('|')})/)`,
      ],
    },
    {
      displayName: 'server',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{contract,server,dev}/**/*.test.ts'],
    },
  ],
};
