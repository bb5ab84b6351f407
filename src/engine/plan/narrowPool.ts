import { sumWords } from '../analyze/outline/segments';
import type { Unit } from '../analyze/types';
import { getLateStartCost } from './omissions';
import { isIncluded, type Selection } from './selection';

/** The number of neighbours on each side whose merit counts for a unit. A recording is used in longer runs. */
const RADII = { written: 2, spoken: 5 };
const MERIT_WEIGHTS = { flaw: 1, context: 0.15, frame: 1.5, lateStart: 0.04 };
/** The words that are retained for each word of the extract, and at least. */
const RETAINED_WORD_RATIO = 2.5;
const MIN_RETAINED_WORD_COUNT = 130;

function getMerit({ values, analysis }: Selection, unit: Unit): number {
  const { index, ratings } = unit;
  return (
    values[index] -
    MERIT_WEIGHTS.flaw * ratings.flaw -
    MERIT_WEIGHTS.lateStart * getLateStartCost(analysis, unit) -
    MERIT_WEIGHTS.context * ratings.context +
    MERIT_WEIGHTS.frame * (ratings.opening + ratings.closing)
  );
}

/**
 * The stretches of `pool` from which an extract of `wordCount` words probably comes, and its first
 * unit. The time of `findExtract` grows with their length.
 */
export function narrowPool(
  selection: Selection,
  pool: Unit[],
  wordCount: number
): Unit[] {
  let remainingWordCount = MIN_RETAINED_WORD_COUNT + RETAINED_WORD_RATIO * wordCount;
  if (sumWords(pool) <= remainingWordCount) return pool;
  const radius = RADII[selection.analysis.isSpeech ? 'spoken' : 'written'];
  const totals = [0];
  pool.forEach((unit, position) =>
    totals.push(totals[position] + getMerit(selection, unit))
  );
  const ranked = pool
    .map((unit, position) => {
      const start = Math.max(0, position - radius);
      const end = Math.min(pool.length, position + radius + 1);
      return { unit, merit: (totals[end] - totals[start]) / (end - start) };
    })
    .sort((left, right) => right.merit - left.merit);
  const retainedUnits = new Set([pool[0]]);
  for (const { unit } of ranked) {
    if (remainingWordCount <= 0) break;
    retainedUnits.add(unit);
    remainingWordCount -= unit.size.wordCount;
  }
  return pool.filter((unit) => retainedUnits.has(unit) || isIncluded(selection, unit));
}
