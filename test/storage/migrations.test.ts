import { DatabaseVersionError } from '@/storage';
import { migrateDatabase, MIGRATIONS } from '@/storage/sqlite/migrations';

import { createSavedOutput } from '../fakes/createSavedOutput';
import { createSqlJsFile } from './sqlJsFile';

async function createCurrentFile() {
  const file = await createSqlJsFile();
  await (await file.openStorage()).insertOutput(createSavedOutput());
  return file;
}

const getSchemaVersion = (file) =>
  file.selectRows('SELECT schema_version FROM settings')[0].schema_version;

test('pending migrations run in order', async () => {
  const file = await createCurrentFile();
  await migrateDatabase(file.connection, [
    ...MIGRATIONS,
    'CREATE TABLE tags (name TEXT)',
    "INSERT INTO tags VALUES ('first')",
  ]);
  expect(file.selectRows('SELECT * FROM tags')).toEqual([{ name: 'first' }]);
  expect(getSchemaVersion(file)).toBe(MIGRATIONS.length + 2);
});

test('a failed migration rolls back its earlier statements', async () => {
  const file = await createCurrentFile();
  const expectedBytes = file.exportBytes();
  const migrations = [...MIGRATIONS, 'DROP TABLE outputs; SELECT * FROM missing_table'];
  await expect(migrateDatabase(file.connection, migrations)).rejects.toThrow(
    'missing_table'
  );
  expect(file.exportBytes().equals(expectedBytes)).toBe(true);
});

test('a newer database is rejected and not modified', async () => {
  const file = await createCurrentFile();
  file.selectRows('UPDATE settings SET schema_version = schema_version + 1');
  const expectedBytes = file.exportBytes();
  await expect(file.openStorage()).rejects.toBeInstanceOf(DatabaseVersionError);
  expect(file.exportBytes().equals(expectedBytes)).toBe(true);
});

test.each(['DELETE FROM settings', 'DROP TABLE settings'])(
  'a database is rejected and not reset after %s',
  async (statement) => {
    const file = await createCurrentFile();
    file.selectRows(statement);
    await expect(file.openStorage()).rejects.toThrow();
    expect(file.selectRows('SELECT id FROM outputs')).toHaveLength(1);
  }
);

test('a file that is not a database is rejected', async () => {
  const bytes = Buffer.from('This file is not a database. '.repeat(200));
  const file = await createSqlJsFile(bytes);
  await expect(file.openStorage()).rejects.toThrow('not a database');
});
