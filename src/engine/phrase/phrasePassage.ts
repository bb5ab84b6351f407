import type { Excerpt, Point } from '../plan/types';
import { hasCjk } from '../text/countWords';
import { isTerminated, terminate, trimSeparator } from '../text/sentenceCase';
import { fitsLimit } from '../text/textLimit';
import type { Format, Span } from '../types';
import { rewriteText } from './rewriteText';
import { createSourceSpan, getSpanText, markLead } from './spans';
import type { Voice } from './voice';

/** `lines`: list items one to a line. `inline`: one line. `paragraphs`: a gap in the source starts a line. */
export type Layout = 'lines' | 'inline' | 'paragraphs';

const MAX_LEAD_WORD_COUNT = 20;
/** What each format's hard limit counts. */
const LIMIT_UNITS: Record<Format, 'words' | 'characters' | null> = {
  video_script: 'words',
  pro_post: 'characters',
  thread: 'characters',
  carousel: 'words',
  newsletter: null,
  blog_outline: null,
};

export function isHeadline({ unit }: Excerpt): boolean {
  return unit.kind !== 'sentence';
}

export function phraseText(voice: Voice, excerpt: Excerpt, text: string): Span[] {
  const { format, operation, tone } = voice.request;
  const isRewritten =
    operation === 'rewrite' &&
    voice.analysis.isEnglish &&
    !excerpt.isRequired &&
    !isHeadline(excerpt);
  if (!isRewritten) return [createSourceSpan(text)];
  const spans = rewriteText(text, tone);
  // The plan has filled the format's limit, so a substitution may not outgrow its sentence.
  const limitUnit = LIMIT_UNITS[format];
  const limit = {
    wordCount: limitUnit === 'words' ? excerpt.size.wordCount : Infinity,
    characterCount:
      limitUnit === 'characters' ? excerpt.size.characterCount + 2 : Infinity,
  };
  return fitsLimit(getSpanText(spans), limit) ? spans : [createSourceSpan(text)];
}

/** The text of `excerpt` with final punctuation. A chunk of a split sentence gets none. */
function getSentenceText(
  { text, unit, isClipped }: Excerpt,
  next: Excerpt | undefined
): string {
  if (isClipped && !isTerminated(text) && unit.kind === 'sentence') return text;
  if (unit.kind === 'label' && next && !isTerminated(text)) return `${text}:`;
  if (!next && /[:：]$/.test(text)) return terminate(trimSeparator(text) || text);
  return terminate(text.replace(/[,;] (?:and|or)$/, ''));
}

function getSeparator(previous: Excerpt, current: Excerpt, layout: Layout): string {
  const startsItem =
    current.unit.isListItem && current.unit.blockIndex !== previous.unit.blockIndex;
  const leavesItem = previous.unit.isListItem && !current.unit.isListItem;
  const startsParagraph =
    layout === 'paragraphs' &&
    current.unit.blockIndex !== previous.unit.blockIndex &&
    !previous.unit.needsNext;
  if (layout !== 'inline' && (startsItem || leavesItem || startsParagraph)) return '\n';
  return hasCjk(previous.text.slice(-2)) ? '' : ' ';
}

/** Joins `excerpts` as sentences. The first `leadCount` of them are marked as the lead. */
export function phrasePassage(
  voice: Voice,
  excerpts: Excerpt[],
  layout: Layout,
  leadCount = 0
): Span[] {
  return excerpts.flatMap((excerpt, index) => {
    const spans = phraseText(
      voice,
      excerpt,
      getSentenceText(excerpt, excerpts[index + 1])
    );
    return [
      ...(index > 0
        ? [createSourceSpan(getSeparator(excerpts[index - 1], excerpt, layout))]
        : []),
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
    first.size.wordCount > MAX_LEAD_WORD_COUNT ||
    (first.unit.needsNext && first.unit.kind === 'sentence' && !first.text.endsWith(':'))
  ) {
    return { lead, support };
  }
  return { lead: first, support: support.slice(1) };
}
