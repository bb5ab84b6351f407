export { MAX_BACKUP_BYTE_COUNT, parseBackup, serializeBackup } from './backup/backupFile';
export type { Backup, ParseBackupResult } from './backup/backupFile';
export { isDuplicateOutput, planBatchInsert, selectNewOutputs } from './insertRules';
export { DEFAULT_SETTINGS } from './schemas';
export { createSqliteStorage } from './sqlite/createSqliteStorage';
export { DatabaseVersionError } from './sqlite/migrations';
export * from './types';
