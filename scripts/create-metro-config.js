const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const REPOSITORY_ROOT = path.dirname(__dirname);

/** `projectRoot` is the repository root for the production entry, and dev/ for the dev entry. */
module.exports = function createMetroConfig(projectRoot) {
  const config = { ...getDefaultConfig(projectRoot), watchFolders: [REPOSITORY_ROOT] };
  return withNativeWind(config, {
    input: path.join(REPOSITORY_ROOT, 'global.css'),
    configPath: path.join(REPOSITORY_ROOT, 'tailwind.config.js'),
    // NativeWind defaults to 14, which would shrink every 48 dp target to 42 dp.
    inlineRem: 16,
  });
};
