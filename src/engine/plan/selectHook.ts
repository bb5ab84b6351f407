import type { Outline, Unit } from '../analyze/types';
import { countWords } from '../text/countWords';
import { capitalize } from '../text/sentenceCase';
import { isWithinLimit, type TextSize } from '../text/textLimit';
import { createExcerpt, sumSizes } from './excerpts';
import type { Passage } from './selectPassage';
import { isAvailable, isIncluded, namesSubject, type Selection } from './selection';
import { isSelfSufficient } from './selectSegments';
import { getShortForms } from './shorten';
import type { Excerpt, FormatBudget } from './types';

const TITLE_PART_PATTERN = /[:：] ?| [–—|-] |—| \(/;
const LEADING_COUNT_PATTERN =
  /^(?:(?:the|my|our|top) )*(?:\d+|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve) /i;
const TITLE_TAIL_PATTERN =
  /, (?:not|and|or) | (?:to|for|with|in|at|from|while|by|without|using|as) /gi;
const TITLE_OPEN_END_PATTERN =
  /[,:("“]|\b(?:how|ways?|time|tips|guide|need|want|learned|is|are|up|set|go|and|the|an?)$/i;
const MIN_TITLE_PREFIX_WORD_COUNT = 4;
const HEADLINE_PATTERN = /^(?:why|how|what)\b/i;
const MAX_PAIR_WORD_COUNT = 26;
const SCORES = {
  title: 1.05,
  headlineTitleBonus: 0.6,
  weakTitle: 0.55,
  titlePart: -0.15,
  heading: 1,
  outsideIntroduction: -0.45,
  shortened: -0.15,
};

/** How much `unit` draws a reader in, apart from how important it is. */
function getHookScore(selection: Selection, unit: Unit, wordCount: number): number {
  const { cues } = unit;
  const tension = (cues.has('contrast') ? 1 : 0) + (cues.has('problem') ? 1 : 0);
  const appeal =
    0.15 * tension * (tension + 0.4) +
    (unit.hasNumber ? 0.15 : 0) +
    (unit.isQuestion ? 0.15 : 0) +
    (unit.isSecondPerson ? 0.08 : 0) +
    (cues.has('generalization') ? 0.1 : 0) +
    (namesSubject(selection.analysis, unit) ? 0.3 : 0) +
    0.2 * unit.centrality +
    (wordCount <= 16 ? 0.2 : 0.2 - 0.03 * (wordCount - 16));
  const obscurity =
    1.2 * unit.contextRisk +
    (unit.dependency > 0.3 ? 0.2 : 0) +
    0.08 * unit.referenceStems.length +
    (unit.stems.length < 2 ? 0.2 : 0) +
    (unit.isFragment ? 0.3 : 0) +
    (unit.isImperative ? 0.15 : 0) +
    (unit.isListItem ? 0.2 : 0) +
    (cues.has('signpost') ? 0.3 : 0) +
    (1 - unit.quality);
  return appeal - obscurity;
}

/** The title without a trailing phrase, longest first. Each keeps at least half of its words. */
function getTitlePrefixes(title: string): string[] {
  const minWordCount = Math.max(MIN_TITLE_PREFIX_WORD_COUNT, countWords(title) / 2);
  return [...title.matchAll(TITLE_TAIL_PATTERN)]
    .map(({ index }) => title.slice(0, index))
    .filter(
      (prefix) =>
        countWords(prefix) >= minWordCount && !TITLE_OPEN_END_PATTERN.test(prefix)
    )
    .reverse();
}

function findTitleHooks(
  selection: Selection,
  budget: FormatBudget,
  listedCount: number
): Passage[] {
  const { titleUnit, isEnglish, units } = selection.analysis;
  if (!titleUnit || !isAvailable(selection, titleUnit)) return [];
  let title = titleUnit.text;
  if (titleUnit.promisedCount !== null && titleUnit.promisedCount !== listedCount) {
    if (!LEADING_COUNT_PATTERN.test(title)) return [];
    title = capitalize(title.replace(LEADING_COUNT_PATTERN, ''));
  }
  const isInformative =
    !isEnglish ||
    (titleUnit.quality === 1 &&
      titleUnit.stems.length >= (budget.hookKind === 'headline' ? 1 : 2) &&
      units.some(({ stems }) => stems.some((stem) => titleUnit.stems.includes(stem))));
  // "Challah Bread" is a fine title, but a speaker would put it in a sentence.
  const isSpokenLabel =
    budget.hookKind === 'spoken' &&
    selection.analysis.topic !== null &&
    !isSelfSufficient(titleUnit) &&
    !titleUnit.isQuestion &&
    titleUnit.size.wordCount <= 4;
  if (isSpokenLabel) return [];
  const score = isInformative
    ? SCORES.title + (budget.hookKind === 'sentence' ? 0 : SCORES.headlineTitleBonus)
    : SCORES.weakTitle;
  const whole = createExcerpt(titleUnit, title);
  if (isWithinLimit(whole.size, budget.hookLimit)) return [{ excerpts: [whole], score }];
  const parts = title
    .split(TITLE_PART_PATTERN)
    .filter((part) => countWords(part) >= 3 && !/[()"“”]/.test(part));
  return [...parts, ...(isEnglish ? getTitlePrefixes(title) : [])].map(
    (part, position) => ({
      excerpts: [createExcerpt(titleUnit, capitalize(part))],
      score: score + SCORES.titlePart * (1 + position / 2),
    })
  );
}

function getSentenceForms(selection: Selection, unit: Unit, limit: TextSize): Excerpt[] {
  if (isIncluded(selection, unit)) return [createExcerpt(unit, unit.text, true)];
  if (unit.size.wordCount > limit.wordCount * 3) return [];
  const whole = createExcerpt(unit, unit.standaloneText);
  return isWithinLimit(whole.size, limit)
    ? [whole]
    : getShortForms(unit, selection.analysis.isEnglish);
}

/** Candidate hooks: the title, an opening heading, and one or two standalone sentences. */
export function findHooks(
  selection: Selection,
  outline: Outline,
  budget: FormatBudget,
  listedCount: number
): Passage[] {
  const { units, isEnglish, isSpeech } = selection.analysis;
  const { hookLimit, hookKind } = budget;
  const hooks = findTitleHooks(selection, budget, listedCount);
  const introduction = new Set(outline.introduction);
  const firstSentence = outline.introduction.find(
    (unit) => unit.kind === 'sentence' && unit.quality > 0.5
  );
  // An authored point keeps its sentences, unless a short hook has no other candidate.
  const searchesBody =
    (outline.kind === 'passages' &&
      (isSpeech || hookKind === 'spoken' || selection.variantIndex > 0)) ||
    (!isEnglish && hookKind !== 'sentence');
  const pool = searchesBody
    ? [...outline.introduction, ...outline.segments.flatMap((segment) => segment.units)]
    : outline.introduction;

  for (const unit of pool) {
    const breaksPromise =
      unit.promisedCount !== null && unit.promisedCount !== listedCount;
    if (
      unit.needsPrevious ||
      unit.kind === 'label' ||
      breaksPromise ||
      !isAvailable(selection, unit)
    )
      continue;
    if (unit.kind === 'heading') {
      const isOpeningHeadline =
        unit.index === 0 &&
        unit !== outline.heading &&
        (HEADLINE_PATTERN.test(unit.text) || !isEnglish);
      if (isOpeningHeadline)
        hooks.push({
          excerpts: [createExcerpt(unit, unit.text)],
          score: SCORES.heading + (hookKind === 'sentence' ? 0 : 0.3),
        });
      continue;
    }
    const positionScore = introduction.has(unit)
      ? unit === firstSentence && !isSpeech
        ? 0.2
        : 0
      : SCORES.outsideIntroduction * (isSpeech ? 0.3 : 1);
    if (
      !introduction.has(unit) &&
      unit.size.wordCount > Math.min(hookLimit.wordCount, 18)
    )
      continue;
    const forms = getSentenceForms(selection, unit, hookLimit);
    const next = units[unit.index + 1];
    for (const excerpt of unit.needsNext ? [] : forms) {
      const score =
        getHookScore(selection, unit, excerpt.size.wordCount) +
        positionScore +
        (excerpt.isClipped ? SCORES.shortened : 0);
      hooks.push({ excerpts: [excerpt], score: score - (next?.isReversal ? 0.3 : 0) });
    }
    const canPair =
      hookKind === 'sentence' &&
      forms[0]?.isClipped === false &&
      introduction.has(next) &&
      next.kind === 'sentence' &&
      !next.needsNext &&
      !next.isListItem &&
      (next.needsPrevious || next.isReversal) &&
      !units[unit.index + 2]?.isFragment &&
      isAvailable(selection, next) &&
      next.key !== unit.key &&
      next.promisedCount === null &&
      unit.size.wordCount + next.size.wordCount <= MAX_PAIR_WORD_COUNT;
    if (canPair) {
      const tension =
        next.isReversal || next.cues.has('problem') || next.cues.has('contrast')
          ? 0.25
          : -0.05;
      hooks.push({
        excerpts: [forms[0], createExcerpt(next, next.text, isIncluded(selection, next))],
        score:
          getHookScore(selection, unit, unit.size.wordCount) +
          positionScore +
          tension -
          (1 - next.quality),
      });
    }
  }
  return hooks.filter(({ excerpts }) =>
    isWithinLimit(
      excerpts.length === 1 ? excerpts[0].size : sumSizes(excerpts),
      hookLimit
    )
  );
}
