import type { UnitList } from '../types';
import { listContextSignals } from './contextSignals';
import SPEECH_WEIGHTS from './speechWeights.json';
import { toProbability } from './toProbability';
import type { Ratings, WeightTable } from './types';
import { addWordingSignals } from './wordingSignals';
import WRITTEN_WEIGHTS from './writtenWeights.json';

/** The tables store weights in hundredths of the log-odds. */
const WEIGHT_SCALE = 100;

export const NO_RATINGS: Ratings = computeRatings([], new Map());

const weightMapsByTable = new Map<WeightTable, Map<string, number[]>>();

/** Builds the map on first use, since a source needs only one of the tables. */
function getWeightMap(table: WeightTable): Map<string, number[]> {
  const weights = weightMapsByTable.get(table) ?? new Map(Object.entries(table));
  weightMapsByTable.set(table, weights);
  return weights;
}

/** The sums are unrolled because, with no JIT, an inner loop or an iterator doubles the time of this stage. */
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
  const signalCount = signals.length;
  for (let index = 0; index < signalCount; index += 1) {
    const row = weights.get(signals[index]);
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
    flaw: toProbability(flaw / WEIGHT_SCALE),
    importance: toProbability(importance / WEIGHT_SCALE),
    context: toProbability(context / WEIGHT_SCALE),
    distantContext: toProbability(distantContext / WEIGHT_SCALE),
    sequel: toProbability(sequel / WEIGHT_SCALE),
    hook: toProbability(hook / WEIGHT_SCALE),
    opening: toProbability(opening / WEIGHT_SCALE),
    closing: toProbability(closing / WEIGHT_SCALE),
    lead: toProbability(lead / WEIGHT_SCALE),
  };
}

/** By unit index: the names of the rows of the weight table that apply to the unit. Incomplete for a repeated unit. */
export function listSignals(list: UnitList): string[][] {
  const signalLists = listContextSignals(list);
  for (const unit of list.units)
    if (!unit.isRepeated) addWordingSignals(unit, list.isSpeech, signalLists[unit.index]);
  return signalLists;
}

/** Sets each unit's `ratings`, in place. A repeated unit is never selected, and shares those of its original. */
export function rateUnits(list: UnitList): void {
  const weights = getWeightMap(list.isSpeech ? SPEECH_WEIGHTS : WRITTEN_WEIGHTS);
  const ratingsByKey = new Map<string, Ratings>();
  listSignals(list).forEach((signals, index) => {
    const unit = list.units[index];
    unit.ratings = ratingsByKey.get(unit.key) ?? computeRatings(signals, weights);
    ratingsByKey.set(unit.key, unit.ratings);
  });
}
