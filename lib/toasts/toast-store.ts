import { createStore, type StoreApi } from 'zustand/vanilla';

const TOAST_DURATION_MS = 5000;

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export interface ToastState {
  toast: Toast | null;
  /** Replaces the current toast and hides the new one after 5 s. */
  showToast: (toast: Toast) => void;
  /** Hides `toast` if it is still the current one; with no argument, hides any toast. */
  hideToast: (toast?: Toast) => void;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  let timer: ReturnType<typeof setTimeout> | undefined;

  return createStore<ToastState>((set, get) => ({
    toast: null,
    showToast: (toast) => {
      clearTimeout(timer);
      timer = setTimeout(() => set({ toast: null }), TOAST_DURATION_MS);
      set({ toast });
    },
    hideToast: (toast) => {
      if (toast && toast !== get().toast) return;
      clearTimeout(timer);
      set({ toast: null });
    },
  }));
}
