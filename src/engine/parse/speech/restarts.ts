import { createWordSet } from '../../sentences/wordLists';
import { capitalize } from '../../text/sentenceCase';
import { CLAUSE_WORDS, NON_FINAL_WORDS } from './speechWords';

/** Words whose repetition is grammatical or emphatic: "had had", "very very". */
const REPEATABLE_WORDS = createWordSet(`
  had that is do her very really so much many long far no not never yes bye ha blah again
  more over way too go win zero one two three four five six seven eight nine ten twenty fifty
`);
const MAX_REPEAT_LENGTH = 7;

/** A few words that break off at a dash, and the word with which the speaker restarts. */
const FALSE_START_PATTERN = /([.!?] |^)((?:[A-Za-z'’]+,? ){0,6}([A-Za-z'’]+))-- (\S+)/g;
const NEGATION_PATTERN = /n['’]t|\bn(?:o|ot|ever)\b/i;

/** `word` in lowercase, without a final comma or dash. */
export function getWordKey(word: string): string {
  const lastCharacter = word[word.length - 1];
  if (lastCharacter === '-') return word.replace(/-{1,2}$/, '').toLowerCase();
  return (lastCharacter === ',' ? word.slice(0, -1) : word).toLowerCase();
}

function getRepeatLength(keys: string[], words: string[], start: number): number {
  for (let length = 1; length <= MAX_REPEAT_LENGTH; length += 1) {
    if (keys[start] !== keys[start + length]) continue;
    const phrase = keys.slice(start, start + length).join(' ');
    if (phrase !== keys.slice(start + length, start + 2 * length).join(' ')) continue;
    const isBrokenOff = words[start + length - 1].endsWith('-');
    const isName = /^[A-Z](?!'|’|$)/.test(words[start + length]);
    const isDeliberate =
      (length === 1 && REPEATABLE_WORDS.has(phrase)) ||
      (words[start + length - 1].endsWith(',') &&
        !NON_FINAL_WORDS.has(keys[start + length - 1])) ||
      (length === 2 && keys[start + 1] === 'and');
    if (/^[a-z'’ ]+$/.test(phrase) && (isBrokenOff || !(isName || isDeliberate)))
      return length;
  }
  return 0;
}

/** "th- the" and "impor-- important" start a word and restart it. */
function isWordFragment(word: string, key: string, nextKey: string | undefined): boolean {
  return (
    word.endsWith('-') &&
    /^[a-z]+$/.test(key) &&
    nextKey !== undefined &&
    nextKey.startsWith(key)
  );
}

/** Removes the first copy in "the the", "I think I think" and "of-- of this". */
export function removeRepeats(words: string[]): string[] {
  const keys = words.map(getWordKey);
  const result: string[] = [];
  let isCapitalized = false;
  for (let index = 0; index < words.length;) {
    const length =
      getRepeatLength(keys, words, index) ||
      Number(isWordFragment(words[index], keys[index], keys[index + 1]));
    if (length > 0) {
      isCapitalized ||= /^[A-Z]/.test(words[index]);
      index += length;
    } else {
      result.push(isCapitalized ? capitalize(words[index]) : words[index]);
      isCapitalized = false;
      index += 1;
    }
  }
  return result;
}

/** "We were-- I sold the van" loses its start. Any other break keeps a dash. */
export function removeFalseStarts(text: string): string {
  return text
    .replace(
      FALSE_START_PATTERN,
      (match, boundary: string, start: string, lastWord: string, nextWord: string) => {
        const isAbandoned =
          NON_FINAL_WORDS.has(lastWord.toLowerCase()) &&
          CLAUSE_WORDS.has(getWordKey(nextWord)) &&
          !NEGATION_PATTERN.test(start);
        return isAbandoned ? boundary + capitalize(nextWord) : match;
      }
    )
    .replace(/-- /g, ' – ');
}
