import { sumWords } from '../analyze/outline/segments';
import type { Outline } from '../analyze/types';
import type { Operation } from '../types';
import { applyInclusions } from './applyInclusions';
import { completePlan } from './completePlan';
import { getPlanExcerpts, sumSizes } from './excerpts';
import { extendPlan } from './extendPlan';
import { planOpening } from './planOpening';
import { isSelfSufficient, planPoints, selectSegments } from './planPoints';
import { planTakeaway } from './planTakeaway';
import { createSelection, type Preferences } from './selection';
import type { FormatBudget, Plan, Point } from './types';

const LENGTH_RATIOS = { summarise: 0.38, expand: 1.55 };
/** Repurpose leaves part of a source unused, so that Expand has sentences to add. */
const MAX_SOURCE_RATIO = 0.62;
const MIN_REDUCED_WORD_COUNT = 135;
const TYPICAL_HOOK_WORD_COUNT = 10;
const MIN_POINT_WORD_COUNT = 12;
/** Every third variant uses the source's next outline, when it has one. */
const OUTLINE_INTERVAL = 3;

function scaleBudget(budget: FormatBudget, wordCount: number): FormatBudget {
  const ratio = wordCount / budget.wordCount;
  return {
    ...budget,
    wordCount,
    setupWordCount: Math.min(
      budget.setupLimit.wordCount,
      budget.setupWordCount * ratio ** 0.8
    ),
    pointWordCount: Math.max(
      MIN_POINT_WORD_COUNT,
      budget.pointWordCount * Math.sqrt(ratio)
    ),
    takeawayWordCount: budget.takeawayWordCount * ratio,
  };
}

/** An author's list keeps all of its items where their leads fit `wordCount`. */
function getPointCount(
  outline: Outline,
  budget: FormatBudget,
  wordCount: number
): number {
  const { segments, kind } = outline;
  let count = Math.round(wordCount / budget.pointWordCount);
  if (kind === 'list') {
    const minWordCount = segments.reduce(
      (sum, { lead }) =>
        sum +
        (lead?.size.wordCount ?? 0) +
        (isSelfSufficient(lead) ? 0 : MIN_POINT_WORD_COUNT + 2),
      0
    );
    count = Math.floor(
      (Math.min(wordCount * 1.15, budget.bodyLimit.wordCount) * segments.length) /
        minWordCount
    );
  } else if (
    kind === 'sections' &&
    count === segments.length - 1 &&
    budget.hookKind !== 'spoken'
  ) {
    count = segments.length;
  }
  return Math.max(
    budget.minPointCount,
    Math.min(count, kind === 'list' ? budget.maxListedCount : budget.maxPointCount)
  );
}

function selectOutline({
  analysis: { outlines, isSpeech },
  variantIndex,
}: Preferences): Outline {
  const rotation = isSpeech ? variantIndex : Math.floor(variantIndex / OUTLINE_INTERVAL);
  return outlines[rotation % outlines.length];
}

function buildPlan(
  preferences: Preferences,
  budget: FormatBudget,
  operation: Operation
): Plan {
  const selection = createSelection(preferences);
  const outline = selectOutline(preferences);
  const frameWordCount =
    TYPICAL_HOOK_WORD_COUNT +
    budget.setupWordCount +
    Math.max(budget.takeawayWordCount, TYPICAL_HOOK_WORD_COUNT);
  const segments = selectSegments(
    selection,
    outline,
    getPointCount(outline, budget, budget.wordCount - frameWordCount)
  );
  const listedCount = outline.kind === 'passages' ? 0 : segments.length;
  const hookRotation = preferences.variantIndex + (operation === 'rewrite' ? 1 : 0);
  const { hook, setup } = planOpening(
    selection,
    outline,
    budget,
    listedCount,
    hookRotation
  );
  const takeaway = planTakeaway(selection, outline, budget);
  const needsClosing = budget.hookKind === 'spoken' && !preferences.analysis.isEnglish;
  const endings = needsClosing
    ? [planTakeaway(selection, outline, budget), takeaway].filter(
        (ending) => ending.length > 0
      )
    : [takeaway];

  const bodyWordCount = Math.min(
    budget.bodyLimit.wordCount,
    budget.wordCount - sumSizes([...hook, ...setup, ...endings.flat()]).wordCount
  );
  const plan: Plan = {
    outline,
    hook,
    setup,
    points: planPoints(selection, outline, segments, budget, bodyWordCount),
    takeaway: endings[0] ?? [],
    closing: endings[1] ?? [],
    isSourceShort: false,
    unmetOverrideIndexes: [],
  };
  completePlan(selection, plan, budget);
  extendPlan(selection, plan, budget, outline.kind !== 'list' || operation === 'expand');
  applyInclusions(selection, plan, budget);
  plan.isSourceShort = plan.points.length < budget.minPointCount;
  return plan;
}

/** Leads with the strongest of the later points. Steps and stories keep their order. */
function reorderPoints(plan: Plan, { values }: Preferences): Point[] {
  const { points, outline } = plan;
  const isMovable = points.every(
    ({ lead, support, pool }) =>
      pool.length + (lead ? 1 : 0) > 0 && (lead ?? !support[0].unit.needsPrevious)
  );
  if (outline.isSequential || !isMovable || points.length < 2) return points;
  const getStrength = ({ lead, support }: Point): number => {
    const { unit } = lead ?? support[0];
    return values[unit.index] - unit.dependency - 0.2 * unit.referenceStems.length;
  };
  if (points.every(({ isListed }) => isListed)) {
    const ranked = [...points].sort(
      (left, right) => getStrength(right) - getStrength(left)
    );
    return ranked[0] === points[0] ? [...ranked.slice(1), ranked[0]] : ranked;
  }
  const strongest = points
    .slice(1)
    .reduce((best, point) => (getStrength(point) > getStrength(best) ? point : best));
  return [strongest, ...points.filter((point) => point !== strongest)];
}

/** Selects a hook, a setup, points and a takeaway for one format and operation. */
export function createPlan(
  preferences: Preferences,
  formatBudget: FormatBudget,
  operation: Operation
): Plan {
  const usableWordCount = sumWords(
    preferences.analysis.units.filter(({ quality }) => quality > 0.4)
  );
  const wordCount = Math.min(
    formatBudget.wordCount,
    Math.max(MIN_REDUCED_WORD_COUNT, usableWordCount * MAX_SOURCE_RATIO)
  );
  const budget = scaleBudget(formatBudget, wordCount);
  const plan = buildPlan(
    preferences,
    budget,
    operation === 'rewrite' ? operation : 'repurpose'
  );
  if (operation === 'repurpose') return plan;
  if (operation === 'rewrite')
    return { ...plan, points: reorderPoints(plan, preferences) };
  const targetWordCount =
    sumSizes(getPlanExcerpts(plan)).wordCount * LENGTH_RATIOS[operation];
  return buildPlan(
    preferences,
    scaleBudget(formatBudget, Math.max(targetWordCount, 1)),
    operation
  );
}
