import { createDraft } from '../fakes/createDraft';
import { createSavedOutput, createSavedOutputs } from '../fakes/createSavedOutput';
import { createSqlJsFile, readAllRecords } from './sqlJsFile';

const storedOutputs = createSavedOutputs(2);
const [{ id: storedId }] = storedOutputs;

async function createPopulatedStorage() {
  const file = await createSqlJsFile();
  const storage = await file.openStorage();
  await storage.insertOutputs(storedOutputs);
  await storage.saveDraft(createDraft({ remixOfId: storedId }));
  return { file, storage };
}

test.each([
  ['listOutputs', []],
  ['insertOutput', [createSavedOutput()]],
  ['insertOutputs', [createSavedOutputs(3)]],
  ['updateCopiedIndexes', [storedId, [0]]],
  ['deleteOutput', [storedId]],
  ['deleteAllOutputs', []],
  ['getDraft', []],
  ['saveDraft', [createDraft({ sourceText: 'A changed source.' })]],
  ['getSettings', []],
  ['saveSettings', [{ signOffName: 'Sam', callToAction: 'Reply.' }]],
])('%s rejects and changes nothing when any statement fails', async (name, values) => {
  for (let statementIndex = 0; ; statementIndex += 1) {
    const { file, storage } = await createPopulatedStorage();
    const expectedRecords = await readAllRecords(storage);

    file.failStatement(statementIndex);
    const [{ status }] = await Promise.allSettled([storage[name](...values)]);
    // VACUUM runs after the commit, so its failure must not be reported as a failed delete.
    if ([null, 'VACUUM'].includes(file.getFailedStatement())) {
      expect(status).toBe('fulfilled');
      expect(statementIndex).toBeGreaterThan(0);
      return;
    }
    expect(status).toBe('rejected');
    expect(await readAllRecords(storage)).toEqual(expectedRecords);
  }
});

test('a first open can be retried after any statement fails', async () => {
  for (let statementIndex = 0; ; statementIndex += 1) {
    const file = await createSqlJsFile();
    const storage = file.createStorage();

    file.failStatement(statementIndex);
    const [{ status }] = await Promise.allSettled([storage.open()]);
    if (file.getFailedStatement() === null) return;
    expect(status).toBe('rejected');

    await storage.open();
    expect(await storage.insertOutput(createSavedOutput())).toBe('saved');
  }
});

test('a rejected call does not affect the call queued behind it', async () => {
  const { file, storage } = await createPopulatedStorage();
  file.failStatement(1);
  const results = await Promise.allSettled([
    storage.deleteAllOutputs(),
    storage.insertOutput(createSavedOutput()),
  ]);
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  expect((await storage.listOutputs()).outputs).toHaveLength(3);
});

test('a batch that contains an invalid output inserts nothing', async () => {
  const { storage } = await createPopulatedStorage();
  const outputs = [createSavedOutput(), createSavedOutput({ variantIndex: -1 })];
  await expect(storage.insertOutputs(outputs)).rejects.toThrow('variantIndex');
  expect((await storage.listOutputs()).outputs).toHaveLength(2);
});
