import { createContext, use } from 'react';
import type { Services } from './services';
import type { Stores } from './stores';

interface AppContextValue {
  services: Services;
  stores: Stores;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) throw new Error('AppContext is null. Render this component inside AppProviders.');
  return value;
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useStores(): Stores {
  return useAppContext().stores;
}
