import { openDatabaseAsync } from 'expo-sqlite';
import type { SQLiteDatabase } from 'expo-sqlite';

const DATABASE_NAME = 'sixfold.db';

/** Uses expo-sqlite's default directory, which the app excludes from system backups. */
export function openDatabase(): Promise<SQLiteDatabase> {
  return openDatabaseAsync(DATABASE_NAME);
}
