import { isItemStart } from '../isItemStart';
import { endsWithColon } from '../leadIns';
import type { Segment, Unit } from '../types';
import { getBodyUnits, getRatio, splitBefore, sumWords } from './segments';

/** An item of a list or a subheading, and the units under it. */
export interface Entry {
  head: Unit;
  details: Unit[];
}

/** The list or the subheadings that make the point of a section. */
export interface NestedList {
  leadIn: Unit | null;
  entries: Entry[];
  /** True when the section has almost no other text. */
  fillsSection: boolean;
}

export const MIN_ENTRY_COUNT = 2;
/** The least share of a section's words, for a list with a lead-in and for one with none. */
const MIN_SHARES = { introduced: 0.4, bare: 0.8 };
const MAX_BRIEF_WORD_COUNT = 14;
const MIN_BRIEF_RATIO = 0.7;
const MIN_CLAIM_STEM_COUNT = 3;
const MIN_SECTION_COUNT = 3;
/** In shorter notes, each item of the main list is a point of its own. */
const MIN_GUIDE_WORD_COUNT = 110;
const listsBySection = new WeakMap<Unit[], NestedList | null>();

/** Divides `units` at the outermost of `starts`. Text before the first is omitted. */
function createEntries(units: Unit[], starts: Unit[]): Entry[] {
  const minDepth = Math.min(...starts.map(({ depth }) => depth));
  const heads = new Set(starts.filter(({ depth }) => depth === minDepth));
  return splitBefore(units, (unit) => heads.has(unit))
    .filter(([head]) => heads.has(head))
    .map(([head, ...details]) => ({ head, details }));
}

/** The outermost items of `units`. */
export function findItems(units: Unit[]): Entry[] {
  return createEntries(units, units.filter(isItemStart));
}

/** A single item stands for the list that is nested in it. */
function unwrapItems(entries: Entry[]): Entry[] {
  return entries.length === 1 ? unwrapItems(findItems(entries[0].details)) : entries;
}

/** A list of labelled items continues after a paragraph between two of them. */
function startsList(unit: Unit, list: Unit[]): boolean {
  const isLabelled = unit.kind === 'label' && list[0].kind === 'label' && !unit.parent;
  return unit.index > list[list.length - 1].index + 1 && !isLabelled;
}

function countEntryWords(entries: Entry[]): number {
  return sumWords(entries.flatMap(({ head, details }) => [head, ...details]));
}

/** The subheadings of `section`, or else its longest list. */
function findEntries(section: Unit[]): Entry[] {
  const headings = section.filter(({ kind }) => kind === 'heading');
  if (headings.length >= MIN_ENTRY_COUNT) return createEntries(section, headings);
  const items = section.filter(({ isListItem }) => isListItem);
  const [longest = []] = splitBefore(items, startsList)
    .map((list) => unwrapItems(findItems(list)))
    .sort((left, right) => countEntryWords(right) - countEntryWords(left));
  return longest;
}

/** True for a short head that makes its point without the rest of its entry. */
function isBrief({ head, details }: Entry): boolean {
  const isStatement = head.kind === 'sentence' && !head.isImperative && !head.isFragment;
  return (
    head.size.wordCount <= MAX_BRIEF_WORD_COUNT && (!isStatement || details.length === 0)
  );
}

function createNestedList(section: Unit[]): NestedList | null {
  const entries = findEntries(section);
  if (entries.length < MIN_ENTRY_COUNT || getRatio(entries, isBrief) < MIN_BRIEF_RATIO)
    return null;
  const { head } = entries[0];
  const previous: Unit | undefined = section[section.indexOf(head) - 1];
  const leadIn =
    previous && (endsWithColon(previous) || previous === head.parent) ? previous : null;
  const share = countEntryWords(entries) / sumWords(section);
  return share >= MIN_SHARES[leadIn ? 'introduced' : 'bare']
    ? { leadIn, entries, fillsSection: share >= MIN_SHARES.bare }
    : null;
}

/** The list of `section`, which is the units under a lead. Null when prose makes its point. */
export function findNestedList(section: Unit[]): NestedList | null {
  if (!listsBySection.has(section))
    listsBySection.set(section, createNestedList(section));
  return listsBySection.get(section) ?? null;
}

/** True for subheadings such as "Long runs", which only name their topics. */
export function hasTopicHeads({ entries }: NestedList): boolean {
  const namesTopic = ({ head }: Entry): boolean =>
    head.kind === 'heading' &&
    !head.isImperative &&
    head.stems.length < MIN_CLAIM_STEM_COUNT;
  return getRatio(entries, namesTopic) >= 0.5;
}

/** True for a guide or a checklist, in which at least half of the headed sections are lists. */
export function hasListedSections(segments: Segment[]): boolean {
  const isListed = ({ lead, units }: Segment): boolean => {
    const list = lead?.kind === 'heading' ? findNestedList(units) : null;
    return list !== null && list.fillsSection && !hasTopicHeads(list);
  };
  return (
    segments.length >= MIN_SECTION_COUNT &&
    getRatio(segments, isListed) >= 0.5 &&
    sumWords(getBodyUnits(segments)) >= MIN_GUIDE_WORD_COUNT
  );
}
