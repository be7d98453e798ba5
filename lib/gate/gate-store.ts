import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SystemService } from '../system/system-service';

/**
 * One correct answer opens the gate for one screen or one deletion. The component that asked closes
 * it when that ends, and it closes when the app goes to the background.
 */
export interface GateState {
  isOpen: boolean;
  openGate: () => void;
  closeGate: () => void;
}

export type GateStore = StoreApi<GateState>;

interface GateStoreDependencies {
  system: Pick<SystemService, 'subscribeToAppActivity'>;
}

export function createGateStore({ system }: GateStoreDependencies): GateStore {
  const store = createStore<GateState>((set) => ({
    isOpen: false,
    openGate: () => set({ isOpen: true }),
    closeGate: () => set({ isOpen: false }),
  }));
  system.subscribeToAppActivity((activity) => {
    if (activity === 'background') store.getState().closeGate();
  });
  return store;
}
