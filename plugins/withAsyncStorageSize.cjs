// Config plugin: raises async-storage's Android database limit from its default of 6 MB.
const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// A commit writes its new pages before it removes the old ones, so a full vault must fit twice.
const DATABASE_SIZE_MB = 128;

module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return modConfig;
  });
};
