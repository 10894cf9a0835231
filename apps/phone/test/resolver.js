// Reanimated's resolver and React Native's, chained: Jest takes only one.
const resolveForReactNative = require('@react-native/jest-preset/jest/resolver.js');
const resolveForReanimated = require('react-native-reanimated/jest/resolver');

module.exports = (request, options) =>
  resolveForReanimated(request, {
    ...options,
    defaultResolver: (inner, innerOptions) =>
      resolveForReactNative(inner, { ...innerOptions, defaultResolver: options.defaultResolver }),
  });
