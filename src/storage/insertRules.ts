import { MAX_OUTPUT_COUNT } from './types';
import type { BatchInsertResult, OutputListing, SavedOutput } from './types';

const IDENTITY_FIELDS = [
  'format',
  'operation',
  'tone',
  'variantIndex',
  'body',
  'sourceText',
] as const;

type OutputIdentity = Pick<SavedOutput, (typeof IDENTITY_FIELDS)[number]>;

export function isDuplicateOutput(left: OutputIdentity, right: OutputIdentity): boolean {
  return IDENTITY_FIELDS.every((field) => left[field] === right[field]);
}

/**
 * Returns the `candidates` that neither duplicate nor share an id with a stored output
 * or an earlier candidate. `unreadableIds` are stored too, and are never overwritten.
 */
export function selectNewOutputs(
  storedOutputs: readonly SavedOutput[],
  candidates: readonly SavedOutput[],
  unreadableIds: readonly string[] = []
): SavedOutput[] {
  const usedIds = new Set(unreadableIds);
  // Indexed by body, so that a large backup does not take quadratic time.
  const outputsByBody = new Map<string, SavedOutput[]>();
  const indexOutput = (output: SavedOutput): void => {
    usedIds.add(output.id);
    outputsByBody.set(output.body, [...(outputsByBody.get(output.body) ?? []), output]);
  };
  storedOutputs.forEach(indexOutput);

  const newOutputs: SavedOutput[] = [];
  for (const candidate of candidates) {
    const isDuplicate = outputsByBody
      .get(candidate.body)
      ?.some((output) => isDuplicateOutput(output, candidate));
    if (isDuplicate || usedIds.has(candidate.id)) continue;
    indexOutput(candidate);
    newOutputs.push(candidate);
  }
  return newOutputs;
}

/** Returns the result that `insertOutputs(candidates)` has on a library of `listing`. */
export function planBatchInsert(
  { outputs, unreadableIds }: OutputListing,
  candidates: readonly SavedOutput[]
): BatchInsertResult {
  const newOutputs = selectNewOutputs(outputs, candidates, unreadableIds);
  if (newOutputs.length === 0) return { status: 'duplicate', insertedOutputs: [] };
  if (outputs.length + unreadableIds.length + newOutputs.length > MAX_OUTPUT_COUNT) {
    return { status: 'capacity_exceeded', insertedOutputs: [] };
  }
  return { status: 'saved', insertedOutputs: newOutputs };
}
