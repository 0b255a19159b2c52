const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.resolve(__dirname, '..')];
// Stacks and test runs write here all the time, and none of it is source.
config.resolver.blockList = [
  ...config.resolver.blockList,
  /(^|[\\/])(\.data|test-results|build[\\/](dev|stack-\d+))([\\/]|$)/,
];

module.exports = config;
