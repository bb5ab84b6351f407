import { isWithinLimit, type TextSize } from '../../text/textLimit';
import { selectByLength } from './findValuePassages';
import { hasOverlap, selectBest, type Passage } from './passages';
import { collectStems, scoreEntry, scoreExit, scoreLink } from './scoreLink';
import type { ScriptSource } from './scriptSource';

/** The beats around the value beat. Null where the tone's phrase fills one. */
export interface Frame {
  hook: Passage | null;
  setup: Passage | null;
  payoff: Passage | null;
}

export interface ValueTarget {
  limit: TextSize;
  minWordCount: number;
}

export interface ScoredValue {
  passages: Passage[];
  score: number;
}

/** A passage with its own score and that of its link to the beat before or after it. */
interface LinkedPassage {
  passage: Passage;
  score: number;
}

type ValuePlanner = (frame: Frame, target: ValueTarget) => ScoredValue | undefined;

const SHORTFALL_PER_WORD = 0.09;
const GAP_PENALTY = 0.2;
const MIN_PASSAGE_WORD_COUNT = 13;
/** The openers, and the closers, of each range of length that are tried together. */
const PAIRED_COUNT = 2;
/** The number of values with the best estimate that are scored in full. */
const FINALIST_COUNT = 5;

function scoreShortfall(wordCount: number, { minWordCount }: ValueTarget): number {
  return -SHORTFALL_PER_WORD * Math.max(0, minWordCount - wordCount) ** 1.2;
}

function scorePassage({ score, size }: Passage): number {
  return (
    score - SHORTFALL_PER_WORD * Math.max(0, MIN_PASSAGE_WORD_COUNT - size.wordCount)
  );
}

function sumWordCounts(value: Passage[]): number {
  return value.reduce((count, { size }) => count + size.wordCount, 0);
}

function scoreValue(
  { selection }: ScriptSource,
  passages: Passage[],
  { hook, setup, payoff }: Frame,
  target: ValueTarget
): ScoredValue {
  const { units } = selection.analysis;
  const stems = collectStems([hook, setup].filter((beat) => beat !== null));
  const size = { wordCount: sumWordCounts(passages), characterCount: 0 };
  let score =
    scoreShortfall(size.wordCount, target) - GAP_PENALTY * (passages.length - 1);
  let previous = setup;
  for (const passage of passages) {
    score += previous
      ? scoreLink(previous, passage, stems, units)
      : scoreEntry(passage, stems);
    score += scorePassage(passage);
    size.characterCount += passage.size.characterCount;
    for (const { unit } of passage.excerpts)
      for (const stem of unit.stems) stems.add(stem);
    previous = passage;
  }
  const last = passages[passages.length - 1];
  score += payoff ? scoreLink(last, payoff, stems, units) : scoreExit(last, units);
  return { passages, score: isWithinLimit(size, target.limit) ? score : -Infinity };
}

/**
 * Returns a function that finds the one to three `candidates` that lead best from a frame's
 * setup to its payoff. Each link is scored once, and shared by the frames that have its beat.
 */
export function createValuePlanner(
  source: ScriptSource,
  candidates: Passage[],
  hook: Passage | null
): ValuePlanner {
  const { units } = source.selection.analysis;
  const hookStems = collectStems(hook ? [hook] : []);
  const passages = candidates.filter((passage) => !hook || !hasOverlap(hook, passage));
  const openingsBySetup = new Map<Passage | null, number[]>();
  const closingsByPayoff = new Map<Passage | null, number[]>();

  function getOpeningScores(setup: Passage | null): number[] {
    let scores = openingsBySetup.get(setup);
    if (!scores) {
      const stems = collectStems([hook, setup].filter((beat) => beat !== null));
      scores = passages.map((passage) =>
        setup ? scoreLink(setup, passage, stems, units) : scoreEntry(passage, stems)
      );
      openingsBySetup.set(setup, scores);
    }
    return scores;
  }

  function getClosingScores(payoff: Passage | null): number[] {
    let scores = closingsByPayoff.get(payoff);
    if (!scores) {
      scores = passages.map((passage) =>
        payoff ? scoreLink(passage, payoff, hookStems, units) : scoreExit(passage, units)
      );
      closingsByPayoff.set(payoff, scores);
    }
    return scores;
  }

  return (frame, target) => {
    const { setup, payoff } = frame;
    const maxWordCount = target.limit.wordCount;
    const [openingScores, entryScores] = [setup, null].map(getOpeningScores);
    const [closingScores, exitScores] = [payoff, null].map(getClosingScores);
    const estimates: ScoredValue[] = [];
    const openers: LinkedPassage[] = [];
    const closers: LinkedPassage[] = [];

    passages.forEach((passage, index) => {
      const { wordCount } = passage.size;
      const isTaken =
        (setup && hasOverlap(setup, passage)) || (payoff && hasOverlap(payoff, passage));
      if (wordCount > maxWordCount || isTaken) return;
      const score = scorePassage(passage);
      estimates.push({
        passages: [passage],
        score:
          score +
          openingScores[index] +
          closingScores[index] +
          scoreShortfall(wordCount, target),
      });
      openers.push({ passage, score: score + openingScores[index] + exitScores[index] });
      closers.push({ passage, score: score + entryScores[index] + closingScores[index] });
    });

    const bestClosers = selectByLength(closers, PAIRED_COUNT);
    for (const opener of selectByLength(openers, PAIRED_COUNT)) {
      for (const closer of bestClosers) {
        const wordCount = opener.passage.size.wordCount + closer.passage.size.wordCount;
        if (wordCount > maxWordCount || closer.passage.start <= opener.passage.end)
          continue;
        estimates.push({
          passages: [opener.passage, closer.passage],
          score:
            opener.score + closer.score - GAP_PENALTY + scoreShortfall(wordCount, target),
        });
      }
    }

    const selectValue = (values: Passage[][]): ScoredValue | undefined =>
      selectBest(
        values.map((value) => scoreValue(source, value, frame, target)),
        1
      )[0];
    const best = selectValue(
      selectBest(estimates, FINALIST_COUNT).map((estimate) => estimate.passages)
    );
    if (!best || sumWordCounts(best.passages) >= target.minWordCount) return best;

    const spareWordCount = maxWordCount - sumWordCounts(best.passages);
    const additions = [...openers, ...closers].filter(
      ({ passage }) =>
        passage.size.wordCount <= spareWordCount &&
        best.passages.every(
          ({ start, end }) => passage.start > end || passage.end < start
        )
    );
    const extendedValues = selectByLength(additions, PAIRED_COUNT).map(({ passage }) =>
      [...best.passages, passage].sort((left, right) => left.start - right.start)
    );
    return selectValue([best.passages, ...extendedValues]);
  };
}
