import { analyzeSource } from '../../analyze/analyzeSource';
import { createExcerpt } from '../excerpts';
import { findExtract } from '../findExtract';
import { createPassage } from '../passages';

const SENTENCE_WORD_COUNT = 7;
const analysis = analyzeSource(
  [
    'Rye bread needs a long slow rise.',
    'Wheat flour makes a taller softer loaf.',
    'It also browns faster in the oven.',
    'Spelt dough tears under any rough handling.',
    'Oat flour gives a sweet tender crumb.',
  ].join('\n\n')
);

/** The indexes of the best steps, when the sentences have these `scores`. */
function findIndexes(scores, sentenceCount, overrides = {}) {
  const extract = findExtract(analysis, {
    openings: [],
    steps: analysis.units.map((unit) =>
      createPassage(createExcerpt(unit, unit.text), scores[unit.index])
    ),
    closings: [],
    scoreBareStart: () => 0,
    scoreBareEnd: () => 0,
    bodyLimit: { wordCount: Infinity, characterCount: Infinity },
    minWordCount: 0,
    maxWordCount: sentenceCount * SENTENCE_WORD_COUNT,
    shortfallCost: 0,
    minStepCount: 1,
    ...overrides,
  });
  return extract?.steps.map(({ start }) => start) ?? null;
}

test('selects the best sentences that fit, in source order', () => {
  expect(findIndexes([9, 1, 0, 1, 10], 2)).toEqual([0, 4]);
});

test('prefers consecutive sentences to a gap of equal worth', () => {
  expect(findIndexes([5, 3, -9, -9, 3], 2)).toEqual([0, 1]);
});

test('selects a dependent sentence only with its predecessor', () => {
  expect(findIndexes([1, -1, 20, 1, 1], 2)).toEqual([1, 2]);
});

test('accepts weak sentences to reach the minimum length', () => {
  const overrides = { minWordCount: 3 * SENTENCE_WORD_COUNT, shortfallCost: 1 };
  expect(findIndexes([5, -1, -1, -1, -1], 3, overrides)).toHaveLength(3);
});

test('keeps within the character limit of the body', () => {
  const bodyLimit = { wordCount: Infinity, characterCount: 90 };
  expect(findIndexes([5, 5, 5, 5, 5], 5, { bodyLimit })).toHaveLength(2);
});

test('returns null when no sentence fits', () => {
  expect(findIndexes([5, 5, 5, 5, 5], 0.5)).toBeNull();
});
