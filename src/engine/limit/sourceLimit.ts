import { graphemeSegments } from 'unicode-segmenter/grapheme';

import { normalizeLineEndings, normalizeText } from '../parse/normalizeText';
import { removeTiming } from '../parse/speech/removeTiming';
import { MAX_SOURCE_LENGTH, MIN_SOURCE_LENGTH } from './sourceLength';
import { findTextEdit } from './textEdit';

export { MAX_SOURCE_LENGTH, MIN_SOURCE_LENGTH };

/** Unrelated texts often share a few first or last characters, such as "The " or ".". */
const MAX_COINCIDENT_LENGTH = 12;

export interface LimitedSource {
  text: string;
  isTrimmed: boolean;
  isTimingRemoved: boolean;
}

export function isValidSource(text: string): boolean {
  const { length } = text.trim();
  return length >= MIN_SOURCE_LENGTH && length <= MAX_SOURCE_LENGTH;
}

function truncateAtGrapheme(text: string, maxLength: number): string {
  // A line start is a grapheme boundary, so only the line at `maxLength` is segmented.
  const lineStart = text.lastIndexOf('\n', maxLength) + 1;
  for (const { index, segment } of graphemeSegments(
    text.slice(lineStart, maxLength + 2)
  )) {
    const start = lineStart + index;
    if (start + segment.length > maxLength) return text.slice(0, start);
  }
  return text.slice(0, maxLength);
}

/**
 * Applies MAX_SOURCE_LENGTH to an edit from `previousText` to `nextText`. Only inserted
 * text is cut, and a timed transcript loses its timing first. Pass an empty
 * `previousText` for a whole replacement.
 */
export function limitSourceText(previousText: string, nextText: string): LimitedSource {
  const text = normalizeLineEndings(nextText);
  if (text.length <= MAX_SOURCE_LENGTH) {
    return { text, isTrimmed: false, isTimingRemoved: false };
  }

  const { prefix, insertedText, suffix } = findTextEdit(
    normalizeLineEndings(previousText),
    text
  );
  const availableLength = Math.max(0, MAX_SOURCE_LENGTH - prefix.length - suffix.length);
  const transcript = removeTiming(normalizeText(insertedText));
  const lineBreak = prefix === '' || prefix.endsWith('\n') ? '' : '\n';
  const insertion = transcript
    ? lineBreak + transcript.text + (suffix && '\n')
    : insertedText;
  return {
    text: prefix + truncateAtGrapheme(insertion, availableLength) + suffix,
    isTrimmed: insertion.length > availableLength,
    isTimingRemoved: transcript !== null && availableLength > 0,
  };
}

/** True when one edit overwrote or deleted all of a valid `previousText`. */
export function isFullReplacement(previousText: string, nextText: string): boolean {
  if (!isValidSource(previousText)) return false;
  const { prefix, suffix } = findTextEdit(previousText, nextText);
  const commonLength = prefix.length + suffix.length;
  return commonLength <= Math.min(MAX_COINCIDENT_LENGTH, previousText.length / 4);
}
