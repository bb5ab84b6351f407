import type { Unit } from '../analyze/types';
import { isWithinLimit, splitToLimit } from '../text/textLimit';
import {
  createExcerpt,
  createPoint,
  EXCERPT_OVERHEAD,
  getPlanExcerpts,
  getPointExcerpts,
  getPointIndex,
  sumSizes,
} from './excerpts';
import { isAvailable, isIncluded, markUsed, type Selection } from './selection';
import type { Excerpt, FormatBudget, Plan, Point } from './types';

const hasRequiredText = (point: Point): boolean =>
  getPointExcerpts(point).some(({ isRequired }) => isRequired);

function fitsPoint(point: Point, budget: FormatBudget): boolean {
  return isWithinLimit(sumSizes(getPointExcerpts(point)), budget.pointLimit);
}

function fitsBody(points: Point[], budget: FormatBudget, maxCount: number): boolean {
  return (
    points.length <= maxCount &&
    isWithinLimit(sumSizes(points.flatMap(getPointExcerpts)), budget.bodyLimit)
  );
}

/** Removes optional text from the end of `points` until they fit. Returns null when they cannot. */
function evictOptionalText(
  points: Point[],
  budget: FormatBudget,
  maxCount: number
): Point[] | null {
  let remaining = points;
  while (!fitsBody(remaining, budget, maxCount)) {
    const optionalPoint = remaining.filter((point) => !hasRequiredText(point)).pop();
    if (!optionalPoint) break;
    remaining = remaining.filter((point) => point !== optionalPoint);
  }
  if (fitsBody(remaining, budget, maxCount)) return remaining;

  // Only required sentences remain, packed into as few points as possible.
  const packed: Point[] = [];
  for (const excerpt of remaining
    .flatMap(getPointExcerpts)
    .filter(({ isRequired }) => isRequired)) {
    const merged =
      packed.length > 0
        ? createPoint([...packed[packed.length - 1].support, excerpt])
        : null;
    if (merged && fitsPoint(merged, budget) && remaining.length > maxCount)
      packed[packed.length - 1] = merged;
    else packed.push(createPoint([excerpt]));
  }
  return fitsBody(packed, budget, maxCount) ? packed : null;
}

/** Ways to add `excerpts` to `points`, best first. */
function getInsertions(
  selection: Selection,
  points: Point[],
  excerpts: Excerpt[],
  budget: FormatBudget
): Point[][] {
  const { unit } = excerpts[0];
  const antecedent = unit.needsPrevious ? selection.analysis.units[unit.index - 1] : null;
  const contexts =
    antecedent && isAvailable(selection, antecedent) && !isIncluded(selection, antecedent)
      ? [[createExcerpt(antecedent, antecedent.standaloneText)], []]
      : [[]];
  const position = points.filter((point) => getPointIndex(point) <= unit.index).length;
  const insert = (added: Point[], replacedCount: number): Point[] => [
    ...points.slice(0, position - replacedCount),
    ...added,
    ...points.slice(position),
  ];
  const owner = points[position - 1]?.pool.includes(unit) ? points[position - 1] : null;

  const insertions = contexts.flatMap((context) => {
    const passage = [...context, ...excerpts];
    const candidates: [Point, number][] = [[createPoint(passage), 0]];
    if (owner) {
      const support = [...owner.support, ...passage].sort(
        (left, right) => left.unit.index - right.unit.index
      );
      candidates.unshift([{ ...owner, support }, 1]);
    }
    return candidates
      .filter(([point]) => fitsPoint(point, budget))
      .map(([point, replacedCount]) => insert([point], replacedCount));
  });
  if (insertions.length > 0 || !budget.splitsSentences) return insertions;
  const limit = {
    ...budget.pointLimit,
    characterCount: budget.pointLimit.characterCount - EXCERPT_OVERHEAD,
  };
  const chunks = excerpts.flatMap((excerpt) =>
    splitToLimit(excerpt.text, limit, budget.maxListedCount + 1).map((chunk) =>
      createPoint([createExcerpt(excerpt.unit, chunk, true)])
    )
  );
  return [insert(chunks, 0)];
}

/** A copy of `plan` without the sentence at `sentenceIndex`, of which it may have a part. */
function removeSentence(plan: Plan, sentenceIndex: number): Plan {
  const isOther = ({ unit }: Excerpt): boolean => unit.sentenceIndex !== sentenceIndex;
  return {
    ...plan,
    hook: plan.hook.filter(isOther),
    setup: plan.setup.filter(isOther),
    takeaway: plan.takeaway.filter(isOther),
    points: plan.points
      .map((point) => ({
        ...point,
        lead: point.lead && isOther(point.lead) ? point.lead : null,
        support: point.support.filter(isOther),
      }))
      .filter((point) => getPointExcerpts(point).length > 0),
  };
}

/** Adds each included sentence that `plan` lacks, and records those that do not fit. */
export function applyInclusions(
  selection: Selection,
  plan: Plan,
  budget: FormatBudget
): void {
  const { hookIndex, includedIndexes, analysis } = selection;
  const isShown = (unit: Unit): boolean =>
    getPlanExcerpts(plan).some(
      (excerpt) => excerpt.isRequired && excerpt.unit.key === unit.key
    );
  const opening = budget.hookKind === 'headline' ? plan.setup : plan.hook;
  if (
    hookIndex !== undefined &&
    !(opening[0]?.isRequired && opening[0].unit.sentenceIndex === hookIndex)
  ) {
    plan.unmetOverrideIndexes.push(hookIndex);
  }
  const maxCount = Math.max(
    plan.points.length,
    plan.outline.kind === 'list' ? budget.maxListedCount : budget.maxPointCount
  );

  // In source order, so that an included antecedent is in `plan` before its dependent.
  for (const sentenceIndex of [...includedIndexes].sort((left, right) => left - right)) {
    const units = analysis.units.filter((unit) => unit.sentenceIndex === sentenceIndex);
    if (units.every(isShown)) continue;
    const excerpts = units.map((unit) => createExcerpt(unit, unit.text, true));
    const remainder = removeSentence(plan, sentenceIndex);
    const points = getInsertions(selection, remainder.points, excerpts, budget)
      .map((insertion) => evictOptionalText(insertion, budget, maxCount))
      .find((insertion) => insertion !== null);
    if (points) {
      Object.assign(plan, remainder, { points });
      markUsed(selection, points.flatMap(getPointExcerpts));
    } else if (!plan.unmetOverrideIndexes.includes(sentenceIndex)) {
      plan.unmetOverrideIndexes.push(sentenceIndex);
    }
  }
  plan.unmetOverrideIndexes.sort((left, right) => left - right);
}
