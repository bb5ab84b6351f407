import type { Outline, Unit } from '../analyze/types';
import { isWithinLimit } from '../text/textLimit';
import { createExcerpt, measureHook } from './excerpts';
import { isThesis } from './rankTakeaways';
import {
  isAvailable,
  keepsPromise,
  toExcerpt,
  isLongRecording,
  MAX_SHORT_SEGMENT_COUNT,
  type Selection,
} from './selection';
import type { Passage } from './selectPassage';
import { findFirstSentence } from './selectSetup';
import { getShortForms } from './shorten';
import { findTitleHooks } from './titleHooks';
import type { FormatBudget } from './types';

const HEADLINE_PATTERN = /^(?:why|how|what)\b/i;
const IDEAL_WORD_COUNT = 16;
const MAX_BODY_HOOK_WORD_COUNT = 18;
const MAX_SEQUENCE_WORD_COUNT = 26;
const SCORES = {
  heading: 1,
  headlineHeadingBonus: 0.3,
  firstSentence: 0.25,
  outsideIntroduction: -0.45,
  outsideSpokenIntroduction: -0.15,
  shortened: -0.15,
  unfinished: -0.3,
  twist: 0.2,
};

/** How much `unit` draws a reader in, apart from how important it is. */
function getHookScore(unit: Unit, wordCount: number): number {
  const { cues } = unit;
  const tension = (cues.has('contrast') ? 1 : 0) + (cues.has('problem') ? 1 : 0);
  const appeal =
    0.15 * tension * (tension + 0.6) +
    (unit.hasNumber ? 0.15 : 0) +
    (unit.isQuestion ? 0.15 : 0) +
    (unit.isSecondPerson ? 0.08 : 0) +
    (cues.has('generalization') ? 0.1 : 0) +
    (unit.namesSubject ? 0.3 : 0) +
    0.2 * unit.centrality +
    0.2 -
    0.03 * Math.max(0, wordCount - IDEAL_WORD_COUNT);
  const obscurity =
    0.6 * unit.contextRisk +
    (unit.dependency > 0.2 ? 0.2 : 0) +
    0.08 * unit.referenceStems.length +
    (unit.stems.length < 2 ? 0.2 : 0) +
    (unit.isFragment ? 0.3 : 0) +
    (unit.isImperative ? 0.15 : 0) +
    (unit.isListItem ? 0.2 : 0) +
    (cues.has('signpost') ? 0.3 : 0) +
    (1 - unit.quality);
  return appeal - obscurity;
}

const completesPrevious = (unit: Unit | undefined): boolean =>
  unit?.kind === 'sentence' &&
  !unit.isListItem &&
  unit.needsPrevious &&
  unit.isFragment &&
  !unit.isQuestion;

/** The short sentences after `unit` that complete or overturn it. */
function getSequels(selection: Selection, unit: Unit, introduction: Set<Unit>): Unit[] {
  const { units } = selection.analysis;
  const sequels: Unit[] = [];
  let wordCount = unit.size.wordCount;
  for (
    let next = units[unit.index + 1];
    introduction.has(next);
    next = units[next.index + 1]
  ) {
    wordCount += next.size.wordCount;
    const isTwist =
      sequels.length === 0 &&
      next.kind === 'sentence' &&
      !next.isListItem &&
      (next.needsPrevious || next.isReversal);
    const isUsable =
      isAvailable(selection, next) &&
      !next.needsNext &&
      !next.isRepeated &&
      next.promisedCount === null &&
      next.quality > 0.7;
    if (
      !(isTwist || completesPrevious(next)) ||
      !isUsable ||
      wordCount > MAX_SEQUENCE_WORD_COUNT
    )
      break;
    sequels.push(next);
  }
  return sequels;
}

