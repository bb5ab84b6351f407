import type { Unit } from '../analyze/types';
import { isWithinLimit, type TextSize } from '../text/textLimit';
import { addPoints, continueSections } from './addPoints';
import {
  getPlanExcerpts,
  getPointExcerpts,
  getPointIndex,
  getRemainingLimit,
  getSmallerLimit,
  subtractSize,
  sumSizes,
} from './excerpts';
import {
  isAvailable,
  markUsed,
  MIN_QUALITY,
  toExcerpt,
  type Selection,
} from './selection';
import { findPassage } from './selectPassage';
import type { Excerpt, FormatBudget, Plan, Point } from './types';

/** How far the planner goes to reach its target length. */
interface Effort {
  /** A plan at this ratio of its target length is not extended. */
  sufficientRatio: number;
  minScore: number;
  roundCount: number;
}

const FIRST_ROUND_MIN_SCORE = 0.6;
const NORMAL_EFFORT: Effort = { sufficientRatio: 0.85, minScore: 0.45, roundCount: 2 };
const EXPAND_EFFORT: Effort = { sufficientRatio: 0.87, minScore: 0.15, roundCount: 3 };
/** A new point must be better than a sentence that extends a point. */
const NEW_POINT_MARGIN = 0.2;
/** Below this ratio of the target length, headed sections continue in a second point. */
const MIN_SECTIONS_RATIO = 0.78;
const LATE_ROUND_STEP = 0.3;
const MIN_EXTENSION_WORD_COUNT = 5;
const MAX_OVERSHOOT_RATIO = 0.08;

/** The best passage of `pool` that can follow `excerpts`. */
function findExtension(
  selection: Selection,
  excerpts: Excerpt[],
  pool: Unit[],
  limit: TextSize,
  wordCount: number,
  minScore: number
): Excerpt[] {
  const previous = excerpts[excerpts.length - 1];
  if (
    !previous ||
    limit.wordCount < MIN_EXTENSION_WORD_COUNT ||
    previous.unit.cues.has('signpost') ||
    // A list of subheadings is complete.
    (previous.unit.kind === 'heading' && excerpts.length > 1)
  )
    return [];
  const { index: previousIndex, stems, speaker } = previous.unit;
  const passage = findPassage(selection, {
    pool: pool.filter(
      (unit) =>
        unit.index > previousIndex &&
        unit.promisedCount === null &&
        unit.speaker === speaker
    ),
    wordCount: Math.max(wordCount, 2 * MIN_EXTENSION_WORD_COUNT),
    limit,
    previous,
    getStartBonus: (unit, isContinuation) =>
      isContinuation
        ? 0
        : (unit.stems.some((stem) => stems.includes(stem)) ? 0 : -0.2) +
          (unit.role === 'advice' || unit.role === 'conclusion' ? 0.08 : 0) -
          0.02 * Math.min(10, unit.index - previousIndex),
  });
  return passage && passage.score >= minScore
    ? markUsed(selection, passage.excerpts)
    : [];
}

/** The sentences of `point.pool` that lead directly up to its support. */
function findPrelude(selection: Selection, point: Point, limit: TextSize): Excerpt[] {
  const [first] = point.support;
  if (!first || first.isClipped) return [];
  const excerpts: Excerpt[] = [];
  let prelude: Excerpt[] = [];
  for (const unit of point.pool
    .slice(0, Math.max(0, point.pool.indexOf(first.unit)))
    .reverse()) {
    const isUsable =
      unit.kind === 'sentence' && unit.quality >= MIN_QUALITY && !unit.isRepeated;
    if (!isUsable || !isAvailable(selection, unit)) break;
    if (
      !isWithinLimit(
        sumSizes([toExcerpt(selection, unit, unit.text), ...excerpts]),
        limit
      )
    )
      break;
    if (!unit.needsPrevious)
      prelude = [toExcerpt(selection, unit, unit.standaloneText), ...excerpts];
    excerpts.unshift(toExcerpt(selection, unit, unit.text));
  }
  return markUsed(selection, prelude);
}

