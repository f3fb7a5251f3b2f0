const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

/** A dev entry is its own Expo project, so Metro must be told to watch the shared sources. */
module.exports = function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  for (const directory of ['app', 'dev', 'test/fakes']) {
    config.watchFolders.push(path.resolve(projectDirectory, '../..', directory));
  }
  return config;
};
