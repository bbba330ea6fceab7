const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);
const apiUrl = process.env.KAHA_API_URL;

function createDirectoryPattern(relativePath) {
  const directory = path.join(__dirname, relativePath, path.sep);
  return new RegExp(`^${directory.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines KAHA_API_URL, so a new value must invalidate the cache.
  cacheVersion: apiUrl ?? 'default',
  transformer: {
    getTransformOptions(entryPoints, options, getDependencies) {
      if (!options.dev && !apiUrl?.startsWith('https://')) {
        throw new Error(
          `A release bundle requires KAHA_API_URL to start with https://, but it is ${apiUrl}`,
        );
      }
      return defaultConfig.transformer.getTransformOptions(
        entryPoints,
        options,
        getDependencies,
      );
    },
  },
  resolver: {
    // Blocking dev/ and test/ makes an import of a stand-in a build error.
    blockList: ['build', 'dev', 'e2e', 'server', 'test'].map(
      createDirectoryPattern,
    ),
  },
});
