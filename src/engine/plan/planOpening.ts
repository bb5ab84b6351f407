import { closeLeadIn, endsWithColon } from '../analyze/assessUnits';
import type { Outline, Unit } from '../analyze/types';
import { countWords } from '../text/countWords';
import { isWithinLimit } from '../text/textLimit';
import { createExcerpt, measureHook, subtractSize, sumSizes } from './excerpts';
import { findHooks } from './selectHook';
import {
  isAvailable,
  isLongRecording,
  markUsed,
  pickCandidate,
  type Selection,
} from './selection';
import { findPassage, type Passage } from './selectPassage';
import { isSelfSufficient } from './selectSegments';
import type { Excerpt, FormatBudget } from './types';

export interface Opening {
  hook: Excerpt[];
  setup: Excerpt[];
}

const PAIRED_HOOK_COUNT = 4;
const SETUP_WEIGHT = 0.35;
const HOOK_TOLERANCE = 0.45;
/** Below this score, a template with the topic is a better hook than the sentence. */
const MIN_HOOK_SCORE_WITH_TOPIC = 0.75;
const MIN_SPOKEN_HOOK_SCORE = 0.3;
const TITLE_SETUP_SCORES = { statement: 1.9, label: 1 };
const MIN_TITLE_SURPLUS_WORD_COUNT = 4;
const SPOKEN_SETUP_RATIO = 0.25;
const BODY_SETUP_UNIT_COUNT = 4;
const MIN_SPOKEN_SETUP_SCORE = 1;
const MIN_BODY_SETUP_SCORE = 0.6;

/** A title that is too long for a script's hook often makes its best setup. */
function findTitleSetup(
  selection: Selection,
  budget: FormatBudget,
  hook: Excerpt[],
  listedCount: number
): Passage | null {
  const { titleUnit, topic } = selection.analysis;
  if (
    budget.hookKind !== 'spoken' ||
    titleUnit?.quality !== 1 ||
    hook[0]?.unit === titleUnit ||
    !isAvailable(selection, titleUnit)
  )
    return null;
  const excerpts = [createExcerpt(titleUnit, titleUnit.text)];
  const addsToTopic =
    titleUnit.size.wordCount >= countWords(topic ?? '') + MIN_TITLE_SURPLUS_WORD_COUNT;
  const isStatement =
    hook.length === 0 &&
    (topic === null || isSelfSufficient(titleUnit) || titleUnit.promisedCount !== null);
  const keepsPromise = (titleUnit.promisedCount ?? listedCount) === listedCount;
  return addsToTopic &&
    keepsPromise &&
    isWithinLimit(sumSizes(excerpts), budget.setupLimit)
    ? {
        excerpts,
        score: isStatement ? TITLE_SETUP_SCORES.statement : TITLE_SETUP_SCORES.label,
      }
    : null;
}

/** A recording opens with housekeeping, so its setup may come from further in. */
function getSetupPool(selection: Selection, outline: Outline): Unit[] {
  const { introduction, segments, kind } = outline;
  if (!isLongRecording(selection.analysis, outline) || kind !== 'passages')
    return introduction;
  const earlySegments = segments.slice(
    0,
    Math.floor(segments.length * SPOKEN_SETUP_RATIO)
  );
  return [...introduction, ...earlySegments.flatMap(({ units }) => units)];
}

function findSetup(
  selection: Selection,
  outline: Outline,
  budget: FormatBudget,
  hook: Excerpt[],
  listedCount: number
): Passage | null {
  const hookUnits = hook.map(({ unit }) => unit);
  const isCandidate = (unit: Unit): boolean =>
    !hookUnits.some(({ key }) => key === unit.key) &&
    (unit.promisedCount === null || unit.promisedCount === listedCount);
  const firstSentence = outline.introduction.find(
    (unit) => unit.kind === 'sentence' && unit.quality > 0.5
  );
  const request = {
    wordCount: budget.setupWordCount,
    limit: budget.setupLimit,
    previous: hook[hook.length - 1],
    getStartBonus: (unit: Unit, isContinuation: boolean): number =>
      (isContinuation ? 0.15 : 0) +
      0.35 * unit.centrality +
      (unit === firstSentence && !isLongRecording(selection.analysis, outline)
        ? 0.2
        : 0) +
      (unit.role === 'problem' ? 0.12 : 0) +
      (unit.namesSubject ? (selection.analysis.isSpeech ? 0.4 : 0.15) : 0) -
      (unit.stems.length < 3 ? 0.25 : 0) -
      (unit.isFragment || unit.isImperative ? 0.3 : 0) -
      (unit.cues.has('signpost') ? 0.45 : 0),
  };
  const setup = findPassage(selection, {
    ...request,
    pool: getSetupPool(selection, outline).filter(isCandidate),
  });
  const titleSetup = findTitleSetup(selection, budget, hook, listedCount);
  if (titleSetup && titleSetup.score > (setup?.score ?? 0)) return titleSetup;
  if (budget.hookKind === 'spoken' && (setup?.score ?? 0) < MIN_SPOKEN_SETUP_SCORE) {
    // A beat is too short for many opening sentences, so a later statement may stand in.
    const pool = outline.segments
      .flatMap(({ units }) => units.slice(outline.kind === 'passages' ? 0 : 1))
      .filter(
        (unit) =>
          unit.namesSubject &&
          unit.role !== 'advice' &&
          !unit.isNarrative &&
          unit.dependency === 0 &&
          unit.nameStems.length === 0 &&
          isCandidate(unit)
      );
    const statement = findPassage(selection, {
      ...request,
      pool: pool.slice(0, Math.ceil(pool.length / 2)),
    });
    if (statement && statement.score > MIN_SPOKEN_SETUP_SCORE)
      return { ...statement, score: statement.score / 2 };
  }
  if (setup || outline.kind === 'list') return setup;
  const pool = outline.segments[0]?.units.slice(0, BODY_SETUP_UNIT_COUNT) ?? [];
  const bodySetup = findPassage(selection, {
    ...request,
    pool: pool.filter(isCandidate),
  });
  return bodySetup && bodySetup.score > MIN_BODY_SETUP_SCORE
    ? { ...bodySetup, score: 0 }
    : null;
}

