import { createWordSet } from '../../../sentences/wordLists';
import type { WordEntry } from './lexicon';

const CONNECTIVES = createWordSet('and but so then now because');
const PREPOSITIONS = createWordSet('after at before by during for from in on with as');
const CONDITIONS = createWordSet('if when once although while unless whenever');
const MAX_PHRASE_WORD_COUNT = 7;
const MAX_CONDITION_WORD_COUNT = 10;

/** Matches "after one winter" and "but if you ride daily", whose main clause is still to come. */
function isOpening(
  words: string[],
  entries: WordEntry[],
  start: number,
  end: number
): boolean {
  let first = start;
  while (first < end && CONNECTIVES.has(words[first])) first += 1;
  if (first === end) return true;
  const isCondition = CONDITIONS.has(words[first]);
  if (!isCondition && !PREPOSITIONS.has(words[first])) return false;
  if (end - first > (isCondition ? MAX_CONDITION_WORD_COUNT : MAX_PHRASE_WORD_COUNT))
    return false;
  const laterEntries = entries.slice(first + (isCondition ? 2 : 1), end);
  return !CONNECTIVES.has(words[end]) && !laterEntries.some(({ isSubject }) => isSubject);
}

/** Removes from `starts` each break after a phrase that only opens a sentence. The model sees too few words to tell. */
export function joinOpenings(
  starts: number[],
  words: string[],
  entries: WordEntry[]
): number[] {
  return starts.filter(
    (start, index) => index === 0 || !isOpening(words, entries, starts[index - 1], start)
  );
}
