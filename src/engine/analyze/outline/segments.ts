import type { Segment, Unit } from '../types';

export function sumWords(units: Unit[]): number {
  let wordCount = 0;
  for (const unit of units) wordCount += unit.size.wordCount;
  return wordCount;
}

export function sumImportance(units: Unit[]): number {
  return units.reduce((sum, { ratings }) => sum + ratings.importance, 0);
}

export function getLeads(segments: Segment[]): Unit[] {
  return segments.flatMap(({ lead }) => lead ?? []);
}

/** The units of `segment`, its lead first. */
export function getSegmentUnits({ lead, units }: Segment): Unit[] {
  return lead ? [lead].concat(units) : units;
}

/** The units of `segments` without their leads. */
export function getBodyUnits(segments: Segment[]): Unit[] {
  return segments.flatMap(({ units }) => units);
}

export function getMeanLeadRating(leads: Unit[]): number {
  return leads.reduce((sum, { ratings }) => sum + ratings.lead, 0) / leads.length;
}

export function getRatio<Item>(
  items: Item[],
  predicate: (item: Item) => boolean
): number {
  return items.length === 0 ? 0 : items.filter(predicate).length / items.length;
}

/** Splits `items` before every item for which `isBoundary` is true. */
export function splitBefore<Item>(
  items: Item[],
  isBoundary: (item: Item, group: Item[]) => boolean
): Item[][] {
  const groups: Item[][] = [];
  for (const item of items) {
    const group = groups[groups.length - 1];
    if (!group || isBoundary(item, group)) groups.push([item]);
    else group.push(item);
  }
  return groups;
}

export function getCommandRatio(units: Unit[]): number {
  return getRatio(units, ({ isImperative }) => isImperative);
}
