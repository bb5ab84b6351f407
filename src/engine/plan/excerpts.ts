import type { Outline, Unit } from '../analyze/types';
import { measureText, type TextSize } from '../text/textLimit';
import type { Excerpt, FormatBudget, Plan, Point } from './types';

/** The characters of a separator, a bullet and a final period. */
export const EXCERPT_OVERHEAD = 4;

export function createExcerpt(unit: Unit, text: string, isRequired = false): Excerpt {
  const isWhole = text === unit.text || text === unit.standaloneText;
  return {
    unit,
    text,
    size: text === unit.text ? unit.size : measureText(text),
    isClipped: !isWhole,
    isRequired,
  };
}

export function sumSizes(excerpts: Excerpt[]): TextSize {
  let wordCount = 0;
  let characterCount = 0;
  for (const { size } of excerpts) {
    wordCount += size.wordCount;
    characterCount += size.characterCount + EXCERPT_OVERHEAD;
  }
  return { wordCount, characterCount };
}

/** A hook of one excerpt has no separator, so it may fill its limit exactly. */
export function measureHook(excerpts: Excerpt[]): TextSize {
  return excerpts.length === 1 ? excerpts[0].size : sumSizes(excerpts);
}

export function subtractSize(limit: TextSize, excerpts: Excerpt[]): TextSize {
  const size = sumSizes(excerpts);
  return {
    wordCount: limit.wordCount - size.wordCount,
    characterCount: limit.characterCount - size.characterCount,
  };
}

export function getSmallerLimit(left: TextSize, right: TextSize): TextSize {
  return {
    wordCount: Math.min(left.wordCount, right.wordCount),
    characterCount: Math.min(left.characterCount, right.characterCount),
  };
}

export function limitWordCount(limit: TextSize, wordCount: number): TextSize {
  return { ...limit, wordCount: Math.min(limit.wordCount, wordCount) };
}

export function getPointExcerpts({ lead, support }: Point): Excerpt[] {
  return lead ? [lead, ...support] : support;
}

export function getPlanExcerpts(plan: Plan): Excerpt[] {
  return [
    ...plan.hook,
    ...plan.setup,
    ...plan.points.flatMap(getPointExcerpts),
    ...plan.takeaway,
    ...plan.closing,
  ];
}

export function getPointIndex(point: Point): number {
  return getPointExcerpts(point)[0].unit.index;
}

/** The space that the points of `plan` leave, within `point` if one is given. */
export function getRemainingLimit(
  plan: Plan,
  budget: FormatBudget,
  point?: Point
): TextSize {
  const pointLimit = subtractSize(
    budget.pointLimit,
    point ? getPointExcerpts(point) : []
  );
  if (budget.bodyLimit.characterCount === Infinity) return pointLimit;
  const points =
    point && !plan.points.includes(point) ? [...plan.points, point] : plan.points;
  return getSmallerLimit(
    pointLimit,
    subtractSize(budget.bodyLimit, points.flatMap(getPointExcerpts))
  );
}

export function createEmptyPlan(outline: Outline): Plan {
  return {
    outline,
    hook: [],
    setup: [],
    points: [],
    takeaway: [],
    closing: [],
    isSourceShort: false,
    unmetOverrideIndexes: [],
  };
}

export function createPoint(support: Excerpt[]): Point {
  return { lead: null, support, pool: [], isListed: false };
}

/** Inserts `point` at its source position, after any point from the same unit. */
export function insertPoint(plan: Plan, point: Point): void {
  const position = plan.points.filter(
    (other) => getPointIndex(other) <= getPointIndex(point)
  ).length;
  plan.points.splice(position, 0, point);
}
