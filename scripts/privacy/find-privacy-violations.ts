export interface AndroidPermission {
  /** Without the "android.permission." prefix. */
  name: string;
  /** True for `tools:node="remove"`, which removes the permission from the merged manifest. */
  isRemoved: boolean;
  maxSdkVersion?: string;
  flags?: string;
}

export interface NativeConfig {
  /** The entries of the app's main and release manifests. */
  appPermissions: AndroidPermission[];
  /** The entries that Gradle merges in from the manifests of npm packages. */
  libraryPermissions: AndroidPermission[];
  allowBackup: string | undefined;
  excludedDomains: Record<'cloud-backup' | 'device-transfer', string[]>;
  infoPlist: Record<string, unknown>;
  entitlements: Record<string, unknown>;
}

// docs/privacy.md gives the feature that needs each permission, usage key and entitlement.
const LOCATION_PERMISSIONS = ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION'];
const EXPECTED_PERMISSIONS = [
  ...LOCATION_PERMISSIONS,
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'CAMERA',
  'MODIFY_AUDIO_SETTINGS',
  'NFC',
  'RECORD_AUDIO',
  'VIBRATE',
];
const EXPECTED_USAGE_KEYS = [
  'NFCReaderUsageDescription',
  'NSBluetoothAlwaysUsageDescription',
  'NSCameraUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];
const EXPECTED_ENTITLEMENTS = ['com.apple.developer.nfc.readersession.formats'];
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

function compareNames(kind: string, actualNames: string[], expectedNames: string[]): string[] {
  const unexpectedNames = actualNames.filter((name) => !expectedNames.includes(name));
  const missingNames = expectedNames.filter((name) => !actualNames.includes(name));
  return [
    ...[...new Set(unexpectedNames)].map((name) => `Unexpected ${kind} ${name}.`),
    ...missingNames.map((name) => `Missing ${kind} ${name}.`),
  ];
}

function findPermissionViolations({ appPermissions, libraryPermissions }: NativeConfig): string[] {
  const removedNames = appPermissions.filter((entry) => entry.isRemoved).map(({ name }) => name);
  const releaseNames = [...appPermissions, ...libraryPermissions]
    .map(({ name }) => name)
    .filter((name) => !removedNames.includes(name));
  return compareNames('Android release permission', releaseNames, EXPECTED_PERMISSIONS);
}

function findLocationViolations({ appPermissions }: NativeConfig): string[] {
  return appPermissions.flatMap(({ name, maxSdkVersion, flags }) => {
    if (LOCATION_PERMISSIONS.includes(name) && maxSdkVersion !== '30') {
      return [`${name} must have maxSdkVersion 30.`];
    }
    if (name === 'BLUETOOTH_SCAN' && flags !== 'neverForLocation') {
      return ['BLUETOOTH_SCAN must have the neverForLocation flag.'];
    }
    return [];
  });
}

function findBackupViolations({ allowBackup, excludedDomains }: NativeConfig): string[] {
  return [
    ...(allowBackup === 'false' ? [] : ['android:allowBackup must be "false".']),
    ...Object.entries(excludedDomains).flatMap(([section, domains]) =>
      compareNames(`${section} exclusion`, domains, STORAGE_DOMAINS),
    ),
  ];
}

function findIosViolations({ infoPlist, entitlements }: NativeConfig): string[] {
  const usageKeys = Object.keys(infoPlist)
    .filter((key) => key.endsWith('UsageDescription'))
    // expo-dev-launcher adds this one, with a build phase that deletes it from release builds.
    .filter((key) => !String(infoPlist[key]).startsWith('Expo Dev Launcher'));
  return [
    ...compareNames('iOS usage string', usageKeys, EXPECTED_USAGE_KEYS),
    ...usageKeys
      .filter((key) => !String(infoPlist[key]).startsWith('Trundle '))
      .map((key) => `${key} must start with "Trundle "; it may be a library's default text.`),
    ...compareNames('iOS entitlement', Object.keys(entitlements), EXPECTED_ENTITLEMENTS),
    ...('UIBackgroundModes' in infoPlist ? ['Info.plist must not have UIBackgroundModes.'] : []),
  ];
}

/** Returns one message for each difference between `config` and docs/privacy.md. */
export function findPrivacyViolations(config: NativeConfig): string[] {
  return [
    ...findPermissionViolations(config),
    ...findLocationViolations(config),
    ...findBackupViolations(config),
    ...findIosViolations(config),
  ];
}
