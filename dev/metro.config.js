const { getDefaultConfig } = require('expo/metro-config');
const { dirname } = require('node:path');

const config = getDefaultConfig(__dirname);
// The app's source lies outside this project root.
config.watchFolders = [dirname(__dirname)];

module.exports = config;
