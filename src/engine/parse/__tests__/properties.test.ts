import * as fc from 'fast-check';

import { parseSource } from '../parseSource';
import { parseSentences } from './helpers';

const SEED = 20_000;
const TOKENS = [
  '<Photo a={',
  'export const a = {\n',
  'word ',
  'Word ',
  'so we ',
  'um, ',
  'the ',
  '.',
  '. ',
  '?',
  '\n',
  '\n\n',
  ' ',
  '\t',
  '"',
  '“',
  '(',
  ')',
  '[',
  ']',
  '](',
  '[[',
  '![',
  '*',
  '**',
  '_',
  '`',
  '```',
  '~~',
  '# ',
  '> ',
  '- ',
  '1. ',
  '• ',
  '---\n',
  '| ',
  '<',
  '<p>',
  '</p>',
  '<!--',
  '-->',
  '{%',
  '{{',
  '%%',
  '&#',
  '&#99999999;',
  '\\',
  '--',
  '0:01\n',
  '00:00:01,000 --> 00:00:02,000\n',
  'WEBVTT\n',
  'Transcript\n',
  'Ana: ',
  '>> ',
  '1/ ',
  '2/ ',
  '#tag ',
  '😀',
  '\ud83d',
  '𝗔',
  'https://example.org/a_b ',
  'مرحبا ',
  '中文。',
  'constructor ',
  '__proto__ ',
];
const tokenSequence = fc
  .array(fc.constantFrom(...TOKENS), { maxLength: 60, size: 'max' })
  .map((tokens) => tokens.join(''));

function expectValidBlocks(text) {
  const invalidBlocks = parseSource(text).blocks.filter(
    ({ kind, sentences, boldPrefix = '' }) =>
      sentences.length === 0 ||
      (kind === 'heading' && sentences.length > 1) ||
      sentences.some(
        (sentence) =>
          sentence !== sentence.trim() || sentence === '' || sentence.includes('\n')
      ) ||
      !sentences.join(' ').startsWith(boldPrefix)
  );
  expect(invalidBlocks).toEqual([]);
}

describe('parseSource on arbitrary input', () => {
  test('gives valid blocks for any mix of markup', () => {
    fc.assert(fc.property(tokenSequence, expectValidBlocks), {
      seed: SEED,
      numRuns: 1500,
    });
  });

  test('gives valid blocks for any Unicode text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 300 }), expectValidBlocks),
      { seed: SEED, numRuns: 200 }
    );
  });

  test.each(TOKENS)('gives valid blocks for 20,000 characters of %j', (token) => {
    const text = token.repeat(Math.floor(19_900 / token.length));
    expectValidBlocks(text);
    expectValidBlocks(`# Title\n\n${text}`);
  });

  test('never alters a number, a name, a URL or a negation', () => {
    const fact = fc.constantFrom(
      '$6.10',
      '40%',
      '1,200',
      '3/4',
      '6:30',
      '10²',
      'McAllister',
      'https://example.org/a_b',
      'not',
      "didn't",
      'never'
    );
    const layout = fc.constantFrom(
      (sentence) => sentence,
      (sentence) => `# Title\n\n- ${sentence}`,
      (sentence) => `1/ ${sentence}\n\n2/ That is all.`,
      (sentence) => `0:01\n${sentence}\n0:05\nThat is all for today.`,
      (sentence) => `Host: ${sentence}\nGuest: That is all.`
    );
    fc.assert(
      fc.property(
        fc.uniqueArray(fact, { minLength: 1 }),
        layout,
        (facts, applyLayout) => {
          const sentence = `We wrote ${facts.join(' then ')} down.`;
          expect(parseSentences(applyLayout(sentence))[0]).toBe(sentence);
        }
      ),
      { seed: SEED, numRuns: 200 }
    );
  });
});
