import { getRatio } from '../analyze/outline/segments';
import type { Outline, Unit } from '../analyze/types';
import { isWithinLimit } from '../text/textLimit';
import { createExcerpt, sumSizes } from './excerpts';
import { findSectionClosing, rankClosingSentences } from './findClosing';
import { hasTopicalPoints, rankTakeaways, type RankedUnit } from './rankTakeaways';
import { getClarity, getRepetitionPenalty } from './scorePassage';
import {
  isAvailable,
  isIncluded,
  markUsed,
  pickCandidate,
  toExcerpt,
  type Selection,
} from './selection';
import type { Passage } from './selectPassage';
import { isSelfSufficient } from './selectSegments';
import { getShortForms } from './shorten';
import type { Excerpt, FormatBudget } from './types';

type UnitPredicate = (unit: Unit) => boolean;

const TAKEAWAY_TOLERANCE = 0.25;
const SHORTLIST_LENGTH = 7;
const MIN_SCORES = {
  advice: 0.8,
  list: 0.65,
  sections: 0.55,
  story: 0.3,
  prose: 0,
};
const MAX_ANTECEDENT_COUNT = 2;
const MAX_SHORTENING_RATIO = 3;
const TITLE_SCORE = 0.75;
const CLARITY_WEIGHT = 0.35;
const MIN_CONTEXT_CLARITY = -0.3;
const MIN_CONTEXT_QUALITY = 0.7;
const PENALTIES = { excessLength: 0.3, halfThought: 0.3, shortened: 0.15, name: 0.1 };

/** `unit` with the sentences that it depends on, or alone in its longer and shorter forms. */
function getForms(selection: Selection, unit: Unit, isFree: UnitPredicate): Passage[] {
  const { units, isEnglish } = selection.analysis;
  if (!unit.needsPrevious) {
    const score =
      CLARITY_WEIGHT * getClarity(selection, unit) -
      getRepetitionPenalty(selection, unit);
    const shortForms = isIncluded(selection, unit) ? [] : getShortForms(unit, isEnglish);
    return [
      { excerpts: [toExcerpt(selection, unit, unit.standaloneText)], score },
      ...shortForms.map((excerpt) => ({
        excerpts: [excerpt],
        score: score - PENALTIES.shortened,
      })),
    ];
  }
  let start = unit.index - 1;
  while (units[start].needsPrevious && unit.index - start < MAX_ANTECEDENT_COUNT)
    start -= 1;
  const chain = units.slice(start, unit.index + 1);
  const [first] = chain;
  const isUsable = (link: Unit): boolean =>
    link.kind === 'sentence' && !link.isListItem && !link.isRepeated && isFree(link);
  if (first.needsPrevious || !chain.every(isUsable)) return [];
  const excerpts = chain.map((link) =>
    toExcerpt(selection, link, link === first ? link.standaloneText : link.text)
  );
  return [
    {
      excerpts,
      score:
        first.quality -
        1 +
        CLARITY_WEIGHT * getClarity(selection, first) -
        PENALTIES.name * first.nameStems.length,
    },
  ];
}

function fitsTarget(excerpts: Excerpt[], budget: FormatBudget): boolean {
  const size = sumSizes(excerpts);
  return (
    size.wordCount <= budget.takeawayWordCount &&
    isWithinLimit(size, budget.takeawayLimit)
  );
}

/** "It is not X." without "It is Y." is half of a thought. */
function hasSequel(unit: Unit, next: Unit | undefined): boolean {
  return (
    next?.kind === 'sentence' &&
    (next.isReversal || (next.needsPrevious && unit.cues.has('contrast')))
  );
}

function getLengthPenalty(
  { analysis }: Selection,
  excerpts: Excerpt[],
  budget: FormatBudget
): number {
  const { unit } = excerpts[excerpts.length - 1];
  const next = analysis.units[unit.index + 1];
  const losesSequel =
    hasSequel(unit, next) &&
    !fitsTarget([...excerpts, createExcerpt(next, next.text)], budget);
  const excessRatio = Math.max(
    0,
    sumSizes(excerpts).wordCount / budget.takeawayWordCount - 1
  );
  return (losesSequel ? PENALTIES.halfThought : 0) + PENALTIES.excessLength * excessRatio;
}

