import type { Operation } from '../../types';
import { applyInclusions } from '../applyInclusions';
import { completePlan } from '../completePlan';
import { createEmptyPlan, getPlanExcerpts, getPointExcerpts } from '../excerpts';
import { findClosings } from '../findFrames';
import { restoreConnectives } from '../passages';
import { reorderPoints } from '../reorderPoints';
import { findRequiredHook } from '../requiredHook';
import {
  createSelection,
  getHookRotation,
  markUsed,
  selectBest,
  type Preferences,
  type Selection,
} from '../selection';
import { selectOutline } from '../selectOutline';
import type { Excerpt, FormatBudget, Plan, Point } from '../types';
import { planProseBeats } from './planBeats';
import { getListLimit, planListBeats } from './planListBeats';
import { selectListItems } from './selectListItems';
import { selectSpokenHook } from './selectSpokenHook';

/** The author's words for the last beat of a source that may have no English phrase. */
function selectClosing(selection: Selection, { takeawayLimit }: FormatBudget): Excerpt[] {
  // The user's call to action replaces the closing, so an included sentence may not be there.
  const closings = findClosings(selection, selection.analysis.units, {
    limit: takeawayLimit,
    isSpoken: true,
  }).filter(
    ({ needsPrevious, excerpts }) =>
      !needsPrevious && !excerpts.some(({ isRequired }) => isRequired)
  );
  return selectBest(closings, 1)[0]?.excerpts ?? [];
}

/** The points of `plan` with its list items in Rewrite's order, between any other points. */
function reorderItems(plan: Plan, preferences: Preferences): Point[] {
  const items = plan.points.filter(({ isListed }) => isListed);
  const start = plan.points.indexOf(items[0]);
  const others = plan.points.filter(({ isListed }) => !isListed);
  if (items.length === 0) return others;
  return [
    ...others.slice(0, start),
    ...reorderPoints({ ...plan, points: items }, preferences),
    ...others.slice(start),
  ];
}

/** Selects a script's beats. */
export function planScript(
  preferences: Preferences,
  budget: FormatBudget,
  operation: Operation
): Plan {
  const selection = createSelection(preferences);
  const plan = createEmptyPlan(selectOutline(preferences));
  const rotation = getHookRotation(preferences, operation);
  const requiredHook = findRequiredHook(selection, budget);
  markUsed(selection, requiredHook?.excerpts ?? []);
  plan.points = selectListItems(selection, plan.outline, getListLimit(budget, operation));
  markUsed(selection, plan.points.flatMap(getPointExcerpts));
  const hook =
    requiredHook ??
    selectSpokenHook(selection, plan.outline, budget, plan.points.length, rotation);
  plan.hook = markUsed(
    selection,
    restoreConnectives(hook?.excerpts ?? [], undefined, budget.hookLimit)
  );
  if (!selection.analysis.isEnglish)
    plan.closing = markUsed(selection, selectClosing(selection, budget));

  const planBeats = plan.points.length > 0 ? planListBeats : planProseBeats;
  planBeats(plan, { selection, budget, operation, hook, rotation });
  markUsed(selection, getPlanExcerpts(plan));
  applyInclusions(selection, plan, budget);
  if (plan.points.length === 0) completePlan(selection, plan, budget);
  plan.isSourceShort = plan.points.length === 0;
  return operation === 'rewrite'
    ? { ...plan, points: reorderItems(plan, preferences) }
    : plan;
}
