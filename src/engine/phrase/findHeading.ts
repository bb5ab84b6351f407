import { closeLeadIn, endsWithColon } from '../analyze/leadIns';
import { findKeyPhrase } from '../analyze/findKeyPhrase';
import {
  CONCLUSION_HEADING_PATTERN,
  POSSESSIVE_PATTERN,
  STRUCTURAL_HEADING_PATTERN,
} from '../analyze/lexicon/patterns';
import { getRatio } from '../analyze/outline/segments';
import { hasSharedStem } from '../analyze/sharedStems';
import type { SourceAnalysis, Unit } from '../analyze/types';
import type { Token } from '../analyze/vocabulary';
import { getPlanExcerpts, getPointExcerpts } from '../plan/excerpts';
import { canBeHeading } from '../plan/packPoints';
import type { Excerpt, Plan, Point } from '../plan/types';
import { capitalize, toHeadline } from '../text/sentenceCase';
import { truncateText } from '../text/textLimit';
import type { SpanOrigin } from '../types';
import { isHeadline } from './phrasePassage';
import type { Voice } from './voice';

interface HeadedText {
  heading: string;
  origin: SpanOrigin;
  /** The excerpts that remain under the heading. */
  excerpts: Excerpt[];
}

const MAX_LEAD_WORD_COUNT = 12;
const MAX_HEADING_DISTANCE = 5;
/** How often a phrase must occur in a section to head it. */
const MIN_PHRASE_FREQUENCY = 3;
/** A key phrase or a kind of content must show within this many sentences of its heading. */
const OPENING_UNIT_COUNT = 2;
/** The least share of a section's sentences that have a keyword of the sentence that heads it. */
const MIN_TOPIC_RATIO = 0.15;
const KEYWORD_LIMIT = { wordCount: 4, characterCount: 40 };

/** Headings that describe a section in which at least `minRatio` of the sentences match. */
const CONTENT_HEADINGS: {
  matches: (unit: Unit) => boolean;
  minRatio: number;
  headings: string[];
}[] = [
  {
    matches: (unit) => unit.isNarrative,
    minRatio: 0.65,
    headings: ['What happened', 'What came next', 'How it played out', 'After that'],
  },
  {
    matches: (unit) => unit.role === 'advice',
    minRatio: 0.5,
    headings: ['What to do', 'Putting it into practice'],
  },
];

/** The keys of the units that no heading may repeat. */
export function getShownKeys(plan: Plan, { excludedKeys }: Voice): Set<string> {
  return new Set([...excludedKeys, ...getPlanExcerpts(plan).map(({ unit }) => unit.key)]);
}

export function isHeadingFree(unit: Unit, shownKeys: Set<string>): boolean {
  return unit.quality > 0 && unit.promisedCount === null && !shownKeys.has(unit.key);
}

/** True when the excerpt is a short general statement that opens a paragraph, and `rest` keeps to its subject. */
export function isTopicSentence({ unit, text }: Excerpt, rest: Excerpt[]): boolean {
  return (
    canBeHeading(unit) &&
    text === unit.standaloneText &&
    unit.isBlockStart &&
    !unit.isNarrative &&
    !unit.isFirstPerson &&
    getRatio(rest, (other) => hasSharedStem(other.unit, unit)) >= MIN_TOPIC_RATIO
  );
}

function findPhraseHeading(
  units: Unit[],
  usedHeadings: Set<string>,
  { topic, titleUnit }: SourceAnalysis
): string | undefined {
  const phrase = findKeyPhrase(
    units.map(({ tokens }) => tokens),
    MIN_PHRASE_FREQUENCY,
    (candidate) =>
      !POSSESSIVE_PATTERN.test(candidate.text) &&
      candidate.text !== topic &&
      units
        .slice(0, OPENING_UNIT_COUNT)
        .some(({ stems }) => candidate.stems.every((stem) => stems.includes(stem))) &&
      !candidate.stems.every((stem) => titleUnit?.stems.includes(stem)) &&
      !usedHeadings.has(capitalize(candidate.text))
  );
  return phrase && capitalize(phrase.text);
}

