import type { TextSize } from '../../text/textLimit';
import { findPassages, selectBest, type Passage } from './passages';
import { collectStems, scoreEntry, scoreExit } from './scoreLink';
import { getSpeechPenalty, type ScriptSource } from './scriptSource';

const SCORE_PER_WORD = 0.04;
const PARAGRAPH_BREAK_PENALTY = 0.1;
/** Candidates are kept for each range of this many words, so that two can share the beat. */
const LENGTH_RANGE = 11;
const SHORTLIST_COUNT = 5;

/** The worth of the words of `passage`, whatever surrounds it. */
function scoreContent({ merits }: ScriptSource, { excerpts }: Passage): number {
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

/** The best `count` of `items` in each range of length. */
export function selectByLength<Item extends { passage: Passage; score: number }>(
  items: Item[],
  count: number
): Item[] {
  const ranges: Item[][] = [];
  for (const item of items)
    (ranges[Math.floor(item.passage.size.wordCount / LENGTH_RANGE)] ??= []).push(item);
  return ranges.flatMap((range) => selectBest(range, count));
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
    passages.map((passage) => ({
      passage,
      score:
        passage.score +
        scoreEntry(passage, setupStems) +
        scoreExit(passage, selection.analysis.units),
    })),
    SHORTLIST_COUNT
  ).map(({ passage }) => passage);
  const adjacent = passages.filter(
    ({ start, end }) => starts.has(start) || ends.has(end)
  );
  return [...new Set([...adjacent, ...shortlist])];
}
