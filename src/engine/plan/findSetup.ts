import type { Outline } from '../analyze/types';
import type { TextSize } from '../text/textLimit';
import { findExtract } from './findExtract';
import { findOpenings } from './findFrames';
import { narrowPool } from './narrowPool';
import { getOmissionTable } from './omissions';
import { addScore, getForms } from './passages';
import { getFirstUnit } from './scores';
import { keepsPromise, selectBest, type Selection } from './selection';
import type { Excerpt, FormatBudget, Passage } from './types';
import { getWeights } from './weights';

export interface SetupTarget {
  wordCount: number;
  /** The limit of the sentences after the first. */
  limit: TextSize;
  /** The number of points that follow. */
  listedCount: number;
}

const LENGTH_RATIOS = { min: 0.6, max: 1.5 };
const MIN_MAX_WORD_COUNT = 20;
const EARLY_SEGMENT_COUNT = 2;
const MIN_SPARE_UNIT_COUNT = 3;
const SHORTFALL_COST = 0.02;
/** The least score of a setup, by whether the format can omit it. */
const MIN_SCORES = { optional: -2.4, required: -3.8, statement: 0 };

/** The extract of the text before the points that best follows `hook` and leads to them. */
export function findSetup(
  selection: Selection,
  { introduction }: Outline,
  budget: FormatBudget,
  hook: Passage | null,
  { wordCount, limit, listedCount }: SetupTarget
): Excerpt[] {
  const { analysis } = selection;
  const pool = narrowPool(
    selection,
    introduction.filter((unit) => keepsPromise(unit, listedCount)),
    wordCount
  );
  const options = { limit: budget.setupLimit };
  const { contentCounts } = getOmissionTable(analysis);
  const extract = findExtract(analysis, {
    openings: findOpenings(selection, pool, options, hook).filter(
      ({ excerpts }) => excerpts.length === 1
    ),
    steps: pool.flatMap((unit) => getForms(selection, unit, options)),
    closings: [],
    scoreBareStart: () => -Infinity,
    // The rest of the introduction is a gap before the first point.
    scoreBareEnd: ({ end }) =>
      -getWeights(analysis).gap *
      Math.log(1 + contentCounts[introduction.length] - contentCounts[end]),
    bodyLimit: limit,
    minWordCount: LENGTH_RATIOS.min * wordCount,
    maxWordCount: Math.max(MIN_MAX_WORD_COUNT, LENGTH_RATIOS.max * wordCount),
    shortfallCost: SHORTFALL_COST,
    minStepCount: 0,
  });
  const requiredScore = analysis.isEnglish ? MIN_SCORES.required : -Infinity;
  const minScore = budget.isSetupOptional ? MIN_SCORES.optional : requiredScore;
  return extract?.opening && extract.score > minScore
    ? [extract.opening, ...extract.steps].flatMap(({ excerpts }) => excerpts)
    : [];
}

/** For a source with no usable introduction: a sentence on its subject that a point can spare. */
export function findGeneralStatement(
  selection: Selection,
  { segments }: Outline,
  { setupLimit }: FormatBudget
): Excerpt[] {
  const statements = segments
    .slice(0, EARLY_SEGMENT_COUNT)
    .flatMap(({ units }) => (units.length >= MIN_SPARE_UNIT_COUNT ? units : []))
    .filter(
      (unit) =>
        unit.namesSubject &&
        !unit.needsPrevious &&
        !unit.needsNext &&
        !unit.isImperative &&
        !unit.isFragment
    )
    .flatMap((unit) => getForms(selection, unit, { limit: setupLimit }))
    .map((statement) => {
      const { hook, opening, context, sequel } = getFirstUnit(statement).ratings;
      return addScore(statement, hook + opening - context - sequel);
    })
    .filter(({ score }) => score > MIN_SCORES.statement);
  return selectBest(statements, 1)[0]?.excerpts ?? [];
}
