import type { Lexicon, WordEntry } from './lexicon';

/** Gives each name or acronym in `words` that is in lowercase its usual spelling. */
export function restoreCapitals(
  { pairSpellings }: Lexicon,
  words: string[],
  entries: WordEntry[]
): string[] {
  const restoredWords = words.slice();
  for (let index = 0, count = words.length; index < count; index += 1) {
    const { spelling } = entries[index];
    if (spelling === null) continue;
    const word = words[index];
    // The word keeps its own apostrophe and any comma.
    const [letters] = spelling.split("'");
    if (word.startsWith(letters.toLowerCase()))
      restoredWords[index] = letters + word.slice(letters.length);
    const previousSpelling = pairSpellings.get(
      `${words[index - 1]} ${spelling.toLowerCase()}`
    );
    if (previousSpelling) restoredWords[index - 1] = previousSpelling;
  }
  return restoredWords;
}
