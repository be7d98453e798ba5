import type { KeyValueStorage } from '@/lib/storage/key-value-storage';

export const WRITE_LATENCY_MS = 10;

interface CrashableStorageOptions {
  shouldWriteFail: () => boolean;
  /** Called when a value has reached `backing`; `value` is null for a removal. */
  onKeyWritten: (key: string, value: string | null) => void;
}

/**
 * One app process's view of `backing`. Each key takes `WRITE_LATENCY_MS` to write or remove, and
 * after `crash` no write lands or settles.
 */
export function createCrashableStorage(
  backing: KeyValueStorage,
  { shouldWriteFail, onKeyWritten }: CrashableStorageOptions,
) {
  let hasCrashed = false;

  async function writeKey(key: string, value: string | null) {
    await new Promise((resolve) => setTimeout(() => hasCrashed || resolve(null), WRITE_LATENCY_MS));
    if (shouldWriteFail()) throw new Error(`Writing key "${key}" failed.`);
    await (value === null ? backing.multiRemove([key]) : backing.setItem(key, value));
    onKeyWritten(key, value);
  }

  return {
    ...backing,
    setItem: writeKey,
    multiRemove: async (keys: readonly string[]) => {
      for (const key of keys) await writeKey(key, null);
    },
    crash: () => {
      hasCrashed = true;
    },
  };
}
