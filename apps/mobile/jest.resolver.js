const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

const selectSourceEntry = manifest => ({
  ...manifest,
  main: manifest['react-native'],
});

/**
 * Resolves gesture-handler to its `react-native` entry points, as Metro does.
 * The worklets plugin does not recognize the gesture callbacks in its CommonJS build.
 */
module.exports = (request, options) =>
  resolveWithReanimated(
    request,
    /^react-native-gesture-handler(\/ReanimatedSwipeable)?$/.test(request)
      ? { ...options, packageFilter: selectSourceEntry }
      : options,
  );
