import { getPointExcerpts } from './excerpts';

import type { Preferences } from './selection';
import type { Plan, Point } from './types';

const MAX_MOVABLE_CONTEXT = 0.4;

/** True for a point that reads on from the one before it. */
function isContinuation(point: Point | undefined): boolean {
  if (!point || point.lead) return false;
  const [{ unit, text }] = point.support;
  return (
    unit.needsPrevious ||
    unit.ratings.context > MAX_MOVABLE_CONTEXT ||
    (unit.isReversal && text === unit.text)
  );
}

/** Rewrite's order: the strongest point first. Steps and stories keep their order. */
export function reorderPoints(
  { points, outline }: Plan,
  { values }: Preferences
): Point[] {
  if (
    outline.isSequential ||
    points.length < 2 ||
    (!points[0].lead && points[0].support[0].unit.needsPrevious)
  )
    return points;
  const getStrength = (point: Point): number => {
    const [{ unit }] = getPointExcerpts(point);
    return values[unit.index] - unit.ratings.context;
  };
  const byStrength = (left: Point, right: Point): number =>
    getStrength(right) - getStrength(left);
  if (points.every(({ isListed, lead }) => isListed && lead)) {
    const ranked = [...points].sort(byStrength);
    return ranked[0] === points[0] ? [...ranked.slice(1), ranked[0]] : ranked;
  }
  const hasHeadings = points.some(({ lead }) => lead);
  const isMovable = (point: Point, position: number): boolean => {
    const next = points[position + 1];
    // Under headings, a point with no lead belongs to the heading before it.
    // In prose, an event cannot come before those that lead to it.
    const [{ unit }] = getPointExcerpts(point);
    const isWholeSection = hasHeadings
      ? point.lead !== null && next?.lead !== null
      : !unit.isNarrative;
    return (
      position > 0 && isWholeSection && !isContinuation(point) && !isContinuation(next)
    );
  };
  const [strongest] = points.filter(isMovable).sort(byStrength);
  return strongest && (!hasHeadings || points[0].lead)
    ? [strongest, ...points.filter((point) => point !== strongest)]
    : points;
}
