import { createStore, type StoreApi } from 'zustand';

import { DEFAULT_SETTINGS, type Settings, type Storage } from '@/storage';

import { createAutosave } from './autosave';

export interface SettingsState {
  settings: Settings;
  hasWriteFailed: boolean;
  load(): Promise<void>;
  update(changes: Partial<Settings>): void;
  /** Writes a pending change now. Resolves to false when the write fails. */
  flush(): Promise<boolean>;
}

export function createSettingsStore(storage: Storage): StoreApi<SettingsState> {
  return createStore<SettingsState>((set, get) => {
    const autosave = createAutosave(
      () => storage.saveSettings(get().settings),
      (hasWriteFailed) => set({ hasWriteFailed })
    );
    return {
      settings: DEFAULT_SETTINGS,
      hasWriteFailed: false,
      flush: autosave.flush,

      async load() {
        set({ settings: await storage.getSettings() });
      },

      update(changes) {
        set({ settings: { ...get().settings, ...changes } });
        autosave.schedule();
      },
    };
  });
}
