import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../../lib/storage/key-value-storage';
import { createMemoryStorage } from './memory-storage';

export type StorageBehavior = 'succeed' | 'fail' | 'hang';

export interface StorageControls {
  /** A hanging call continues when its behavior changes. */
  reads: StorageBehavior;
  writes: StorageBehavior;
}

export interface FakeStorage extends KeyValueStorage {
  controls: StoreApi<StorageControls>;
}

/** Wraps `backing` with controls that make its reads and writes fail or hang. */
export function createFakeStorage(backing: KeyValueStorage = createMemoryStorage()): FakeStorage {
  const controls = createStore<StorageControls>(() => ({ reads: 'succeed', writes: 'succeed' }));

  function waitForControlChange(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = controls.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  async function runOperation<Result>(
    kind: keyof StorageControls,
    operation: () => Promise<Result>,
  ): Promise<Result> {
    while (controls.getState()[kind] === 'hang') await waitForControlChange();
    if (controls.getState()[kind] === 'fail') throw new Error(`Storage ${kind} are set to fail.`);
    return operation();
  }

  return {
    controls,
    getItem: (key) => runOperation('reads', () => backing.getItem(key)),
    getAllKeys: () => runOperation('reads', () => backing.getAllKeys()),
    setItem: (key, value) => runOperation('writes', () => backing.setItem(key, value)),
    multiRemove: (keys) => runOperation('writes', () => backing.multiRemove(keys)),
  };
}
