import { createWordSet } from '../../sentences/wordLists';
import type { Unit } from '../types';
import type { Token } from '../vocabulary';

const ARTICLES = createWordSet('the a an my your our their');
/** "it", "you" and "there" are also objects and adverbs. */
const AMBIGUOUS_SUBJECTS = createWordSet('it you there');
const LIKE_GOVERNORS = createWordSet(`
  i you we they would don't didn't not look looks more much something things anything
`);
const OPEN_ENDINGS = createWordSet('of from into than as like very just is are was');
const DEPENDENT_OPENINGS = createWordSet(
  'which or especially because just very not meaning'
);
const CLAUSE_CONTRACTIONS = createWordSet("it's there's i'm we're they're you're let's");
const CLAUSE_GOVERNORS = createWordSet(`
  think thought know knew say says said mean means guess hope believe feel felt sure realize
  realized find found thing things something way reason time sometimes maybe now then
`);
const SINGLE_LETTER_WORDS = createWordSet('a i s x');
const COPULAS = createWordSet('is are was were has can will');
const MAX_REPEAT_DISTANCE = 5;
const MAX_SUBJECT_LENGTH = 3;
const MAX_ADDRESS_INDEX = 4;

function isSubject({ classes, word }: Token): boolean {
  return classes.subjectPronoun === true && !AMBIGUOUS_SUBJECTS.has(word);
}

function isFunctionWord({ classes, word, isPunctuation }: Token): boolean {
  const { subjectPronoun, preposition, conjunction, auxiliary } = classes;
  return (
    subjectPronoun ??
    preposition ??
    conjunction ??
    auxiliary ??
    (isPunctuation || ARTICLES.has(word))
  );
}

/** Matches "we we", "the, the", "I you", "the of", "to the to the" and a dash. */
export function isRestart(tokens: Token[], index: number): boolean {
  const token = tokens[index];
  const next = tokens[index + 1];
  const { word } = token;
  if (token.isPunctuation) return word === '—' || word === '–';
  if (!next) return false;
  if (word === next.word || (word === 'what' && next.word === "what's")) return true;
  // A word that the speaker broke off and began again: "vis visible".
  if (token.stem !== null) return next.word.startsWith(word);
  if (word.length === 1 && !SINGLE_LETTER_WORDS.has(word) && !token.isNumber) return true;
  if (next.isPunctuation && word === tokens[index + 2]?.word) return true;
  if (ARTICLES.has(word)) return isFunctionWord(next);
  if (isSubject(token) && (next.word === ',' || next.classes.subjectPronoun)) return true;
  if (next.stem !== null) return false;
  for (let offset = 2; offset <= MAX_REPEAT_DISTANCE; offset += 1) {
    if (tokens[index + offset] === token && tokens[index + offset + 1] === next)
      return (
        !tokens[index + offset - 1].classes.conjunction && offset < MAX_REPEAT_DISTANCE
      );
  }
  return false;
}

/** Matches the "like", "right" and "you know" that tightening could not safely delete. */
export function isFiller(tokens: Token[], index: number): boolean {
  const { word } = tokens[index];
  const previous = tokens[index - 1];
  if (word === 'right') return previous?.word === ',';
  if (word === 'know')
    return previous?.word === 'you' && !tokens[index + 1]?.classes.interrogative;
  if (word !== 'like') return false;
  // "tools like Figma" is a comparison.
  return !previous || (previous.stem === null && !LIKE_GOVERNORS.has(previous.word));
}

/** Matches a clause that follows another with no conjunction: "it failed it's broken". */
export function isSplice(tokens: Token[], index: number): boolean {
  const previous = tokens[index - 1];
  if (!previous) return false;
  if (previous.word !== ',')
    return (
      (CLAUSE_CONTRACTIONS.has(tokens[index].word) ||
        (isSubject(tokens[index]) &&
          index > MAX_ADDRESS_INDEX &&
          !tokens[index - 2].classes.determiner &&
          !tokens[index - 3].classes.determiner)) &&
      previous.stem !== null &&
      !CLAUSE_GOVERNORS.has(previous.word)
    );
  // The first comma after an opening condition or phrase is regular.
  const followsOpening =
    index < MAX_ADDRESS_INDEX ||
    tokens[0].classes.preposition === true ||
    tokens.slice(0, index).some(({ classes }) => classes.subordinator);
  return !followsOpening || tokens.findIndex(({ word }) => word === ',') < index - 1;
}

