import type { Outline } from '../analyze/types';
import { isWithinLimit, type TextSize } from '../text/textLimit';
import { createExcerpt, measureHook, sumSizes } from './excerpts';
import { findHooks } from './selectHook';
import { markUsed, pickCandidate, type Selection } from './selection';
import { findBridge, findSetup } from './selectSetup';
import type { Excerpt, FormatBudget } from './types';

interface Opening {
  hook: Excerpt[];
  setup: Excerpt[];
}

const PAIRED_HOOK_COUNT = 4;
const SETUP_WEIGHT = 0.35;
const HOOK_TOLERANCE = 0.45;
const MIN_HOOK_SCORES = { withTopic: 0.75, spoken: 0.3 };
const MAX_BRIDGE_RATIO = 0.7;

/** Below this score, the topic or the tone's own hook is better than the author's sentence. */
function getMinHookScore(
  { analysis: { topic, isEnglish, titleUnit } }: Selection,
  { hookKind }: FormatBudget
): number {
  if (hookKind === 'sentence' || !isEnglish) return -Infinity;
  if (hookKind === 'spoken')
    return topic ? MIN_HOOK_SCORES.withTopic : MIN_HOOK_SCORES.spoken;
  return topic && (!titleUnit || topic.includes(' '))
    ? MIN_HOOK_SCORES.withTopic
    : -Infinity;
}

function selectPair(
  selection: Selection,
  outline: Outline,
  budget: FormatBudget,
  listedCount: number,
  rotation: number
): Opening {
  const pairWithSetup = (
    hook: Excerpt[],
    hookScore: number
  ): Opening & { score: number } => {
    const setup = findSetup(selection, outline, budget, hook, listedCount);
    return {
      hook,
      setup: setup?.excerpts ?? [],
      score: hookScore + SETUP_WEIGHT * (setup?.score ?? -1),
    };
  };
  const minScore = getMinHookScore(selection, budget);
  const pairs = findHooks(selection, outline, budget, listedCount)
    .filter(({ score }) => score >= minScore)
    .sort((left, right) => right.score - left.score)
    .slice(0, PAIRED_HOOK_COUNT)
    .map(({ excerpts, score }) => pairWithSetup(excerpts, score));
  // With no phrase to vary, only another hook makes a variant differ.
  const tolerance = selection.analysis.isEnglish ? HOOK_TOLERANCE : Infinity;
  return pickCandidate(pairs, rotation, tolerance) ?? pairWithSetup([], 0);
}

/** Uses the user's hook where it fits. Under a subject or a title, it opens the body. */
function selectOpening(
  selection: Selection,
  outline: Outline,
  budget: FormatBudget,
  listedCount: number,
  rotation: number
): Opening {
  const requiredHook = selection.analysis.units
    .filter(({ sentenceIndex }) => sentenceIndex === selection.hookIndex)
    .map((unit) => createExcerpt(unit, unit.text, true));
  const fits = (limit: TextSize): boolean =>
    requiredHook.length > 0 && isWithinLimit(measureHook(requiredHook), limit);
  if (!fits(budget.requiredHookLimit))
    return selectPair(selection, outline, budget, listedCount, rotation);
  markUsed(selection, requiredHook);
  if (budget.hookKind === 'headline') {
    return {
      hook: selectPair(selection, outline, budget, listedCount, rotation).hook,
      setup: requiredHook,
    };
  }
  return {
    hook: requiredHook,
    setup:
      findSetup(selection, outline, budget, requiredHook, listedCount)?.excerpts ?? [],
  };
}

/** Selects the hook and the setup as a pair, from before the first point. */
export function planOpening(
  selection: Selection,
  outline: Outline,
  budget: FormatBudget,
  listedCount: number,
  rotation: number
): Opening {
  const { hook, setup } = selectOpening(
    selection,
    outline,
    budget,
    listedCount,
    rotation
  );
  markUsed(selection, [...hook, ...setup]);
  const bridge = findBridge(selection, outline, listedCount);
  if (!bridge) return { hook, setup };
  const isBrief =
    setup.length === 0 ||
    bridge.size.wordCount <= budget.setupWordCount * MAX_BRIDGE_RATIO;
  const fits = isWithinLimit(sumSizes([...setup, bridge]), budget.setupLimit);
  return {
    hook,
    setup: isBrief && fits ? [...setup, ...markUsed(selection, [bridge])] : setup,
  };
}
