import { MAX_OUTPUT_COUNT } from '@/storage';

import { createDraft, createDraftContent } from '../fakes/createDraft';
import { createSavedOutput, createSavedOutputs } from '../fakes/createSavedOutput';
import { createSqlJsFile } from './sqlJsFile';

let file;
let storage;

beforeEach(async () => {
  file = await createSqlJsFile();
  storage = await file.openStorage();
});

describe('an unreadable output', () => {
  const [corrupt, intact] = createSavedOutputs(2);

  async function insertCorruptRow(assignment = "sections_json = '[{'") {
    await storage.insertOutputs([corrupt, intact]);
    file.selectRows(`UPDATE outputs SET ${assignment} WHERE id = ?`, [corrupt.id]);
  }

  test.each([
    "sections_json = '[{'",
    "sections_json = '[1]'",
    "body_json = x'ff00'",
    "format = 'podcast'",
    "created_at = 'yesterday'",
  ])('is reported beside the readable outputs: %s', async (assignment) => {
    await insertCorruptRow(assignment);
    expect(await storage.listOutputs()).toEqual({
      outputs: [intact],
      unreadableIds: [corrupt.id],
    });
  });

  test('counts towards the cap', async () => {
    await insertCorruptRow();
    await storage.insertOutputs(createSavedOutputs(MAX_OUTPUT_COUNT - 2));
    expect(await storage.insertOutput(createSavedOutput())).toBe('capacity_exceeded');
    expect((await storage.insertOutputs(createSavedOutputs(1))).status).toBe(
      'capacity_exceeded'
    );
  });

  test('does not fail a batch that contains its id', async () => {
    await insertCorruptRow();
    const added = createSavedOutput();
    const { insertedOutputs } = await storage.insertOutputs([corrupt, added]);
    expect(insertedOutputs).toEqual([added]);
  });

  test('can be deleted', async () => {
    await insertCorruptRow();
    await storage.deleteOutput(corrupt.id);
    expect(await storage.listOutputs()).toEqual({ outputs: [intact], unreadableIds: [] });
  });
});

describe('an unreadable draft column', () => {
  const draft = createDraft({
    sentenceRules: [{ text: 'A sentence.', occurrence: 0, kind: 'hook' }],
    replacedDraft: createDraftContent({ sourceText: 'The replaced source.' }),
  });

  beforeEach(() => storage.saveDraft(draft));

  test.each([
    ['sentence_rules_json', { sentenceRules: [] }],
    ['revisions_json', { revisions: [] }],
    ['replaced_draft_json', { replacedDraft: null }],
    ['format', { format: 'video_script' }],
  ])('%s takes its default and affects no other field', async (column, expected) => {
    file.selectRows(`UPDATE draft SET ${column} = '{'`);
    expect(await storage.getDraft()).toEqual({ ...draft, ...expected });
  });

  test('a truncated source column yields its remaining text', async () => {
    file.selectRows(
      'UPDATE draft SET source_text_json = substr(source_text_json, 1, 20)'
    );
    expect((await storage.getDraft()).sourceText).toContain('This is the source');
  });
});
