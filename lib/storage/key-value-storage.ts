/** The part of AsyncStorage that the app uses. Any call may reject. */
export interface KeyValueStorage {
  /** Resolves to null when `key` has no value. */
  getItem: (key: string) => Promise<string | null>;
  /** Replaces the value of `key` atomically. */
  setItem: (key: string, value: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
  /** Not atomic: after a rejection or a crash, any subset of `keys` may remain. */
  multiRemove: (keys: readonly string[]) => Promise<void>;
}
