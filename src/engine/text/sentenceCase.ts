import { hasCjk } from './countWords';

const TERMINATED_PATTERN = /[.!?…:。！？：؟।]["'”’)\]」』）]*$/;
const TRAILING_SEPARATOR_PATTERN = /[\s,;:，；：、–—-]{1,8}$/;
const LOWERCASE_FIRST_WORD_PATTERN = /^[a-zß-ÿ'’-]+(?:[\s,;!?]|:(?!\/)|\.?$)/;
const WORD_END_PATTERN = /[\w\u00c0-\u1fff\u3040-\ud7ff%)"'”’+]$/;
const URL_END_PATTERN = /(?:https?:\/\/|www\.)\S+$/;
const SUFFIX_LENGTH = 6;

/** Leaves a first word with its own casing, such as "iPhone" or "npm.js", unchanged. */
export function capitalize(text: string): string {
  return LOWERCASE_FIRST_WORD_PATTERN.test(text)
    ? text[0].toUpperCase() + text.slice(1)
    : text;
}

export function lowercaseFirst(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}

export function isTerminated(text: string): boolean {
  return TERMINATED_PATTERN.test(text.slice(-SUFFIX_LENGTH));
}

export function endsWithEllipsis(text: string): boolean {
  return text.endsWith('...') || text.endsWith('…');
}

export function trimSeparator(text: string): string {
  return text.replace(TRAILING_SEPARATOR_PATTERN, '');
}

/** Appends a period unless `text` ends with punctuation, an emoji or a URL. */
export function terminate(text: string): string {
  if (isTerminated(text)) return text;
  const trimmedText = trimSeparator(text);
  if (
    !WORD_END_PATTERN.test(trimmedText.slice(-1)) ||
    URL_END_PATTERN.test(trimmedText)
  ) {
    return trimmedText || text;
  }
  return trimmedText + (hasCjk(trimmedText.slice(-SUFFIX_LENGTH)) ? '。' : '.');
}

/** Removes a final colon, and a final period unless `text` has several sentences. */
export function toHeadline(text: string): string {
  const hasFinalStop = /[^.][.:。：]$/.test(text.slice(-2)) && !/[.?!] .*\.$/.test(text);
  return hasFinalStop ? text.slice(0, -1) : text;
}
