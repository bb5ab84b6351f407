import * as fc from 'fast-check';
import { stem } from 'porter2';

import { createVocabulary } from '../vocabulary';

const SUFFIXES = `s es ies ied ed eed ing ly y e ll al ful er izer ator ic ion ation ism
  ant ent ement ness iti able 's`.split(/\s+/);

describe('createVocabulary', () => {
  it('gives every keyword the stem that the stemmer gives', () => {
    const words = fc
      .tuple(fc.stringMatching(/^[a-z]{2,10}$/), fc.constantFrom('', ...SUFFIXES))
      .map((parts) => parts.join(''));
    fc.assert(
      fc.property(words, (word) => {
        const [token] = createVocabulary(true).tokenize(word);
        fc.pre(token.stem !== null);
        expect(token.stem).toBe(stem(word));
      }),
      { numRuns: 5000, seed: 1 }
    );
  });

  it('gives no stem to function words, numbers or punctuation', () => {
    const tokens = createVocabulary(true).tokenize('Both have been here, 12 times');
    expect(tokens.map((token) => token.stem)).toEqual(Array(7).fill(null));
  });

  it('gives a word every class that lists it', () => {
    const [token] = createVocabulary(true).tokenize('They’re');
    expect(token.classes).toMatchObject({
      subjectPronoun: true,
      auxiliary: true,
      thingPronoun: true,
    });
  });
});
