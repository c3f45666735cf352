const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Dependencies and `packages/core` are at the repository root.
  watchFolders: [path.resolve(__dirname, '../..')],
});
