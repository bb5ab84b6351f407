import { analyzeSource, splitSentences } from '..';
import { MIN_SELECTABLE_QUALITY } from '../analyze/quality';

const OPENING = '# Kilns\n\nWe fire the kiln twice a week.';
const CLOSING = 'Every shelf needs a coat of wash.';
const getSecondUnit = (text) =>
  analyzeSource(`${OPENING} ${text}\n\n${CLOSING}`).units[1];

test.each([
  ['an earlier passage', 'As we saw, a slow firing saves more pots.'],
  ['an embed', 'I laughed for a week at this comic about potters.'],
  ['text below', 'The sketch below contains the whole schedule.'],
  ['the text to come', 'Today I will share my thoughts on glazes.'],
  ['a variable', 'Note that t is the firing time in hours.'],
  ['TeX notation', 'The shrinkage $s(t)$ grows with the heat.'],
])('a sentence about %s is not selectable', (_, sentence) => {
  expect(getSecondUnit(sentence).quality).toBeLessThan(MIN_SELECTABLE_QUALITY);
});

test('a sentence with two prices is not TeX notation', () => {
  expect(getSecondUnit('A firing costs $12 in May and $18 in January.').quality).toBe(1);
});

test('a URL on its own is never selected', () => {
  expect(getSecondUnit('https://example.org/kilns').quality).toBe(0);
});

test.each([
  'We estimate the cost of a firing using:',
  'A firing has three stages:',
  'I drew this for a student:',
])('the lead-in "%s" is not closed without its removed content', (leadIn) => {
  expect(getSecondUnit(`${leadIn}\n\n![](chart.png)`).quality).toBe(0);
});

test('a lead-in to a row of images does not introduce the next paragraph', () => {
  const unit = getSecondUnit('The shed is small:\n\n| ![](a.png) | ![](b.png) |');
  expect(unit.text).toBe('The shed is small.');
});

test.each([
  'Though the glaze had dried overnight in the shed.',
  'A glaze that hides every flaw of the clay.',
  'My other worry is the price of gas.',
])('"%s" needs its predecessor', (sentence) => {
  expect(getSecondUnit(sentence).needsPrevious).toBe(true);
});

test('a subject with a relative clause and a verb stands alone', () => {
  expect(
    getSecondUnit('A glaze that hides flaws is worth the price.').needsPrevious
  ).toBe(false);
});

test('a denial needs the sentence that corrects it', () => {
  expect(getSecondUnit("The main cost isn't clay. It's gas.").needsNext).toBe(true);
});

test.each(['So can you.', 'Then comes the long wait for a cool kiln.'])(
  '"%s" keeps the connective before its inverted verb',
  (sentence) => {
    expect(getSecondUnit(sentence).standaloneText).toBe(sentence);
  }
);

test.each([
  'Who Cracked My Bowl? is a short book.',
  'Add a flux—e.g. Borax—to the glaze.',
  'A bag of clay costs Rs. 400 in town.',
])('"%s" is one sentence', (sentence) => {
  expect(splitSentences(sentence)).toEqual([sentence]);
});
