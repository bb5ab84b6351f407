import type { Unit } from '../analyze/types';
import { isWithinLimit } from '../text/textLimit';
import {
  createExcerpt,
  EXCERPT_OVERHEAD,
  getRemainingLimit,
  getSmallerLimit,
  sumSizes,
} from './excerpts';
import { canBeHeading } from './planPoints';
import type { Selection } from './selection';
import { selectRuns } from './selectRuns';
import type { Excerpt, FormatBudget, Plan } from './types';

/** A takeaway within this many units of the end closes the source, so no point follows it. */
const MAX_CLOSING_DISTANCE = 6;
const MIN_SENTENCE_LIMIT = 16;
const MAX_SHARE_RATIO = 1.4;
const BREAK_COSTS = {
  midParagraph: 0.15,
  beforeDependent: 0.45,
  afterLeadIn: 5,
  insideList: 0.5,
  spannedGap: 0.9,
  spannedLocalGap: 0.3,
};
const HEADING_BREAK_WEIGHT = 2.5;
const POINT_COSTS = [0, 0.6, 3];

const isAdjacent = (left: Excerpt, right: Excerpt): boolean =>
  left.unit.index + 1 === right.unit.index;

function getBreakCost(previous: Excerpt, next: Excerpt, budget: FormatBudget): number {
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
      : BREAK_COSTS.midParagraph * (previous.unit.isBlockStart ? 3 : 1)) +
    (previous.unit.isListItem && next.unit.isListItem && next.unit.isFragment
      ? BREAK_COSTS.insideList
      : 0) -
    headingBonus
  );
}

/** Optimal line breaking: divides `excerpts` into groups near the target length, within the limit. */
function packExcerpts(
  excerpts: Excerpt[],
  budget: FormatBudget,
  targetWordCount: number,
  pointCost: number
): Excerpt[][] {
  const costs = [0];
  const starts = [0];
  for (let end = 1; end <= excerpts.length; end += 1) {
    const size = { wordCount: 0, characterCount: 0 };
    let gapCost = 0;
    costs[end] = Infinity;
    for (let start = end - 1; start >= 0; start -= 1) {
      const [excerpt, next] = [excerpts[start], excerpts[start + 1]];
      size.wordCount += excerpt.size.wordCount;
      size.characterCount += excerpt.size.characterCount + EXCERPT_OVERHEAD;
      if (start < end - 1) {
        if (!isWithinLimit(size, budget.pointLimit)) break;
        const isLocal = excerpt.unit.blockIndex === next.unit.blockIndex;
        if (!isAdjacent(excerpt, next))
          gapCost += isLocal ? BREAK_COSTS.spannedLocalGap : BREAK_COSTS.spannedGap;
      }
      const breakCost =
        start > 0 ? getBreakCost(excerpts[start - 1], excerpt, budget) : 0;
      const cost =
        costs[start] +
        pointCost +
        gapCost +
        breakCost +
        1.5 * (size.wordCount / targetWordCount - 1) ** 2;
      if (cost < costs[end]) [costs[end], starts[end]] = [cost, start];
    }
  }
  const groups: Excerpt[][] = [];
  for (let end = excerpts.length; end > 0; end = starts[end])
    groups.unshift(excerpts.slice(starts[end], end));
  return groups;
}

/** Removes a connective where the sentence that it joins is not directly before it. */
function detachConnective(
  excerpt: Excerpt,
  previous: Excerpt | undefined,
  opensPoint: boolean
): Excerpt {
  const { unit } = excerpt;
  const isJoined =
    previous !== undefined &&
    isAdjacent(previous, excerpt) &&
    previous.unit.kind === 'sentence' &&
    (!opensPoint || unit.isReversal);
  const isUnchanged =
    excerpt.isRequired || excerpt.isClipped || (isJoined && !unit.isEnumerated);
  return isUnchanged ? excerpt : createExcerpt(unit, unit.standaloneText);
}

/** The units between the setup and the takeaway. */
function getBodyUnits({ outline, setup, takeaway }: Plan): Unit[] {
  const units = [
    ...outline.introduction,
    ...outline.segments.flatMap((segment) => segment.units),
    ...outline.ending,
  ];
  const start = setup[setup.length - 1]?.unit.index ?? -1;
  const takeawayIndex = takeaway[0]?.unit.index ?? -1;
  const isClosing =
    units.filter(({ index, quality }) => index > takeawayIndex && quality > 0.5).length <=
    MAX_CLOSING_DISTANCE;
  return units.filter(
    ({ index }) => index > start && (!isClosing || index < takeawayIndex)
  );
}

/** Sets `plan.points` for a source with no outline: selects runs of text, then packs them. */
export function planProse(
  selection: Selection,
  plan: Plan,
  budget: FormatBudget,
  wordCount: number
): void {
  const units = getBodyUnits(plan);
  // A few long sentences would use up a small budget before it has its required points.
  const maxSentenceWordCount = Math.max(
    MIN_SENTENCE_LIMIT,
    (MAX_SHARE_RATIO * wordCount) / budget.minPointCount
  );
  const runBudget = {
    ...budget,
    pointLimit: getSmallerLimit(budget.pointLimit, {
      wordCount: maxSentenceWordCount,
      characterCount: Infinity,
    }),
  };
  const opening = [...plan.hook, ...plan.setup].pop();
  const excerpts = selectRuns(selection, units, runBudget, wordCount, {
    previous: opening,
    next: plan.takeaway[0],
  });

  const totalWordCount = sumSizes(excerpts).wordCount;
  const targetWordCount = Math.max(
    Math.min(budget.pointWordCount, totalWordCount / budget.minPointCount),
    totalWordCount / budget.maxPointCount
  );
  let groups: Excerpt[][] = [];
  for (const pointCost of POINT_COSTS) {
    groups = packExcerpts(excerpts, budget, targetWordCount, pointCost);
    if (groups.length <= budget.maxPointCount) break;
  }
  groups.slice(0, budget.maxPointCount).forEach((group, position) => {
    if (!isWithinLimit(sumSizes(group), getRemainingLimit(plan, budget))) return;
    const nextIndex = groups[position + 1]?.[0].unit.index ?? Infinity;
    plan.points.push({
      lead: null,
      support: group.map((excerpt, offset) =>
        detachConnective(
          excerpt,
          excerpts[excerpts.indexOf(excerpt) - 1] ?? opening,
          offset === 0
        )
      ),
      pool: units.filter(
        ({ index }) => index >= group[0].unit.index && index < nextIndex
      ),
      isListed: false,
    });
  });
}
