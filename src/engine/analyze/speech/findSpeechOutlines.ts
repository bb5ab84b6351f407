import { normalizeQualities } from '../assessSpeech';
import { findOutlines } from '../outline/findOutlines';
import { getRatio, sumWords, type OutlineSource } from '../outline/segments';
import type { Outline, Unit } from '../types';
import { findExcerpts } from './findExcerpts';

/** A shorter recording has one topic, and is outlined whole. */
const MIN_RECORDING_WORD_COUNT = 450;
/** Most of a recording is unusable, and each excerpt needs a reserve for Expand. */
const WORDS_PER_EXCERPT = 2000;
const INTRODUCTION_UNIT_COUNT = 2;
/** The planners select every sentence of this quality, so an excerpt gets no new gaps. */
const EXCERPT_QUALITY = 0.95;
/** The planners select a sentence of this quality only to expand. */
const RESERVE_QUALITY = 0.36;
const MIN_USABLE_QUALITY = 0.32;
const RESERVE_WORD_COUNT = 400;
const ORDINAL_PATTERNS = ['first|one|1', 'second|two|2', 'third|three|3'].map(
  (ordinal) => new RegExp(`^(?:\\w+ ){0,2}#?(?:${ordinal})(?:ly)?\\b`, 'i')
);

/** True when the speaker numbers points that each stand alone: "The first thing is…". */
function hasEnumeration(units: Unit[]): boolean {
  const leads = units.filter(
    ({ isEnumerated, needsPrevious, quality }) =>
      isEnumerated && !needsPrevious && quality >= MIN_USABLE_QUALITY
  );
  return ORDINAL_PATTERNS.every((pattern) =>
    leads.some(({ text }) => pattern.test(text))
  );
}

/** The sentences of the same speaker among `spareUnits` that are nearest to `excerpt`. */
function findReserve(excerpt: Unit[], spareUnits: Unit[]): Unit[] {
  const { speaker } = excerpt[excerpt.length - 1];
  let wordCount = 0;
  return spareUnits
    .filter((unit) => unit.speaker === speaker)
    .map((unit) => ({
      unit,
      distance: Math.min(...excerpt.map(({ index }) => Math.abs(index - unit.index))),
    }))
    .sort((left, right) => left.distance - right.distance)
    .map(({ unit }) => unit)
    .filter(({ size }) => (wordCount += size.wordCount) <= RESERVE_WORD_COUNT);
}

function createOutline(excerpt: Unit[], reserve: Unit[]): Outline {
  const endingIndex = excerpt[excerpt.length - 1].index;
  const units = [...excerpt.slice(INTRODUCTION_UNIT_COUNT), ...reserve].sort(
    (left, right) => left.index - right.index
  );
  return {
    kind: 'passages',
    isSequential:
      getRatio(excerpt, (unit) => unit.isNarrative || unit.isEnumerated) > 0.3,
    isProcedure: false,
    heading: null,
    introduction: excerpt.slice(0, INTRODUCTION_UNIT_COUNT),
    segments: [{ lead: null, units: units.filter(({ index }) => index < endingIndex) }],
    ending: units.filter(({ index }) => index >= endingIndex),
  };
}

/** One outline per excerpt of a long recording. Sets the qualities of `units` in place. */
export function findSpeechOutlines(source: OutlineSource): Outline[] {
  const { units } = source;
  const wordCount = sumWords(units);
  const isOutlinedWhole = wordCount < MIN_RECORDING_WORD_COUNT || hasEnumeration(units);
  const excerpts = isOutlinedWhole
    ? []
    : findExcerpts(units, Math.ceil(wordCount / WORDS_PER_EXCERPT));
  if (excerpts.length === 0) {
    normalizeQualities(units);
    return findOutlines(source);
  }
  const excerptUnits = new Set(excerpts.flat());
  const spareUnits = units.filter(
    (unit) =>
      unit.kind === 'sentence' &&
      unit.quality >= MIN_USABLE_QUALITY &&
      !excerptUnits.has(unit)
  );
  for (const unit of excerptUnits) unit.quality = Math.max(unit.quality, EXCERPT_QUALITY);
  for (const unit of spareUnits) unit.quality = RESERVE_QUALITY;
  return excerpts.map((excerpt) =>
    createOutline(excerpt, findReserve(excerpt, spareUnits))
  );
}
