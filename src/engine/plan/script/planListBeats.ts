import type { TextSize } from '../../text/textLimit';
import type { Operation } from '../../types';
import { limitWordCount, sumSizes } from '../excerpts';
import { addScore, restoreConnectives } from '../passages';
import { selectTakeaway } from '../planTakeaway';
import { getExitCost } from '../scores';
import { keepsPromise, markUsed, pickCandidate, selectBest } from '../selection';
import type { FormatBudget, Plan } from '../types';
import { findSetups } from './findSetups';
import {
  MAX_SUMMARY_WORD_COUNT,
  MIN_WORD_COUNTS,
  SHORTEST_PHRASE_WORD_COUNT,
  type BeatRequest,
} from './planBeats';
import { addSupports } from './selectListItems';

const SUMMARY_LIMITS = { frame: 11, listValue: 15 };
const MIN_LIST_SETUP_SCORE = -2.2;
const SETUP_COUNT = 4;
const TOLERANCE = 0.3;

function limitForOperation(
  limit: TextSize,
  operation: Operation,
  summaryWordCount: number
): TextSize {
  return operation === 'summarise' ? limitWordCount(limit, summaryWordCount) : limit;
}

export function getListLimit(
  { bodyLimit }: FormatBudget,
  operation: Operation
): TextSize {
  return limitForOperation(bodyLimit, operation, SUMMARY_LIMITS.listValue);
}

/** Fills `plan`, in place, with a setup from before its list, a payoff about it all, and support. */
export function planListBeats(
  plan: Plan,
  { selection, budget, operation, hook, rotation }: BeatRequest
): void {
  const { outline, points } = plan;
  const [setupLimit, takeawayLimit] = [budget.setupLimit, budget.takeawayLimit].map(
    (limit) =>
      limitForOperation(
        limit,
        operation,
        hook?.needsNext ? Infinity : SUMMARY_LIMITS.frame
      )
  );
  const listStart = outline.segments[0].lead?.index;
  const pool = outline.introduction.filter((unit) => keepsPromise(unit, points.length));
  const setups = findSetups(selection, pool, hook, setupLimit)
    .map((setup) =>
      addScore(
        setup,
        setup.end === listStart ? 0 : -getExitCost(selection.analysis, setup)
      )
    )
    .filter(({ score }) => !selection.analysis.isEnglish || score > MIN_LIST_SETUP_SCORE);
  const setup = pickCandidate(selectBest(setups, SETUP_COUNT), rotation, TOLERANCE);
  plan.setup = markUsed(
    selection,
    restoreConnectives(setup?.excerpts ?? [], plan.hook.at(-1), setupLimit)
  );
  const payoff = selectTakeaway(
    selection,
    outline,
    { limit: takeawayLimit, isSpoken: true },
    rotation
  );
  plan.takeaway = markUsed(
    selection,
    restoreConnectives(payoff?.excerpts ?? [], undefined, takeawayLimit)
  );

  const frameWordCount = [plan.hook, plan.setup, plan.takeaway].reduce(
    (count, beat) => count + (sumSizes(beat).wordCount || SHORTEST_PHRASE_WORD_COUNT),
    0
  );
  const valueLimit = limitForOperation(
    budget.bodyLimit,
    operation,
    Math.max(SUMMARY_LIMITS.listValue, MAX_SUMMARY_WORD_COUNT - frameWordCount)
  );
  addSupports(selection, points, valueLimit, MIN_WORD_COUNTS[operation] - frameWordCount);
}
