import {
  AUXILIARIES,
  BASE_VERBS,
  CONNECTIVE_SCORES,
  DETERMINERS,
  NON_FINAL_WORDS,
  OPENING_PHRASES,
  PREDICATE_WORDS,
  QUESTION_WORDS,
  SUBJECTS,
  SUBORDINATORS,
} from './speechWords';

const MAX_NOUN_PHRASE_LENGTH = 3;

const PHRASES_BY_FIRST_WORD = new Map<string, string[][]>();
for (const phrase of OPENING_PHRASES) {
  const words = phrase.split(' ');
  PHRASES_BY_FIRST_WORD.set(words[0], [
    ...(PHRASES_BY_FIRST_WORD.get(words[0]) ?? []),
    words,
  ]);
}

const RELATIVE_SUBJECT_PATTERN =
  /^(?:i|we|you|they|he|she|(?:i|we|you|they)'(?:ve|d)|you're|that's)$/;

/** Every word that can score above 0, to skip the others at once. */
export const OPENING_WORDS = new Set([
  ...CONNECTIVE_SCORES.keys(),
  ...SUBJECTS,
  ...DETERMINERS,
  ...QUESTION_WORDS,
  ...PHRASES_BY_FIRST_WORD.keys(),
  'you',
  'it',
  'there',
]);

export function startsOpeningPhrase(words: string[], index: number): boolean {
  const phrases = PHRASES_BY_FIRST_WORD.get(words[index]);
  return (
    phrases !== undefined &&
    phrases.some(
      (phrase) =>
        phrase[1] === words[index + 1] &&
        phrase.every((word, offset) => word === words[index + offset])
    )
  );
}

/** "we", "it's", "you can", "this is": a pronoun that is certainly a subject. */
export function startsPronounClause(words: string[], index: number): boolean {
  const word = words[index];
  if (SUBJECTS.has(word)) return true;
  const nextWord = words[index + 1];
  switch (word) {
    case 'you':
      return (
        PREDICATE_WORDS.has(nextWord) || BASE_VERBS.has(nextWord) || nextWord === 'know'
      );
    case 'it':
      return PREDICATE_WORDS.has(nextWord) || /^[a-z]{3,}[^sud]s$/.test(nextWord);
    case 'this':
      // "this really long ride" has no verb.
      return PREDICATE_WORDS.has(nextWord?.endsWith('ly') ? words[index + 2] : nextWord);
    case 'there':
    case 'these':
    case 'those':
      return AUXILIARIES.has(nextWord);
    default:
      return false;
  }
}

/** "the dough is", "most people don't": a short noun phrase before an auxiliary. */
export function startsNounClause(words: string[], index: number): boolean {
  if (!DETERMINERS.has(words[index])) return false;
  for (let offset = 1; offset <= MAX_NOUN_PHRASE_LENGTH; offset += 1) {
    const word = words[index + offset];
    if (NON_FINAL_WORDS.has(word) || word === 'that' || word === 'you' || word === 'it')
      return false;
    if (AUXILIARIES.has(words[index + offset + 1])) return true;
  }
  return false;
}

/** "how do you", "what is the", "can we": the word order of a direct question. */
export function startsQuestion(words: string[], index: number): boolean {
  const [word, nextWord] = [words[index], words[index + 1]];
  if (QUESTION_WORDS.has(word))
    return word !== 'which' && word !== 'who' && AUXILIARIES.has(nextWord);
  return (
    AUXILIARIES.has(word) &&
    (nextWord === 'you' || nextWord === 'we' || nextWord === 'i') &&
    word !== 'is' &&
    word !== 'was'
  );
}

/** "the bread we sell" is a relative clause; "the bread it's" cannot be one. */
export function mayBeRelativeClause(words: string[], index: number): boolean {
  return (
    (DETERMINERS.has(words[index - 2]) || DETERMINERS.has(words[index - 3])) &&
    RELATIVE_SUBJECT_PATTERN.test(words[index])
  );
}

/** True when the words after a connective form a clause. */
export function startsClause(words: string[], index: number): boolean {
  const word = words[index];
  return (
    word === 'you' ||
    word === 'it' ||
    word === 'what' ||
    SUBORDINATORS.has(word) ||
    startsPronounClause(words, index) ||
    startsOpeningPhrase(words, index) ||
    startsQuestion(words, index) ||
    startsNounClause(words, index)
  );
}
