import { z } from 'zod/v3';

import { parseJson } from '../parseJson';
import { savedOutputSchema, settingsSchema } from '../schemas';
import type { SavedOutput, Settings } from '../types';

export const MAX_BACKUP_BYTE_COUNT = 50 * 1024 * 1024;

const BACKUP_KIND = 'sixfold-backup';
const BACKUP_VERSION = 1;
const BYTE_ORDER_MARK = /^\uFEFF/;

export interface Backup {
  outputs: SavedOutput[];
  settings: Settings;
}

export type ParseBackupResult =
  { status: 'parsed'; backup: Backup } | { status: 'damaged' | 'foreign' | 'newer' };

const kindSchema = z.object({ kind: z.literal(BACKUP_KIND) });
const versionSchema = z.object({ version: z.number().int().positive() });
const backupSchema = z.object({
  outputs: z.array(savedOutputSchema),
  settings: settingsSchema,
});

export function serializeBackup(
  { outputs, settings }: Backup,
  exportedAt: string
): string {
  // `kind` is first, so that a truncated file is still identified as a backup.
  return JSON.stringify({
    kind: BACKUP_KIND,
    version: BACKUP_VERSION,
    exportedAt,
    settings,
    outputs,
  });
}

export function parseBackup(text: string): ParseBackupResult {
  const document = parseJson(text.replace(BYTE_ORDER_MARK, ''));
  if (document === undefined) {
    return { status: text.includes(`"${BACKUP_KIND}"`) ? 'damaged' : 'foreign' };
  }
  if (!kindSchema.safeParse(document).success) return { status: 'foreign' };

  const version = versionSchema.safeParse(document).data?.version;
  if (version === undefined) return { status: 'damaged' };
  if (version > BACKUP_VERSION) return { status: 'newer' };

  const backup = backupSchema.safeParse(document).data;
  return backup ? { status: 'parsed', backup } : { status: 'damaged' };
}
