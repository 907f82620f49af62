const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

/** Matches one folder at the project's root, and no namesake in a library. */
function rootFolder(name) {
  const folder = path.join(__dirname, name, path.sep);
  return new RegExp(`^${folder.replace(/[^\w\s]/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // Server code must never reach a phone; the rest would only be watched.
    blockList: ['server', 'dist', '.cache', 'data', 'demo-data'].map(
      rootFolder,
    ),
  },
});
