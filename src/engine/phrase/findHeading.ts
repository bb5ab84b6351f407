import { findKeyPhrase } from '../analyze/findKeyPhrase';
import type { Excerpt, Point } from '../plan/types';
import { capitalize, toHeadline } from '../text/sentenceCase';
import { truncateText } from '../text/textLimit';
import type { SpanOrigin } from '../types';
import { isHeadline } from './phrasePassage';
import type { Voice } from './voice';

export interface HeadedText {
  heading: string;
  origin: SpanOrigin;
  /** The excerpts that remain under the heading. */
  excerpts: Excerpt[];
}

const MAX_LEAD_HEADING_WORD_COUNT = 10;
const MAX_SENTENCE_HEADING_WORD_COUNT = 8;
const MIN_KEY_PHRASE_FREQUENCY = 2;
const FOREIGN_HEADING_LIMIT = { wordCount: 8, characterCount: 120 };

/** Heads a section with its lead, its opening sentence or its key phrase, in that order. */
export function findHeading(
  voice: Voice,
  { lead, support, pool }: Point,
  fallbackHeading: string,
  usedHeadings: Set<string>
): HeadedText {
  const excerpts = lead ? [lead, ...support] : support;
  const [first, ...rest] = excerpts;
  const maxWordCount = lead
    ? MAX_LEAD_HEADING_WORD_COUNT
    : MAX_SENTENCE_HEADING_WORD_COUNT;
  const isBrief =
    first.size.wordCount <= maxWordCount &&
    !first.isRequired &&
    (lead !== null ||
      (first.unit.stems.length >= 2 &&
        !first.unit.needsPrevious &&
        !first.unit.needsNext));
  if (rest.length > 0 && (isHeadline(first) || isBrief)) {
    return { heading: toHeadline(first.text), origin: 'source', excerpts: rest };
  }
  if (!voice.analysis.isEnglish) {
    const [clause] = first.text.split(/[,:;，：；。]/);
    return {
      heading: toHeadline(truncateText(clause || first.text, FOREIGN_HEADING_LIMIT)),
      origin: 'source',
      excerpts,
    };
  }
  const shownStems = new Set(excerpts.flatMap(({ unit }) => unit.stems));
  const phrase = findKeyPhrase(
    pool.map(({ tokens }) => tokens),
    MIN_KEY_PHRASE_FREQUENCY,
    ({ text, stems }) =>
      stems.every((stem) => shownStems.has(stem)) && !usedHeadings.has(capitalize(text))
  );
  return phrase
    ? { heading: capitalize(phrase.text), origin: 'source', excerpts }
    : { heading: fallbackHeading, origin: 'generated', excerpts };
}
