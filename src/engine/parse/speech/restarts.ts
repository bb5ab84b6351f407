import { createWordSet } from '../../sentences/wordLists';
import { capitalize } from '../../text/sentenceCase';
import { CLAUSE_WORDS, NON_FINAL_WORDS } from './speechWords';

/** Words whose repetition is grammatical or emphatic: "had had", "very very". */
const REPEATABLE_WORDS = createWordSet(`
  had that is do her very really so much many long far no not never yes bye ha blah again
  more over way too go win zero one two three four five six seven eight nine ten twenty fifty
`);
const MAX_REPEAT_LENGTH = 7;

/** The start of a word that is cut off and then said again. */
const WORD_FRAGMENT_PATTERN = /(?<![^ ])([a-z]{1,12})--? \1/gi;
/** A few words that break off at a dash, and the word with which the speaker restarts. */
const FALSE_START_PATTERN = /([.!?] |^)((?:[A-Za-z'’]+,? ){0,6}([A-Za-z'’]+))-- (\S+)/g;
/** The word before a clause. */
const CLAUSE_BOUNDARY_PATTERN = /[,.?!]$|^(?:and|but|so|because|then)$/i;
const NEGATION_PATTERN = /n['’]t|\bn(?:o|ot|ever)\b/i;

/** `text` in lowercase, without the comma or dash that ends a word. */
export function normalizeWords(text: string): string {
  return `${text} `
    .toLowerCase()
    .replaceAll(', ', ' ')
    .replaceAll('-- ', ' ')
    .replaceAll('- ', ' ')
    .slice(0, -1);
}

/** Matches "If your chain, if your chain is dry", but neither "when you ride, you ride hard" nor "We won, we won." */
function isClauseRestart(words: string[], start: number, end: number): boolean {
  if (start > 0 && !CLAUSE_BOUNDARY_PATTERN.test(words[start - 1])) return false;
  const lastRepeatedWord = words[2 * end - start - 1];
  return end - start > 1
    ? !/\W$/.test(lastRepeatedWord)
    : CLAUSE_WORDS.has(normalizeWords(lastRepeatedWord));
}

/** True when the words from `start` to `end` recur at `end` by accident. */
function isStutter(words: string[], keys: string[], start: number, end: number): boolean {
  const length = end - start;
  if (keys[end - 1] !== keys[end + length - 1]) return false;
  const phrase = keys.slice(start, end).join(' ');
  if (phrase !== keys.slice(end, end + length).join(' ') || !/^[a-z'’ ]+$/.test(phrase))
    return false;
  const lastWord = words[end - 1];
  if (lastWord.endsWith('-')) return true;
  const isName = length === 1 && /^[A-Z](?!'|’|,?$)/.test(words[end]);
  const isDeliberate =
    REPEATABLE_WORDS.has(phrase) ||
    (lastWord.endsWith(',') &&
      !NON_FINAL_WORDS.has(keys[end - 1]) &&
      !isClauseRestart(words, start, end)) ||
    (length === 2 && keys[end - 1] === 'and');
  return !isName && !isDeliberate;
}

/** Removes the first copy in "the the", "I think I think" and "impor-- important". */
export function removeRepeats(speech: string): string {
  const text = speech.includes('- ')
    ? speech.replace(WORD_FRAGMENT_PATTERN, '$1')
    : speech;
  const words = text.split(' ');
  const normalizedText = normalizeWords(text);
  const keys = normalizedText === text ? words : normalizedText.split(' ');
  const lastIndexByKey = new Map<string, number>();
  const remainingParts: string[] = [];
  let remainingStart = 0;
  for (let index = 0, count = keys.length; index < count; index += 1) {
    const key = keys[index];
    const start = lastIndexByKey.get(key) ?? -1;
    lastIndexByKey.set(key, index);
    if (
      start < remainingStart ||
      index - start > MAX_REPEAT_LENGTH ||
      !isStutter(words, keys, start, index)
    )
      continue;
    if (start > remainingStart)
      remainingParts.push(words.slice(remainingStart, start).join(' '));
    if (/^[A-Z]/.test(words[start])) words[index] = capitalize(words[index]);
    remainingStart = index;
  }
  return [...remainingParts, words.slice(remainingStart).join(' ')].join(' ');
}

/** "We were-- I sold the van" loses its start. Any other break keeps a dash. */
export function removeFalseStarts(text: string): string {
  return text
    .replace(
      FALSE_START_PATTERN,
      (match, boundary: string, start: string, lastWord: string, nextWord: string) => {
        const isAbandoned =
          NON_FINAL_WORDS.has(lastWord.toLowerCase()) &&
          CLAUSE_WORDS.has(normalizeWords(nextWord)) &&
          !NEGATION_PATTERN.test(start);
        return isAbandoned ? boundary + capitalize(nextWord) : match;
      }
    )
    .replace(/-- /g, ' – ');
}
