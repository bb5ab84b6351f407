import { analyzeSource } from '..';
import { findClosingStatement, splitAtLastClause } from '../plan/clauses';
import { getShortForms } from '../plan/shorten';

const getUnit = (sentence) => analyzeSource(sentence).units[0];
const getShortTexts = (sentence) =>
  getShortForms(getUnit(sentence), true).map(({ text }) => text);

test.each([
  ['a compound subject', 'The kiln was still warm when my sister and I opened the door.'],
  ['a correlative', 'The more bowls you throw, and the more you break, the better.'],
  ['an unfinished reason', 'We kept the old wheel in large part because it was quiet.'],
  [
    'an unfinished clause',
    'Wait a day, because after an hour, even in June, clay is wet.',
  ],
  ['a denial', 'The real cost is not the clay; it is the power for the kiln.'],
  ['a purpose', 'You cannot count on a thick glaze to help you hide a crack.'],
])('a sentence is not cut inside %s', (_, sentence) => {
  expect(getShortTexts(sentence)).toEqual([]);
});

test.each([
  ['an attribution', 'As my teacher puts it, you learn the most from a cracked pot.'],
  ['a condition', 'With a larger kiln, I would fire every order in a single week.'],
])('an opening clause that is %s stays', (_, sentence) => {
  expect(getShortTexts(sentence)).toEqual([]);
});

test('a last clause that omits its verb is no short form', () => {
  expect(getShortTexts('Nobody must sign a pot, but I always do for luck.')).toEqual([]);
});

test('a second predicate is not read as a command', () => {
  expect(
    getShortTexts('Cheap glazes look fine, but lose the deep colour after one wash.')
  ).toEqual([]);
});

test('a short form of an unpunctuated sentence ends with a period', () => {
  expect(getShortTexts('Weigh the clay first (a kitchen scale will do)')).toEqual([
    'Weigh the clay first.',
  ]);
});

test('a sentence that opens with "Not only" is not divided', () => {
  expect(
    splitAtLastClause(getUnit('Not only will the rim crack, but the foot will warp.'))
  ).toBeNull();
});

test('the consequence of a command is no closing statement', () => {
  expect(
    findClosingStatement(getUnit('Dry each pot slowly, and you will lose fewer handles.'))
  ).toBeNull();
});
