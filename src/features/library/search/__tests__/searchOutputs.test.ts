import { getExcerpt, searchOutputs } from '../searchOutputs';

function getMatchedText(body, query) {
  const [result] = searchOutputs([{ body, sourceText: '' }], query);
  return result && getExcerpt(result.output, result.match).matchedText;
}

test.each([
  ['case', 'Raise PRICES once.', 'prices', 'PRICES'],
  ['accents in the text', 'Déjà vu at the café.', 'cafe', 'café'],
  ['accents in the query', 'A cafe opened.', 'café', 'cafe'],
  ['decomposed accents', 'De\u0301ja\u0300 vu, cafe\u0301 noir', 'cafe', 'cafe\u0301'],
  ['curly apostrophes', "I don't know.", 'don’t', "don't"],
  ['preceding emoji and Hangul', '🍞 한국 bread', 'bread', 'bread'],
])('matches regardless of %s', (_, body, query, expectedText) => {
  expect(getMatchedText(body, query)).toBe(expectedText);
});

test.each(['%', '_', "'", '"', '.*', '(', '[a-z]', '\\', '$'])(
  'treats %s as text',
  (query) => {
    const outputs = [
      { body: 'plain words only', sourceText: '' },
      { body: `has ${query} inside`, sourceText: '' },
    ];
    expect(searchOutputs(outputs, query).map(({ output }) => output)).toEqual([
      outputs[1],
    ]);
  }
);

test('reports a match that is only in the source', () => {
  const [{ match }] = searchOutputs(
    [{ body: 'Bread', sourceText: 'Rye flour' }],
    'flour'
  );
  expect(match.field).toBe('sourceText');
});

test('a blank query returns every output', () => {
  expect(searchOutputs([{ body: 'a', sourceText: 'b' }], '  ')).toHaveLength(1);
});

test('an excerpt from the middle of the text starts at a word boundary', () => {
  const body = 'One considerably lengthier introduction precedes the needle here.';
  const [{ output, match }] = searchOutputs([{ body, sourceText: '' }], 'needle');
  expect(getExcerpt(output, match).prefix).toBe('…introduction precedes the ');
});
