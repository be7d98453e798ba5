import { findPrivacyViolations } from '@/scripts/privacy/find-privacy-violations';

const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const APP_PERMISSIONS = [
  { name: 'ACCESS_COARSE_LOCATION', maxSdkVersion: '30' },
  { name: 'ACCESS_FINE_LOCATION', maxSdkVersion: '30' },
  { name: 'BLUETOOTH_SCAN', flags: 'neverForLocation' },
  ...['BLUETOOTH', 'BLUETOOTH_ADMIN', 'BLUETOOTH_CONNECT', 'CAMERA', 'NFC', 'RECORD_AUDIO'].map(
    (name) => ({ name }),
  ),
];
const LIBRARY_PERMISSIONS = [{ name: 'VIBRATE' }, { name: 'MODIFY_AUDIO_SETTINGS' }];
const INFO_PLIST = {
  NFCReaderUsageDescription: 'Trundle reads cards.',
  NSBluetoothAlwaysUsageDescription: 'Trundle finds the car.',
  NSCameraUsageDescription: 'Trundle reads cards.',
  NSMicrophoneUsageDescription: 'Trundle listens.',
  NSSpeechRecognitionUsageDescription: 'Trundle listens.',
};

function findViolations(overrides = {}) {
  return findPrivacyViolations({
    appPermissions: APP_PERMISSIONS,
    libraryPermissions: LIBRARY_PERMISSIONS,
    allowBackup: 'false',
    excludedDomains: { 'cloud-backup': STORAGE_DOMAINS, 'device-transfer': STORAGE_DOMAINS },
    infoPlist: INFO_PLIST,
    entitlements: { 'com.apple.developer.nfc.readersession.formats': ['TAG'] },
    ...overrides,
  });
}

test('accepts the documented configuration', () => {
  expect(findViolations()).toEqual([]);
});

test('reports INTERNET when only a library declares it', () => {
  const libraryPermissions = [...LIBRARY_PERMISSIONS, { name: 'INTERNET' }];
  expect(findViolations({ libraryPermissions })).toEqual([
    'Unexpected Android release permission INTERNET.',
  ]);
});

test('accepts a library permission that the app removes', () => {
  const violations = findViolations({
    appPermissions: [...APP_PERMISSIONS, { name: 'INTERNET', isRemoved: true }],
    libraryPermissions: [...LIBRARY_PERMISSIONS, { name: 'INTERNET' }],
  });
  expect(violations).toEqual([]);
});

test('reports a removed permission that a feature needs', () => {
  const appPermissions = [...APP_PERMISSIONS, { name: 'CAMERA', isRemoved: true }];
  expect(findViolations({ appPermissions })).toEqual([
    'Missing Android release permission CAMERA.',
  ]);
});

test('reports a location permission that applies after Android 11', () => {
  const appPermissions = [...APP_PERMISSIONS, { name: 'ACCESS_FINE_LOCATION' }];
  expect(findViolations({ appPermissions })).toEqual([
    'ACCESS_FINE_LOCATION must have maxSdkVersion 30.',
  ]);
});

test('reports cloud backup', () => {
  expect(findViolations({ allowBackup: 'true' })).toEqual(['android:allowBackup must be "false".']);
});

test('reports a database that device transfer would copy', () => {
  const excludedDomains = {
    'cloud-backup': STORAGE_DOMAINS,
    'device-transfer': STORAGE_DOMAINS.filter((domain) => domain !== 'database'),
  };
  expect(findViolations({ excludedDomains })).toEqual([
    'Missing device-transfer exclusion database.',
  ]);
});

test('reports a missing usage string', () => {
  const infoPlist = { ...INFO_PLIST };
  delete infoPlist.NSCameraUsageDescription;
  expect(findViolations({ infoPlist })).toEqual([
    'Missing iOS usage string NSCameraUsageDescription.',
  ]);
});

test("reports a library's default usage string", () => {
  const infoPlist = { ...INFO_PLIST, NSCameraUsageDescription: 'Allow the app to use the camera' };
  expect(findViolations({ infoPlist })).toEqual([
    expect.stringContaining('NSCameraUsageDescription must start with'),
  ]);
});

test('reports background audio', () => {
  expect(findViolations({ infoPlist: { ...INFO_PLIST, UIBackgroundModes: ['audio'] } })).toEqual([
    'Info.plist must not have UIBackgroundModes.',
  ]);
});
