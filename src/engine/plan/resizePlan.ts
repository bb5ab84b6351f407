import { getPlanExcerpts, sumSizes } from './excerpts';
import type { Preferences } from './selection';
import type { Plan } from './types';

type PlanBuilder = (wordCount: number, preferences: Preferences) => Plan;

/** Output length over that of Repurpose. A plan outside `min` and `max` is built again. */
const LENGTH_RATIOS = {
  summarise: { target: 0.4, min: 0.33, max: 0.5 },
  expand: { target: 1.55, min: 1.3, max: 1.68 },
};
const TYPICAL_PHRASE_WORD_COUNT = 7;
const MIN_WORD_COUNT = 12;
const MAX_RETRY_COUNT = 2;
/** The hook, the setup and the takeaway. */
const FRAME_PART_COUNT = 3;
/** The longest sentence of a summary over the mean length of its parts, for each retry. */
const SENTENCE_LENGTH_RATIOS = [1.6, 1.2];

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

/** A recording's outline holds only its best excerpts. This one has all of the later text. */
function widenOutline(preferences: Preferences, { outline }: Plan): Preferences {
  const { analysis } = preferences;
  if (!analysis.isSpeech || outline.kind !== 'passages') return preferences;
  const start = outline.introduction[outline.introduction.length - 1]?.index ?? -1;
  const segments = [{ lead: null, units: analysis.units.slice(start + 1) }];
  return {
    ...preferences,
    analysis: { ...analysis, outlines: [{ ...outline, segments, ending: [] }] },
  };
}

/** The plan whose length is nearest to the ratio of `operation` to `basePlan`. */
export function resizePlan(
  basePlan: Plan,
  preferences: Preferences,
  operation: keyof typeof LENGTH_RATIOS,
  buildPlan: PlanBuilder
): Plan {
  const { target, min, max } = LENGTH_RATIOS[operation];
  const baseWordCount = estimateWordCount(basePlan);
  const getRatio = (plan: Plan): number => estimateWordCount(plan) / baseWordCount;
  const targetWordCount = Math.max(
    baseWordCount * target - TYPICAL_PHRASE_WORD_COUNT,
    MIN_WORD_COUNT
  );
  let wordCount = targetWordCount;
  let best = buildPlan(wordCount, preferences);
  for (let retry = 0; retry < MAX_RETRY_COUNT; retry += 1) {
    const ratio = getRatio(best);
    if ((ratio >= min && ratio <= max) || basePlan.isSourceShort) break;
    wordCount *= Math.sqrt(target / ratio);
    let adjusted = preferences;
    if (operation === 'expand' && ratio < min) adjusted = widenOutline(preferences, best);
    if (operation === 'summarise' && ratio > max) {
      const partWordCount = targetWordCount / (best.points.length + FRAME_PART_COUNT);
      adjusted = omitLongSentences(
        preferences,
        Math.max(MIN_WORD_COUNT, partWordCount) * SENTENCE_LENGTH_RATIOS[retry]
      );
    }
    const plan = buildPlan(wordCount, adjusted);
    const isBetter =
      Math.abs(getRatio(plan) - target) < Math.abs(ratio - target) &&
      !plan.isSourceShort &&
      plan.unmetOverrideIndexes.length <= best.unmetOverrideIndexes.length;
    if (isBetter) best = plan;
  }
  return best;
}
