const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

const SOURCE_MODULES = [
  '@gorhom/bottom-sheet',
  'react-native-gesture-handler',
  'react-native-gesture-handler/ReanimatedSwipeable',
];

const selectSourceEntry = manifest => ({
  ...manifest,
  main: manifest['react-native'],
});

/**
 * Resolves `SOURCE_MODULES` to their `react-native` entry points, as Metro does.
 * In their CommonJS builds, the worklets plugin misses callbacks or captures whole modules.
 */
module.exports = (request, options) =>
  resolveWithReanimated(
    request,
    SOURCE_MODULES.includes(request)
      ? { ...options, packageFilter: selectSourceEntry }
      : options,
  );
