import { readFileSync } from 'node:fs';
import path from 'node:path';

import { MAX_OUTPUT_COUNT, parseBackup, serializeBackup } from '@/storage';

import { createVersion1Records } from '../fixtures/createVersion1Records';
import { createSqlJsFile, readAllRecords } from './sqlJsFile';

const { outputs, draft, settings } = createVersion1Records();
const readFixture = (fileName) =>
  readFileSync(path.join(__dirname, '../fixtures', fileName));

test('a version 1 database opens with every field', async () => {
  const file = await createSqlJsFile(readFixture('version1.db'));
  expect(await readAllRecords(await file.openStorage())).toEqual({
    outputs,
    unreadableIds: [],
    draft,
    settings,
  });
});

test('a version 1 backup parses with every field', () => {
  expect(parseBackup(readFixture('version1-backup.json').toString())).toEqual({
    status: 'parsed',
    backup: { outputs, settings },
  });
});

test('200 full outputs survive export and restore, field for field', async () => {
  const library = Array.from({ length: MAX_OUTPUT_COUNT }, (_, index) => {
    const output = outputs[index % outputs.length];
    return {
      ...output,
      id: `output-${index}`,
      sourceText: `${index} `.padEnd(20_000, output.sourceText),
      // Groups of six share a timestamp, as the outputs of one batch save do.
      createdAt: new Date(Date.UTC(2026, 0, 1, Math.floor(index / 6))).toISOString(),
    };
  });
  const oldStorage = await (await createSqlJsFile()).openStorage();
  await oldStorage.insertOutputs(library);
  const oldListing = await oldStorage.listOutputs();
  const fileBytes = Buffer.from(
    serializeBackup({ outputs: oldListing.outputs, settings }, '')
  );

  const newStorage = await (await createSqlJsFile()).openStorage();
  await newStorage.insertOutputs(parseBackup(fileBytes.toString()).backup.outputs);

  const indexById = (items) => new Map(items.map((output) => [output.id, output]));
  expect(indexById((await newStorage.listOutputs()).outputs)).toEqual(indexById(library));
});
