import type { Storage } from '../types';
import { getDraft, saveDraft } from './draftTable';
import { migrateDatabase, MIGRATIONS } from './migrations';
import {
  deleteAllOutputs,
  deleteOutput,
  insertOutput,
  insertOutputs,
  listOutputs,
  updateCopiedIndexes,
} from './outputsTable';
import { getSettings, saveSettings } from './settingsTable';
import { runTransaction, runTransactionAndVacuum } from './transactions';
import type { SqlDatabase } from './types';

async function prepareDatabase(database: SqlDatabase): Promise<void> {
  // A full output is about 30 kB. Large pages reduce the I/O calls of a listing or VACUUM.
  await database.execAsync('PRAGMA page_size = 65536');
  await database.execAsync('PRAGMA secure_delete = ON; PRAGMA temp_store = MEMORY');
  await migrateDatabase(database, MIGRATIONS);
  // A write-ahead log would retain deleted text until it is overwritten. Foreign keys
  // are enabled last, so that a migration that rebuilds a table does not trigger them.
  await database.execAsync('PRAGMA journal_mode = DELETE; PRAGMA foreign_keys = ON');
}

export function createSqliteStorage(openDatabase: () => Promise<SqlDatabase>): Storage {
  let connection: SqlDatabase | null = null;
  let queueTail: Promise<unknown> = Promise.resolve();

  // `withTransactionAsync` includes every statement that runs on the connection
  // meanwhile, so this queue is what isolates one call from the next.
  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task);
    queueTail = Promise.allSettled([result]);
    return result;
  }

  async function openConnection(): Promise<void> {
    if (connection) return;
    const database = await openDatabase();
    try {
      await prepareDatabase(database);
    } catch (error) {
      // A failure to close must not replace `error`, which callers inspect.
      await Promise.allSettled([database.closeAsync()]);
      throw error;
    }
    connection = database;
  }

  /** Returns a method that queues `query` and runs it on the open connection. */
  function createMethod<Arguments extends unknown[], Result>(
    query: (database: SqlDatabase, ...queryArguments: Arguments) => Promise<Result>,
    runTask = runTransaction
  ): (...queryArguments: Arguments) => Promise<Result> {
    return (...queryArguments) =>
      enqueueTask(() => {
        const database = connection;
        if (!database) throw new Error(`${query.name} was called before open succeeded`);
        return runTask(database, () => query(database, ...queryArguments));
      });
  }

  return {
    open: () => enqueueTask(openConnection),
    listOutputs: createMethod(listOutputs),
    insertOutput: createMethod(insertOutput),
    insertOutputs: createMethod(insertOutputs),
    updateCopiedIndexes: createMethod(updateCopiedIndexes),
    deleteOutput: createMethod(deleteOutput, runTransactionAndVacuum),
    deleteAllOutputs: createMethod(deleteAllOutputs, runTransactionAndVacuum),
    getDraft: createMethod(getDraft),
    saveDraft: createMethod(saveDraft),
    getSettings: createMethod(getSettings),
    saveSettings: createMethod(saveSettings),
  };
}
