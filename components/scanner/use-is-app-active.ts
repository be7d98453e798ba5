import { useEffect, useState } from 'react';
import { useServices } from '@/lib/app-context';

export function useIsAppActive(): boolean {
  const { system } = useServices();
  const [isAppActive, setIsAppActive] = useState(true);

  useEffect(
    () => system.subscribeToAppActivity((activity) => setIsAppActive(activity === 'active')),
    [system],
  );
  return isAppActive;
}
