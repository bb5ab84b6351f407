const TAIL_LENGTH = 12;
const SENTENCE_END_PATTERN =
  /[.!?…。！？؟۔।॥]["'”’»)\]」*_]*(?: ?[\u2600-\u27bf\ud800-\udfff\ufe0f]+)?$/;
/** No sentence or heading ends with a comma, an article or a conjunction. */
const OPEN_END_PATTERN =
  /(?:[,，、]|[a-z]-| (?:an?|the|and|or|but|of|than|my|our|your|their|its|whose|because)|\b(?:Mrs?|Ms|Dr|Prof)\.)$/;
/** Ideographs, kana and their full-width punctuation. */
const UNSPACED_SCRIPT_PATTERN = /^[\u3000-\u9fff\uff00-\uffef]{2}$/;

export function endsWithTerminator(text: string): boolean {
  return SENTENCE_END_PATTERN.test(text.slice(-TAIL_LENGTH));
}

export function endsMidPhrase(text: string): boolean {
  return OPEN_END_PATTERN.test(text.slice(-TAIL_LENGTH));
}

/** The separator between two wrapped lines: Chinese and Japanese use none. */
export function getLineSeparator(line: string, nextLine: string): string {
  return UNSPACED_SCRIPT_PATTERN.test(line.slice(-1) + nextLine.charAt(0)) ? '' : ' ';
}

export function getMedian(values: number[]): number {
  return [...values].sort((left, right) => left - right)[values.length >> 1] ?? 0;
}