/** Adds lower-ranked sentences, in place, until `plan` is near `budget.wordCount`. */
export function extendPlan(
  selection: Selection,
  plan: Plan,
  budget: FormatBudget,
  isExpanding: boolean
): void {
  const { sufficientRatio, minScore, roundCount } = isExpanding
    ? EXPAND_EFFORT
    : NORMAL_EFFORT;
  let wordCount = sumSizes(getPlanExcerpts(plan)).wordCount;
  const getShortfall = (): number => budget.wordCount - wordCount;
  const isSufficient = (): boolean => wordCount >= budget.wordCount * sufficientRatio;

  for (let round = 0; round < roundCount && !isSufficient(); round += 1) {
    const share = getShortfall() / (plan.points.length + 1);
    // Each round lowers the bar, so that good sentences are taken everywhere first.
    const roundMinScore =
      round === 0 ? FIRST_ROUND_MIN_SCORE : minScore - (round - 1) * LATE_ROUND_STEP;
    const extend = (excerpts: Excerpt[], pool: Unit[], limit: TextSize): Excerpt[] => {
      if (isSufficient()) return [];
      const maxWordCount = Math.min(
        limit.wordCount,
        getShortfall() + budget.wordCount * MAX_OVERSHOOT_RATIO
      );
      const extension = findExtension(
        selection,
        excerpts,
        pool,
        { ...limit, wordCount: maxWordCount },
        share,
        roundMinScore
      );
      wordCount += sumSizes(extension).wordCount;
      return extension;
    };
    if (sumSizes(plan.setup).wordCount < budget.setupWordCount) {
      const firstPointIndex =
        plan.points.length > 0 ? getPointIndex(plan.points[0]) : Infinity;
      const pool = plan.outline.introduction.filter(
        ({ index }) => index < firstPointIndex
      );
      plan.setup = [
        ...plan.setup,
        ...extend(plan.setup, pool, subtractSize(budget.setupLimit, plan.setup)),
      ];
    }
    const startIndexes = plan.points.map(getPointIndex);
    for (const point of [...plan.points].sort(
      (left, right) =>
        sumSizes(left.support).wordCount - sumSizes(right.support).wordCount
    )) {
      const nextIndex = startIndexes[plan.points.indexOf(point) + 1] ?? Infinity;
      const pool = point.pool.filter(({ index }) => index < nextIndex);
      point.support = [
        ...point.support,
        ...extend(getPointExcerpts(point), pool, getRemainingLimit(plan, budget, point)),
      ];
    }
    for (const point of isExpanding && round > 0 ? plan.points : []) {
      if (isSufficient()) break;
      const limit = getSmallerLimit(getRemainingLimit(plan, budget, point), {
        wordCount: Math.min(getShortfall(), 2 * share),
        characterCount: Infinity,
      });
      const prelude = findPrelude(selection, point, limit);
      point.support = [...prelude, ...point.support];
      wordCount += sumSizes(prelude).wordCount;
    }
    if (round === 0 && plan.outline.kind === 'sections' && !budget.hasHeadedSections) {
      continueSections(selection, plan, budget, budget.wordCount * MIN_SECTIONS_RATIO);
      wordCount = sumSizes(getPlanExcerpts(plan)).wordCount;
    }
    // Only Expand puts an unrelated point with no lead among points that have one.
    const acceptsPoints =
      isExpanding ||
      (plan.outline.kind !== 'list' &&
        (budget.hasHeadedSections || plan.points.every(({ lead }) => !lead)));
    if (acceptsPoints && !isSufficient()) {
      const count = Math.min(
        budget.maxPointCount - plan.points.length,
        Math.ceil(getShortfall() / budget.pointWordCount - 0.2)
      );
      addPoints(selection, plan, budget, count, roundMinScore + NEW_POINT_MARGIN);
      wordCount = sumSizes(getPlanExcerpts(plan)).wordCount;
    }
  }
}
