import { countWords } from '../text/countWords';
import { capitalize } from '../text/sentenceCase';
import { isWithinLimit, NO_LIMIT, type TextSize } from '../text/textLimit';
import type { Span, Tone } from '../types';
import { createGeneratedSpan, createSourceSpan } from './spans';
import { TONE_SUBSTITUTIONS } from './substitutions';
import type { SubstitutionGroup } from './substitutions/types';

interface Substitution {
  phrase: string;
  replacement: string;
  group: SubstitutionGroup;
}

const QUOTATION_PATTERN = /["“”‘«`]|(?:^|[\s(])'/;
const NAME_PATTERN = /[A-HJ-Z]|I[a-zA-Z]/;
const VOWEL_PATTERN = /^[aeiou]/i;
/** Only a space or final punctuation ends a phrase, so none matches part of a URL. */
const PHRASE_END_PATTERN = /^(?: |[,.!?](?: |$))/;
const TRAILING_MARK_PATTERN = /[,.!?]$/;
const indexesByTone = new Map<Tone, Map<string, Substitution[]>>();

function normalizePhrase(text: string): string {
  return text.toLowerCase().replace("'", '’');
}

/** The tone's substitutions by their first word, the longest phrase first. */
function getSubstitutionIndex(tone: Tone): Map<string, Substitution[]> {
  const cachedIndex = indexesByTone.get(tone);
  if (cachedIndex) return cachedIndex;
  const index = new Map<string, Substitution[]>();
  const substitutions = TONE_SUBSTITUTIONS[tone].flatMap((group) =>
    Object.entries(group.replacements).map(([phrase, replacement]) => ({
      phrase,
      replacement,
      group,
    }))
  );
  substitutions.sort((left, right) => right.phrase.length - left.phrase.length);
  for (const substitution of substitutions) {
    const [firstWord] = substitution.phrase.split(/[ ,]/);
    index.set(firstWord, [...(index.get(firstWord) ?? []), substitution]);
  }
  indexesByTone.set(tone, index);
  return index;
}

/** False for a name, a failed guard, a mismatch with "a" or "an", and a repeated word. */
function canReplace(
  text: string,
  start: number,
  { phrase, replacement, group }: Substitution
): boolean {
  const original = text.slice(start, start + phrase.length);
  if (normalizePhrase(original) !== phrase) return false;
  const previousText = text.slice(0, start);
  const nextText = text.slice(start + phrase.length);
  const isName = NAME_PATTERN.test(start === 0 ? original.slice(1) : original);
  const breaksArticle =
    /\ban? $/i.test(previousText) &&
    VOWEL_PATTERN.test(phrase) !== VOWEL_PATTERN.test(replacement);
  const isRepeated =
    replacement.length > 3 && `${previousText}${nextText}`.includes(` ${replacement} `);
  return (
    PHRASE_END_PATTERN.test(nextText) &&
    !isName &&
    !breaksArticle &&
    !isRepeated &&
    (group.previous?.test(previousText) ?? true) &&
    (group.next?.test(nextText) ?? true)
  );
}

/**
 * Applies the tone's substitutions to a sentence, which grows by at most `maxGrowth`.
 * A sentence with a quotation stays unchanged.
 */
export function rewriteText(
  text: string,
  tone: Tone,
  maxGrowth: TextSize = NO_LIMIT
): Span[] {
  if (QUOTATION_PATTERN.test(text)) return [createSourceSpan(text)];
  const index = getSubstitutionIndex(tone);
  const spans: Span[] = [];
  let growth = { wordCount: 0, characterCount: 0 };
  let copiedLength = 0;
  let nextStart = 0;
  for (const word of text.split(' ')) {
    const start = nextStart;
    nextStart += word.length + 1;
    if (start < copiedLength) continue;
    const substitution = index
      .get(normalizePhrase(word).replace(TRAILING_MARK_PATTERN, ''))
      ?.find((candidate) => canReplace(text, start, candidate));
    if (!substitution) continue;
    const { phrase, replacement } = substitution;
    const nextGrowth = {
      wordCount: growth.wordCount + countWords(replacement) - countWords(phrase),
      characterCount: growth.characterCount + replacement.length - phrase.length,
    };
    if (!isWithinLimit(nextGrowth, maxGrowth)) continue;
    spans.push(
      createSourceSpan(text.slice(copiedLength, start)),
      createGeneratedSpan(start === 0 ? capitalize(replacement) : replacement)
    );
    growth = nextGrowth;
    copiedLength = start + phrase.length;
  }
  return [...spans, createSourceSpan(text.slice(copiedLength))].filter(
    (span) => span.text !== ''
  );
}
