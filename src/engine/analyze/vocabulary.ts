import { stem } from 'porter2';
import { CJK_RANGES, hasCjk } from '../text/countWords';
import { parsePhrases, parseWords } from '../text/wordList';
import { CUE_PHRASES, type Cue } from './lexicon/cuePhrases';
import { CONTENT_CLASSES, WORD_CLASSES, type WordClass } from './lexicon/wordClasses';

/** A node of the cue phrase trie, keyed by lowercase word. */
export interface CueNode {
  cues: Cue[];
  children: Map<string, CueNode>;
}

/** One spelling of a word or a punctuation mark. Each is analysed once per source. */
export interface Token {
  text: string;
  /** Lowercase, with a straight apostrophe. */
  word: string;
  /** Null for a stopword, a number or punctuation. */
  stem: string | null;
  classes: Partial<Record<WordClass, true>>;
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
/** The last letters of the suffixes that the stemmer removes. */
const STEMMABLE_ENDINGS = 'cdegilmnrsty';
const MAX_STEMMED_LENGTH = 30;
/** With no stopword list for a language, short words stand in for its function words. */
const MIN_FOREIGN_KEYWORD_LENGTH = 5;
const FOREIGN_STEM_LENGTH = 6;
const COMMON_ENDING_PATTERN = /(?:ing|ly|tion|ness|ment|ity|est|ful|ous|ive|[^aeiosu]s)$/;
const MODIFIER_ENDING_PATTERN = /(?:[^ip]ly|ful|ous|less|[ai]ble)$/;
/** Every `classes` object has all keys, because one object shape keeps property reads fast. */
const NO_CLASSES: Token['classes'] = Object.fromEntries(
  Object.keys(WORD_CLASSES).map((wordClass) => [wordClass, undefined])
);

const classesByWord = new Map<string, Token['classes']>();
const stopwords = new Set<string>();
for (const wordClass of Object.keys(WORD_CLASSES) as WordClass[]) {
  const isContentClass = CONTENT_CLASSES.includes(wordClass);
  for (const word of parseWords(WORD_CLASSES[wordClass])) {
    const classes = classesByWord.get(word) ?? { ...NO_CLASSES };
    classes[wordClass] = true;
    classesByWord.set(word, classes);
    if (!isContentClass) stopwords.add(word);
  }
}

const createCueNode = (): CueNode => ({ cues: [], children: new Map() });
const cueRoot = createCueNode();
/** The root of the phrases that match only at the start of a sentence. */
export const OPENING_CUE_ROOT = createCueNode();
for (const cue of Object.keys(CUE_PHRASES) as Cue[]) {
  for (const phrase of parsePhrases(CUE_PHRASES[cue])) {
    const isAnchored = phrase.startsWith('^');
    let node = isAnchored ? OPENING_CUE_ROOT : cueRoot;
    for (const word of phrase.slice(isAnchored ? 1 : 0).split(' ')) {
      const child = node.children.get(word) ?? createCueNode();
      node.children.set(word, child);
      node = child;
    }
    node.cues.push(cue);
  }
}

function getStem(word: string, isEnglish: boolean): string | null {
  if (!isEnglish) {
    if (hasCjk(word)) return word.length > 1 ? word : null;
    return word.length < MIN_FOREIGN_KEYWORD_LENGTH
      ? null
      : word.slice(0, FOREIGN_STEM_LENGTH);
  }
  if (word.length < 2 || stopwords.has(word)) return null;
  return word.length <= MAX_STEMMED_LENGTH &&
    STEMMABLE_ENDINGS.includes(word[word.length - 1])
    ? stem(word)
    : word;
}

function isBaseVerb(word: string): boolean {
  const classes = classesByWord.get(word);
  return classes?.verb ?? classes?.nounOrVerb ?? false;
}

function createToken(text: string, isEnglish: boolean): Token {
  const lowercaseText = text.toLowerCase();
  const word = lowercaseText.includes('’')
    ? lowercaseText.replace('’', "'")
    : lowercaseText;
  const classes = (isEnglish && classesByWord.get(word)) || NO_CLASSES;
  const isPunctuation = PUNCTUATION.includes(text);
  const isNumeral = text[0] >= '0' && text[0] <= '9';
  const isPastTense =
    isEnglish &&
    (classes.irregularPast ??
      (word.length > 4 && word.endsWith('ed') && !word.endsWith('eed')));
  return {
    text,
    word,
    stem: isPunctuation || isNumeral ? null : getStem(word, isEnglish),
    classes,
    cueNode: isEnglish ? cueRoot.children.get(word) : undefined,
    isCapitalized: text[0] !== lowercaseText[0],
    isPunctuation,
    isNumber: isNumeral || classes.numberWord === true,
    isAnaphor:
      classes.thingPronoun ??
      classes.personPronoun ??
      classes.demonstrative ??
      word.startsWith('that'),
    isPastTense,
    isModifier: isEnglish && word.length > 4 && MODIFIER_ENDING_PATTERN.test(word),
    isVerb:
      isPastTense ||
      (classes.auxiliary ?? classes.verb ?? classes.nounOrVerb ?? false) ||
      (word.endsWith('s') && isBaseVerb(word.slice(0, -1))),
    isName: false,
  };
}

export function createVocabulary(isEnglish: boolean): Vocabulary {
  const tokensByText = new Map<string, Token>();
  const addToken = (text: string): Token => {
    const token = createToken(text, isEnglish);
    tokensByText.set(text, token);
    return token;
  };
  return {
    tokenize: (text) =>
      (text.match(TOKEN_PATTERN) ?? []).map(
        (match) => tokensByText.get(match) ?? addToken(match)
      ),
    isCommonWord: (text) => {
      const word = text.toLowerCase().replace('’', "'");
      const hasOwnCasing = text.slice(1) !== text.slice(1).toLowerCase();
      if (hasOwnCasing || word === 'i' || word.startsWith("i'")) return false;
      const isName = tokensByText.get(text)?.isName ?? false;
      if (stopwords.has(word) && !classesByWord.get(word)?.verb) return true;
      return (
        !isName &&
        (tokensByText.has(word) ||
          classesByWord.has(word) ||
          COMMON_ENDING_PATTERN.test(word))
      );
    },
  };
}
