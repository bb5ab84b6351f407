import { PADDING, readAttributes } from './attributes';
import { joinOpenings } from './joinOpenings';
import type { WordEntry } from './lexicon';
import type { Model } from './model';
import { predictMarks, predictQuestion } from './predictMarks';
import { selectBreaks } from './selectBreaks';

/** A sentence as a range of word indexes. */
export interface InferredSentence {
  start: number;
  end: number;
  /** The indexes of the words that follow a comma. */
  commaIndexes: number[];
  isQuestion: boolean;
  /** The probability that both ends are sentence boundaries and that none lies between them. */
  confidence: number;
}

/** A wrong comma reads worse than a missing one, except before a conjunction or after a condition. */
const MIN_COMMA_PROBABILITIES = { betweenClauses: 0.45, other: 0.7 };
/** A longer run that opens like a question usually includes the answer. */
const MAX_QUESTION_WORD_COUNT = 25;

/** Before these words, a comma and a period are equally correct. */
export function isCoordinator(word: string): boolean {
  return word === 'and' || word === 'but' || word === 'so';
}

/** Divides lowercase English `words`, whose lexicon entries are `entries`, into sentences. */
export function inferSentences(
  model: Model,
  words: string[],
  entries: WordEntry[]
): InferredSentence[] {
  const attributes = readAttributes(entries);
  const gaps = predictMarks(model, attributes);
  const starts = joinOpenings(selectBreaks(gaps, words.length), words, entries);
  let position = 0;
  let startProbability = 1;
  return starts.map((start, sentenceIndex) => {
    const end = starts[sentenceIndex + 1] ?? words.length;
    const commaIndexes: number[] = [];
    let confidence = startProbability;
    let endProbability = end === words.length ? 1 : 0;
    for (; position < gaps.length && gaps[position].index <= end; position += 1) {
      const { index, terminator, comma } = gaps[position];
      if (index === end) {
        endProbability = terminator + (isCoordinator(words[index]) ? comma : 0);
        continue;
      }
      const isBetweenClauses =
        isCoordinator(words[index]) ||
        (entries[index].isSubject && attributes.subordinator[PADDING + index] !== 0);
      const hasComma =
        terminator + comma >=
        MIN_COMMA_PROBABILITIES[isBetweenClauses ? 'betweenClauses' : 'other'];
      if (hasComma) commaIndexes.push(index);
      if (!hasComma || !isCoordinator(words[index])) confidence *= 1 - terminator;
    }
    confidence *= endProbability;
    startProbability = endProbability;
    const isQuestion =
      end - start <= MAX_QUESTION_WORD_COUNT && predictQuestion(model, attributes, start);
    return { start, end, commaIndexes, isQuestion, confidence };
  });
}
