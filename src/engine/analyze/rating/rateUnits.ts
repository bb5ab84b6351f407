import type { UnitList } from '../types';
import { listContextSignals } from './contextSignals';
import SPEECH_WEIGHTS from './speechWeights.json';
import type { Ratings, WeightTable } from './types';
import { listWordingSignals } from './wordingSignals';
import WRITTEN_WEIGHTS from './writtenWeights.json';

export const NO_RATINGS: Ratings = computeRatings([], new Map());

const createWeightMap = (table: WeightTable): Map<string, number[]> =>
  new Map(Object.entries(table));
const WEIGHTS = {
  written: createWeightMap(WRITTEN_WEIGHTS),
  speech: createWeightMap(SPEECH_WEIGHTS),
};

function toProbability(hundredths: number): number {
  return 1 / (1 + Math.exp(-hundredths / 100));
}

/** The sums are unrolled because an inner loop doubles the time of this stage. */
function computeRatings(signals: string[], weights: Map<string, number[]>): Ratings {
  let flaw = 0,
    importance = 0,
    context = 0,
    distantContext = 0,
    sequel = 0,
    hook = 0,
    opening = 0,
    closing = 0,
    lead = 0;
  for (const signal of signals) {
    const row = weights.get(signal);
    if (!row) continue;
    flaw += row[0];
    importance += row[1];
    context += row[2];
    distantContext += row[3];
    sequel += row[4];
    hook += row[5];
    opening += row[6];
    closing += row[7];
    lead += row[8];
  }
  return {
    flaw: toProbability(flaw),
    importance: toProbability(importance),
    context: toProbability(context),
    distantContext: toProbability(distantContext),
    sequel: toProbability(sequel),
    hook: toProbability(hook),
    opening: toProbability(opening),
    closing: toProbability(closing),
    lead: toProbability(lead),
  };
}

/** By unit index: the names of the rows of the weight table that apply to the unit. */
export function listSignals(list: UnitList): string[][] {
  return listContextSignals(list).map((signals, index) =>
    signals.concat(listWordingSignals(list.units[index], list.isSpeech))
  );
}

/** Sets each unit's `ratings`, in place. */
export function rateUnits(list: UnitList): void {
  const weights = list.isSpeech ? WEIGHTS.speech : WEIGHTS.written;
  listSignals(list).forEach((signals, index) => {
    list.units[index].ratings = computeRatings(signals, weights);
  });
}
