import { getShape, hasRole } from '../../src/engine/parse/speech/punctuation/lexicon';
import { clusterWords } from './clusterWords';
import type { Passage } from './readPassages';

export interface Vocabulary {
  /** The words that have weights of their own. */
  frequentWords: string[];
  /** The members of each class, by its name. A word in its shape's class is not listed. */
  wordClasses: Map<string, string[]>;
}

const FREQUENT_WORD_COUNT = 600;
const CLUSTERED_WORD_COUNT = 3000;
/** Two of the classes go to the period and the comma. */
const CLASS_COUNT = 50;

/** The distinct `tokens`, most frequent first. */
function sortByFrequency(tokens: string[]): string[] {
  const counts = new Map<string, number>();
  for (const token of tokens) counts.set(token, (counts.get(token) ?? 0) + 1);
  return [...counts].sort((left, right) => right[1] - left[1]).map(([token]) => token);
}

export function fitVocabulary(passages: Passage[]): Vocabulary {
  const markedWords = passages.flat();
  const words = sortByFrequency(markedWords.map(({ word }) => word))
    .filter((word) => /^[a-z][a-z'-]*$/.test(word))
    .slice(0, CLUSTERED_WORD_COUNT);
  const clusteredWords = new Set(words);
  const text = markedWords.flatMap(({ word, mark }) => {
    const token = clusteredWords.has(word) ? word : getShape(word);
    return mark ? [token, mark === ',' ? ',' : '.'] : token;
  });
  const tokens = sortByFrequency(text);
  const ids = new Map(tokens.map((token, id) => [token, id]));
  const getId = (token: string): number => ids.get(token) as number;
  const classes = clusterWords(text.map(getId), tokens.length, CLASS_COUNT);

  // A class is named after its most frequent word.
  const names = new Map<number, string>();
  for (const token of [...words, ...tokens])
    if (!names.has(classes[getId(token)]))
      names.set(classes[getId(token)], token.toUpperCase());
  const wordClasses = new Map<string, string[]>();
  tokens.forEach((token, id) => {
    if (token === '.' || token === ',') return;
    if (clusteredWords.has(token) && classes[id] === classes[getId(getShape(token))])
      return;
    const name = names.get(classes[id]) as string;
    wordClasses.set(name, [...(wordClasses.get(name) ?? []), token]);
  });
  return {
    frequentWords: words.filter(
      (word, rank) => rank < FREQUENT_WORD_COUNT || hasRole(word)
    ),
    wordClasses,
  };
}
