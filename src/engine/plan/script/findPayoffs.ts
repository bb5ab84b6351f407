import type { Unit } from '../../analyze/types';
import { terminate } from '../../text/sentenceCase';
import { isWithinLimit, type TextSize } from '../../text/textLimit';
import { createExcerpt } from '../excerpts';
import { isAvailable, isIncluded } from '../selection';
import { isSelfSufficient } from '../selectSegments';
import { findClosingStatement } from './clauses';
import { createPassage, findPassages, getLastUnit, type Passage } from './passages';
import { isDenial } from './scoreLink';
import {
  getClauseQuality,
  getSpeechPenalty,
  getSubstance,
  type ScriptSource,
} from './scriptSource';

import { createTitlePassage } from './titles';

const MIN_SUBSTANCE = 0.3;
const MIN_FULL_WORD_COUNT = 6;
/** A remark about another person, or a clause such as "How we eat." that lacks its main clause. */
const REMARK_PATTERN = /^(?:He|She|His|Her)\b|^How (?!.* (?:is|are|matters)\b).*\.$/;
const TITLE_SCORE = 0.75;

function scorePayoff(source: ScriptSource, payoff: Passage): number {
  const units = payoff.excerpts.map(({ unit }) => unit);
  const lastUnit = getLastUnit(payoff);
  if (payoff.needsNext) return -Infinity;
  const isHalfStatement = isDenial(payoff, source.selection.analysis.units);

  const stemCount = units.reduce((count, { stems }) => count + stems.length, 0);
  const substance = Math.max(
    ...units.map((unit) => getSubstance(source.selection, unit))
  );
  // A last sentence is the author's conclusion only as far as it says something general.
  const positionScore =
    source.closeness[lastUnit.index] * Math.min(0.75, 0.45 + substance);
  return (
    substance +
    positionScore -
    (/["“]/.test(lastUnit.text) ? 0.15 : 0) +
    (lastUnit.isBlockEnd && !payoff.isClipped ? 0.12 : 0) -
    (lastUnit.isQuestion ? 0.35 : 0) -
    (lastUnit.isListItem ? (payoff.needsPrevious || units.length > 1 ? 0.5 : 0.15) : 0) -
    (units[0].dependency === 1 && payoff.needsPrevious ? 0.1 : 0) -
    (lastUnit.isFragment ? 0.55 : 0) -
    (stemCount < 2 ? 0.35 : 0) -
    (REMARK_PATTERN.test(payoff.excerpts[0].text) ? 0.35 : 0) -
    (units[0].isEnumerated ? 0.4 : 0) -
    (isHalfStatement ? 0.6 : 0) -
    (payoff.isClipped && substance < 0.4 ? 0.2 : 0) -
    (source.selection.analysis.units[lastUnit.index + 1]?.isReversal ? 0.3 : 0) -
    0.08 * Math.max(0, MIN_FULL_WORD_COUNT - payoff.size.wordCount) -
    1.8 * Math.max(...payoff.excerpts.map(getSpeechPenalty)) -
    (1 - Math.min(...units.map(getClauseQuality)))
  );
}

function findStatements(
  { selection }: ScriptSource,
  unit: Unit,
  limit: TextSize
): Passage[] {
  const isDivisible =
    selection.analysis.isEnglish &&
    isAvailable(selection, unit) &&
    !isIncluded(selection, unit);
  const statement = isDivisible ? findClosingStatement(unit) : null;
  if (!statement) return [];
  const passage = createPassage(createExcerpt(unit, terminate(statement)), {
    needsPrevious: false,
    isClipped: false,
  });
  return isWithinLimit(passage.size, limit) ? [passage] : [];
}

/** A title that is a claim or a command is the author's own summary. */
function findTitlePayoffs({ selection }: ScriptSource, limit: TextSize): Passage[] {
  const { titleUnit, isEnglish } = selection.analysis;
  if (!titleUnit || !isEnglish || !isAvailable(selection, titleUnit)) return [];
  const isClaim =
    isSelfSufficient(titleUnit) &&
    !titleUnit.isNarrative &&
    !titleUnit.hasNumber &&
    !titleUnit.tokens[0].classes.auxiliary &&
    !titleUnit.tokens[0].classes.listNoun &&
    !/[:|(]/.test(titleUnit.text) &&
    (titleUnit.isImperative || titleUnit.tokens.some(({ classes }) => classes.auxiliary));
  const passage = createTitlePassage(selection.analysis, titleUnit, titleUnit.text, {
    score: TITLE_SCORE,
  });
  return isClaim && isWithinLimit(passage.size, limit) ? [passage] : [];
}

/** The passages that can conclude the script, each with its score. */
export function findPayoffs(source: ScriptSource, limit: TextSize): Passage[] {
  const { selection, sentences, closeness } = source;
  const payoffs = sentences
    .filter(
      (unit) => closeness[unit.index] > 0 || getSubstance(selection, unit) > MIN_SUBSTANCE
    )
    .flatMap((unit) => [
      ...findPassages(selection, unit, limit),
      ...findStatements(source, unit, limit),
    ])
    .map((payoff) => ({ ...payoff, score: scorePayoff(source, payoff) }));
  return [...payoffs, ...findTitlePayoffs(source, limit)];
}
