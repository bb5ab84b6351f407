import type { Unit } from '../../analyze/types';
import { isWithinLimit } from '../../text/textLimit';
import { createExcerpt } from '../excerpts';
import { isAvailable, keepsPromise } from '../selection';
import type { FormatBudget } from '../types';
import { getAppeal } from './findSetups';
import { createPassage, getForms, type Passage } from './passages';
import { scoreEntry, scoreExit } from './scoreLink';
import {
  getClauseQuality,
  getSpeechPenalty,
  hasTitleStem,
  type ScriptSource,
} from './scriptSource';
import { findSpokenTitles } from './titles';

/** `passage` is null for the tone's template. */
export interface Hook {
  passage: Passage | null;
  score: number;
}

const SCORES = {
  heading: 1.1,
  maxSentence: 1,
  topicPhrase: 0.85,
  topicNoun: 0.7,
  noTopic: -0.2,
};
const MAX_POSITION = 12;
const MIN_WORD_COUNT = 3;
const HEADLINE_PATTERN = /^(?:why|how|what)\b/i;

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
  // The subject of a shortened sentence may be in the clause that it lacks.
  const namesSubject =
    !hook.isClipped && (unit.namesSubject || hasTitleStem(selection, unit));
  return (
    scoreEntry(hook, new Set()) +
    (unit.isQuestion && !hook.needsNext ? 0 : scoreExit(hook, selection.analysis.units)) +
    getAppeal(excerpt) +
    (namesSubject ? 0.35 : -0.1) -
    (unit.isFragment ? 0.2 : 0) +
    (isComplete && !selection.analysis.isSpeech ? 0.6 / (1 + position) : 0.15) -
    (unit.cues.has('stageDirection') ? 0.4 : 0) -
    (size.wordCount < MIN_WORD_COUNT ? 0.7 : 0) -
    (unit.stems.length < 2 ? 0.4 : 0) -
    getSpeechPenalty(excerpt) -
    (1 - getClauseQuality(unit))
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
