const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaults = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaults, {
  // The workspaces share core and one node_modules at the repository's root.
  watchFolders: [path.resolve(__dirname, '..')],
  resolver: { assetExts: [...defaults.resolver.assetExts, 'tflite'] },
});
