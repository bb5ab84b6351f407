import { analyzeSource } from '..';
import { rewriteText } from '../phrase/rewriteText';
import { GARDEN, GARDEN_TIPS, generateResult, generateTexts, STORY } from './fixtures';

const GARDEN_TITLE = 'Eight tips for your first vegetable garden';
/** Has no sentence that hooks better than the title. */
const PLAIN_GARDEN = GARDEN.replace(
  'Most first gardens fail in July, not in April. ',
  ''
);
const UNCONCLUDED_GARDEN = GARDEN.replace(/## Final thoughts[^]*/, '');
const SECTIONS = {
  Hives:
    'A wooden hive lasts for twenty years if the roof stays dry. Cedar costs more than pine and needs no paint.',
  Smokers:
    'Cool smoke calms a colony within a minute. Dry pine needles burn slowly and leave little tar.',
  Swarms:
    'A crowded colony raises a new queen in late spring. Half of the bees then leave with the old queen.',
  Honey:
    'A strong colony stores far more honey than winter requires. The surplus is ready when the cells are capped.',
};

const createEssay = (sections) =>
  [
    '# A year of keeping bees',
    'Bees ask for little time. A beekeeper opens each hive about once a week in summer.',
    ...Object.entries(sections).map(([heading, text]) => `## ${heading}\n\n${text}`),
  ].join('\n\n');
const getTakeaway = (sourceText, overrides) =>
  generateTexts(sourceText, overrides).at(-1);
const rewriteSentence = (sentence, tone) =>
  rewriteText(sentence, tone)
    .map(({ text }) => text)
    .join('');

describe('hook', () => {
  test("a title is followed by the author's sentence", () => {
    expect(generateTexts(PLAIN_GARDEN, { tone: 'direct' })[0]).toMatch(
      new RegExp(`^${GARDEN_TITLE}\\n\\w.+\\.$`)
    );
  });

  test('a title loses a count that the output breaks, whatever it counts', () => {
    const source = PLAIN_GARDEN.replace(
      GARDEN_TITLE,
      'Ten surprises of a vegetable garden'
    );
    expect(generateTexts(source, { format: 'blog_outline' })[0]).toBe(
      'Surprises of a vegetable garden'
    );
  });

  test('a plural noun loses its capital after a lead-in', () => {
    expect(
      generateTexts('Coaches do not win games. Players win them in training.')[0]
    ).toMatch(/: coaches do not/);
  });
});

describe('takeaway', () => {
  test.each([
    ['a credit', 'Cover photo by Ana Silva.'],
    ['a disclaimer', 'All opinions are my own.'],
    ['a wish', 'May every garden be green this year!'],
    ['a promise of more', 'There is more to tell, but that is for another time.'],
  ])('is never %s', (_, lastLine) => {
    expect(getTakeaway(`${STORY}\n\n${lastLine}`)).toMatch(/count what is waiting/i);
  });

  test('is announced when it is a lesson', () => {
    expect(getTakeaway(GARDEN)).toMatch(/^If you keep one thing: /);
  });

  test("has no lead-in when it is a story's last event", () => {
    const source = STORY.replace(/\n\nA queue.*$/, '');
    const { spans } = generateResult(source).sections.at(-1);
    expect(spans.map(({ origin }) => origin)).toEqual(['source']);
  });

  test('is not a detail of the last tip', () => {
    expect(getTakeaway(UNCONCLUDED_GARDEN)).not.toMatch(/flower|leek|plot/i);
  });
});

describe('points', () => {
  const getHeadings = (sections) => {
    const lines = generateResult(createEssay(sections)).body.split('\n');
    return Object.keys(sections).filter((heading) =>
      lines.some((line) => line.replace(/^\S+ /, '') === heading)
    );
  };

  test('informative headings all lead their points', () => {
    expect(getHeadings(SECTIONS)).toEqual(Object.keys(SECTIONS));
  });

  test('a structural heading leads no point', () => {
    const sections = { 'A Story': 'My first colony died in March.', ...SECTIONS };
    expect(getHeadings(sections)).toEqual(Object.keys(SECTIONS));
  });

  test('too few headings for every point are all left out', () => {
    const { Hives, Smokers, Swarms, Honey } = SECTIONS;
    expect(
      getHeadings({ Hives: `${Hives} ${Smokers}`, Swarms: `${Swarms} ${Honey}` })
    ).toEqual([]);
  });
});

test("a newsletter's opening has no bridge to its points", () => {
  const { sections } = generateResult(GARDEN, { format: 'newsletter' });
  expect(sections[1].spans.map(({ origin }) => origin)).toEqual(['source']);
});

test.each([
  ['an omitted verb phrase', 'Find a good partner. Once you do, the work gets easier.'],
  ['the answer to a verbless question', 'A food business? Keep the ingredients fresh.'],
  [
    'an opening "It"',
    'Open source changes incentives. It shares the tools, so it is easier to cooperate.',
  ],
])('%s needs the sentence before it', (_, source) => {
  expect(analyzeSource(source).units[1].needsPrevious).toBe(true);
});

test('front matter with no fence gives the title', () => {
  const source = `Title: ${GARDEN_TIPS[0]}\nDate: 2020-04-01\nSlug: soil\n\n${STORY}`;
  expect(analyzeSource(source).title).toBe(GARDEN_TIPS[0]);
});

describe('Rewrite', () => {
  test('Professional writes out a contraction', () => {
    expect(rewriteSentence("Rest when you're tired.", 'professional')).toBe(
      'Rest when you are tired.'
    );
  });

  test('Casual contracts', () => {
    expect(rewriteSentence('Rest when you are tired.', 'casual')).toBe(
      'Rest when you’re tired.'
    );
  });

  test('a contraction never ends a clause', () => {
    expect(rewriteSentence('Tell me if you are.', 'casual')).toBe('Tell me if you are.');
  });
});
