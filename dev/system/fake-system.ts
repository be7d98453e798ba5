import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppActivity, SettingsPage, SystemService } from '@/lib/system/system-service';

interface SystemControls {
  activity: AppActivity;
  isKeptAwake: boolean;
  settingsOpenCount: number;
  lastSettingsPage: SettingsPage | null;
}

export type FakeSystem = SystemService & { controls: StoreApi<SystemControls> };

export function createFakeSystem(): FakeSystem {
  const controls = createStore<SystemControls>(() => ({
    activity: 'active',
    isKeptAwake: false,
    settingsOpenCount: 0,
    lastSettingsPage: null,
  }));

  return {
    controls,
    openSettings(page = 'app') {
      controls.setState((state) => ({
        settingsOpenCount: state.settingsOpenCount + 1,
        lastSettingsPage: page,
      }));
      return Promise.resolve();
    },
    setKeepAwake(isKeptAwake) {
      controls.setState({ isKeptAwake });
      return Promise.resolve();
    },
    subscribeToAppActivity: (listener) =>
      controls.subscribe((state, previousState) => {
        if (state.activity !== previousState.activity) listener(state.activity);
      }),
  };
}
