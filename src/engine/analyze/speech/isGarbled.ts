import { createWordSet } from '../../sentences/wordLists';
import type { Unit } from '../types';
import type { Token } from '../vocabulary';

/** Words that always have a continuation, so that a comma or a period after one cuts it off. */
const OPEN_WORDS = createWordSet(
  "my your our their very just i'm we're you're they're it's that's there's"
);
const OBJECT_PREPOSITIONS = createWordSet('of into from with at');
const NOMINATIVES = createWordSet(
  "i we they he she it's i'm we're you're they're that's there's"
);
const SENTENCE_OPENERS = createWordSet(
  "And But So It's We We're You They If Because That's"
);
const INTERJECTIONS = createWordSet('yeah okay oh sorry excuse');
const SPEECH_VERBS = createWordSet(
  'say says said saying think thought go goes going like'
);
const FILLER_GOVERNORS = createWordSet('and but so or own my your');
/** A turn that was interrupted has no terminator. */
const UNFINISHED_PATTERN = /(?:[\w,]|\w\.\.)$/;
const MAX_RESTART_LENGTH = 4;

/** "a external" and "an power". "a one", "a unit" and "an hour" are regular. */
function hasWrongArticle({ word }: Token, next: Token): boolean {
  if (word === 'a')
    return /^(?:[aei]|o(?!n))/.test(next.text) && !next.text.startsWith('eu');
  return word === 'an' && /^[bcdgjkptvw][a-z]{2}/.test(next.text);
}

/** "it has to, it has three parts": the words before the comma at `index` begin again after it. */
function repeatsOpening(tokens: Token[], index: number): boolean {
  const { stem, classes } = tokens[index - 1];
  if (stem !== null || classes.subjectPronoun) return false;
  for (let start = Math.max(0, index - MAX_RESTART_LENGTH); start < index - 1; start += 1)
    if (
      tokens[start].word === tokens[index + 1]?.word &&
      tokens[start + 1].word === tokens[index + 2]?.word
    )
      return !tokens[start - 1]?.classes.subordinator;
  return false;
}

/** "we left So it broke": a sentence starts at `index` with no mark before it. A title has more capitals. */
function isUnmarkedStart(tokens: Token[], index: number): boolean {
  return (
    SENTENCE_OPENERS.has(tokens[index].text) &&
    !tokens[index - 1].isPunctuation &&
    !tokens[index + 1]?.isCapitalized
  );
}

/** ", like it broke" and "and like", but not ", like a chain". */
function isFillerLike(tokens: Token[], index: number): boolean {
  const { word } = tokens[index - 1];
  return word === ','
    ? tokens[index + 1]?.classes.subjectPronoun === true
    : FILLER_GOVERNORS.has(word);
}

function isGarbledAt(tokens: Token[], index: number): boolean {
  const token = tokens[index];
  const previous = tokens[index - 1];
  const { word } = token;
  if (word === ',') return OPEN_WORDS.has(previous.word) || repeatsOpening(tokens, index);
  if (word === 'like') return isFillerLike(tokens, index);
  if (token.isCapitalized && isUnmarkedStart(tokens, index)) return true;
  if (previous.stem !== null) return false;
  if (previous.isPunctuation)
    return INTERJECTIONS.has(word) && !SPEECH_VERBS.has(tokens[index - 2]?.word);
  return token.stem === null
    ? OBJECT_PREPOSITIONS.has(previous.word) && NOMINATIVES.has(word)
    : hasWrongArticle(previous, token);
}

/** Matches a sentence that was cut off, misheard or run into the next, in a way that deletion cannot repair. */
export function isGarbled({ kind, text, tokens, isListItem }: Unit): boolean {
  if (kind !== 'sentence' || isListItem || tokens.length === 0) return false;
  if (UNFINISHED_PATTERN.test(text.slice(-3))) return true;
  // Quoted speech has its own capitals and interjections.
  if (text.includes('"') || text.includes('“')) return false;
  if (OPEN_WORDS.has(tokens[tokens.length - 1].word)) return true;
  for (let index = 1; index < tokens.length; index += 1)
    if (isGarbledAt(tokens, index)) return true;
  return false;
}
