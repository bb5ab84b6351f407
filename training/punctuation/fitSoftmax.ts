export interface Examples {
  /** The ids of each example's features, `featuresPerExample` at a time. */
  featureIds: Int32Array;
  featuresPerExample: number;
  /** 0 for the default outcome, whose score is fixed at 0. */
  outcomes: number[];
}

export interface FitOptions {
  featureCount: number;
  /** The number of outcomes other than the default. */
  weightCount: number;
  /** The number of features to keep, besides `requiredIds`. */
  rowCount: number;
  requiredIds: ReadonlySet<number>;
}

const LEARNING_RATE = 0.1;
/** After each epoch, the features are pruned to this multiple of `rowCount`. */
const PRUNING_SCHEDULE = [8, 3, 1.5, 1, 1, 1];

/** Multinomial logistic regression by AdaGrad, with pruning. Returns the weights of each kept feature. */
export function fitSoftmax(
  { featureIds, featuresPerExample, outcomes }: Examples,
  { featureCount, weightCount, rowCount, requiredIds }: FitOptions
): Map<number, number[]> {
  const weights = new Float32Array(featureCount * weightCount);
  const squaredGradients = new Float32Array(weights.length);
  const isPruned = new Uint8Array(featureCount);
  const odds = new Float64Array(weightCount);

  const learnExample = (outcome: number, exampleIndex: number): void => {
    const start = exampleIndex * featuresPerExample;
    const end = start + featuresPerExample;
    let totalOdds = 1;
    for (let column = 0; column < weightCount; column += 1) {
      let score = 0;
      for (let entry = start; entry < end; entry += 1)
        score += weights[featureIds[entry] * weightCount + column];
      odds[column] = Math.exp(score);
      totalOdds += odds[column];
    }
    for (let column = 0; column < weightCount; column += 1) {
      const gradient = odds[column] / totalOdds - Number(outcome === column + 1);
      for (let entry = start; entry < end; entry += 1) {
        if (isPruned[featureIds[entry]]) continue;
        const index = featureIds[entry] * weightCount + column;
        squaredGradients[index] += gradient ** 2;
        weights[index] -=
          (LEARNING_RATE * gradient) / Math.sqrt(1 + squaredGradients[index]);
      }
    }
  };

  const getRow = (id: number): Float32Array =>
    weights.subarray(id * weightCount, (id + 1) * weightCount);
  // An estimate of the loss that removing the feature would add. The first outcome counts most.
  const getSaliency = (id: number): number =>
    getRow(id).reduce(
      (sum, weight, column) =>
        sum + (weight ** 2 * squaredGradients[id * weightCount + column]) / (column + 1),
      0
    );

  let ids = [...isPruned.keys()].filter((id) => !requiredIds.has(id));
  for (const multiple of PRUNING_SCHEDULE) {
    squaredGradients.fill(0);
    outcomes.forEach(learnExample);
    ids = ids
      .map((id) => ({ id, saliency: getSaliency(id) }))
      .sort((left, right) => right.saliency - left.saliency)
      .map(({ id }) => id);
    for (const id of ids.splice(multiple * rowCount)) {
      isPruned[id] = 1;
      getRow(id).fill(0);
    }
  }
  return new Map([...requiredIds, ...ids].map((id) => [id, [...getRow(id)]]));
}
