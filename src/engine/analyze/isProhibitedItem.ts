import { isItemStart } from './isItemStart';
import type { Unit } from './types';

/** A heading or a lead-in whose list is of things that the reader should not do. */
const PROHIBITION_PATTERN =
  /^(?:not ok(?:ay)?|not allowed|don['’]?ts|don['’]t|do not|never|avoid|bad(?: advice| habits| ideas| practices)?|anti-?patterns)\W*$|\b(?:not to|(?:I|we) (?:don['’]t|never)) \w+\W*$|\bto (?:avoid|stop doing)\W*$|^how (?:not to|to fail)\b|\b(?:don['’]t|do not|should(?: not|n['’]t)|must not|can['’]?(?:no)?t|never):$/i;
const NEGATION_PATTERN = /\b(?:not|never|no|avoid|stop)\b|n['’]t/i;

/** The lead-in or the item that `unit` is listed under, and those above it. */
function listAncestors({ parent }: Unit): Unit[] {
  return parent ? [parent, ...listAncestors(parent)] : [];
}

/** True for a list item that, without its lead-in or `introduction`, would advise what the author forbids. */
export function isProhibitedItem(unit: Unit, introduction: Unit | null): boolean {
  if (!isItemStart(unit)) return false;
  const leadIns = listAncestors(unit).filter(({ needsNext }) => needsNext);
  const introductions = leadIns.length === 0 && introduction ? [introduction] : leadIns;
  return (
    introductions.some(({ text }) => PROHIBITION_PATTERN.test(text)) &&
    !NEGATION_PATTERN.test(unit.text)
  );
}
