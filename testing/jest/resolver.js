const presetResolver = require('@react-native/jest-preset/jest/resolver');
const reanimatedResolver = require('react-native-reanimated/jest/resolver');

// Jest takes one resolver, so Reanimated's hands on to React Native's.
module.exports = (request, options) =>
  reanimatedResolver(request, {
    ...options,
    defaultResolver: (path, chosen) =>
      presetResolver(path, { ...chosen, defaultResolver: options.defaultResolver }),
  });
