import type { SourceAnalysis, Unit } from '../analyze/types';
import type { Excerpt, Point } from '../plan/types';
import { hasCjk } from '../text/countWords';
import {
  endsWithEllipsis,
  isTerminated,
  terminate,
  trimSeparator,
} from '../text/sentenceCase';
import { NO_LIMIT, type TextSize } from '../text/textLimit';
import type { Span } from '../types';
import { phraseSeries } from './phraseSeries';
import { rewriteText } from './rewriteText';
import { createGeneratedSpan, createSourceSpan, markLead } from './spans';
import { findFitting, type Voice } from './voice';

/** `lines`: list items one to a line. `inline`: one line. `paragraphs`: a gap in the source starts a line. */
export type Layout = 'lines' | 'inline' | 'paragraphs';

const BULLET = '- ';
const MAX_LEAD_WORD_COUNT = 20;
/** The share by which a sentence of a professional post may grow within the post's limit. */
const PRO_POST_GROWTH_RATE = 0.05;

const QUOTED_SENTENCE_PATTERN = /^“[^“”]+[.?!]”$/;
const DOUBLE_QUOTE_PATTERN = /["“”]/g;

export function isHeadline({ unit }: Excerpt): boolean {
  return unit.kind !== 'sentence';
}

/** True when `unit` is in a block quotation, or its paragraph has an open one. */
function isInsideQuotation({ units }: SourceAnalysis, unit: Unit): boolean {
  if (unit.isQuoted) return true;
  let markCount = 0;
  for (
    let index = unit.index - 1;
    units[index]?.blockIndex === unit.blockIndex;
    index--
  ) {
    markCount += units[index].text.match(DOUBLE_QUOTE_PATTERN)?.length ?? 0;
  }
  return markCount % 2 === 1;
}

/** How much Rewrite may lengthen `text`, given that the plan has filled the format's limit. */
function getMaxGrowth(
  { request: { format }, hasSpareLength }: Voice,
  text: string
): TextSize {
  if (format === 'pro_post')
    return { ...NO_LIMIT, characterCount: text.length * PRO_POST_GROWTH_RATE };
  if (hasSpareLength || format === 'newsletter' || format === 'blog_outline')
    return NO_LIMIT;
  return format === 'thread'
    ? { ...NO_LIMIT, characterCount: 0 }
    : { ...NO_LIMIT, wordCount: 0 };
}

export function phraseText(voice: Voice, excerpt: Excerpt, text: string): Span[] {
  const { operation, tone } = voice.request;
  const isRewritten =
    operation === 'rewrite' &&
    voice.analysis.isEnglish &&
    !excerpt.isRequired &&
    !isHeadline(excerpt) &&
    !endsWithEllipsis(text) &&
    !isInsideQuotation(voice.analysis, excerpt.unit);
  return isRewritten
    ? rewriteText(text, tone, getMaxGrowth(voice, text))
    : [createSourceSpan(text)];
}

/** The result of `phrase` with substitutions of any length, if that fits `limit`. */
export function phraseWithinLimit(
  voice: Voice,
  limit: TextSize,
  phrase: (voice: Voice) => Span[]
): Span[] {
  if (voice.request.operation !== 'rewrite') return phrase(voice);
  return (
    findFitting([phrase({ ...voice, hasSpareLength: true })], limit) ?? phrase(voice)
  );
}

/** True when `next` completes `excerpt`, as a sentence does its label and an item its lead-in. */
function isLeadIn({ text, unit, listRole }: Excerpt, next: Excerpt): boolean {
  if (listRole === 'head')
    return (
      next.listRole === 'detail' &&
      (unit.kind === 'label' || unit.isFragment) &&
      !`${text} ${next.text}`.includes(': ')
    );
  return (
    unit.kind === 'label' ||
    (next.unit.parent === unit && (unit.needsNext || next.listRole === 'head'))
  );
}

/** The text of `excerpt` with final punctuation. A chunk of a split sentence gets none. */
function getSentenceText(excerpt: Excerpt, next: Excerpt | undefined): string {
  const { text, unit, isClipped } = excerpt;
  if (isClipped && !isTerminated(text) && unit.kind === 'sentence') return text;
  if (next && isLeadIn(excerpt, next) && !isTerminated(text))
    return `${trimSeparator(text)}:`;
  if (!next && /[:：]$/.test(text)) return terminate(trimSeparator(text) || text);
  return terminate(text.replace(/[,;] (?:and|or)$/, ''));
}

function getSeparator(previous: Excerpt, current: Excerpt, layout: Layout): string {
  const startsItem =
    current.listRole === 'head' ||
    (current.unit.isListItem && current.unit.blockIndex !== previous.unit.blockIndex);
  const leavesItem = previous.unit.isListItem && !current.unit.isListItem;
  const startsParagraph =
    layout === 'paragraphs' &&
    current.unit.blockIndex !== previous.unit.blockIndex &&
    !previous.unit.needsNext;
  const startsLine =
    current.listRole !== 'detail' && (startsItem || leavesItem || startsParagraph);
  if (layout !== 'inline' && startsLine) return '\n';
  return hasCjk(previous.text.slice(-2)) ? '' : ' ';
}

/** True for consecutive sentences of one block quotation, which share one pair of quotation marks. */
function continuesQuotation(first?: Excerpt, second?: Excerpt): boolean {
  return (
    first?.unit.isQuoted === true &&
    second?.unit.index === first.unit.index + 1 &&
    !second.unit.isBlockStart &&
    QUOTED_SENTENCE_PATTERN.test(first.text) &&
    QUOTED_SENTENCE_PATTERN.test(second.text)
  );
}

function isBulleted({ unit, listRole }: Excerpt): boolean {
  return listRole ? listRole === 'head' : unit.parent !== null && unit.isBlockStart;
}

/** Joins `excerpts` as sentences. The first `leadCount` of them are marked as the lead. */
export function phrasePassage(
  voice: Voice,
  excerpts: Excerpt[],
  layout: Layout,
  leadCount = 0
): Span[] {
  // In a carousel, a bullet would count as a word.
  const hasBullets =
    layout !== 'inline' &&
    voice.request.format !== 'carousel' &&
    excerpts.slice(1).some(isBulleted);
  const seriesTexts = phraseSeries(voice.analysis, excerpts, layout === 'inline');
  return excerpts.flatMap((excerpt, index) => {
    const next: Excerpt | undefined = excerpts[index + 1];
    let text = seriesTexts.get(excerpt) ?? getSentenceText(excerpt, next);
    if (continuesQuotation(excerpts[index - 1], excerpt)) text = text.slice(1);
    if (continuesQuotation(excerpt, next)) text = text.slice(0, -1);
    const spans = phraseText(voice, excerpt, text);
    return [
      ...(index > 0
        ? [createSourceSpan(getSeparator(excerpts[index - 1], excerpt, layout))]
        : []),
      ...(hasBullets && isBulleted(excerpt) ? [createGeneratedSpan(BULLET)] : []),
      ...(index < leadCount ? markLead(spans) : spans),
    ];
  });
}

/** The point's lead, which is its first sentence when the author gave it none. */
export function splitPoint({ lead, support }: Point): {
  lead: Excerpt | null;
  support: Excerpt[];
} {
  const [first] = support;
  if (
    lead ||
    (isBulleted(first) && support.slice(1).some(isBulleted)) ||
    first.size.wordCount > MAX_LEAD_WORD_COUNT ||
    (first.unit.needsNext && first.unit.kind === 'sentence' && !first.text.endsWith(':'))
  ) {
    return { lead, support };
  }
  return { lead: first, support: support.slice(1) };
}
