import { i18n } from '../i18n/i18n';
import { EMPTY_PROGRAM_DATA, type ProgramStore } from '../program/program-state';
import { createProgramStore } from '../program/program-store';
import {
  createSettingsStore,
  EMPTY_SETTINGS_DATA,
  readSettingsData,
  type SettingsStore,
} from '../settings/settings-store';
import type { SystemService } from '../system/system-service';
import type { ToastStore } from '../toasts/toast-store';
import type { KeyValueStorage } from './key-value-storage';
import { createProgramRepository } from './program-repository';
import { createSaveQueue } from './save-queue';

interface DataStoreDependencies {
  storage: KeyValueStorage;
  system: Pick<SystemService, 'subscribeToAppActivity'>;
  toasts: ToastStore;
}

export interface DataStores {
  programs: ProgramStore;
  settings: SettingsStore;
  /** Loads once, or again after a failure. Never rejects: the outcome is `programs.status`. */
  loadData: () => Promise<void>;
  /** Removes every stored key and resets both stores. Rejects if storage fails. */
  deleteAllData: () => Promise<void>;
}

export function createDataStores({ storage, system, toasts }: DataStoreDependencies): DataStores {
  const saveQueue = createSaveQueue(storage, showSaveError);
  const repository = createProgramRepository(storage, saveQueue);
  const settings = createSettingsStore(saveQueue);
  const programs = createProgramStore({ repository, settings, loadData });
  let loadPromise: Promise<void> | undefined;

  // Android stops timers in the background, and either platform may end the app there. The flush
  // on returning to the foreground retries a failed save.
  system.subscribeToAppActivity(() => void saveQueue.flushChanges());

  function showSaveError(): void {
    toasts.getState().showToast({
      message: i18n.t('home.couldNotSave'),
      action: { label: i18n.t('common.tryAgain'), onPress: () => void saveQueue.flushChanges() },
    });
  }

  async function readData(): Promise<void> {
    programs.setState({ status: 'loading' });
    try {
      settings.setState(await readSettingsData(storage));
      programs.setState({ ...(await repository.readIndex()), status: 'ready' });
    } catch {
      programs.setState({ status: 'error' });
    }
  }

  function loadData(): Promise<void> {
    if (!loadPromise || programs.getState().status === 'error') loadPromise = readData();
    return loadPromise;
  }

  async function deleteAllData(): Promise<void> {
    // A load that finished after the deletion would put the deleted data back in the stores.
    await loadData();
    await saveQueue.removeKeys(() => true);
    programs.setState(EMPTY_PROGRAM_DATA);
    settings.setState(EMPTY_SETTINGS_DATA);
  }

  return { programs, settings, loadData, deleteAllData };
}
