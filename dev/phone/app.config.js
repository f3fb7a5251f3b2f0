const path = require('node:path');

const { omit } = require('es-toolkit');
const { getConfig } = require('expo/config');

const { exp: rootConfig } = getConfig(path.resolve(__dirname, '../..'), { isPublicConfig: true });

// This project only serves JavaScript to a development client built from the root, so it leaves
// out the build settings whose paths are relative to the root.
module.exports = {
  ...omit(rootConfig, ['icon', 'locales', 'plugins']),
  android: omit(rootConfig.android, ['adaptiveIcon', 'googleServicesFile']),
};
