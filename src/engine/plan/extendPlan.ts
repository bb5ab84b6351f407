import type { Unit } from '../analyze/types';
import { isWithinLimit, type TextSize } from '../text/textLimit';
import {
  createExcerpt,
  getPlanExcerpts,
  getPointExcerpts,
  getPointIndex,
  getSmallerLimit,
  subtractSize,
  sumSizes,
} from './excerpts';
import { getLeadBonus, getUnusedSegments } from './planPoints';
import { markUsed, type Selection } from './selection';
import { findPassage, type Passage } from './selectPassage';
import type { Excerpt, FormatBudget, Plan, Point } from './types';

/** A plan within this ratio of its target length is not extended. */
const SUFFICIENT_RATIO = 0.9;
const MIN_EXTENSION_SCORE = 0.4;
const MIN_EXTRA_POINT_SCORE = 0.45;
const MIN_EXTENSION_WORD_COUNT = 5;
const MAX_ROUND_COUNT = 2;

function getBodyLimit(plan: Plan, budget: FormatBudget): TextSize {
  return subtractSize(budget.bodyLimit, plan.points.flatMap(getPointExcerpts));
}

/** The best passage of `pool` that can follow `excerpts`. */
function findExtension(
  selection: Selection,
  excerpts: Excerpt[],
  pool: Unit[],
  limit: TextSize,
  wordCount: number
): Excerpt[] {
  const previous = excerpts[excerpts.length - 1];
  if (
    !previous ||
    limit.wordCount < MIN_EXTENSION_WORD_COUNT ||
    previous.unit.cues.has('signpost')
  )
    return [];
  const passage = findPassage(selection, {
    pool: pool.filter(
      ({ index, promisedCount, speaker }) =>
        index > previous.unit.index &&
        promisedCount === null &&
        speaker === previous.unit.speaker
    ),
    wordCount: Math.max(wordCount, 10),
    limit,
    previous,
    getStartBonus: (unit) =>
      (unit.stems.some((stem) => previous.unit.stems.includes(stem)) ? 0.1 : 0) -
      0.02 * Math.min(10, unit.index - previous.unit.index),
  });
  return passage && passage.score >= MIN_EXTENSION_SCORE
    ? markUsed(selection, passage.excerpts)
    : [];
}

/** Adds points from text that the plan has not used, each at its source position. */
export function addPoints(
  selection: Selection,
  plan: Plan,
  budget: FormatBudget,
  count: number,
  minScore: number
): void {
  if (count <= 0) return;
  const { outline } = plan;
  const start = Math.max(-1, ...plan.setup.map(({ unit }) => unit.index));
  const segments = [
    ...getUnusedSegments(
      selection,
      outline.introduction.filter(({ index }) => index > start && outline.kind !== 'list')
    ),
    ...(outline.kind === 'passages'
      ? outline.segments
      : outline.segments.flatMap(({ lead, units }) =>
          getUnusedSegments(
            selection,
            lead?.kind === 'heading' ? [lead, ...units] : units
          )
        )),
    ...getUnusedSegments(selection, outline.ending),
  ];

  const findPoint = (
    lead: Unit | null,
    pool: Unit[]
  ): (Passage & { point: Point }) | null => {
    const limit = getSmallerLimit(budget.pointLimit, getBodyLimit(plan, budget));
    const heading =
      lead && budget.hookKind !== 'spoken' && !selection.usedKeys.has(lead.key)
        ? createExcerpt(lead, lead.standaloneText)
        : null;
    const passage = findPassage(selection, {
      pool,
      wordCount: budget.pointWordCount,
      limit: subtractSize(limit, heading ? [heading] : []),
      previous: heading,
      getStartBonus: getLeadBonus,
    });
    return (
      passage && {
        ...passage,
        point: { lead: heading, support: passage.excerpts, pool, isListed: false },
      }
    );
  };
  const ranked = segments.flatMap(({ lead, units }) => {
    const candidate = findPoint(lead, units);
    return candidate ? { lead, units, candidate } : [];
  });
  for (let addedCount = 0; addedCount < count && ranked.length > 0;) {
    ranked.sort((left, right) => right.candidate.score - left.candidate.score);
    const [{ lead, units, candidate }] = ranked.splice(0, 1);
    if (candidate.score < minScore) return;
    const excerpts = getPointExcerpts(candidate.point);
    const isValid =
      isWithinLimit(sumSizes(excerpts), getBodyLimit(plan, budget)) &&
      !excerpts.some(({ unit }) => selection.usedKeys.has(unit.key));
    if (isValid) {
      markUsed(selection, excerpts);
      const nextPosition = plan.points.findIndex(
        (point) => getPointIndex(point) > getPointIndex(candidate.point)
      );
      plan.points.splice(
        nextPosition < 0 ? plan.points.length : nextPosition,
        0,
        candidate.point
      );
      addedCount += 1;
    }
    const nextCandidate = addedCount < count ? findPoint(lead, units) : null;
    if (nextCandidate) ranked.push({ lead, units, candidate: nextCandidate });
  }
}

/** Adds lower-ranked sentences, in place, until `plan` is near `budget.wordCount`. */
export function extendPlan(
  selection: Selection,
  plan: Plan,
  budget: FormatBudget,
  canAddPoints: boolean
): void {
  let wordCount = sumSizes(getPlanExcerpts(plan)).wordCount;
  const getShortfall = (): number => budget.wordCount - wordCount;
  const isSufficient = (): boolean => wordCount >= budget.wordCount * SUFFICIENT_RATIO;
  const extend = (
    excerpts: Excerpt[],
    pool: Unit[],
    limit: TextSize,
    share: number
  ): Excerpt[] => {
    if (isSufficient()) return [];
    const overshootLimit = {
      ...limit,
      wordCount: Math.min(limit.wordCount, getShortfall() + budget.wordCount * 0.08),
    };
    const extension = findExtension(selection, excerpts, pool, overshootLimit, share);
    wordCount += sumSizes(extension).wordCount;
    return extension;
  };

  for (let round = 0; round < MAX_ROUND_COUNT && !isSufficient(); round += 1) {
    const share = getShortfall() / (plan.points.length + 1);
    const shortestFirst = [...plan.points].sort(
      (left, right) =>
        sumSizes(left.support).wordCount - sumSizes(right.support).wordCount
    );
    for (const point of shortestFirst) {
      const excerpts = getPointExcerpts(point);
      const nextIndex =
        plan.points.map(getPointIndex).find((index) => index > getPointIndex(point)) ??
        Infinity;
      const limit = getSmallerLimit(
        subtractSize(budget.pointLimit, excerpts),
        getBodyLimit(plan, budget)
      );
      point.support = [
        ...point.support,
        ...extend(
          excerpts,
          point.pool.filter(({ index }) => index < nextIndex),
          limit,
          share
        ),
      ];
    }
    if (sumSizes(plan.setup).wordCount < budget.setupWordCount * 1.1) {
      plan.setup = [
        ...plan.setup,
        ...extend(
          plan.setup,
          plan.outline.introduction,
          subtractSize(budget.setupLimit, plan.setup),
          share
        ),
      ];
    }
    if (canAddPoints && !isSufficient()) {
      const count = Math.min(
        budget.maxPointCount - plan.points.length,
        Math.round(getShortfall() / budget.pointWordCount)
      );
      addPoints(selection, plan, budget, count, MIN_EXTRA_POINT_SCORE);
      wordCount = sumSizes(getPlanExcerpts(plan)).wordCount;
    }
  }
}
