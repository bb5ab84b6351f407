import type { Gap } from './predictMarks';

const MIN_BREAK_PROBABILITY = 0.42;
/** The longer a run of words, the lower the probability that is enough to split it. */
const RUN_THRESHOLDS = [
  { minWordCount: 60, minProbability: 0 },
  { minWordCount: 40, minProbability: 0.15 },
  { minWordCount: 25, minProbability: 0.3 },
];
const MIN_RUN_WORD_COUNT = Math.min(
  ...RUN_THRESHOLDS.map(({ minWordCount }) => minWordCount)
);
/** The least share of a run that each of its parts gets. */
const MIN_PART_RATIO = 0.125;
/** A run with no gap this probable splits in the middle. */
const MIN_GAP_PROBABILITY = 0.08;

/** The most probable break, and the middle word among equals. */
function findBestGap(gaps: Gap[], start: number, end: number): Gap {
  const middle = (start + end) >> 1;
  const maxDistance = (end - start) * (0.5 - MIN_PART_RATIO);
  let best: Gap = { index: middle, terminator: MIN_GAP_PROBABILITY, comma: 0 };
  for (let position = 0; position < gaps.length; position += 1) {
    const gap = gaps[position];
    if (gap.terminator < best.terminator) continue;
    const distance = Math.abs(gap.index - middle);
    if (distance > maxDistance) continue;
    if (gap.terminator > best.terminator || distance < Math.abs(best.index - middle))
      best = gap;
  }
  return best;
}

/** Returns the breaks of a run that has no probable one, in order. */
function splitRun(gaps: Gap[], start: number, end: number): number[] {
  if (end - start < MIN_RUN_WORD_COUNT) return [];
  const { index, terminator } = findBestGap(gaps, start, end);
  const isSplit = RUN_THRESHOLDS.some(
    ({ minWordCount, minProbability }) =>
      end - start >= minWordCount && terminator >= minProbability
  );
  return isSplit
    ? [...splitRun(gaps, start, index), index, ...splitRun(gaps, index, end)]
    : [];
}

/** Returns the index of each sentence's first word. `gaps` are in order. */
export function selectBreaks(gaps: Gap[], wordCount: number): number[] {
  const starts = [0];
  let firstPosition = 0;
  const closeRun = (end: number, endPosition: number): void => {
    const start = starts[starts.length - 1];
    if (end - start >= MIN_RUN_WORD_COUNT)
      starts.push(...splitRun(gaps.slice(firstPosition, endPosition), start, end));
    firstPosition = endPosition;
  };
  gaps.forEach(({ index, terminator }, position) => {
    if (terminator < MIN_BREAK_PROBABILITY) return;
    closeRun(index, position);
    starts.push(index);
  });
  closeRun(wordCount, gaps.length);
  return starts;
}
