import { sumWords } from '../analyze/outline/segments';
import type { Outline } from '../analyze/types';
import type { Operation } from '../types';
import { applyInclusions } from './applyInclusions';
import { completePlan, countMissingPoints } from './completePlan';
import { sumSizes } from './excerpts';
import { extendPlan } from './extendPlan';
import { planOpening } from './planOpening';
import { planPoints } from './planPoints';
import { planProse } from './planProse';
import { planTakeaway } from './planTakeaway';
import { reorderPoints } from './reorderPoints';
import { resizePlan } from './resizePlan';
import { createSelection, type Preferences } from './selection';
import { selectOutline } from './selectOutline';
import { selectSegments } from './selectSegments';
import { trimPlan } from './trimPlan';
import type { FormatBudget, Plan } from './types';

/** Repurpose leaves part of a source unused, so that Expand has sentences to add. */
const MAX_SOURCE_RATIO = 0.62;
/** A short source is used almost whole, since every gap in it shows. */
const SHORT_SOURCE_RATIO = 0.9;
const SHORT_SOURCE_WORD_COUNT = 300;
const MIN_USABLE_QUALITY = 0.55;
const MAX_SHORT_SOURCE_WORD_COUNT = 600;
const MIN_WORD_COUNTS = { shortSource: 100, longSource: 160 };
const TYPICAL_HOOK_WORD_COUNT = 10;
const MIN_POINT_WORD_COUNT = 12;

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
    takeawayWordCount: budget.takeawayWordCount * ratio ** 0.6,
  };
}

/** The number of the source's words that Repurpose may use. */
function getAvailableWordCount({ analysis: { units } }: Preferences): number {
  const usableWordCount = sumWords(
    units.filter(({ quality }) => quality > MIN_USABLE_QUALITY)
  );
  const isShort = sumWords(units) <= MAX_SHORT_SOURCE_WORD_COUNT;
  return Math.max(
    isShort ? MIN_WORD_COUNTS.shortSource : MIN_WORD_COUNTS.longSource,
    isShort ? Math.min(usableWordCount * SHORT_SOURCE_RATIO, SHORT_SOURCE_WORD_COUNT) : 0,
    usableWordCount * MAX_SOURCE_RATIO
  );
}

function toProse(outline: Outline): Outline {
  const segments = outline.segments.map(({ units }) => ({ lead: null, units }));
  return { ...outline, kind: 'passages', segments };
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
    budget,
    budget.wordCount - frameWordCount
  );
  const listedCount = segments.filter(({ lead }) => lead).length;
  const hookRotation = preferences.variantIndex + (operation === 'rewrite' ? 1 : 0);
  const { hook, setup } = planOpening(
    selection,
    outline,
    budget,
    listedCount,
    hookRotation
  );
  const takeaway = planTakeaway(
    selection,
    segments.length > 0 ? outline : toProse(outline),
    budget
  );
  const bodyWordCount = Math.min(
    budget.bodyLimit.wordCount,
    budget.wordCount - sumSizes([...hook, ...setup, ...takeaway]).wordCount
  );
  const plan: Plan = {
    outline,
    hook,
    setup: segments.length > budget.maxListedCount ? [] : setup,
    points: [],
    takeaway,
    closing: [],
    isSourceShort: false,
    unmetOverrideIndexes: [],
  };
  if (segments.length > 0) planPoints(selection, plan, segments, budget, bodyWordCount);
  else planProse(selection, plan, budget, bodyWordCount);
  completePlan(selection, plan, budget);
  extendPlan(selection, plan, budget, operation === 'expand');
  if (operation === 'summarise' || operation === 'expand')
    trimPlan(plan, budget, preferences.analysis.isEnglish);
  applyInclusions(selection, plan, budget);
  plan.isSourceShort = countMissingPoints(plan, budget) > 0;
  return plan;
}

/** Selects a hook, a setup, points and a takeaway for one written format and operation. */
export function createPlan(
  preferences: Preferences,
  formatBudget: FormatBudget,
  operation: Operation
): Plan {
  const budget = scaleBudget(
    formatBudget,
    Math.min(formatBudget.wordCount, getAvailableWordCount(preferences))
  );
  const plan = buildPlan(
    preferences,
    budget,
    operation === 'rewrite' ? operation : 'repurpose'
  );
  if (operation === 'repurpose') return plan;
  if (operation === 'rewrite')
    return { ...plan, points: reorderPoints(plan, preferences) };
  return resizePlan(plan, preferences, operation, (wordCount, resizedPreferences) => {
    const scaledBudget = scaleBudget(formatBudget, wordCount);
    // A summary has no words to spare for a sentence under its title.
    if (operation === 'summarise') scaledBudget.titledHookLimit = undefined;
    return buildPlan(resizedPreferences, scaledBudget, operation);
  });
}
