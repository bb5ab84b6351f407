import type { Unit } from './types';

/** True for the first unit of a list item. */
export function isItemStart({ isListItem, isBlockStart }: Unit): boolean {
  return isListItem && isBlockStart;
}
