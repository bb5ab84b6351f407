import type { Unit } from '../types';
import { scoreSentences, type ScoredSentence } from './scoreSentences';

/** A sequence of sentences, as a list linked backwards from its last. */
interface Path {
  unit: Unit;
  previous: Path | null;
  opening: Unit;
  wordCount: number;
  score: number;
}

/** A summary needs about six sentences, and is at most half of the full output. */
const UNIT_COUNTS = { min: 8, sufficient: 11, max: 16 };
const SUFFICIENT_WORD_COUNT = 200;
/** The cost of each word and sentence by which a path is short of the sufficient length. */
const SHORTFALL_COSTS = { word: 0.025, unit: 1 };
/** The first sentence is the hook of every format, so it outweighs any other. */
const OPENING_WEIGHT = 1.6;
/** A later take uses another excerpt only if it scores within this margin of the best. */
const MAX_SCORE_GAP = 6;
/** The cost of a sentence that an earlier excerpt has. */
const REUSE_COST = 1;
const TOPIC_CHANGE_COST = 0.9;

/** A further stretch should open on a keyword of the first. */
function getTopicChangeCost({ opening }: Path, { stems }: Unit): number {
  return stems.some((stem) => opening.stems.includes(stem)) ? 0 : TOPIC_CHANGE_COST;
}

/** For each sentence, the best of `paths` that it can follow, extended by it. */
function extendPaths(
  paths: (Path | null)[],
  sentences: ScoredSentence[]
): (Path | null)[] {
  // Each speaker's best path so far, with the cost of ending its stretch there.
  const exits = new Map<string | undefined, { path: Path; score: number }>();
  return sentences.map(
    ({ unit, merit, joinCosts, stretchStartCost, stretchEndCost }, position) => {
      const exit = exits.get(unit.speaker);
      let previous = exit && stretchStartCost < Infinity ? exit.path : null;
      let score =
        previous && exit
          ? exit.score - stretchStartCost - getTopicChangeCost(previous, unit)
          : -Infinity;
      for (let offset = 0; offset < joinCosts.length; offset += 1) {
        const path = paths[position - 1 - offset];
        if (path && path.score - joinCosts[offset] > score) {
          previous = path;
          score = path.score - joinCosts[offset];
        }
      }
      const ownPath = paths[position];
      if (ownPath && ownPath.score - stretchEndCost > (exit?.score ?? -Infinity))
        exits.set(unit.speaker, { path: ownPath, score: ownPath.score - stretchEndCost });
      return (
        previous && {
          unit,
          previous,
          opening: previous.opening,
          wordCount: previous.wordCount + unit.size.wordCount,
          score: score + merit,
        }
      );
    }
  );
}

/** Viterbi search for the best path from an opening to a closing sentence. */
function findBestPath(sentences: ScoredSentence[]): Path | null {
  let paths = sentences.map(({ unit, openingScore }): Path | null => ({
    unit,
    previous: null,
    opening: unit,
    wordCount: unit.size.wordCount,
    score: OPENING_WEIGHT * openingScore,
  }));
  let bestPath: Path | null = null;
  for (let count = 2; count <= UNIT_COUNTS.max; count += 1) {
    paths = extendPaths(paths, sentences);
    if (count < UNIT_COUNTS.min) continue;
    for (let position = 0; position < paths.length; position += 1) {
      const path = paths[position];
      if (!path) continue;
      const shortfall = Math.max(0, SUFFICIENT_WORD_COUNT - path.wordCount);
      const score: number =
        path.score +
        sentences[position].closingScore -
        SHORTFALL_COSTS.word * shortfall -
        SHORTFALL_COSTS.unit * Math.max(0, UNIT_COUNTS.sufficient - count);
      if (score > (bestPath?.score ?? -Infinity)) bestPath = { ...path, score };
    }
  }
  return bestPath;
}

function listUnits({ previous, unit }: Path): Unit[] {
  return previous ? [...listUnits(previous), unit] : [unit];
}

/**
 * Up to `maxCount` excerpts of a recording, best first. An excerpt has one speaker, and consists of
 * one or more stretches: nearly consecutive sentences, of which the first stands alone.
 */
export function findExcerpts(units: Unit[], maxCount: number): Unit[][] {
  const sentences = scoreSentences(units);
  const excerpts: Unit[][] = [];
  let minScore = -Infinity;
  while (excerpts.length < maxCount) {
    const path = findBestPath(sentences);
    if (!path || path.score < minScore) break;
    if (excerpts.length === 0) minScore = path.score - MAX_SCORE_GAP;
    const excerpt = listUnits(path);
    excerpts.push(excerpt);
    for (const sentence of sentences.filter(({ unit }) => excerpt.includes(unit))) {
      sentence.merit -= REUSE_COST;
      sentence.openingScore -= REUSE_COST;
    }
  }
  return excerpts;
}
