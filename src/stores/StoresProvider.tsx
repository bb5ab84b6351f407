import {
  createContext,
  use,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/lib/services';

import { createStores, type LaunchState, type Stores } from './createStores';
import type { DraftState } from './draftStore';
import type { LibraryState } from './libraryStore';
import type { SettingsState } from './settingsStore';

const StoresContext = createContext<Stores | null>(null);

export function StoresProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [stores] = useState(() => createStores(services));
  return <StoresContext value={stores}>{children}</StoresContext>;
}

/** For event handlers, which read the current state without subscribing to it. */
export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores requires a StoresProvider ancestor');
  return stores;
}

export function useLaunchStore<T>(selector: (state: LaunchState) => T): T {
  return useStore(useStores().launch, selector);
}

export function useDraftStore<T>(selector: (state: DraftState) => T): T {
  return useStore(useStores().draft, selector);
}

export function useLibraryStore<T>(selector: (state: LibraryState) => T): T {
  return useStore(useStores().library, selector);
}

export function useSettingsStore<T>(selector: (state: SettingsState) => T): T {
  return useStore(useStores().settings, selector);
}
