import { getWeightedLength } from './weightedLength';

const URL_WEIGHT = 23;
/** Code units outside X's single-weight ranges. */
const HEAVY_CODE_UNIT_PATTERN = /[^\u0000-\u10ff\u2010-\u201f]/g;
/** Every URL contains a period followed by two characters of a top-level domain. */
const POSSIBLE_DOMAIN_PATTERN = /\.[a-z\u00c0-\u1fff\u3040-\uffff]{2}/gi;

/** An upper bound of `measurePostLength(text)`, exact for Latin text with no URL. */
export function estimatePostLength(text: string): number {
  const heavyCount = text.match(HEAVY_CODE_UNIT_PATTERN)?.length ?? 0;
  const domainCount = text.match(POSSIBLE_DOMAIN_PATTERN)?.length ?? 0;
  const length = Math.max(text.length, text.normalize().length);
  return length + heavyCount + domainCount * URL_WEIGHT;
}

/** The larger of `text.length` and X's weighted length. */
export function measurePostLength(text: string): number {
  if (estimatePostLength(text) === text.length) return text.length;
  return Math.max(text.length, getWeightedLength(text));
}
