const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** In a right-to-left locale Android would mirror the layout, but not the SVG graph or the scrubbers. */
module.exports = function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    return manifestConfig;
  });
};
