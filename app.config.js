const { light, dark } = require('./lib/theme/colors.json');
const { version } = require('./package.json');

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Trundle',
  slug: 'trundle',
  scheme: 'trundle',
  version,
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'app.trundle', supportsTablet: true },
  android: {
    package: 'app.trundle',
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: light['primary-soft'],
    },
  },
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    'expo-router',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 180,
        backgroundColor: light.background,
        dark: { backgroundColor: dark.background },
      },
    ],
  ],
};
