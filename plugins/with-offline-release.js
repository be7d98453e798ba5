const withAndroidXmlFile = require('./with-android-xml-file');

const RELEASE_MANIFEST = {
  manifest: {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': [
      { $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' } },
    ],
  },
};

/**
 * Removes the INTERNET permission from Android release builds, whichever library declares it.
 * `android.blockedPermissions` would remove it from debug builds too, which need it for Metro.
 */
module.exports = function withOfflineRelease(config) {
  return withAndroidXmlFile(config, {
    filePath: 'release/AndroidManifest.xml',
    xml: RELEASE_MANIFEST,
  });
};
