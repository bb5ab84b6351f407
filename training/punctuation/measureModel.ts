import {
  inferSentences,
  isCoordinator,
} from '../../src/engine/parse/speech/punctuation/inferSentences';
import { getEntry } from '../../src/engine/parse/speech/punctuation/lexicon';
import type { Model } from '../../src/engine/parse/speech/punctuation/model';
import { restoreCapitals } from '../../src/engine/parse/speech/punctuation/restoreCapitals';
import { endsSentence, type Passage } from './readPassages';

type Decision = [isPredicted: boolean, isActual: boolean];

interface SentenceResult {
  confidence: number;
  /** True when the transcript has the same sentence. */
  isExact: boolean;
  /** The same, if a comma and a period count as equal before "and", "but" and "so". */
  isEquivalent: boolean;
}

const CONFIDENCE_THRESHOLDS = [0, 0.1, 0.15, 0.2, 0.25, 0.3, 0.4, 0.5];
/** A shorter sentence is mostly an acknowledgement, which is easy to bound and is never selected. */
const MIN_MEASURED_WORD_COUNT = 6;

function getRatio<Item>(items: Item[], predicate: (item: Item) => boolean): number {
  return Number((items.filter(predicate).length / items.length).toFixed(3));
}

function measureDecisions(decisions: Decision[]): Record<string, number> {
  const precision = getRatio(
    decisions.filter(([isPredicted]) => isPredicted),
    ([, isActual]) => isActual
  );
  const recall = getRatio(
    decisions.filter(([, isActual]) => isActual),
    ([isPredicted]) => isPredicted
  );
  const f1 = Number(((2 * precision * recall) / (precision + recall)).toFixed(3));
  return { precision, recall, f1 };
}

function compareSentence(
  passage: Passage,
  start: number,
  end: number
): Omit<SentenceResult, 'confidence'> {
  const isBoundary = (index: number): boolean =>
    index === 0 || index === passage.length || endsSentence(passage[index - 1]);
  const isJoint = (index: number): boolean =>
    isCoordinator(passage[index].word) && passage[index - 1].mark !== '';
  const innerBoundaries = Array.from(
    { length: end - start - 1 },
    (_, offset) => start + 1 + offset
  ).filter(isBoundary);
  return {
    isExact: [start, end].every(isBoundary) && innerBoundaries.length === 0,
    isEquivalent:
      [start, end].every((index) => isBoundary(index) || isJoint(index)) &&
      innerBoundaries.every(isJoint),
  };
}

/** Prints how well `model` restores the marks and capitals of `passages`. */
export function measureModel(model: Model, passages: Passage[]): void {
  const decisions: Record<string, Decision[]> = {
    break: [],
    comma: [],
    question: [],
    capital: [],
  };
  const results: SentenceResult[] = [];
  for (const passage of passages) {
    const words = passage.map(({ word }) => word);
    const entries = words.map((word) => getEntry(model.lexicon, word));
    const spellings = restoreCapitals(model.lexicon, words, entries);
    for (const sentence of inferSentences(model, words, entries)) {
      const { start, end, commaIndexes, isQuestion, confidence } = sentence;
      const result = { confidence, ...compareSentence(passage, start, end) };
      if (end - start >= MIN_MEASURED_WORD_COUNT) results.push(result);
      if (result.isExact)
        decisions.question.push([isQuestion, passage[end - 1].mark === '?']);
      for (let index = Math.max(1, start); index < end; index += 1) {
        const previous = passage[index - 1];
        decisions.break.push([index === start, endsSentence(previous)]);
        decisions.comma.push([commaIndexes.includes(index), previous.mark === ',']);
        if (!endsSentence(previous) && !/^i\b/.test(words[index]))
          decisions.capital.push([
            spellings[index] !== words[index],
            passage[index].text !== words[index],
          ]);
      }
    }
  }
  console.table(
    Object.fromEntries(
      Object.entries(decisions).map(([name, list]) => [name, measureDecisions(list)])
    )
  );
  console.table(
    CONFIDENCE_THRESHOLDS.map((minConfidence) => {
      const isKept = ({ confidence }: SentenceResult): boolean =>
        confidence >= minConfidence;
      return {
        minConfidence,
        kept: getRatio(results, isKept),
        exact: getRatio(results.filter(isKept), ({ isExact }) => isExact),
        equivalent: getRatio(results.filter(isKept), ({ isEquivalent }) => isEquivalent),
      };
    })
  );
}
