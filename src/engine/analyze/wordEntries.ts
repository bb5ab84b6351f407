import { parseWords } from '../text/wordList';
import { CONTENT_CLASSES, WORD_CLASSES, type WordClass } from './lexicon/wordClasses';

export type WordClasses = Partial<Record<WordClass, true>>;

/** What the word classes say about a word. */
export interface WordEntry {
  classes: WordClasses;
  isStopword: boolean;
  isAnaphor: boolean;
  /** True for the uninflected form of a verb other than an auxiliary. */
  isBaseVerb: boolean;
}

/** Every `classes` object has all keys, because one object shape keeps property reads fast. */
export const UNLISTED_WORD_ENTRY: WordEntry = {
  classes: Object.fromEntries(
    Object.keys(WORD_CLASSES).map((wordClass) => [wordClass, undefined])
  ),
  isStopword: false,
  isAnaphor: false,
  isBaseVerb: false,
};

function extendEntry(entry: WordEntry, wordClass: WordClass): WordEntry {
  const classes: WordClasses = { ...entry.classes, [wordClass]: true };
  return {
    classes,
    isStopword: entry.isStopword || !CONTENT_CLASSES.includes(wordClass),
    isAnaphor:
      classes.thingPronoun ?? classes.personPronoun ?? classes.demonstrative ?? false,
    isBaseVerb: classes.verb ?? classes.nounOrVerb ?? false,
  };
}

/** Keyed by lowercase word. */
export const WORD_ENTRIES = new Map<string, WordEntry>();
for (const wordClass of Object.keys(WORD_CLASSES) as WordClass[]) {
  const singleClassEntry = extendEntry(UNLISTED_WORD_ENTRY, wordClass);
  parseWords(WORD_CLASSES[wordClass]).forEach((word) => {
    const entry = WORD_ENTRIES.get(word);
    WORD_ENTRIES.set(word, entry ? extendEntry(entry, wordClass) : singleClassEntry);
  });
}
