import type { Operation } from '../../types';
import { applyInclusions } from '../applyInclusions';
import { completePlan } from '../completePlan';
import { getPlanExcerpts, getPointExcerpts } from '../excerpts';
import { reorderPoints } from '../reorderPoints';
import { findRequiredHook } from '../requiredHook';
import { selectOutline } from '../selectOutline';
import { createSelection, markUsed, pickCandidate, type Preferences } from '../selection';
import type { FormatBudget, Plan } from '../types';
import { findHooks } from './findHooks';
import { findPayoffs } from './findPayoffs';
import { createPassage, joinPassages, selectBest, type Passage } from './passages';
import { selectListItems } from './planListValue';
import { createScriptSource, type ScriptSource } from './scriptSource';
import { getListLimit, selectListBeats, selectProseBeats } from './selectBeats';

const HOOK_TOLERANCE = 0.45;

/** The author's words for the last beat of a source that may have no English phrase. */
function selectClosing(source: ScriptSource, budget: FormatBudget): Passage | undefined {
  // The user's call to action replaces the closing, so an included sentence may not be there.
  const closings = findPayoffs(source, budget.takeawayLimit).filter(
    ({ needsPrevious, excerpts }) =>
      !needsPrevious && !excerpts.some(({ isRequired }) => isRequired)
  );
  return selectBest(closings, 1)[0];
}

/** Selects a script's beats. The setup, the value and the payoff are scored together. */
export function planScript(
  preferences: Preferences,
  budget: FormatBudget,
  operation: Operation
): Plan {
  const selection = createSelection(preferences);
  const outline = selectOutline(preferences);
  const source = createScriptSource(selection, outline);
  const rotation = preferences.variantIndex + (operation === 'rewrite' ? 1 : 0);
  const requiredHook = findRequiredHook(selection, budget)
    ?.map((excerpt) => createPassage(excerpt))
    .reduce(joinPassages);
  markUsed(selection, requiredHook?.excerpts ?? []);
  const items = selectListItems(source, getListLimit(budget, operation));
  markUsed(selection, items.flatMap(getPointExcerpts));
  const hook =
    requiredHook ??
    pickCandidate(findHooks(source, budget, items.length), rotation, HOOK_TOLERANCE)
      ?.passage ??
    null;
  markUsed(selection, hook?.excerpts ?? []);
  const closing = selection.analysis.isEnglish
    ? undefined
    : selectClosing(source, budget);
  markUsed(selection, closing?.excerpts ?? []);

  const request = { source, budget, operation, hook, rotation };
  const { setup, points, payoff } =
    items.length > 0 ? selectListBeats(request, items) : selectProseBeats(request);
  const plan: Plan = {
    outline,
    hook: hook?.excerpts ?? [],
    setup: setup?.excerpts ?? [],
    points,
    takeaway: payoff?.excerpts ?? [],
    closing: closing?.excerpts ?? [],
    isSourceShort: false,
    unmetOverrideIndexes: [],
  };
  markUsed(selection, getPlanExcerpts(plan));
  applyInclusions(selection, plan, budget);
  if (plan.points.length === 0) completePlan(selection, plan, budget);
  plan.isSourceShort = plan.points.length === 0;
  const isReordered =
    operation === 'rewrite' && plan.points.every(({ isListed }) => isListed);
  return isReordered ? { ...plan, points: reorderPoints(plan, preferences) } : plan;
}
