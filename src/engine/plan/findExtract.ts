import type { SourceAnalysis } from '../analyze/types';
import type { TextSize } from '../text/textLimit';
import { getOmissionTable } from './omissions';
import { getEntryCost, getExitCost, getReferenceCost, isContinuation } from './scores';
import type { Passage } from './types';
import { getWeights } from './weights';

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
}

/** A path, and its score when the text after `position` is omitted. */
interface Exit {
  path: Path;
  position: number;
  score: number;
}

/** Only the best path is kept in each of this many ranges of length. */
const RANGE_COUNT = 20;
const MISSING_STEP_COST = 1.5;
/** Nothing is missing before the first sentences of a source. */
const MAX_INITIAL_INDEX = 1;
/** One exit is kept for a short gap and one for a long gap: the best after this cost per unit. */
const EXIT_SLOPES = [0.1, 0.008];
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

function createInitialPath(opening: Passage): Path {
  const { score, size, end } = opening;
  return {
    ...EMPTY_PATH,
    passage: opening,
    score,
    wordCount: size.wordCount,
    introductionEnd: end,
    runStart: getRunStart(opening),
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
  const { bodyLimit, minWordCount, maxWordCount } = request;
  const { gap: gapCost, distance: distanceCost, omittedShare } = getWeights(analysis);
  const getRange = (wordCount: number): number =>
    Math.floor((RANGE_COUNT * wordCount) / (maxWordCount + 1));
  const openingsByEnd = groupByPosition(request.openings, ({ end }) => end);
  const stepsByStart = groupByPosition(request.steps, ({ start }) => start);
  const closingsByStart = groupByPosition(request.closings, ({ start }) => start);
  const { contentCounts } = getOmissionTable(analysis);
  const pathsByEnd: Path[][] = [];
  const exitLists: Exit[][] = EXIT_SLOPES.map(() => []);
  const endTerms = new Map<Passage, { exitCost: number; endScore: number }>();
  let best: Extract | null = null;

  function addPath(path: Path, end: number): void {
    const paths = (pathsByEnd[2 * end] ??= []);
    const range = getRange(path.wordCount);
    if (!(paths[range]?.score >= path.score)) paths[range] = path;
  }

  function addStep(path: Path, step: Passage, score: number, runStart: number): void {
    const wordCount = path.wordCount + step.size.wordCount;
    const bodyWordCount = path.bodyWordCount + step.size.wordCount;
    const bodyCharacterCount = path.bodyCharacterCount + step.size.characterCount;
    if (
      wordCount > maxWordCount ||
      bodyWordCount > bodyLimit.wordCount ||
      bodyCharacterCount > bodyLimit.characterCount
    )
      return;
    const stepCount = path.stepCount + 1;
    const introductionEnd =
      path.introductionEnd === step.start ? step.end : path.introductionEnd;
    addPath(
      {
        passage: step,
        previous: path,
        score,
        wordCount,
        bodyWordCount,
        bodyCharacterCount,
        stepCount,
        introductionEnd,
        runStart,
      },
      step.end
    );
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
    pathsByEnd[2 * start]?.forEach((path) => {
      if (!path.passage || !isContinuation(path.passage, passage)) return;
      const cost = getReferenceCost(
        analysis,
        passage,
        path.introductionEnd,
        path.runStart
      );
      add(path, passage, path.score + passage.score - cost, path.runStart);
    });
    const entryScore = passage.score - getEntryCost(analysis, passage);
    if (entryScore === -Infinity) return;
    exitLists.forEach((exits) =>
      exits.forEach(({ path, position, score }) => {
        const cost =
          gapCost *
            Math.log(
              1 + contentCounts[Math.ceil(start)] - contentCounts[Math.floor(position)]
            ) +
          distanceCost * (start - position) +
          omittedShare * ((start - position) / analysis.units.length) ** 2 +
          getReferenceCost(analysis, passage, path.introductionEnd, start);
        add(path, passage, score + entryScore - cost, start);
      })
    );
  }

  function getEndTerms(passage: Passage): { exitCost: number; endScore: number } {
    const terms = endTerms.get(passage) ?? {
      exitCost: getExitCost(analysis, passage),
      endScore: request.scoreBareEnd(passage),
    };
    endTerms.set(passage, terms);
    return terms;
  }

  function addFirstStep(step: Passage): void {
    const score =
      step.score -
      getEntryCost(analysis, step) -
      getReferenceCost(analysis, step, 0, getRunStart(step)) +
      request.scoreBareStart(step);
    if (score > -Infinity) addStep(EMPTY_PATH, step, score, getRunStart(step));
  }

  function addExit(path: Path, position: number): void {
    if (!path.passage || path.passage.needsNext) return;
    const { exitCost, endScore } = getEndTerms(path.passage);
    const score = path.score - exitCost;
    addClosing(path, null, score + endScore);
    const range = getRange(path.wordCount);
    exitLists.forEach((exits, index) => {
      const exit = exits[range];
      if (!exit || score > exit.score - EXIT_SLOPES[index] * (position - exit.position))
        exits[range] = { path, position, score };
    });
  }

  for (let slot = 0; slot <= 2 * analysis.units.length; slot += 1) {
    openingsByEnd[slot]?.forEach((opening) =>
      addPath(createInitialPath(opening), opening.end)
    );
    stepsByStart[slot]?.forEach(addFirstStep);
    stepsByStart[slot]?.forEach((step) => follow(step, addStep));
    closingsByStart[slot]?.forEach((closing) => follow(closing, addClosing));
    pathsByEnd[slot]?.forEach((path) => addExit(path, slot / 2));
  }
  return best;
}
