import type { Unit } from '../analyze/types';
import { countMissingReferences, MIN_QUALITY, type Selection } from './selection';

const WEIGHTS = {
  continuesPrevious: 0.28,
  startsBlock: 0.1,
  missingReference: 0.13,
  /** "This" under a heading may mean the heading or the text before it. */
  refersToHeading: 1.1,
  lowQuality: 0.3,
  endsBlock: 0.05,
  endsBeforeReversal: 0.35,
  endsBeforeCompletion: 0.12,
  /** "That changed in May." opens a paragraph and promises the rest of it. */
  endsOnTransition: 0.3,
  /** "It is tempting to…" states the view that the author goes on to reject. */
  endsOnConcession: 0.4,
  endsWithQuestion: 0.6,
  endsInsideList: 0.3,
  tooShort: 0.45,
  tooLong: 0.38,
};
/** Under a heading, these can only mean the heading's own tip. */
const NAMES_HEADING_PATTERN = /\bthis (?:one|tip|rule|step|habit|lesson)\b/i;
const QUESTION_END_PATTERN = /[?？]["”]?$/;
const REPETITION_PENALTY = 0.5;
const OPENING_TOKEN_COUNT = 4;
const REPETITION_RATIO = 0.7;
const MAX_COUNTED_REFERENCES = 4;

export function repeats(unit: Unit, earlier: Unit): boolean {
  if (earlier.stems.length < 2) return earlier.key.includes(unit.key);
  const sharedCount = earlier.stems.filter((stem) => unit.stems.includes(stem)).length;
  const opensIdentically =
    earlier.kind === 'heading' &&
    earlier.tokens.length >= OPENING_TOKEN_COUNT &&
    earlier.tokens
      .slice(0, OPENING_TOKEN_COUNT)
      .every(({ word }, index) => unit.tokens[index]?.word === word);
  const quotesQuestion = earlier.isQuestion && unit.key.includes(earlier.key);
  if (opensIdentically || quotesQuestion) return true;
  const opensAlike = unit.tokens[0]?.word === earlier.tokens[0]?.word;
  const stemCount = opensAlike
    ? earlier.stems.length
    : Math.max(earlier.stems.length, unit.stems.length);
  return sharedCount >= REPETITION_RATIO * stemCount || earlier.key.includes(unit.key);
}

/** The penalty for a `unit` that restates the unit before it or another selected unit. */
export function getRepetitionPenalty(
  selection: Selection,
  unit: Unit,
  previous?: Unit
): number {
  if (previous && repeats(unit, previous)) return REPETITION_PENALTY;
  const hasNewStem = unit.stems.some((stem) => !selection.usedStems.has(stem));
  return !hasNewStem && selection.usedUnits.some((earlier) => repeats(unit, earlier))
    ? REPETITION_PENALTY
    : 0;
}

/** How clear `unit` is to a reader who has seen only the output so far. */
export function getClarity(selection: Selection, unit: Unit): number {
  const missingCount = Math.min(
    MAX_COUNTED_REFERENCES,
    countMissingReferences(selection, unit)
  );
  return -unit.contextRisk - WEIGHTS.missingReference * missingCount;
}

/** The merit of opening a passage with `unit`, after `previous` in the output. */
export function getStartScore(
  selection: Selection,
  unit: Unit,
  previous: Unit | undefined,
  isContinuation: boolean
): number {
  if (unit.quality < MIN_QUALITY) return getClarity(selection, unit) - WEIGHTS.lowQuality;
  if (!isContinuation)
    return (unit.isBlockStart ? WEIGHTS.startsBlock : 0) + getClarity(selection, unit);
  const refersToHeading =
    previous?.kind === 'heading' &&
    unit.dependency === 1 &&
    unit.index > 1 &&
    !NAMES_HEADING_PATTERN.test(unit.text);
  return WEIGHTS.continuesPrevious - (refersToHeading ? WEIGHTS.refersToHeading : 0);
}

/** The merit of closing a passage with `unit`. `lengthRatio` is its length over the target. */
export function getEndScore(
  unit: Unit,
  next: Unit | undefined,
  lengthRatio: number
): number {
  const isInsideList =
    unit.isListItem &&
    next?.isListItem &&
    (unit.needsPrevious || (unit.isBlockStart && unit.size.wordCount < 8));
  const isIncomplete =
    !unit.isBlockEnd && next?.needsPrevious && next.size.wordCount < 12;
  return (
    (lengthRatio < 1 ? WEIGHTS.tooShort : -WEIGHTS.tooLong) * (lengthRatio - 1) +
    (unit.isBlockEnd ? WEIGHTS.endsBlock : 0) -
    (next?.isReversal ? WEIGHTS.endsBeforeReversal : 0) -
    (isIncomplete ? WEIGHTS.endsBeforeCompletion : 0) -
    (unit.isBlockStart && !unit.isBlockEnd && unit.needsPrevious
      ? WEIGHTS.endsOnTransition
      : 0) -
    (QUESTION_END_PATTERN.test(unit.text) ? WEIGHTS.endsWithQuestion : 0) -
    (unit.cues.has('concession') && !unit.cues.has('contrast')
      ? WEIGHTS.endsOnConcession
      : 0) -
    (isInsideList ? WEIGHTS.endsInsideList : 0)
  );
}
