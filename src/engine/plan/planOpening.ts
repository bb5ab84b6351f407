import { closeLeadIn, endsWithColon } from '../analyze/leadIns';
import { getLeads, sumImportance, sumWords } from '../analyze/outline/segments';
import type { Outline, Segment } from '../analyze/types';
import { isWithinLimit, type TextSize } from '../text/textLimit';
import { FILL_RATIO, getWordCapacity } from './budget';
import { createPoint, getSmallerLimit, sumSizes } from './excerpts';
import { findGeneralStatement, findSetup } from './findSetup';
import { packPoints } from './packPoints';
import { restoreConnectives } from './passages';
import { MIN_SHARE_WORD_COUNT } from './planPoints';
import { isRestatement } from './scores';
import {
  isAvailable,
  keepsPromise,
  markUsed,
  toExcerpt,
  type Selection,
} from './selection';
import { listUnits } from './selectOutline';
import { hasClaimLeads } from './selectSegments';
import type { Excerpt, FormatBudget, Passage, Plan } from './types';

const MAX_BRIDGE_RATIO = 0.7;
const MIN_BRIDGE_QUALITY = 0.7;
/** A shorter lead-in, such as "A firing log records:", is no sentence without its list. */
const MIN_LEAD_IN_WORD_COUNT = 8;
const MIN_SUBTITLE_STEM_COUNT = 2;
const SUBTITLE_WORD_COUNT = 14;
/** The introduction's share of the output over its share of the source's importance. */
const INTRODUCTION_WEIGHT = 0.7;
const MAX_CONTINUATION_COUNT = 3;

/** True when `hook` is a title under which `excerpts` fit and add to it. */
export function canFollowTitle(
  hook: Excerpt[],
  excerpts: Excerpt[],
  { titledHookLimit }: FormatBudget
): boolean {
  const [title] = hook;
  return (
    titledHookLimit !== undefined &&
    hook.length === 1 &&
    title.unit.kind !== 'sentence' &&
    excerpts.length > 0 &&
    excerpts.flatMap(({ unit }) => unit.stems).length >= MIN_SUBTITLE_STEM_COUNT &&
    excerpts.every(
      ({ unit }) =>
        unit.kind === 'sentence' && !unit.isListItem && !isRestatement(unit, title.unit)
    ) &&
    isWithinLimit(sumSizes([title, ...excerpts]), titledHookLimit)
  );
}

/** The author's own sentence that introduces the list, such as "Here's why." */
function findBridge(
  selection: Selection,
  { introduction, kind }: Outline,
  setup: Excerpt[],
  listedCount: number
): Excerpt | null {
  const unit = introduction[introduction.length - 1];
  if (kind !== 'list' || unit?.kind !== 'sentence') return null;
  const isUsable =
    (unit.cues.has('signpost') ||
      (endsWithColon(unit) && unit.size.wordCount >= MIN_LEAD_IN_WORD_COUNT) ||
      unit.promisedCount === listedCount) &&
    keepsPromise(unit, listedCount) &&
    unit.quality >= MIN_BRIDGE_QUALITY &&
    isAvailable(selection, unit) &&
    (!unit.needsPrevious || setup.at(-1)?.unit.index === unit.index - 1);
  const text = endsWithColon(unit)
    ? closeLeadIn(unit.standaloneText)
    : unit.standaloneText;
  return isUsable && text ? toExcerpt(selection, unit, text) : null;
}

/** True when `bridge` can follow `hook` in its post. "Here's why." is too little for a post of its own. */
function canEndHook(hook: Excerpt[], bridge: Excerpt, budget: FormatBudget): boolean {
  return (
    budget.isSetupOptional === true &&
    hook.at(-1)?.unit.kind === 'sentence' &&
    isWithinLimit(sumSizes([...hook, bridge]), budget.hookLimit)
  );
}

/** A long introduction gets its share of the words, and any gets those that are too few to support every lead. */
function getOpeningWordCount(
  { hook, outline }: Plan,
  budget: FormatBudget,
  segments: Segment[]
): number {
  const spareWordCount =
    budget.wordCount -
    sumSizes(hook).wordCount -
    budget.takeawayWordCount -
    sumWords(getLeads(segments));
  const isTight =
    spareWordCount - budget.setupWordCount < MIN_SHARE_WORD_COUNT * segments.length;
  const share = sumImportance(outline.introduction) / sumImportance(listUnits(outline));
  return Math.max(
    budget.setupWordCount,
    isTight && hasClaimLeads(segments)
      ? spareWordCount
      : Math.min(spareWordCount, INTRODUCTION_WEIGHT * share * budget.wordCount)
  );
}

