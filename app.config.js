const { light, dark } = require('./lib/theme/colors.json');
const { version } = require('./package.json');

const APPLICATION_ID = 'app.trundle';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Trundle',
  slug: 'trundle',
  scheme: 'trundle',
  version,
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    // Expo allows all four orientations on an iPad, whatever the iPhone's list holds.
    supportsTablet: true,
    infoPlist: { UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'] },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: light['primary-soft'],
    },
    // Added by Expo's template and expo-file-system; no feature uses them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    ['expo-router', { sitemap: false }],
    // The app is in English. Mirroring would swap the left and right levers and break the blocks.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 180,
        backgroundColor: light.background,
        dark: { backgroundColor: dark.background },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'Trundle uses the camera to read your cards. It keeps no pictures.',
        recordAudioAndroid: false,
      },
    ],
    [
      'react-native-ble-plx',
      {
        bluetoothAlwaysPermission:
          'Trundle uses Bluetooth to find your robot car and send it your program.',
        neverForLocation: true,
      },
    ],
    [
      'react-native-nfc-manager',
      {
        nfcPermission: 'Trundle uses NFC to read a card that you hold to the phone.',
        // App Store Connect rejects the NDEF entitlement; a tag session needs only TAG.
        includeNdefEntitlement: false,
      },
    ],
    [
      'expo-speech-recognition',
      {
        microphonePermission:
          'Trundle listens when you tap the microphone, so you can say the name of a card. It keeps no recordings.',
        speechRecognitionPermission:
          'Trundle turns the card name that you say into text, on this device.',
      },
    ],
    ['expo-audio', { recordAudioAndroid: false, enableBackgroundPlayback: false }],
    require.resolve('./plugins/with-async-storage-size'),
    require.resolve('./plugins/with-data-extraction-rules'),
    require.resolve('./plugins/with-offline-release'),
    require.resolve('./plugins/with-portrait-phones'),
  ],
};
