const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const withAndroidXmlFile = require('./with-android-xml-file');

const RULES_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const EXCLUSIONS = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };

/**
 * Keeps the app's data out of Android's cloud backup and device-to-device transfer.
 * From Android 12, `android.allowBackup: false` alone does not stop the transfer.
 */
module.exports = function withDataExtractionRules(config) {
  const configWithRules = withAndroidXmlFile(config, {
    filePath: `main/res/xml/${RULES_NAME}.xml`,
    xml: {
      'data-extraction-rules': { 'cloud-backup': [EXCLUSIONS], 'device-transfer': [EXCLUSIONS] },
    },
  });
  return withAndroidManifest(configWithRules, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    return modConfig;
  });
};
