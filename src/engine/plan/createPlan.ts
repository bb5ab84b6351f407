import type { Outline, Segment } from '../analyze/types';
import { isWithinLimit } from '../text/textLimit';
import type { Operation } from '../types';
import { addPoints } from './addPoints';
import { alignWithTakeaway } from './alignWithTakeaway';
import { applyInclusions } from './applyInclusions';
import { fitBudget, getClosingLimit, scaleBudget } from './budget';
import { completePlan, countMissingPoints } from './completePlan';
import { createEmptyPlan, getPlanExcerpts, sumSizes } from './excerpts';
import { restoreConnectives } from './passages';
import { planOpening } from './planOpening';
import { planPoints } from './planPoints';
import { planProse } from './planProse';
import { selectTakeaway } from './planTakeaway';
import { reorderPoints } from './reorderPoints';
import { findRequiredHook } from './requiredHook';
import { resizePlan } from './resizePlan';
import { selectHook } from './selectHook';
import {
  createSelection,
  getHookRotation,
  markUsed,
  type Preferences,
  type Selection,
} from './selection';
import { listUnits, selectOutline } from './selectOutline';
import { selectSegments } from './selectSegments';
import { findTitleHooks } from './titleHooks';
import type { FormatBudget, Passage, Plan } from './types';

const TYPICAL_HOOK_WORD_COUNT = 10;
/** A list has few sentences that conclude it, so a longer one may serve. */
const TAKEAWAY_LENGTH_RATIO = 1.35;
const MIN_DEPENDENT_RATING = 0.6;

function toProse(outline: Outline): Outline {
  if (outline.kind === 'passages') return outline;
  const units = listUnits(outline).slice(outline.introduction.length);
  return { ...outline, kind: 'passages', segments: [{ lead: null, units }], ending: [] };
}

/** Fills `plan`, in place, with one point for each of the author's `segments`. */
function planSegments(
  selection: Selection,
  plan: Plan,
  budget: FormatBudget,
  hook: Passage | null,
  segments: Segment[]
): void {
  // An optional setup gives way to the last item of a list.
  if (plan.setup.length === 0 && segments.length <= budget.maxListedCount)
    planOpening(
      selection,
      plan,
      // A setup under its own heading may be as long as any other section.
      budget.hasHeadedSections ? { ...budget, setupLimit: budget.pointLimit } : budget,
      hook,
      segments
    );
  const takeaway = selectTakeaway(
    selection,
    plan.outline,
    {
      limit: getClosingLimit({
        ...budget,
        takeawayWordCount: TAKEAWAY_LENGTH_RATIO * budget.takeawayWordCount,
      }),
    },
    selection.variantIndex
  );
  plan.takeaway = markUsed(
    selection,
    restoreConnectives(takeaway?.excerpts ?? [], undefined, budget.takeawayLimit)
  );
  planPoints(selection, plan, alignWithTakeaway(segments, plan, budget), budget);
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
  const plan = createEmptyPlan(segments.length > 0 ? outline : toProse(outline));

  // Under a subject or a title, the user's hook opens the body.
  const requiredHook = findRequiredHook(selection, budget);
  markUsed(selection, requiredHook?.excerpts ?? []);
  if (requiredHook && budget.hookKind === 'headline') plan.setup = requiredHook.excerpts;
  const rotation = getHookRotation(preferences, operation);
  const hook =
    requiredHook && budget.hookKind !== 'headline'
      ? requiredHook
      : selectHook(selection, plan.outline, budget, segments.length, rotation);
  plan.hook = restoreConnectives(hook?.excerpts ?? [], undefined, budget.hookLimit);
  // The body is read without its headline, so it repeats one that its next sentence needs.
  const isRepeated =
    budget.hookKind === 'headline' &&
    hook?.start === 0 &&
    hook.excerpts[0].unit.kind === 'sentence' &&
    !hook.excerpts[0].isRequired &&
    preferences.analysis.units[hook.end]?.ratings.context > MIN_DEPENDENT_RATING;
  if (!isRepeated) markUsed(selection, plan.hook);

  if (segments.length > 0) planSegments(selection, plan, budget, hook, segments);
  else planProse(selection, plan, budget, hook);
  // An extract that was to supply the hook may have no opening.
  if (plan.hook.length === 0 && budget.hookKind === 'sentence')
    plan.hook =
      findTitleHooks(selection, budget, 0).find(({ size }) =>
        isWithinLimit(size, budget.hookLimit)
      )?.excerpts ?? [];
  completePlan(selection, plan, budget);
  if (operation === 'expand') {
    const shortfall = budget.wordCount - sumSizes(getPlanExcerpts(plan)).wordCount;
    addPoints(
      selection,
      plan,
      budget,
      budget.maxPointCount - plan.points.length,
      shortfall
    );
  }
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
  const budget = fitBudget(formatBudget, preferences.analysis);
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
