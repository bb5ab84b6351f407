import { createWordSet } from '../../sentences/wordLists';
import type { Unit } from '../types';
import { getBoundaryStrength, type Cohesion } from './measureCohesion';

/** A sentence below this quality lowers the score of its excerpt. */
const NEUTRAL_QUALITY = 0.92;
const MAX_HOOK_WORD_COUNT = 20;
const OPENING_SCALE = 1.5;
const CLOSING_SCALE = 1.3;
/** Words that presuppose an earlier statement. */
const PRESUPPOSING_WORDS = createWordSet(`
  also still even another other again same too then either instead though those these more now
  well
`);
/** "the" before one of these words needs no earlier mention. */
const DEFINING_WORDS = createWordSet(
  'best most biggest hardest only worst key main whole world big real basic way'
);

/** A reason, a definition, a contrast or a lesson: what makes a remark worth quoting. */
const INSIGHT_PATTERN =
  /\b(?:because|reasons?|means|misconception|mistakes?|turns out|the (?:real|basic|main|whole|big|key|interesting) \w+|is that|one of the (?:big|most|best|main)\w*|most people|a lot of people|people (?:think|tend|often|underestimate)|instead of|rather than|(?:is|are)(?: not|n['’]t) (?:just|about|an?|the)|you should)\b/i;

function isGeneral({ role, cues }: Unit): boolean {
  return role === 'advice' || role === 'conclusion' || cues.has('generalization');
}

/** "I think" introduces a claim, not an account of the speaker. */
function isPersonal({ isFirstPerson, standaloneText }: Unit): boolean {
  return isFirstPerson && !standaloneText.startsWith('I think');
}

/** The number of words in `unit` that point at something outside it. */
function countOutsideReferences({ tokens }: Unit): number {
  let count = 0;
  tokens.forEach(({ word, classes }, index) => {
    const isPronoun =
      classes.thingPronoun ?? classes.personPronoun ?? classes.demonstrative;
    if (isPronoun) count += index < 8 ? 1 : 0.4;
    else if (PRESUPPOSING_WORDS.has(word)) count += 0.7;
    else if (word === 'the') {
      const isDefined =
        DEFINING_WORDS.has(tokens[index + 1]?.word) ||
        tokens[index + 2]?.word === 'of' ||
        tokens[index + 3]?.word === 'of' ||
        tokens[index + 2]?.word === 'that';
      if (!isDefined) count += 0.5;
    }
  });
  return count;
}

/** The cost of a sentence that is too empty or too long to stand alone. */
function getShapeCost({ stems, size }: Unit): number {
  return (
    0.3 * Math.max(0, 3 - stems.length) +
    0.04 * Math.max(0, size.wordCount - MAX_HOOK_WORD_COUNT)
  );
}

/** Defects that no rule detects are likelier among sentences that have detected ones. */
function getNeighborQuality(units: Unit[], index: number): number {
  const neighbors = units.slice(Math.max(0, index - 2), index + 3);
  return neighbors.reduce((sum, { quality }) => sum + quality, 0) / neighbors.length;
}

/** What `unit` adds to an excerpt. */
export function getMerit(unit: Unit, units: Unit[], cohesion: Cohesion): number {
  const { index, quality, size } = unit;
  const linkCount = cohesion.forwardCounts[index] + cohesion.backwardCounts[index];
  return (
    1.6 * (quality - NEUTRAL_QUALITY) +
    0.4 * (getNeighborQuality(units, index) - 0.6) +
    0.014 * Math.min(size.wordCount, 30) +
    0.25 * (cohesion.prominences[index] - 0.6) +
    0.05 * (Math.min(linkCount, 5) - (unit.needsPrevious ? 1 : 2.5)) +
    (isGeneral(unit) ? 0.08 : 0) +
    (INSIGHT_PATTERN.test(unit.text) ? 0.2 : 0) -
    (isPersonal(unit) ? 0.12 : 0) -
    (unit.isNarrative ? 0.06 : 0) -
    (unit.isQuestion ? 0.2 : 0)
  );
}

/** The cost of selecting `unit` without its predecessor. */
export function getEntryCost(unit: Unit): number {
  if (unit.needsPrevious) return Infinity;
  return (
    0.6 * unit.contextRisk +
    (unit.tokens[0]?.word === 'because' ? 0.4 : 0) +
    0.5 * countOutsideReferences(unit) +
    0.12 * (unit.referenceStems.length + Math.min(unit.nameStems.length, 2)) +
    (unit.isNarrative ? 0.25 : 0) +
    (unit.isReversal || unit.isEnumerated ? 0.4 : 0) +
    (unit.text === unit.standaloneText ? 0 : 0.35) +
    (unit.stems.length < 3 ? 0.3 : 0)
  );
}

/** The cost of selecting `unit` without its successor. */
export function getExitCost(unit: Unit, next: Unit | undefined): number {
  if (unit.needsNext || unit.isQuestion) return Infinity;
  const announcesMore =
    unit.isEnumerated ||
    unit.promisedCount !== null ||
    unit.cues.has('concession') ||
    unit.cues.has('signpost');
  return (
    (announcesMore ? 0.6 : 0) +
    (next?.isReversal ? 0.3 : 0) +
    (next?.needsPrevious ? 0.1 : 0)
  );
}

/** How well `unit` states a topic to a reader who has heard nothing before it. */
export function getOpeningScore(
  unit: Unit,
  entryCost: number,
  cohesion: Cohesion
): number {
  const { cues, tokens, index } = unit;
  const appeal =
    (unit.namesSubject ? 0.25 : 0) +
    0.9 * cohesion.prominences[index] +
    0.11 * Math.min(cohesion.forwardCounts[index], 7) -
    0.08 * cohesion.backwardCounts[index] +
    (cues.has('generalization') || cues.has('problem') ? 0.2 : 0) +
    (tokens[0]?.stem && !unit.isImperative ? 0.15 : 0) +
    (unit.hasNumber ? 0.1 : 0) +
    (INSIGHT_PATTERN.test(unit.text) ? 0.25 : 0) +
    (unit.isBlockStart ? 0.2 : 0);
  const obscurity =
    2 * (1 - unit.quality) +
    1.6 * entryCost +
    (unit.isNarrative || tokens[0]?.classes.secondPerson ? 0.2 : 0) +
    (isPersonal(unit) ? 0.4 : 0) +
    (unit.isImperative ? 0.45 : 0) +
    (tokens[0]?.classes.subordinator ? 0.2 : 0) +
    getShapeCost(unit);
  return OPENING_SCALE * (appeal - obscurity);
}

/** How well `unit` serves as the takeaway. */
export function getClosingScore(
  unit: Unit,
  exitCost: number,
  cohesion: Cohesion
): number {
  const appeal =
    (isGeneral(unit) ? 0.5 : 0) +
    (unit.role === 'conclusion' ? 0.3 : 0) +
    0.2 * Math.min(cohesion.backwardCounts[unit.index], 3) +
    0.3 * getBoundaryStrength(unit.index + 1, cohesion) +
    (unit.isBlockEnd ? 0.3 : 0);
  const weakness =
    2 * (1 - unit.quality) +
    1.5 * exitCost +
    0.5 * unit.dependency +
    (unit.isNarrative ? 0.3 : 0) +
    (isPersonal(unit) ? 0.3 : 0) +
    getShapeCost(unit);
  return CLOSING_SCALE * (appeal - weakness);
}
