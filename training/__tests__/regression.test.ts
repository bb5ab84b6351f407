import { fitWeights, measureAuc } from '../regression';

const ROWS = Array.from({ length: 400 }, (_, row) => row);
const createColumn = (rows) => ({ rows, counts: rows.map(() => 1), penalty: 3 });
const TARGETS = ROWS.map((row) => Number(row % 2 === 0));
const [, predictiveWeight, noiseWeight] = fitWeights(
  [ROWS, ROWS.filter((row) => row % 2 === 0), ROWS.filter((row) => row % 5 === 0)].map(
    createColumn
  ),
  TARGETS
);

test('a signal that predicts the target gets a positive weight', () => {
  expect(predictiveWeight).toBeGreaterThan(2);
});

test('an unrelated signal gets no weight', () => {
  expect(noiseWeight).toBeCloseTo(0);
});

test('the AUC is the share of correctly ordered pairs', () => {
  const examples = [false, true, false, true].map((isPositive, score) => ({
    score,
    isPositive,
  }));
  expect(measureAuc(examples)).toBe(0.75);
});
