const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const paperIcon = { type: 'sourceFile', filePath: path.join(__dirname, 'src/theme/PaperIcon.tsx') };
const withoutAlias = (name) =>
  name.startsWith('@/') ? path.join(__dirname, 'src', name.slice(2)) : name;

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Build settings are written into transformed files, so a change must not reuse the cache.
  cacheVersion: JSON.stringify(require('./build-settings').map((name) => process.env[name])),
  watchFolders: [path.join(__dirname, '../..')],
  resolver: {
    // The workspace packages get their Babel helpers from the app.
    nodeModulesPaths: [path.join(__dirname, 'node_modules')],
    resolveRequest: (context, name, platform) =>
      name === '@react-native-vector-icons/material-design-icons'
        ? paperIcon
        : context.resolveRequest(context, withoutAlias(name), platform),
  },
});
