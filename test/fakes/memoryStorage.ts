import { DEFAULT_SETTINGS, MAX_OUTPUT_COUNT, planBatchInsert } from '@/storage';
import type { Draft, DraftContent, SavedOutput, Settings, Storage } from '@/storage';

import { createFailureSwitch } from './failureSwitch';

export interface MemoryRows {
  /** In insertion order. */
  outputs: SavedOutput[];
  unreadableIds: string[];
  draft: Draft | null;
  settings: Settings;
}

export type MemoryStorage = ReturnType<typeof createMemoryStorage>;

function cloneValue<Value>(value: Value): Value {
  return value === undefined ? value : JSON.parse(JSON.stringify(value));
}

/** `rows` can be read and assigned directly. `calls` lists the called method names. */
export function createMemoryStorage(initialRows: Partial<MemoryRows> = {}) {
  const rows: MemoryRows = cloneValue({
    outputs: [],
    unreadableIds: [],
    draft: null,
    settings: DEFAULT_SETTINGS,
    ...initialRows,
  });
  const calls: (keyof Storage)[] = [];
  const { failMethod, recoverMethod, throwIfFailing } =
    createFailureSwitch<keyof Storage>();
  let isOpen = false;

  const getIds = () => [...rows.outputs.map(({ id }) => id), ...rows.unreadableIds];

  function resolveRemix<Content extends DraftContent>(content: Content): Content {
    const remixOfId = getIds().find((id) => id === content.remixOfId) ?? null;
    return { ...content, remixOfId };
  }

  function setDraft(draft: Draft | null) {
    rows.draft = draft && {
      ...resolveRemix(draft),
      replacedDraft: draft.replacedDraft && resolveRemix(draft.replacedDraft),
    };
  }

  function insertOutputs(outputs: SavedOutput[]) {
    const result = planBatchInsert(rows, outputs);
    rows.outputs.push(...result.insertedOutputs);
    return result;
  }

  function deleteOutputs(ids: string[]) {
    rows.outputs = rows.outputs.filter(({ id }) => !ids.includes(id));
    rows.unreadableIds = rows.unreadableIds.filter((id) => !ids.includes(id));
    setDraft(rows.draft);
  }

  function createMethod<Arguments extends unknown[], Result>(
    methodName: keyof Storage,
    implementation: (...methodArguments: Arguments) => Result
  ) {
    return async (...methodArguments: Arguments): Promise<Result> => {
      calls.push(methodName);
      throwIfFailing(methodName);
      if (!isOpen && methodName !== 'open') {
        throw new Error(`${methodName} was called before open succeeded`);
      }
      return cloneValue(implementation(...cloneValue(methodArguments)));
    };
  }

  const storage: Storage = {
    open: createMethod('open', () => {
      isOpen = true;
    }),
    listOutputs: createMethod('listOutputs', () => ({
      outputs: [...rows.outputs]
        .reverse()
        .sort((left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt)),
      unreadableIds: rows.unreadableIds,
    })),
    insertOutput: createMethod('insertOutput', (output) =>
      getIds().length >= MAX_OUTPUT_COUNT
        ? 'capacity_exceeded'
        : insertOutputs([output]).status
    ),
    insertOutputs: createMethod('insertOutputs', insertOutputs),
    updateCopiedIndexes: createMethod('updateCopiedIndexes', (id, copiedIndexes) => {
      rows.outputs = rows.outputs.map((output) =>
        output.id === id ? { ...output, copiedIndexes } : output
      );
    }),
    deleteOutput: createMethod('deleteOutput', (id) => deleteOutputs([id])),
    deleteAllOutputs: createMethod('deleteAllOutputs', () => deleteOutputs(getIds())),
    getDraft: createMethod('getDraft', () => rows.draft),
    saveDraft: createMethod('saveDraft', setDraft),
    getSettings: createMethod('getSettings', () => rows.settings),
    saveSettings: createMethod('saveSettings', (settings) => {
      rows.settings = settings;
    }),
  };

  return { ...storage, rows, calls, failMethod, recoverMethod };
}
