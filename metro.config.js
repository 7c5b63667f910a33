const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const serverDirectory = path.join(__dirname, 'server', path.sep);
const escapedServerDirectory = serverDirectory.replace(/\W/g, '\\$&');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The server's virtual environment contains thousands of files that Metro would watch.
  resolver: { blockList: [new RegExp(`^${escapedServerDirectory}`)] },
});
