import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Linking } from 'react-native';
import type { SystemService } from '@/lib/system/system-service';

const KEEP_AWAKE_TAG = 'trundle';

export function createDeviceSystem(): SystemService {
  return {
    openSettings: () => Linking.openSettings(),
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
