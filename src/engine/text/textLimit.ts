import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { countWords } from './countWords';
import { estimatePostLength } from './postLength';

/** The size of a text, or the maximum size of one. */
export interface TextSize {
  wordCount: number;
  /** An upper bound of both `length` and X's weighted length. */
  characterCount: number;
}

export const NO_LIMIT: TextSize = { wordCount: Infinity, characterCount: Infinity };

const LATIN_TEXT_PATTERN = /^[!-~’“”–—][ -~’“”–—]*$/;
const POSSIBLE_URL_PATTERN = /\.[a-zA-Z]/;

/** Single-spaced Latin text with no URL has one word per space and no heavy character. */
function isPlainText(text: string): boolean {
  return (
    LATIN_TEXT_PATTERN.test(text) &&
    !text.includes('  ') &&
    !text.endsWith(' ') &&
    !POSSIBLE_URL_PATTERN.test(text)
  );
}

export function measureText(text: string): TextSize {
  if (isPlainText(text))
    return { wordCount: text.split(' ').length, characterCount: text.length };
  return { wordCount: countWords(text), characterCount: estimatePostLength(text) };
}

export function isWithinLimit(size: TextSize, limit: TextSize): boolean {
  return size.wordCount <= limit.wordCount && size.characterCount <= limit.characterCount;
}

export function fitsLimit(text: string, limit: TextSize): boolean {
  return text.length <= limit.characterCount && isWithinLimit(measureText(text), limit);
}

/** Binary search for the longest prefix of `parts` within `limit`. */
function getFittingPrefix(parts: string[], limit: TextSize): string {
  let low = 0;
  let high = parts.length;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (fitsLimit(parts.slice(0, middle).join(''), limit)) low = middle;
    else high = middle - 1;
  }
  return parts.slice(0, low).join('');
}

/**
 * The longest prefix of `text` within `limit`. It ends at a word boundary, or at a
 * grapheme boundary when the first word exceeds `limit`.
 */
export function truncateText(text: string, limit: TextSize): string {
  if (fitsLimit(text, limit)) return text;
  const head = text.slice(0, limit.characterCount + 1);
  return (
    getFittingPrefix(head.match(/\s*\S+/g) ?? [], limit) ||
    getFittingPrefix([...splitGraphemes(head)], limit) ||
    // A single grapheme can exceed any limit, since it takes unlimited combining marks.
    getFittingPrefix([...head], limit)
  );
}

/** Splits `text` into at most `maxCount` consecutive chunks, each within `limit`. */
export function splitToLimit(text: string, limit: TextSize, maxCount: number): string[] {
  const chunks: string[] = [];
  let remainder = text;
  while (remainder && chunks.length < maxCount) {
    const chunk = truncateText(remainder, limit);
    if (!chunk) break;
    chunks.push(chunk);
    remainder = remainder.slice(chunk.length).trimStart();
  }
  return chunks;
}
