import { createClassEntry, ROLE_RANGE, type WordEntry } from './lexicon';

export type AttributeName = 'word' | 'class' | 'lastRole' | 'nextRole' | 'subordinator';

/** The symbol id of each attribute at each word, with `PADDING` ids at both ends. */
export type Attributes = Record<AttributeName, number[]>;

export const PADDING = 3;
const PADDING_ENTRY = createClassEntry(0);
const MAX_CONDITION_WORD_COUNT = 14;

/** For each word, the nearest role before it (`step` 1) or after it (`step` -1), with its distance. */
function listNearestRoles(entries: WordEntry[], step: 1 | -1): number[] {
  const ids = new Array<number>(entries.length).fill(0);
  const end = step > 0 ? entries.length : -1;
  let id = 0;
  for (let index = step > 0 ? 0 : entries.length - 1; index !== end; index += step) {
    ids[index] = id;
    id = entries[index].roleId || (id % ROLE_RANGE === 0 ? 0 : id + 1);
  }
  return ids;
}

/** The subordinator at `start` stays open until the subject of its main clause: "if it rains | we". */
function findMainClause(entries: WordEntry[], start: number): number {
  const limit = Math.min(entries.length, start + MAX_CONDITION_WORD_COUNT);
  let index = start + 3;
  while (index < limit && !entries[index].isSubject) index += 1;
  return index;
}

export function readAttributes(wordEntries: WordEntry[]): Attributes {
  const padding = new Array<WordEntry>(PADDING).fill(PADDING_ENTRY);
  const entries = padding.concat(wordEntries, padding);
  const word = new Array<number>(entries.length).fill(0);
  const [wordClass, subordinator] = [word.slice(), word.slice()];
  for (let index = 0, count = entries.length; index < count; index += 1) {
    const { wordId, classId, isSubordinator } = entries[index];
    word[index] = wordId;
    wordClass[index] = classId;
    if (isSubordinator)
      subordinator.fill(wordId, index + 1, findMainClause(entries, index) + 1);
  }
  return {
    word,
    class: wordClass,
    lastRole: listNearestRoles(entries, 1),
    nextRole: listNearestRoles(entries, -1),
    subordinator,
  };
}
