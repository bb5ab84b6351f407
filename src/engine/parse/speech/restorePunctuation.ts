import { hasCjk } from '../../text/countWords';
import { capitalize } from '../../text/sentenceCase';
import { endsWithTerminator } from '../textShape';
import { scoreBreaks, type BreakScores } from './breakScores';
import { startsQuestion } from './clauseStarts';
import { CONNECTIVE_SCORES } from './speechWords';

const MIN_SENTENCE_WORD_COUNT = 4;
/** The longer a run of words, the weaker the evidence that is enough to split it. */
const SPLIT_THRESHOLDS = [
  { minWordCount: 60, minScore: 0 },
  { minWordCount: 28, minScore: 3 },
  { minWordCount: 18, minScore: 5 },
  { minWordCount: 0, minScore: 7 },
];

/** A longer run that opens like a question usually includes the answer. */
const MAX_QUESTION_LENGTH = 110;

const OPENING_FILLER_PATTERN =
  /^(?:(?:okay|ok|alright|all right|yeah|well|anyway|oh|and so|so|and|i mean) )+(?=\S+ \S+)/i;
const ENUMERATOR_PATTERN =
  /^((?:tip |step )?number (?:one|two|three|four|five)) (?!is |was |thing|reason|tip|rule)/;
/** A tag that asks for agreement. "right" is an adjective after "is" or "it". */
const CLOSING_FILLER_PATTERN =
  /(?<!\b(?:is|are|was|be|it|it's|that's|you're|i'm|the|not|just|feels?|looks?|turn|and|or|exactly|this|things)) (?:all right|right|okay|yeah)$/;
const PROPER_WORD_PATTERN =
  /\b(?:i(?=['’ ]|$)|(?:mon|tues|wednes|thurs|fri|satur|sun)day|january|february|april|june|july|september|october|november|december|english|youtube|google)\b(?![./])/g;

/** The index of `score` in `scores` that is nearest to the middle. */
function findCentralIndex(scores: number[], score: number): number {
  const middle = scores.length >> 1;
  const before = scores.lastIndexOf(score, middle);
  const after = scores.indexOf(score, middle);
  return before < 0 || (after >= 0 && after - middle < middle - before) ? after : before;
}

/** Appends the sentence starts between `start` and `end` to `breaks`, in order. */
function selectBreaks(
  scores: number[],
  start: number,
  end: number,
  breaks: number[]
): void {
  const wordCount = end - start;
  if (wordCount < 2 * MIN_SENTENCE_WORD_COUNT) return;
  const firstIndex = start + MIN_SENTENCE_WORD_COUNT;
  const candidateScores = scores.slice(firstIndex, end - MIN_SENTENCE_WORD_COUNT + 1);
  const bestScore = Math.max(...candidateScores);
  const isSplit = SPLIT_THRESHOLDS.some(
    ({ minWordCount, minScore }) => wordCount >= minWordCount && bestScore >= minScore
  );
  if (!isSplit) return;
  const breakIndex = firstIndex + findCentralIndex(candidateScores, bestScore);
  selectBreaks(scores, start, breakIndex, breaks);
  breaks.push(breakIndex);
  selectBreaks(scores, breakIndex, end, breaks);
}

/** With no word list for the language, only a capital letter suggests a sentence start. */
function scoreForeignBreaks(words: string[]): BreakScores {
  const scores = words.map((word) =>
    hasCjk(word[0]) ? 7 : Number(word[0] !== word[0].toLowerCase())
  );
  return { scores, commaIndexes: new Set() };
}

function cleanSentenceEdges(sentence: string): string {
  const text = sentence
    .replace(OPENING_FILLER_PATTERN, '')
    .replace(ENUMERATOR_PATTERN, '$1: ');
  return ['right', 'okay', 'yeah'].some((tag) => text.endsWith(tag))
    ? text.replace(CLOSING_FILLER_PATTERN, '')
    : text;
}

function getTerminator(keys: string[], start: number, sentence: string): string {
  if (endsWithTerminator(sentence)) return '';
  if (hasCjk(sentence.slice(-1))) return '。';
  let index = start;
  while (index < start + 3 && CONNECTIVE_SCORES.has(keys[index])) index += 1;
  return startsQuestion(keys, index) && sentence.length <= MAX_QUESTION_LENGTH
    ? '?'
    : '.';
}

/** Splits unpunctuated speech into capitalised, terminated sentences. */
export function restorePunctuation(speech: string, isEnglish: boolean): string {
  if (!speech) return '';
  const text = isEnglish ? speech.replace(PROPER_WORD_PATTERN, capitalize) : speech;
  const words = text.split(' ');
  const keys = text.toLowerCase().replace(/’/g, "'").split(' ');
  const { scores, commaIndexes } = isEnglish
    ? scoreBreaks(keys)
    : scoreForeignBreaks(words);
  const starts = [0];
  selectBreaks(scores, 0, words.length, starts);
  for (const index of commaIndexes)
    words[index - 1] = words[index - 1].replace(/\w$/, '$&,');

  return starts
    .map((start, sentenceIndex) => {
      const spokenSentence = words.slice(start, starts[sentenceIndex + 1]).join(' ');
      const openSentence = spokenSentence.endsWith(',')
        ? spokenSentence.slice(0, -1)
        : spokenSentence;
      const sentence = isEnglish ? cleanSentenceEdges(openSentence) : openSentence;
      return capitalize(sentence) + getTerminator(keys, start, sentence);
    })
    .join(' ');
}
