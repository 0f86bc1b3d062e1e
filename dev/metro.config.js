const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const repositoryRoot = path.resolve(__dirname, '..');
const config = getDefaultConfig(__dirname);

function createDirectoryPattern(directory) {
  const escapedPath = path.join(repositoryRoot, directory).replace(/[^\w/]/g, '\\$&');
  return new RegExp(`^${escapedPath}([\\\\/]|$)`);
}

config.watchFolders = [repositoryRoot];
config.resolver.nodeModulesPaths = [path.join(repositoryRoot, 'node_modules')];
// Metro would otherwise crawl the server's virtual environment and watch its database.
config.resolver.blockList = [
  ...[config.resolver.blockList].flat(),
  ...['server', 'dev/.data', 'screenshots', 'test-results'].map(createDirectoryPattern),
];

module.exports = config;
