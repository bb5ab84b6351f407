import type { Outline } from '../analyze/types';
import { isWithinLimit } from '../text/textLimit';
import { findHeadingHooks, findSentenceHooks } from './findHooks';
import { pickCandidate, selectBest, type Selection } from './selection';
import { findTitleHooks } from './titleHooks';
import type { FormatBudget, Passage } from './types';

const CANDIDATE_COUNT = 5;
const HOOK_TOLERANCE = 0.5;
/** The scores of a headline from the source's topic, and of prose that opens with its own first sentence. */
const ALTERNATIVE_SCORES = {
  topicPhrase: 0.8,
  topicNoun: 0.6,
  opening: 1,
  spokenOpening: 1.2,
};

/** The score of having no hook from `findHooks.ts` or `titleHooks.ts`. */
function getAlternativeScore(
  { analysis }: Selection,
  outline: Outline,
  { hookKind }: FormatBudget
): number {
  if (!analysis.isEnglish) return -Infinity;
  if (hookKind === 'headline') {
    // The topic of a recording is that of its extract, which is not yet known.
    if (analysis.isSpeech && !analysis.titleUnit)
      return outline.kind === 'passages' ? ALTERNATIVE_SCORES.topicPhrase : -Infinity;
    if (analysis.topic?.includes(' ')) return ALTERNATIVE_SCORES.topicPhrase;
    return analysis.topic ? ALTERNATIVE_SCORES.topicNoun : -Infinity;
  }
  if (outline.kind !== 'passages') return -Infinity;
  return ALTERNATIVE_SCORES[analysis.isSpeech ? 'spokenOpening' : 'opening'];
}

/** The hook, subject or title of a written format. Null leaves it to the opening or the topic. */
export function selectHook(
  selection: Selection,
  outline: Outline,
  budget: FormatBudget,
  listedCount: number,
  rotation: number
): Passage | null {
  const { isEnglish } = selection.analysis;
  const hooks = [
    ...findTitleHooks(selection, budget, listedCount),
    ...findHeadingHooks(selection, outline),
  ]
    .filter(({ excerpts }) => isWithinLimit(excerpts[0].size, budget.hookLimit))
    .concat(findSentenceHooks(selection, outline, budget, listedCount));
  const candidates = [
    ...selectBest(hooks, CANDIDATE_COUNT).map((hook) => ({ hook, score: hook.score })),
    { hook: null, score: getAlternativeScore(selection, outline, budget) },
  ];
  // With no phrase to vary, only another hook makes a variant differ.
  return (
    pickCandidate(candidates, rotation, isEnglish ? HOOK_TOLERANCE : Infinity)?.hook ??
    null
  );
}
