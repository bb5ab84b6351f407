import { getRatio } from '../analyze/outline/segments';
import { isMaxim } from '../analyze/isMaxim';
import type { Outline, Unit } from '../analyze/types';
import { findClosings } from './findFrames';
import { addScore, type FormOptions } from './passages';
import { getEntryCost, getLastUnit } from './scores';
import { pickCandidate, selectBest, type Selection } from './selection';
import { listUnits } from './selectOutline';
import type { Passage } from './types';

const TAKEAWAY_TOLERANCE = 0.25;
const CANDIDATE_COUNT = 6;
const FURTHER_SENTENCE_COST = 0.35;
/** Below these scores, the tone's own line closes better than the author's sentence does. */
const MIN_SCORES = { adviceList: -1.6, other: -2 };
/** The cost of using a sentence from under one point for all of them, and more when it is no maxim. */
const DETAIL_COSTS = { last: 0.3, other: 0.5, particular: 1 };

export function isAdviceList({ kind, isProcedure, segments }: Outline): boolean {
  return (
    isProcedure ||
    (kind === 'list' &&
      getRatio(segments, ({ lead }) => lead?.isImperative === true) > 0.45 &&
      getRatio(segments, ({ lead }) => lead?.isFirstPerson === true) < 0.25)
  );
}

function getDetailCost({ segments, kind }: Outline, unit: Unit): number {
  const position = segments.findIndex(({ units }) => units.includes(unit));
  if (position < 0) return 0;
  return (
    (position === segments.length - 1 ? DETAIL_COSTS.last : DETAIL_COSTS.other) *
      (kind === 'list' ? 2 : 1) +
    (isMaxim(unit) ? 0 : DETAIL_COSTS.particular)
  );
}

/** The closing statement of a list or of headed sections. Every point keeps its lead and first sentence. */
export function selectTakeaway(
  selection: Selection,
  outline: Outline,
  options: FormOptions,
  rotation: number
): Passage | null {
  const { kind, ending } = outline;
  // An item of a further list is one more tip, not a conclusion.
  const isSpareItem = (closing: Passage): boolean =>
    getLastUnit(closing).isListItem &&
    ending.filter(({ isListItem }) => isListItem).length > 1;
  const reserved = new Set(
    outline.segments.flatMap(({ lead, units }) => (lead ? [lead, units[0]] : []))
  );
  const pool = listUnits(outline).filter((unit) => !reserved.has(unit));
  const minScore = selection.analysis.isEnglish
    ? MIN_SCORES[isAdviceList(outline) ? 'adviceList' : 'other']
    : -Infinity;
  const closings = findClosings(selection, pool, options)
    .map((closing) =>
      addScore(
        closing,
        -getEntryCost(selection.analysis, closing) -
          getDetailCost(outline, getLastUnit(closing)) -
          FURTHER_SENTENCE_COST * (closing.excerpts.length - 1)
      )
    )
    .filter(
      (closing) => closing.score > minScore && !(kind === 'list' && isSpareItem(closing))
    );
  return (
    pickCandidate(selectBest(closings, CANDIDATE_COUNT), rotation, TAKEAWAY_TOLERANCE) ??
    null
  );
}
