import { isWithinLimit } from '../text/textLimit';
import { createExcerpt, measureHook } from './excerpts';
import { createPassage, joinPassages } from './passages';
import type { Selection } from './selection';
import type { FormatBudget, Passage } from './types';

/** The user's hook. Null when there is none or it exceeds `requiredHookLimit`. */
export function findRequiredHook(
  { analysis, hookIndex }: Selection,
  { requiredHookLimit }: FormatBudget
): Passage | null {
  const excerpts = analysis.units
    .filter(({ sentenceIndex }) => sentenceIndex === hookIndex)
    .map((unit) => createExcerpt(unit, unit.text, true));
  return excerpts.length > 0 && isWithinLimit(measureHook(excerpts), requiredHookLimit)
    ? excerpts.map((excerpt) => createPassage(excerpt)).reduce(joinPassages)
    : null;
}