/** The author's heading above most of `units`, unless it only names a part of the document. */
function findSourceHeading(
  { analysis }: Voice,
  units: Unit[],
  shownKeys: Set<string>
): Unit | undefined {
  const heading: Unit | undefined =
    analysis.units[units[(units.length - 1) >> 1].headingIndex];
  // A heading may not describe a sentence from deep in its section.
  const isUsable =
    heading !== undefined &&
    units.some(
      ({ index }) =>
        index > heading.index && index <= heading.index + MAX_HEADING_DISTANCE
    ) &&
    isHeadingFree(heading, shownKeys) &&
    !STRUCTURAL_HEADING_PATTERN.test(heading.text) &&
    !CONCLUSION_HEADING_PATTERN.test(heading.text);
  return isUsable ? heading : undefined;
}

/** The section's most frequent keyword, for a language that has no generic headings. */
function findKeywordHeading(units: Unit[], usedHeadings: Set<string>): string {
  const keywords = units.flatMap(({ tokens }) =>
    tokens.filter(
      ({ stem, text }) => stem !== null && !usedHeadings.has(capitalize(text))
    )
  );
  const counts = new Map<string | null, number>();
  for (const { stem } of keywords) counts.set(stem, (counts.get(stem) ?? 0) + 1);
  const getWeight = ({ stem, text }: Token): number =>
    (counts.get(stem) ?? 0) * Math.min(text.length, 8);
  const [keyword] = keywords.sort((left, right) => getWeight(right) - getWeight(left));
  return capitalize(truncateText(keyword?.text ?? units[0].text, KEYWORD_LIMIT));
}

/** Heads a section with its lead, the author's heading, its topic sentence, its key phrase or its kind of content. */
export function findHeading(
  voice: Voice,
  point: Point,
  usedHeadings: Set<string>,
  shownKeys: Set<string>
): HeadedText {
  const excerpts = getPointExcerpts(point);
  const [first, ...rest] = excerpts;
  const units = excerpts.map(({ unit }) => unit);
  const sourceHeading = point.lead
    ? undefined
    : findSourceHeading(voice, units, shownKeys);
  if (sourceHeading && !usedHeadings.has(sourceHeading.text))
    return { heading: sourceHeading.text, origin: 'source', excerpts };
  const isBrief =
    point.lead ||
    (endsWithColon(first.unit) && rest[0]?.unit.isListItem && closeLeadIn(first.text))
      ? first.size.wordCount <= MAX_LEAD_WORD_COUNT
      : isTopicSentence(first, rest);
  if (
    rest.length > 0 &&
    !first.isRequired &&
    ((point.lead && isHeadline(first)) || isBrief)
  ) {
    return { heading: toHeadline(first.text), origin: 'source', excerpts: rest };
  }

  if (!voice.analysis.isEnglish)
    return {
      heading: findKeywordHeading(units, usedHeadings),
      origin: 'source',
      excerpts,
    };

  const phraseHeading = findPhraseHeading(units, usedHeadings, voice.analysis);
  if (phraseHeading) return { heading: phraseHeading, origin: 'source', excerpts };

  const toneHeadings = voice.phrases.headings.points;
  const headings = CONTENT_HEADINGS.flatMap((entry) =>
    getRatio(units, entry.matches) >= entry.minRatio &&
    units.slice(0, OPENING_UNIT_COUNT).some(entry.matches)
      ? entry.headings
      : []
  );
  const heading = [...headings, ...toneHeadings].find(
    (candidate) =>
      ![...usedHeadings].some((used) => used.toLowerCase() === candidate.toLowerCase())
  );
  return { heading: heading ?? toneHeadings[0], origin: 'generated', excerpts };
}
