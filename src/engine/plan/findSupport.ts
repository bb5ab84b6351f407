import type { Unit } from '../analyze/types';
import type { TextSize } from '../text/textLimit';
import { findExtract, type Extract } from './findExtract';
import { narrowPool } from './narrowPool';
import { addScore, createPassage, getForms, type FormOptions } from './passages';
import { getFirstUnit, getLastUnit, isRestatement } from './scores';
import type { Selection } from './selection';
import type { Excerpt, Point } from './types';
import { getWeights } from './weights';

export interface SupportTarget extends FormOptions {
  /** The limit of all sentences together. `limit` is that of one. */
  totalLimit: TextSize;
  minWordCount: number;
  /** True when the lead does not make the point by itself. */
  isRequired: boolean;
}

const SCORES = {
  sharedKeyword: 0.08,
  restatement: -0.5,
  ambiguousReference: -0.9,
  importance: 2,
  /** For starting after the first sentence, which under a lead leaves no visible gap. */
  lateStart: -0.1,
  /** For ending inside an account, before its outcome. */
  unfinishedAccount: -0.5,
  advice: 0.3,
  /** For ending on the problem, before the section's "But". */
  beforeReversal: -0.5,
};
const MAX_REVERSAL_DISTANCE = 3;
const NEUTRAL_IMPORTANCE = 0.24;

const BACKWARD_OPENING_PATTERN =
  /^(?:This|That|These|Those|He|She|For example|For instance)\b/;
/** Under a heading, these can only mean the heading's own tip. */
const NAMES_HEADING_PATTERN = /\bthis (?:one|tip|rule|step|habit|lesson)\b/i;

function getAmbiguityScore({ text }: Unit): number {
  return BACKWARD_OPENING_PATTERN.test(text) ? -Infinity : SCORES.ambiguousReference;
}

function scoreRelation(unit: Unit, lead: Unit): number {
  // "This" under a heading may mean the text before the heading.
  const isAmbiguous =
    lead.kind === 'heading' &&
    unit.index === lead.index + 1 &&
    unit.dependency === 1 &&
    !NAMES_HEADING_PATTERN.test(unit.text);
  return (
    SCORES.importance * (unit.ratings.importance - NEUTRAL_IMPORTANCE) +
    (unit.stems.some((stem) => lead.stems.includes(stem)) ? SCORES.sharedKeyword : 0) +
    (isRestatement(unit, lead) ? SCORES.restatement : 0) +
    (isAmbiguous ? getAmbiguityScore(unit) : 0)
  );
}

function canSkipAfter(lead: Unit): boolean {
  return lead.kind === 'heading' || (!lead.needsNext && !lead.isQuestion);
}

/** A section often opens with an anecdote or a problem, and makes its point later. */
function scoreLastUnit(unit: Unit, lead: Unit, pool: Unit[]): number {
  if (unit === lead) return 0;
  if (unit.role === 'advice' || unit.role === 'conclusion') return SCORES.advice;
  const isUnfinished =
    unit.isNarrative &&
    pool.some(({ index, isNarrative }) => index > unit.index && !isNarrative);
  const isReversed = pool.some(
    ({ index, isReversal }) =>
      isReversal && index > unit.index && index <= unit.index + MAX_REVERSAL_DISTANCE
  );
  return (
    (isUnfinished ? SCORES.unfinishedAccount : 0) +
    (isReversed ? SCORES.beforeReversal : 0)
  );
}

function findSupportExtract(
  selection: Selection,
  { lead, pool }: Point,
  target: SupportTarget
): Extract | null {
  const options = { ...target, dividesClauses: false };
  const forms = narrowPool(selection, pool, target.minWordCount).flatMap((unit) =>
    getForms(selection, unit, options)
  );
  const opening = lead && {
    ...createPassage(lead),
    size: { wordCount: 0, characterCount: 0 },
  };
  return findExtract(selection.analysis, {
    openings: opening
      ? [{ ...opening, needsNext: opening.needsNext && lead.unit.kind === 'label' }]
      : [],
    steps: lead
      ? forms.map((form) => addScore(form, scoreRelation(getFirstUnit(form), lead.unit)))
      : forms,
    closings: [],
    scoreBareStart: () =>
      !lead ? 0 : canSkipAfter(lead.unit) ? SCORES.lateStart : -Infinity,
    scoreBareEnd: (last) =>
      lead ? scoreLastUnit(getLastUnit(last), lead.unit, pool) : 0,
    bodyLimit: target.totalLimit,
    minWordCount: target.minWordCount,
    maxWordCount: target.totalLimit.wordCount,
    shortfallCost: getWeights(selection.analysis).shortfall,
    minStepCount: target.isRequired ? 1 : 0,
  });
}

/** The sentences of `point.pool` that best follow its lead, and their score. */
export function findSupport(
  selection: Selection,
  point: Point,
  target: SupportTarget
): { excerpts: Excerpt[]; score: number } {
  const extract =
    target.totalLimit.wordCount > 0 ? findSupportExtract(selection, point, target) : null;
  return {
    excerpts: extract?.steps.flatMap(({ excerpts }) => excerpts) ?? [],
    score: extract?.score ?? -Infinity,
  };
}
