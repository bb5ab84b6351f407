import { analyzeSource } from '../../analyze/analyzeSource';
import { getJumpRisk } from '../jumpRisk';

const { units } = analyzeSource(
  [
    'Rye dough needs a long slow rise.',
    'A cold kitchen adds several hours.',
    'Rye dough is ready when its top cracks.',
  ].join('\n\n')
);
const [first, , last] = units;
const baseRisk = getJumpRisk(first, last, 0);

test('a longer gap has a higher risk', () => {
  expect(getJumpRisk(first, { ...last, index: 20 }, 0)).toBeGreaterThan(baseRisk);
});

test('keywords that the reader has met lower the risk', () => {
  expect(getJumpRisk(first, last, first.keywordMask)).toBeLessThan(baseRisk);
});

test('a change of tense raises the risk', () => {
  expect(getJumpRisk({ ...first, isNarrative: true }, last, 0)).toBeGreaterThan(baseRisk);
});
