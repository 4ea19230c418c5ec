// Metro watches only dev/ by default. Watching the project too makes an edit reload the app.
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
