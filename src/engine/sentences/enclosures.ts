/** A longer quotation or parenthesis is split like any other text. */
const MAX_ENCLOSURE_LENGTH = 240;
const DELIMITER_PATTERN = /[()[\]"“”«»「」『』（）]/g;
const OPENER_BY_CLOSER: Record<string, string | undefined> = {
  ')': '(',
  ']': '[',
  '"': '"',
  '”': '“',
  '»': '«',
  '」': '「',
  '』': '『',
  '）': '（',
};

/** A straight quotation mark opens when it is attached to the next word only. */
function isOpeningQuote(paragraph: string, index: number): boolean {
  return /^[\s([—–:-]?"\S/.test(paragraph.slice(Math.max(0, index - 1), index + 2));
}

/**
 * Returns one flag per character offset: 1 where the offset is strictly inside a short
 * pair of quotation marks or brackets. An unpaired delimiter encloses nothing.
 */
export function markEnclosedOffsets(paragraph: string): Uint8Array {
  const flags = new Uint8Array(paragraph.length + 1);
  const openerIndexes = new Map<string, number>();
  DELIMITER_PATTERN.lastIndex = 0;
  while (DELIMITER_PATTERN.test(paragraph)) {
    const index = DELIMITER_PATTERN.lastIndex - 1;
    const delimiter = paragraph[index];
    const opener = OPENER_BY_CLOSER[delimiter];
    if (!opener || (delimiter === '"' && isOpeningQuote(paragraph, index))) {
      openerIndexes.set(delimiter, index);
      continue;
    }
    const openerIndex = openerIndexes.get(opener);
    openerIndexes.delete(opener);
    if (openerIndex !== undefined && index - openerIndex <= MAX_ENCLOSURE_LENGTH) {
      flags.fill(1, openerIndex + 1, index + 1);
    }
  }
  return flags;
}
