import { sumImportance, sumWords } from '../analyze/outline/segments';
import type { Segment, Unit } from '../analyze/types';
import { listUnits } from './selectOutline';
import type { FormatBudget, Plan } from './types';

/** The least length and share of the source's importance for which an ending gets a point. */
const MIN_WORD_COUNT = 50;
const MIN_IMPORTANCE_SHARE = 0.12;

/**
 * `segments` as far as the takeaway of `plan`. A takeaway from the last one ends it, and one from a
 * long ending adds the text that leads to it, where the format has a point to spare.
 */
export function alignWithTakeaway(
  segments: Segment[],
  { outline, points, takeaway }: Plan,
  budget: FormatBudget
): Segment[] {
  const takeawayUnit = takeaway[0]?.unit;
  const isEarlier = ({ index }: Unit): boolean => index < takeawayUnit.index;
  const last = segments[segments.length - 1];
  if (last.units.includes(takeawayUnit))
    return [...segments.slice(0, -1), { ...last, units: last.units.filter(isEarlier) }];
  if (!outline.ending.includes(takeawayUnit)) return segments;
  const units = outline.ending.filter(isEarlier);
  const hasPoint =
    points.length + segments.length < budget.maxPointCount &&
    sumWords(units) >= MIN_WORD_COUNT &&
    sumImportance(units) >= MIN_IMPORTANCE_SHARE * sumImportance(listUnits(outline));
  return hasPoint ? [...segments, { lead: null, units }] : segments;
}
