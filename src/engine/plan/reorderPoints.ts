import { splitBefore } from '../analyze/outline/segments';
import { getPointExcerpts } from './excerpts';
import type { Preferences } from './selection';
import type { Excerpt, Plan, Point } from './types';

const MAX_MOVABLE_CONTEXT = 0.35;

/** True when `excerpt` must stay after the text before it. */
function isContinuation({ unit, text }: Excerpt): boolean {
  return (
    !unit.isBlockStart ||
    unit.needsPrevious ||
    unit.isNarrative ||
    unit.ratings.context > MAX_MOVABLE_CONTEXT ||
    (unit.isReversal && text === unit.text)
  );
}

function getStrength([point]: Point[], { values }: Preferences): number {
  const [{ unit }] = getPointExcerpts(point);
  return values[unit.index] - unit.ratings.context;
}

/** Rewrite's order: the strongest point first, with the points that continue it. Steps and stories keep their order. */
export function reorderPoints(
  { points, outline, takeaway }: Plan,
  preferences: Preferences
): Point[] {
  if (outline.isSequential || points.length < 2) return points;
  const hasLeads = points.some(({ lead }) => lead);
  const startsGroup = (point: Point): boolean =>
    hasLeads ? point.lead !== null : !isContinuation(point.support[0]);
  const groups = splitBefore(points, startsGroup);
  // The first group may continue the setup, and the takeaway of prose may continue the last.
  const head = startsGroup(points[0]) ? [] : groups.splice(0, 1);
  const tail =
    !hasLeads && takeaway.length > 0 && isContinuation(takeaway[0])
      ? groups.splice(-1)
      : [];
  const ranked = [...groups].sort(
    (left, right) => getStrength(right, preferences) - getStrength(left, preferences)
  );
  if (points.every(({ isListed, lead }) => isListed && lead))
    return (ranked[0] === groups[0] ? [...ranked.slice(1), ranked[0]] : ranked).flat();
  const strongest = ranked.filter((group) => group !== groups[0]).slice(0, 1);
  return [
    ...head,
    ...strongest,
    ...groups.filter((group) => group !== strongest[0]),
    ...tail,
  ].flat();
}
