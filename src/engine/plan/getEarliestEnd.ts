import type { Unit } from '../analyze/types';

const MAX_ENUMERATION_LENGTH = 12;
const ORDINAL_OPENING_PATTERNS: Partial<Record<number, RegExp>> = {
  2: /^(?:and |the )?second/i,
  3: /^(?:and |the )?third/i,
};
const MAX_TERSE_WORD_COUNT = 7;

/** After "There are two ways.", the sentence that opens with "Second" or "The second". */
function findLastEnumerated(
  { index, promisedCount }: Unit,
  units: Unit[]
): Unit | undefined {
  const pattern = ORDINAL_OPENING_PATTERNS[promisedCount ?? 0];
  return (
    pattern &&
    units
      .slice(index + 1, index + MAX_ENUMERATION_LENGTH)
      .find(({ text }) => pattern.test(text))
  );
}

/** A lead-in is followed by at least two of its items, by all that it promises, and by every terse one. */
export function getEarliestEnd(unit: Unit, units: Unit[]): number {
  const next = units[unit.index + 1];
  const hasAnswer = unit.isQuestion && next?.kind === 'sentence' && !unit.isBlockEnd;
  if (!unit.needsNext)
    return findLastEnumerated(unit, units)?.index ?? unit.index + (hasAnswer ? 1 : 0);
  const isItem = (item: Unit | undefined): boolean =>
    item !== undefined && item.kind !== 'heading' && (item.isListItem || item.isFragment);
  let remainingCount =
    unit.kind === 'sentence' && isItem(next) ? (unit.promisedCount ?? 2) - 1 : 0;
  let end = unit.index + 1;
  for (let index = end + 1; isItem(units[index]); index += 1) {
    const isTerse =
      units[index].size.wordCount <= MAX_TERSE_WORD_COUNT && units[index].isListItem;
    if (remainingCount <= 0 && !(isTerse && unit.kind === 'sentence')) break;
    if (!units[index].isBlockStart) continue;
    end = index;
    remainingCount -= 1;
  }
  return Math.max(end, unit.index + (unit.promisedCount ?? 1));
}
