const { withMainActivity } = require('expo/config-plugins');

const ANCHOR = 'super.onCreate(null)';
const ORIENTATION_LOCK = `if (resources.configuration.smallestScreenWidthDp < 600) {
      requestedOrientation = android.content.pm.ActivityInfo.SCREEN_ORIENTATION_PORTRAIT
    }`;

/**
 * Locks Android phones to portrait and lets tablets (600 dp and wider) rotate.
 * The manifest's `screenOrientation` cannot depend on the screen size.
 */
module.exports = function withPortraitPhones(config) {
  return withMainActivity(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (contents.includes(ORIENTATION_LOCK)) return modConfig;
    if (!contents.includes(ANCHOR)) throw new Error(`MainActivity does not contain "${ANCHOR}".`);
    modConfig.modResults.contents = contents.replace(ANCHOR, `${ANCHOR}\n    ${ORIENTATION_LOCK}`);
    return modConfig;
  });
};
