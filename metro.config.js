const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

/** Matches every path under a top-level directory of the repository. */
function createDirectoryPattern(directoryName) {
  const prefix = path.join(__dirname, directoryName, path.sep);
  return new RegExp(`^${prefix.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    // Keeps the server's virtual environment and local data out of the file watcher.
    blockList: [
      defaultConfig.resolver.blockList,
      ...['server', '.local'].map(createDirectoryPattern),
    ].flat(),
  },
});
