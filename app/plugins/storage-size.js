const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** AsyncStorage on Android holds 6 MB by default, which one large contact book would fill. */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return gradle;
  });
