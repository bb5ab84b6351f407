import { isItemStart } from '../analyze/isItemStart';
import { getBodyUnits } from '../analyze/outline/segments';
import type { Outline, SourceAnalysis, Unit } from '../analyze/types';
import type { TextSize } from '../text/textLimit';
import { findExtract } from './findExtract';
import { findOpenings } from './findFrames';
import { narrowPool } from './narrowPool';
import { getOmissionTable } from './omissions';
import { omitFiller } from './omitFiller';
import { addScore, getForms } from './passages';
import { getFirstUnit, getLastUnit } from './scores';
import { isAvailable, keepsPromise, selectBest, type Selection } from './selection';
import { hasSpareUnit } from './selectSegments';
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
const SEARCHED_OPENING_COUNT = 3;
/** A setup may have this many words, however low its target. */
const ALLOWED_WORD_COUNT = 20;
const EARLY_SEGMENT_COUNT = 2;
/** By the importance that the best omitted sentence has over the setup's last one. */
const UNREACHED_POINT_COST = 2;
const SHORTFALL_COST = 0.02;
/** The least score of a setup, by whether the format can omit it, and of a general statement. */
const MIN_SCORES = { optional: -2.4, required: -3.8, statement: 0 };

/** The cost of omitting the rest of `introduction` after `last`: a gap, and the point that `last` leads up to. */
export function getRemainderCost(
  analysis: SourceAnalysis,
  introduction: Unit[],
  last: Passage
): number {
  const { contentCounts } = getOmissionTable(analysis);
  const end = introduction[introduction.length - 1].index + 1;
  const { importance } = getLastUnit(last).ratings;
  let maxImportance = importance;
  for (let index = last.end; index < end; index += 1) {
    const { kind, ratings } = analysis.units[index];
    if (kind === 'sentence' && ratings.importance > maxImportance)
      maxImportance = ratings.importance;
  }
  return (
    getWeights(analysis).gap *
      Math.log(1 + contentCounts[end] - contentCounts[last.end]) +
    UNREACHED_POINT_COST * (maxImportance - importance)
  );
}

/** The best-rated openings of `pool`, and the unit that follows `hook`. */
function narrowToOpenings(
  selection: Selection,
  pool: Unit[],
  hook: Passage | null
): Unit[] {
  const best = selectBest(
    pool
      .filter(
        (unit) =>
          unit.kind !== 'heading' && !unit.needsPrevious && isAvailable(selection, unit)
      )
      .map((unit) => ({ unit, score: unit.ratings.opening })),
    SEARCHED_OPENING_COUNT
  ).map(({ unit }) => unit);
  return pool.filter((unit) => best.includes(unit) || unit.index === hook?.end);
}

function findSetupAmong(
  selection: Selection,
  introduction: Unit[],
  budget: FormatBudget,
  hook: Passage | null,
  { wordCount, limit, listedCount }: SetupTarget
): Excerpt[] {
  const { analysis } = selection;
  const pool = narrowPool(
    selection,
    omitFiller(selection, introduction).filter((unit) => keepsPromise(unit, listedCount)),
    wordCount
  );
  const options = { limit: budget.setupLimit };
  const extract = findExtract(analysis, {
    openings: findOpenings(
      selection,
      narrowToOpenings(selection, pool, hook),
      { ...options, maxSentenceCount: 1 },
      hook
    ),
    steps: pool.flatMap((unit) => getForms(selection, unit, options)),
    closings: [],
    scoreBareStart: () => -Infinity,
    scoreBareEnd: (last) => -getRemainderCost(analysis, introduction, last),
    bodyLimit: limit,
    minWordCount: LENGTH_RATIOS.min * wordCount,
    maxWordCount: Math.max(ALLOWED_WORD_COUNT, LENGTH_RATIOS.max * wordCount),
    shortfallCost: SHORTFALL_COST,
    minStepCount: 0,
  });
  const requiredScore = analysis.isEnglish ? MIN_SCORES.required : -Infinity;
  const minScore = budget.isSetupOptional ? MIN_SCORES.optional : requiredScore;
  return extract?.opening && extract.score > minScore
    ? [extract.opening, ...extract.steps].flatMap(({ excerpts }) => excerpts)
    : [];
}

/** True when `excerpts` stop inside a list of short items, such as ingredients. */
function hasPartialList({ analysis }: Selection, excerpts: Excerpt[]): boolean {
  return excerpts.some(({ unit }, position) => {
    const next = analysis.units[unit.index + 1];
    return (
      unit.isListItem &&
      unit.isFragment &&
      isItemStart(next) &&
      excerpts[position + 1]?.unit !== next
    );
  });
}

/** The extract of the text before the points that best follows `hook` and leads to them. */
export function findSetup(
  selection: Selection,
  { introduction }: Outline,
  budget: FormatBudget,
  hook: Passage | null,
  target: SetupTarget
): Excerpt[] {
  const excerpts = findSetupAmong(selection, introduction, budget, hook, target);
  if (!hasPartialList(selection, excerpts)) return excerpts;
  const sentences = introduction.filter(({ isListItem }) => !isListItem);
  return findSetupAmong(selection, sentences, budget, hook, target);
}

/** For a source with no usable introduction: a sentence on its subject that a point can spare. */
export function findGeneralStatement(
  selection: Selection,
  { segments }: Outline,
  { setupLimit }: FormatBudget
): Excerpt[] {
  const statements = getBodyUnits(
    segments.slice(0, EARLY_SEGMENT_COUNT).filter(hasSpareUnit)
  )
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
