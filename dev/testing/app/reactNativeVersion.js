const {NativeModules} = require('react-native');
const {dependencies} = require('../../../package.json');

// Jest's preset reports version 1000.0.0, which sends the stack navigator to a deprecated API that phones skip.
const [major, minor, patch] = dependencies['react-native']
  .split('.')
  .map(Number);
const constants = NativeModules.PlatformConstants.getConstants();
NativeModules.PlatformConstants.getConstants = () => ({
  ...constants,
  reactNativeVersion: {major, minor, patch},
});
