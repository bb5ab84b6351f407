import { STRUCTURAL_HEADING_PATTERN } from '../analyze/lexicon/patterns';
import { splitBefore } from '../analyze/outline/segments';
import type { Segment } from '../analyze/types';
import { isWithinLimit } from '../text/textLimit';
import {
  createExcerpt,
  createPoint,
  getPlanExcerpts,
  getPointExcerpts,
  getPointIndex,
  getRemainingLimit,
  insertPoint,
  sumSizes,
} from './excerpts';
import { findSupport } from './planPoints';
import { isAvailable, markUsed, type Selection } from './selection';
import { findPassage } from './selectPassage';
import type { FormatBudget, Plan, Point } from './types';

const MIN_CONTINUATION_SCORE = 0.7;
const CONTINUATION_SHORTFALL_PENALTY = 0.4;

/** The text after the setup, in runs that share a heading. */
function getSpareSegments({ outline, setup }: Plan): Segment[] {
  const setupEnd = Math.max(-1, ...setup.map(({ unit }) => unit.index));
  const groups = [
    outline.kind === 'list'
      ? []
      : outline.introduction.filter(({ index }) => index > setupEnd),
    ...outline.segments.map(({ lead, units }) =>
      lead?.kind === 'heading' ? [lead, ...units] : units
    ),
    outline.ending,
  ];
  return groups
    .flatMap((units) => splitBefore(units, (unit) => unit.kind === 'heading'))
    .map(([first, ...rest]) =>
      first.kind === 'heading'
        ? { lead: first, units: rest }
        : { lead: null, units: [first, ...rest] }
    );
}

/** Adds up to `count` points from text that `plan` has not used, each at its source position. */
export function addPoints(
  selection: Selection,
  plan: Plan,
  budget: FormatBudget,
  count: number,
  minScore: number
): void {
  if (count <= 0) return;
  const hasHeadings = plan.points.some(({ lead }) => lead?.unit.kind === 'heading');
  const findCandidate = (
    segment: Segment
  ): { segment: Segment; point: Point; score: number }[] => {
    const { lead, units } = segment;
    const showsHeading =
      lead &&
      (hasHeadings || budget.hasHeadedSections) &&
      !STRUCTURAL_HEADING_PATTERN.test(lead.standaloneText) &&
      isAvailable(selection, lead) &&
      lead.size.wordCount < budget.pointWordCount;
    const point: Point = {
      lead: showsHeading ? createExcerpt(lead, lead.standaloneText) : null,
      support: [],
      pool: units,
      isListed: false,
    };
    const passage = findSupport(selection, plan, point, budget, budget.pointWordCount);
    return passage && passage.score >= minScore
      ? [
          {
            segment,
            point: { ...point, support: passage.excerpts },
            score: passage.score,
          },
        ]
      : [];
  };
  // A point may not come between two others when the second continues the first.
  const splitsPoint = (point: Point): boolean =>
    plan.points.some(
      (other) =>
        getPointIndex(other) < getPointIndex(point) &&
        getPointExcerpts(other).some(({ unit }) => unit.index > getPointIndex(point)) &&
        other.isListed === point.isListed
    );

  const candidates = getSpareSegments(plan).flatMap(findCandidate);
  const maxCount = plan.points.length + count;
  while (plan.points.length < maxCount && candidates.length > 0) {
    const [{ segment, point }] = candidates
      .sort((left, right) => right.score - left.score)
      .splice(0, 1);
    const excerpts = getPointExcerpts(point);
    const fits = isWithinLimit(sumSizes(excerpts), getRemainingLimit(plan, budget));
    if (
      !fits ||
      splitsPoint(point) ||
      !excerpts.every(({ unit }) => isAvailable(selection, unit))
    )
      continue;
    markUsed(selection, excerpts);
    insertPoint(plan, point);
    if (plan.points.length < maxCount) candidates.push(...findCandidate(segment));
  }
}

/** A point with no lead that carries on directly where `point` ends. */
function findContinuation(
  selection: Selection,
  plan: Plan,
  point: Point,
  budget: FormatBudget
): Point | null {
  const previous = point.support[point.support.length - 1];
  if (previous?.unit.kind !== 'sentence') return null;
  const pool = point.pool.filter(({ index }) => index > previous.unit.index);
  const passage = findPassage(selection, {
    pool,
    wordCount: budget.pointWordCount,
    limit: getRemainingLimit(plan, budget),
    shortfallPenalty: CONTINUATION_SHORTFALL_PENALTY,
    previous,
    getStartBonus: (unit, isContinuation) =>
      isContinuation && !unit.isFragment ? 0 : -Infinity,
  });
  return passage && passage.score >= MIN_CONTINUATION_SCORE
    ? { ...createPoint(markUsed(selection, passage.excerpts)), pool }
    : null;
}

/** Gives sections a second point each, in place, until `plan` has `wordCount` words. */
export function continueSections(
  selection: Selection,
  plan: Plan,
  budget: FormatBudget,
  wordCount: number
): void {
  for (const point of plan.points.filter(({ lead }) => lead)) {
    const isFull =
      plan.points.length >= budget.maxPointCount ||
      sumSizes(getPlanExcerpts(plan)).wordCount >= wordCount;
    const continuation = isFull ? null : findContinuation(selection, plan, point, budget);
    if (continuation) insertPoint(plan, continuation);
  }
}
