import type { Unit } from '../types';
import { getBoundaryStrength, measureCohesion, type Cohesion } from './measureCohesion';
import {
  getClosingScore,
  getEntryCost,
  getExitCost,
  getMerit,
  getOpeningScore,
} from './scoreTerms';

/** One sentence's terms in the score of an excerpt. */
export interface ScoredSentence {
  unit: Unit;
  merit: number;
  /** The cost of following each of the preceding usable sentences, nearest first. */
  joinCosts: number[];
  /** The cost of opening a further stretch with the sentence. */
  stretchStartCost: number;
  /** The cost of ending a stretch with the sentence, when another stretch follows. */
  stretchEndCost: number;
  openingScore: number;
  closingScore: number;
}

const MIN_QUALITY = 0.36;
const MAX_JOIN_COUNT = 5;
/** A further stretch must open on a main keyword, so that the excerpt keeps one subject. */
const MIN_START_PROMINENCE = 0.6;
const START_COSTS = { min: 0.35, base: 1.5, openingRatio: 0.6 };
const END_COST_RATIO = 0.25;
const GAP_COSTS = {
  base: 0.08,
  perWord: 0.005,
  prompt: 0.25,
  unlinked: 0.2,
  entryRatio: 0.7,
};
const BOUNDARY_COSTS = { adjacent: 0.5, gap: 1.2 };

/** A question with no "I" or "you" that the other speaker answers. It can only open an excerpt. */
function isInterviewQuestion(unit: Unit, units: Unit[]): boolean {
  return (
    unit.isQuestion &&
    !unit.isFirstPerson &&
    !unit.isSecondPerson &&
    units[unit.index + 1]?.speaker !== unit.speaker
  );
}

/** The cost of omitting the units between `previous` and `unit`. */
function getGapCost(
  previous: Unit,
  unit: Unit,
  units: Unit[],
  cohesion: Cohesion
): number {
  const isLinked = unit.stems.some((stem) => previous.stems.includes(stem));
  let cost = GAP_COSTS.base + (isLinked ? 0 : GAP_COSTS.unlinked);
  let boundaryStrength = getBoundaryStrength(unit.index, cohesion);
  for (let index = previous.index + 1; index < unit.index; index += 1) {
    const { size, isQuestion, kind, role } = units[index];
    const promptsTopic = isQuestion || kind === 'heading' || role === 'boilerplate';
    cost += GAP_COSTS.perWord * size.wordCount + (promptsTopic ? GAP_COSTS.prompt : 0);
    boundaryStrength = Math.max(boundaryStrength, getBoundaryStrength(index, cohesion));
  }
  return cost + BOUNDARY_COSTS.gap * boundaryStrength;
}

/** The cost of continuing to `unit` from the sentence directly before it. */
function getAdjacentCost(unit: Unit, cohesion: Cohesion): number {
  return (
    (unit.needsPrevious
      ? 0
      : BOUNDARY_COSTS.adjacent * getBoundaryStrength(unit.index, cohesion)) +
    (unit.isQuestion ? GAP_COSTS.prompt : 0)
  );
}

/** Scores the usable sentences among `units` as parts of an excerpt. */
export function scoreSentences(units: Unit[]): ScoredSentence[] {
  const cohesion = measureCohesion(units);
  const sentences = units.filter(
    ({ kind, quality, isRepeated }) =>
      kind === 'sentence' && quality >= MIN_QUALITY && !isRepeated
  );
  const exitCosts = sentences.map((unit) => getExitCost(unit, units[unit.index + 1]));
  return sentences.map((unit, position) => {
    const entryCost = getEntryCost(unit);
    const getJoinCost = (previous: Unit, offset: number): number => {
      if (previous.index === unit.index - 1) {
        const isAllowed =
          previous.speaker === unit.speaker || isInterviewQuestion(previous, units);
        return isAllowed ? getAdjacentCost(unit, cohesion) : Infinity;
      }
      const cutCost = exitCosts[position - 1 - offset] + GAP_COSTS.entryRatio * entryCost;
      return cutCost === Infinity || previous.speaker !== unit.speaker
        ? Infinity
        : cutCost + getGapCost(previous, unit, units, cohesion);
    };
    const canFollow = !isInterviewQuestion(unit, units);
    const predecessors = canFollow
      ? sentences.slice(Math.max(0, position - MAX_JOIN_COUNT), position).reverse()
      : [];
    const openingScore = getOpeningScore(unit, entryCost, cohesion);
    const closingScore = getClosingScore(unit, exitCosts[position], cohesion);
    return {
      unit,
      merit: getMerit(unit, units, cohesion),
      joinCosts: predecessors.map(getJoinCost),
      stretchStartCost:
        canFollow && cohesion.prominences[unit.index] >= MIN_START_PROMINENCE
          ? Math.max(
              START_COSTS.min,
              START_COSTS.base - START_COSTS.openingRatio * openingScore
            )
          : Infinity,
      stretchEndCost: exitCosts[position] + END_COST_RATIO * Math.max(0, -closingScore),
      openingScore,
      closingScore,
    };
  });
}
