import { extractFrontMatter } from '../../src/engine/parse/markdown/frontMatter';
import { collapseWhitespace, normalizeText } from '../../src/engine/parse/normalizeText';
import {
  removeDisfluencies,
  removeSoundCues,
} from '../../src/engine/parse/speech/disfluencies';
import { removeTiming } from '../../src/engine/parse/speech/removeTiming';
import { CLAUSE_WORDS } from '../../src/engine/parse/speech/speechWords';
import { readTurns } from '../../src/engine/parse/speech/turns';

export interface MarkedWord {
  /** The word in lowercase, with no punctuation. */
  word: string;
  /** The same with its capitals. */
  text: string;
  /** The punctuation after the word. */
  mark: '' | ',' | '.' | '?';
}

/** Consecutive whole sentences. */
export type Passage = MarkedWord[];

/** A longer sentence shows that the transcriber stopped punctuating. */
const MAX_SENTENCE_WORD_COUNT = 70;
const MIN_PASSAGE_WORD_COUNT = 20;
const MAX_PASSAGE_WORD_COUNT = 300;
const TOKEN_PATTERN = /([\w$](?:\S*[\w%])?)(\W*?)(?: |$)(?:([–—-]+) )?/g;

export const endsSentence = ({ mark }: MarkedWord): boolean =>
  mark === '.' || mark === '?';

function readSpeech(sourceText: string): string {
  const text = normalizeText(sourceText);
  const lines = extractFrontMatter(removeTiming(text)?.text ?? text)
    .body.split('\n')
    .filter((line) => !/^#|https?:/.test(line))
    .map((line) => line.replace(/^\* +|\*\*|<[^>]*>/g, '').trim());
  const turns = readTurns(lines).filter(({ kind }) => kind !== 'heading');
  return collapseWhitespace(removeSoundCues(turns.map((turn) => turn.text).join(' ')))
    .replace(/’/g, "'")
    .replace(/(?<=\w)(--|—|\.\.\.)(?=\w)/g, '$1 ');
}

function getMark(text: string, suffix: string, nextText = 'A'): MarkedWord['mark'] {
  if (/^(?:Mrs?|Ms|Dr|St|vs|[A-Z](?:\.[A-Z])+)$/.test(text)) return '';
  if (/[.?!…]/.test(suffix) && !/^[a-z]/.test(nextText))
    return suffix.includes('?') ? '?' : '.';
  return /[,;:.?!…–—-]/.test(suffix) ? ',' : '';
}

function readWords(speech: string): MarkedWord[] {
  const matches = [...speech.matchAll(TOKEN_PATTERN)];
  return matches.map(([, text, suffix, dash = ''], index) => ({
    word: text.toLowerCase(),
    text,
    mark: getMark(text, suffix + dash, matches[index + 1]?.[1]),
  }));
}

/** Keeps the words that the parser would, and moves a removed word's terminator to the word before it. */
function removeDisfluentWords(words: MarkedWord[]): MarkedWord[] {
  const fluentWords = removeDisfluencies(words.map(({ word }) => word).join(' '))
    .trim()
    .split(' ');
  const retainedWords: MarkedWord[] = [];
  let removedWords: MarkedWord[] = [];
  for (const word of [...words].reverse()) {
    if (word.word !== fluentWords.at(-1)) {
      removedWords.push(word);
      continue;
    }
    fluentWords.pop();
    const isFillerComma =
      word.mark === ',' &&
      removedWords.length > 0 &&
      !CLAUSE_WORDS.has(retainedWords.at(-1)?.word ?? '');
    const mark =
      removedWords.find(endsSentence)?.mark ?? (isFillerComma ? '' : word.mark);
    retainedWords.push({ ...word, mark });
    removedWords = [];
  }
  return retainedWords.reverse();
}

/** Reads a punctuated transcript as the words of its unpunctuated form, each with its mark. */
export function readPassages(sourceText: string): Passage[] {
  const passages: Passage[] = [[]];
  let sentence: MarkedWord[] = [];
  for (const word of readWords(readSpeech(sourceText))) {
    sentence.push(word);
    if (!endsSentence(word)) continue;
    const passage = passages[passages.length - 1];
    const isPunctuated = sentence.length <= MAX_SENTENCE_WORD_COUNT;
    if (isPunctuated) passage.push(...sentence);
    if (!isPunctuated || passage.length >= MAX_PASSAGE_WORD_COUNT) passages.push([]);
    sentence = [];
  }
  return passages
    .map(removeDisfluentWords)
    .filter((passage) => passage.length >= MIN_PASSAGE_WORD_COUNT);
}
