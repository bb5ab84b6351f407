import { createWordSet } from '../../sentences/wordLists';
import type { Unit } from '../types';
import { measureCohesion, type Cohesion } from './measureCohesion';

/** One sentence's terms in the score of a stretch. */
export interface ScoredSentence {
  unit: Unit;
  merit: number;
  /** The cost of following each of the preceding usable sentences, nearest first. */
  joinCosts: number[];
  /** The cost of opening a further stretch with the sentence, and of ending one with it. */
  restartCost: number;
  stretchEndCost: number;
  /** How well the sentence states a topic to a reader who has heard nothing before it. */
  openingScore: number;
  /** How well the sentence serves as the takeaway. */
  closingScore: number;
}

const MIN_QUALITY = 0.36;
const MAX_JOIN_COUNT = 5;
/** A further stretch must open on a main keyword, so that the excerpt keeps one subject. */
const MIN_RESTART_PROMINENCE = 0.6;
const GAP_COSTS = {
  base: 0.08,
  perWord: 0.005,
  prompt: 0.25,
  unlinked: 0.2,
  entryRatio: 0.7,
};
const BOUNDARY_COSTS = { adjacent: 0.5, gap: 1.2 };
const COHESIVE_CROSSING_COUNT = 5;
/** A sentence below this quality lowers the score of its stretch. */
const NEUTRAL_QUALITY = 0.88;
const MAX_HOOK_WORD_COUNT = 20;
const OPENING_SCALE = 1.5;
const CLOSING_SCALE = 1.3;
/** Words that presuppose an earlier statement. */
const PRESUPPOSING_WORDS = createWordSet(`
  also still even another other again same too then either instead though those these more now well
`);
/** "the" before one of these words needs no earlier mention. */
const SUPERLATIVES = createWordSet(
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

function isImpersonalQuestion({
  isQuestion,
  isFirstPerson,
  isSecondPerson,
}: Unit): boolean {
  return isQuestion && !isFirstPerson && !isSecondPerson;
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
        SUPERLATIVES.has(tokens[index + 1]?.word) ||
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

function getMerit(unit: Unit, units: Unit[], cohesion: Cohesion): number {
  const { index, quality, size } = unit;
  const linkCount = cohesion.forwardCounts[index] + cohesion.backwardCounts[index];
  return (
    1.6 * (quality - NEUTRAL_QUALITY) +
    0.4 * (getNeighborQuality(units, index) - 0.6) +
    0.01 * Math.min(size.wordCount, 30) +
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
function getEntryCost(unit: Unit): number {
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
function getExitCost(unit: Unit, next: Unit | undefined): number {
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

/** From 0 to 1: the evidence that a new topic starts at `index`. */
function getBoundaryStrength(index: number, { crossingCounts }: Cohesion): number {
  return Math.max(0, 1 - crossingCounts[index] / COHESIVE_CROSSING_COUNT);
}

function getOpeningScore(unit: Unit, entryCost: number, cohesion: Cohesion): number {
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

function getClosingScore(unit: Unit, exitCost: number, cohesion: Cohesion): number {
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

/** The cost of passing over `unit`, which is higher for what prompts a new topic. */
function getOmissionCost({ size, isQuestion, kind, role }: Unit): number {
  const isPrompt = isQuestion || kind === 'heading' || role === 'boilerplate';
  return GAP_COSTS.perWord * size.wordCount + (isPrompt ? GAP_COSTS.prompt : 0);
}

/** Scores the usable sentences among `units` as parts of a stretch. */
export function scoreSentences(units: Unit[]): ScoredSentence[] {
  const cohesion = measureCohesion(units);
  const sentences = units.filter(
    ({ kind, quality, isRepeated }) =>
      kind === 'sentence' && quality >= MIN_QUALITY && !isRepeated
  );
  const exitCosts = sentences.map((unit) => getExitCost(unit, units[unit.index + 1]));
  return sentences.map((unit, position) => {
    const entryCost = getEntryCost(unit);
    const joinCosts: number[] = [];
    let gapCost = GAP_COSTS.base + GAP_COSTS.entryRatio * entryCost;
    let boundaryStrength = getBoundaryStrength(unit.index, cohesion);
    for (
      let index = unit.index - 1;
      joinCosts.length < Math.min(position, MAX_JOIN_COUNT);
      index -= 1
    ) {
      const other = units[index];
      const otherPosition = position - 1 - joinCosts.length;
      if (other === sentences[otherPosition]) {
        const isAdjacent = index === unit.index - 1;
        const joinCost = isAdjacent
          ? (unit.needsPrevious ? 0 : BOUNDARY_COSTS.adjacent * boundaryStrength) +
            (unit.isQuestion ? GAP_COSTS.prompt : 0)
          : gapCost +
            exitCosts[otherPosition] +
            BOUNDARY_COSTS.gap * boundaryStrength +
            (unit.stems.some((stem) => other.stems.includes(stem))
              ? 0
              : GAP_COSTS.unlinked);
        // Only a question that opens the stretch may be the other speaker's.
        const isSameVoice =
          other.speaker === unit.speaker || (isAdjacent && isImpersonalQuestion(other));
        joinCosts.push(isSameVoice ? joinCost : Infinity);
      }
      gapCost += getOmissionCost(other);
      boundaryStrength = Math.max(boundaryStrength, getBoundaryStrength(index, cohesion));
    }
    const openingScore = getOpeningScore(unit, entryCost, cohesion);
    const closingScore = getClosingScore(unit, exitCosts[position], cohesion);
    return {
      unit,
      restartCost:
        cohesion.prominences[unit.index] < MIN_RESTART_PROMINENCE
          ? Infinity
          : Math.max(0.6, 1.9 - 0.6 * openingScore),
      stretchEndCost: exitCosts[position] + Math.max(0, -0.25 * closingScore),
      merit: getMerit(unit, units, cohesion),
      joinCosts,
      openingScore,
      closingScore,
    };
  });
}
