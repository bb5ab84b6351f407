import type { TextSize } from '../../text/textLimit';
import type { Operation } from '../../types';
import { createPoint } from '../excerpts';
import { pickCandidate } from '../selection';
import type { FormatBudget, Point } from '../types';
import { findPayoffs } from './findPayoffs';
import { addDiagnosis, findSetups } from './findSetups';
import { findValuePassages } from './findValuePassages';
import { getLastUnit, hasOverlap, selectBest, type Passage } from './passages';
import { addSupport } from './planListValue';
import { createValuePlanner, type Frame, type ValueTarget } from './planProseValue';
import { collectStems, scoreEntry, scoreExit } from './scoreLink';
import type { ScriptSource } from './scriptSource';

export interface BeatRequest {
  source: ScriptSource;
  budget: FormatBudget;
  operation: Operation;
  hook: Passage | null;
  /** The rank of the combination to select among the good ones. */
  rotation: number;
}

export interface Beats {
  setup: Passage | null;
  points: Point[];
  payoff: Passage | null;
}

/** The least length of the first four beats. The call to action brings Repurpose to 85 or more. */
const MIN_WORD_COUNTS = { repurpose: 83, rewrite: 83, expand: 96, summarise: 28 };
const MAX_SUMMARY_WORD_COUNT = 38;
const MIN_SUMMARY_VALUE_WORD_COUNT = 15;
const SUMMARY_PENALTY_PER_WORD = 0.09;

const SHORTEST_PHRASE_WORD_COUNT = 3;
const SETUP_COUNT = 4;
const PAYOFF_COUNT = 4;
const TOLERANCE = 0.3;
const PAYOFF_WEIGHT = 1.3;
/** The scores of the tone's own phrases. After a list, a prompt to act is a fair payoff. */
const PHRASE_SCORES = { setup: 0, payoff: 0.3, listSetup: -0.1, listPayoff: 0.5 };
/** The cost of using a sentence from under one item for the whole list. */
const ITEM_DETAIL_PENALTY = 0.5;

export function getListLimit(
  { bodyLimit }: FormatBudget,
  operation: Operation
): TextSize {
  return operation === 'summarise'
    ? { ...bodyLimit, wordCount: MIN_SUMMARY_VALUE_WORD_COUNT }
    : bodyLimit;
}

function getValueTarget(
  { budget: { bodyLimit }, operation }: BeatRequest,
  { hook, setup, payoff }: Frame
): ValueTarget {
  const frameWordCount = [hook, setup, payoff].reduce(
    (count, beat) => count + (beat?.size.wordCount ?? SHORTEST_PHRASE_WORD_COUNT),
    0
  );
  const wordCount =
    operation === 'summarise'
      ? Math.max(MIN_SUMMARY_VALUE_WORD_COUNT, MAX_SUMMARY_WORD_COUNT - frameWordCount)
      : bodyLimit.wordCount;
  return {
    limit: { ...bodyLimit, wordCount },
    minWordCount: MIN_WORD_COUNTS[operation] - frameWordCount,
  };
}

/** The best `count` of `passages`, at most two for each last sentence. Summarise prefers short ones. */
function shortlist(
  { operation }: BeatRequest,
  passages: Passage[],
  count: number
): Passage[] {
  const penalty = operation === 'summarise' ? SUMMARY_PENALTY_PER_WORD : 0;
  const ranked = selectBest(
    passages.map((passage) => ({
      ...passage,
      score: passage.score - penalty * Math.max(0, passage.size.wordCount - 8),
    })),
    3 * count
  );
  return ranked
    .filter(
      (passage, position) =>
        ranked
          .slice(0, position)
          .filter((better) => getLastUnit(better) === getLastUnit(passage)).length < 2
    )
    .slice(0, count);
}

