import type { SourceAnalysis, Unit } from '../analyze/types';
import type { TextSize } from '../text/textLimit';
import { getJumpRisk } from './jumpRisk';
import {
  getDetachedItemCost,
  getEntryCost,
  getExitCost,
  getFirstUnit,
  getLastUnit,
  getReferenceCost,
  isContinuation,
} from './scores';
import type { Passage } from './types';
import { getWeights, scaleCoherence } from './weights';

export interface ExtractRequest {
  openings: Passage[];
  /** Single sentences, each in one or more forms. */
  steps: Passage[];
  closings: Passage[];
  /** The score of starting at `step` with no opening. -Infinity forbids it. */
  scoreBareStart: (step: Passage) => number;
  /** The score of ending at `last` with no closing. */
  scoreBareEnd: (last: Passage) => number;
  /** The limit of the steps together. */
  bodyLimit: TextSize;
  /** The word counts include the opening and the closing. Only the maximum is strict. */
  minWordCount: number;
  maxWordCount: number;
  /** The cost of each word below `minWordCount`. */
  shortfallCost: number;
  minStepCount: number;
  /** The length of the phrase that replaces a missing closing. */
  closingPhraseWordCount?: number;
  /** Multiplies the cost of a jump and of a missing reference. 1 by default. */
  coherenceFactor?: number;
}

/** An opening, steps and a closing, in source order. */
export interface Extract {
  opening: Passage | null;
  steps: Passage[];
  closing: Passage | null;
  score: number;
}

/** The start of an extract, as a list linked backwards from its last passage. */
interface Path {
  passage: Passage | null;
  previous: Path | null;
  score: number;
  wordCount: number;
  bodyWordCount: number;
  bodyCharacterCount: number;
  stepCount: number;
  /** The unit index at which the path's first run of consecutive sentences ends. */
  introductionEnd: number;
  /** The unit index at which its last run starts. 0 when nothing before it is missing. */
  runStart: number;
  /** The keywords of the path and of the title. */
  keywordMask: number;
}

/** A path, and its score when the text after `position` is omitted. */
interface Exit {
  path: Path;
  position: number;
  lastUnit: Unit;
  score: number;
}

/** Only the best path is kept in each of this many ranges of length. */
const RANGE_COUNT = 18;
const MIN_RANGE_WORD_COUNT = 5;
const MISSING_STEP_COST = 4;
/** Nothing is missing before the first sentences of a source. */
const MAX_INITIAL_INDEX = 1;
/** One exit is kept in each range: the best after this cost for each unit since it. */
const EXIT_SLOPE = 0.025;
const EMPTY_PATH: Path = {
  passage: null,
  previous: null,
  score: 0,
  wordCount: 0,
  bodyWordCount: 0,
  bodyCharacterCount: 0,
  stepCount: 0,
  introductionEnd: 0,
  runStart: 0,
  keywordMask: 0,
};

/** Groups `items` by a position in half units, which is the resolution of a passage's ends. */
function groupByPosition(
  items: Passage[],
  getPosition: (item: Passage) => number
): Passage[][] {
  const groups: Passage[][] = [];
  for (const item of items) (groups[2 * getPosition(item)] ??= []).push(item);
  return groups;
}

function getRunStart({ start }: Passage): number {
  return start <= MAX_INITIAL_INDEX ? 0 : start;
}

function createInitialPath(emptyPath: Path, opening: Passage): Path {
  const { score, size, end, excerpts } = opening;
  return {
    ...emptyPath,
    passage: opening,
    score,
    wordCount: size.wordCount,
    introductionEnd: end,
    runStart: getRunStart(opening),
    keywordMask: excerpts.reduce(
      (mask, { unit }) => mask | unit.keywordMask,
      emptyPath.keywordMask
    ),
  };
}

function toExtract(path: Path, closing: Passage | null, score: number): Extract {
  const steps: Passage[] = [];
  let link = path;
  for (; link.previous && link.passage; link = link.previous) steps.unshift(link.passage);
  return { opening: link.passage, steps, closing, score };
}

/**
 * The extract with the highest score: the sum of its passages' scores, less the cost of each
 * gap between them. A knapsack search in one pass over the source. Null when none is possible.
 */
