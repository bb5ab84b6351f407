import { toProbability } from '../analyze/rating/toProbability';
import type { Unit } from '../analyze/types';

/** A logistic regression, in log-odds. docs/engine.md gives its method. */
const TERMS = {
  intercept: -4.4,
  hook: 2.4,
  importance: 1.6,
  context: -2.6,
  centrality: 1.2,
  subject: 1,
  mainKeyword: 0.8,
  question: -0.9,
  listItem: -0.5,
};
/** The bit of the source's most frequent keyword in `Unit.keywordMask`. */
const MAIN_KEYWORD_BIT = 1;

/** The probability that `unit` stands alone and says what the source is about, as a title would. */
export function rateHeadline(unit: Unit): number {
  const { ratings } = unit;
  const logOdds =
    TERMS.intercept +
    TERMS.hook * ratings.hook +
    TERMS.importance * ratings.importance +
    TERMS.context * ratings.context +
    TERMS.centrality * unit.centrality +
    (unit.namesSubject ? TERMS.subject : 0) +
    (unit.keywordMask & MAIN_KEYWORD_BIT ? TERMS.mainKeyword : 0) +
    (unit.isQuestion ? TERMS.question : 0) +
    (unit.isListItem ? TERMS.listItem : 0);
  return toProbability(logOdds);
}
