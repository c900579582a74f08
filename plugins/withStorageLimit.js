const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** AsyncStorage's default on Android is 6 MB. The limit reserves no space. */
const DATABASE_LIMIT_MB = 64;

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withStorageLimit(appConfig) {
  return withGradleProperties(appConfig, (config) => {
    config.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      config.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_LIMIT_MB),
    );
    return config;
  });
};
