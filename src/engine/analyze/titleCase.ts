import type { SourceAnalysis } from './types';

type CaseEvidence = Pick<SourceAnalysis, 'units' | 'isCommonWord'>;
type WordKind = 'common' | 'name' | 'unknown';

const CAPITALIZED_WORD_PATTERN = /\b[A-Z][a-z]*(?:['’][a-z]+)?(?!\.?\w)/g;
const SENTENCE_START_PATTERN = /(?:^|[.?!] )["“]?$/;
const FIRST_WORD_PATTERN = /^[A-Z][a-z]+(?=[ -][a-z])/;
const FIRST_PERSON_PATTERN = /^I(?:['’]|$)/;

const surplusesByUnits = new WeakMap<CaseEvidence['units'], Map<string, number>>();

/** By word: its capitalised less its lower-case uses after the first word of a sentence. */
function getCapitalizedSurpluses(units: CaseEvidence['units']): Map<string, number> {
  let surpluses = surplusesByUnits.get(units);
  if (surpluses) return surpluses;
  surpluses = new Map();
  for (const { kind, tokens } of units) {
    if (kind !== 'sentence') continue;
    for (let index = 1; index < tokens.length; index += 1) {
      const { word, isCapitalized } = tokens[index];
      surpluses.set(word, (surpluses.get(word) ?? 0) + (isCapitalized ? 1 : -1));
    }
  }
  surplusesByUnits.set(units, surpluses);
  return surpluses;
}

/** Classifies `text` by how the source's sentences spell it after their first word. */
function classifyWord(text: string, { units, isCommonWord }: CaseEvidence): WordKind {
  if (FIRST_PERSON_PATTERN.test(text)) return 'name';
  const word = text.toLowerCase().replace(/['’]s$/, '');
  const capitalizedSurplus = getCapitalizedSurpluses(units).get(word) ?? 0;
  if (capitalizedSurplus > 0) return 'name';
  return capitalizedSurplus < 0 || isCommonWord(text) ? 'common' : 'unknown';
}

/** `title` for use within a sentence. A word that may be a name keeps its capital. */
export function lowercaseTitle(title: string, evidence: CaseEvidence): string {
  const text = title.replace(CAPITALIZED_WORD_PATTERN, (word) =>
    classifyWord(word, evidence) === 'common' ? word.toLowerCase() : word
  );
  // An unknown first word before a common one owes its capital to its position.
  return text.replace(FIRST_WORD_PATTERN, (word) =>
    classifyWord(word, evidence) === 'unknown' ? word.toLowerCase() : word
  );
}

/** `title` in sentence case, or unchanged when one of its words may be a name or a part of one. */
export function toSentenceCase(title: string, evidence: CaseEvidence): string {
  let isCertain = true;
  const text = title.replace(CAPITALIZED_WORD_PATTERN, (word: string, offset: number) => {
    if (SENTENCE_START_PATTERN.test(title.slice(0, offset))) return word;
    if (FIRST_PERSON_PATTERN.test(word)) return word;
    isCertain &&= classifyWord(word, evidence) === 'common';
    return word.toLowerCase();
  });
  return isCertain ? text : title;
}
