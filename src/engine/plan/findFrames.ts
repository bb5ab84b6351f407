import type { SourceAnalysis, Unit } from '../analyze/types';
import { terminate } from '../text/sentenceCase';
import { isWithinLimit } from '../text/textLimit';
import { findClosingStatement } from './clauses';
import { createExcerpt } from './excerpts';
import {
  getAfterthoughtCost,
  getEarlyClosingCost,
  getLateOpeningCost,
  getLateStartCost,
} from './omissions';
import { addScore, createPassage, findPassages, type PassageOptions } from './passages';
import {
  getEntryCost,
  getExitCost,
  getFirstUnit,
  getLastUnit,
  NEUTRAL_RATING,
  isContinuation,
  scoreExcerpt,
  scoreFrame,
} from './scores';
import { isAvailable, isIncluded, selectBest, type Selection } from './selection';
import type { FormOptions, Passage } from './types';
import { getWeights } from './weights';

/** The number of best-rated sentences that are tried. A recording has more that could serve. */
const CANDIDATE_COUNTS = { written: 8, spoken: 20 };
/** A takeaway is set apart, so it pays for its context even directly after the text that it needs. */
const DETACHMENT_COST = 0.4;
/** The cost of closing before the end of the author's paragraph. */
const MID_PARAGRAPH_COST = 0.2;
const DEPENDENCE_COST = 0.3;
const PARAGRAPH_BONUS = 0.2;
const SCANNED_UNIT_COUNT = 30;
const MAX_SIGNATURE_WORD_COUNT = 6;
const ADDRESS_BONUS = 0.25;
const LONGER_PASSAGE_COST = 0.03;

function selectCandidates(
  selection: Selection,
  pool: Unit[],
  getRating: (unit: Unit) => number
): Unit[] {
  const candidates = pool
    .filter((unit) => unit.kind !== 'heading' && isAvailable(selection, unit))
    .map((unit) => ({ unit, score: getRating(unit) }));
  const count = CANDIDATE_COUNTS[selection.analysis.isSpeech ? 'spoken' : 'written'];
  return selectBest(candidates, count).map(({ unit }) => unit);
}

/**
 * The passages of `pool` that can open the body, each with its score. `previous` is the hook,
 * and null when the opening is itself the hook.
 */
export function findOpenings(
  selection: Selection,
  pool: Unit[],
  options: PassageOptions,
  previous: Passage | null
): Passage[] {
  const { analysis } = selection;
  const hookWeight = previous ? 0.3 : 1;
  const followsHook = (unit: Unit): boolean =>
    previous !== null &&
    isContinuation(previous, { start: unit.index, needsPrevious: unit.needsPrevious }) &&
    getLastUnit(previous).kind !== 'title';
  const getRating = (unit: Unit): number => {
    const rating = unit.ratings.opening + hookWeight * unit.ratings.hook;
    if (followsHook(unit)) return rating + NEUTRAL_RATING;
    return unit.needsPrevious ? -Infinity : rating;
  };
  const poolEnd = (pool[pool.length - 1]?.index ?? 0) + 1;
  return selectCandidates(selection, pool, getRating).flatMap((unit) => {
    const frameScore = scoreFrame(analysis, 'opening', getRating(unit));
    const lateCost =
      getWeights(analysis).lateOpening *
      getLateOpeningCost(
        analysis.units
          .slice(0, Math.min(unit.index, SCANNED_UNIT_COUNT))
          .filter((earlier) => isAvailable(selection, earlier))
      );
    const lateStartCost = getLateStartCost(analysis, unit);
    return findPassages(selection, unit, options)
      .filter(({ start, end }) => start === unit.index && end <= poolEnd)
      .map((opening) =>
        addScore(
          opening,
          frameScore -
            lateCost -
            lateStartCost -
            (followsHook(unit) ? 0 : getEntryCost(analysis, opening)) -
            LONGER_PASSAGE_COST * (opening.excerpts.length - 1)
        )
      );
  });
}

/** The lesson that ends `unit`, without its frame or its first clause. */
function findStatements(
  selection: Selection,
  unit: Unit,
  { limit, isSpoken }: FormOptions
): Passage[] {
  const isDivisible =
    isSpoken && selection.analysis.isEnglish && !isIncluded(selection, unit);
  const statement = isDivisible ? findClosingStatement(unit) : null;
  if (!statement) return [];
  const excerpt = createExcerpt(unit, terminate(statement));
  const passage = {
    ...createPassage(excerpt, scoreExcerpt(selection, excerpt)),
    needsPrevious: false,
  };
  return isWithinLimit(passage.size, limit) ? [passage] : [];
}

/** The score of `passage` as the last text of the output, apart from its content. */
export function scoreEnding(
  analysis: SourceAnalysis,
  passage: Passage,
  rating: number
): number {
  const unit = getLastUnit(passage);
  return (
    scoreFrame(analysis, 'closing', rating) -
    getWeights(analysis).earlyClosing * getEarlyClosingCost(analysis, unit) +
    (unit.isImperative || unit.isSecondPerson ? ADDRESS_BONUS : 0) -
    getAfterthoughtCost(unit)
  );
}

function scoreClosing({ analysis }: Selection, closing: Passage): number {
  // The last item of a list does not belong with the paragraph after it.
  if (getFirstUnit(closing).isListItem && !getLastUnit(closing).isListItem)
    return -Infinity;
  if (
    closing.excerpts.every(
      ({ unit }) => unit.isFragment && unit.size.wordCount <= MAX_SIGNATURE_WORD_COUNT
    )
  )
    return -Infinity;
  const ratings = closing.excerpts.map(({ unit }) => unit.ratings.closing);
  const rating = (Math.max(...ratings) + 2 * ratings[ratings.length - 1]) / 3;
  return (
    scoreEnding(analysis, closing, closing.isClipped ? rating / 2 : rating) -
    DETACHMENT_COST * getFirstUnit(closing).ratings.context -
    getExitCost(analysis, closing) -
    (getFirstUnit(closing).isFragment || closing.needsPrevious ? DEPENDENCE_COST : 0) +
    (getFirstUnit(closing).isBlockStart && getLastUnit(closing).isBlockEnd
      ? PARAGRAPH_BONUS
      : 0) -
    (getLastUnit(closing).isBlockEnd || analysis.isSpeech ? 0 : MID_PARAGRAPH_COST) -
    LONGER_PASSAGE_COST * (closing.excerpts.length - 1)
  );
}

/** The passages of `pool` that can be the takeaway, each with its score. */
export function findClosings(
  selection: Selection,
  pool: Unit[],
  options: FormOptions
): Passage[] {
  const candidates = selectCandidates(selection, pool, ({ ratings }) => ratings.closing);
  const poolUnits = new Set(pool);
  const starts = new Set(
    candidates.flatMap(({ index }) =>
      selection.analysis.units.slice(Math.max(0, index - 2), index + 1)
    )
  );
  return [
    ...[...starts].flatMap((unit) => findPassages(selection, unit, options)),
    ...candidates.flatMap((unit) => findStatements(selection, unit, options)),
  ]
    .filter(({ excerpts }) => excerpts.every(({ unit }) => poolUnits.has(unit)))
    .map((closing) => addScore(closing, scoreClosing(selection, closing)))
    .filter(({ score }) => score > -Infinity);
}
