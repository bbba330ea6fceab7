const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

function createDirectoryPattern(relativePath) {
  const directory = path.join(__dirname, relativePath, path.sep);
  return new RegExp(`^${directory.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // Blocking dev/ and test/ makes an import of a stand-in a build error.
    blockList: ['build', 'dev', 'e2e', 'server', 'test'].map(
      createDirectoryPattern,
    ),
  },
});
