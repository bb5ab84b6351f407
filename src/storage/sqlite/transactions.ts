import type { SqlDatabase } from './types';

export async function runTransaction<Result>(
  database: SqlDatabase,
  task: () => Promise<Result>
): Promise<Result> {
  let result!: Result;
  await database.withTransactionAsync(async () => {
    result = await task();
  });
  return result;
}

/**
 * `secure_delete` overwrites a deleted row, but not the copies that SQLite left when it
 * moved that row between pages. VACUUM removes those by rewriting the file.
 */
export async function runTransactionAndVacuum<Result>(
  database: SqlDatabase,
  task: () => Promise<Result>
): Promise<Result> {
  const result = await runTransaction(database, task);
  // The transaction is committed, so a failure here must not reject. The next VACUUM
  // covers whatever this one missed.
  await database.execAsync('VACUUM').catch(() => undefined);
  return result;
}
