import type { KeyValueStorage } from './key-value-storage';
import { serializeValue } from './stored-value';

export const SAVE_DEBOUNCE_MS = 1000;

type Change = { type: 'write'; data: unknown } | { type: 'remove' };

/** The only writer to storage. It runs one operation at a time, so writes never overtake. */
export interface SaveQueue {
  /** `data` is serialized when it is written, so it must be immutable. */
  scheduleWrite: (key: string, data: unknown) => void;
  scheduleRemoval: (key: string) => void;
  /** Applies the pending changes now. A change that fails stays pending. Never rejects. */
  flushChanges: () => Promise<void>;
  /**
   * Waits for the write in flight, removes every matching key and drops its pending change.
   * Rejects if storage fails, and the pending changes then stay.
   */
  removeKeys: (isMatch: (key: string) => boolean) => Promise<void>;
}

export function createSaveQueue(storage: KeyValueStorage, onSaveError: () => void): SaveQueue {
  const pendingChanges = new Map<string, Change>();
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;
  let lastTask: Promise<unknown> = Promise.resolve();

  function enqueueTask(task: () => Promise<void>): Promise<void> {
    const result = lastTask.then(task);
    lastTask = Promise.allSettled([result]);
    return result;
  }

  function scheduleChange(key: string, change: Change): void {
    // Deleting first moves `key` to the end, so changes apply in the order of their last update.
    pendingChanges.delete(key);
    pendingChanges.set(key, change);
    clearTimeout(debounceTimer);
    debounceTimer = setTimeout(() => void flushChanges(), SAVE_DEBOUNCE_MS);
  }

  async function applyPendingChanges(): Promise<void> {
    let hasFailed = false;
    for (const [key, change] of [...pendingChanges]) {
      try {
        if (change.type === 'write') await storage.setItem(key, serializeValue(change.data));
        else await storage.multiRemove([key]);
        // A newer change to `key` may have been scheduled during the write.
        if (pendingChanges.get(key) === change) pendingChanges.delete(key);
      } catch {
        hasFailed = true;
      }
    }
    if (hasFailed) onSaveError();
  }

  function flushChanges(): Promise<void> {
    clearTimeout(debounceTimer);
    return enqueueTask(applyPendingChanges);
  }

  return {
    scheduleWrite: (key, data) => scheduleChange(key, { type: 'write', data }),
    scheduleRemoval: (key) => scheduleChange(key, { type: 'remove' }),
    flushChanges,
    removeKeys: (isMatch) =>
      enqueueTask(async () => {
        await storage.multiRemove((await storage.getAllKeys()).filter(isMatch));
        for (const key of [...pendingChanges.keys()].filter(isMatch)) pendingChanges.delete(key);
      }),
  };
}
