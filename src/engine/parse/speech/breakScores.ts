import {
  mayBeRelativeClause,
  OPENING_WORDS,
  startsClause,
  startsNounClause,
  startsOpeningPhrase,
  startsPronounClause,
  startsQuestion,
} from './clauseStarts';
import {
  AUXILIARIES,
  BASE_VERBS,
  CAUSATIVE_VERBS,
  CLAUSE_TAKING_WORDS,
  CONNECTIVE_SCORES,
  DETERMINERS,
  FRONTED_OBJECT_WORDS,
  FRONTING_PREPOSITIONS,
  NON_FINAL_WORDS,
  QUESTION_WORDS,
  SUBJECTS,
  SUBORDINATORS,
} from './speechWords';

/** The score of a position where a break would leave a fragment. */
const FORBIDDEN_SCORE = -1;
const PHRASE_SCORE = 8;
const SUBJECT_SCORE = 7;
const CONDITION_SCORE = 6;
const RELATIVE_CLAUSE_SCORE = 4;
const NOUN_SUBJECT_SCORE = 3;
const MAX_CONDITION_LENGTH = 18;

const LEADING_CONNECTIVE_PATTERN = /^(?:and|but|so|okay|ok|alright|yeah|anyway)$/;

/** Scores "so we", "and then you" or "but if" by its strongest connective. */
function scoreConnectives(words: string[], index: number): number {
  const word = words[index];
  const nextWord = words[index + 1];
  if (
    word === 'so' &&
    /^(?:much|many|that|on|far|long|good|hard|easy|important|forth)$/.test(nextWord) &&
    !AUXILIARIES.has(words[index + 2])
  )
    return 0;
  if (word === 'now' && words[index - 1] === 'right') return 0;
  // An adverb before a conjunction closes the previous clause: "for today | so we".
  if (
    !LEADING_CONNECTIVE_PATTERN.test(word) &&
    /^(?:and|but|so|okay|because)$/.test(nextWord)
  )
    return 0;
  if (word === 'and' && nextWord === 'so' && /^(?:on|forth)$/.test(words[index + 2]))
    return 0;
  if (word === 'well' && words[index - 1] === 'as') return 0;

  let score = 0;
  let end = index;
  for (; end < index + 3 && CONNECTIVE_SCORES.has(words[end]); end += 1) {
    score = Math.max(score, CONNECTIVE_SCORES.get(words[end]) ?? 0);
  }
  if (startsClause(words, end)) return end > index + 1 ? score + 1 : score;
  const startsPhrase =
    DETERMINERS.has(words[end]) ||
    BASE_VERBS.has(words[end]) ||
    FRONTING_PREPOSITIONS.has(words[end]) ||
    /^(?:here|that|one|just|don't)$/.test(words[end]);
  if (word === 'so') return startsPhrase ? score - 1 : score - 4;
  if (score >= SUBJECT_SCORE) return score - (startsPhrase ? 2 : 4);
  return startsPhrase && end > index + 1 ? NOUN_SUBJECT_SCORE : 0;
}

function scoreBareClause(words: string[], index: number): number {
  const word = words[index];

  const previousWord = words[index - 1];
  const isComplement =
    CLAUSE_TAKING_WORDS.has(previousWord) ||
    FRONTED_OBJECT_WORDS.has(words[index - 2]) ||
    (previousWord === 'here' && CONNECTIVE_SCORES.has(words[index - 2])) ||
    (AUXILIARIES.has(previousWord) && !word.includes("'")) ||
    (CAUSATIVE_VERBS.has(previousWord) && !SUBJECTS.has(word));
  if (isComplement) return 0;
  if (startsOpeningPhrase(words, index)) return PHRASE_SCORE;
  if (startsPronounClause(words, index)) {
    return mayBeRelativeClause(words, index) ? RELATIVE_CLAUSE_SCORE : SUBJECT_SCORE;
  }
  if (QUESTION_WORDS.has(word) && startsQuestion(words, index))
    return previousWord === 'out' ? 0 : CONDITION_SCORE;
  return startsNounClause(words, index) ? NOUN_SUBJECT_SCORE : 0;
}

function scorePosition(words: string[], index: number): number {
  const word = words[index];
  const previousWord = words[index - 1];
  if (!CONNECTIVE_SCORES.has(word)) return scoreBareClause(words, index);
  return /^(?:okay|ok|alright|yeah|anyway|you)$/.test(previousWord)
    ? 0
    : scoreConnectives(words, index);
}

/** Returns the index of the main clause that follows the clause or phrase at `start`. */
function findMainClause(words: string[], scores: number[], start: number): number | null {
  const end = Math.min(words.length, start + MAX_CONDITION_LENGTH);
  for (let index = start + 3; index < end; index += 1) {
    const word = words[index];
    if (word === 'then' && scores[index] > 0) return index;
    if (CONNECTIVE_SCORES.has(word)) {
      if (scores[index] >= SUBJECT_SCORE) return null;
    } else if (scores[index] >= NOUN_SUBJECT_SCORE) {
      return index;
    }
  }
  return null;
}

export interface BreakScores {
  /** The evidence, up to 11, that a sentence starts at each word. */
  scores: number[];
  /** Indexes of the clauses that follow a comma, unless they start a sentence. */
  commaIndexes: Set<number>;
}

/** Scores each position in lowercase English `words` as the start of a sentence. */
export function scoreBreaks(words: string[]): BreakScores {
  const scores = words.map((word, index) => {
    if (NON_FINAL_WORDS.has(words[index - 1])) return FORBIDDEN_SCORE;
    return OPENING_WORDS.has(word) ? scorePosition(words, index) : 0;
  });
  const commaIndexes = new Set<number>();
  words.forEach((word, index) => {
    if (
      index > 1 &&
      scores[index] > RELATIVE_CLAUSE_SCORE &&
      /^(?:and|but|so)$/.test(word)
    )
      commaIndexes.add(index);
    const isPhrase = FRONTING_PREPOSITIONS.has(word);
    if (!isPhrase && !SUBORDINATORS.has(word)) return;
    const previousWord = words[index - 1];
    const isFronted =
      index === 0 ||
      CONNECTIVE_SCORES.has(previousWord) ||
      previousWord === 'because' ||
      (!isPhrase && (previousWord === 'that' || previousWord === 'is'));
    const canOpenSentence = isPhrase
      ? words[index + 1] === 'order'
      : /^(?:if|when|once|whenever)$/.test(word);
    if (!isFronted && !canOpenSentence) return;
    // "If it rains we stay in": the main clause belongs to the same sentence.
    const mainIndex = findMainClause(words, scores, index);
    if (mainIndex === null) return;
    scores.fill(FORBIDDEN_SCORE, index + 1, mainIndex + 1);
    commaIndexes.add(mainIndex);
    if (!isFronted && scores[index] === 0 && !CLAUSE_TAKING_WORDS.has(previousWord))
      scores[index] = word === 'when' ? RELATIVE_CLAUSE_SCORE : CONDITION_SCORE;
  });
  return { scores, commaIndexes };
}
