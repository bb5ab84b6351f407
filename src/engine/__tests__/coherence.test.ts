import { analyzeSource } from '..';
import { generateResult } from './fixtures';

const createParagraphs = (count, createSentences) =>
  Array.from({ length: count }, (_, index) => createSentences(index + 11).join(' '));

const LONG_PROSE = [
  '# Restoring a canal boat',
  ...createParagraphs(30, (number) => [
    `Canal boat owners inspect panel ${number} every spring before the long season starts.`,
    `A careful owner repaints seam ${number} with two thin coats of marine enamel.`,
    `Fresh paint on hatch ${number} keeps rust away for several wet winters.`,
  ]),
].join('\n\n');

const LONG_SENTENCES = [
  '# Keeping bees in a city',
  ...createParagraphs(20, (number) => [
    `City beekeepers open hive ${number} on a warm and windless morning in order to count the brood frames and weigh the honey stores before the first frost of autumn arrives.`,
    `Healthy bees fill frame ${number} within a month.`,
  ]),
].join('\n\n');

const GUIDE = `# Caring for cast iron

A cast iron pan lasts for generations with a little care. Most cooks ruin a pan in its first month.

## Seasoning

Seasoning is a layer of oil that has been baked onto the iron. A good layer makes the surface slick.

You should keep a separate cloth for the oil.

## Sources of rust

### Soaking overnight

Standing water lifts the coating within hours.

### Acidic sauces

Tomatoes strip the surface when they simmer for long.

### Damp cupboards

Moist air settles on cold metal.

## Storage

Storage matters as much as cleaning does. A sheet of paper between two pans absorbs moisture.

A cast iron pan only gets better with every meal.`;

const getSentenceIndexes = (sourceText, body) =>
  analyzeSource(sourceText).sentences.flatMap(({ text }, index) =>
    body.toLowerCase().includes(text.toLowerCase()) ? [index] : []
  );
const countWords = ({ sections }) =>
  sections.flatMap(({ text }) => text.split(/\s+/)).length;

describe('long prose', () => {
  test.each(['pro_post', 'thread', 'carousel', 'blog_outline'])(
    'has at most two gaps in %s',
    (format) => {
      const { body } = generateResult(LONG_PROSE, { format });
      const indexes = getSentenceIndexes(LONG_PROSE, body);
      const gapIndexes = indexes.slice(1).filter((index) => !indexes.includes(index - 1));
      expect(indexes.length).toBeGreaterThan(10);
      expect(gapIndexes.length).toBeLessThanOrEqual(2);
    }
  );

  test.each(['thread', 'carousel', 'blog_outline'])(
    'is summarised within its ratio in %s although its sentences are long',
    (format) => {
      const ratio =
        countWords(generateResult(LONG_SENTENCES, { format, operation: 'summarise' })) /
        countWords(generateResult(LONG_SENTENCES, { format }));
      expect(ratio).toBeGreaterThanOrEqual(0.3);
      expect(ratio).toBeLessThanOrEqual(0.55);
    }
  );
});

test('a bold refrain does not make a list', () => {
  const sourceText = createParagraphs(4, (number) => [
    '**Every boat needs paint.**',
    `A careful owner repaints seam ${number} with two thin coats of marine enamel.`,
  ]).join('\n\n');
  expect(analyzeSource(sourceText).outlines[0].kind).toBe('passages');
});

describe('headed sections', () => {
  const generateCarousel = (sourceText) =>
    generateResult(sourceText, { format: 'carousel' });

  test('a heading that names a topic is followed by its definition', () => {
    expect(generateCarousel(GUIDE).body).toContain(
      'Seasoning\nSeasoning is a layer of oil'
    );
  });

  test('a section with subheadings lists each with its sentence', () => {
    expect(generateCarousel(GUIDE).body).toMatch(
      /Sources of rust\sSoaking overnight: .+\sAcidic sauces: .+\sDamp cupboards: /
    );
  });

  test('an update appended to the text is not its close', () => {
    const sourceText = `${GUIDE}\n\n## Update: a new shop\n\nYou should always buy cast iron pans at the market.`;
    expect(generateCarousel(sourceText).sections.at(-1).text).toMatch(
      /only gets better with every meal/
    );
  });
});
