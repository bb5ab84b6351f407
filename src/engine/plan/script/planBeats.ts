import { splitBefore } from '../../analyze/outline/segments';
import { isWithinLimit } from '../../text/textLimit';
import type { Operation } from '../../types';
import { createPoint } from '../excerpts';
import { findExtract } from '../findExtract';
import { findClosings, scoreEnding } from '../findFrames';
import { narrowPool } from '../narrowPool';
import { getEarlyClosingCost, getLateStartCost } from '../omissions';
import { addScore, getForms, restoreConnectives } from '../passages';
import { getFirstUnit, getLastUnit, scoreFrame } from '../scores';
import type { Selection } from '../selection';
import { listUnits } from '../selectOutline';
import type { Excerpt, FormatBudget, Passage, Plan, Point } from '../types';
import { getWeights } from '../weights';
import { findSetups } from './findSetups';
import { getSpeakingCost } from './getSpeakingCost';

export interface BeatRequest {
  selection: Selection;
  budget: FormatBudget;
  operation: Operation;
  hook: Passage | null;
  /** The rank of the candidate to select among the good ones. */
  rotation: number;
}

/** The least length of the first four beats. The call to action brings Repurpose to 85 or more. */
export const MIN_WORD_COUNTS = { repurpose: 81, rewrite: 81, expand: 94, summarise: 26 };
/** Few sentences fit a beat, so a script searches more text than its length suggests. */
const SEARCHED_WORD_COUNT = 160;
export const MAX_SUMMARY_WORD_COUNT = 35;
export const SHORTEST_PHRASE_WORD_COUNT = 3;
const PAYOFF_PHRASE_WORD_COUNT = 7;
/** A script must fill its time, so a missing word costs more than in a written format. */
const SHORTFALL_SURCHARGE = 0.7;
/** A script has too few sentences to recover from a gap, and a listener cannot look back. */
const COHERENCE_FACTOR = 2;
/** Keeps a script from avoiding a gap by stopping before the conclusion. */
const EARLY_ENDING_SURCHARGE = 0.2;
/** The costs of the tone's own phrases in place of the author's setup and payoff, by the source's language. */
const PHRASE_COSTS = {
  english: { setup: 0.9, payoff: 3.2 },
  other: { setup: 50, payoff: 1000 },
};

/** One point for each run of consecutive `excerpts`. */
function groupRuns(excerpts: Excerpt[]): Point[] {
  return splitBefore(
    excerpts,
    ({ unit }, run) => unit.index - run[run.length - 1].unit.index > 1
  ).map(createPoint);
}

/** Fills `plan`, in place, with the setup, value and payoff of a story or an argument. */
export function planProseBeats(
  plan: Plan,
  { selection, budget, operation, hook }: BeatRequest
): void {
  const pool = narrowPool(selection, listUnits(plan.outline), SEARCHED_WORD_COUNT);
  const { setupLimit, bodyLimit, takeawayLimit } = budget;
  const addSpeakingCost = (passage: Passage): Passage =>
    addScore(passage, -getSpeakingCost(passage));
  const scoreEarlyEnding = (last: Passage): number =>
    selection.analysis.isSpeech
      ? 0
      : -EARLY_ENDING_SURCHARGE *
        getEarlyClosingCost(selection.analysis, getLastUnit(last));
  // An included sentence may displace the value beat, and with it what another beat needs.
  const isSafe = ({ needsPrevious, needsNext }: Passage): boolean =>
    selection.includedIndexes.size === 0 || !(needsPrevious || needsNext);
  const phraseCosts = PHRASE_COSTS[selection.analysis.isEnglish ? 'english' : 'other'];
  const hookWordCount = hook?.size.wordCount ?? SHORTEST_PHRASE_WORD_COUNT;
  const extract = findExtract(selection.analysis, {
    openings: findSetups(selection, pool, hook, setupLimit).filter(isSafe),
    steps: pool
      .flatMap((unit) => getForms(selection, unit, { limit: bodyLimit, isSpoken: true }))
      .map(addSpeakingCost),
    closings: findClosings(selection, pool, { limit: takeawayLimit, isSpoken: true })
      .filter(isSafe)
      .map((payoff) => addScore(addSpeakingCost(payoff), scoreEarlyEnding(payoff))),
    // A first or last sentence that is too long for its own beat can still be part of the value.
    scoreBareStart: (step) =>
      hook?.needsNext
        ? -Infinity
        : scoreFrame(selection.analysis, 'opening', getFirstUnit(step).ratings.opening) -
          getLateStartCost(selection.analysis, getFirstUnit(step)) -
          phraseCosts.setup,
    // A phrase does little harm after the author's own conclusion.
    scoreBareEnd: (last) => {
      const { closing } = getLastUnit(last).ratings;
      return (
        scoreEnding(selection.analysis, last, closing) +
        scoreEarlyEnding(last) -
        phraseCosts.payoff * (1 - closing)
      );
    },
    bodyLimit,
    minWordCount: MIN_WORD_COUNTS[operation] - hookWordCount,
    maxWordCount:
      operation === 'summarise'
        ? MAX_SUMMARY_WORD_COUNT - hookWordCount
        : setupLimit.wordCount + bodyLimit.wordCount + takeawayLimit.wordCount,
    shortfallCost: getWeights(selection.analysis).shortfall + SHORTFALL_SURCHARGE,
    minStepCount: 1,
    coherenceFactor: COHERENCE_FACTOR,
    closingPhraseWordCount: PAYOFF_PHRASE_WORD_COUNT,
  });
  if (!extract) return;
  const { opening, steps } = extract;
  // A last sentence that fits the payoff closes better there than a phrase does after it.
  const last = steps[steps.length - 1];
  const movesLast =
    !extract.closing &&
    steps.length > 1 &&
    isSafe(last) &&
    isWithinLimit(last.size, takeawayLimit);
  const closing = movesLast ? steps.pop() : extract.closing;
  plan.setup = restoreConnectives(opening?.excerpts ?? [], plan.hook.at(-1), setupLimit);
  const value = restoreConnectives(
    steps.flatMap(({ excerpts }) => excerpts),
    plan.setup.at(-1),
    bodyLimit
  );
  plan.points = groupRuns(value);
  plan.takeaway = restoreConnectives(
    closing?.excerpts ?? [],
    value.at(-1),
    takeawayLimit
  );
}
