import { restoreSentenceCase } from '../../analyze/titleCase';
import type { SourceAnalysis, Unit } from '../../analyze/types';
import { capitalize } from '../../text/sentenceCase';
import { fitsLimit, isWithinLimit, type TextSize } from '../../text/textLimit';
import { createExcerpt } from '../excerpts';
import { isAvailable, keepsPromise } from '../selection';
import { findTitleHooks } from '../titleHooks';
import type { FormatBudget } from '../types';
import { getAppeal } from './findSetups';
import { createPassage, getForms, type Passage } from './passages';
import { scoreEntry, scoreExit } from './scoreLink';
import {
  getFluency,
  getSpeechPenalty,
  hasTitleStem,
  type ScriptSource,
} from './scriptSource';

/** `passage` is null for the tone's template. */
export interface Hook {
  passage: Passage | null;
  score: number;
}

const SCORES = {
  title: 1.2,
  titlePart: 1.05,
  vagueTitle: 0.5,
  heading: 1.1,
  maxSentence: 1.1,
  topicPhrase: 0.85,
  topicNoun: 0.7,
  noTopic: -0.3,
};
const MAX_POSITION = 12;
const MIN_WORD_COUNT = 3;
const HEADLINE_PATTERN = /^(?:why|how|what)\b/i;
const QUESTION_PATTERN =
  /^(?:(?:what|why|how|when|where|who)(?: exactly)? )?(?:is|are|do(?= (?:I|we|you) )|does|did|can|should|will) /i;
const INTENSIFIER_PATTERN =
  /\b(?:exactly|even|really|actually|truly|very|ever|absolutely) /gi;
const TITLE_OPENING_PATTERN =
  /^(?:on|some|an?(?! (?:few|lot|little|year|month|week|day)\b)|the(?= \w+s\b)) /i;