/** The limit of the setup and `continuationCount` points together. */
function getOpeningLimit(
  { setupLimit, pointLimit }: FormatBudget,
  continuationCount: number
): TextSize {
  if (continuationCount === 0) return setupLimit;
  const ratio = FILL_RATIO * continuationCount;
  return {
    wordCount: setupLimit.wordCount + ratio * pointLimit.wordCount,
    characterCount: setupLimit.characterCount + ratio * pointLimit.characterCount,
  };
}

/** `excerpts` without as many of its last sentences as exceed the setup's limit. */
function fitSetup(excerpts: Excerpt[], budget: FormatBudget): Excerpt[] {
  const isComplete =
    isWithinLimit(sumSizes(excerpts), budget.setupLimit) &&
    !excerpts.at(-1)?.unit.needsNext;
  return isComplete ? excerpts : fitSetup(excerpts.slice(0, -1), budget);
}

/** Divides `excerpts`, which follow `hook`, into the setup and at most `continuationCount` points. */
function divideOpening(
  excerpts: Excerpt[],
  hook: Excerpt[],
  budget: FormatBudget,
  continuationCount: number
): Excerpt[][] {
  const { setupLimit, pointLimit } = budget;
  if (continuationCount === 0 || isWithinLimit(sumSizes(excerpts), setupLimit))
    return [restoreConnectives(fitSetup(excerpts, budget), hook.at(-1), setupLimit)];
  const maxCount = continuationCount + 1;
  return packPoints(
    excerpts,
    hook.at(-1),
    { ...budget, pointLimit: getSmallerLimit(pointLimit, setupLimit) },
    { minCount: 2, maxCount }
  ).slice(0, maxCount);
}

/**
 * Sets the setup of `plan`, in place, from the text before `segments`. A title takes the first
 * sentence, and a long introduction continues in points for which the format has space.
 */
export function planOpening(
  selection: Selection,
  plan: Plan,
  budget: FormatBudget,
  hook: Passage | null,
  segments: Segment[]
): void {
  const listedCount = segments.length;
  const wordCount = getOpeningWordCount(plan, budget, segments);
  // Under a headline, the setup is a section of its own, and long enough.
  const isContinued =
    budget.hookKind !== 'headline' &&
    FILL_RATIO * wordCount > getWordCapacity(budget.setupLimit);
  const continuationCount = isContinued
    ? Math.max(0, Math.min(MAX_CONTINUATION_COUNT, budget.maxPointCount - listedCount))
    : 0;
  const limit = getOpeningLimit(budget, continuationCount);
  const hasSubtitle = budget.titledHookLimit && hook?.excerpts[0].unit.kind === 'title';
  const excerpts = findSetup(selection, plan.outline, budget, hook, {
    wordCount:
      Math.min(wordCount, getWordCapacity(limit)) +
      (hasSubtitle ? SUBTITLE_WORD_COUNT : 0),
    limit,
    listedCount,
  });
  if (excerpts.length === 0 && !budget.isSetupOptional)
    excerpts.push(...findGeneralStatement(selection, plan.outline, budget));
  const [first, second] = excerpts;
  const isSubtitle =
    first &&
    !first.unit.needsNext &&
    (second !== undefined || budget.isSetupOptional) &&
    canFollowTitle(plan.hook, [first], budget);
  if (isSubtitle) plan.hook = [...plan.hook, ...excerpts.splice(0, 1)];
  const groups = divideOpening(excerpts, plan.hook, budget, continuationCount);
  markUsed(selection, [...plan.hook, ...groups.flat()]);

  const last = groups[groups.length - 1];
  const bridge = findBridge(selection, plan.outline, last, listedCount);
  const isBridgeShown =
    bridge &&
    (last.length === 0 || bridge.size.wordCount <= wordCount * MAX_BRIDGE_RATIO) &&
    isWithinLimit(sumSizes([...last, bridge]), budget.setupLimit);
  if (isBridgeShown) {
    markUsed(selection, [bridge]);
    if (last.length === 0 && canEndHook(plan.hook, bridge, budget))
      plan.hook.push(bridge);
    else last.push(bridge);
  }
  plan.setup = groups[0];
  plan.points = groups.slice(1).map(createPoint);
}
