import { toProbability } from '../analyze/rating/toProbability';
import type { Unit } from '../analyze/types';

/**
 * A logistic regression of whether a reader notices a gap. docs/engine.md gives its method.
 * Each term is in log-odds.
 */
const TERMS = {
  intercept: -1.75,
  /** By the logarithm of the distance across the gap, in units. */
  distance: 0.65,
  /** By the log-odds of the context rating of the sentence after the gap. */
  context: 0.33,
  /** For each keyword of that sentence that the reader has met, and more if directly before it. */
  knownKeyword: -0.34,
  adjacentKeyword: -0.18,
  /** For a change from an account of events to a statement, or back. */
  tenseChange: 0.4,
  midParagraph: 0.2,
};
const MAX_KEYWORD_COUNTS = { known: 3, adjacent: 2 };

function countBits(mask: number, maxCount: number): number {
  let count = 0;
  for (let rest = mask; rest !== 0 && count < maxCount; rest &= rest - 1) count += 1;
  return count;
}

/**
 * The probability that `next` reads as a jump when it directly follows `previous`, for a reader
 * who has met the keywords in `knownMask`. See `Unit.keywordMask`.
 */
export function getJumpRisk(previous: Unit, next: Unit, knownMask: number): number {
  const { keywordMask, ratings } = next;
  const logOdds =
    TERMS.intercept +
    TERMS.distance * Math.log(Math.max(1, next.index - previous.index)) +
    TERMS.context * Math.log(ratings.context / (1 - ratings.context)) +
    TERMS.knownKeyword * countBits(keywordMask & knownMask, MAX_KEYWORD_COUNTS.known) +
    TERMS.adjacentKeyword *
      countBits(keywordMask & previous.keywordMask, MAX_KEYWORD_COUNTS.adjacent) +
    (previous.isNarrative === next.isNarrative ? 0 : TERMS.tenseChange) +
    (next.isBlockStart ? 0 : TERMS.midParagraph);
  return toProbability(logOdds);
}
