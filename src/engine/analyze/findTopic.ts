import { countWords } from '../text/countWords';
import { findKeyNoun, findKeyPhrase } from './findKeyPhrase';
import { POSSESSIVE_PATTERN } from './lexicon/patterns';
import { lowercaseTitle } from './titleCase';
import type { Unit } from './types';
import type { Token, Vocabulary } from './vocabulary';

const MAX_TOPIC_WORD_COUNT = 5;
const MIN_PHRASE_FREQUENCY = 3;
const MIN_NOUN_FREQUENCY = 5;
/** In a short source, a noun is the topic if it occurs once in this many units. */
const UNITS_PER_MENTION = 8;
const MIN_DOMINANCE_RATIO = 1.3;
const MAX_NOUN_TITLE_STEM_COUNT = 2;
const INTRODUCTION_UNIT_COUNT = 6;
const TITLE_PART_PATTERN = /[:.!] | [–—|-] /;
const NOUN_OPENING_PATTERN = /^(?:the|an?|my|our|your) /i;
const PLAIN_PHRASE_PATTERN = /^[a-z\d'’ -]+$/i;
/** Title forms whose first group names the subject. */
const TITLE_PATTERNS = [
  /^((?:how to|why \S+|how (?:we|i)) .+)$/i,
  /^what (\w+ing .+) (?:taught|teaches)\b/i,
  /\b(?:tips|guide|lessons|notes?|thoughts|introduction|advice|reflections|magic|art|power|importance|benefits|elements|story|more) (?:on|to|for(?= \w+ing)|from|about|of) (.+)$/i,
  /\b(?:taught (?:me|us)|learn(?:ed|t)) about (.+)$/i,
  /^(?:on |introducing |announcing )(.+)$/i,
  /^((?!\w*thing\b)\w{2,}ing (?:(?!\b(?:is|are|was|can|will)\b).)+)$/i,
];
const SPOKEN_TOPIC_PATTERN =
  /\b(?:today|this (?:video|episode|talk))\b.{0,40}?\b(?:talk(?:ing)? about|show you|look(?:ing)? at) ([^,.?!]+)[.!]?$/i;

function isUsed({ stem }: Token, units: Unit[]): boolean {
  return stem !== null && units.some(({ stems }) => stems.includes(stem));
}

function findTitleTopic(
  { text, isFragment, tokens, stems }: Unit,
  units: Unit[]
): string | null {
  const phrases = text
    .split(TITLE_PART_PATTERN)
    .flatMap((part) =>
      TITLE_PATTERNS.flatMap((pattern) => pattern.exec(part)?.[1] ?? [])
    );
  const isNounPhrase =
    (isFragment || tokens.length === 1) &&
    stems.length > 0 &&
    text !== text.toUpperCase() &&
    (!tokens[0].isVerb || tokens.length === 1) &&
    (tokens[0].stem !== null || NOUN_OPENING_PATTERN.test(text)) &&
    !tokens.at(-1)?.isNumber;
  const phrase = [...phrases, ...(isNounPhrase ? [text] : [])].find(
    (candidate) =>
      PLAIN_PHRASE_PATTERN.test(candidate) &&
      tokens.some((token) => candidate.includes(token.text) && isUsed(token, units)) &&
      countWords(candidate) <= MAX_TOPIC_WORD_COUNT
  );
  return phrase ?? null;
}

/** True when the title has `stems` in a row, and not as a part of a longer name or after "a". */
function isWholePhrase([first, second]: string[], { tokens }: Unit): boolean {
  return tokens.some(({ stem }, index) => {
    const before: Token | undefined = tokens[index - 1];
    return (
      stem === first &&
      tokens[index + 1]?.stem === second &&
      !tokens[index + 2]?.stem &&
      !before?.stem &&
      before?.word !== 'a'
    );
  });
}

/** The first of two stems when it is clearly more frequent than the second, and otherwise none. */
function filterDominantStem([first, second]: string[], units: Unit[]): string[] {
  const stems = units.flatMap((unit) => unit.stems);
  const countUses = (stem: string): number =>
    stems.filter((other) => other === stem).length;
  return first && countUses(first) >= MIN_DOMINANCE_RATIO * countUses(second)
    ? [first]
    : [];
}

/** A topic is certain when the title or the speaker names it, or the source repeats it. */
export function findTopic(
  titleUnit: Unit | null,
  units: Unit[],
  subjectStems: Set<string>,
  { isCommonWord }: Vocabulary
): string | null {
  const titleTopic = titleUnit?.quality === 1 && findTitleTopic(titleUnit, units);
  if (titleTopic) return lowercaseTitle(titleTopic, { units, isCommonWord });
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
    .filter((unit) => unit.namesSubject)
    .map(({ tokens }) => tokens);
  const phrase = findKeyPhrase(tokenLists, MIN_PHRASE_FREQUENCY, ({ stems }) =>
    titleUnit ? stems.every(namesSubject) : stems.includes([...subjectStems][0])
  );
  const isInTitle = phrase && titleUnit && isWholePhrase(phrase.stems, titleUnit);
  if (phrase && (isInTitle || titleUnit?.quality !== 1)) return phrase.text;

  // A frequent noun is not what the source is about when the title omits it or says much more.
  if (titleUnit?.quality === 1 && titleUnit.stems.length > MAX_NOUN_TITLE_STEM_COUNT)
    return null;
  const minFrequency = Math.min(MIN_NOUN_FREQUENCY, units.length / UNITS_PER_MENTION);
  const stems = [...subjectStems].slice(0, 2);
  const candidateStems = titleUnit
    ? stems.filter((stem) => titleUnit.stems.includes(stem))
    : filterDominantStem(stems, units);
  const noun = candidateStems
    .map((stem) => findKeyNoun(tokenLists, stem, minFrequency))
    .find((text) => text !== null && !POSSESSIVE_PATTERN.test(text));
  return noun ?? null;
}
