import type { Unit } from './types';

/** The number of `stems` that `unit` has. A repeated stem counts each time. */
export function countSharedStems(unit: Unit, stems: string[]): number {
  let count = 0;
  for (let index = 0; index < stems.length; index += 1)
    if (unit.stems.includes(stems[index])) count += 1;
  return count;
}

export function hasSharedStem(unit: Unit, other: Unit): boolean {
  return unit.stems.some((stem) => other.stems.includes(stem));
}
