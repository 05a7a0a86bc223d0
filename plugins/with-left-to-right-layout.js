const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** The app is in English only. Android would mirror its layout on a phone set to Arabic or Hebrew. */
module.exports = function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults).$['android:supportsRtl'] = 'false';
    return manifestConfig;
  });
};
