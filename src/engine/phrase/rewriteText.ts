import { capitalize } from '../text/sentenceCase';
import type { Span, Tone } from '../types';
import { createGeneratedSpan, createSourceSpan } from './spans';
import { TONE_SUBSTITUTIONS } from './substitutions';

const QUOTATION_PATTERN = /["“”‘]|(?:^|\s)'/;
const NAME_PATTERN = /[A-HJ-Z]|I[a-z]/;
const VOWEL_PATTERN = /^[aeiou]/i;
const CONTRACTION_END_PATTERN = /’\w+$/;
const CLAUSE_END_PATTERN = /^(?:[,.!?]|$| (?:and|or|but|too|then)\b)/;
const patternsByTone = new Map<Tone, RegExp>();

/** Matches whole words only, so never a part of a URL or of a hyphenated word. */
function getPattern(tone: Tone): RegExp {
  let pattern = patternsByTone.get(tone);
  if (!pattern) {
    const phrases = Object.keys(TONE_SUBSTITUTIONS[tone]).sort(
      (left, right) => right.length - left.length
    );
    pattern = new RegExp(
      `(^| )(${phrases.join('|').replace(/’/g, "['’]")})(?= |[,.!?](?: |$))`,
      'gi'
    );
    patternsByTone.set(tone, pattern);
  }
  return pattern;
}

/** False for a name, a mismatch with "a" or "an", and a contraction that would end a clause. */
function canReplace(
  text: string,
  start: number,
  phrase: string,
  replacement: string
): boolean {
  const isName = NAME_PATTERN.test(start === 0 ? phrase.slice(1) : phrase);
  const breaksArticle =
    /\ban? $/i.test(text.slice(Math.max(0, start - 4), start)) &&
    VOWEL_PATTERN.test(phrase) !== VOWEL_PATTERN.test(replacement);
  const endsClause =
    CONTRACTION_END_PATTERN.test(replacement) &&
    CLAUSE_END_PATTERN.test(text.slice(start + phrase.length));
  return !isName && !breaksArticle && !endsClause;
}

/** Applies the tone's substitutions to a sentence. Quotations and names stay unchanged. */
export function rewriteText(text: string, tone: Tone): Span[] {
  if (QUOTATION_PATTERN.test(text)) return [createSourceSpan(text)];
  const substitutions = TONE_SUBSTITUTIONS[tone];
  const spans: Span[] = [];
  let offset = 0;
  for (const match of text.matchAll(getPattern(tone))) {
    const [, space, phrase] = match;
    const start = match.index + space.length;
    const key = phrase.toLowerCase().replace("'", '’');
    const replacement = substitutions[key] ?? substitutions[`^${key}`];
    if (!replacement || !canReplace(text, start, phrase, replacement)) continue;
    spans.push(
      createSourceSpan(text.slice(offset, start)),
      createGeneratedSpan(start === 0 ? capitalize(replacement) : replacement)
    );
    offset = start + phrase.length;
  }
  return [...spans, createSourceSpan(text.slice(offset))].filter(
    (span) => span.text !== ''
  );
}
