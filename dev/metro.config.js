const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const projectDirectory = path.dirname(require.resolve('./package.json'));

module.exports = {
  ...getDefaultConfig(projectDirectory),
  watchFolders: [path.dirname(projectDirectory)],
};
