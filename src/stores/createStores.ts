import { createStore, type StoreApi } from 'zustand';

import type { Services } from '@/lib/services';
import { DatabaseVersionError } from '@/storage';

import { createDraftStore, type DraftState } from './draftStore';
import { createLibraryStore, type LibraryState } from './libraryStore';
import { createSettingsStore, type SettingsState } from './settingsStore';

export interface LaunchState {
  status: 'opening' | 'ready' | 'failed' | 'unsupported_version';
  /** Opens storage and loads the other stores. The library loads after `ready`. */
  launch(): Promise<void>;
}

export interface Stores {
  launch: StoreApi<LaunchState>;
  draft: StoreApi<DraftState>;
  library: StoreApi<LibraryState>;
  settings: StoreApi<SettingsState>;
}

export function createStores({ storage, files }: Services): Stores {
  function deleteTemporaryFiles(): void {
    // A failed clean-up is repeated at the next launch.
    files.deleteTemporaryFiles().catch(() => undefined);
  }

  const draft = createDraftStore(storage);
  const settings = createSettingsStore(storage);
  const library = createLibraryStore(storage, (deletedIds) => {
    draft.getState().detachOutputs(deletedIds);
    deleteTemporaryFiles();
  });

  const launch = createStore<LaunchState>((set, get) => ({
    status: 'opening',
    async launch() {
      // The error boundary remounts the root layout, which must not reload a changed draft.
      if (get().status === 'ready') return;
      try {
        await storage.open();
        await Promise.all([draft.getState().load(), settings.getState().load()]);
      } catch (error) {
        set({
          status:
            error instanceof DatabaseVersionError ? 'unsupported_version' : 'failed',
        });
        return;
      }
      set({ status: 'ready' });
      deleteTemporaryFiles();
      await library.getState().load();
    },
  }));

  return { launch, draft, library, settings };
}