export function findExtract(
  analysis: SourceAnalysis,
  request: ExtractRequest
): Extract | null {
  const { bodyLimit, minWordCount, maxWordCount, coherenceFactor = 1 } = request;
  const weights = scaleCoherence(getWeights(analysis), coherenceFactor);
  const rangeRatio = Math.min(RANGE_COUNT / (maxWordCount + 1), 1 / MIN_RANGE_WORD_COUNT);
  const openingsByEnd = groupByPosition(request.openings, ({ end }) => end);
  const stepsByStart = groupByPosition(request.steps, ({ start }) => start);
  const closingsByStart = groupByPosition(request.closings, ({ start }) => start);
  const emptyPath = { ...EMPTY_PATH, keywordMask: analysis.titleUnit?.keywordMask ?? 0 };
  const pathsByEnd: Path[][] = [];
  const exits: Exit[] = [];

  let best: Extract | null = null;

  /** The paths that end at `end`, by range of length. */
  function getPaths(end: number): Path[] {
    return (pathsByEnd[2 * end] ??= []);
  }

  function addOpening(opening: Passage): void {
    const paths = getPaths(opening.end);
    const range = Math.floor(rangeRatio * opening.size.wordCount);
    if (!(paths[range]?.score >= opening.score))
      paths[range] = createInitialPath(emptyPath, opening);
  }

  function addStep(path: Path, step: Passage, score: number, runStart: number): void {
    const { size, end } = step;
    const wordCount = path.wordCount + size.wordCount;
    const paths = getPaths(end);
    const range = Math.floor(rangeRatio * wordCount);
    if (wordCount > maxWordCount || score <= (paths[range]?.score ?? -Infinity)) return;
    const bodyWordCount = path.bodyWordCount + size.wordCount;
    const bodyCharacterCount = path.bodyCharacterCount + size.characterCount;
    if (
      bodyWordCount > bodyLimit.wordCount ||
      bodyCharacterCount > bodyLimit.characterCount
    )
      return;
    paths[range] = {
      passage: step,
      previous: path,
      score,
      wordCount,
      bodyWordCount,
      bodyCharacterCount,
      stepCount: path.stepCount + 1,
      introductionEnd: path.introductionEnd === step.start ? end : path.introductionEnd,
      runStart,
      keywordMask: path.keywordMask | getFirstUnit(step).keywordMask,
    };
  }

  function addClosing(path: Path, closing: Passage | null, score: number): void {
    const wordCount =
      path.wordCount + (closing?.size.wordCount ?? request.closingPhraseWordCount ?? 0);
    const finalScore =
      score -
      request.shortfallCost * Math.max(0, minWordCount - wordCount) -
      MISSING_STEP_COST * Math.max(0, request.minStepCount - path.stepCount);
    if (wordCount <= maxWordCount && finalScore > (best?.score ?? -Infinity))
      best = toExtract(path, closing, finalScore);
  }

  /** Calls `add` for each path that `passage` can follow, directly or after a gap. */
  function follow(passage: Passage, add: typeof addStep): void {
    const { start } = passage;
    const unit = getFirstUnit(passage);
    pathsByEnd[2 * start]?.forEach((path) => {
      if (!path.passage || !isContinuation(path.passage, passage)) return;
      const cost = getReferenceCost(weights, unit, path.introductionEnd, path.runStart);
      add(path, passage, path.score + passage.score - cost, path.runStart);
    });
    if (passage.needsPrevious) return;
    const entryScore =
      passage.score -
      weights.gapContext * unit.ratings.context -
      getDetachedItemCost(unit);
    const maxEarlierWordCount = maxWordCount - passage.size.wordCount;
    exits.forEach((exit) => {
      if (exit.path.wordCount > maxEarlierWordCount) return;
      const cost =
        weights.jump * getJumpRisk(exit.lastUnit, unit, exit.path.keywordMask) +
        weights.distance * (start - exit.position) +
        getReferenceCost(weights, unit, exit.path.introductionEnd, start);
      add(exit.path, passage, exit.score + entryScore - cost, start);
    });
  }

  function addFirstStep(step: Passage): void {
    if (step.needsPrevious) return;
    const runStart = getRunStart(step);
    const score =
      step.score -
      getEntryCost(analysis, step) -
      getReferenceCost(weights, getFirstUnit(step), 0, runStart) +
      request.scoreBareStart(step);
    if (score > -Infinity) addStep(emptyPath, step, score, runStart);
  }

  /** Lets each of `paths`, which end at `position`, end the extract or precede a gap. */
  function addExits(paths: Path[], position: number): void {
    let last: Passage | null = null;
    let [exitCost, endScore] = [0, 0];
    paths.forEach((path, range) => {
      if (!path.passage || path.passage.needsNext) return;
      if (path.passage !== last) {
        last = path.passage;
        exitCost = getExitCost(analysis, last);
        endScore = request.scoreBareEnd(last);
      }
      const score = path.score - exitCost;
      addClosing(path, null, score + endScore);
      const exit: Exit | undefined = exits[range];
      if (!exit || score > exit.score - EXIT_SLOPE * (position - exit.position))
        exits[range] = { path, position, lastUnit: getLastUnit(path.passage), score };
    });
  }

  const passages = [...request.openings, ...request.steps, ...request.closings];
  const lastSlot = 2 * Math.max(...passages.map(({ end }) => end));
  const firstSlot = 2 * Math.max(0, Math.min(...passages.map(({ start }) => start)));
  for (let slot = firstSlot; slot <= lastSlot; slot += 1) {
    openingsByEnd[slot]?.forEach(addOpening);
    stepsByStart[slot]?.forEach(addFirstStep);
    stepsByStart[slot]?.forEach((step) => follow(step, addStep));
    closingsByStart[slot]?.forEach((closing) => follow(closing, addClosing));
    if (pathsByEnd[slot]) addExits(pathsByEnd[slot], slot / 2);
  }
  return best;
}
