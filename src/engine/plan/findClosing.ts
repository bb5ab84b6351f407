import type { Outline, Unit } from '../analyze/types';
import { hasTopicalPoints, isMaxim, isOnSubject, type RankedUnit } from './rankTakeaways';
import type { Selection } from './selection';
import { findPassage } from './selectPassage';
import type { Excerpt, FormatBudget } from './types';

/** The score of the source's last sentence, and its decrease for each one before it. */
const CLOSING_SCORES = { last: 0.78, step: 0.07, name: 0.1, announcement: 0.4 };
const CLOSING_SENTENCE_COUNT = 4;
const MIN_CLOSING_QUALITY = 0.6;
const MIN_GENERAL_QUALITY = 0.9;
const MIN_CLOSING_WORD_COUNT = 5;
const MIN_SECTION_CLOSING_SCORE = 0.75;
const START_BONUSES = { maxim: 0.25, subject: 0.15, listItem: -0.3, lateness: 0.35 };

/** The last section of a roundup or a guide ends on a detail of its own topic. */
function isGeneral({ analysis }: Selection, outline: Outline, unit: Unit): boolean {
  if (!hasTopicalPoints(outline) || outline.ending.length > 0) return true;
  const isSpecific =
    unit.nameStems.length > 0 ||
    unit.hasNumber ||
    unit.isImperative ||
    unit.quality < MIN_GENERAL_QUALITY;
  return (
    !isSpecific || isOnSubject(analysis, unit) || isMaxim(unit) || unit.isFirstPerson
  );
}

/** With no stated lesson, the author's last words close better than a detail or a stock line. */
export function rankClosingSentences(
  selection: Selection,
  outline: Outline
): RankedUnit[] {
  const { kind, segments, ending } = outline;
  if (selection.analysis.isSpeech || (kind === 'list' && ending.length === 0)) return [];
  return [
    ...segments.slice(-CLOSING_SENTENCE_COUNT).flatMap(({ units }) => units),
    ...ending,
  ]
    .filter(
      ({ kind: unitKind, role }) => unitKind === 'sentence' && role !== 'boilerplate'
    )
    .slice(-CLOSING_SENTENCE_COUNT)
    .reverse()
    .map((unit, distance) => ({
      unit,
      score:
        CLOSING_SCORES.last -
        CLOSING_SCORES.step * distance -
        CLOSING_SCORES.name * unit.nameStems.length -
        (unit.cues.has('announcement') ? CLOSING_SCORES.announcement : 0),
    }))
    .filter(
      ({ unit }) =>
        unit.quality >= MIN_CLOSING_QUALITY &&
        unit.size.wordCount >= MIN_CLOSING_WORD_COUNT &&
        isGeneral(selection, outline, unit) &&
        !unit.isListItem &&
        !unit.isFragment &&
        !unit.cues.has('signpost') &&
        !unit.needsNext
    );
}

/** The most general passage of the last headed section, in which an essay concludes. */
export function findSectionClosing(
  selection: Selection,
  outline: Outline,
  budget: FormatBudget
): Excerpt[] {
  const { kind, segments, ending } = outline;
  if (kind !== 'sections') return [];
  const pool = ending.length > 0 ? ending : segments[segments.length - 1].units;
  const passage = findPassage(selection, {
    pool,
    wordCount: budget.takeawayWordCount,
    limit: budget.takeawayLimit,
    getStartBonus: (unit) =>
      (START_BONUSES.lateness * (unit.index - pool[0].index)) / pool.length +
      (isMaxim(unit) ? START_BONUSES.maxim : 0) +
      (isOnSubject(selection.analysis, unit) ? START_BONUSES.subject : 0) +
      (unit.isListItem ? START_BONUSES.listItem : 0),
  });
  if (!passage || passage.score < MIN_SECTION_CLOSING_SCORE) return [];
  return passage.excerpts.some(({ unit }) => isGeneral(selection, outline, unit))
    ? passage.excerpts
    : [];
}
