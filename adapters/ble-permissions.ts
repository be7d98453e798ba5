import { PermissionsAndroid, Platform, type Permission } from 'react-native';

const ANDROID_12_API_LEVEL = 31;

/** Empty on iOS, which prompts by itself and reports a refusal as an adapter state. */
function getRequiredPermissions(): Permission[] {
  if (Platform.OS !== 'android') return [];
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

export async function hasBlePermission(): Promise<boolean> {
  const results = await Promise.all(
    getRequiredPermissions().map((permission) => PermissionsAndroid.check(permission)),
  );
  return results.every(Boolean);
}

export async function requestBlePermission(): Promise<boolean> {
  if (await hasBlePermission()) return true;
  const results = await PermissionsAndroid.requestMultiple(getRequiredPermissions());
  return Object.values(results).every((result) => result === 'granted');
}
