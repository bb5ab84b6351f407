import { findFoldPosition } from '../feedFold';

const createWords = (wordCount) => Array(wordCount).fill('word').join(' ');

test('a post of three lines has no fold', () => {
  expect(findFoldPosition(['Hook.', 'Takeaway.'])).toBeNull();
});

test('a two-line hook and the blank line fill the visible lines', () => {
  expect(findFoldPosition([createWords(14), 'Insight.'])).toEqual({
    paragraphIndex: 1,
    offset: 0,
  });
});

test('a long paragraph folds between words at about 140 characters', () => {
  expect(findFoldPosition([createWords(60)])).toEqual({ paragraphIndex: 0, offset: 140 });
});

test('a line break inside a paragraph uses a visible line', () => {
  expect(findFoldPosition(['Hook.', 'One\nTwo'])).toEqual({
    paragraphIndex: 1,
    offset: 4,
  });
});
