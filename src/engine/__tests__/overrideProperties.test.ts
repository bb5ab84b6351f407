import * as fc from 'fast-check';
import {
  analyzeSource,
  FORMATS,
  generateOutput,
  OPERATIONS,
  renderBody,
  TONES,
  VARIANT_COUNT,
} from '..';
import { BAKERY, createRequest, GARDEN, RUNNING_NOTES, STORY } from './fixtures';

const PARAMETERS = { seed: 11, numRuns: 200 };
const LABELLED_LIST = `# Packing for a long train journey

Most travellers bring far too much luggage. That makes every change of platform a struggle.

- **Weight:** A bag should go onto the rack with one hand. This rules out most suitcases.
- **Food:** Dining cars close without warning. They also charge double for a sandwich.
- **Power:** Older carriages have no sockets. A small battery covers a whole day.
- **Sleep:** Earplugs matter more than a pillow. They take up no space at all.

Remember: the lightest bag makes the longest journey pleasant.`;

const normalizeText = (text) =>
  ` ${text
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, ' ')
    .trim()} `;
const countOccurrences = (body, text) =>
  normalizeText(body)
    .replaceAll(' ', '  ')
    .split(normalizeText(text).replaceAll(' ', '  ')).length - 1;

const anyCase = fc
  .constantFrom(BAKERY, GARDEN, RUNNING_NOTES, STORY, LABELLED_LIST)
  .chain((sourceText) => {
    const analysis = analyzeSource(sourceText);
    const anyIndex = fc.nat(analysis.sentences.length - 1);
    return fc.record({
      sourceText: fc.constant(sourceText),
      operation: fc.constantFrom(...OPERATIONS),
      tone: fc.constantFrom(...TONES),
      variantIndex: fc.nat(VARIANT_COUNT - 1),
      sentenceOverrides: fc
        .tuple(
          fc.uniqueArray(anyIndex, { maxLength: 14, size: 'max' }),
          fc.nat(4),
          fc.boolean()
        )
        .map(([indexes, excludedCount, hasHook]) => ({
          excludedIndexes: indexes.slice(0, excludedCount),
          hookIndex: hasHook ? indexes[excludedCount] : undefined,
          includedIndexes: indexes.slice(excludedCount + (hasHook ? 1 : 0)),
        })),
    });
  });

function generateCase({ sourceText, ...options }, format) {
  const analysis = analyzeSource(sourceText);
  const result = generateOutput(
    createRequest(sourceText, { ...options, format }),
    analysis
  );
  // A source may say "Thanks for reading" too, and Expand may put a connector after a label.
  const sections = result.sections.filter(({ label }) => label !== 'Sign-off');
  const body = renderBody(format, sections);
  const getOccurrences = (indexes) =>
    analysis.units
      .filter(({ sentenceIndex }) => indexes.includes(sentenceIndex))
      .map(({ text }) => ({ text, count: countOccurrences(body, text) }));
  return { ...result, getOccurrences };
}

describe.each(FORMATS)('random sentence overrides in %s', (format) => {
  test('an included sentence appears exactly once or is reported as unmet', () => {
    fc.assert(
      fc.property(anyCase, (testCase) => {
        const { getOccurrences, unmetOverrideIndexes } = generateCase(testCase, format);
        const metIndexes = testCase.sentenceOverrides.includedIndexes.filter(
          (index) => !unmetOverrideIndexes.includes(index)
        );
        expect(getOccurrences(metIndexes).filter(({ count }) => count !== 1)).toEqual([]);
      }),
      PARAMETERS
    );
  });

  test('an excluded sentence never appears', () => {
    fc.assert(
      fc.property(anyCase, (testCase) => {
        const occurrences = generateCase(testCase, format).getOccurrences(
          testCase.sentenceOverrides.excludedIndexes
        );
        expect(occurrences.filter(({ count }) => count > 0)).toEqual([]);
      }),
      PARAMETERS
    );
  });
});
