import type { Block } from '../parse/types';
import { WEAK_DEPENDENCY } from './grammar';
import { LAST_RESORT_QUALITY } from './quality';
import { isGarbled } from './speech/isGarbled';
import { removeAdvertisements } from './speech/removeAdvertisements';
import { isRestart } from './speech/sentenceDefects';
import type { Unit } from './types';

const MIN_CLAIM_STEM_COUNT = 5;
const LATE_PRONOUN_INDEX = 6;
/** The range of `Block.boundaryConfidences` over which quality rises from a last resort to 1. */
const CONFIDENCE_RANGE = { min: 0.15, max: 0.8 };
/** Over half of the longer spoken sentences are model-labelled as needing rewording. */
const MAX_FLUENT_WORD_COUNT = 34;
/** A shorter recording has no sentences to spare. */
const MIN_SELECTIVE_UNIT_COUNT = 20;

/** Lowers the quality of each sentence whose inferred breaks may be wrong. */
function demoteUncertainSentences(units: Unit[], blocks: Block[]): void {
  const { min, max } = CONFIDENCE_RANGE;
  for (const unit of units) {
    const confidence = blocks[unit.blockIndex].boundaryConfidences?.get(unit.text);
    if (confidence === undefined) continue;
    const ratio = Math.max(0, (confidence - min) / (max - min));
    unit.quality = Math.min(
      unit.quality,
      LAST_RESORT_QUALITY + ratio * (1 - LAST_RESORT_QUALITY)
    );
  }
}

function demoteGarbledSentences(units: Unit[]): void {
  for (const unit of units)
    if (
      unit.quality > LAST_RESORT_QUALITY &&
      (unit.size.wordCount > MAX_FLUENT_WORD_COUNT || isGarbled(unit))
    )
      unit.quality = LAST_RESORT_QUALITY;
}

/** Sets each unit's `restartCount`, and makes a unit with a restart a last resort. */
function demoteRestarts(units: Unit[]): void {
  for (const unit of units) {
    const { tokens } = unit;
    unit.restartCount = tokens.filter((_, index) => isRestart(tokens, index)).length;
    if (unit.restartCount > 0) unit.quality = Math.min(unit.quality, LAST_RESORT_QUALITY);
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

/** Adjusts, in place, the qualities and dependencies of a recording's units. */
export function assessSpeech(units: Unit[], blocks: Block[], isEnglish: boolean): void {
  removeAdvertisements(units);
  if (units.length >= MIN_SELECTIVE_UNIT_COUNT) {
    demoteUncertainSentences(units, blocks);
    if (isEnglish) demoteGarbledSentences(units);
  }
  demoteRestarts(units);
  relaxDependencies(units);
}
