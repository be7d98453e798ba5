import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Linking, Platform } from 'react-native';
import type { SystemService } from '@/lib/system/system-service';

const KEEP_AWAKE_TAG = 'trundle';
const ANDROID_SETTINGS_ACTIONS = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

export function createDeviceSystem(): SystemService {
  return {
    openSettings: (page = 'app') =>
      Platform.OS === 'android' && page !== 'app'
        ? Linking.sendIntent(ANDROID_SETTINGS_ACTIONS[page])
        : Linking.openSettings(),
    setKeepAwake: (isKeptAwake) =>
      isKeptAwake ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
    subscribeToAppActivity(listener) {
      const subscription = AppState.addEventListener('change', (status) => {
        listener(status === 'active' || status === 'background' ? status : 'inactive');
      });
      return () => subscription.remove();
    },
  };
}