/** The beats of a story or an argument: the best combination of setup, value and payoff. */
export function selectProseBeats(request: BeatRequest): Beats {
  const { source, budget, hook, rotation } = request;
  // An included sentence may displace the value beat, and with it what another beat needs.
  const isSafe = ({ needsPrevious, needsNext }: Passage): boolean =>
    source.selection.includedIndexes.size === 0 || !(needsPrevious || needsNext);
  const setups = shortlist(
    request,
    findSetups(source, hook, budget.setupLimit, 0).filter(isSafe),
    SETUP_COUNT
  );
  const payoffs = shortlist(
    request,
    findPayoffs(source, budget.takeawayLimit).filter(isSafe),
    PAYOFF_COUNT
  );
  const passages = findValuePassages(source, budget.bodyLimit, setups, payoffs);
  const planValue = createValuePlanner(source, passages, hook);
  const combine = (
    setup: Passage | null,
    payoff: Passage | null
  ): (Beats & { score: number })[] => {
    if (setup && payoff && hasOverlap(setup, payoff)) return [];
    const frame = { hook, setup, payoff };
    const value = planValue(frame, getValueTarget(request, frame));
    if (!value) return [];
    const score =
      value.score +
      (setup?.score ?? PHRASE_SCORES.setup) +
      PAYOFF_WEIGHT * (payoff?.score ?? PHRASE_SCORES.payoff);
    const points = value.passages.map(({ excerpts }) => createPoint(excerpts));
    return [{ setup, points, payoff, score }];
  };

  const complete = setups.flatMap((setup) =>
    payoffs.flatMap((payoff) => combine(setup, payoff))
  );
  const combinations = [
    ...complete,
    ...setups.slice(0, 1).flatMap((setup) => combine(setup, null)),
    ...payoffs.slice(0, 1).flatMap((payoff) => combine(null, payoff)),
    ...(complete.length === 0 ? combine(null, null) : []),
  ];
  return (
    pickCandidate(combinations, rotation, TOLERANCE) ?? {
      setup: null,
      points: [],
      payoff: null,
    }
  );
}

/** The beats of a list: its items, a setup from before them, and a payoff about them all. */
export function selectListBeats(request: BeatRequest, items: Point[]): Beats {
  const { source, budget, hook, rotation } = request;
  const { outline, selection } = source;
  const { units, isEnglish } = selection.analysis;
  const itemUnits = new Set(
    outline.segments.flatMap(({ lead, units }) => (lead ? [lead, ...units] : units))
  );
  const getDetailPenalty = (passage: Passage): number => {
    const unit = getLastUnit(passage);
    if (!itemUnits.has(unit)) return 0;
    return outline.isProcedure || unit.isListItem || !unit.namesSubject
      ? 2 * ITEM_DETAIL_PENALTY
      : ITEM_DETAIL_PENALTY;
  };
  const listStart = outline.segments[0].lead?.index ?? 0;
  const pick = (passages: Passage[]): Passage | null =>
    pickCandidate(shortlist(request, passages, SETUP_COUNT), rotation, TOLERANCE) ?? null;

  const setup = pick(
    findSetups(source, hook, budget.setupLimit, items.length)
      .map((passage) => {
        const introducesList = passage.end === listStart;
        const exitScore = introducesList ? 0.1 : 0.5 * scoreExit(passage, units);
        const extended = addDiagnosis(source, passage, budget.setupLimit);
        return {
          ...extended,
          score: extended.score + exitScore - getDetailPenalty(passage),
        };
      })
      .filter(({ score }) => !isEnglish || score > PHRASE_SCORES.listSetup)
  );
  const opening = [hook, setup].filter((beat) => beat !== null);
  const knownStems = new Set([...collectStems(opening), ...selection.usedStems]);
  const payoff = pick(
    findPayoffs(source, budget.takeawayLimit)
      .filter((passage) => !opening.some((beat) => hasOverlap(beat, passage)))
      .map((passage) => ({
        ...passage,
        score:
          passage.score + scoreEntry(passage, knownStems) - getDetailPenalty(passage),
      }))
      .filter(({ score }) => !isEnglish || score > PHRASE_SCORES.listPayoff)
  );
  const target = getValueTarget(request, { hook, setup, payoff });
  const beats = payoff ? [...opening, payoff] : opening;
  return { setup, points: addSupport(source, items, beats, target), payoff };
}
