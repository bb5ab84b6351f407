import type { SourceAnalysis } from '../analyze/types';
import type { Token } from '../analyze/vocabulary';
import { lowercaseFirst } from '../text/sentenceCase';
import { fitsLimit, type TextSize } from '../text/textLimit';
import type { GenerationRequest, Span } from '../types';
import { createGeneratedSpan, createSourceSpan, joinSpans } from './spans';
import { getSpanText } from '../text/spanText';
import { TONE_PHRASES } from './tones';
import type { TonePhrases } from './types';

/** Everything that decides the wording of one output. */
export interface Voice {
  request: GenerationRequest;
  analysis: SourceAnalysis;
  phrases: TonePhrases;
  /** The index of the first phrase to try in each table. */
  rotation: number;
  /** The keys of the sentences that the user left out. */
  excludedKeys: Set<string>;
  /** True when the caller measures the section, so that Rewrite may lengthen a sentence. */
  hasSpareLength?: boolean;
}

/** Offsets that keep two operations from choosing the same phrases. */
const OPERATION_OFFSETS = { repurpose: 0, summarise: 1, expand: 2, rewrite: 3 };

export function createVoice(
  request: GenerationRequest,
  analysis: SourceAnalysis,
  excludedKeys: Set<string>
): Voice {
  const rotation = request.variantIndex + OPERATION_OFFSETS[request.operation];
  return {
    request,
    analysis,
    phrases: TONE_PHRASES[request.tone],
    rotation,
    excludedKeys,
  };
}

/** The entries of `table` in the order in which this variant tries them. */
export function rotatePhrases(voice: Voice, table: string[], offset = 0): string[] {
  return table.map((_, index) => table[(voice.rotation + offset + index) % table.length]);
}

/**
 * The entry of `table` for the current cycle of variants through a table of `cycleLength`
 * entries. The first cycle has none. The pair of phrases differs in every variant.
 */
export function getCyclePhrases(
  voice: Voice,
  table: string[],
  cycleLength: number
): string[] {
  const cycle = Math.floor(voice.request.variantIndex / cycleLength);
  return cycle === 0 ? [] : [table[(cycle - 1) % table.length]];
}

export function findFitting(candidates: Span[][], limit: TextSize): Span[] | undefined {
  return candidates.find((spans) => fitsLimit(getSpanText(spans), limit));
}

/** True for a capitalised `word` whose stem the author also writes in lowercase. */
function hasLowercaseForm({ units }: SourceAnalysis, word: string): boolean {
  if (!/^[A-Z][a-z]+$/.test(word)) return false;
  const isWord = ({ text }: Token): boolean => text === word;
  const token = units
    .find(
      ({ standaloneText, tokens }) => standaloneText.includes(word) && tokens.some(isWord)
    )
    ?.tokens.find(isWord);
  if (!token?.stem || token.isName) return false;
  const { stem } = token;
  return units.some(
    ({ stems, tokens }) =>
      stems.includes(stem) &&
      tokens.some((other) => other.stem === stem && !other.isCapitalized)
  );
}

/** A plural before a plural verb, as in "Coaches do", or a word that is never a name. */
const COMMON_OPENING_PATTERN =
  /^(?:[A-Z][a-z]+s (?:are|aren['’]t|were|do|don['’]t|have)|[A-Z][a-z]+(?:ncies|ities|ches|sses)|People|Small|Good|Bad|Great|Real|True|Simple|Busy|Easy|Hard|Suppose|Regardless|Imagine)\b/;

function lowercaseOpening(voice: Voice, [first, ...rest]: Span[]): Span[] {
  const [, word = '', nextInitial = ''] =
    /^([A-Z][\w'’]*)(?![.\w-])[,]? ?(\w?)/.exec(first.text) ?? [];
  const continuesName =
    /[A-HJ-Z]/.test(nextInitial) &&
    !/^(?:The|An?|My|Our|Your|In|On|At|By|For|With|During|After|Before|When|While|If|As|Since)$/.test(
      word
    );
  const isCommon =
    first.origin === 'generated' ||
    (word !== '' &&
      !continuesName &&
      (voice.analysis.isCommonWord(word) ||
        COMMON_OPENING_PATTERN.test(first.text) ||
        hasLowercaseForm(voice.analysis, word)));
  return [isCommon ? { ...first, text: lowercaseFirst(first.text) } : first, ...rest];
}

/** Prefixes the first lead-in of `table` that fits `limit`. Other languages get none. */
export function addLeadIn(
  voice: Voice,
  table: string[],
  spans: Span[],
  limit: TextSize,
  { offset = 0, keepsCase = false } = {}
): Span[] {
  if (!voice.analysis.isEnglish || spans.length === 0) return spans;
  // Two colons in one sentence read badly, so the lead-in then ends with a dash.
  const hasColon = /^[^.!?]*:(?:\s|$)/.test(getSpanText(spans));
  const continuation = keepsCase ? spans : lowercaseOpening(voice, spans);
  const candidates = rotatePhrases(voice, table, offset).map((leadIn) => [
    createGeneratedSpan(
      `${hasColon ? leadIn.replace(/:$/, ' —') : leadIn} `,
      spans[0].isLead
    ),
    ...continuation,
  ]);
  return findFitting(candidates, limit) ?? spans;
}

/** Appends the first sentence of `table` that fits `limit`. Other languages get none. */
export function addFollowUp(
  voice: Voice,
  table: string[],
  spans: Span[],
  separator: string,
  limit: TextSize
): Span[] {
  if (!voice.analysis.isEnglish) return spans;
  const candidates = rotatePhrases(voice, table).map((phrase) =>
    joinSpans([spans, [createGeneratedSpan(phrase)]], separator)
  );
  return findFitting(candidates, limit) ?? spans;
}

/** Appends the user's call to action, verbatim, where the result fits `limit`. */
export function addCallToAction(
  voice: Voice,
  spans: Span[],
  limit: TextSize
): Span[] | undefined {
  const callToAction = voice.request.callToAction?.trim();
  if (!callToAction) return undefined;
  return findFitting([joinSpans([spans, [createSourceSpan(callToAction)]], '\n')], limit);
}
