import { removeAdvertisements } from './speech/removeAdvertisements';
import type { Unit } from './types';

export { getFluency } from './speech/getFluency';

const HOUSEKEEPING_DISTANCE = 3;
const MIN_RECORDING_UNIT_COUNT = 40;
const MIN_CLAIM_STEM_COUNT = 5;
const LATE_PRONOUN_INDEX = 6;
const WEAK_DEPENDENCY = 0.4;
const MIN_MEDIAN_QUALITY = 0.62;
const MAIN_SPEAKER_RATIO = 0.55;

/** The sentences around a greeting or a promotion are usually part of it. */
function demoteHousekeeping(units: Unit[]): void {
  for (const { role, index, blockIndex } of units) {
    if (role !== 'boilerplate' || units.length < MIN_RECORDING_UNIT_COUNT) continue;
    const start = Math.max(0, index - HOUSEKEEPING_DISTANCE);
    for (const unit of units.slice(start, index + HOUSEKEEPING_DISTANCE + 1))
      unit.quality *= unit.blockIndex === blockIndex ? 0.7 : 0.85;
  }
}

/** A speaker uses pronouns loosely, so one that follows the sentence's own subject is only a risk. */
function relaxDependencies(units: Unit[]): void {
  for (const unit of units) {
    const { needsPrevious, dependency, cues, tokens, stems, index } = unit;
    if (
      !needsPrevious ||
      dependency < 1 ||
      cues.has('backReference') ||
      stems.length < MIN_CLAIM_STEM_COUNT
    )
      continue;
    const pronounIndex = tokens.findIndex(
      ({ isAnaphor, word }) => isAnaphor && word !== 'that'
    );
    if (
      pronounIndex >= LATE_PRONOUN_INDEX &&
      !units[index - 1].needsNext &&
      !tokens.some(({ classes }) => classes.personPronoun)
    )
      Object.assign(unit, { needsPrevious: false, dependency: WEAK_DEPENDENCY });
  }
}

/** An output has one voice, so the main speaker's sentences are preferred. */
function favorMainSpeaker(units: Unit[]): void {
  const wordCounts = new Map<string | undefined, number>();
  let totalWordCount = 0;
  for (const { speaker, size } of units) {
    wordCounts.set(speaker, (wordCounts.get(speaker) ?? 0) + size.wordCount);
    totalWordCount += size.wordCount;
  }
  const mainSpeaker = [...wordCounts].find(
    ([, wordCount]) => wordCount > totalWordCount * MAIN_SPEAKER_RATIO
  );
  if (!mainSpeaker) return;
  for (const unit of units) if (unit.speaker !== mainSpeaker[0]) unit.quality *= 0.7;
}

/** Lifts the qualities of a rambling recording, so that its better sentences are still usable. */
export function normalizeQualities(units: Unit[]): void {
  const qualities = units
    .map(({ quality }) => quality)
    .filter((quality) => quality > 0)
    .sort((left, right) => left - right);
  const median = qualities[Math.floor(qualities.length / 2)];
  if (qualities.length === 0 || median >= MIN_MEDIAN_QUALITY) return;
  const exponent = Math.log(MIN_MEDIAN_QUALITY) / Math.log(median);
  for (const unit of units) unit.quality **= exponent;
}

/** Adjusts, in place, the qualities and dependencies of a recording's units. */
export function assessSpeech(units: Unit[]): void {
  removeAdvertisements(units);
  favorMainSpeaker(units);
  demoteHousekeeping(units);
  relaxDependencies(units);
}
