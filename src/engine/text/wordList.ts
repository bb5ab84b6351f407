/** Parses a whitespace-separated list of words. */
export function parseWords(list: string): string[] {
  return list.trim().split(/\s+/);
}

/** Parses a comma-separated list of phrases, which may wrap over lines. */
export function parsePhrases(list: string): string[] {
  return list.trim().replace(/\s+/g, ' ').split(', ');
}
