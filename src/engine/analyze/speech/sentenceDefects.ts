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
const COPULAS = createWordSet('is are was were has can will');
const MAX_REPEAT_DISTANCE = 5;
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
  if (word === next.word) return true;
  if (token.stem !== null) return false;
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
      CLAUSE_CONTRACTIONS.has(tokens[index].word) &&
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
    !tokens[0].classes.subordinator &&
    tokens
      .slice(0, MAX_ADDRESS_INDEX)
      .some(({ word }, index) => word === 'you' && tokens[index + 1]?.isPastTense)
  );
}

function isCutOff(last: Token): boolean {
  return (
    last.classes.conjunction ??
    last.classes.subordinator ??
    (isSubject(last) || ARTICLES.has(last.word) || OPEN_ENDINGS.has(last.word))
  );
}

/** Matches "The things we have" and "The people there, they know": a subject with no verb. */
function hasStrandedSubject(tokens: Token[]): boolean {
  const [first] = tokens;
  if (!first.classes.determiner && (first.stem === null || first.isModifier))
    return false;
  const index = tokens.findIndex(
    ({ classes, isPastTense, isVerb, word }, position) =>
      classes.auxiliary ??
      classes.subjectPronoun ??
      (isPastTense ||
        (isVerb &&
          position > 0 &&
          !ARTICLES.has(tokens[position - 1].word) &&
          word !== 'like'))
  );
  if (index < 0) return true;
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
    return !tokens.some(({ word }) => word === ',' || word === 'then');
  const lacksSubject = first.classes.auxiliary === true && !first.word.includes("'");
  const lacksVerb =
    (first.word.endsWith('ing') || first.classes.preposition === true) &&
    !tokens.some(
      ({ classes, isPastTense }) =>
        classes.auxiliary ?? classes.subjectPronoun ?? isPastTense
    );
  return (
    isFragment ||
    lacksSubject ||
    lacksVerb ||
    DEPENDENT_OPENINGS.has(first.word) ||
    hasStrandedSubject(tokens)
  );
}
