const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The domain workspace and the installed packages are at the repository's root.
  watchFolders: [path.resolve(__dirname, '..')],
});
