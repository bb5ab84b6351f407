import initSqlJs from 'sql.js';

import { createSqliteStorage } from '@/storage';
import type { SqlDatabase } from '@/storage/sqlite/types';

const sqlJsModule = initSqlJs();

/** A database file on sql.js, opened through the expo-sqlite methods that storage uses. */
export async function createSqlJsFile(initialBytes?: Uint8Array) {
  const { Database } = await sqlJsModule;
  // sql.js writes to the array that it is given, so it receives a copy.
  const database = new Database(initialBytes && Uint8Array.from(initialBytes));
  let statementCountUntilFailure = Infinity;
  let failedStatement: string | null = null;

  async function runStatement<Result>(source: string, execute: () => Result) {
    statementCountUntilFailure -= 1;
    if (statementCountUntilFailure !== -1) return execute();
    failedStatement = source;
    throw new Error(`Injected failure: source=${source}`);
  }

  function selectRows(source, parameters = []) {
    const statement = database.prepare(source, parameters);
    try {
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  const connection: SqlDatabase = {
    execAsync: (source) => runStatement(source, () => void database.exec(source)),
    runAsync: (source, parameters) =>
      runStatement(source, () => selectRows(source, parameters)),
    getAllAsync: (source, parameters) =>
      runStatement(source, () => selectRows(source, parameters)),
    getFirstAsync: (source, parameters) =>
      runStatement(source, () => selectRows(source, parameters)[0] ?? null),
    async withTransactionAsync(task) {
      try {
        await connection.execAsync('BEGIN');
        await task();
        await connection.execAsync('COMMIT');
      } catch (error) {
        await connection.execAsync('ROLLBACK');
        throw error;
      }
    },
    closeAsync: async () => {},
  };

  const createStorage = () => createSqliteStorage(async () => connection);

  return {
    connection,
    selectRows,
    createStorage,
    async openStorage() {
      const storage = createStorage();
      await storage.open();
      return storage;
    },
    /** sql.js reopens the file to export it, which resets every pragma, as a restart does. */
    exportBytes: () => Buffer.from(database.export()),
    /** Fails the statement at `statementIndex`, counted from the next one. */
    failStatement(statementIndex: number) {
      statementCountUntilFailure = statementIndex;
    },
    getFailedStatement: () => failedStatement,
  };
}

export async function readAllRecords(storage) {
  return {
    ...(await storage.listOutputs()),
    draft: await storage.getDraft(),
    settings: await storage.getSettings(),
  };
}
