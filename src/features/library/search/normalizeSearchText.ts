const NON_ASCII_RUN_PATTERN = /[\x80-\uffff]+/g;
const MARK_PATTERN = new RegExp('\\p{M}', 'gu');

/** Phone keyboards type curly quotes, and lower-casing has a separate word-final sigma. */
const EQUIVALENT_CHARACTERS: Record<string, string> = {
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  ς: 'σ',
  '\u00a0': ' ',
};
const EQUIVALENT_CHARACTER_PATTERN = new RegExp(
  `[${Object.keys(EQUIVALENT_CHARACTERS).join('')}]`,
  'g'
);

/** Lower-cases `text` and removes its accents. */
export function normalizeSearchText(text: string): string {
  // Most text is ASCII, which the Unicode passes would not change.
  return text.toLowerCase().replace(NON_ASCII_RUN_PATTERN, (run) =>
    run
      .normalize('NFD')
      .replace(MARK_PATTERN, '')
      .replace(
        EQUIVALENT_CHARACTER_PATTERN,
        (character) => EQUIVALENT_CHARACTERS[character]
      )
  );
}

/** Maps an offset in `normalizeSearchText(text)` back to the offset in `text`. */
export function getOriginalOffset(text: string, normalizedOffset: number): number {
  let lengthDifference = 0;
  for (const { 0: character, index } of text.matchAll(/[^\0-\x7f]/gu)) {
    const normalizedLength = normalizeSearchText(character).length;
    const normalizedStart = index - lengthDifference;
    if (normalizedStart + normalizedLength > normalizedOffset) {
      return Math.min(index, normalizedOffset + lengthDifference);
    }
    lengthDifference += character.length - normalizedLength;
  }
  return normalizedOffset + lengthDifference;
}
