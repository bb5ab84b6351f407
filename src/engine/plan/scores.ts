import { countSharedStems } from '../analyze/sharedStems';
import type { SourceAnalysis, Unit } from '../analyze/types';
import type { Selection } from './selection';
import type { Excerpt, Passage } from './types';
import { getWeights, type Weights } from './weights';

const COSTS = {
  clipping: 0.2,
  promise: 0.9,
  insideList: 0.6,
  afterFirstItem: 3,
  insideCountedList: 2,
  detachedItem: 0.8,
  detachedSubitem: 1.5,
  beforeReversal: 0.3,
  beforeCorrection: 0.7,
  insideAccount: 0.3,
  insideParagraph: 0.1,
  afterTopicSentence: 0.18,
};
/** A sentence of lower value lowers the score. */
const NEUTRAL_VALUE = 0.2;
const MAX_MISSING_COUNT = 2;
/** The rating of an opening or a closing that scores 0. */
export const NEUTRAL_RATING = 0.2;
const STRIKING_LIMITS = { wordCount: 13, index: 4, hookRating: 0.15 };
const MIN_RATING = 0.005;
const OPEN_QUESTION_RATING = 0.8;

const MAX_BARE_WORD_COUNT = 5;
const TYPICAL_WORD_COUNT = 16;
const REPETITION_RATIO = 0.7;
export const NEGATION_PATTERN = /\b(?:not|never)\b|n['’]t/i;
const CORRECTION_PATTERN =
  /^(?:It|They|That|You|We|I)(?:['’](?:s|re|m)| is| are| was| will)\b/;

export function getFirstUnit({ excerpts }: Passage): Unit {
  return excerpts[0].unit;
}

export function getLastUnit({ excerpts }: Passage): Unit {
  return excerpts[excerpts.length - 1].unit;
}

/** What `excerpt` adds to an output, whatever surrounds it. */
export function scoreExcerpt(
  { values, analysis }: Selection,
  { unit, size, isClipped }: Excerpt
): number {
  const { wordCount } = unit.size;
  const { importance, flaw, certainFlaw } = getWeights(analysis);
  const lengthFactor = Math.sqrt(wordCount / TYPICAL_WORD_COUNT);
  const worth = importance * (values[unit.index] - NEUTRAL_VALUE) * lengthFactor;
  return (
    (isClipped ? (worth * size.wordCount) / wordCount - COSTS.clipping : worth) -
    (flaw + certainFlaw * unit.ratings.flaw) *
      unit.ratings.flaw *
      (analysis.isSpeech ? lengthFactor ** 2 : 1) -
    (unit.promisedCount === null ? 0 : COSTS.promise)
  );
}

/** The cost of showing `unit` without the heading, the lead-in or the item that its list is under. */
export function getDetachedItemCost({ isListItem, parent, isImperative }: Unit): number {
  if (!isListItem || isImperative) return 0;
  return parent ? COSTS.detachedSubitem : COSTS.detachedItem;
}

/** The cost of showing `passage` without the text before it. */
export function getEntryCost(analysis: SourceAnalysis, passage: Passage): number {
  const unit = getFirstUnit(passage);
  return passage.needsPrevious
    ? Infinity
    : getWeights(analysis).context * unit.ratings.context + getDetachedItemCost(unit);
}

/** The first sentence of a paragraph, and the author's own account, lead up to a point that comes later. */
function getUnfinishedCost({
  isNarrative,
  isFirstPerson,
  isBlockStart,
  isListItem,
}: Unit): number {
  return (
    (isNarrative || isFirstPerson ? COSTS.insideAccount : COSTS.insideParagraph) +
    (isBlockStart && !isListItem ? COSTS.afterTopicSentence : 0)
  );
}

/** An item such as "Fail2Ban", which means little without the others of its list. */
function isBareItem({ isListItem, isFragment, size }: Unit): boolean {
  return isListItem && isFragment && size.wordCount <= MAX_BARE_WORD_COUNT;
}

/** The cost of omitting the items after `unit`, of a list that a lead-in has announced. */
function getListExitCost({ units }: SourceAnalysis, unit: Unit): number {
  const { parent, index, blockIndex } = unit;
  if (isBareItem(unit) && isBareItem(units[index + 1]) && !units[index - 1]?.isListItem)
    return COSTS.afterFirstItem;
  if (!parent) return 0;
  let nextIndex = index + 1;
  while (units[nextIndex]?.blockIndex === blockIndex) nextIndex += 1;
  if (units[nextIndex]?.parent !== parent) return 0;
  if (parent.hasNumber) return COSTS.insideCountedList;
  const isFirstItem = blockIndex === parent.blockIndex + 1;
  return isFirstItem && parent.needsNext ? COSTS.afterFirstItem : COSTS.insideList;
}

/** The cost of showing `passage` without the text after it. */
export function getExitCost(analysis: SourceAnalysis, passage: Passage): number {
  if (passage.needsNext) return Infinity;
  const unit = getLastUnit(passage);
  const next = analysis.units[unit.index + 1];
  if (unit.kind !== 'sentence' || !next) return 0;

  // "It isn't X." before "It's Y." says only half, and so does "Don't X." before "Do Y."
  const isCorrected =
    CORRECTION_PATTERN.test(next.text) ||
    (unit.isImperative && next.isImperative && !next.isBlockStart);
  const isDenial = isCorrected && NEGATION_PATTERN.test(unit.text);
  return (
    getWeights(analysis).sequel *
      Math.max(
        unit.ratings.sequel,
        unit.isQuestion && !unit.isBlockEnd ? OPEN_QUESTION_RATING : 0
      ) +
    getListExitCost(analysis, unit) +
    (unit.isBlockEnd ? 0 : getUnfinishedCost(unit)) +
    (isDenial ? COSTS.beforeCorrection : 0) +
    (next.isReversal ? COSTS.beforeReversal : 0)
  );
}

export function isContinuation(
  previous: Passage,
  next: Pick<Passage, 'start' | 'needsPrevious'>
): boolean {
  return previous.end === next.start && !(previous.isClipped && next.needsPrevious);
}

/**
 * The cost of what `unit` refers to, for a reader who has seen the units before
 * `introductionEnd` and those from `runStart` on.
 */
export function getReferenceCost(
  weights: Weights,
  unit: Unit,
  introductionEnd: number,
  runStart: number
): number {
  if (runStart <= 0) return 0;
  let missingCount = 0;
  const { references } = unit;
  for (
    let position = 0;
    position < references.length && missingCount < MAX_MISSING_COUNT;
    position += 1
  ) {
    const { firstIndex, lastIndex } = references[position];
    if (firstIndex >= introductionEnd && lastIndex < runStart) missingCount += 1;
  }
  return (
    weights.missingReference * missingCount +
    (weights.distantContext * unit.ratings.distantContext) /
      Math.max(1, unit.index - runStart)
  );
}

/** The score of an opening or a closing with this `rating`. */
export function scoreFrame(
  analysis: SourceAnalysis,
  role: 'opening' | 'closing',
  rating: number
): number {
  return getWeights(analysis)[role] * Math.log((rating + MIN_RATING) / NEUTRAL_RATING);
}

/** True for a short early sentence with a loss and a contrast: "We sold out and still lost money." */
export function isStriking({ excerpts: [{ unit, isClipped }] }: Passage): boolean {
  const { cues, size, index, ratings, dependency } = unit;
  return (
    cues.has('contrast') &&
    cues.has('problem') &&
    !isClipped &&
    dependency === 0 &&
    size.wordCount <= STRIKING_LIMITS.wordCount &&
    index <= STRIKING_LIMITS.index &&
    ratings.hook >= STRIKING_LIMITS.hookRating
  );
}

/** True when `unit` says little that `earlier` has not. */
export function isRestatement(unit: Unit, earlier: Unit): boolean {
  if (earlier.key.includes(unit.key)) return true;
  if (earlier.stems.length < 2) return false;
  if (earlier.isQuestion && unit.key.includes(earlier.key)) return true;
  const sharedCount = countSharedStems(unit, earlier.stems);
  const opensAlike = unit.tokens[0]?.word === earlier.tokens[0]?.word;
  return (
    sharedCount >=
    REPETITION_RATIO * Math.max(earlier.stems.length, opensAlike ? 0 : unit.stems.length)
  );
}