function findSentenceHooks(
  selection: Selection,
  unit: Unit,
  budget: FormatBudget,
  introduction: Set<Unit>
): Passage[] {
  const { units, isEnglish } = selection.analysis;
  const whole = toExcerpt(selection, unit, unit.standaloneText);
  const fits = isWithinLimit(whole.size, budget.hookLimit);
  const next = units[unit.index + 1];
  const isUnfinished =
    next?.isReversal || (budget.hookKind === 'sentence' && completesPrevious(next));
  const forms = fits || whole.isRequired ? [whole] : getShortForms(unit, isEnglish);
  const hooks = (unit.needsNext ? [] : forms).map((excerpt) => ({
    excerpts: [excerpt],
    score:
      getHookScore(unit, excerpt.size.wordCount) +
      (excerpt.isClipped ? SCORES.shortened : 0) +
      (isUnfinished ? SCORES.unfinished : 0),
  }));
  const sequels =
    budget.hookKind === 'sentence' && fits
      ? getSequels(selection, unit, introduction)
      : [];
  if (sequels.length === 0) return hooks;
  const hasTwist =
    next.isReversal || next.cues.has('problem') || next.cues.has('contrast');
  const excerpts = [
    whole,
    ...sequels.map((sequel) => toExcerpt(selection, sequel, sequel.text)),
  ];
  return [
    ...hooks,
    {
      excerpts,
      score:
        getHookScore(unit, measureHook(excerpts).wordCount) +
        (hasTwist ? SCORES.twist : 0),
    },
  ];
}

/** The short sentences after the introduction that may be moved up as the hook. */
function getBodyCandidates(
  { analysis, variantIndex }: Selection,
  { kind, segments }: Outline,
  { hookKind, hookLimit }: FormatBudget
): Unit[] {
  const { isEnglish, isSpeech, titleUnit } = analysis;
  const maxWordCount = Math.min(hookLimit.wordCount, MAX_BODY_HOOK_WORD_COUNT);
  const isCandidate = ({ size, namesSubject }: Unit): boolean =>
    size.wordCount <= maxWordCount && (namesSubject || !isEnglish);
  const isLongProse = kind === 'passages' && segments.length > MAX_SHORT_SEGMENT_COUNT;
  if (
    !isEnglish ||
    (hookKind === 'headline' && titleUnit === null) ||
    (isLongProse && (isSpeech || variantIndex > 0))
  )
    return segments.flatMap(({ units }) => units.filter(isCandidate));
  if (hookKind !== 'sentence' || titleUnit?.quality !== 1) return [];
  // Under a title. A point keeps its first sentence, and the last point may hold the takeaway.
  return segments
    .slice(0, -1)
    .flatMap(({ lead, units }) => units.slice(lead ? 1 : 0))
    .filter(
      (unit) => isCandidate(unit) && (variantIndex > 0 || isThesis(analysis, unit))
    );
}

/** Candidate hooks: the title, an opening heading, and standalone sentences. */
export function findHooks(
  selection: Selection,
  outline: Outline,
  budget: FormatBudget,
  listedCount: number
): Passage[] {
  const { isEnglish } = selection.analysis;
  const { hookLimit, hookKind } = budget;
  const introduction = new Set(outline.introduction);
  const firstSentence = findFirstSentence(outline);
  const getPositionScore = (unit: Unit): number => {
    if (isLongRecording(selection.analysis, outline))
      return introduction.has(unit) ? 0 : SCORES.outsideSpokenIntroduction;
    if (unit === firstSentence) return SCORES.firstSentence;
    return introduction.has(unit) ? 0 : SCORES.outsideIntroduction;
  };
  const bodyUnits = getBodyCandidates(selection, outline, budget);

  const hooks = [...outline.introduction, ...bodyUnits].flatMap((unit): Passage[] => {
    if (
      unit.needsPrevious ||
      unit.kind === 'label' ||
      !keepsPromise(unit, listedCount) ||
      !isAvailable(selection, unit)
    )
      return [];
    if (unit.kind === 'sentence') {
      return findSentenceHooks(selection, unit, budget, introduction).map(
        ({ excerpts, score }) => ({ excerpts, score: score + getPositionScore(unit) })
      );
    }
    const isOpeningHeadline =
      unit.index === 0 &&
      unit !== outline.heading &&
      (HEADLINE_PATTERN.test(unit.text) || !isEnglish);
    const score =
      SCORES.heading + (hookKind === 'sentence' ? 0 : SCORES.headlineHeadingBonus);
    return isOpeningHeadline
      ? [{ excerpts: [createExcerpt(unit, unit.text)], score }]
      : [];
  });
  return [...findTitleHooks(selection, budget, listedCount), ...hooks].filter(
    ({ excerpts }) => isWithinLimit(measureHook(excerpts), hookLimit)
  );
}
