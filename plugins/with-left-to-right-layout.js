const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Keeps Android from mirroring the English interface on a phone that is set to Arabic or Hebrew. React Native
 * would swap `left` and `right`, which misplaces page highlights and aligns right-to-left text to the left.
 */
module.exports = function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$['android:supportsRtl'] = 'false';
    return modConfig;
  });
};
