import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { KeyValueStorage } from '../storage/key-value-storage';
import type { SaveQueue } from '../storage/save-queue';
import { ROBOT_KEY, SETTINGS_KEY } from '../storage/storage-keys';
import { parseValue } from '../storage/stored-value';
import {
  DEFAULT_SETTINGS,
  rememberedRobotSchema,
  settingsSchema,
  type RememberedRobot,
  type Settings,
} from './settings';

interface SettingsData extends Settings {
  robot: RememberedRobot | null;
  /** While false, changes stay in memory, so that defaults never overwrite unread values. */
  isLoaded: boolean;
}

export interface SettingsState extends SettingsData {
  updateSettings: (patch: Partial<Settings>) => void;
  rememberRobot: (robot: RememberedRobot) => void;
  forgetRobot: () => void;
}

export type SettingsStore = StoreApi<SettingsState>;

export const EMPTY_SETTINGS_DATA: SettingsData = {
  ...DEFAULT_SETTINGS,
  robot: null,
  isLoaded: true,
};

/** Rejects if storage fails. A value that is missing or fails to parse gives its default. */
export async function readSettingsData(storage: KeyValueStorage): Promise<SettingsData> {
  const [settingsText, robotText] = await Promise.all([
    storage.getItem(SETTINGS_KEY),
    storage.getItem(ROBOT_KEY),
  ]);
  return {
    ...EMPTY_SETTINGS_DATA,
    ...parseValue(settingsText, settingsSchema),
    robot: parseValue(robotText, rememberedRobotSchema),
  };
}

export function createSettingsStore(saveQueue: SaveQueue): SettingsStore {
  return createStore<SettingsState>((set, get) => ({
    ...EMPTY_SETTINGS_DATA,
    isLoaded: false,

    updateSettings: (patch) => {
      const { soundOn, hapticsOn, lastProgramId, isLoaded } = get();
      const previousSettings = { soundOn, hapticsOn, lastProgramId };
      const settings = { ...previousSettings, ...patch };
      if (shallow(previousSettings, settings)) return;
      set(settings);
      if (isLoaded) saveQueue.scheduleWrite(SETTINGS_KEY, settings);
    },

    rememberRobot: (robot) => {
      set({ robot });
      if (get().isLoaded) saveQueue.scheduleWrite(ROBOT_KEY, robot);
    },

    forgetRobot: () => {
      set({ robot: null });
      saveQueue.scheduleRemoval(ROBOT_KEY);
    },
  }));
}
