import type { SourceAnalysis, Unit } from '../analyze/types';
import { isWithinLimit, type TextSize } from '../text/textLimit';
import { createExcerpt, sumSizes } from './excerpts';
import { canBeHeading } from './planPoints';
import { isMaxim, isOnSubject } from './rankTakeaways';
import { getEndScore } from './scorePassage';
import { isAvailable, toExcerpt, isIncluded, type Selection } from './selection';
import { getShortForms } from './shorten';
import type { Excerpt, FormatBudget } from './types';

/** A selectable unit with its terms in a run's score. */
export interface Step {
  excerpt: Excerpt;
  value: number;
  /** The cost of selecting the unit without the step before it. */
  startCost: number;
  /** The cost of selecting the unit without the step after it. */
  endCost: number;
  /** The cost of the text omitted since the step before. Infinity where no run may span it. */
  linkCost: number;
  /** For each word that needs an introduction, the index of the last unit that has it. */
  referenceIndexes: number[];
  isSelected: boolean;
}

export const COSTS = {
  gap: 0.28,
  /** In speech, the sentence after a good one is seldom as good, so a gap costs less. */
  spokenGap: 0.06,
  midParagraphStart: 0.25,
  midParagraphEnd: 0.18,
  contextRisk: 0.6,
  dependency: 0.7,
  missingReference: 0.09,
  abruptEnd: 0.6,
  omittedSentence: 0.06,
  lengthDeviation: 0.35,
};
const SALIENCE_WEIGHTS = { subject: 0.15, maxim: 0.1, turningPoint: 0.35 };
/** A weaker sentence is omitted, even from the middle of a run. */
const MIN_STEP_QUALITY = 0.35;
const MAX_OMITTED_WORD_COUNT = 45;

/** Favours what a summary cannot omit: the title's subject, a rule, and a story's turning point. */
function getSalience(analysis: SourceAnalysis, unit: Unit): number {
  return (
    (isOnSubject(analysis, unit) ? SALIENCE_WEIGHTS.subject : 0) +
    (isMaxim(unit) ? SALIENCE_WEIGHTS.maxim : 0) +
    (unit.cues.has('turningPoint') ? SALIENCE_WEIGHTS.turningPoint : 0)
  );
}

/** `unit` with the sentences that must share its point, such as the rest of a quotation. */
function getBoundExcerpts(units: Unit[], unit: Unit): Excerpt[] {
  const excerpts = [createExcerpt(unit, unit.text)];
  for (let index = unit.index; units[index].needsNext && units[index + 1]; index += 1)
    excerpts.push(createExcerpt(units[index + 1], units[index + 1].text));
  return excerpts;
}

/** The longest form of `unit` within `limit`, or undefined when it cannot be selected. */
function findForm(
  selection: Selection,
  unit: Unit,
  limit: TextSize
): Excerpt | undefined {
  const { units, isEnglish } = selection.analysis;
  const isRequired = isIncluded(selection, unit);
  if (!isAvailable(selection, unit) || unit.isRepeated || unit.kind === 'heading')
    return undefined;
  if (unit.quality < MIN_STEP_QUALITY && !isRequired) return undefined;
  if (isWithinLimit(sumSizes(getBoundExcerpts(units, unit)), limit))
    return toExcerpt(selection, unit, unit.text);
  return isRequired || unit.needsNext
    ? undefined
    : getShortForms(unit, isEnglish).find((form) =>
        isWithinLimit(sumSizes([form]), limit)
      );
}

/** The cost of reading `unit` directly after `previous`. */
export function getLinkCost(
  units: Unit[],
  previous: Excerpt | undefined,
  unit: Unit
): number {
  if (!previous || previous.unit.speaker !== unit.speaker) return Infinity;
  if (previous.unit.index === unit.index - 1 && !previous.isClipped) return 0;
  if (unit.needsPrevious || previous.unit.needsNext || previous.unit.isQuestion)
    return Infinity;
  let cost = COSTS.dependency * unit.dependency;
  let wordCount = 0;
  for (let index = previous.unit.index + 1; index < unit.index; index += 1) {
    cost += COSTS.omittedSentence;
    wordCount += units[index].size.wordCount;
    if (wordCount > MAX_OMITTED_WORD_COUNT) return Infinity;
  }
  return previous.unit.index < unit.index ? cost : Infinity;
}

export function createSteps(
  selection: Selection,
  pool: Unit[],
  budget: FormatBudget,
  previous: Excerpt | undefined
): Step[] {
  const { analysis, usedStems, values } = selection;
  const { units, isSpeech } = analysis;
  const gapCost = isSpeech ? COSTS.spokenGap : COSTS.gap;
  const lastIndexByStem = new Map<string, number>();
  const steps: Step[] = [];
  for (const unit of pool) {
    const excerpt = findForm(selection, unit, budget.pointLimit);
    if (!excerpt) continue;
    const startCost =
      gapCost +
      (unit.isBlockStart ? 0 : COSTS.midParagraphStart) +
      COSTS.dependency * unit.dependency +
      COSTS.contextRisk *
        (unit.contextRisk - (canBeHeading(unit) ? budget.shortLeadBonus : 0));
    const endCost =
      (unit.isBlockEnd ? 0 : COSTS.midParagraphEnd) -
      COSTS.abruptEnd * getEndScore(unit, units[unit.index + 1], 1);
    steps.push({
      excerpt,
      value: values[unit.index] * (1 + getSalience(analysis, unit)),
      startCost: unit.needsPrevious ? Infinity : startCost,
      endCost: unit.needsNext ? Infinity : endCost,
      linkCost: getLinkCost(units, steps[steps.length - 1]?.excerpt ?? previous, unit),
      referenceIndexes: unit.referenceStems
        .filter((stem) => !usedStems.has(stem))
        .map((stem) => lastIndexByStem.get(stem) ?? -1),
      isSelected: false,
    });
    for (const stem of unit.stems) lastIndexByStem.set(stem, unit.index);
  }
  return steps;
}
