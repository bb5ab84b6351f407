import { DEFAULT_SETTINGS, MAX_OUTPUT_COUNT } from '@/storage';

import { createDraft, createDraftContent } from '../fakes/createDraft';
import { createSavedOutput, createSavedOutputs } from '../fakes/createSavedOutput';
import { createMemoryStorage } from '../fakes/memoryStorage';
import { createSqlJsFile, readAllRecords } from './sqlJsFile';

describe.each([
  ['in-memory fake', async () => createMemoryStorage()],
  ['SQLite', async () => (await createSqlJsFile()).createStorage()],
])('%s', (_name, createStorage) => {
  let storage;
  const getOutputs = async () => (await storage.listOutputs()).outputs;

  beforeEach(async () => {
    storage = await createStorage();
    await storage.open();
  });

  test('starts empty with the default settings', async () => {
    expect(await readAllRecords(storage)).toEqual({
      outputs: [],
      unreadableIds: [],
      draft: null,
      settings: DEFAULT_SETTINGS,
    });
  });

  test('rejects a call before open', async () => {
    await expect((await createStorage()).listOutputs()).rejects.toThrow('before open');
  });

  test('lists outputs newest first, and by insertion within one timestamp', async () => {
    const [oldest, newer] = createSavedOutputs(2);
    const newest = createSavedOutput({ createdAt: newer.createdAt });
    await storage.insertOutputs([newer, oldest, newest]);
    expect(await getOutputs()).toEqual([newest, newer, oldest]);
  });

  test('ignores a duplicate that has a different id', async () => {
    const output = createSavedOutput();
    await storage.insertOutput(output);
    expect(await storage.insertOutput({ ...output, id: 'other' })).toBe('duplicate');
    expect(await getOutputs()).toEqual([output]);
  });

  test.each([
    { sourceText: 'A different source text.' },
    { format: 'thread' },
    { operation: 'expand' },
    { tone: 'direct' },
    { variantIndex: 1 },
    { body: 'An edited body.' },
  ])('saves an output that differs only in %j', async (difference) => {
    const output = createSavedOutput();
    await storage.insertOutput(output);
    const variant = { ...output, id: 'other', ...difference };
    expect(await storage.insertOutput(variant)).toBe('saved');
  });

  test('never overwrites a stored id', async () => {
    const output = createSavedOutput();
    await storage.insertOutput(output);
    await storage.insertOutput(createSavedOutput({ id: output.id }));
    await storage.insertOutputs([createSavedOutput({ id: output.id })]);
    expect(await getOutputs()).toEqual([output]);
  });

  test('checks the cap before it checks for a duplicate', async () => {
    const outputs = createSavedOutputs(MAX_OUTPUT_COUNT);
    await storage.insertOutputs(outputs);
    expect(await storage.insertOutput(outputs[0])).toBe('capacity_exceeded');
  });

  test('saves only the first of two overlapping inserts at 199 outputs', async () => {
    await storage.insertOutputs(createSavedOutputs(MAX_OUTPUT_COUNT - 1));
    const inserts = createSavedOutputs(2).map((output) => storage.insertOutput(output));
    expect(await Promise.all(inserts)).toEqual(['saved', 'capacity_exceeded']);
  });

  test('a batch skips stored outputs and its own repeats', async () => {
    const [stored, added] = createSavedOutputs(2);
    await storage.insertOutput(stored);
    expect(
      await storage.insertOutputs([stored, added, { ...added, id: 'other' }])
    ).toEqual({
      status: 'saved',
      insertedOutputs: [added],
    });
  });

  test('a batch that would exceed the cap inserts nothing', async () => {
    await storage.insertOutputs(createSavedOutputs(MAX_OUTPUT_COUNT - 1));
    const { status } = await storage.insertOutputs(createSavedOutputs(2));
    expect(status).toBe('capacity_exceeded');
    expect(await getOutputs()).toHaveLength(MAX_OUTPUT_COUNT - 1);
  });

  test('updates the copied indexes of one output', async () => {
    const [older, newer] = createSavedOutputs(2);
    await storage.insertOutputs([older, newer]);
    await storage.updateCopiedIndexes(older.id, [0]);
    expect(await getOutputs()).toEqual([newer, { ...older, copiedIndexes: [0] }]);
  });

  describe('remixOfId', () => {
    const [first, second] = createSavedOutputs(2);
    const createRemixDraft = (remixOfId, replacedRemixOfId) =>
      createDraft({
        remixOfId,
        replacedDraft: createDraftContent({ remixOfId: replacedRemixOfId }),
      });

    beforeEach(async () => {
      await storage.insertOutputs([first, second]);
      await storage.saveDraft(createRemixDraft(first.id, second.id));
    });

    test('is cleared in the draft when its output is deleted', async () => {
      await storage.deleteOutput(first.id);
      expect(await storage.getDraft()).toEqual(createRemixDraft(null, second.id));
    });

    test('is cleared in the replaced draft when its output is deleted', async () => {
      await storage.deleteOutput(second.id);
      expect(await storage.getDraft()).toEqual(createRemixDraft(first.id, null));
    });

    test('is cleared in both when all outputs are deleted', async () => {
      await storage.deleteAllOutputs();
      expect(await storage.getDraft()).toEqual(createRemixDraft(null, null));
    });

    test('is stored as null when it references no output', async () => {
      await storage.saveDraft(createRemixDraft('unknown', 'unknown'));
      expect(await storage.getDraft()).toEqual(createRemixDraft(null, null));
    });
  });

  test.each([
    ['SQL syntax', `'); DROP TABLE outputs; -- "%_?`],
    ['NUL', 'before\0after'],
    ['lone surrogates', 'a\ud83d b\ude00'],
    ['a byte-order mark and CRLF', '\uFEFFa\r\nb'],
    ['emoji and CJK', '👩🏽‍💻 日本語'],
    ['digits only', '007'],
  ])('preserves text with %s', async (_description, text) => {
    const output = createSavedOutput({ sourceText: text, body: text, signOffUsed: text });
    const replacedDraft = createDraftContent({ sourceText: text });
    const draft = createDraft({ sourceText: text, replacedDraft });
    const settings = { signOffName: text, callToAction: text };
    await storage.insertOutput(output);
    await storage.saveDraft(draft);
    await storage.saveSettings(settings);
    expect(await readAllRecords(storage)).toEqual({
      outputs: [output],
      unreadableIds: [],
      draft,
      settings,
    });
  });
});
