import { getPronounDependency, isFragment, isImperative } from '../analyze/grammar';
import type { Unit } from '../analyze/types';
import type { Token } from '../analyze/vocabulary';
import { countWords } from '../text/countWords';
import { capitalize, terminate } from '../text/sentenceCase';
import { hasMainClause } from './shorten';

const MIN_CLAUSE_WORD_COUNT = 4;
const BOUNDARY_PATTERN = /[;:] | ?— ?| [–-] |, (?=(?:and|but|so(?! that)|yet|because) )/g;
const CONJUNCTION_PATTERN = /^(?:and|but|so|yet|because) /i;
const ENCLOSURE_PATTERN = /["“”()]/;
/** After one of these words, the last clause may be conditional, reported or denied. */
const SCOPE_PATTERN =
  /\b(?:if|when|unless|imagine|suppose|say|says|said|thought|think|told|myth|assumed?|believed|mistake|wrong|lie)\b/i;
const ANAPHORIC_PATTERN =
  /\b(?:also|too|instead|then|there|either|else|same|ones|still|[Tt]he other|do so)\b|\bone[.!]?$/;
/** The author's frame around a lesson: "I've learned that", "The truth is,". */
const LESSON_FRAME_PATTERN =
  /^(?:(?:[\w ]+, )?(?:I|we)(?:['’]ve| have)? (?:\w+ly |also |now )?(?:learn(?:ed|t)|reali[sz]ed?|come to (?:reali[sz]e|believe)|know|believe) that|(?:just |always )?remember(?: that|[,:])|keep in mind that|it turns out(?: that|,)|(?:the|my) (?:\w+ ){0,2}(?:truth|point|lesson|takeaway|reality|key|moral|advice)(?: here| of the story)? is(?: that|[,:])|at the end of the day,|(?:the|my) (?:\w+ ){0,2}(?:advice|lesson|takeaway|thing(?: that)? (?:you|we) can do(?: for (?:\w+ ){0,1}\w+)?) is to) (.+)$/i;

/** The tokens of `suffix`, which ends the text of `unit`. */
function getSuffixTokens({ tokens, standaloneText }: Unit, suffix: string): Token[] {
  const suffixStart = standaloneText.length - suffix.length;
  let offset = 0;
  return tokens.filter(({ text }) => {
    offset = standaloneText.indexOf(text, offset) + text.length;
    return offset > suffixStart;
  });
}

function isClause(tokens: Token[]): boolean {
  if (tokens.length < MIN_CLAUSE_WORD_COUNT) return false;
  const [{ classes, word, isVerb }] = tokens;
  if (classes.subjectPronoun || /^(?:that|let)'s$/.test(word)) return true;
  const lacksSubject =
    isVerb || classes.preposition || classes.interrogative || classes.conjunction;
  return (
    !lacksSubject &&
    !isFragment(tokens) &&
    tokens.slice(1, 5).some((token) => token.classes.auxiliary) &&
    !tokens.slice(1, 5).some((token) => /^(?:that|who|which|i|we|you)$/.test(token.word))
  );
}

/** `unit` as two sentences, divided before its last clause. The second keeps its conjunction. */
export function splitAtLastClause(unit: Unit): [string, string] | null {
  const text = unit.standaloneText;
  if (unit.needsNext || ENCLOSURE_PATTERN.test(text)) return null;
  const match = [...text.matchAll(BOUNDARY_PATTERN)].pop();
  if (!match) return null;
  const head = text.slice(0, match.index);
  const tail = text.slice(match.index + match[0].length);
  const tokens = getSuffixTokens(unit, tail.replace(CONJUNCTION_PATTERN, ''));
  const isCommand = !match[0].startsWith(',') && isImperative(tokens);
  const isDivisible =
    countWords(head) >= MIN_CLAUSE_WORD_COUNT &&
    !/[—–]| - |^Not only /.test(head) &&
    hasMainClause(head, unit) &&
    (isCommand || isClause(tokens));
  return isDivisible ? [terminate(head), capitalize(tail)] : null;
}

/** The lesson that ends `unit`, where it holds without the words before it. */
export function findClosingStatement(unit: Unit): string | null {
  const { standaloneText, isQuestion, needsNext } = unit;
  if (isQuestion || needsNext || ENCLOSURE_PATTERN.test(standaloneText)) return null;
  const clauses = splitAtLastClause(unit);
  // In "Oil the chain, and it will last" the command is the last clause's condition.
  const isConsequence =
    unit.isImperative && /^And (?:I|we|you|an?|the) /.test(clauses?.[1] ?? '');
  const lastClause =
    clauses && !SCOPE_PATTERN.test(clauses[0]) && !isConsequence
      ? clauses[1].replace(CONJUNCTION_PATTERN, '')
      : undefined;
  const statement = LESSON_FRAME_PATTERN.exec(standaloneText)?.[1] ?? lastClause;
  if (!statement || ANAPHORIC_PATTERN.test(statement)) return null;
  const tokens = getSuffixTokens(unit, statement);
  const isIndependent =
    tokens.length >= MIN_CLAUSE_WORD_COUNT &&
    !isFragment(tokens) &&
    getPronounDependency(tokens, statement) === 0;
  return isIndependent ? terminate(capitalize(statement)) : null;
}
