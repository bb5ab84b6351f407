import type { Outline, Unit } from '../analyze/types';
import { isWithinLimit } from '../text/textLimit';
import { createExcerpt, EXCERPT_OVERHEAD, measureHook } from './excerpts';
import { getLateStartCost } from './omissions';
import { createPassage, findPassages } from './passages';
import { rateHeadline } from './rateHeadline';
import { getExitCost, getFirstUnit, isStriking } from './scores';
import { isAvailable, keepsPromise, selectBest, type Selection } from './selection';
import { listUnits } from './selectOutline';
import type { FormatBudget, Passage } from './types';

const HEADLINE_PATTERN = /^(?:why|how|what)\b/i;
const CANDIDATE_COUNT = 12;
const MAX_SENTENCE_COUNT = 2;
const IDEAL_WORD_COUNT = 16;
/** On the scale of `titleHooks.ts`, where an informative title scores 1.25. */
const SCORES = {
  heading: 1.2,
  base: 0.6,
  rating: 0.7,
  tension: 0.9,
  context: -0.6,
  flaw: -1,
  excessWord: -0.03,
  secondSentence: -0.1,
  clipped: -0.15,
  /** Outside the introduction of prose, and of a list, where it is a detail of one point. */
  outsideIntroduction: -0.3,
  insidePoint: -0.8,
  listItem: -0.25,
  /** A likely takeaway is needed at the end. */
  closing: -1,
  spokenImportance: 1,
  spokenAside: -0.3,
  lateStart: -0.04,
};

/** For a subject or a title, on the same scale. */
const HEADLINE_SCORES = { base: 0.4, rating: 1.4, clipped: -0.1 };

/** Notes often open with a heading such as "Why beginners quit". */
export function findHeadingHooks(selection: Selection, outline: Outline): Passage[] {
  const { units, isEnglish, titleUnit } = selection.analysis;
  const [unit] = units;
  const isHeadline =
    unit.kind === 'heading' &&
    unit !== outline.heading &&
    unit !== outline.segments[0]?.lead &&
    isAvailable(selection, unit) &&
    (HEADLINE_PATTERN.test(unit.text) || !isEnglish);
  const score = titleUnit?.quality === 1 ? SCORES.heading / 2 : SCORES.heading;
  return isHeadline ? [createPassage(createExcerpt(unit, unit.text), score)] : [];
}

function scoreHeadline(headline: Passage): number {
  const unit = getFirstUnit(headline);
  return (
    HEADLINE_SCORES.base +
    HEADLINE_SCORES.rating * rateHeadline(unit) +
    SCORES.closing * unit.ratings.closing +
    SCORES.flaw * unit.ratings.flaw +
    (headline.isClipped ? HEADLINE_SCORES.clipped : 0) +
    (headline.needsNext ? -Infinity : 0)
  );
}

function scoreHook(
  { analysis }: Selection,
  hook: Passage,
  positionScore: number
): number {
  const { ratings, isQuestion, namesSubject, isListItem } = getFirstUnit(hook);

  return (
    SCORES.base +
    SCORES.rating * ratings.hook +
    SCORES.context * ratings.context +
    SCORES.flaw * Math.max(...hook.excerpts.map(({ unit }) => unit.ratings.flaw)) +
    (analysis.isSpeech ? 0 : SCORES.closing * ratings.closing) +
    (isStriking(hook) ? SCORES.tension : 0) +
    SCORES.excessWord * Math.max(0, hook.size.wordCount - IDEAL_WORD_COUNT) +
    SCORES.secondSentence * (hook.excerpts.length - 1) +
    (hook.isClipped ? SCORES.clipped : 0) +
    (analysis.isSpeech ? 0 : positionScore) +
    (isListItem ? SCORES.listItem : 0) +
    (analysis.isSpeech
      ? SCORES.spokenImportance * ratings.importance +
        SCORES.lateStart * getLateStartCost(analysis, getFirstUnit(hook)) +
        (namesSubject ? 0 : SCORES.spokenAside)
      : 0) -
    (isQuestion && !hook.needsNext ? 0 : getExitCost(analysis, hook))
  );
}

/** The sentences that stand alone as the hook, best form first. A point's lead is never one. */
export function findSentenceHooks(
  selection: Selection,
  outline: Outline,
  { hookLimit, hookKind }: FormatBudget,
  listedCount: number
): Passage[] {
  const isHeadline = hookKind === 'headline';
  const introduction = new Set(outline.introduction);
  const lateScore =
    SCORES[outline.kind === 'passages' ? 'outsideIntroduction' : 'insidePoint'];
  const leads = new Set(
    outline.segments.flatMap(({ lead }) => (lead ? [lead.index, lead.index + 1] : []))
  );
  // A hook of one sentence has no separator, so it may fill its limit exactly.
  const options = {
    limit: { ...hookLimit, characterCount: hookLimit.characterCount + EXCERPT_OVERHEAD },
    isSpoken: hookKind === 'spoken',
    maxSentenceCount: isHeadline ? 1 : MAX_SENTENCE_COUNT,
  };
  const isCandidate = (unit: Unit): boolean =>
    unit.kind === 'sentence' &&
    !unit.needsPrevious &&
    !leads.has(unit.index) &&
    unit.size.wordCount <= 2 * hookLimit.wordCount &&
    keepsPromise(unit, listedCount);
  const candidates = listUnits(outline)
    .filter(isCandidate)
    .map((unit) => ({
      unit,
      score:
        (isHeadline ? rateHeadline(unit) : unit.ratings.hook) +
        (isWithinLimit(unit.size, hookLimit) ? 1 : 0) +
        (introduction.has(unit) ? 0.2 : 0),
    }));
  return selectBest(candidates, CANDIDATE_COUNT).flatMap(({ unit }) =>
    selectBest(
      findPassages(selection, unit, options)
        .filter(
          ({ excerpts, needsPrevious }) =>
            !needsPrevious &&
            excerpts.every((excerpt) => !leads.has(excerpt.unit.index)) &&
            isWithinLimit(measureHook(excerpts), hookLimit)
        )
        .map((hook) => ({
          ...hook,
          score: isHeadline
            ? scoreHeadline(hook)
            : scoreHook(selection, hook, introduction.has(unit) ? 0 : lateScore),
        })),
      1
    )
  );
}
