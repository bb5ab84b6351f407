import type { Unit } from '../analyze/types';
import type { Selection } from './selection';

const OPENING_UNIT_COUNT = 3;
const MIN_VALUE = 0.3;

/** `section` without its later units of low value that no neighbour needs, which only slow a search. */
export function omitFiller({ values }: Selection, section: Unit[]): Unit[] {
  const hasValue = ({ index }: Unit): boolean => values[index] >= MIN_VALUE;
  return section.filter((unit, position) => {
    if (position < OPENING_UNIT_COUNT || hasValue(unit)) return true;
    const next: Unit | undefined = section[position + 1];
    return section[position - 1].needsNext || (next?.needsPrevious && hasValue(next));
  });
}
