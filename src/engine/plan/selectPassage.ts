import type { Unit } from '../analyze/types';
import { isWithinLimit, type TextSize } from '../text/textLimit';
import { createExcerpt, EXCERPT_OVERHEAD } from './excerpts';
import {
  countMissingReferences,
  isAvailable,
  isIncluded,
  type Selection,
} from './selection';
import { getShortForms } from './shorten';
import type { Excerpt } from './types';

export interface PassageRequest {
  pool: Unit[];
  /** The target length. */
  wordCount: number;
  limit: TextSize;
  /** The excerpt directly before the passage in the output. */
  previous?: Excerpt | null;
  /** Added to the score of a passage that starts at the given unit. */
  getStartBonus?: (unit: Unit) => number;
}

export interface Passage {
  excerpts: Excerpt[];
  score: number;
}

const WEIGHTS = {
  continuesPrevious: 0.3,
  startsBlock: 0.14,
  endsBlock: 0.05,
  dependency: 0.5,
  missingReference: 0.12,
  repetition: 0.5,
  crossesBlock: 0.04,
  shortened: 0.08,
  endsBeforeReversal: 0.15,
  endsWithQuestion: 0.4,
  endsInsideList: 0.1,
  tooShort: 0.4,
  tooLong: 0.45,
};
const REPETITION_RATIO = 0.7;
const MIN_SHORTENED_WORD_COUNT = 11;

function repeats(unit: Unit, earlier: Unit): boolean {
  if (earlier.stems.length < 2) return false;
  const sharedCount = earlier.stems.filter((stem) => unit.stems.includes(stem)).length;
  const opensAlike = unit.tokens[0]?.word === earlier.tokens[0]?.word;
  return (
    sharedCount >=
    REPETITION_RATIO *
      (opensAlike
        ? earlier.stems.length
        : Math.max(earlier.stems.length, unit.stems.length))
  );
}

/** True when `unit` restates its lead or another selected unit. */
function isRepetition(
  selection: Selection,
  unit: Unit,
  previous: Unit | undefined
): boolean {
  if (previous && repeats(unit, previous)) return true;
  const hasNewStem = unit.stems.some((stem) => !selection.usedStems.has(stem));
  return !hasNewStem && selection.usedUnits.some((earlier) => repeats(unit, earlier));
}

function getStartScore(
  selection: Selection,
  unit: Unit,
  request: PassageRequest,
  isContinuation: boolean
): number {
  const context = isContinuation
    ? WEIGHTS.continuesPrevious
    : (unit.isBlockStart ? WEIGHTS.startsBlock : 0) -
      WEIGHTS.dependency * unit.dependency -
      WEIGHTS.missingReference * countMissingReferences(selection, unit);
  const repetition = isRepetition(selection, unit, request.previous?.unit)
    ? WEIGHTS.repetition
    : 0;
  return context - repetition + (request.getStartBonus?.(unit) ?? 0);
}

function getEndScore(
  unit: Unit,
  next: Unit | undefined,
  wordCount: number,
  targetWordCount: number
): number {
  const deviation = (wordCount - targetWordCount) / targetWordCount;
  const isInsideList =
    unit.isListItem && unit.needsPrevious && unit.isBlockStart && next?.isListItem;
  return (
    (deviation < 0 ? WEIGHTS.tooShort * deviation : -WEIGHTS.tooLong * deviation) +
    (unit.isBlockEnd ? WEIGHTS.endsBlock : 0) -
    (next?.isReversal ? WEIGHTS.endsBeforeReversal : 0) -
    (unit.isQuestion ? WEIGHTS.endsWithQuestion : 0) -
    (isInsideList ? WEIGHTS.endsInsideList : 0)
  );
}

/** A lead-in is followed by at least two of its items, and by all that it promises. */
function getEarliestEnd(unit: Unit, units: Unit[]): number {
  if (!unit.needsNext) return unit.index;
  const itemCount =
    unit.promisedCount ??
    (unit.kind === 'sentence' && units[unit.index + 2]?.isListItem ? 2 : 1);
  return unit.index + itemCount;
}

