import { endsWithColon } from '../../analyze/leadIns';
import type { Unit } from '../../analyze/types';
import { countWords } from '../../text/countWords';
import { isWithinLimit, type TextSize } from '../../text/textLimit';
import { findOpenings } from '../findFrames';
import { addScore, joinPassages } from '../passages';
import { getFirstUnit, getLastUnit, isRestatement, isStriking } from '../scores';
import { isAvailable, keepsPromise, type Selection } from '../selection';
import type { Passage } from '../types';
import { getSpeakingCost } from './getSpeakingCost';
import { createTitlePassage, splitTitle } from './titles';

const TITLE_SCORES = { remainder: 0, whole: -0.8, afterVagueHook: 1.2 };
const MIN_TITLE_WORD_COUNT = 5;
const MAX_VAGUE_TOPIC_WORD_COUNT = 2;
const SCORES = { tension: 2.2, restatement: -0.6, missingWord: -0.03 };
const MIN_FULL_WORD_COUNT = 9;

function scoreSetup(setup: Passage, hook: Passage | null): number {
  const unit = getFirstUnit(setup);

  return (
    (isStriking(setup) ? SCORES.tension : 0) +
    (hook && isRestatement(unit, getFirstUnit(hook)) ? SCORES.restatement : 0) +
    SCORES.missingWord * Math.max(0, MIN_FULL_WORD_COUNT - setup.size.wordCount) -
    getSpeakingCost(setup)
  );
}

/** The passages of `pool` that can follow `hook` and state the situation, each with its score. */
export function findSetups(
  selection: Selection,
  pool: Unit[],
  hook: Passage | null,
  limit: TextSize
): Passage[] {
  const { analysis } = selection;
  const { titleUnit, topic } = analysis;
  const setups = findOpenings(selection, pool, { limit, isSpoken: true }, hook)
    .filter((setup) => !endsWithColon(getLastUnit(setup)))
    .map((setup) => addScore(setup, scoreSetup(setup, hook)));
  if (!titleUnit) return setups;

  const halves = splitTitle(titleUnit);
  if (halves && hook?.needsNext && getFirstUnit(hook) === titleUnit) {
    const remainder = createTitlePassage(
      analysis,
      titleUnit,
      halves[1],
      TITLE_SCORES.remainder
    );
    const extended = setups.map((setup) => joinPassages(remainder, setup));
    return [remainder, ...extended.filter(({ size }) => isWithinLimit(size, limit))];
  }
  // A title that is too long for the hook may state the subject where no sentence does.
  const isHookVague = hook
    ? getFirstUnit(hook).kind === 'sentence'
    : countWords(topic ?? '') <= MAX_VAGUE_TOPIC_WORD_COUNT;
  const score =
    TITLE_SCORES[isHookVague && titleUnit.quality === 1 ? 'afterVagueHook' : 'whole'];
  const title = createTitlePassage(analysis, titleUnit, titleUnit.text, score);
  const isUsable =
    isAvailable(selection, titleUnit) &&
    keepsPromise(titleUnit, 0) &&
    !analysis.units.some(
      ({ kind, key }) => kind === 'sentence' && key === titleUnit.key
    ) &&
    titleUnit.size.wordCount >= MIN_TITLE_WORD_COUNT &&
    isWithinLimit(title.size, limit);
  return isUsable ? [...setups, title] : setups;
}
