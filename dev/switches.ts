import { z } from 'zod/v3';

import { MAX_OUTPUT_COUNT } from '@/storage';

export const STORAGE_METHOD_NAMES = [
  'open',
  'listOutputs',
  'insertOutput',
  'insertOutputs',
  'updateCopiedIndexes',
  'deleteOutput',
  'deleteAllOutputs',
  'getDraft',
  'saveDraft',
  'getSettings',
  'saveSettings',
] as const;

export const faultNamesSchema = z.array(
  z.enum([...STORAGE_METHOD_NAMES, 'clipboard', 'share', 'pdf', 'pickFile'])
);

export type FaultName = z.infer<typeof faultNamesSchema>[number];

export interface Seed {
  outputCount: number;
  hasFullSources: boolean;
}

export interface Switches {
  seed?: Seed;
  faultNames: FaultName[];
  storageDelayMs: number;
  incomingShareText?: string;
  fontScale?: number;
}

const countSchema = z.coerce.number().int().nonnegative();
const listSchema = z.string().transform((list) => list.split(',').filter(Boolean));

const querySchema = z.object({
  seed: countSchema.max(MAX_OUTPUT_COUNT).optional(),
  fullSources: z.enum(['0', '1']).optional(),
  fail: listSchema.pipe(faultNamesSchema).default(''),
  delay: countSchema.default(0),
  incomingShare: z.string().optional(),
  fontScale: z.coerce.number().positive().optional(),
});

/** Throws on an invalid value, so that a misspelt fault name is not ignored. */
export function parseSwitches(query: string): Switches {
  const { seed, fullSources, fail, delay, incomingShare, fontScale } = querySchema.parse(
    Object.fromEntries(new URLSearchParams(query))
  );
  return {
    seed:
      seed === undefined
        ? undefined
        : { outputCount: seed, hasFullSources: fullSources === '1' },
    faultNames: fail,
    storageDelayMs: delay,
    incomingShareText: incomingShare,
    fontScale,
  };
}
