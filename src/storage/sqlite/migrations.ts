import { z } from 'zod/v3';

import type { SqlDatabase } from './types';

/**
 * The SQL at index n migrates schema version n to n + 1. Never edit a released entry.
 *
 * User text is stored in `_json` columns even where it is one string: expo-sqlite
 * truncates a bound string at U+0000, and UTF-8 cannot encode a lone surrogate.
 * `JSON.stringify` escapes both.
 */
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE outputs (
     id TEXT PRIMARY KEY NOT NULL,
     format TEXT NOT NULL,
     operation TEXT NOT NULL,
     tone TEXT NOT NULL,
     variant_index INTEGER NOT NULL,
     created_at TEXT NOT NULL,
     copied_indexes_json TEXT NOT NULL,
     sign_off_used_json TEXT NOT NULL,
     body_json TEXT NOT NULL,
     sections_json TEXT NOT NULL,
     sentence_rules_json TEXT NOT NULL,
     source_text_json TEXT NOT NULL
   );
   CREATE INDEX outputs_created_at ON outputs (created_at);
   CREATE TABLE draft (
     id INTEGER PRIMARY KEY CHECK (id = 1),
     format TEXT NOT NULL,
     operation TEXT NOT NULL,
     tone TEXT NOT NULL,
     updated_at TEXT NOT NULL,
     remix_of_id TEXT REFERENCES outputs (id) ON DELETE SET NULL,
     replaced_remix_of_id TEXT REFERENCES outputs (id) ON DELETE SET NULL,
     source_text_json TEXT NOT NULL,
     sentence_rules_json TEXT NOT NULL,
     revisions_json TEXT NOT NULL,
     replaced_draft_json TEXT NOT NULL
   );
   CREATE TABLE settings (
     id INTEGER PRIMARY KEY CHECK (id = 1),
     schema_version INTEGER NOT NULL,
     sign_off_name_json TEXT NOT NULL DEFAULT '""',
     call_to_action_json TEXT NOT NULL DEFAULT '""'
   );
   INSERT INTO settings (id, schema_version) VALUES (1, 0);`,
];

/** The database was written by a newer version of the app. */
export class DatabaseVersionError extends Error {
  constructor(schemaVersion: number, supportedVersion: number) {
    super(`schemaVersion=${schemaVersion} exceeds supportedVersion=${supportedVersion}`);
    this.name = 'DatabaseVersionError';
  }
}

const versionRowSchema = z.object({ schema_version: z.number().int().positive() });

async function getSchemaVersion(database: SqlDatabase): Promise<number> {
  const settingsTable = await database.getFirstAsync(
    "SELECT 1 FROM sqlite_master WHERE type = 'table' AND name = 'settings'",
    []
  );
  if (!settingsTable) return 0;
  const row = await database.getFirstAsync('SELECT schema_version FROM settings', []);
  return versionRowSchema.parse(row).schema_version;
}

export async function migrateDatabase(
  database: SqlDatabase,
  migrations: readonly string[]
): Promise<void> {
  const schemaVersion = await getSchemaVersion(database);
  if (schemaVersion > migrations.length) {
    throw new DatabaseVersionError(schemaVersion, migrations.length);
  }
  for (let version = schemaVersion; version < migrations.length; version += 1) {
    await database.withTransactionAsync(async () => {
      await database.execAsync(migrations[version]);
      await database.runAsync('UPDATE settings SET schema_version = ?', [version + 1]);
    });
  }
}
