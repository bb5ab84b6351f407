import { BAKERY, STORY } from '../../../__tests__/fixtures';
import { analyzeSource } from '../../analyzeSource';
import { createScale } from '../scale';
import SPEECH_WEIGHTS from '../speechWeights.json';
import { RATING_NAMES } from '../types';
import WRITTEN_WEIGHTS from '../writtenWeights.json';

function findHighest(sourceText, name) {
  const units = [...analyzeSource(sourceText).units];
  return units.sort((left, right) => right.ratings[name] - left.ratings[name])[0].text;
}

test.each([
  ['written', WRITTEN_WEIGHTS],
  ['speech', SPEECH_WEIGHTS],
])('each row of the %s table has one weight for each rating', (_, table) => {
  expect(new Set(Object.values(table).map((row) => row.length))).toEqual(
    new Set([RATING_NAMES.length])
  );
});

test('the ratings are in the order of the columns', () => {
  expect(Object.keys(analyzeSource(STORY).units[0].ratings)).toEqual(RATING_NAMES);
});

test("a story's first sentence has the highest opening rating", () => {
  expect(findHighest(STORY, 'opening')).toBe('I almost closed my bike shop in 2021.');
});

test('the closing advice has the highest closing rating', () => {
  expect(findHighest(BAKERY, 'closing')).toBe(
    'Charge what it takes to still be here next year.'
  );
});

test('a remark on the text has the highest flaw rating', () => {
  const remark = 'I will write more about the shop in another post.';
  expect(findHighest(STORY.replace('That night', `${remark} That night`), 'flaw')).toBe(
    remark
  );
});

test('a sentence in bold has a higher importance than the same sentence in plain type', () => {
  const sentence = 'The repair itself takes ten minutes.';
  const getImportance = (sourceText) =>
    analyzeSource(sourceText).units.find(({ text }) => text === sentence).ratings
      .importance;
  expect(getImportance(STORY.replace(sentence, `**${sentence}**`))).toBeGreaterThan(
    getImportance(STORY)
  );
});

test("a word that names an object's property has no weight", () => {
  const [{ ratings }] = analyzeSource('The constructor builds a prototype.').units;
  expect(Object.values(ratings).filter(Number.isNaN)).toEqual([]);
});

test.each([
  [-1, 'words:0'],
  [0, 'words:0'],
  [3.9, 'words:0'],
  [4, 'words:4'],
  [8, 'words:4'],
  [90, 'words:9'],
])('a scale names the range of %d', (value, expected) => {
  expect(createScale('words', [4, 9])(value)).toBe(expected);
});
