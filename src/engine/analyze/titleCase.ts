import type { Unit } from './types';

const CAPITALIZED_WORD_PATTERN = /\b[A-Z][a-z]*(?:['’][a-z]+)?(?![\w.]\w|\w)/g;
const LOWERCASE_LONG_WORD_PATTERN = /(?:^| )(?!with|from|into|about|than|that)[a-z]{4}/;
const ALWAYS_CAPITALIZED_PATTERN =
  /^(?:I(?:['’]|$)|(?:January|February|April|June|July|August|September|October|November|December|(?:Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)days?|English|Christmas)$)/;
const SENTENCE_END_PATTERN = /(?:^|[.?!] )["“]?$/;

/** How many more times `units` capitalise `text` within a sentence than they lowercase it. */
function getCapitalizationBalance(text: string, units: Unit[]): number {
  const word = text.toLowerCase().replace(/['’]s$/, '');
  let balance = 0;
  for (const { kind, tokens } of units) {
    if (kind !== 'sentence') continue;
    for (let index = 1; index < tokens.length; index += 1) {
      const token = tokens[index];
      if (token.word === word) balance += token.isCapitalized ? 1 : -1;
    }
  }
  return balance;
}

/**
 * Lowercases the words of `title` that are capitalised only by convention. In a title that
 * is not in title case, a later word is taken for a name unless `units` lowercase it.
 * `keepsInitial` keeps the first word of each sentence.
 */
export function restoreSentenceCase(
  title: string,
  units: Unit[],
  keepsInitial: boolean
): string {
  const isTitleCase = !LOWERCASE_LONG_WORD_PATTERN.test(title);
  return title.replace(CAPITALIZED_WORD_PATTERN, (word: string, offset: number) => {
    const isInitial = SENTENCE_END_PATTERN.test(title.slice(0, offset));
    if ((isInitial && keepsInitial) || ALWAYS_CAPITALIZED_PATTERN.test(word)) return word;
    const balance = getCapitalizationBalance(word, units);
    const isCommon = balance < 0 || (balance === 0 && (isInitial || isTitleCase));
    return isCommon ? word.toLowerCase() : word;
  });
}
