const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const repositoryRoot = path.resolve(__dirname, '..');
const config = getDefaultConfig(__dirname);

// Metro ignores edits outside the project root (dev/) unless it watches them.
config.watchFolders = ['assets', 'node_modules', 'src'].map(directory =>
  path.join(repositoryRoot, directory),
);

module.exports = config;