/** Adds the neighbouring sentences of the same thought, up to the target length. */
function addContext(
  selection: Selection,
  excerpts: Excerpt[],
  budget: FormatBudget,
  isFree: UnitPredicate
): Excerpt[] {
  const { units } = selection.analysis;
  const [first] = excerpts;
  const canAdd = (unit: Unit | undefined): unit is Unit =>
    unit?.kind === 'sentence' &&
    unit.quality > MIN_CONTEXT_QUALITY &&
    !unit.cues.has('announcement') &&
    !unit.isQuestion &&
    !unit.isRepeated &&
    isFree(unit) &&
    !isIncluded(selection, unit);

  const passage = [...excerpts];
  while (!passage[passage.length - 1].isClipped && first.unit.kind === 'sentence') {
    const next = units[passage[passage.length - 1].unit.index + 1];
    if (!canAdd(next) || next.needsNext) break;
    const continuesThought =
      !next.isBlockStart || (!next.isListItem && (next.needsPrevious || next.isReversal));
    const sequel = createExcerpt(next, next.text);
    if (!continuesThought || !fitsTarget([...passage, sequel], budget)) break;
    passage.push(sequel);
  }
  const { unit: last } = passage[passage.length - 1];
  if (passage.length > excerpts.length && hasSequel(last, units[last.index + 1]))
    passage.pop();

  const previous = units[first.unit.index - 1];
  if (first.unit.isBlockStart || first.unit.isRepeated || !canAdd(previous))
    return passage;
  if (previous.needsPrevious || getClarity(selection, previous) < MIN_CONTEXT_CLARITY)
    return passage;
  const continuation =
    first.unit.isReversal && !first.isClipped
      ? toExcerpt(selection, first.unit, first.unit.text)
      : first;
  const extended = [
    createExcerpt(previous, previous.standaloneText),
    continuation,
    ...passage.slice(1),
  ];
  return fitsTarget(extended, budget) ? extended : passage;
}

/** A title that is a claim or a command sums up its source. */
function findTitleTakeaways(selection: Selection): Passage[] {
  const { titleUnit } = selection.analysis;
  if (!titleUnit || !isAvailable(selection, titleUnit)) return [];
  const isThesis =
    isSelfSufficient(titleUnit) &&
    !titleUnit.isFirstPerson &&
    titleUnit.stems.length >= 2 &&
    titleUnit.promisedCount === null;
  return isThesis
    ? [{ excerpts: [createExcerpt(titleUnit, titleUnit.text)], score: TITLE_SCORE }]
    : [];
}

export function isAdviceList({ kind, isProcedure, segments }: Outline): boolean {
  return (
    isProcedure ||
    (kind === 'list' &&
      getRatio(segments, ({ lead }) => lead?.isImperative === true) > 0.45 &&
      getRatio(segments, ({ lead }) => lead?.isFirstPerson === true) < 0.25)
  );
}

/** Below this score, a detail of one item closes a list worse than the tone's own line does. */
function getMinScore(outline: Outline): number {
  if (isAdviceList(outline)) return MIN_SCORES.advice;
  if (!hasTopicalPoints(outline)) return MIN_SCORES.prose;
  if (outline.kind === 'list') return MIN_SCORES.list;
  return outline.isSequential ? MIN_SCORES.story : MIN_SCORES.sections;
}

/** Selects a closing statement. A point's lead is never used. */
export function planTakeaway(
  selection: Selection,
  outline: Outline,
  budget: FormatBudget
): Excerpt[] {
  const { analysis, variantIndex } = selection;
  const maxWordCount = budget.takeawayLimit.wordCount;
  const reserved = new Set(
    outline.segments.flatMap(({ lead, units }) => (lead ? [lead, units[0]] : []))
  );
  const isFree = (unit: Unit): boolean =>
    !reserved.has(unit) && isAvailable(selection, unit);
  const ranked = rankTakeaways(
    analysis,
    outline,
    (unit) =>
      isFree(unit) &&
      !unit.needsNext &&
      unit.size.wordCount <= maxWordCount * MAX_SHORTENING_RATIO
  );
  const fitsWhole = ({ unit }: RankedUnit): boolean =>
    !unit.needsPrevious && unit.size.wordCount <= maxWordCount;
  const shortlist = [
    ...ranked.filter(fitsWhole).slice(0, SHORTLIST_LENGTH),
    ...ranked.filter((entry) => !fitsWhole(entry)).slice(0, SHORTLIST_LENGTH),
    ...rankClosingSentences(selection, outline).filter(({ unit }) => isFree(unit)),
  ];
  const passages = shortlist.flatMap(({ unit, score }) =>
    getForms(selection, unit, isFree).map((form) => ({
      excerpts: form.excerpts,
      score: score + form.score - getLengthPenalty(selection, form.excerpts, budget),
    }))
  );

  const threshold = analysis.isEnglish ? getMinScore(outline) : -Infinity;
  const candidates = [...passages, ...findTitleTakeaways(selection)].filter(
    ({ excerpts, score }) =>
      score >= threshold && isWithinLimit(sumSizes(excerpts), budget.takeawayLimit)
  );
  const takeaway = pickCandidate(candidates, variantIndex, TAKEAWAY_TOLERANCE);
  return markUsed(
    selection,
    takeaway
      ? addContext(selection, takeaway.excerpts, budget, isFree)
      : findSectionClosing(selection, outline, budget)
  );
}
