import type { Unit } from '../types';

/** A sentence below this quality lowers the score of its stretch. */
const NEUTRAL_QUALITY = 0.78;
/** The opening is the hook of every format, so it outweighs any other sentence. */
const OPENING_WEIGHT = 1.4;
const MAX_HOOK_WORD_COUNT = 18;

function isGeneral({ role, cues }: Unit): boolean {
  return role === 'advice' || role === 'conclusion' || cues.has('generalization');
}

/** What `unit` adds to a stretch. */
export function getMerit(unit: Unit): number {
  return (
    1.4 * (unit.quality - NEUTRAL_QUALITY) +
    0.3 * (unit.centrality - 0.55) +
    (isGeneral(unit) ? 0.06 : 0) -
    (unit.isQuestion ? 0.15 : 0)
  );
}

/** How well `unit` states a topic to a reader who has heard nothing before it. */
export function getOpeningScore(unit: Unit): number {
  const { cues, stems, size } = unit;
  const appeal =
    (unit.namesSubject ? 0.5 : 0) +
    0.6 * unit.centrality +
    (cues.has('generalization') ? 0.2 : 0) +
    (cues.has('problem') ? 0.2 : 0) +
    (unit.isBlockStart ? 0.2 : 0);
  const obscurity =
    2.5 * (1 - unit.quality) +
    1.5 * unit.contextRisk +
    (unit.tokens.some((token) => token.isAnaphor) ? 0.3 : 0) +
    (cues.has('continuation') || unit.isReversal || unit.isEnumerated ? 0.4 : 0) +
    (unit.text === unit.standaloneText ? 0 : 0.3) +
    (unit.isImperative ? 0.3 : 0) +
    (unit.isNarrative ? 0.2 : 0) +
    (unit.tokens[0]?.word === 'the' && !cues.has('generalization') ? 0.2 : 0) +
    0.2 * unit.referenceStems.length +
    0.3 * Math.max(0, 3 - stems.length) +
    0.04 * Math.max(0, size.wordCount - MAX_HOOK_WORD_COUNT);
  return OPENING_WEIGHT * (appeal - obscurity);
}

/** How well `unit` ends a stretch as its takeaway. */
export function getClosingScore(unit: Unit, next: Unit | undefined): number {
  const appeal =
    (isGeneral(unit) ? 0.5 : 0) +
    (unit.role === 'conclusion' ? 0.3 : 0) +
    (unit.namesSubject ? 0.2 : 0) +
    (unit.isBlockEnd ? 0.2 : 0);
  const weakness =
    1.5 * (1 - unit.quality) +
    0.8 * unit.dependency +
    (unit.isNarrative ? 0.3 : 0) +
    (unit.isFragment || unit.isEnumerated ? 0.6 : 0) +
    (next?.isReversal ? 0.3 : 0) +
    0.3 * Math.max(0, 3 - unit.stems.length) +
    0.04 * Math.max(0, unit.size.wordCount - MAX_HOOK_WORD_COUNT);
  return appeal - weakness;
}
