import { isWithinLimit } from '../text/textLimit';
import { FILL_RATIO, getClosingLimit } from './budget';
import {
  createPoint,
  getSmallerLimit,
  limitWordCount,
  subtractSize,
  sumSizes,
} from './excerpts';
import { findExtract, type Extract } from './findExtract';
import { findClosings, findOpenings } from './findFrames';
import { narrowPool } from './narrowPool';
import { getLateStartCost } from './omissions';
import { packPoints } from './packPoints';
import { getForms, restoreConnectives } from './passages';
import { canFollowTitle } from './planOpening';
import { getFirstUnit } from './scores';
import { markUsed, type Selection } from './selection';
import { listUnits } from './selectOutline';
import type { Excerpt, FormatBudget, Passage, Plan } from './types';
import { getWeights } from './weights';

/** The cost of an English phrase in place of the opening or the closing of another language. */
const FOREIGN_ABSENCE_COST = 50;
const LENGTH_RATIOS = { min: 0.85, max: 1.08 };

const MIN_SENTENCE_LIMIT = 18;
const MAX_SHARE_RATIO = 1.5;
const MAX_RETRY_COUNT = 3;
const RETRY_RATIO = 0.9;
/** Under this closing rating, most takeaways are graded as a detail. */
const MIN_TAKEAWAY_RATING = 0.1;

function findProseExtract(
  selection: Selection,
  plan: Plan,
  budget: FormatBudget,
  hook: Passage | null,
  wordCount: number
): Extract | null {
  const pool = narrowPool(selection, listUnits(plan.outline), wordCount);
  const { pointLimit, bodyLimit, minPointCount, maxPointCount } = budget;
  const opensWithHook = !hook && budget.hookKind === 'sentence';
  // A few long sentences would use up a small budget before it has its required points.
  const sentenceWordCount = Math.max(
    MIN_SENTENCE_LIMIT,
    (MAX_SHARE_RATIO * wordCount) / (minPointCount + 2)
  );
  const stepOptions = { limit: limitWordCount(pointLimit, sentenceWordCount) };
  const openingLimit = getSmallerLimit(
    stepOptions.limit,
    opensWithHook ? budget.hookLimit : budget.setupLimit
  );
  const hasSetup = plan.setup.length > 0;
  const { isEnglish } = selection.analysis;
  const { absentOpening, absentClosing, shortfall } = getWeights(selection.analysis);
  return findExtract(selection.analysis, {
    openings: hasSetup
      ? []
      : findOpenings(selection, pool, { limit: openingLimit }, hook),
    steps: pool.flatMap((unit) => getForms(selection, unit, stepOptions)),
    closings: findClosings(selection, pool, { limit: getClosingLimit(budget) }),
    scoreBareStart: (step) =>
      -(isEnglish ? absentOpening : FOREIGN_ABSENCE_COST) -
      getLateStartCost(selection.analysis, getFirstUnit(step)),
    scoreBareEnd: () => -(isEnglish ? absentClosing : FOREIGN_ABSENCE_COST),
    bodyLimit: getSmallerLimit(bodyLimit, {
      wordCount: FILL_RATIO * (maxPointCount + 1) * pointLimit.wordCount,
      characterCount: FILL_RATIO * (maxPointCount + 1) * pointLimit.characterCount,
    }),
    minWordCount: LENGTH_RATIOS.min * wordCount,
    maxWordCount: LENGTH_RATIOS.max * wordCount,
    shortfallCost: shortfall,
    minStepCount: minPointCount + (opensWithHook && !budget.isSetupOptional ? 1 : 0),
  });
}

/** `extract` with a closing that concludes nothing as its last step, so that the tone's phrase closes. */
function demoteWeakClosing({ analysis }: Selection, extract: Extract): Extract {
  const { steps, closing } = extract;
  const isWeak =
    analysis.isEnglish &&
    !analysis.isSpeech &&
    closing?.excerpts.every(({ unit }) => unit.ratings.closing < MIN_TAKEAWAY_RATING);
  return closing && isWeak
    ? { ...extract, steps: [...steps, closing], closing: null }
    : extract;
}

/** The hook with the opening that belongs to it, and the excerpts that remain for the body. */
function divideExtract(
  { opening, steps }: Extract,
  hook: Passage | null,
  budget: FormatBudget
): [Excerpt[], Excerpt[]] {
  const hookExcerpts = hook?.excerpts ?? [];
  const openingExcerpts = opening?.excerpts ?? [];
  const stepExcerpts = steps.flatMap(({ excerpts }) => excerpts);
  const endsHook = opening && !opening.needsNext && budget.hookKind === 'sentence';
  if (endsHook && !hook)
    return [
      restoreConnectives(openingExcerpts, undefined, budget.hookLimit),
      stepExcerpts,
    ];
  const hasSpareStep =
    steps.length > budget.minPointCount - (budget.countsSetupAsPoint ? 1 : 0);
  return endsHook && hasSpareStep && canFollowTitle(hookExcerpts, openingExcerpts, budget)
    ? [[...hookExcerpts, ...openingExcerpts], stepExcerpts]
    : [hookExcerpts, [...openingExcerpts, ...stepExcerpts]];
}

/** Removes the setup from the start of `groups`: the first group, or as much of it as fits. */
function takeSetup(groups: Excerpt[][], budget: FormatBudget): Excerpt[] {
  const [first = []] = groups;
  if (groups.length > 1 && isWithinLimit(sumSizes(first), budget.setupLimit))
    return groups.shift() ?? [];
  if (first.length < 2 || budget.isSetupOptional) return [];
  const [setup] = packPoints(
    first,
    undefined,
    { ...budget, pointLimit: budget.setupLimit },
    { minCount: 2, maxCount: Infinity }
  );
  if (setup.length === first.length || !isWithinLimit(sumSizes(setup), budget.setupLimit))
    return [];
  return first.splice(0, setup.length);
}

/** Fills `plan`, in place, from one extract of a story, an argument or a recording. */
export function planProse(
  selection: Selection,
  plan: Plan,
  budget: FormatBudget,
  hook: Passage | null
): void {
  const setupCount = plan.setup.length > 0 ? 0 : 1;
  const counts = {
    minCount: budget.minPointCount + (budget.countsSetupAsPoint ? 0 : setupCount),
    maxCount: budget.maxPointCount + setupCount,
  };
  let wordCount = Math.max(
    1,
    subtractSize({ ...budget.bodyLimit, wordCount: budget.wordCount }, [
      ...plan.hook,
      ...plan.setup,
    ]).wordCount
  );
  for (let retryCount = 0; ; retryCount += 1) {
    const bestExtract = findProseExtract(selection, plan, budget, hook, wordCount);
    if (!bestExtract) return;
    const extract = demoteWeakClosing(selection, bestExtract);
    const [hookExcerpts, body] = divideExtract(extract, hook, budget);
    const groups = packPoints(body, hookExcerpts.at(-1), budget, counts);
    wordCount *= RETRY_RATIO;
    if (groups.length > counts.maxCount && retryCount < MAX_RETRY_COUNT) continue;

    const { closing } = extract;
    if (setupCount > 0) plan.setup = takeSetup(groups, budget);
    plan.hook = hookExcerpts;
    plan.points = groups.slice(0, budget.maxPointCount).map(createPoint);
    plan.takeaway = restoreConnectives(
      closing?.excerpts ?? [],
      body.at(-1),
      budget.takeawayLimit
    );
    markUsed(selection, [...hookExcerpts, ...body, ...plan.takeaway]);
    return;
  }
}
