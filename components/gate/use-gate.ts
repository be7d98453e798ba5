import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useStores } from '@/lib/app-context';

interface Gate {
  /** True from the first correct answer until the calling component unmounts. */
  hasBeenPassed: boolean;
  /** Like `hasBeenPassed`, but false again after `closeGate` or a background event. */
  isOpen: boolean;
  passGate: () => void;
  closeGate: () => void;
}

/** The gate of one component: an answer given to another component does not open it. */
export function useGate(): Gate {
  const { isOpen, openGate, closeGate } = useStore(useStores().gate);
  const [hasBeenPassed, setHasBeenPassed] = useState(false);

  useEffect(() => closeGate, [closeGate]);

  return {
    hasBeenPassed,
    isOpen: hasBeenPassed && isOpen,
    passGate: () => {
      setHasBeenPassed(true);
      openGate();
    },
    closeGate,
  };
}
