import { SPONSOR_PATTERN } from '../lexicon/patterns';
import type { Unit } from '../types';

/** The group is the name in a written or spoken web address. */
const ADDRESS_PATTERN = /\b([a-z]{3,30})(?:\.| dot )(?:com|org|io|co|ai|link)\b/i;
/** A cheap precondition of `ADDRESS_PATTERN`, which backtracks at every word. */
const DOMAIN_SEPARATOR_PATTERN = /\.[a-z]| dot /i;
const MAX_MENTION_GAP = 6;
/** A name that recurs for longer is the subject of the recording. */
const MAX_UNIT_COUNT = 28;

/** The brand name that `unit` announces or gives an address for, in lowercase. */
function findBrand({ text, role }: Unit): string | undefined {
  const match =
    (role === 'boilerplate' ? SPONSOR_PATTERN.exec(text) : null) ??
    (DOMAIN_SEPARATOR_PATTERN.test(text) ? ADDRESS_PATTERN.exec(text) : null);
  return match?.[1].toLowerCase();
}

/** The index of the last mention of `brand` in a chain that runs from `start` by `step`. */
function findLastMention(
  units: Unit[],
  brand: string,
  start: number,
  step: number
): number {
  let lastIndex = start;
  for (
    let index = start + step;
    units[index] &&
    Math.abs(index - lastIndex) <= MAX_MENTION_GAP &&
    Math.abs(lastIndex - start) <= MAX_UNIT_COUNT;
    index += step
  ) {
    if (units[index].key.replace(/ /g, '').includes(brand)) lastIndex = index;
  }
  return lastIndex;
}

/** Marks sponsor messages as boilerplate, in place. They are read from a script, so they score well. */
export function removeAdvertisements(units: Unit[]): void {
  for (const unit of units) {
    const brand = findBrand(unit);
    if (!brand) continue;
    const start = findLastMention(units, brand, unit.index, -1);
    const end = findLastMention(units, brand, unit.index, 1);
    if (end - start >= MAX_UNIT_COUNT) continue;
    for (const member of units.slice(start, end + 1))
      Object.assign(member, { role: 'boilerplate', quality: 0 });
  }
}
