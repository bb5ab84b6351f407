import { analyzeSource, countWords, TONES } from '..';
import { findClosingStatement, splitAtLastClause } from '../plan/clauses';
import { getShortForms } from '../plan/shorten';
import {
  BAKERY,
  findSentenceIndex,
  GARDEN,
  GARDEN_TIPS,
  generateResult,
  generateTexts,
  STORY,
} from './fixtures';

function generateBeats(sourceText, overrides = {}) {
  const [hook, setup, value, payoff] = generateTexts(sourceText, {
    format: 'video_script',
    ...overrides,
  });
  return { hook, setup, value, payoff };
}
const withTitle = (title) => BAKERY.replace(/^.*/, `# ${title}`);
const getUnit = (sentence) => analyzeSource(sentence).units[0];

describe('hook', () => {
  test('is a title in sentence case', () => {
    expect(generateBeats(withTitle('What Raising Prices Taught Me')).hook).toBe(
      'What raising prices taught me.'
    );
  });

  test('keeps the capitals of a title with an unknown name', () => {
    expect(generateBeats(withTitle('How We Priced Bread in Tromso')).hook).toContain(
      'Tromso'
    );
  });

  test('drops the intensifiers of a title that is too long', () => {
    expect(generateBeats(withTitle('What Does a Loaf Really Cost to Make')).hook).toBe(
      'What does a loaf cost to make?'
    );
  });

  test('continues in the setup when the title has a second sentence', () => {
    expect(
      generateBeats(withTitle('Raising prices is easy. Telling customers is not.'))
    ).toMatchObject({
      hook: 'Raising prices is easy.',
      setup: expect.stringMatching(/^Telling customers is not\./),
    });
  });

  test('is not a part of the title that omits its subject', () => {
    const title =
      'A lesson learned late: raising the prices of the bread in a small bakery';
    expect(generateBeats(withTitle(title)).hook).not.toBe('A lesson learned late.');
  });

  test('is not a negative title without its qualifier', () => {
    const title = 'Why you should never raise prices without a warning';
    expect(generateBeats(withTitle(title)).hook).not.toMatch(/never raise prices\.$/);
  });

  test('is not the words before a parenthesis inside the title', () => {
    const title = 'Raising prices kills (or saves) your small bakery';
    expect(generateBeats(withTitle(title)).hook).not.toBe('Raising prices kills.');
  });

  test('keeps the year that opens a title', () => {
    expect(generateBeats(withTitle('2019 was a hard year')).hook).toBe(
      '2019 was a hard year.'
    );
  });

  test('keeps every capital of a title with a name', () => {
    expect(generateBeats(withTitle('Raising Prices Last March')).hook).toBe(
      'Raising Prices Last March.'
    );
  });

  test('is a title of three words with no template', () => {
    expect(generateBeats(withTitle('Adventures in prices')).hook).toBe(
      'Adventures in prices.'
    );
  });
});

test('a sentence is not shortened inside a range of numbers', () => {
  const unit = getUnit('We sell most of our loaves at 10 - 12 dollars each.');
  expect(getShortForms(unit, true)).toEqual([]);
});

test('the setup is the striking problem, not the first sentence', () => {
  expect(generateBeats(BAKERY).setup).toMatch(
    /^We sold out by noon every day and still lost money\./
  );
});

describe('value', () => {
  test("has all of the author's tips when they fit", () => {
    const { value } = generateBeats(GARDEN);
    expect(GARDEN_TIPS.filter((tip) => !value.includes(tip))).toEqual([]);
  });

  test('states each of several sections whose headings end alike', () => {
    const source = `# Flour for beginners

Most beginners buy the wrong flour for their first loaf.

## Bread flour

Bread flour has the protein that a tall loaf needs.

## Rye flour

Rye flour holds more water and gives a dense crumb.

## Cake flour

Cake flour is too soft to trap gas from yeast.`;
    expect(generateBeats(source).value.split('\n')).toHaveLength(3);
  });

  test('does not repeat a refrain that opens every section', () => {
    const refrain = 'It is never too late to start';
    const sections = [
      'I opened my bakery at fifty.',
      'My neighbour learned to swim at sixty.',
      'Our teacher wrote a novel at seventy.',
    ].map((sentence) => `## ${refrain}\n\n${sentence}`);
    const { body } = generateResult(sections.join('\n\n'), { format: 'video_script' });
    expect(body.split(refrain).length).toBeLessThanOrEqual(2);
  });

  test('differs between variants of a story', () => {
    const values = [0, 1, 2, 3, 4].map(
      (variantIndex) => generateBeats(STORY, { variantIndex }).value
    );
    expect(new Set(values).size).toBeGreaterThan(1);
  });
});

describe('payoff', () => {
  test("is the author's closing advice", () => {
    expect(generateBeats(STORY).payoff).toMatch(
      /ount what is waiting before you hire more hands\.$/
    );
  });

  test('is never an excluded sentence', () => {
    const excludedIndexes = [findSentenceIndex(BAKERY, 'Charge what')];
    const { body } = generateResult(BAKERY, {
      format: 'video_script',
      sentenceOverrides: { includedIndexes: [], excludedIndexes },
    });
    expect(body).not.toMatch(/charge what/i);
  });

  test('does not claim that a shortened procedure is complete', () => {
    const steps = [
      'flour',
      'water',
      'salt',
      'yeast',
      'honey',
      'butter',
      'milk',
      'seeds',
    ].map(
      (ingredient, index) =>
        `${index + 1}. Add the ${ingredient} to the large bowl with a wooden spoon.`
    );
    const source = `# How to mix dough\n\nGood dough needs a careful mix.\n\n${steps.join('\n')}`;
    expect(generateBeats(source).payoff).toMatch(/full steps/);
  });
});

test.each(TONES)('Repurpose has at least 85 words in the %s tone', (tone) => {
  expect(
    countWords(generateTexts(STORY, { format: 'video_script', tone }).join(' '))
  ).toBeGreaterThanOrEqual(85);
});

describe('clauses', () => {
  test('a sentence divides before its last clause, which keeps its conjunction', () => {
    expect(
      splitAtLastClause(getUnit('We lost four regulars, but we kept the shop open.'))
    ).toEqual(['We lost four regulars.', 'But we kept the shop open.']);
  });

  test('a lesson stands without its frame', () => {
    expect(
      findClosingStatement(
        getUnit('I have learned that customers forgive one honest rise.')
      )
    ).toBe('Customers forgive one honest rise.');
  });

  test('a clause never stands without its condition', () => {
    expect(
      findClosingStatement(
        getUnit(
          'If you never raise prices, you will fall behind, and you will lose the shop.'
        )
      )
    ).toBeNull();
  });

  test.each([
    'Few of them take my advice, and it is probably because they saw my first loaf.',
    'Customers will not only notice the price; they will tell their friends.',
    'As a baker, a cook or a waiter, your hours are always long.',
  ])('no misleading short form exists for "%s"', (sentence) => {
    expect(
      getShortForms(getUnit(sentence), true).map(({ text }) => text)
    ).not.toContainEqual(expect.stringMatching(/probably\.$|the price\.$|^A cook/));
  });
});

test('a sentence is not shortened at an insertion that its predicate follows', () => {
  const unit = getUnit(
    'We know that any of our loaves, whether rye, spelt, or wheat, can be frozen.'
  );
  expect(getShortForms(unit, true)).toEqual([]);
});