/** Matches "you mentioned" and "what do you think?", which address one person. */
export function isAddressed({
  tokens,
  isSecondPerson,
  isQuestion,
  isNarrative,
}: Unit): boolean {
  if (!isSecondPerson) return false;
  if (isQuestion)
    return (
      isNarrative ||
      !tokens[0].classes.interrogative ||
      tokens.some(({ word }) => word === 'think' || word === 'your')
    );
  return (
    tokens[0].word === "you've" ||
    (!tokens[0].classes.subordinator &&
      tokens
        .slice(0, MAX_ADDRESS_INDEX)
        .some(({ word }, index) => word === 'you' && tokens[index + 1]?.isPastTense))
  );
}

function isCutOff(last: Token): boolean {
  return (
    last.classes.conjunction ??
    last.classes.subordinator ??
    (isSubject(last) || ARTICLES.has(last.word) || OPEN_ENDINGS.has(last.word))
  );
}

function canOpenClause({ classes, stem }: Token): boolean {
  return (
    classes.subjectPronoun ?? classes.determiner ?? classes.auxiliary ?? stem !== null
  );
}

/** Matches a subject pronoun, or a verb in a position where it must be finite. */
function marksClause(tokens: Token[], index: number): boolean {
  const { classes, isPastTense, isVerb, word } = tokens[index];
  if (classes.auxiliary ?? classes.subjectPronoun) return true;
  const previous = tokens[index - 1];
  if (
    !previous ||
    isFunctionWord(previous) ||
    previous.classes.determiner ||
    word === 'like'
  )
    return false;
  // An unlisted verb shows by its object: "your photo equals your first impression".
  return (
    isPastTense ||
    isVerb ||
    (word.endsWith('s') && tokens[index + 1]?.classes.determiner === true)
  );
}

/** An unlisted verb agrees with the noun before it: "grit mixes with", "chains stretch by". */
function agreesWithSubject(tokens: Token[], index: number): boolean {
  const [subject, verb, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  return (
    Boolean(subject?.stem && verb.stem && next) &&
    index <= MAX_SUBJECT_LENGTH &&
    next.word !== 'of' &&
    subject.word.endsWith('s') !== verb.word.endsWith('s')
  );
}

/** Matches "Bad news for me", "The things we have" and "The people there, they know". */
function lacksMainVerb(tokens: Token[]): boolean {
  const [first] = tokens;
  const index = tokens.findIndex((_, position) => marksClause(tokens, position));
  if (index < 0)
    return (
      tokens.some(({ word }) => word === ',') ||
      !tokens.some((_, position) => agreesWithSubject(tokens, position))
    );
  const previous = tokens[index - 1];
  if (
    index > 1 &&
    (previous.word === 'that' || previous.word === 'who' || previous.word === 'which')
  )
    return !tokens.some(
      (_, position) => position > index + 1 && marksClause(tokens, position)
    );
  if (!first.classes.determiner && (first.stem === null || first.isModifier))
    return false;
  return (
    index > 1 &&
    tokens[index].classes.subjectPronoun === true &&
    (tokens[index - 1].word === ',' ||
      !tokens.slice(index + 2).some(({ word }) => COPULAS.has(word)))
  );
}

/** Matches a sentence that lacks its subject, its verb, its main clause or its last words. */
export function isIncomplete({
  tokens,
  isQuestion,
  isImperative,
  isFragment,
}: Unit): boolean {
  const [first] = tokens;
  if (!first) return false;
  if (isQuestion) return isFragment;
  if (isCutOff(tokens[tokens.length - 1])) return true;
  if (isImperative) return false;
  if (first.classes.subordinator)
    return !tokens.some(
      (token, index) =>
        token.word === 'then' || (tokens[index - 1]?.word === ',' && canOpenClause(token))
    );
  if (first.word === 'to')
    return !tokens.some(({ word }) => word === ',' || word === 'me');
  const lacksSubject = first.classes.auxiliary === true && !first.word.includes("'");
  return (
    isFragment ||
    lacksSubject ||
    DEPENDENT_OPENINGS.has(first.word) ||
    lacksMainVerb(tokens)
  );
}
