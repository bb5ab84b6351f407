import type { Unit } from '../analyze/types';
import { isWithinLimit } from '../text/textLimit';
import {
  createPoint,
  getPlanExcerpts,
  getRemainingLimit,
  insertPoint,
  limitWordCount,
  sumSizes,
} from './excerpts';
import { findSupport } from './findSupport';
import { restoreConnectives } from './passages';
import { markUsed, selectBest, type Selection } from './selection';
import type { FormatBudget, Plan } from './types';

const MIN_WORD_COUNT = 10;
const MIN_LENGTH_RATIO = 0.6;

/** The runs of units that `plan` omits after its setup, other than those inside a point. */
function findSpareRuns({ analysis }: Selection, plan: Plan): Unit[][] {
  const excerpts = getPlanExcerpts(plan);
  const shownIndexes = new Set(excerpts.map(({ unit }) => unit.index));
  const start = Math.max(-1, ...plan.setup.map(({ unit }) => unit.index)) + 1;
  const { speaker } = excerpts[excerpts.length - 1]?.unit ?? {};
  const runs: Unit[][] = [[]];
  for (const unit of analysis.units.slice(start)) {
    const isInsidePoint = plan.points.some(
      ({ lead, support }) =>
        (lead ?? support[0]).unit.index < unit.index &&
        unit.index < (support.at(-1)?.unit.index ?? -1)
    );
    if (shownIndexes.has(unit.index) || isInsidePoint || unit.speaker !== speaker)
      runs.push([]);
    else runs[runs.length - 1].push(unit);
  }
  return runs.filter((run) => run.length > 0);
}

/** Adds at most `count` points of `wordCount` words in all, from unused text, each at its source position. */
export function addPoints(
  selection: Selection,
  plan: Plan,
  budget: FormatBudget,
  count: number,
  wordCount: number
): void {
  let remainingWordCount = wordCount;
  for (
    let addedCount = 0;
    addedCount < count && remainingWordCount >= MIN_WORD_COUNT;
    addedCount += 1
  ) {
    const maxWordCount = Number.isFinite(wordCount)
      ? remainingWordCount
      : budget.pointWordCount * 2;
    const limit = limitWordCount(getRemainingLimit(plan, budget), maxWordCount);
    const minWordCount =
      MIN_LENGTH_RATIO *
      Math.min(
        limit.wordCount,
        Number.isFinite(wordCount) ? Infinity : budget.pointWordCount
      );
    const supports = findSpareRuns(selection, plan)
      .map((pool) =>
        findSupport(
          selection,
          { ...createPoint([]), pool },
          { limit, totalLimit: limit, minWordCount, isRequired: true }
        )
      )
      .filter(
        ({ excerpts }) => excerpts.length > 0 && isWithinLimit(sumSizes(excerpts), limit)
      );
    const [best] = selectBest(supports, 1);
    if (!best) return;
    insertPoint(
      plan,
      createPoint(
        restoreConnectives(markUsed(selection, best.excerpts), undefined, limit)
      )
    );
    remainingWordCount -= sumSizes(best.excerpts).wordCount;
  }
}
