import type { Unit } from '../analyze/types';
import { COSTS, createSteps, getLinkCost, type Step } from './runSteps';
import { markUsed, type Selection } from './selection';
import type { Excerpt, FormatBudget } from './types';

interface Run {
  start: number;
  end: number;
  score: number;
}

/** The excerpts on either side of the pool in the output. */
interface Frame {
  previous: Excerpt | undefined;
  next: Excerpt | undefined;
}

/** The opening explains the setup, and the text before the takeaway resolves a story. */
const FRAME_BONUSES = { opening: 0.3, closing: 0.12 };
const TYPICAL_RUN_COUNT = 3;
/** A summary has too few words to spend on the opening for its own sake. */
const MIN_OPENING_BUDGET = 70;
const MAX_RUN_COUNT = 12;
const MAX_RUN_RATIO = 1.35;
const SUFFICIENT_RATIO = 0.9;
const MAX_TOTAL_RATIO = 1.12;
const MIN_RUN_SCORE = -0.5;

/**
 * The best run of unselected steps near `wordCount` words. A run that adjoins selected text
 * opens no gap, so it saves that cost. `closingLinkCost` joins the last step to the frame.
 */
function findBestRun(
  steps: Step[],
  wordCount: number,
  maxWordCount: number,
  closingLinkCost: number
): Run | undefined {
  let best: Run | undefined;
  for (let start = 0; start < steps.length; start += 1) {
    const first = steps[start];
    const continuesOutput =
      first.linkCost < Infinity && (start === 0 || steps[start - 1].isSelected);
    let cost = Math.min(first.startCost, continuesOutput ? first.linkCost : Infinity);
    let runWordCount = 0;
    let valueSum = 0;
    for (let end = start; end < steps.length && cost < Infinity; end += 1) {
      const { excerpt, value, linkCost, endCost, referenceIndexes, isSelected } =
        steps[end];
      runWordCount += excerpt.size.wordCount;
      if (isSelected || runWordCount > maxWordCount) break;
      valueSum += value * excerpt.size.wordCount;
      if (end > start) cost += linkCost;
      for (const index of referenceIndexes)
        if (index < first.excerpt.unit.index && !continuesOutput)
          cost += COSTS.missingReference;
      const next = steps[end + 1];
      const joinCost = !next
        ? closingLinkCost
        : next.isSelected
          ? next.linkCost
          : Infinity;
      const score =
        valueSum / runWordCount +
        (next ? 0 : FRAME_BONUSES.closing) -
        cost -
        Math.min(endCost, joinCost - COSTS.gap) -
        COSTS.lengthDeviation * Math.abs(runWordCount / wordCount - 1);
      if (score > (best?.score ?? MIN_RUN_SCORE)) best = { start, end, score };
      if (runWordCount >= wordCount * MAX_RUN_RATIO) break;
    }
  }
  return best;
}

/**
 * Selects about `wordCount` words of `pool` as a few long runs of consecutive sentences,
 * preferably the one that continues `frame.previous` and the one that leads to `frame.next`.
 */
export function selectRuns(
  selection: Selection,
  pool: Unit[],
  budget: FormatBudget,
  wordCount: number,
  frame: Frame
): Excerpt[] {
  const steps = createSteps(selection, pool, budget, frame.previous);
  if (steps.length > 0 && wordCount >= MIN_OPENING_BUDGET)
    steps[0].linkCost -= FRAME_BONUSES.opening;
  const closingLinkCost = frame.next
    ? getLinkCost(
        selection.analysis.units,
        steps[steps.length - 1]?.excerpt,
        frame.next.unit
      )
    : Infinity;
  let selectedWordCount = 0;
  for (let runCount = 0; runCount < MAX_RUN_COUNT; runCount += 1) {
    if (selectedWordCount >= wordCount * SUFFICIENT_RATIO) break;
    const run = findBestRun(
      steps,
      (wordCount - selectedWordCount) / Math.max(1, TYPICAL_RUN_COUNT - runCount),
      wordCount * MAX_TOTAL_RATIO - selectedWordCount,
      closingLinkCost
    );
    if (!run) break;
    for (const step of steps.slice(run.start, run.end + 1)) {
      step.isSelected = true;
      selectedWordCount += step.excerpt.size.wordCount;
    }
  }
  return markUsed(
    selection,
    steps.filter(({ isSelected }) => isSelected).map(({ excerpt }) => excerpt)
  );
}
