import { createRobotStores } from './robot/robot-stores';
import type { Services } from './services';
import { createDataStores, type DataStores } from './storage/data-stores';
import { createToastStore, type ToastStore } from './toasts/toast-store';

export type Stores = DataStores & ReturnType<typeof createRobotStores> & { toasts: ToastStore };

export function createStores({ storage, robotLink, system }: Services): Stores {
  const toasts = createToastStore();
  const dataStores = createDataStores({ storage, system, toasts });
  return {
    ...dataStores,
    ...createRobotStores({ robotLink, system, settings: dataStores.settings }),
    toasts,
  };
}
