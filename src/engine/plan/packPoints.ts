import type { Unit } from '../analyze/types';
import { isWithinLimit } from '../text/textLimit';
import { EXCERPT_OVERHEAD, sumSizes } from './excerpts';
import { restoreConnectives } from './passages';
import type { Excerpt, FormatBudget } from './types';

const BREAK_COSTS = {
  midParagraph: 0.15,
  afterTopicSentence: 1.2,
  beforeDependent: 0.45,
  afterLeadIn: 5,
  insideList: 3.5,
  afterFirstItem: 1.5,
  insideItem: 1.5,
  /** By the context rating of a sentence that a heading would separate from the one before it. */
  headedContext: 1.5,
  spannedHeading: 1.2,
  spannedGap: 0.6,
  spannedLocalGap: 0.15,
  lengthDeviation: 1.5,
};
const HEADING_BREAK_WEIGHT = 2.5;
/** Each higher cost of a group gives fewer of them. */
const GROUP_COSTS = [0, 0.6, 3];
const MAX_HEADING_WORD_COUNT = 11;
const MAX_HEADING_CONTEXT = 0.45;

export function canBeHeading({
  size,
  stems,
  needsPrevious,
  needsNext,
  isFragment,
  ratings,
}: Unit): boolean {
  return (
    size.wordCount <= MAX_HEADING_WORD_COUNT &&
    stems.length >= 2 &&
    !needsPrevious &&
    !needsNext &&
    !isFragment &&
    ratings.context < MAX_HEADING_CONTEXT
  );
}

/** A short statement on a line of its own, which may be a heading that its author punctuated. */
function isHeadingLine(unit: Unit): boolean {
  return unit.isBlockStart && unit.isBlockEnd && !unit.isListItem && canBeHeading(unit);
}

function isAdjacent(left: Excerpt, right: Excerpt): boolean {
  return left.unit.index + 1 === right.unit.index || right.listRole !== undefined;
}

function getBreakCost(previous: Excerpt, next: Excerpt, budget: FormatBudget): number {
  if (next.listRole === 'detail') return BREAK_COSTS.afterLeadIn;
  if (next.listRole && previous.listRole) return BREAK_COSTS.insideList;
  if (previous.unit.kind !== 'sentence' && !previous.listRole)
    return BREAK_COSTS.afterLeadIn;
  const headingBonus = canBeHeading(next.unit)
    ? HEADING_BREAK_WEIGHT * budget.shortLeadBonus
    : 0;
  if (!isAdjacent(previous, next)) return -headingBonus;
  return (
    (previous.unit.needsNext || previous.unit.isQuestion ? BREAK_COSTS.afterLeadIn : 0) +
    (next.unit.needsPrevious
      ? BREAK_COSTS.beforeDependent * (next.unit.isFragment ? 3 : 1)
      : 0) +
    (next.unit.isBlockStart
      ? 0
      : BREAK_COSTS[previous.unit.isBlockStart ? 'afterTopicSentence' : 'midParagraph']) +
    (next.unit.parent ? BREAK_COSTS.insideList : 0) +
    (next.unit.parent?.blockIndex === previous.unit.blockIndex - 1
      ? BREAK_COSTS.afterFirstItem
      : 0) +
    (next.unit.isListItem && !next.unit.isBlockStart ? BREAK_COSTS.insideItem : 0) +
    (budget.hasHeadedSections && isHeadingLine(previous.unit)
      ? BREAK_COSTS.afterTopicSentence
      : 0) +
    (budget.hasHeadedSections
      ? BREAK_COSTS.headedContext * next.unit.ratings.context
      : 0) -
    headingBonus
  );
}

function getGapCost(left: Excerpt, right: Excerpt): number {
  if (isAdjacent(left, right)) return 0;
  if (left.unit.headingIndex !== right.unit.headingIndex)
    return BREAK_COSTS.spannedHeading;
  return left.unit.blockIndex === right.unit.blockIndex
    ? BREAK_COSTS.spannedLocalGap
    : BREAK_COSTS.spannedGap;
}

/** Optimal line breaking: divides `excerpts` into groups near the target length, within the limit. */
function breakExcerpts(
  excerpts: Excerpt[],
  budget: FormatBudget,
  targetWordCount: number,
  groupCost: number
): Excerpt[][] {
  const costs = [0];
  const starts = [0];
  for (let end = 1; end <= excerpts.length; end += 1) {
    const size = { wordCount: 0, characterCount: 0 };
    let gapCost = 0;
    costs[end] = Infinity;
    for (let start = end - 1; start >= 0; start -= 1) {
      const excerpt = excerpts[start];
      size.wordCount += excerpt.size.wordCount;
      size.characterCount += excerpt.size.characterCount + EXCERPT_OVERHEAD;
      if (start < end - 1) {
        if (!isWithinLimit(size, budget.pointLimit)) break;
        gapCost += getGapCost(excerpt, excerpts[start + 1]);
      }
      const cost =
        costs[start] +
        groupCost +
        gapCost +
        (start > 0 ? getBreakCost(excerpts[start - 1], excerpt, budget) : 0) +
        BREAK_COSTS.lengthDeviation * (size.wordCount / targetWordCount - 1) ** 2;
      if (cost < costs[end]) [costs[end], starts[end]] = [cost, start];
    }
  }
  const groups: Excerpt[][] = [];
  for (let end = excerpts.length; end > 0; end = starts[end])
    groups.unshift(excerpts.slice(starts[end], end));
  return groups;
}

/**
 * Divides `excerpts`, which follow `previous`, into groups of one point each. There are more than
 * `maxCount` only when the point limit requires it.
 */
export function packPoints(
  excerpts: Excerpt[],
  previous: Excerpt | undefined,
  budget: FormatBudget,
  { minCount, maxCount }: { minCount: number; maxCount: number }
): Excerpt[][] {
  const { wordCount } = sumSizes(excerpts);
  const targetWordCount = Math.max(
    Math.min(budget.pointWordCount, wordCount / minCount),
    wordCount / maxCount
  );
  let groups: Excerpt[][] = [];
  for (const groupCost of GROUP_COSTS) {
    groups = breakExcerpts(excerpts, budget, targetWordCount, groupCost);
    if (groups.length <= maxCount) break;
  }
  return groups.map((group, position) =>
    restoreConnectives(group, groups[position - 1]?.at(-1) ?? previous, budget.pointLimit)
  );
}
