import { createContext, type ReactElement, type ReactNode, useContext, useMemo } from 'react';
import { type StoreApi, useStore } from 'zustand';

import { createRepositories, type Repositories } from '@/services/storage/repositories';
import type { Services } from '@/services/types';

import { type AppStates, type AppStores, createAppStores } from './appStores';

interface ServicesContextValue extends Services {
  repositories: Repositories;
  stores: AppStores;
}

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

const ServicesContext = createContext<ServicesContextValue | null>(null);

export function ServicesProvider({ services, children }: ServicesProviderProps): ReactElement {
  const value = useMemo(() => {
    const repositories = createRepositories(services.storage);
    return { ...services, repositories, stores: createAppStores(services, repositories) };
  }, [services]);

  return <ServicesContext value={value}>{children}</ServicesContext>;
}

export function useServices(): ServicesContextValue {
  const value = useContext(ServicesContext);
  if (!value) {
    throw new Error('useServices must be called inside ServicesProvider');
  }
  return value;
}

/** Subscribes to part of one store: `useAppStore('prefs', (state) => state.prefs.a4Hz)`. */
export function useAppStore<Name extends keyof AppStates, Selection>(
  name: Name,
  selector: (state: AppStates[Name]) => Selection,
): Selection {
  return useStore<StoreApi<AppStates[Name]>, Selection>(useServices().stores[name], selector);
}
