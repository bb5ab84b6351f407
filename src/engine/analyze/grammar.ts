import { EXPLETIVE_IT_PATTERN } from './lexicon/patterns';
import type { Token } from './vocabulary';

const IMPERATIVE_PREFIXES = new Set([
  'always',
  'never',
  'just',
  'please',
  'simply',
  'only',
]);
const OBJECT_OPENERS = new Set(['your', 'yourself', 'every', 'the', 'a', 'an']);
const QUANTIFIERS = new Set([
  'most',
  'some',
  'many',
  'few',
  'none',
  'each',
  'all',
  'several',
]);
const ELLIPTICAL_ENDINGS = new Set([
  'too',
  'either',
  'though',
  'one',
  'so',
  'there',
  'both',
]);
const COUNT_BY_WORD = new Map(
  'two three four five six seven eight nine ten eleven twelve'
    .split(' ')
    .map((word, index) => [word, index + 2])
);
const MAX_PROMISED_COUNT = 101;
/** A pronoun this far into a sentence probably refers to something within it. */
const LATE_TOKEN_INDEX = 9;
const MIN_PREDICATE_LENGTH = 3;
const INFLECTED_ENDING_PATTERN = /(?:ing|ly|s)$/;
/** The dependency of a reference that probably needs no earlier sentence. */
export const WEAK_DEPENDENCY = 0.4;

function opensWithCommand(tokens: Token[], start: number): boolean {
  const offset = IMPERATIVE_PREFIXES.has(tokens[start]?.word) ? start + 1 : start;
  const verb = tokens[offset];
  const second = tokens[offset + 1];
  const third = tokens[offset + 2];
  if (!verb) return false;
  if (verb.word === "don't") return true;
  if (verb.word === 'do' || verb.word === 'have') return !second?.classes.subjectPronoun;
  if (second?.classes.auxiliary || second?.word === 'of') return false;
  if (verb.classes.verb) return true;
  if (!second || second.isPunctuation) return false;
  if (verb.classes.nounOrVerb) {
    // In "Release notes help" and "Work takes time" the first word belongs to the subject.
    if (second.stem === null) return true;
    const isSecondPlural = second.word.endsWith('s');
    if (second.isPastTense || (second.isVerb && isSecondPlural)) return false;
    return !(
      third?.classes.auxiliary ||
      third?.isPastTense ||
      (isSecondPlural && third?.isVerb)
    );
  }
  return (
    OBJECT_OPENERS.has(second.word) &&
    verb.stem !== null &&
    !verb.isPastTense &&
    !INFLECTED_ENDING_PATTERN.test(verb.word)
  );
}

/** Matches a command, also after a condition: "If it rains, stay home." */
export function isImperative(tokens: Token[]): boolean {
  if (opensWithCommand(tokens, 0)) return true;
  if (!tokens[0]?.classes.subordinator) return false;
  const commaIndex = tokens.findIndex(({ word }) => word === ',');
  return commaIndex > 0 && opensWithCommand(tokens, commaIndex + 1);
}

function hasFiniteVerb(tokens: Token[]): boolean {
  return tokens.some((token, index) => {
    const previous = tokens[index - 1];
    if (token.classes.auxiliary) return true;
    if (token.classes.subjectPronoun)
      return (
        token.word !== 'you' ||
        !previous?.classes.preposition ||
        previous.classes.subordinator === true
      );
    if (!previous || previous.isPunctuation || (token.stem === null && !token.isVerb))
      return false;
    if (previous.classes.determiner || previous.classes.preposition) return false;
    if (token.isCapitalized) return false;
    const next = tokens[index + 1];
    if (token.isVerb)
      return (
        (next !== undefined && !next.isPunctuation && next.word !== 'of') ||
        token.isPastTense
      );
    // An unlisted verb agrees with its subject: "houseplants die from", "soreness peaks on".
    const agrees =
      previous.stem !== null &&
      !previous.isModifier &&
      previous.word.endsWith('s') !== token.word.endsWith('s');
    const isPlainWord = !token.isModifier && !token.word.endsWith('ing');
    if (
      agrees &&
      isPlainWord &&
      index < tokens.length - MIN_PREDICATE_LENGTH &&
      next.word !== 'of' &&
      !next.isPunctuation
    )
      return true;
    // An unlisted verb also shows by its object: "Yeast raises the dough."
    return next?.classes.determiner === true && !token.word.endsWith('ing');
  });
}