function toExcerpts(
  selection: Selection,
  run: Unit[],
  isContinuation: boolean,
  finalText?: string
): Excerpt[] {
  return run.map((unit, position) => {
    if (isIncluded(selection, unit)) return createExcerpt(unit, unit.text, true);
    if (finalText && position === run.length - 1) return createExcerpt(unit, finalText);
    const keepsConnective =
      (position > 0 || (isContinuation && unit.isReversal)) && !unit.isEnumerated;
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
  const { pool, limit, previous } = request;
  const { units, isEnglish } = selection.analysis;
  const targetWordCount = Math.max(request.wordCount, 1);
  let best:
    | {
        start: number;
        end: number;
        score: number;
        isContinuation: boolean;
        finalText?: string;
      }
    | undefined;

  for (let start = 0; start < pool.length; start += 1) {
    const first = pool[start];
    const isContinuation =
      !!previous && !previous.isClipped && previous.unit.index === first.index - 1;
    if ((first.needsPrevious && !isContinuation) || !isAvailable(selection, first))
      continue;
    let baseScore = getStartScore(selection, first, request, isContinuation);
    let wordCount = 0;
    let characterCount = 0;
    let valueSum = 0;
    let minValue = Infinity;
    let earliestEnd = first.index;

    for (
      let end = start;
      end < pool.length &&
      wordCount < targetWordCount * 1.2 + (pool[end].index <= earliestEnd ? Infinity : 0);
      end += 1
    ) {
      const unit = pool[end];
      const isAdjacent =
        unit.index === first.index + end - start && unit.speaker === first.speaker;
      if (!isAdjacent || unit.kind === 'heading' || !isAvailable(selection, unit)) break;
      if (end > start && pool.slice(start, end).some(({ key }) => key === unit.key))
        break;
      if (end > start && unit.isBlockStart && !unit.isListItem)
        baseScore -= WEIGHTS.crossesBlock;
      valueSum += selection.values[unit.index];
      minValue = Math.min(minValue, selection.values[unit.index]);
      earliestEnd = Math.max(earliestEnd, getEarliestEnd(unit, units));
      // One weak sentence spoils a passage, so the minimum counts beside the mean.
      const value = baseScore + (0.65 * valueSum) / (end - start + 1) + 0.35 * minValue;

      const evaluate = (size: TextSize, finalText?: string): boolean => {
        const total = {
          wordCount: wordCount + size.wordCount,
          characterCount: characterCount + size.characterCount + EXCERPT_OVERHEAD,
        };
        if (!isWithinLimit(total, limit)) return false;
        const score =
          value +
          getEndScore(unit, units[unit.index + 1], total.wordCount, targetWordCount) -
          (finalText ? WEIGHTS.shortened : 0);
        if (unit.index >= earliestEnd && (!best || score > best.score))
          best = { start, end, score, isContinuation, finalText };
        return true;
      };
      const fits = evaluate(unit.size);
      const isLong =
        !fits ||
        (end === start &&
          unit.size.wordCount >
            Math.min(targetWordCount, selection.sentenceWordCount * 1.5) * 1.2);
      if (
        isLong &&
        unit.size.wordCount >= MIN_SHORTENED_WORD_COUNT &&
        !isIncluded(selection, unit) &&
        (end === start || !unit.isReversal)
      ) {
        for (const { text, size } of getShortForms(unit, isEnglish)) evaluate(size, text);
      }
      if (!fits) break;
      wordCount += unit.size.wordCount;
      characterCount += unit.size.characterCount + EXCERPT_OVERHEAD;
    }
  }
  if (!best) return null;
  return {
    excerpts: toExcerpts(
      selection,
      pool.slice(best.start, best.end + 1),
      best.isContinuation,
      best.finalText
    ),
    score: best.score,
  };
}
