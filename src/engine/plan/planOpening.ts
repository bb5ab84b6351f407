import type { Outline, Unit } from '../analyze/types';
import { isWithinLimit } from '../text/textLimit';
import { sumSizes } from './excerpts';
import { findRequiredHook } from './requiredHook';
import { repeats } from './scorePassage';
import type { Passage } from './selectPassage';
import { findHooks } from './selectHook';
import { markUsed, pickCandidate, type Selection } from './selection';
import { findBridge, findSetup, opensWithSmallTalk } from './selectSetup';
import type { Excerpt, FormatBudget } from './types';

interface Opening {
  hook: Excerpt[];
  setup: Excerpt[];
}

const PAIRED_HOOK_COUNT = 5;
const SETUP_WEIGHT = 0.35;
const SUBTITLE_WEIGHT = 0.8;
const MIN_SUBTITLE_SCORE = 0.15;
/** The score of a missing setup, by whether the format can omit it. */
const MISSING_SETUP_SCORES = { optional: 0.4, required: -1 };
const MAX_MOVABLE_DEPENDENCY = 0.2;
const MIN_SUBTITLE_STEM_COUNT = 3;
const HOOK_TOLERANCE = 0.45;
const MIN_SCORE_WITH_TOPIC = 0.75;
const MAX_BRIDGE_RATIO = 0.7;

const compareScores = (left: Passage, right: Passage): number => right.score - left.score;

/** Below this score, the topic or the tone's own hook is better than the author's sentence. */
function getMinHookScore(
  { analysis: { topic, isEnglish, titleUnit } }: Selection,
  { hookKind }: FormatBudget
): number {
  if (hookKind === 'sentence' || !isEnglish) return -Infinity;
  return topic && (!titleUnit || topic.includes(' ')) ? MIN_SCORE_WITH_TOPIC : -Infinity;
}

/** True for a timeless statement on the subject, which loses nothing when it is moved up. */
function canPrecedeOpening(unit: Unit): boolean {
  return (
    unit.namesSubject &&
    !unit.isNarrative &&
    !unit.isReversal &&
    unit.dependency < MAX_MOVABLE_DEPENDENCY &&
    unit.referenceStems.length === 0 &&
    (unit.cues.has('problem') || unit.cues.has('generalization') || unit.isQuestion)
  );
}

/** Adds the title above each sentence that adds to it. A weak sentence lowers the title's score. */
function addTitledHooks(
  { analysis }: Selection,
  hooks: Passage[],
  outline: Outline,
  { titledHookLimit }: FormatBudget
): Passage[] {
  const title = hooks.find(({ excerpts }) => excerpts[0].unit.kind !== 'sentence');
  if (!title || !titledHookLimit) return hooks;
  const [{ unit: titleUnit }] = title.excerpts;
  const firstSentence = opensWithSmallTalk(analysis, outline)
    ? undefined
    : outline.introduction.find(
        ({ kind, role }) => kind === 'sentence' && role !== 'boilerplate'
      );
  const titledHooks = hooks
    .filter(
      ({ excerpts: [{ unit }, ...sequels] }) =>
        (unit.stems.length >= MIN_SUBTITLE_STEM_COUNT || sequels.length > 0) &&
        unit.kind === 'sentence' &&
        !unit.isListItem &&
        !unit.text.includes(': ') &&
        (unit === firstSentence || canPrecedeOpening(unit)) &&
        !repeats(unit, titleUnit)
    )
    .map(({ excerpts, score }) => ({
      excerpts: [...title.excerpts, ...excerpts],
      score: title.score + SUBTITLE_WEIGHT * (Math.min(score, 1) - MIN_SUBTITLE_SCORE),
    }))
    .filter(({ excerpts }) => isWithinLimit(sumSizes(excerpts), titledHookLimit));
  // A sentence that hooks as well as the title does needs no title.
  return [
    ...hooks.map((hook) =>
      hook.score > title.score ? { ...hook, score: hook.score + SUBTITLE_WEIGHT } : hook
    ),
    ...titledHooks,
  ];
}

function selectPair(
  selection: Selection,
  outline: Outline,
  budget: FormatBudget,
  listedCount: number,
  rotation: number
): Opening {
  const missingSetupScore =
    MISSING_SETUP_SCORES[budget.isSetupOptional ? 'optional' : 'required'];
  const pairWithSetup = (
    hook: Excerpt[],
    hookScore: number
  ): Opening & { score: number } => {
    const setup = findSetup(selection, outline, budget, hook, listedCount);
    return {
      hook,
      setup: setup?.excerpts ?? [],
      score: hookScore + SETUP_WEIGHT * (setup?.score ?? missingSetupScore),
    };
  };
  const minScore = getMinHookScore(selection, budget);
  const hooks = findHooks(selection, outline, budget, listedCount)
    .filter(({ score }) => score >= minScore)
    .sort(compareScores);
  const pairs = addTitledHooks(selection, hooks, outline, budget)
    .sort(compareScores)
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
  const requiredHook = findRequiredHook(selection, budget);
  if (!requiredHook) return selectPair(selection, outline, budget, listedCount, rotation);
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
