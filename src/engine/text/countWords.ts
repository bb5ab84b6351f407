export const CJK_RANGES = '\\u3040-\\u30ff\\u3400-\\u9fff\\uf900-\\ufaff';
const CJK_PATTERN = new RegExp(`[${CJK_RANGES}]`);
const CJK_RUN_PATTERN = new RegExp(`[${CJK_RANGES}]+`, 'g');
const LATIN_RUN_PATTERN = /[a-z0-9]+/gi;
const CJK_CHARACTERS_PER_WORD = 2;

export function hasCjk(text: string): boolean {
  return CJK_PATTERN.test(text);
}

function countTokenWords(token: string): number {
  const cjkLength = (token.match(CJK_RUN_PATTERN) ?? []).join('').length;
  if (cjkLength === 0) return 1;
  const latinRunCount = token.match(LATIN_RUN_PATTERN)?.length ?? 0;
  return Math.ceil(cjkLength / CJK_CHARACTERS_PER_WORD) + latinRunCount;
}

/** Counts whitespace-separated tokens. Two CJK characters count as one word. */
export function countWords(text: string): number {
  const tokens = text.match(/\S+/g) ?? [];
  if (!hasCjk(text)) return tokens.length;
  return tokens.reduce((sum, token) => sum + countTokenWords(token), 0);
}
