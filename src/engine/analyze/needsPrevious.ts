import type { Block } from '../parse/types';
import { EXPLETIVE_IT_PATTERN } from './lexicon/patterns';
import type { Unit } from './types';

/** "Once you do," omits the verb phrase of the sentence before it. */
const ELLIPTICAL_OPENING_PATTERN =
  /^(?:Once|If|When|Until|Unless) (?:not|(?:you|we|I|they) (?:do|don['’]t|did|can|can['’]t|have|are)),/;
/** "Who never documents anything." and "…or so the label claimed." continue the sentence before them. */
const CONTINUATION_PATTERN = /^(?:Who [^?]*$|Where the [^,?]*$|\.\.\.|…)/;
/** "Honesty is." omits the predicate of the sentence before it. */
const ELLIPTICAL_ENDING_PATTERN =
  /^(?!.*\b(?:what|how|who|where|why|as|than|whatever)\b).* (?:is|are|does|isn['’]t|aren['’]t)\.$/i;
const MODAL_ENDING_PATTERN = /\b(?:will|would|could|to|you):$/;
const LIST_CONTINUATION_PATTERN = /^[a-z]|^\w+ing /;
const SUBJECTLESS_OPENINGS = new Set(['is', 'are', 'was', 'were', 'has', 'would']);
const CONCESSIVE_OPENINGS = new Set(['though', 'although', 'whereas']);
const ARTICLES = new Set(['a', 'an', 'the']);
const RELATIVE_PRONOUNS = new Set(['that', 'who', 'which']);
/** After one of these words, a verb form is an infinitive, a participle or a noun. */
const NON_FINITE_MARKERS = new Set(['to', 'a', 'an', 'the', 'of', 'is', 'are', 'were']);
const MAX_NOUN_PHRASE_LENGTH = 4;
const MAX_FRAGMENT_WORD_COUNT = 8;
const MAX_BARE_ITEM_WORD_COUNT = 3;

/** "Is a slow way to dry clay." opens with a verb whose subject is in the sentence before it. */
function lacksSubject({ tokens, isQuestion }: Unit): boolean {
  return (
    !isQuestion &&
    SUBJECTLESS_OPENINGS.has(tokens[0]?.word) &&
    !tokens[1]?.classes.subjectPronoun
  );
}

/** "To learn that the kiln is cold." has no main clause, unlike "To rest is to train." */
function isInfinitivePhrase({ tokens }: Unit): boolean {
  if (tokens[0]?.word !== 'to' || tokens.some((token) => token.isPunctuation))
    return false;
  const clauseStart = tokens.find(
    ({ word, classes }) =>
      word === 'that' ||
      (classes.interrogative ?? classes.auxiliary ?? classes.subjectPronoun)
  );
  return !clauseStart?.classes.auxiliary && !clauseStart?.classes.subjectPronoun;
}

/** "Though the glaze had dried." has no main clause. */
function isSubordinateClause({ tokens }: Unit): boolean {
  const opensClause =
    CONCESSIVE_OPENINGS.has(tokens[0]?.word) ||
    (tokens[0]?.word === 'as' && tokens[1]?.word === 'if');
  return opensClause && !tokens.some((token) => token.isPunctuation);
}

/** "A glaze that never cracks." is a noun with a relative clause, and has no second verb. */
function isRelativePhrase({ tokens, isQuestion }: Unit): boolean {
  if (isQuestion || !ARTICLES.has(tokens[0]?.word)) return false;
  const pronounIndex = tokens.findIndex(({ word }) => RELATIVE_PRONOUNS.has(word));
  if (pronounIndex < 2 || pronounIndex > MAX_NOUN_PHRASE_LENGTH) return false;
  const verbIndexes = tokens.flatMap((token, index) =>
    token.isVerb && !NON_FINITE_MARKERS.has(tokens[index - 1]?.word) ? [index] : []
  );
  return verbIndexes.length === 1 && verbIndexes[0] === pronounIndex + 1;
}

/** False for "For cheaper clay, dig it up", whose command has no finite form. */
function isVerbless({ isFragment, tokens }: Unit): boolean {
  return (
    isFragment &&
    !tokens.some((token, index) => token.classes.verb && tokens[index - 1]?.word === ',')
  );
}

function isElliptical(unit: Unit): boolean {
  const { standaloneText, tokens } = unit;
  return (
    ELLIPTICAL_OPENING_PATTERN.test(standaloneText) ||
    CONTINUATION_PATTERN.test(standaloneText) ||
    (tokens.at(-1)?.classes.auxiliary === true &&
      ELLIPTICAL_ENDING_PATTERN.test(standaloneText))
  );
}

/** A later "it is easy to" does not make an opening "It" impersonal. */
function opensWithPronounIt({ tokens, standaloneText }: Unit): boolean {
  const word = tokens[0]?.word;
  return (
    (word === 'it' || word === "it's") &&
    EXPLETIVE_IT_PATTERN.exec(standaloneText)?.index !== 0
  );
}

/** For a sentence after the first of its block. */
function continuesBlock(unit: Unit, previous: Unit): boolean {
  // In "Selling food? Keep it fresh." the question is the answer's condition.
  if (previous.isQuestion && previous.isFragment) return true;
  if (unit.isImperative || unit.isEnumerated) return false;
  // "And made me calmer." shares the subject of the sentence before it.
  if (unit.text.startsWith('And ') && unit.tokens[0]?.isPastTense) return true;
  const isShortAnswer =
    previous.isQuestion &&
    !unit.isQuestion &&
    unit.size.wordCount <= MAX_FRAGMENT_WORD_COUNT;
  return (
    isShortAnswer ||
    isVerbless(unit) ||
    lacksSubject(unit) ||
    isInfinitivePhrase(unit) ||
    isRelativePhrase(unit)
  );
}

/** For the first sentence of a block. */
function continuesPreviousBlock(unit: Unit, block: Block, leadIn: Unit | null): boolean {
  // After "Participants will:", an item that looks like a command completes the lead-in.
  if (leadIn && MODAL_ENDING_PATTERN.test(leadIn.text)) return true;
  if (unit.isImperative || unit.isEnumerated) return false;
  if (leadIn)
    return (
      unit.isFragment ||
      isInfinitivePhrase(unit) ||
      isRelativePhrase(unit) ||
      LIST_CONTINUATION_PATTERN.test(block.sentences[0])
    );
  const maxWordCount = unit.isListItem
    ? MAX_BARE_ITEM_WORD_COUNT
    : MAX_FRAGMENT_WORD_COUNT;
  return isVerbless(unit) && unit.size.wordCount <= maxWordCount;
}

/** True when the sentence `unit` is unclear without `previous`. `leadIn` introduces its list with a colon. */
export function needsPrevious(
  unit: Unit,
  previous: Unit,
  block: Block,
  leadIn: Unit | null
): boolean {
  if (unit.dependency === 1 || isElliptical(unit) || isSubordinateClause(unit))
    return true;
  // A label of quality 0, such as "Note", is never shown.
  if (previous.kind === 'label') return previous.quality > 0;
  if (previous.kind === 'sentence' && opensWithPronounIt(unit)) return true;
  return unit.isBlockStart
    ? continuesPreviousBlock(unit, block, leadIn)
    : continuesBlock(unit, previous);
}
