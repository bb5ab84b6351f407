import type { Unit } from '../types';

export function sumWords(units: Unit[]): number {
  let wordCount = 0;
  for (const unit of units) wordCount += unit.size.wordCount;
  return wordCount;
}

export function getRatio<Item>(
  items: Item[],
  predicate: (item: Item) => boolean
): number {
  return items.length === 0 ? 0 : items.filter(predicate).length / items.length;
}

/** Splits `units` before every unit for which `isBoundary` is true. */
export function splitBefore(
  units: Unit[],
  isBoundary: (unit: Unit, group: Unit[]) => boolean
): Unit[][] {
  const groups: Unit[][] = [];
  for (const unit of units) {
    const group = groups[groups.length - 1];
    if (!group || isBoundary(unit, group)) groups.push([unit]);
    else group.push(unit);
  }
  return groups;
}
