import { normalizeQualities } from '../assessSpeech';
import { findOutlines } from '../outline/findOutlines';
import { getRatio, sumWords, type OutlineSource } from '../outline/segments';
import type { Outline, Unit } from '../types';
import { findStretches } from './findStretches';

/** A shorter recording has one topic, and is outlined whole. */
const MIN_RECORDING_WORD_COUNT = 450;
const INTRODUCTION_WORD_COUNT = 40;
/** The planners select every sentence of this quality, so a stretch gets no new gaps. */
const STRETCH_QUALITY = 0.9;
/** The planners select a sentence of this quality only to expand. */
const RESERVE_QUALITY = 0.38;
const ORDINAL_PATTERNS = ['first|one|1', 'second|two|2', 'third|three|3'].map(
  (ordinal) => new RegExp(`^(?:\\w+ ){0,2}#?(?:${ordinal})(?:ly)?\\b`, 'i')
);
const RESERVE_WORD_COUNT = 260;
const MIN_RESERVE_QUALITY = 0.45;

/** True when the speaker numbers points that each stand alone: "The first thing is…". */
function hasEnumeration(units: Unit[]): boolean {
  const leads = units.filter(
    ({ isEnumerated, needsPrevious, quality }) =>
      isEnumerated && !needsPrevious && quality >= MIN_RESERVE_QUALITY
  );
  return ORDINAL_PATTERNS.every((pattern) =>
    leads.some(({ text }) => pattern.test(text))
  );
}

/** The usable sentences of the same speaker that are nearest to `stretch`, in source order. */
function findReserve(stretch: Unit[], spareUnits: Unit[]): Unit[] {
  const { index: endIndex, speaker } = stretch[stretch.length - 1];
  const getDistance = ({ index }: Unit): number =>
    index > endIndex ? index - endIndex : spareUnits.length + endIndex - index;
  let wordCount = 0;
  return spareUnits
    .filter((unit) => unit.speaker === speaker)
    .sort((left, right) => getDistance(left) - getDistance(right))
    .filter(({ size }) => (wordCount += size.wordCount) <= RESERVE_WORD_COUNT)
    .sort((left, right) => left.index - right.index);
}

function createOutline(stretch: Unit[], reserve: Unit[]): Outline {
  let bodyStart = 2;
  while (
    bodyStart < stretch.length / 3 &&
    sumWords(stretch.slice(0, bodyStart)) < INTRODUCTION_WORD_COUNT
  )
    bodyStart += 1;
  return {
    kind: 'passages',
    isSequential:
      getRatio(stretch, (unit) => unit.isNarrative || unit.isEnumerated) > 0.3,
    isProcedure: false,
    heading: null,
    introduction: stretch.slice(0, bodyStart),
    segments: [{ lead: null, units: stretch.slice(bodyStart) }],
    ending: reserve,
  };
}

/** One outline per stretch of a long recording. Sets the qualities of their units in place. */
export function findSpeechOutlines(source: OutlineSource): Outline[] {
  const { units } = source;
  const stretches =
    sumWords(units) < MIN_RECORDING_WORD_COUNT || hasEnumeration(units)
      ? []
      : findStretches(units);
  if (stretches.length === 0) {
    normalizeQualities(units);
    return findOutlines(source);
  }
  const stretchUnits = new Set(stretches.flat());
  const spareUnits = units.filter(
    (unit) =>
      unit.kind === 'sentence' &&
      unit.quality >= MIN_RESERVE_QUALITY &&
      !stretchUnits.has(unit)
  );
  for (const unit of stretchUnits) unit.quality = Math.max(unit.quality, STRETCH_QUALITY);
  for (const unit of spareUnits) unit.quality = RESERVE_QUALITY;
  return stretches.map((stretch) =>
    createOutline(stretch, findReserve(stretch, spareUnits))
  );
}
