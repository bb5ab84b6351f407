import { WEAK_DEPENDENCY } from './grammar';
import { removeAdvertisements } from './speech/removeAdvertisements';
import { isRestart } from './speech/sentenceDefects';
import type { Unit } from './types';

const MIN_CLAIM_STEM_COUNT = 5;
const LATE_PRONOUN_INDEX = 6;
/** Below the quality that a plan requires, so that the sentence is only a last resort. */
const RESTART_QUALITY = 0.3;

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
export function assessSpeech(units: Unit[]): void {
  removeAdvertisements(units);
  for (const unit of units)
    if (unit.tokens.some((_, index) => isRestart(unit.tokens, index)))
      unit.quality = Math.min(unit.quality, RESTART_QUALITY);
  relaxDependencies(units);
}
