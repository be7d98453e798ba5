const DUPLICATE_WINDOW_MS = 2000;

export interface DuplicateFilter {
  /** Returns false for 2 s after `key` was last accepted. `timeMs` is from a monotonic clock. */
  acceptScan: (key: string, timeMs: number) => boolean;
  /** Rejects `key` until it has not been scanned for 2 s, so that an undone card stays undone. */
  suppressWhileInView: (key: string, timeMs: number) => void;
}

export function createDuplicateFilter(): DuplicateFilter {
  const windowStartByKey = new Map<string, number>();
  const suppressedKeys = new Set<string>();

  return {
    acceptScan: (key, timeMs) => {
      const windowStart = windowStartByKey.get(key) ?? -Infinity;
      if (timeMs - windowStart < DUPLICATE_WINDOW_MS) {
        if (suppressedKeys.has(key)) windowStartByKey.set(key, timeMs);
        return false;
      }
      suppressedKeys.delete(key);
      windowStartByKey.set(key, timeMs);
      return true;
    },
    suppressWhileInView: (key, timeMs) => {
      suppressedKeys.add(key);
      windowStartByKey.set(key, timeMs);
    },
  };
}
