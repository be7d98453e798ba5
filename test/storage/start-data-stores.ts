import { createFakeStorage } from '@/dev/storage/fake-storage';
import { createMemoryStorage } from '@/dev/storage/memory-storage';
import { createDataStores } from '@/lib/storage/data-stores';
import type { KeyValueStorage } from '@/lib/storage/key-value-storage';
import { SAVE_DEBOUNCE_MS } from '@/lib/storage/save-queue';
import type { AppActivity } from '@/lib/system/system-service';
import { createToastStore } from '@/lib/toasts/toast-store';
import { buildStoredValues, type StoredData } from './seed-storage';

/** `rawValues` replace the values that `data` gives for the same keys. */
export function createSeededStorage(data: StoredData = {}, rawValues: Record<string, string> = {}) {
  return createFakeStorage(createMemoryStorage({ ...buildStoredValues(data), ...rawValues }));
}

/** Creates the stores as at app start, before anything is loaded. */
export function createTestDataStores(storage: KeyValueStorage) {
  const listeners: ((activity: AppActivity) => void)[] = [];
  const toasts = createToastStore();
  const system = {
    subscribeToAppActivity: (listener) => {
      listeners.push(listener);
      return () => {};
    },
  };
  const stores = createDataStores({ storage, system, toasts });
  return {
    loadData: stores.loadData,
    deleteAllData: stores.deleteAllData,
    getPrograms: stores.programs.getState,
    getSettings: stores.settings.getState,
    getToast: () => toasts.getState().toast,
    setAppActivity: (activity: AppActivity) => listeners.forEach((listener) => listener(activity)),
  };
}

/** Starts the app's data layer on `storage`. A second call on the same storage is a restart. */
export async function startDataStores(storage: KeyValueStorage, openProgramId?: string) {
  const app = createTestDataStores(storage);
  await app.loadData();
  if (openProgramId) await app.getPrograms().openProgram(openProgramId);
  return app;
}

export async function readProgramAfterRestart(storage: KeyValueStorage, programId: string) {
  const app = await startDataStores(storage, programId);
  return app.getPrograms().programs[programId];
}

/** Needs Jest's fake timers. */
export function waitForAutosave() {
  return jest.advanceTimersByTimeAsync(SAVE_DEBOUNCE_MS);
}
