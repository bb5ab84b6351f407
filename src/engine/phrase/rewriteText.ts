import { capitalize } from '../text/sentenceCase';
import type { Span, Tone } from '../types';
import { createGeneratedSpan, createSourceSpan } from './spans';
import { TONE_SUBSTITUTIONS } from './substitutions';

const QUOTATION_PATTERN = /["“”‘]|(?:^|\s)'/;
const patternsByTone = new Map<Tone, RegExp>();

/** Matches whole words only, so never a part of a URL or of a hyphenated word. */
function getPattern(tone: Tone): RegExp {
  let pattern = patternsByTone.get(tone);
  if (!pattern) {
    const phrases = Object.keys(TONE_SUBSTITUTIONS[tone]).sort(
      (left, right) => right.length - left.length
    );
    pattern = new RegExp(`(^| )(${phrases.join('|')})(?= |[,.!?](?: |$))`, 'gi');
    patternsByTone.set(tone, pattern);
  }
  return pattern;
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
    const key = phrase.toLowerCase();
    const replacement = substitutions[key] ?? substitutions[`^${key}`];
    const isName = phrase !== (start === 0 ? capitalize(key) : key);
    const followsArticle = /\ban? $/i.test(text.slice(Math.max(0, start - 4), start));
    if (isName || followsArticle || !replacement) continue;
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
