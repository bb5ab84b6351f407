import { getEmphasis } from '../getEmphasis';
import { readUnits } from '../readUnits';

test.each([
  ['a bold sentence', 'Kilns are slow. **Drying decides the result**.', 'sentence'],
  ['a span of two sentences', 'Kilns are slow. *Dry pots. Fire pots.*', 'sentence'],
  ['most of a sentence', 'Kilns are slow. So **dry every pot for a week**.', 'sentence'],
  ['an italic paragraph', '*Kilns are slow. Drying decides the result.*', 'block'],
  ['a bold term', 'Kilns are slow. A **bisque firing** takes a whole day.', null],
])('getEmphasis reads %s', (_, sourceText, expected) => {
  const { units, blocks } = readUnits(sourceText);
  expect(getEmphasis(units[1], blocks[0])).toBe(expected);
});
