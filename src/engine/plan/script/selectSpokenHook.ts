import type { Outline } from '../../analyze/types';
import { isWithinLimit } from '../../text/textLimit';
import { findHeadingHooks, findSentenceHooks } from '../findHooks';
import { getFirstUnit } from '../scores';
import { pickCandidate, type Selection } from '../selection';
import type { FormatBudget, Passage } from '../types';
import { findSpokenTitles } from './titles';

const HOOK_TOLERANCE = 0.45;
/** Admits every hook of the author, and not the English template. */
const OTHER_LANGUAGE_TOLERANCE = 100;
const TEMPLATE_SCORES = {
  topicPhrase: 0.85,
  topicNoun: 0.65,
  beforeTitle: 0.2,
  noTopic: -0.5,
};
const MAX_SENTENCE_SCORE = 1;
const MIN_WORD_COUNT = 3;
/** The cost of a hook that does not say what the script is about. */
const VAGUENESS_COST = 0.3;

function getTemplateScore({
  analysis: { topic, titleUnit, isEnglish, isSpeech },
}: Selection): number {
  // Another language gets the English template only when the source has no hook.
  if (!isEnglish) return -Number.MAX_VALUE;
  // The topic of a recording is that of its extract, which is not yet known.
  if (isSpeech) return TEMPLATE_SCORES.topicPhrase;
  // A title that is too long for the hook follows the template, as the setup.
  if (!topic) return TEMPLATE_SCORES[titleUnit ? 'beforeTitle' : 'noTopic'];
  return topic.includes(' ') ? TEMPLATE_SCORES.topicPhrase : TEMPLATE_SCORES.topicNoun;
}

/** The title, an opening heading or a short sentence. Null selects the tone's template. */
export function selectSpokenHook(
  selection: Selection,
  outline: Outline,
  budget: FormatBudget,
  listedCount: number,
  rotation: number
): Passage | null {
  const sentenceHooks = findSentenceHooks(selection, outline, budget, listedCount)
    .filter(({ size }) => size.wordCount >= MIN_WORD_COUNT)
    .map((hook) => {
      const namesSubject = !hook.isClipped && getFirstUnit(hook).namesSubject;
      return {
        ...hook,
        score: Math.min(
          MAX_SENTENCE_SCORE,
          hook.score - (namesSubject ? 0 : VAGUENESS_COST)
        ),
      };
    });
  const hooks = [
    ...findSpokenTitles(selection, budget, listedCount),
    ...findHeadingHooks(selection, outline),
  ]
    .filter(({ excerpts }) => isWithinLimit(excerpts[0].size, budget.hookLimit))
    .concat(sentenceHooks);
  const candidates = [
    ...hooks.map((hook) => ({ hook, score: hook.score })),
    { hook: null, score: getTemplateScore(selection) },
  ];
  // With no phrase to vary, only another hook makes a variant differ.
  const tolerance = selection.analysis.isEnglish
    ? HOOK_TOLERANCE
    : OTHER_LANGUAGE_TOLERANCE;
  return pickCandidate(candidates, rotation, tolerance)?.hook ?? null;
}
