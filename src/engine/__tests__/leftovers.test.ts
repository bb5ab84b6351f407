import { analyzeSource } from '..';
import { getShortForms } from '../plan/shorten';
import { generateResult, STORY } from './fixtures';

const getSentence = (sourceText) => analyzeSource(sourceText).sentences[0].text;
const generateBody = (sourceText) =>
  generateResult(sourceText, { format: 'newsletter' }).body;

test('a footnote number after a word is removed', () => {
  expect(getSentence('We oil every chain [2] before it leaves.')).toBe(
    'We oil every chain before it leaves.'
  );
});

test('no sentence of a numbered footnote is selected', () => {
  const footnote =
    '[1] I count tandems twice. Every shop should count its tandems in the same way.';
  expect(generateBody(`${STORY}\n\n${footnote}`)).not.toContain('tandems');
});

test('three hyphens between words are a dash', () => {
  expect(getSentence('# Chains\n\nOil the chain---never the rim.')).toBe(
    'Oil the chain—never the rim.'
  );
});

test('three hyphens in a URL stay', () => {
  expect(
    getSentence('# Chains\n\nThe chart is at https://example.org/oil---chart today.')
  ).toContain('oil---chart');
});

test('a file name becomes a title', () => {
  expect(analyzeSource(`saving-my-bike-shop.md\n\n${STORY}`).titleUnit.text).toBe(
    'Saving my bike shop'
  );
});

test('a line that an omitted quotation completes is not selected', () => {
  const source = STORY.replace(
    'That night',
    'I waited, since sooner or later\n\n> every queue clears.\n\nThat night'
  );
  expect(generateBody(source)).not.toContain('sooner or later');
});

test.each([
  'Frankly, each time you fit a new chain—a cheap one, for example—the old cogs slip.',
  'The one job that we must do in order to cut the queue, and keep it short, is counting.',
])('"%s" is not cut before its main clause ends', (sentence) => {
  expect(getShortForms(analyzeSource(sentence).units[0], true)).toEqual([]);
});

test.each([
  ['a page after a quotation', '“Oil every chain.” -24', '“Oil every chain.”'],
  ['a page in brackets', 'Oil every chain (p. 24).', 'Oil every chain.'],
  ['a bare page', 'Oil every chain (24).', 'Oil every chain.'],
  ['a superscript', 'Oil every chain.²', 'Oil every chain.'],
  ['an asterisk', 'Oil every chain*.', 'Oil every chain.'],
  ['a linked citation', 'Oil every chain. [[2]](#notes)', 'Oil every chain.'],
  ['an anchor', 'Oil every chain.<a href="#note-1">1</a>', 'Oil every chain.'],
  ['a wiki tag', 'Oil every chain. [[Habits]] [[Bikes]]', 'Oil every chain.'],
])('%s is removed', (_, text, expected) => {
  const { sentences } = analyzeSource(`# Chains\n\n${text}`);
  expect(sentences.map((sentence) => sentence.text)).toEqual([expected]);
});

test('a year in brackets stays', () => {
  expect(getSentence('We opened the second shop (2019).')).toContain('(2019)');
});

test.each([
  'Chains > Page 31 · Location 402',
  'Highlight (yellow) - Location 402',
  '- Your Highlight on page 31 | Location 402-404 | Added on Monday, 4 May 2020 08:15:00',
])('the locator line "%s" is removed', (line) => {
  const { sentences } = analyzeSource(
    `${line}\nOil every chain.\n\n${line}\nCheck each brake.`
  );
  expect(sentences.map(({ text }) => text)).toEqual([
    'Oil every chain.',
    'Check each brake.',
  ]);
});
