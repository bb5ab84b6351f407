import type { Unit } from '../analyze/types';
import type { TextSize } from '../text/textLimit';
import { createExcerpt, EXCERPT_OVERHEAD } from './excerpts';
import { getEarliestEnd } from './getEarliestEnd';
import { getEndScore, getRepetitionPenalty, getStartScore } from './scorePassage';
import { isAvailable, isIncluded, MIN_QUALITY, type Selection } from './selection';
import { getShortForms } from './shorten';
import type { Excerpt } from './types';

interface PassageRequest {
  pool: Unit[];
  /** The target length. */
  wordCount: number;
  limit: TextSize;
  /** Lowers the score of a passage by this much more per missing fraction of `wordCount`. */
  shortfallPenalty?: number;
  /** The excerpt directly before the passage in the output. */
  previous?: Excerpt | null;
  /** Added to the score of a passage that starts at the given unit. */
  getStartBonus?: (unit: Unit, isContinuation: boolean) => number;
}

export interface Passage {
  excerpts: Excerpt[];
  score: number;
}

/** Consecutive units of the pool. `shortForm` replaces the last one. */
interface Run {
  start: number;
  end: number;
  score: number;
  shortForm?: Excerpt;
}

const BLOCK_CROSSING_PENALTY = 0.04;
const OPEN_PARAGRAPH_PENALTY = 0.2;
const ANECDOTE_START_PENALTY = 0.2;
const SHORTENING_PENALTY = 0.1;
/** One weak sentence spoils a passage, so the minimum value counts beside the mean. */
const MIN_VALUE_WEIGHT = 0.35;
/** A run seldom scores this much more than its first unit, so weaker starts are not explored. */
const MAX_RUN_GAIN = 0.08;
/** Under a heading, this opening refers to the end of the section before it. */
const PREVIOUS_SECTION_PATTERN =
  /^(?:(?:This|That)(?: is|['’]s) (?:where|why|when)|Instead)\b/;
const MAX_LENGTH_RATIO = 1.2;
const MIN_SHORTENED_WORD_COUNT = 11;

/** The first sentence of a longer paragraph only leads up to the rest. */
function opensParagraph({ isBlockStart, isBlockEnd, isListItem }: Unit): boolean {
  return isBlockStart && !isBlockEnd && !isListItem;
}

/** True for a personal remark whose paragraph goes on to make the point. */
function isAnecdoteStart(unit: Unit, next: Unit | undefined): boolean {
  return (
    unit.isFirstPerson &&
    !unit.isBlockEnd &&
    !unit.hasNumber &&
    (unit.role === 'claim' || unit.role === 'evidence') &&
    next?.kind === 'sentence'
  );
}

function continues(previous: Excerpt | null | undefined, unit: Unit): boolean {
  return (
    previous?.unit.index === unit.index - 1 &&
    !previous.isClipped &&
    previous.unit.kind !== 'title' &&
    !(previous.unit.kind === 'heading' && PREVIOUS_SECTION_PATTERN.test(unit.text))
  );
}

/** The best run that begins at `pool[start]`, scored without the merit of that start. */
function findRun(
  selection: Selection,
  request: PassageRequest,
  start: number
): Run | undefined {
  const { pool, previous, limit, shortfallPenalty = 0 } = request;
  const { units, isEnglish } = selection.analysis;
  const first = pool[start];
  const targetWordCount = Math.max(request.wordCount, 1);
  const longSentenceWordCount =
    Math.min(targetWordCount, selection.sentenceWordCount * 1.5) * MAX_LENGTH_RATIO;
  const mustAddToLead =
    (previous?.unit.kind === 'sentence' && previous.unit.index < first.index) ||
    (previous?.unit.kind === 'heading' && first.role !== 'advice');
  let best: Run | undefined;
  let wordCount = 0;
  let characterCount = EXCERPT_OVERHEAD;
  let valueSum = 0;
  let minValue = Infinity;
  let penalty = 0;
  let earliestEnd = first.index;
  const fits = (size: TextSize): boolean =>
    wordCount + size.wordCount <= limit.wordCount &&
    characterCount + size.characterCount <= limit.characterCount;

  for (let end = start; end < pool.length; end += 1) {
    const unit = pool[end];
    if (end > start) {
      const isLongEnough =
        wordCount >= targetWordCount * MAX_LENGTH_RATIO && unit.index > earliestEnd;
      const isAdjacent =
        unit.index === pool[end - 1].index + 1 && unit.speaker === first.speaker;
      if (
        isLongEnough ||
        !isAdjacent ||
        unit.kind === 'heading' ||
        unit.isRepeated ||
        (unit.quality < MIN_QUALITY && !isIncluded(selection, unit)) ||
        !isAvailable(selection, unit)
      )
        break;
      if (unit.isBlockStart && !unit.isListItem) penalty += BLOCK_CROSSING_PENALTY;
    }
    valueSum += selection.values[unit.index];
    minValue = Math.min(minValue, selection.values[unit.index]);
    earliestEnd = Math.max(earliestEnd, getEarliestEnd(unit, units));
    const value =
      ((1 - MIN_VALUE_WEIGHT) * valueSum) / (end - start + 1) +
      MIN_VALUE_WEIGHT * minValue -
      penalty;

    const isWholeFitting = fits(unit.size);
    const forms: (Excerpt | undefined)[] = isWholeFitting ? [undefined] : [];
    const isLong =
      !isWholeFitting || (end === start && unit.size.wordCount > longSentenceWordCount);
    if (
      isLong &&
      unit.size.wordCount >= MIN_SHORTENED_WORD_COUNT &&
      !isIncluded(selection, unit) &&
      (end === start || !unit.isReversal)
    ) {
      forms.push(...getShortForms(unit, isEnglish).filter(({ size }) => fits(size)));
    }
    for (const shortForm of unit.index >= earliestEnd ? forms : []) {
      const lengthRatio =
        (wordCount + (shortForm ?? unit).size.wordCount) / targetWordCount;
      const score =
        value +
        getEndScore(unit, units[unit.index + 1], lengthRatio) -
        (shortForm ? SHORTENING_PENALTY : 0) -
        ((end > start || mustAddToLead) && opensParagraph(unit)
          ? OPEN_PARAGRAPH_PENALTY
          : 0) -
        (end === start && isAnecdoteStart(unit, units[unit.index + 1])
          ? ANECDOTE_START_PENALTY
          : 0) -
        shortfallPenalty * Math.max(0, 0.85 - lengthRatio);
      if (!best || score > best.score) best = { start, end, score, shortForm };
    }
    if (!isWholeFitting) break;
    wordCount += unit.size.wordCount;
    characterCount += unit.size.characterCount + EXCERPT_OVERHEAD;
  }
  return best;
}

function toExcerpts(
  selection: Selection,
  { pool, previous }: PassageRequest,
  run: Run
): Excerpt[] {
  return pool.slice(run.start, run.end + 1).map((unit, position) => {
    if (isIncluded(selection, unit)) return createExcerpt(unit, unit.text, true);
    if (run.shortForm?.unit === unit) return run.shortForm;
    const answersPrevious =
      unit.isReversal && continues(previous, unit) && previous?.unit.kind === 'sentence';
    const opensItem = unit.isListItem && unit.isBlockStart;
    const keepsConnective =
      (position > 0 || answersPrevious) && !unit.isEnumerated && !opensItem;
    return createExcerpt(unit, keepsConnective ? unit.text : unit.standaloneText);
  });
}

/**
 * Finds the best run of consecutive units in `request.pool`. A run starts with a unit that
 * stands alone or continues `request.previous`, and it never ends on a lead-in.
 */
export function findPassage(
  selection: Selection,
  request: PassageRequest
): Passage | null {
  const { pool, previous, getStartBonus } = request;
  const starts: { start: number; startScore: number; estimate: number }[] = [];
  for (let start = 0; start < pool.length; start += 1) {
    const first = pool[start];
    const isContinuation = continues(previous, first);
    if (
      (first.needsPrevious && !isContinuation) ||
      first.kind === 'heading' ||
      !isAvailable(selection, first)
    )
      continue;
    const startScore =
      getStartScore(selection, first, previous?.unit, isContinuation) +
      (getStartBonus?.(first, isContinuation) ?? 0);
    starts.push({
      start,
      startScore,
      estimate: startScore + selection.values[first.index],
    });
  }

  let best: Run | undefined;
  for (const { start, startScore, estimate } of starts.sort(
    (left, right) => right.estimate - left.estimate
  )) {
    if (best && estimate + MAX_RUN_GAIN < best.score) break;
    const run = findRun(selection, request, start);
    if (!run) continue;
    run.score +=
      startScore - getRepetitionPenalty(selection, pool[start], previous?.unit);
    if (!best || run.score > best.score) best = run;
  }
  return best
    ? { excerpts: toExcerpts(selection, request, best), score: best.score }
    : null;
}
