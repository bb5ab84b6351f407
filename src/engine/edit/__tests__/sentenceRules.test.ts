import {
  getSentenceReferences,
  resolveSentenceRules,
  setSentenceRule,
} from '../sentenceRules';

const createSentences = (...texts) => texts.map((text) => ({ text }));

test('a rule follows its sentence when a sentence is inserted before it', () => {
  const rules = [{ text: 'B.', occurrence: 0, kind: 'hook' }];
  expect(resolveSentenceRules(rules, createSentences('New.', 'A.', 'B.')).hookIndex).toBe(
    2
  );
});

test('a rule has no effect when its sentence was removed', () => {
  const rules = [{ text: 'B.', occurrence: 0, kind: 'excluded' }];
  expect(
    resolveSentenceRules(rules, createSentences('A.', 'C.')).excludedIndexes
  ).toEqual([]);
});

test('a rule applies to one occurrence of a repeated sentence', () => {
  const sentences = createSentences('A.', 'B.', 'A.');
  const rules = setSentenceRule([], getSentenceReferences(sentences)[2], 'included');
  expect(resolveSentenceRules(rules, sentences).includedIndexes).toEqual([2]);
});

test('a new hook replaces the previous hook', () => {
  const [first, second] = getSentenceReferences(createSentences('A.', 'B.'));
  const rules = setSentenceRule(setSentenceRule([], first, 'hook'), second, 'hook');
  expect(rules).toEqual([{ ...second, kind: 'hook' }]);
});
