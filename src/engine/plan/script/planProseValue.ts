import { isWithinLimit, type TextSize } from '../../text/textLimit';
import { findPassages, hasOverlap, selectBest, type Passage } from './passages';
import { collectStems, scoreEntry, scoreExit, scoreLink } from './scoreLink';
import { getSpeechPenalty, type ScriptSource } from './scriptSource';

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

const SCORE_PER_WORD = 0.04;
const SHORTFALL_PER_WORD = 0.09;
const GAP_PENALTY = 0.2;
const MIN_PASSAGE_WORD_COUNT = 13;

const PARAGRAPH_BREAK_PENALTY = 0.1;
/** Candidates are kept for each range of this many words, so that two can share the beat. */
const LENGTH_RANGE = 11;
const SHORTLIST_COUNT = 10;
const PAIRED_COUNT = 2;

/** The worth of the words of `passage`, whatever surrounds it. */
export function scoreContent({ merits }: ScriptSource, { excerpts }: Passage): number {
  let score = 0;
  excerpts.forEach((excerpt, position) => {
    const { unit, size } = excerpt;
    score +=
      SCORE_PER_WORD * size.wordCount * (merits[unit.index] - getSpeechPenalty(excerpt));
    if (position > 0 && unit.isBlockStart && !unit.needsPrevious && !unit.isReversal)
      score -= PARAGRAPH_BREAK_PENALTY;
  });
  return score;
}

/** The best `count` of `passages` in each range of length. */
function selectByLength(
  passages: Passage[],
  count: number,
  getScore: (passage: Passage) => number
): Passage[] {
  const ranges: { passage: Passage; score: number }[][] = [];
  for (const passage of passages) {
    const range = Math.floor(passage.size.wordCount / LENGTH_RANGE);
    (ranges[range] ??= []).push({ passage, score: getScore(passage) });
  }
  return ranges.flatMap((range) =>
    selectBest(range, count).map(({ passage }) => passage)
  );
}

/** The passages that stand alone best, and all that continue a setup or lead to a payoff. */
export function findValuePassages(
  source: ScriptSource,
  limit: TextSize,
  setups: Passage[],
  payoffs: Passage[]
): Passage[] {
  const { selection, units } = source;
  const starts = new Set(setups.map(({ end }) => end));
  const ends = new Set(payoffs.map(({ start }) => start));
  const passages = units
    .filter((unit) => !unit.needsPrevious || starts.has(unit.index))
    .flatMap((unit) => findPassages(selection, unit, limit))
    .map((passage) => ({ ...passage, score: scoreContent(source, passage) }));
  const setupStems = collectStems(setups);
  const shortlist = selectByLength(
    passages,
    SHORTLIST_COUNT,
    (passage) =>
      passage.score +
      scoreEntry(passage, setupStems) +
      scoreExit(passage, selection.analysis.units)
  );
  const adjacent = passages.filter(
    ({ start, end }) => starts.has(start) || ends.has(end)
  );
  return [...new Set([...adjacent, ...shortlist])];
}

/** The one to three passages that lead best from the setup of `frame` to its payoff. */
export function planProseValue(
  source: ScriptSource,
  candidates: Passage[],
  { hook, setup, payoff }: Frame,
  { limit, minWordCount }: ValueTarget
): ScoredValue | undefined {
  const { units } = source.selection.analysis;
  const opening = [hook, setup].filter((beat) => beat !== null);
  const beats = payoff ? [...opening, payoff] : opening;
  const openingStems = collectStems(opening);
  const passages = candidates.filter(
    (passage) =>
      isWithinLimit(passage.size, limit) &&
      !beats.some((beat) => hasOverlap(beat, passage))
  );
  const scoreOpening = (passage: Passage): number =>
    setup
      ? scoreLink(setup, passage, openingStems, units)
      : scoreEntry(passage, openingStems);
  const scoreClosing = (passage: Passage, stems: Set<string>): number =>
    payoff ? scoreLink(passage, payoff, stems, units) : scoreExit(passage, units);

  const scoreValue = (value: Passage[]): ScoredValue => {
    const stems = new Set(openingStems);
    const size = { wordCount: 0, characterCount: 0 };
    let score = scoreOpening(value[0]);
    value.forEach((passage, position) => {
      if (position > 0)
        score += scoreLink(value[position - 1], passage, stems, units) - GAP_PENALTY;
      for (const { unit } of passage.excerpts)
        for (const stem of unit.stems) stems.add(stem);
      size.wordCount += passage.size.wordCount;
      size.characterCount += passage.size.characterCount;
      score +=
        passage.score -
        SHORTFALL_PER_WORD * Math.max(0, MIN_PASSAGE_WORD_COUNT - passage.size.wordCount);
    });
    score +=
      scoreClosing(value[value.length - 1], stems) -
      SHORTFALL_PER_WORD * Math.max(0, minWordCount - size.wordCount) ** 1.2;
    return { passages: value, score: isWithinLimit(size, limit) ? score : -Infinity };
  };
  const countWords = (value: Passage[]): number =>
    value.reduce((count, { size }) => count + size.wordCount, 0);
  const canAdd = (value: Passage[], added: Passage): boolean =>
    countWords(value) + added.size.wordCount <= limit.wordCount &&
    value.every(({ start, end }) => added.start > end || added.end < start);
  const add = (value: Passage[], added: Passage): ScoredValue =>
    scoreValue([...value, added].sort((left, right) => left.start - right.start));

  const openers = selectByLength(
    passages,
    PAIRED_COUNT,
    (passage) => passage.score + scoreOpening(passage)
  );
  const closers = selectByLength(
    passages,
    PAIRED_COUNT,
    (passage) =>
      passage.score +
      scoreEntry(passage, openingStems) +
      scoreClosing(passage, openingStems)
  );
  const [best] = selectBest(
    [
      ...passages.map((passage) => scoreValue([passage])),
      ...openers.flatMap((opener) =>
        closers
          .filter((closer) => canAdd([opener], closer))
          .map((closer) => add([opener], closer))
      ),
    ],
    1
  );
  if (!best || countWords(best.passages) >= minWordCount) return best;
  const extended = passages
    .filter((passage) => canAdd(best.passages, passage))
    .map((passage) => add(best.passages, passage));
  return selectBest([best, ...extended], 1)[0];
}