/** The author's own sentence that introduces the list, such as "Here's why." */
function findBridge(
  selection: Selection,
  outline: Outline,
  listedCount: number
): Excerpt | null {
  const unit = outline.introduction[outline.introduction.length - 1];
  if (
    outline.kind !== 'list' ||
    !unit ||
    unit.kind !== 'sentence' ||
    !isAvailable(selection, unit)
  )
    return null;
  const introducesList = unit.cues.has('signpost') || unit.promisedCount === listedCount;
  const keepsPromise = unit.promisedCount === null || unit.promisedCount === listedCount;
  if (
    !introducesList ||
    !keepsPromise ||
    unit.quality < 0.7 ||
    (unit.needsPrevious &&
      !selection.usedUnits.some(({ index }) => index === unit.index - 1))
  )
    return null;
  const text = endsWithColon(unit)
    ? closeLeadIn(unit.standaloneText)
    : unit.standaloneText;
  return text ? createExcerpt(unit, text) : null;
}

function createRequiredHook({ analysis, hookIndex }: Selection): Excerpt[] {
  return analysis.units
    .filter(({ sentenceIndex }) => sentenceIndex === hookIndex)
    .map((unit) => createExcerpt(unit, unit.text, true));
}

function selectPair(
  selection: Selection,
  outline: Outline,
  budget: FormatBudget,
  listedCount: number,
  rotation: number
): Opening {
  const { topic, isEnglish } = selection.analysis;
  let minScore = -Infinity;
  const hasTopicHook =
    budget.hookKind === 'spoken'
      ? topic !== null
      : budget.hookKind === 'headline' && topic?.includes(' ');
  if (hasTopicHook) minScore = MIN_HOOK_SCORE_WITH_TOPIC;
  else if (budget.hookKind === 'spoken' && isEnglish) minScore = MIN_SPOKEN_HOOK_SCORE;
  const pairs = findHooks(selection, outline, budget, listedCount)
    .filter(({ score }) => score >= minScore)
    .sort((left, right) => right.score - left.score)
    .slice(0, PAIRED_HOOK_COUNT)
    .map(({ excerpts, score }) => {
      const setup = findSetup(selection, outline, budget, excerpts, listedCount);
      return {
        hook: excerpts,
        setup: setup?.excerpts ?? [],
        score: score + SETUP_WEIGHT * (setup?.score ?? -1),
      };
    });
  // With no phrase to vary, only another hook makes a variant differ.
  const pair = pickCandidate(pairs, rotation, isEnglish ? HOOK_TOLERANCE : Infinity);
  return (
    pair ?? {
      hook: [],
      setup: findSetup(selection, outline, budget, [], listedCount)?.excerpts ?? [],
    }
  );
}

/** Selects the hook and the setup as a pair, from before the first point. */
export function planOpening(
  selection: Selection,
  outline: Outline,
  budget: FormatBudget,
  listedCount: number,
  rotation: number
): Opening {
  const requiredHook = createRequiredHook(selection);
  const fits = (limit: FormatBudget['hookLimit']): boolean =>
    requiredHook.length > 0 && isWithinLimit(measureHook(requiredHook), limit);
  let opening: Opening;
  if (budget.hookKind === 'headline' && fits(budget.setupLimit)) {
    // Under a subject or a title, the hook is the first sentence of the body.
    markUsed(selection, requiredHook);
    const { hook } = selectPair(selection, outline, budget, listedCount, rotation);
    opening = { hook, setup: requiredHook };
  } else if (fits(budget.requiredHookLimit)) {
    opening = {
      hook: requiredHook,
      setup:
        findSetup(selection, outline, budget, requiredHook, listedCount)?.excerpts ?? [],
    };
  } else {
    opening = selectPair(selection, outline, budget, listedCount, rotation);
  }
  markUsed(selection, [...opening.hook, ...opening.setup]);

  const bridge = findBridge(selection, outline, listedCount);
  const isBridgeUseful =
    bridge &&
    bridge.size.wordCount <=
      budget.setupWordCount * 0.7 + (opening.setup.length === 0 ? 20 : 0);
  if (
    isBridgeUseful &&
    isWithinLimit(sumSizes([bridge]), subtractSize(budget.setupLimit, opening.setup))
  ) {
    return {
      hook: opening.hook,
      setup: [...opening.setup, ...markUsed(selection, [bridge])],
    };
  }
  return { hook: opening.hook, setup: opening.setup };
}
