import { createStore, type StoreApi } from 'zustand';

import type { InsertStatus, SavedOutput, Storage } from '@/storage';

/** Every action except `load` rejects when storage fails, and then changes no state. */
export interface LibraryState {
  status: 'loading' | 'ready' | 'failed';
  /** Newest first. */
  outputs: SavedOutput[];
  unreadableIds: string[];
  load(): Promise<void>;
  insertOutput(output: SavedOutput): Promise<InsertStatus>;
  insertOutputs(outputs: SavedOutput[]): Promise<InsertStatus>;
  updateCopiedIndexes(id: string, copiedIndexes: number[]): Promise<void>;
  deleteOutput(id: string): Promise<void>;
  deleteAllOutputs(): Promise<void>;
}

/** The number of rows that count towards the cap. */
export function selectOutputCount({ outputs, unreadableIds }: LibraryState): number {
  return outputs.length + unreadableIds.length;
}

export function createLibraryStore(
  storage: Storage,
  onOutputsDeleted: (ids: string[]) => void
): StoreApi<LibraryState> {
  return createStore<LibraryState>((set, get) => {
    function addOutputs(outputs: SavedOutput[]): void {
      set({
        outputs: [...outputs, ...get().outputs].sort(
          (left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt)
        ),
      });
    }

    function removeOutputs(ids: string[]): void {
      set({
        outputs: get().outputs.filter(({ id }) => !ids.includes(id)),
        unreadableIds: get().unreadableIds.filter((id) => !ids.includes(id)),
      });
      onOutputsDeleted(ids);
    }

    return {
      status: 'loading',
      outputs: [],
      unreadableIds: [],

      async load() {
        set({ status: 'loading' });
        try {
          set({ ...(await storage.listOutputs()), status: 'ready' });
        } catch {
          set({ status: 'failed' });
        }
      },

      async insertOutput(output) {
        const status = await storage.insertOutput(output);
        if (status === 'saved') addOutputs([output]);
        return status;
      },

      async insertOutputs(outputs) {
        const { status, insertedOutputs } = await storage.insertOutputs(outputs);
        addOutputs(insertedOutputs);
        return status;
      },

      async updateCopiedIndexes(id, copiedIndexes) {
        await storage.updateCopiedIndexes(id, copiedIndexes);
        set({
          outputs: get().outputs.map((output) =>
            output.id === id ? { ...output, copiedIndexes } : output
          ),
        });
      },

      async deleteOutput(id) {
        await storage.deleteOutput(id);
        removeOutputs([id]);
      },

      async deleteAllOutputs() {
        await storage.deleteAllOutputs();
        removeOutputs([...get().outputs.map(({ id }) => id), ...get().unreadableIds]);
      },
    };
  });
}