const REVERSED_TITLE_PATTERN =
  /[.?!:—] ?.*(?:\b(?:not|but|until|unless|or is it)\b|n['’]t)/i;
const PICTOGRAPH_PATTERN = new RegExp('[\\p{Extended_Pictographic}\\uFE0F\\u200D]', 'gu');

/** `title` as a speaker would say it, with no emoji, in sentence case, and as a question if it is one. */
function toSpokenTitle(title: string, { units, isEnglish }: SourceAnalysis): string {
  const text = title.replace(PICTOGRAPH_PATTERN, '').trim() || title;
  if (!isEnglish) return text;
  const lacksQuestionMark = QUESTION_PATTERN.test(text) && /^[\w'’ -]+$/.test(text);
  return restoreSentenceCase(text, units, true) + (lacksQuestionMark ? '?' : '');
}

/** `title` without the words that add nothing to it, where that makes it fit `limit`. */
function condenseTitle(title: string, limit: TextSize): string[] {
  if (fitsLimit(title, limit) || /\bnot\b|n['’]t/i.test(title)) return [];
  const unpadded = title.replace(INTENSIFIER_PATTERN, '');
  return [unpadded, capitalize(unpadded.replace(TITLE_OPENING_PATTERN, ''))]
    .filter((text) => fitsLimit(text, limit))
    .slice(0, 1);
}

function findSpokenTitles(
  { selection, sentences }: ScriptSource,
  budget: FormatBudget,
  listedCount: number
): Passage[] {
  const { analysis } = selection;
  const { titleUnit } = analysis;
  if (!titleUnit) return [];
  const findTitles = (hookLimit: TextSize): string[] =>
    findTitleHooks(selection, { ...budget, hookLimit }, listedCount).map(
      ({ excerpts }) => excerpts[0].text
    );
  const [wholeTitle] = findTitles(budget.bodyLimit);
  if (!wholeTitle) return [];
  // "Writing is easy. Editing is not." makes its point only as a whole.
  const parts = REVERSED_TITLE_PATTERN.test(wholeTitle)
    ? []
    : findTitles(budget.hookLimit);
  const condensed = analysis.isEnglish ? condenseTitle(wholeTitle, budget.hookLimit) : [];
  const namesSubject =
    titleUnit.quality === 1 &&
    (titleUnit.stems.length > 1 || titleUnit.size.wordCount > MIN_WORD_COUNT) &&
    sentences.some((sentence) => hasTitleStem(selection, sentence));
  return [...new Set([wholeTitle, ...condensed, ...parts])].map((text, position) => {
    const score = text === wholeTitle ? SCORES.title : SCORES.titlePart - 0.05 * position;
    return createPassage(createExcerpt(titleUnit, toSpokenTitle(text, analysis)), {
      score: namesSubject ? score : SCORES.vagueTitle,
      isClipped: false,
    });
  });
}

/** Notes often open with a heading such as "Why beginners quit". */
function findOpeningHeadings({ selection, outline }: ScriptSource): Passage[] {
  const { units, isEnglish } = selection.analysis;
  const [unit] = units;
  const isHeadline =
    unit.kind === 'heading' &&
    outline.introduction.includes(unit) &&
    unit !== outline.heading &&
    isAvailable(selection, unit) &&
    (HEADLINE_PATTERN.test(unit.text) || !isEnglish);
  const score = selection.analysis.titleUnit?.quality === 1 ? 0.6 : SCORES.heading;
  return isHeadline ? [createPassage(createExcerpt(unit, unit.text), { score })] : [];
}

function scoreSentenceHook(
  source: ScriptSource,
  hook: Passage,
  position: number
): number {
  const { selection, isComplete } = source;
  const [excerpt] = hook.excerpts;
  const { unit, size } = excerpt;
  const namesSubject = unit.namesSubject || hasTitleStem(selection, unit);
  return (
    scoreEntry(hook, new Set()) +
    (unit.isQuestion && !hook.needsNext ? 0 : scoreExit(hook, selection.analysis.units)) +
    getAppeal(unit) +
    (namesSubject ? 0.35 : -0.1) -
    (unit.isFragment ? 0.2 : 0) -
    (hook.isClipped ? 0.15 : 0) +
    (isComplete ? 0.6 / (1 + position) : 0.15) -
    (size.wordCount < MIN_WORD_COUNT || unit.stems.length < 2 ? 0.4 : 0) -
    getSpeechPenalty(excerpt) -
    (1 - getFluency(unit))
  );
}

/** The title, an opening heading, short sentences and the tone's template, each with its score. */
export function findHooks(
  source: ScriptSource,
  budget: FormatBudget,
  listedCount: number
): Hook[] {
  const { selection, sentences, isComplete, outline } = source;
  const { topic, isEnglish } = selection.analysis;
  const listStart = listedCount > 0 ? outline.segments[0].lead?.index : undefined;
  const isEligible = (unit: Unit, position: number): boolean =>
    keepsPromise(unit, listedCount) &&
    (!isEnglish ||
      !isComplete ||
      (position < MAX_POSITION && unit.index < (listStart ?? Infinity)));
  const sentenceHooks = sentences.flatMap((unit, position) =>
    (isEligible(unit, position) ? getForms(selection, unit) : [])
      .filter(({ size }) => size.wordCount <= budget.hookLimit.wordCount)
      .map((hook) => ({
        ...hook,
        score: Math.min(SCORES.maxSentence, scoreSentenceHook(source, hook, position)),
      }))
  );
  const topicScore = topic?.includes(' ') ? SCORES.topicPhrase : SCORES.topicNoun;
  const templateScore = topic ? topicScore : SCORES.noTopic;
  return [
    ...[
      ...findSpokenTitles(source, budget, listedCount),
      ...findOpeningHeadings(source),
      ...sentenceHooks,
    ]
      .filter(({ excerpts }) => isWithinLimit(excerpts[0].size, budget.hookLimit))
      .map((passage) => ({ passage, score: passage.score })),
    // Another language gets the English template only when the source has no hook.
    { passage: null, score: isEnglish ? templateScore : -Number.MAX_VALUE },
  ];
}
