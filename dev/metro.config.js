const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const root = path.resolve(__dirname, '..');
const config = getDefaultConfig(__dirname);

config.watchFolders = [root];
// Stacks and test runs write here all the time, and none of it is source.
config.resolver.blockList = [
  ...config.resolver.blockList,
  new RegExp(`^${root.replace(/\W/g, '\\$&')}/(\\.data|build|dev/build|test-results)(/|$)`),
];

module.exports = config;
