import { isItemStart } from '../analyze/isItemStart';
import { endsWithColon } from '../analyze/leadIns';
import { findItems, type Entry, type NestedList } from '../analyze/outline/nestedList';
import { isSelectable } from '../analyze/quality';
import type { Unit } from '../analyze/types';
import { isTerminated } from '../text/sentenceCase';
import { createExcerpt } from './excerpts';
import { isAvailable, type Selection } from './selection';
import type { Excerpt } from './types';

const MIN_LABEL_WORD_COUNT = 2;
const MAX_LEAD_IN_WORD_COUNT = 24;
const MAX_SUBITEM_WORD_COUNT = 7;
const MAX_FLAW = 0.6;

function isUsable(selection: Selection, unit: Unit): boolean {
  return (
    isAvailable(selection, unit) && isSelectable(unit) && unit.ratings.flaw < MAX_FLAW
  );
}

/** Up to `count` consecutive sentences under the head of `entry`, or all of its short subitems. */
function selectDetails(
  selection: Selection,
  { head, details }: Entry,
  count: number
): Unit[] {
  if (count === 0) return [];
  const subitems =
    details.length > 0 && isItemStart(details[0]) ? findItems(details) : [];
  const heads = subitems.map(({ head }) => head);
  const isBrief = (unit: Unit): boolean =>
    unit.size.wordCount <= MAX_SUBITEM_WORD_COUNT && !unit.needsNext;
  if (heads.length > 1 && heads.every(isBrief))
    return heads.filter((unit) => isUsable(selection, unit));
  const end = details.findIndex(
    (unit, position) =>
      position >= count ||
      unit.kind !== 'sentence' ||
      !isUsable(selection, unit) ||
      (position === 0 && unit.dependency === 1 && head.kind === 'heading') ||
      (position > 0 && unit.isBlockStart && unit.isFragment)
  );
  const selected = details.slice(0, end < 0 ? undefined : end);
  while (selected.at(-1)?.needsNext) selected.pop();
  return selected;
}

/** True for a head that says nothing without its details: a question, a lead-in or the name of a topic. */
function needsDetail({ head, details }: Entry): boolean {
  if (details.length === 0) return endsWithColon(head);
  if (head.isQuestion) return !details[0].isQuestion;
  if (head.kind === 'sentence')
    return (
      head.needsNext ||
      (!head.isImperative &&
        !isTerminated(head.text) &&
        isItemStart(details[0]) &&
        details.some(({ size }) => size.wordCount > MAX_SUBITEM_WORD_COUNT))
    );
  return !head.isImperative && head.size.wordCount < MIN_LABEL_WORD_COUNT;
}

/** `entry` with up to `detailCount` details, or the one that it needs. Empty when it is unusable. */
export function createEntry(
  selection: Selection,
  entry: Entry,
  detailCount: number
): Excerpt[] {
  const { head } = entry;
  const minCount = needsDetail(entry) ? 1 : 0;
  const details = selectDetails(selection, entry, Math.max(detailCount, minCount));
  // Only a lead-in gives "This is…" something to refer to.
  const isDangling = head.dependency === 1 && !head.parent;
  if (!isUsable(selection, head) || isDangling || details.length < minCount) return [];
  return [
    { ...createExcerpt(head, head.standaloneText), listRole: 'head' },
    ...details.map((unit, position): Excerpt => ({
      ...createExcerpt(
        unit,
        position === 0 && head.kind !== 'sentence' ? unit.standaloneText : unit.text
      ),
      listRole: 'detail',
    })),
  ];
}

/** The lead-in of `list`, if it can be shown. */
export function createLeadIn(selection: Selection, { leadIn }: NestedList): Excerpt[] {
  return leadIn &&
    isUsable(selection, leadIn) &&
    leadIn.size.wordCount <= MAX_LEAD_IN_WORD_COUNT
    ? [createExcerpt(leadIn, leadIn.standaloneText)]
    : [];
}
