import type { SavedOutput } from '@/storage';

import { getOriginalOffset, normalizeSearchText } from './normalizeSearchText';

const SEARCH_FIELDS = ['body', 'sourceText'] as const;
const MAX_PREFIX_LENGTH = 28;
const MAX_SUFFIX_LENGTH = 160;

type SearchField = (typeof SEARCH_FIELDS)[number];

export interface SearchMatch {
  field: SearchField;
  /** Offsets in the normalised text of `field`. */
  start: number;
  end: number;
}

export interface SearchResult {
  output: SavedOutput;
  /** Null when the query is empty. */
  match: SearchMatch | null;
}

export interface Excerpt {
  prefix: string;
  matchedText: string;
  suffix: string;
}

const normalizedFieldsByOutput = new WeakMap<
  SavedOutput,
  Partial<Record<SearchField, string>>
>();

function getNormalizedField(output: SavedOutput, field: SearchField): string {
  const normalizedFields = normalizedFieldsByOutput.get(output) ?? {};
  normalizedFieldsByOutput.set(output, normalizedFields);
  normalizedFields[field] ??= normalizeSearchText(output[field]);
  return normalizedFields[field];
}

/** Matches `query` as a substring of the body or the source, ignoring case and accents. */
export function searchOutputs(outputs: SavedOutput[], query: string): SearchResult[] {
  const normalizedQuery = normalizeSearchText(query.trim());
  if (normalizedQuery === '') return outputs.map((output) => ({ output, match: null }));
  return outputs.flatMap((output) => {
    for (const field of SEARCH_FIELDS) {
      const start = getNormalizedField(output, field).indexOf(normalizedQuery);
      if (start >= 0)
        return { output, match: { field, start, end: start + normalizedQuery.length } };
    }
    return [];
  });
}

/** The original text around `match`, on one line, starting at a word boundary if possible. */
export function getExcerpt(output: SavedOutput, match: SearchMatch): Excerpt {
  const text = output[match.field];
  const start = getOriginalOffset(text, match.start);
  const end = getOriginalOffset(text, match.end);
  const collapseWhitespace = (part: string): string => part.replace(/\s+/g, ' ');
  const prefix = collapseWhitespace(
    text.slice(Math.max(start - MAX_PREFIX_LENGTH, 0), start)
  );
  return {
    prefix:
      start > MAX_PREFIX_LENGTH ? `…${prefix.slice(prefix.indexOf(' ') + 1)}` : prefix,
    matchedText: text.slice(start, end),
    suffix: collapseWhitespace(text.slice(end, end + MAX_SUFFIX_LENGTH)),
  };
}
