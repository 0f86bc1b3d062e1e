const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Declares the app a game. On large screens, Android 16 ignores the portrait lock of other apps. */
module.exports = function withGameCategory(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:appCategory'] = 'game';
    return modConfig;
  });
};
