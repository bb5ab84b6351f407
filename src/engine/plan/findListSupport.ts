import {
  hasTopicHeads,
  MIN_ENTRY_COUNT,
  type Entry,
  type NestedList,
} from '../analyze/outline/nestedList';
import { getRatio } from '../analyze/outline/segments';
import { isWithinLimit, type TextSize } from '../text/textLimit';
import { sumSizes } from './excerpts';
import { createEntry, createLeadIn } from './listEntries';
import { selectBest, type Selection } from './selection';
import { isSelfSufficient } from './selectSegments';
import type { Excerpt, SupportTarget } from './types';

/** The numbers of sentences under each head that are tried. */
const DETAIL_COUNTS = [0, 1, 2, 4];
const MIN_SELECTED_COUNT = 3;

function isLabel({ head }: Entry): boolean {
  return head.kind !== 'sentence' && !isSelfSufficient(head);
}

/** Every entry of `list` with up to `detailCount` details, under its lead-in. Empty when a part that it needs is unusable. */
function createWholeList(
  selection: Selection,
  list: NestedList,
  detailCount: number
): Excerpt[] {
  const entries = list.entries.map((entry) => createEntry(selection, entry, detailCount));
  const leadIn = createLeadIn(selection, list);
  const isComplete =
    entries.every((excerpts) => excerpts.length > 0) &&
    (list.fillsSection || leadIn.length > 0);
  return isComplete ? [...leadIn, ...entries.flat()] : [];
}

/** All of `list` within `limit`, with as many details as `minWordCount` calls for. */
function fitWholeList(
  selection: Selection,
  list: NestedList,
  limit: TextSize,
  minWordCount: number
): Excerpt[] {
  const hasLabels = getRatio(list.entries, isLabel) > 0.5;
  let best: Excerpt[] = [];
  for (const detailCount of DETAIL_COUNTS.slice(hasTopicHeads(list) ? 1 : 0)) {
    const excerpts = createWholeList(selection, list, detailCount);
    const size = sumSizes(excerpts);
    if (excerpts.length === 0 || !isWithinLimit(size, limit)) break;
    best = excerpts;
    if (size.wordCount >= minWordCount && (detailCount > 0 || !hasLabels)) break;
  }
  return best;
}

/** The entries of `list` that are worth the most, in source order, until they reach `minWordCount`. */
function selectEntries(
  selection: Selection,
  list: NestedList,
  limit: TextSize,
  minWordCount: number
): Excerpt[] {
  const candidates = list.entries
    .filter(({ head }) => head.dependency < 1)
    .map((entry) => createEntry(selection, entry, isLabel(entry) ? 1 : 0))
    .filter((excerpts) => excerpts.length > 0)
    .map((excerpts) => {
      const { flaw, context } = excerpts[0].unit.ratings;
      const values = excerpts.map(({ unit }) => selection.values[unit.index]);
      return { excerpts, score: Math.max(...values) - flaw - context / 2 };
    });
  const selected = list.leadIn?.hasNumber ? [] : createLeadIn(selection, list);
  let count = 0;
  for (const { excerpts } of selectBest(candidates, Infinity)) {
    if (count >= MIN_SELECTED_COUNT && sumSizes(selected).wordCount >= minWordCount)
      break;
    if (!isWithinLimit(sumSizes([...selected, ...excerpts]), limit)) continue;
    selected.push(...excerpts);
    count += 1;
  }
  return count < MIN_ENTRY_COUNT
    ? []
    : selected.sort((left, right) => left.unit.index - right.unit.index);
}

/**
 * The whole of `list` within one point's `limit`, or else within `totalLimit`. A list that is all
 * of its section may instead be reduced to its best entries. Empty when none of these fits.
 */
export function findListSupport(
  selection: Selection,
  list: NestedList,
  { limit, totalLimit, minWordCount }: SupportTarget
): Excerpt[] {
  const undivided = fitWholeList(selection, list, limit, minWordCount);
  if (undivided.length > 0) return undivided;
  const divided = fitWholeList(selection, list, totalLimit, 0);
  return divided.length > 0 || !list.fillsSection
    ? divided
    : selectEntries(selection, list, limit, minWordCount);
}
