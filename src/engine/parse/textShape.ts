const TAIL_LENGTH = 12;
const SENTENCE_END_PATTERN =
  /[.!?…。！？؟۔।॥]["'”’»)\]」*_]*(?: ?[\u2600-\u27bf\ud800-\udfff\ufe0f]+)?$/;
/** No sentence or heading ends with a comma, an article or a conjunction. */
const OPEN_END_PATTERN =
  /(?:[,，、]|[a-z]-| (?:an?|the|and|or|but|of|than|my|our|your|their|its|whose|because))$/;
const CJK_PATTERN = /[\u3000-\u9fff\uff00-\uffef]/;

export function endsWithTerminator(text: string): boolean {
  return SENTENCE_END_PATTERN.test(text.slice(-TAIL_LENGTH));
}

export function endsMidPhrase(text: string): boolean {
  return OPEN_END_PATTERN.test(text.slice(-TAIL_LENGTH));
}

export function isCjk(character: string): boolean {
  return CJK_PATTERN.test(character);
}

export function countWords(text: string): number {
  return text.split(' ').length;
}

export function capitalizeFirstLetter(text: string): string {
  // "iPhone" and "example.org" keep their spelling.
  if (/^[a-z]+(?:[A-Z]|[.:@]\S)/.test(text)) return text;
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** The separator between two wrapped lines: Chinese and Japanese use none. */
export function getLineSeparator(line: string, nextLine: string): string {
  return isCjk(nextLine.charAt(0)) && isCjk(line.slice(-1)) ? '' : ' ';
}

export function getMedian(values: number[]): number {
  return [...values].sort((left, right) => left - right)[values.length >> 1] ?? 0;
}
