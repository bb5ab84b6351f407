import { endsSentence, type Passage } from './readPassages';

const SPELLING_COUNT = 1000;
/** A name that few transcripts use is their subject, and is unlikely to recur. */
const MIN_TRANSCRIPT_COUNT = 10;
/** Votes for a capitalised spelling per vote for the lowercase one. */
const MIN_VOTE_RATIO = 8;

/** The spellings of each word, or pair of words, that does not open a sentence. */
function listSpellings(passage: Passage, wordCount: 1 | 2): string[] {
  return passage.flatMap(({ text, mark }, index) => {
    if (index === 0 || endsSentence(passage[index - 1])) return [];
    if (wordCount === 1) return text;
    return mark === '' && passage[index + 1] ? `${text} ${passage[index + 1].text}` : [];
  });
}

/** Each transcript has one vote for a spelling. Returns the winners that have a capital, most frequent first. */
function findCapitalized(spellingLists: string[][]): string[] {
  const votes = new Map<string, number>();
  for (const spellings of spellingLists)
    for (const spelling of new Set(spellings))
      votes.set(spelling, (votes.get(spelling) ?? 0) + 1);
  const winners = new Map<string, string>();
  for (const [spelling, count] of [...votes].sort((left, right) => right[1] - left[1])) {
    const key = spelling.toLowerCase();
    const isCapitalized = count >= MIN_VOTE_RATIO * (votes.get(key) ?? 0);
    if (isCapitalized && count >= MIN_TRANSCRIPT_COUNT && !winners.has(key))
      winners.set(key, spelling);
  }
  return [...winners.values()].filter((spelling) => /^[A-Za-z' ]+$/.test(spelling));
}

/** Lists the words that nearly always have a capital, and the pairs that give one to the word before. */
export function fitSpellings(transcripts: Passage[][]): string[] {
  const words = new Set(
    findCapitalized(
      transcripts.map((passages) =>
        passages.flatMap((passage) => listSpellings(passage, 1))
      )
    ).slice(0, SPELLING_COUNT)
  );
  const keys = new Set([...words].map((word) => word.toLowerCase()));
  const extendsName = (pair: string): boolean => {
    const [first, second] = pair.toLowerCase().split(' ');
    return keys.has(second) && !keys.has(first) && !/^i\b/.test(second);
  };
  const pairs = findCapitalized(
    transcripts.map((passages) =>
      passages.flatMap((passage) => listSpellings(passage, 2).filter(extendsName))
    )
  ).filter((pair) => /^[A-Z]/.test(pair));
  return [...words, ...pairs].sort();
}
