import type { SourceAnalysis, Unit } from '../analyze/types';
import { isWithinLimit } from '../text/textLimit';
import { createExcerpt, sumSizes } from './excerpts';
import { canBeHeading } from './planPoints';
import { isMaxim, isOnSubject } from './rankTakeaways';
import { getClarity, getEndScore } from './scorePassage';
import { isAvailable, isIncluded, MIN_QUALITY, type Selection } from './selection';
import { getShortForms } from './shorten';
import type { Excerpt, FormatBudget } from './types';

/** One unit's terms in the objective. Costs are in words of full value. */
interface Step {
  unit: Unit;
  /** Null when the unit cannot be selected. */
  form: Pick<Excerpt, 'text' | 'size'> | null;
  value: number;
  /** The cost of selecting the unit without its predecessor. */
  startCost: number;
  /** The cost of selecting the unit without its successor. */
  endCost: number;
  /** True when the unit may directly follow its predecessor. */
  canContinue: boolean;
}

const GAP_COST_PER_POINT_WORD = 0.09;
const UNCLEAR_START_COST = 14;
const ABRUPT_END_COST = 12;
const MID_PARAGRAPH_COST = 1.5;
/** The range of the price per word. No sentence worth less than the minimum is selected alone. */
const PRICE_RANGE = { min: 0.35, max: 1.9 };
const SALIENCE_WEIGHTS = { subject: 0.15, maxim: 0.1, turningPoint: 0.35 };
const BISECTION_COUNT = 7;

/** Favours what a summary cannot omit: the title's subject, a rule, and a story's turning point. */
function getSalience(analysis: SourceAnalysis, unit: Unit): number {
  return (
    (isOnSubject(analysis, unit) ? SALIENCE_WEIGHTS.subject : 0) +
    (isMaxim(unit) ? SALIENCE_WEIGHTS.maxim : 0) +
    (unit.cues.has('turningPoint') ? SALIENCE_WEIGHTS.turningPoint : 0)
  );
}

function createSteps(
  selection: Selection,
  pool: Unit[],
  budget: FormatBudget,
  previous: Excerpt | undefined
): Step[] {
  const { units, isEnglish, isSpeech } = selection.analysis;
  // In speech, the sentence after a good one is seldom as good, so gaps cost less.
  const gapCost = GAP_COST_PER_POINT_WORD * budget.pointWordCount * (isSpeech ? 0.4 : 1);
  const fits = (excerpt: Excerpt): boolean =>
    isWithinLimit(sumSizes([excerpt]), budget.pointLimit);
  const steps: Step[] = [];
  for (const unit of pool) {
    const isUsable =
      isAvailable(selection, unit) &&
      (unit.quality >= MIN_QUALITY || isIncluded(selection, unit)) &&
      !unit.isRepeated &&
      unit.kind !== 'heading';
    const whole = createExcerpt(unit, unit.text);
    const form = !isUsable
      ? null
      : fits(whole)
        ? whole
        : ((isIncluded(selection, unit)
            ? null
            : getShortForms(unit, isEnglish).find(fits)) ?? null);
    const last = steps[steps.length - 1];
    const continuesOutput =
      previous?.unit.index === unit.index - 1 && !previous.isClipped;
    const startCost = unit.needsPrevious
      ? Infinity
      : gapCost +
        (unit.isBlockStart ? 0 : MID_PARAGRAPH_COST) -
        UNCLEAR_START_COST *
          (getClarity(selection, unit) +
            (canBeHeading(unit) ? budget.shortLeadBonus : 0));
    steps.push({
      unit,
      form,
      value: selection.values[unit.index] * (1 + getSalience(selection.analysis, unit)),
      startCost: continuesOutput ? 0 : startCost,
      endCost: unit.needsNext
        ? Infinity
        : 1 - ABRUPT_END_COST * getEndScore(unit, units[unit.index + 1], 1),
      canContinue:
        last?.unit.index === unit.index - 1 &&
        last.unit.speaker === unit.speaker &&
        last.form?.text === last.unit.text,
    });
  }
  return steps;
}

/** Viterbi search for the most valuable subsequence when every word costs `price`. */
function findBestSteps(steps: Step[], price: number): Step[] {
  const continuesRun: boolean[] = [];
  const followsRun: boolean[] = [];
  let selectedScore = -Infinity;
  let skippedScore = 0;
  let endCost = 0;
  for (const step of steps) {
    const endedScore = selectedScore - endCost;
    followsRun.push(endedScore > skippedScore);
    skippedScore = Math.max(skippedScore, endedScore);
    const continuedScore = step.canContinue ? selectedScore : -Infinity;
    const startedScore = skippedScore - step.startCost;
    continuesRun.push(continuedScore >= startedScore);
    const gain = step.form ? step.form.size.wordCount * (step.value - price) : -Infinity;
    selectedScore = Math.max(continuedScore, startedScore) + gain;
    endCost = step.endCost;
  }

  const selected: Step[] = [];
  let isSelected = selectedScore - endCost > skippedScore;
  for (let index = steps.length - 1; index >= 0; index -= 1) {
    if (isSelected) selected.push(steps[index]);
    isSelected = (isSelected && continuesRun[index]) || followsRun[index];
  }
  return selected.reverse();
}

/**
 * Selects about `wordCount` words of `pool` as a few runs of consecutive sentences. A gap
 * has a cost, which is higher where the sentence after it is unclear alone.
 */
export function selectRuns(
  selection: Selection,
  pool: Unit[],
  budget: FormatBudget,
  wordCount: number,
  previous: Excerpt | undefined
): Excerpt[] {
  const steps = createSteps(selection, pool, budget, previous);
  let { min, max } = PRICE_RANGE;
  let best: Step[] = [];
  let bestDistance = Infinity;
  for (let round = 0; round <= BISECTION_COUNT; round += 1) {
    const price = round === 0 ? min : (min + max) / 2;
    const selected = findBestSteps(steps, price);
    const surplus =
      selected.reduce((sum, { form }) => sum + (form?.size.wordCount ?? 0), 0) -
      wordCount;
    if (Math.abs(surplus) < bestDistance)
      [best, bestDistance] = [selected, Math.abs(surplus)];
    if (surplus > 0) min = price;
    else if (round === 0) break;
    else max = price;
  }
  return best.map(({ unit, form }) =>
    createExcerpt(unit, form?.text ?? unit.text, isIncluded(selection, unit))
  );
}