/** Matches a phrase with no finite verb, and a subordinate clause with no main clause. */
export function isFragment(tokens: Token[]): boolean {
  const opensSubordinate =
    tokens[0]?.word === 'because' ||
    (tokens[0]?.classes.subordinator &&
      tokens[1]?.classes.subjectPronoun &&
      tokens.length < LATE_TOKEN_INDEX);
  if (opensSubordinate && !tokens.some((token) => token.isPunctuation)) return true;
  return !hasFiniteVerb(tokens);
}

/** "That" as a pronoun or a determiner: "if that's true", "when that happens", "fix that". */
function isDemonstrativeThat(tokens: Token[], index: number): boolean {
  const previous = tokens[index - 1];
  const next = tokens[index + 1];
  if (
    !previous ||
    !next ||
    next.isPunctuation ||
    (previous.isPunctuation && index < LATE_TOKEN_INDEX)
  )
    return true;
  if (previous.word === 'so') return false;
  const { subordinator, preposition, conjunction, interrogative } = previous.classes;
  return (
    (subordinator ?? preposition ?? conjunction ?? interrogative ?? false) ||
    (tokens[index].word === "that's" && previous.stem === null)
  );
}

/**
 * Scores how much the pronouns in `tokens` depend on an earlier sentence. A pronoun is
 * resolved locally only when a possible antecedent precedes it in the same sentence.
 */
export function getPronounDependency(tokens: Token[], text: string): number {
  if (QUANTIFIERS.has(tokens[0]?.word) && tokens[1]?.isVerb && !tokens[2]?.isVerb)
    return 1;
  const lastToken = tokens[tokens.length - 1];
  // "You should too." and "I did." omit a verb phrase that an earlier sentence supplies.
  if (
    tokens.length < LATE_TOKEN_INDEX &&
    (lastToken?.classes.auxiliary || ELLIPTICAL_ENDINGS.has(lastToken?.word))
  )
    return 1;
  // Only the words before the last pronoun can be antecedents.
  let end = tokens.length;
  while (end > 0 && !tokens[end - 1].isAnaphor) end -= 1;
  let dependency = 0;
  let nounCount = 0;
  let hasPlural = false;
  let hasName = false;
  for (let index = 0; index < end; index += 1) {
    const token = tokens[index];
    const { classes } = token;
    if (token.stem !== null) {
      const previous = tokens[index - 1];
      const isPlural =
        token.word.endsWith('s') || token.word === 'people' || previous?.word === 'and';
      // In "Changing it is hard" the pronoun is the object of the word before it.
      const governsPronoun = token.word.endsWith('ing') && tokens[index + 1].isAnaphor;
      if (
        !token.isModifier &&
        !governsPronoun &&
        (!token.isVerb || previous?.classes.determiner || (index > 0 && isPlural))
      ) {
        nounCount += 1;
        hasPlural ||= isPlural;
      }
      if (token.isCapitalized && !token.isVerb) hasName = true;
    } else if (classes.thingPronoun) {
      const isSingular = token.word.startsWith('it');
      const hasAntecedent = isSingular ? nounCount > 0 : hasPlural || nounCount > 1;
      if (hasAntecedent || index >= LATE_TOKEN_INDEX) continue;
      if (!isSingular || !EXPLETIVE_IT_PATTERN.test(text)) return 1;
    } else if (classes.personPronoun) {
      if (!hasName && nounCount < 2) return 1;
      if (!hasName) dependency = WEAK_DEPENDENCY;
    } else if (classes.demonstrative) {
      const next = tokens[index + 1];
      if (next?.classes.timeNoun || next?.word === 'as' || next?.word === 'who') continue;
      if (nounCount < 4) return 1;
      dependency = WEAK_DEPENDENCY;
    } else if (
      (token.word === 'that' || token.word === "that's") &&
      isDemonstrativeThat(tokens, index)
    ) {
      if (nounCount < 3) return 1;
      dependency = WEAK_DEPENDENCY;
    }
  }
  return dependency;
}

/** The value of "7" or "seven". NaN for any other `word`. */
export function parseCount(word: string): number {
  return COUNT_BY_WORD.get(word) ?? Number(word);
}

/** The number in "seven tips" or "5 common mistakes". */
export function getPromisedCount(tokens: Token[]): number | null {
  const nounIndex = tokens.findIndex((token) => token.classes.listNoun);
  for (let index = nounIndex - 1; index >= Math.max(0, nounIndex - 3); index -= 1) {
    const { word, isNumber, classes } = tokens[index];
    if (classes.preposition) return null;
    if (!isNumber) continue;
    const count = parseCount(word);
    return count >= 2 && count <= MAX_PROMISED_COUNT ? count : null;
  }
  return null;
}
