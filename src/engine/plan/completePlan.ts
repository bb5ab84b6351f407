import { isWithinLimit, splitToLimit } from '../text/textLimit';
import { addPoints } from './addPoints';
import {
  createExcerpt,
  createPoint,
  EXCERPT_OVERHEAD,
  getPlanExcerpts,
  getRemainingLimit,
  insertPoint,
  sumSizes,
} from './excerpts';
import { isAvailable, markUsed, type Selection } from './selection';
import { splitClauses } from './shorten';
import type { Excerpt, FormatBudget, Plan } from './types';

export function countMissingPoints(plan: Plan, budget: FormatBudget): number {
  const setupCount = budget.countsSetupAsPoint && plan.setup.length > 0 ? 1 : 0;
  return budget.minPointCount - setupCount - plan.points.length;
}

/** Divides `excerpts` between two sentences or, failing that, between two clauses. */
function divideExcerpts(
  excerpts: Excerpt[],
  allowsClauses: boolean
): [Excerpt[], Excerpt[]] | null {
  const boundaries = excerpts
    .map((_, position) => position)
    .filter((position) => position > 0 && !excerpts[position - 1].unit.needsNext);
  const boundary =
    boundaries.find((position) => !excerpts[position].unit.needsPrevious) ??
    boundaries[0];
  if (boundary !== undefined)
    return [excerpts.slice(0, boundary), excerpts.slice(boundary)];
  const [excerpt] = excerpts;
  const clauses =
    allowsClauses && excerpts.length === 1 && !excerpt.isRequired
      ? splitClauses(excerpt.text)
      : null;
  return (
    clauses && [
      [createExcerpt(excerpt.unit, clauses[0])],
      [createExcerpt(excerpt.unit, clauses[1])],
    ]
  );
}

/** Makes one more point out of text that `plan` already has. Returns false when it cannot. */
function divideOnce(plan: Plan, budget: FormatBudget, allowsClauses: boolean): boolean {
  const fitsPoint = (excerpts: Excerpt[]): boolean =>
    isWithinLimit(sumSizes(excerpts), getRemainingLimit(plan, budget));
  const longestFirst = [...plan.points].sort(
    (left, right) => right.support.length - left.support.length
  );
  for (const point of longestFirst) {
    const halves = divideExcerpts(point.support, allowsClauses);
    if (!halves) continue;
    point.support = halves[0];
    plan.points.splice(plan.points.indexOf(point) + 1, 0, createPoint(halves[1]));
    return true;
  }
  const setupHalves = divideExcerpts(plan.setup, allowsClauses);
  if (setupHalves && fitsPoint(setupHalves[1])) {
    plan.setup = setupHalves[0];
    insertPoint(plan, createPoint(setupHalves[1]));
    return true;
  }
  const takeawayHalves = divideExcerpts(plan.takeaway, allowsClauses);
  if (!takeawayHalves || !fitsPoint(takeawayHalves[0])) return false;
  plan.takeaway = takeawayHalves[1];
  insertPoint(plan, createPoint(takeawayHalves[0]));
  return true;
}

/** The last resort: unused sentences in source order, split at word boundaries if need be. */
function addRemainingText(selection: Selection, plan: Plan, budget: FormatBudget): void {
  const shownIndexes = new Set(getPlanExcerpts(plan).map(({ unit }) => unit.index));
  for (const unit of selection.analysis.units) {
    if (countMissingPoints(plan, budget) <= 0) break;
    const isOrphan = unit.needsPrevious && !shownIndexes.has(unit.index - 1);
    const isEmptyPlan = shownIndexes.size === 0 || plan.points.length === 0;
    if (
      unit.kind !== 'sentence' ||
      !isAvailable(selection, unit) ||
      ((isOrphan || unit.needsNext) && !isEmptyPlan)
    )
      continue;
    const limit = getRemainingLimit(plan, budget);
    const chunkCount =
      budget.bodyLimit.characterCount < Infinity
        ? 1
        : budget.maxPointCount - plan.points.length;
    const chunks = splitToLimit(
      unit.text,
      { ...limit, characterCount: limit.characterCount - EXCERPT_OVERHEAD },
      chunkCount
    );
    const excerpts = markUsed(
      selection,
      chunks.map((chunk) => createExcerpt(unit, chunk))
    );
    for (const excerpt of excerpts) insertPoint(plan, createPoint([excerpt]));
    shownIndexes.add(unit.index);
  }
}

/** Brings a thin source up to the format's minimum number of points, in place. */
export function completePlan(
  selection: Selection,
  plan: Plan,
  budget: FormatBudget
): void {
  const getMissingCount = (): number => countMissingPoints(plan, budget);
  const divideAll = (allowsClauses: boolean): void => {
    while (getMissingCount() > 0 && divideOnce(plan, budget, allowsClauses)) {
      plan.outline = { ...plan.outline, isSequential: true };
    }
  };
  divideAll(false);
  addPoints(selection, plan, budget, getMissingCount(), Infinity);
  if (getMissingCount() > 0) addRemainingText(selection, plan, budget);
  divideAll(true);
}
