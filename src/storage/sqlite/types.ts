export type SqlValue = string | number | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that works on a phone and in a browser. */
export interface SqlDatabase {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, parameters: SqlValue[]): Promise<unknown>;
  getFirstAsync<Row>(source: string, parameters: SqlValue[]): Promise<Row | null>;
  getAllAsync<Row>(source: string, parameters: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
  closeAsync(): Promise<void>;
}
