import type { TextSize } from '../../text/textLimit';
import { getPointExcerpts, subtractSize, sumSizes } from '../excerpts';
import { markUsed, selectBest, type Selection } from '../selection';
import type { Point } from '../types';
import { findSpokenSupport, SUPPORT_WORD_COUNTS } from './selectListItems';

/** The least scores of a support in a script that is long enough, and of one that replaces a shorter one. */
const MIN_SCORES = { optional: -0.2, extended: -1.2 };

/** Gives the bare `items` the best supports that fit. Below `minWordCount`, weaker ones too. */
function supportBareItems(
  selection: Selection,
  items: Point[],
  limit: TextSize,
  minWordCount: number
): void {
  for (;;) {
    const remaining = subtractSize(limit, items.flatMap(getPointExcerpts));
    const shortfall = minWordCount - (limit.wordCount - remaining.wordCount);
    const bareItems = items.filter(({ support }) => support.length === 0);
    const wordCount = Math.min(
      remaining.wordCount,
      Math.max(SUPPORT_WORD_COUNTS.full, shortfall / bareItems.length)
    );
    const [best] = selectBest(
      bareItems.map((item) => ({
        item,
        ...findSpokenSupport(
          selection,
          item,
          { ...remaining, wordCount },
          shortfall / bareItems.length
        ),
      })),
      1
    );
    if (!best || (shortfall <= 0 && best.score < MIN_SCORES.optional)) return;
    best.item.support = markUsed(selection, best.excerpts);
  }
}

/** Replaces supports with longer ones until `items` have `minWordCount` words. */
function extendSupports(
  selection: Selection,
  items: Point[],
  limit: TextSize,
  minWordCount: number
): void {
  for (const item of items.filter(
    ({ lead, support }) => lead && !support.some(({ isRequired }) => isRequired)
  )) {
    const excerpts = items.flatMap(getPointExcerpts);
    const shortfall = minWordCount - sumSizes(excerpts).wordCount;
    if (shortfall <= 0) return;
    const { wordCount } = sumSizes(item.support);
    const usedKeys = new Set(selection.usedKeys);
    for (const { unit } of item.support) usedKeys.delete(unit.key);
    const longer = findSpokenSupport(
      { ...selection, usedKeys },
      item,
      subtractSize(
        limit,
        excerpts.filter((excerpt) => !item.support.includes(excerpt))
      ),
      wordCount + shortfall
    );
    if (
      longer.score > MIN_SCORES.extended &&
      sumSizes(longer.excerpts).wordCount > wordCount
    )
      item.support = markUsed(selection, longer.excerpts);
  }
}

/** Fills the value beat, in place, with support for `items`: at least `minWordCount` words where the source has them. */
export function addSupports(
  selection: Selection,
  items: Point[],
  limit: TextSize,
  minWordCount: number
): void {
  supportBareItems(selection, items, limit, minWordCount);
  extendSupports(selection, items, limit, minWordCount);
}
