import * as fc from 'fast-check';

import { splitSentences } from '../splitSentences';

/** "|" marks each expected boundary. */
const CASES = {
  'simple terminators': 'It rained. |Did it stop? |No!',
  'repeated terminators': 'It sold out?! |Yes!!',
  'lowercase sentences': 'took 640 today. |best so far',
  'a title': 'Ask Dr. Okafor about it.',
  initials: 'We read J. R. Hartley aloud.',
  'the pronoun I': 'She is taller than I. |We checked.',
  'an acronym inside a sentence': 'The U.K. Parliament sat at 9 a.m. on Monday.',
  'an acronym that ends a sentence': 'We moved to the U.K. |It rained.',
  'a numbered reference': 'See fig. 2 and No. 5 first.',
  'a decimal and a domain': 'It costs $4.50 at example.org today.',
  'a missing space': 'We were done.|Then it rained.',
  'a file name': 'Open Notes.The.txt and index.html first.',
  'a closed quotation': 'He said "Go home." |We stayed.',
  'a quotation with a reporting clause': '"Is it ready?" she asked.',
  'sentences inside brackets': 'We left (it was late. Very late) by bus.',
  'an unclosed bracket': 'We left (it was late. |The bus had gone.',
  'an inch mark': 'Cut a 2" strip. |Then cut a 4" strip.',
  'a pause': 'It was... fine, I suppose.',
  'an ellipsis that ends a sentence': 'We waited… |Nobody came.',
  'a trailing emoji': 'We won! 🎉 |Now we rest.',
  'an inline list': '1) Mix the flour |2) Add the salt',
  'a number that ends a sentence': 'Go back to step 2. |Then stir.',
  Chinese: '今天下雨。|你去吗？|不去！',
  'a Japanese quotation': '「行こう。」と言った。|雨だった。',
  Arabic: 'هل أنت هنا؟ |نعم.',
  Devanagari: 'आज बारिश है। |कल धूप होगी।',
};

describe('splitSentences', () => {
  test.each(Object.entries(CASES))('handles %s', (_, markedText) => {
    const expected = markedText.split('|').map((sentence) => sentence.trim());
    expect(splitSentences(markedText.replace(/\|/g, ''))).toEqual(expected);
  });

  test('returns no sentence for blank text', () => {
    expect(splitSentences(' \n ')).toEqual([]);
  });

  test('drops only whitespace', () => {
    const unit = fc.constantFrom(
      'a',
      'The',
      'Dr',
      '1',
      '2',
      '.',
      '?',
      '…',
      '。',
      '"',
      '(',
      ')',
      ' ',
      '\n',
      '🎉'
    );
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 60, size: 'max' }), (text) => {
        expect(splitSentences(text).join('').replace(/\s/g, '')).toBe(
          text.replace(/\s/g, '')
        );
      }),
      { seed: 1, numRuns: 500 }
    );
  });
});

test('does not split at a conditional operator', () => {
  expect(splitSentences('Write ready ? a : b instead.')).toHaveLength(1);
});
