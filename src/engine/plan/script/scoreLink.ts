import type { Unit } from '../../analyze/types';
import { getFirstUnit, getLastUnit, type Passage } from './passages';

const WEIGHTS = {
  continuation: 0.45,
  paragraphStart: 0.12,
  sharedStem: 0.07,
  missingReference: 0.14,
  weakDependency: 0.3,
  skipsEvents: 0.3,
  movesBack: 0.3,
  paragraphEnd: 0.08,
  unansweredQuestion: 0.5,
  endsBeforeReversal: 0.35,
  endsOnTransition: 0.3,
  cutsList: 0.8,
  repetition: 0.6,
};
const FULL_CONTINUATION_WORD_COUNT = 18;
const MAX_COUNTED_STEMS = 3;
const REPETITION_RATIO = 0.7;
export const NEGATION_PATTERN = /\b(?:not|never)\b|n['’]t/i;
const CORRECTION_PATTERN =
  /^(?:It|They|That|You|We|I)(?:['’](?:s|re|m)| is| are| was| will)\b/;

export function collectStems(passages: Passage[]): Set<string> {
  const stems = new Set<string>();
  for (const { excerpts } of passages)
    for (const { unit } of excerpts) for (const stem of unit.stems) stems.add(stem);
  return stems;
}

function countKnown(stems: string[], knownStems: Set<string>): number {
  let count = 0;
  for (const stem of stems) if (knownStems.has(stem)) count += 1;
  return count;
}

/** How clear `passage` is to a viewer who has heard only `knownStems`. */
export function scoreEntry(passage: Passage, knownStems: Set<string>): number {
  if (passage.needsPrevious) return -Infinity;
  const { referenceStems, isBlockStart, contextRisk, dependency, isEnumerated } =
    getFirstUnit(passage);
  const missingCount = referenceStems.length - countKnown(referenceStems, knownStems);
  return (
    (isBlockStart ? WEIGHTS.paragraphStart : 0) -
    contextRisk -
    (dependency > 0.2 || isEnumerated ? WEIGHTS.weakDependency : 0) -
    WEIGHTS.missingReference * Math.min(MAX_COUNTED_STEMS, missingCount)
  );
}

/** True for "It isn't X." before "It's Y.", which alone says only half. */
export function isDenial(passage: Passage, units: Unit[]): boolean {
  return (
    CORRECTION_PATTERN.test(units[passage.end]?.text ?? '') &&
    passage.excerpts.slice(-2).some(({ text }) => NEGATION_PATTERN.test(text))
  );
}

/** How complete `passage` is without the text that follows it in `units`. */
export function scoreExit(passage: Passage, units: Unit[]): number {
  if (passage.needsNext) return -Infinity;
  const unit = getLastUnit(passage);
  if (unit.kind !== 'sentence') return 0;
  const cutsList =
    unit.isListItem &&
    units[unit.index + 1]?.isListItem &&
    passage.excerpts.some(
      (excerpt) => !excerpt.unit.isListItem && excerpt.unit.needsNext
    );
  const isTransition = unit.isBlockStart && !unit.isBlockEnd && unit.needsPrevious;
  return (
    (unit.isBlockEnd ? WEIGHTS.paragraphEnd : 0) -
    (cutsList || unit.promisedCount !== null ? WEIGHTS.cutsList : 0) -
    (unit.isQuestion ? WEIGHTS.unansweredQuestion : 0) -
    (units[unit.index + 1]?.isReversal || isDenial(passage, units)
      ? WEIGHTS.endsBeforeReversal
      : 0) -
    (isTransition || unit.isEnumerated ? WEIGHTS.endsOnTransition : 0)
  );
}

export function isContinuation(previous: Passage, next: Passage): boolean {
  return previous.end === next.start && !(previous.isClipped && next.needsPrevious);
}

/** How well `next` follows `previous`. -Infinity when either would lack the text it needs. */
export function scoreLink(
  previous: Passage,
  next: Passage,
  knownStems: Set<string>,
  units: Unit[]
): number {
  if (isContinuation(previous, next)) {
    const lengthRatio = Math.min(1, next.size.wordCount / FULL_CONTINUATION_WORD_COUNT);
    const startsWithFragment = next.needsPrevious && getFirstUnit(next).isFragment;
    return (
      WEIGHTS.continuation * lengthRatio * (previous.isClipped ? 0.5 : 1) -
      (startsWithFragment ? WEIGHTS.weakDependency : 0)
    );
  }
  if (previous.needsNext || next.needsPrevious) return -Infinity;
  const unit = getFirstUnit(next);
  const sharedCount = countKnown(unit.stems, knownStems);
  const movesBack = next.start < previous.start && unit.kind !== 'title';
  const repeats = sharedCount >= 2 && sharedCount >= REPETITION_RATIO * unit.stems.length;
  return (
    scoreExit(previous, units) +
    scoreEntry(next, knownStems) +
    WEIGHTS.sharedStem * Math.min(MAX_COUNTED_STEMS, sharedCount) -
    (repeats ? WEIGHTS.repetition : 0) -
    (unit.isNarrative ? WEIGHTS.skipsEvents : 0) -
    (movesBack ? WEIGHTS.movesBack * (unit.isNarrative ? 2 : 1) : 0)
  );
}
