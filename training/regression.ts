import { toProbability } from '../src/engine/analyze/rating/toProbability';

export interface Column {
  /** The index of each example that has the signal. */
  rows: number[];
  /** The number of times that the example has it, parallel to `rows`. */
  counts: number[];
  /** The L1 penalty, which makes the weight 0 unless the signal helps. */
  penalty: number;
}

const SWEEP_COUNT = 25;
const L2_PENALTY = 3;
const MAX_STEP = 1;

/** Elastic-net logistic regression by coordinate descent. A target is from 0 to 1. */
export function fitWeights(columns: Column[], targets: number[]): number[] {
  const weights = columns.map(() => 0);
  const logOdds = new Float64Array(targets.length);
  const probabilities = new Float64Array(targets.length).fill(0.5);
  for (let sweep = 0; sweep < SWEEP_COUNT; sweep += 1) {
    columns.forEach(({ rows, counts, penalty }, columnIndex) => {
      let [gradient, curvature] = [0, 0];
      for (let entry = 0; entry < rows.length; entry += 1) {
        const probability = probabilities[rows[entry]];
        gradient += counts[entry] * (probability - targets[rows[entry]]);
        curvature += counts[entry] ** 2 * probability * (1 - probability);
      }
      const pull = weights[columnIndex] * curvature - gradient;
      const weight =
        (Math.sign(pull) * Math.max(0, Math.abs(pull) - penalty)) /
        (curvature + L2_PENALTY);
      const step = Math.max(-MAX_STEP, Math.min(MAX_STEP, weight - weights[columnIndex]));
      if (step === 0) return;
      weights[columnIndex] += step;
      for (let entry = 0; entry < rows.length; entry += 1) {
        logOdds[rows[entry]] += step * counts[entry];
        probabilities[rows[entry]] = toProbability(logOdds[rows[entry]]);
      }
    });
  }
  return weights;
}

/** The probability that a random positive example outscores a random negative one. */
export function measureAuc(examples: { score: number; isPositive: boolean }[]): number {
  let [negativeCount, pairCount] = [0, 0];
  for (const { isPositive } of [...examples].sort(
    (left, right) => left.score - right.score
  )) {
    if (isPositive) pairCount += negativeCount;
    else negativeCount += 1;
  }
  return pairCount / (negativeCount * (examples.length - negativeCount));
}
