import { useEffect, useState } from 'react';
import { useServices } from '@/lib/app-context';

interface Gate {
  /** True from the first `openGate` until the calling component unmounts. */
  hasBeenOpened: boolean;
  /** False again after `closeGate`, and after the app has been in the background. */
  isOpen: boolean;
  openGate: () => void;
  closeGate: () => void;
}

/** The gate of one component: an answer given to another component does not open it. */
export function useGate(): Gate {
  const { system } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const [hasBeenOpened, setHasBeenOpened] = useState(false);

  useEffect(
    () =>
      system.subscribeToAppActivity((activity) => {
        if (activity === 'background') setIsOpen(false);
      }),
    [system],
  );

  return {
    hasBeenOpened,
    isOpen,
    openGate: () => {
      setIsOpen(true);
      setHasBeenOpened(true);
    },
    closeGate: () => setIsOpen(false),
  };
}
