import { getPlanExcerpts, sumSizes } from './excerpts';
import type { Preferences } from './selection';
import type { Plan } from './types';

type PlanBuilder = (wordCount: number, preferences: Preferences) => Plan;

/** Output length over that of Repurpose. A plan outside `min` and `max` is built again. */
const LENGTH_RATIOS = {
  summarise: { target: 0.4, min: 0.34, max: 0.5 },
  expand: { target: 1.55, min: 1.28, max: 1.68 },
};
const TYPICAL_PHRASE_WORD_COUNT = 7;
const MIN_WORD_COUNT = 12;
const MAX_RETRY_COUNT = 2;
const CORRECTION_EXPONENT = 0.7;
/** The hook, the setup and the takeaway. */
const FRAME_PART_COUNT = 3;
/** The longest sentence of a summary over the mean length of its parts, for each retry. */
const SENTENCE_LENGTH_RATIOS = [1.6, 1.2];

/** Added to the value of each sentence when a plan is too short, so that lower-ranked ones are used. */
const SHORTFALL_BONUS = 0.7;
const SUMMARY_VALUE_RATIO = 2;

/** The output has the tone's phrases beside the plan's words. */
function estimateWordCount(plan: Plan): number {
  return sumSizes(getPlanExcerpts(plan)).wordCount + TYPICAL_PHRASE_WORD_COUNT;
}

function omitLongSentences(preferences: Preferences, maxWordCount: number): Preferences {
  const { analysis, values, includedIndexes, hookIndex } = preferences;
  return {
    ...preferences,
    values: analysis.units.map(({ index, size, sentenceIndex }) =>
      size.wordCount <= maxWordCount ||
      sentenceIndex === hookIndex ||
      includedIndexes.has(sentenceIndex ?? -1)
        ? values[index]
        : 0
    ),
  };
}

/** A summary is the key sentences, even at the cost of more gaps between them. */
function favourKeySentences(preferences: Preferences): Preferences {
  return {
    ...preferences,
    values: preferences.values.map((value) => value * SUMMARY_VALUE_RATIO),
  };
}

function favourMoreSentences(preferences: Preferences): Preferences {
  return {
    ...preferences,
    values: preferences.values.map((value) => (value > 0 ? value + SHORTFALL_BONUS : 0)),
  };
}

/** The plan whose length is nearest to the ratio of `operation` to `basePlan`. */
export function resizePlan(
  basePlan: Plan,
  basePreferences: Preferences,
  operation: keyof typeof LENGTH_RATIOS,
  buildPlan: PlanBuilder
): Plan {
  const { target, min, max } = LENGTH_RATIOS[operation];
  const preferences =
    operation === 'summarise' ? favourKeySentences(basePreferences) : basePreferences;
  const baseWordCount = estimateWordCount(basePlan);
  const getRatio = (plan: Plan): number => estimateWordCount(plan) / baseWordCount;
  const targetWordCount = Math.max(
    baseWordCount * target - TYPICAL_PHRASE_WORD_COUNT,
    MIN_WORD_COUNT
  );
  let wordCount = targetWordCount;
  // A support stops where its sentences lose value, so a list always needs the bonus to grow.
  const needsBonus = operation === 'expand' && basePlan.outline.kind !== 'passages';
  let best = buildPlan(
    wordCount,
    needsBonus ? favourMoreSentences(preferences) : preferences
  );
  let lastRatio = getRatio(best);
  for (let retry = 0; retry < MAX_RETRY_COUNT; retry += 1) {
    const ratio = getRatio(best);
    if ((ratio >= min && ratio <= max) || basePlan.isSourceShort) break;
    wordCount *= (target / lastRatio) ** CORRECTION_EXPONENT;
    let adjusted = ratio < min ? favourMoreSentences(preferences) : preferences;
    if (operation === 'summarise' && ratio > max) {
      const partWordCount = targetWordCount / (best.points.length + FRAME_PART_COUNT);
      adjusted = omitLongSentences(
        preferences,
        Math.max(MIN_WORD_COUNT, partWordCount) * SENTENCE_LENGTH_RATIOS[retry]
      );
    }
    const plan = buildPlan(wordCount, adjusted);
    lastRatio = getRatio(plan);
    const isBetter =
      Math.abs(lastRatio - target) < Math.abs(ratio - target) &&
      !plan.isSourceShort &&
      plan.unmetOverrideIndexes.length <= best.unmetOverrideIndexes.length;
    if (isBetter) best = plan;
    // A longer target that gives a shorter plan has met the format's limits.
    else if (lastRatio <= ratio && ratio < min) break;
  }
  return best;
}
