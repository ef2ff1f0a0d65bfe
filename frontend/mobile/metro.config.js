const { join } = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The repository root holds the hoisted packages and the domain workspace.
  watchFolders: [join(__dirname, '../..')],
});
