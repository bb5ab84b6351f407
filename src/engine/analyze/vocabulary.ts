import { stem } from 'porter2';
import { CJK_RANGES, hasCjk } from '../text/countWords';
import { parseWords } from '../text/wordList';
import { CUE_ROOTS, type CueNode } from './cueTrie';
import { UNLISTED_WORD_ENTRY, WORD_ENTRIES, type WordClasses } from './wordEntries';

/** One spelling of a word or a punctuation mark. Each is analysed once per source. */
export interface Token {
  text: string;
  /** Lowercase, with a straight apostrophe. */
  word: string;
  /** Null for a stopword, a number or punctuation. */
  stem: string | null;
  classes: WordClasses;
  cueNode: CueNode | undefined;
  isCapitalized: boolean;
  isPunctuation: boolean;
  isNumber: boolean;
  /** True for a pronoun or a demonstrative, which may refer to an earlier sentence. */
  isAnaphor: boolean;
  isPastTense: boolean;
  /** True when the word's ending marks an adjective or an adverb. */
  isModifier: boolean;
  /** True when the word can be a verb, in any inflection. */
  isVerb: boolean;
  /** True when the token is a one-word name: capitalised within a sentence. */
  isName: boolean;
}

export interface Vocabulary {
  tokenize: (text: string) => Token[];
  isCommonWord: (word: string) => boolean;
}

const LETTERS = 'A-Za-z0-9\\u00c0-\\u1fff\\uac00-\\ud7af';
const TOKEN_PATTERN = new RegExp(
  `[${LETTERS}]+(?:['’][a-z]+)?|[,;:—–]|[${CJK_RANGES}]{1,2}`,
  'g'
);
const PUNCTUATION = ',;:—–';
/** The stemmer changes only a word with one of these last letters or last two letters. */
const STEMMABLE_LETTERS = 'eisy';
const STEMMABLE_ENDINGS = new Set(parseWords('al ed er ic ll ng nt on or sm ul'));
const MAX_STEMMED_LENGTH = 30;
/** With no stopword list for a language, short words stand in for its function words. */
const MIN_FOREIGN_KEYWORD_LENGTH = 5;
const FOREIGN_STEM_LENGTH = 6;
const COMMON_ENDING_PATTERN = /(?:ing|ly|tion|ness|ment|ity|est|ful|ous|ive|[^aeiosu]s)$/;
const MODIFIER_ENDING_PATTERN = /(?:[^ip]ly|ful|ous|less|[ai]ble)$/;
const MIN_SUFFIXED_LENGTH = 5;

function getEnglishStem(word: string): string | null {
  if (word.length < 2) return null;
  const isStemmable =
    STEMMABLE_LETTERS.includes(word[word.length - 1]) ||
    STEMMABLE_ENDINGS.has(word.slice(-2));
  return isStemmable && word.length <= MAX_STEMMED_LENGTH ? stem(word) : word;
}

function getForeignStem(word: string): string | null {
  if (hasCjk(word)) return word.length > 1 ? word : null;
  return word.length < MIN_FOREIGN_KEYWORD_LENGTH
    ? null
    : word.slice(0, FOREIGN_STEM_LENGTH);
}

function normalizeWord(text: string): string {
  const word = text.toLowerCase();
  return word.includes('’') ? word.replace('’', "'") : word;
}

function createToken(text: string, isEnglish: boolean): Token {
  const word = normalizeWord(text);
  const entry = (isEnglish && WORD_ENTRIES.get(word)) || UNLISTED_WORD_ENTRY;
  const { classes } = entry;
  const firstLetter = text[0];
  const isPunctuation = text.length === 1 && PUNCTUATION.includes(text);
  const isNumeral = firstLetter >= '0' && firstLetter <= '9';
  const hasSuffix = isEnglish && word.length >= MIN_SUFFIXED_LENGTH;
  const isPastTense =
    classes.irregularPast ?? (hasSuffix && word.endsWith('ed') && !word.endsWith('eed'));
  const isKeyword = !isPunctuation && !isNumeral && !entry.isStopword;
  const getStem = isEnglish ? getEnglishStem : getForeignStem;
  return {
    text,
    word,
    stem: isKeyword ? getStem(word) : null,
    classes,
    cueNode: isEnglish ? CUE_ROOTS.get(word) : undefined,
    isCapitalized: firstLetter !== word[0],
    isPunctuation,
    isNumber: isNumeral || classes.numberWord === true,
    isAnaphor: entry.isAnaphor || word.startsWith('that'),
    isPastTense,
    isModifier: hasSuffix && MODIFIER_ENDING_PATTERN.test(word),
    isVerb:
      isPastTense ||
      (classes.auxiliary ?? entry.isBaseVerb) ||
      (word.endsWith('s') && WORD_ENTRIES.get(word.slice(0, -1))?.isBaseVerb === true),
    isName: false,
  };
}

export function createVocabulary(isEnglish: boolean): Vocabulary {
  const tokensByText = new Map<string, Token>();
  const getToken = (text: string): Token => {
    let token = tokensByText.get(text);
    if (!token) {
      token = createToken(text, isEnglish);
      tokensByText.set(text, token);
    }
    return token;
  };
  return {
    tokenize: (text) => text.match(TOKEN_PATTERN)?.map(getToken) ?? [],
    isCommonWord: (text) => {
      const word = normalizeWord(text);
      const hasOwnCasing = text.slice(1) !== text.slice(1).toLowerCase();
      if (hasOwnCasing || word === 'i' || word.startsWith("i'")) return false;
      const entry = WORD_ENTRIES.get(word);
      if (entry?.isStopword && !entry.classes.verb) return true;
      const isName = tokensByText.get(text)?.isName ?? false;
      return (
        !isName &&
        (tokensByText.has(word) ||
          entry !== undefined ||
          COMMON_ENDING_PATTERN.test(word))
      );
    },
  };
}
