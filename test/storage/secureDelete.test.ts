import * as fc from 'fast-check';

import { createDraft } from '../fakes/createDraft';
import { createSavedOutput } from '../fakes/createSavedOutput';
import { createSqlJsFile } from './sqlJsFile';

const createMarker = (index) => `secret${index}x`;
const findMarkers = (file) =>
  new Set(
    file
      .exportBytes()
      .toString('latin1')
      .match(/secret\d+x/g)
  );

function createMarkedOutput(index, repeatCount) {
  const marker = createMarker(index);
  return createSavedOutput({ body: marker, sourceText: marker.repeat(repeatCount) });
}

test('the file holds the text of the remaining outputs only', async () => {
  // Deletes make SQLite move rows between pages. With this seed, a move leaves a copy
  // that secure_delete alone does not overwrite.
  const rowArbitrary = fc.record({
    repeatCount: fc.integer({ min: 1, max: 2000 }),
    deletionOrder: fc.nat(),
  });
  const rows = fc
    .sample(fc.noBias(rowArbitrary), { seed: 2, numRuns: 100 })
    .map(({ repeatCount, deletionOrder }, index) => ({
      output: createMarkedOutput(index, repeatCount),
      deletionOrder,
    }));
  const file = await createSqlJsFile();
  const storage = await file.openStorage();
  await storage.insertOutputs(rows.map(({ output }) => output));

  rows.sort((left, right) => left.deletionOrder - right.deletionOrder);
  for (const { output } of rows.splice(0, 70)) await storage.deleteOutput(output.id);

  expect(findMarkers(file)).toEqual(new Set(rows.map(({ output }) => output.body)));
});

test('the file holds no output text after all outputs are deleted', async () => {
  const file = await createSqlJsFile();
  const storage = await file.openStorage();
  await storage.insertOutputs(
    Array.from({ length: 50 }, (_, index) => createMarkedOutput(index, 1 + index * 40))
  );
  await storage.deleteAllOutputs();
  expect(findMarkers(file)).toEqual(new Set());
});

test('the file holds no text of an overwritten draft', async () => {
  const file = await createSqlJsFile();
  const storage = await file.openStorage();
  await storage.saveDraft(createDraft({ sourceText: createMarker(1).repeat(2000) }));
  await storage.saveDraft(createDraft({ sourceText: createMarker(2) }));
  expect(findMarkers(file)).toEqual(new Set([createMarker(2)]));
});

test('a database in write-ahead log mode is switched to a rollback journal', async () => {
  const file = await createSqlJsFile();
  file.selectRows('PRAGMA locking_mode = EXCLUSIVE');
  expect(file.selectRows('PRAGMA journal_mode = WAL')).toEqual([{ journal_mode: 'wal' }]);
  await file.openStorage();
  expect(file.selectRows('PRAGMA journal_mode')).toEqual([{ journal_mode: 'delete' }]);
});
