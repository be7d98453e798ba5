import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

const REFRESH_INTERVAL_MS = 60_000;

/** The current time, refreshed when the screen gains focus and each minute while it has it. */
export function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date());

  useFocusEffect(
    useCallback(() => {
      const refreshTime = (): void => setNow(new Date());
      refreshTime();
      const timer = setInterval(refreshTime, REFRESH_INTERVAL_MS);
      return () => clearInterval(timer);
    }, []),
  );

  return now;
}
