import * as fc from 'fast-check';

import { MAX_OUTPUT_COUNT, parseBackup, serializeBackup } from '@/storage';

import { createDraft, createDraftContent } from '../fakes/createDraft';
import { createSavedOutput, createSavedOutputs } from '../fakes/createSavedOutput';
import { createSqlJsFile, readAllRecords } from './sqlJsFile';

/** Ids and bodies come from small ranges, so that both kinds of conflict are frequent. */
const idArbitrary = fc.nat(11).map((index) => `id-${index}`);
const outputArbitrary = fc
  .record({ id: idArbitrary, body: fc.nat(11).map((index) => `Body ${index}.`) })
  .map((fields) => createSavedOutput({ ...fields, sourceText: 'One shared source.' }));
const batchArbitrary = fc.array(outputArbitrary, { maxLength: 6 });

const createCommand = (type, fields = {}) =>
  fc.record({ type: fc.constant(type), ...fields });
const commandArbitrary = fc.oneof(
  { weight: 8, arbitrary: createCommand('save', { output: outputArbitrary }) },
  { weight: 3, arbitrary: createCommand('saveBatch', { outputs: batchArbitrary }) },
  { weight: 3, arbitrary: createCommand('restore', { outputs: batchArbitrary }) },
  { weight: 6, arbitrary: createCommand('delete', { id: idArbitrary }) },
  {
    weight: 6,
    arbitrary: createCommand('remix', { id: idArbitrary, replacedId: idArbitrary }),
  },
  { weight: 1, arbitrary: createCommand('deleteAll') }
);

/** The commands of one step overlap: all are started before any is awaited. */
const stepArbitrary = fc.record({
  commands: fc.array(commandArbitrary, { minLength: 1, maxLength: 5 }),
  isFollowedByRestart: fc.boolean(),
});

/** The specification, written independently of the storage code. */
function createModel(initialOutputs) {
  const bodyById = new Map(initialOutputs.map(({ id, body }) => [id, body]));
  let remixIds = [null, null];

  function insertBatch(outputs) {
    const merged = new Map(bodyById);
    for (const { id, body } of outputs) {
      if (!merged.has(id) && ![...merged.values()].includes(body)) merged.set(id, body);
    }
    if (merged.size === bodyById.size) return 'duplicate';
    if (merged.size > MAX_OUTPUT_COUNT) return 'capacity_exceeded';
    merged.forEach((body, id) => bodyById.set(id, body));
    return 'saved';
  }

  const handlers = {
    save: ({ output }) =>
      bodyById.size === MAX_OUTPUT_COUNT ? 'capacity_exceeded' : insertBatch([output]),
    saveBatch: ({ outputs }) => insertBatch(outputs),
    restore: ({ outputs }) => insertBatch(outputs),
    delete: ({ id }) => void bodyById.delete(id),
    deleteAll: () => bodyById.clear(),
    remix: ({ id, replacedId }) => void (remixIds = [id, replacedId]),
  };

  return {
    getState: () => ({ bodyById, remixIds }),
    runCommand(command) {
      const status = handlers[command.type](command);
      remixIds = remixIds.map((id) => (bodyById.has(id) ? id : null));
      return status;
    },
  };
}

async function runCommand(storage, { type, output, outputs, id, replacedId }) {
  switch (type) {
    case 'save':
      return storage.insertOutput(output);
    case 'saveBatch':
      return (await storage.insertOutputs(outputs)).status;
    case 'restore': {
      const settings = { signOffName: '', callToAction: '' };
      const { backup } = parseBackup(serializeBackup({ outputs, settings }, ''));
      return (await storage.insertOutputs(backup.outputs)).status;
    }
    case 'delete':
      return storage.deleteOutput(id);
    case 'deleteAll':
      return storage.deleteAllOutputs();
    case 'remix': {
      const replacedDraft = createDraftContent({ remixOfId: replacedId });
      return storage.saveDraft(createDraft({ remixOfId: id, replacedDraft }));
    }
  }
}

async function getState(storage) {
  const { outputs, draft } = await readAllRecords(storage);
  return {
    bodyById: new Map(outputs.map(({ id, body }) => [id, body])),
    remixIds: [draft?.remixOfId ?? null, draft?.replacedDraft.remixOfId ?? null],
  };
}

test('random overlapping calls and restarts agree with the model', async () => {
  const observedStatuses = new Set();
  const property = fc.asyncProperty(
    fc.constantFrom(0, MAX_OUTPUT_COUNT - 4),
    fc.array(stepArbitrary, { minLength: 5, maxLength: 15 }),
    async (initialCount, steps) => {
      const initialOutputs = createSavedOutputs(initialCount);
      const model = createModel(initialOutputs);
      let file = await createSqlJsFile();
      let storage = await file.openStorage();
      await storage.insertOutputs(initialOutputs);

      for (const { commands, isFollowedByRestart } of steps) {
        const statuses = await Promise.all(
          commands.map((command) => runCommand(storage, command))
        );
        expect(statuses).toEqual(commands.map(model.runCommand));
        statuses.forEach((status) => observedStatuses.add(status));

        if (isFollowedByRestart) {
          file = await createSqlJsFile(file.exportBytes());
          storage = await file.openStorage();
        }
        expect(await getState(storage)).toEqual(model.getState());
      }
    }
  );
  await fc.assert(property, { seed: 1, numRuns: 40 });
  expect([...observedStatuses]).toEqual(
    expect.arrayContaining(['saved', 'duplicate', 'capacity_exceeded'])
  );
});
