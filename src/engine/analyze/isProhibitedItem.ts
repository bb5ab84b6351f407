import type { Unit } from './types';

/** A heading or a lead-in whose list is of things that the reader should not do. */
const PROHIBITION_PATTERN =
  /^(?:not ok(?:ay)?|not allowed|don['’]?ts|don['’]t|do not|never|avoid|bad)\W*$|\b(?:not to do|to avoid)\W*$|\b(?:don['’]t|do not|should(?: not|n['’]t)|must not|can['’]?(?:no)?t|never):$/i;
const NEGATION_PATTERN = /\b(?:not|never|no|avoid|stop)\b|n['’]t/i;

/** True for a list item that, without `introduction`, would advise what the author forbids. */
export function isProhibitedItem(unit: Unit, introduction: Unit | null): boolean {
  return (
    unit.isListItem &&
    unit.isBlockStart &&
    introduction !== null &&
    PROHIBITION_PATTERN.test(introduction.text) &&
    !NEGATION_PATTERN.test(unit.text)
  );
}
