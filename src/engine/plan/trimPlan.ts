import { getPlanExcerpts, getPointExcerpts, sumSizes } from './excerpts';
import { countMissingPoints } from './completePlan';
import { isSelfSufficient } from './selectSegments';
import type { Excerpt, FormatBudget, Plan } from './types';

const MAX_LENGTH_RATIO = 1.1;

/** `excerpts` without its last sentence and that sentence's lead-in, or null when it must stay whole. */
function dropLast(plan: Plan, excerpts: Excerpt[], minCount: number): Excerpt[] | null {
  let count = excerpts.length - 1;
  while (
    count > 0 &&
    (excerpts[count - 1].unit.needsNext || excerpts[count - 1].unit.isQuestion)
  )
    count -= 1;
  if (count < minCount) return null;
  const nextIndex = excerpts[excerpts.length - 1].unit.index + 1;
  const hasDependent = getPlanExcerpts(plan).some(
    ({ unit, text }) =>
      unit.index === nextIndex && (unit.needsPrevious || text !== unit.standaloneText)
  );
  return hasDependent || excerpts.slice(count).some(({ isRequired }) => isRequired)
    ? null
    : excerpts.slice(0, count);
}

/** Removes the end of the longest passage that can lose it. Returns false when none can. */
function trimOnce(plan: Plan, budget: FormatBudget): boolean {
  const canRemovePoint = countMissingPoints(plan, budget) < 0 && plan.points.length > 1;
  const passages = [
    {
      excerpts: plan.setup,
      minCount: 1,
      replace: (excerpts: Excerpt[]) => (plan.setup = excerpts),
    },
    ...plan.points.map((point) => ({
      excerpts: point.support,
      minCount: (
        point.lead ? point.isListed && isSelfSufficient(point.lead.unit) : canRemovePoint
      )
        ? 0
        : 1,
      replace: (excerpts: Excerpt[]) => (point.support = excerpts),
    })),
  ].sort(
    (left, right) =>
      sumSizes(right.excerpts).wordCount - sumSizes(left.excerpts).wordCount
  );
  for (const { excerpts, minCount, replace } of passages) {
    const remaining = dropLast(plan, excerpts, minCount);
    if (!remaining) continue;
    replace(remaining);
    plan.points = plan.points.filter((point) => getPointExcerpts(point).length > 0);
    return true;
  }
  return false;
}

/** Shortens `plan`, in place, until it is near `budget.wordCount` or nothing more can go. */
export function trimPlan(plan: Plan, budget: FormatBudget): void {
  const isTooLong = (): boolean =>
    sumSizes(getPlanExcerpts(plan)).wordCount > budget.wordCount * MAX_LENGTH_RATIO;
  let canTrim = true;
  while (canTrim && isTooLong()) canTrim = trimOnce(plan, budget);
}
