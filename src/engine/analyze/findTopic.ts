import { countWords } from '../text/countWords';
import { toHeadline } from '../text/sentenceCase';
import { findKeyPhrase } from './findKeyPhrase';
import type { Unit } from './types';
import type { Vocabulary } from './vocabulary';

const MAX_TOPIC_WORD_COUNT = 5;
const MIN_PHRASE_FREQUENCY = 3;
const INTRODUCTION_UNIT_COUNT = 6;
/** Title forms whose first group names the subject. */
const TITLE_PATTERNS = [
  /^((?:how to|why|how (?:we|i)) .+)$/i,
  /^what (\w+ing .+) (?:taught|teaches)\b/i,
  /\b(?:tips|guide|lessons|notes|thoughts|introduction|advice|reflections|magic|art|power|importance|benefits) (?:on|to|for|from|about|of) (.+)$/i,
  /^(?:on |introducing |announcing )(.+)$/i,
  /^((?!\w*thing\b)\w{2,}ing (?:(?!\b(?:is|are|was|can|will)\b).)+)$/i,
];
const SPOKEN_TOPIC_PATTERN =
  /\b(?:today|this (?:video|episode|talk))\b.{0,40}?\b(?:talk(?:ing)? about|show you|look(?:ing)? at) ([^,.?!]+)[.!]?$/i;

/** Lowercases the words of a title that are capitalised only by convention. */
function toSentenceCase(text: string, isCommonWord: Vocabulary['isCommonWord']): string {
  return text.replace(/[A-Z][\w'’]*/g, (word) =>
    isCommonWord(word) ? word.toLowerCase() : word
  );
}

function findTitleTopic(title: string, vocabulary: Vocabulary): string | null {
  for (const part of title.split(/[:.?!] | [–—|-] /)) {
    for (const pattern of TITLE_PATTERNS) {
      const phrase = pattern.exec(toHeadline(part))?.[1];
      if (phrase && !/[?!]/.test(phrase) && countWords(phrase) <= MAX_TOPIC_WORD_COUNT) {
        return toSentenceCase(phrase, vocabulary.isCommonWord);
      }
    }
  }
  return null;
}

/** A topic is certain when the title or the speaker names it, or the source repeats it. */
export function findTopic(
  titleUnit: Unit | null,
  units: Unit[],
  subjectStems: Set<string>,
  vocabulary: Vocabulary
): string | null {
  const titleTopic = titleUnit && findTitleTopic(titleUnit.text, vocabulary);
  if (titleTopic) return titleTopic;
  for (const { text } of units.slice(0, INTRODUCTION_UNIT_COUNT)) {
    const phrase = SPOKEN_TOPIC_PATTERN.exec(text)?.[1];
    const wordCount = countWords(phrase ?? '');
    if (
      phrase &&
      wordCount >= 2 &&
      wordCount <= MAX_TOPIC_WORD_COUNT &&
      !/^(?:it|this|that|some|a few)\b/.test(phrase)
    )
      return phrase;
  }
  const namesSubject = (stem: string): boolean =>
    subjectStems.has(stem) || titleUnit?.stems.includes(stem) === true;
  const tokenLists = units
    .filter(({ stems }) => stems.some(namesSubject))
    .map(({ tokens }) => tokens);
  return (
    findKeyPhrase(tokenLists, MIN_PHRASE_FREQUENCY, ({ stems }) =>
      stems.every(namesSubject)
    )?.text ?? null
  );
}
