import { analyzeSource, FORMATS, TONES } from '..';
import {
  BAKERY,
  GARDEN,
  generateResult,
  generateTexts,
  SPANISH,
  STORY,
} from './fixtures';

const generateBody = (sourceText, overrides = {}) =>
  generateResult(sourceText, { tone: 'professional', ...overrides }).body;
const TITLED_STORY = `# Saving my bike shop\n\n${STORY}`;

describe('an output omits', () => {
  test.each([
    [
      'an epigraph',
      '"A queue is only a promise to be late."\n\nAna Silva',
      /promise to be late/,
    ],
    [
      'an attribution',
      'Time spent waiting is time lost.\n\n- My first boss, on most mornings',
      /first boss/,
    ],
    ['a reference to a photo', 'The broken rack is on the left.', /on the left/],
    ['a line of code', '.rack { width: 512px; }', /512px/],
  ])('%s', (_, text, pattern) => {
    expect(
      generateBody(`# Saving my bike shop\n\n${text}\n\n${STORY}`, {
        format: 'newsletter',
      })
    ).not.toMatch(pattern);
  });

  test('a signature', () => {
    expect(
      generateBody(`${TITLED_STORY}\n\n- Sam in Leeds, still pedalling`)
    ).not.toContain('Leeds');
  });

  test('a reference to a numbered step', () => {
    expect(
      generateBody(
        GARDEN.replace('Good soil does', 'Repeat step 4 each spring. Good soil does')
      )
    ).not.toContain('step 4');
  });
});

describe('the support of a tip', () => {
  test('is its advice, not the start of an anecdote', () => {
    const anecdote =
      'Last spring I drove to a nursery near the coast with my brother. We wandered around for an hour and argued about lunch. I came home with a muddy car.';
    const source = GARDEN.replace(
      'Look at your last five',
      `${anecdote}\n\nLook at your last five`
    );
    expect(generateBody(source, { format: 'carousel' })).not.toContain('nursery');
  });

  test('never opens with "This is" under its heading', () => {
    const source = GARDEN.replace(
      'Morning water reaches',
      'This is closely related. Morning water reaches'
    );
    expect(generateBody(source, { operation: 'expand' })).not.toContain(
      'closely related'
    );
  });
});

describe('an announced list', () => {
  const source = TITLED_STORY.replace(
    /We changed one rule.*/,
    'We changed our rules the next morning:\n\n- Every customer approves a price limit at the counter.\n- Mechanics finish a repair without a phone call.\n- Punctures skip the queue.'
  );

  test('has a bullet for each item in a post', () => {
    expect(generateBody(source, { format: 'pro_post', operation: 'expand' })).toContain(
      'morning:\n- Every customer approves a price limit at the counter.\n- Mechanics'
    );
  });

  test.each(FORMATS)('is never left after its first item in %s', (format) => {
    const body = generateBody(source, { format });
    expect(body.includes('morning:') && !body.includes('Mechanics finish')).toBe(false);
  });
});

test('the last item of a trailing list is not the takeaway', () => {
  const source = `${TITLED_STORY}\n\nTry one of these:\n\n- Count your jobs.\n- Call a customer.\n- Go for a walk.`;
  expect(generateTexts(source).at(-1)).not.toMatch(/go for a walk/i);
});

test('a numbered list of goals does not close as a procedure', () => {
  const goals = [
    'Run a marathon',
    'Read six books',
    'Write six stories',
    'Learn to swim',
  ];
  const source = `# My resolutions\n\nLast year taught me to set goals.\n\n${goals.map((goal, index) => `${index + 1}. ${goal} before December.`).join('\n')}`;
  expect(generateBody(source)).not.toContain('steps');
});

test('the single bullet of a short note is not an attribution', () => {
  const { units } = analyzeSource(
    'We raised our prices in March.\n- the regulars all stayed'
  );
  expect(units.map(({ quality }) => quality)).toEqual([1, 1]);
});

test('the takeaway is not taken for the hook', () => {
  expect(
    generateTexts(BAKERY.replace(/^.*\n\n/, ''), { format: 'carousel' }).at(-1)
  ).toMatch(/harge what it takes/);
});

test('"This" before a noun of the title needs no earlier sentence', () => {
  const { units } = analyzeSource(`${TITLED_STORY}\n\nThis shop pays three wages.`);
  expect(units.at(-1).needsPrevious).toBe(false);
});

test('a pronoun after a gerund needs the sentence before it', () => {
  const { units } = analyzeSource('I held a limiting belief. Changing it is hard work.');
  expect(units[1].needsPrevious).toBe(true);
});

test('a quotation mark that never closes binds no later sentence', () => {
  const sentences = Array.from(
    { length: 12 },
    (_, index) => `Mechanics fix ${index + 2} bikes a day.`
  );
  const { units } = analyzeSource(`"The rack was full. ${sentences.join(' ')}`);
  expect(units.filter(({ needsNext }) => needsNext)).toEqual([]);
});

test('a sentence that equals the title, but for its apostrophe, appears once', () => {
  const source = `# Don’t hire before you count\n\nDon't hire before you count. ${STORY}`;
  expect(generateBody(source).match(/hire before you count/g)).toHaveLength(1);
});

test('Rewrite keeps the sentences of a paragraph of prose together', () => {
  const paragraphs = ['rye', 'wheat', 'spelt'].map(
    (grain) =>
      `Good ${grain} flour rewards a patient baker with a deep flavour and a long shelf life. It needs a whole night in a cold room before the ${grain} dough is ready for the oven. That slow rise also makes every ${grain} loaf much easier to digest.`
  );
  const body = generateBody(`# Choosing flour\n\n${paragraphs.join('\n\n')}`, {
    operation: 'rewrite',
  });
  const grains = body.match(/rye|wheat|spelt/g);
  expect(grains.filter((grain, index) => grain !== grains[index - 1])).toHaveLength(
    new Set(grains).size
  );
});

describe("a script's hook", () => {
  const generateHook = (sourceText) =>
    generateTexts(sourceText, { format: 'video_script', tone: 'professional' })[0];

  test("is an untitled story's first sentence, without its date", () => {
    expect(generateHook(STORY)).toBe('I almost closed my bike shop.');
  });

  test('drops a tag before the title', () => {
    expect(generateHook(`# [Video] Saving my bike shop\n\n${STORY}`)).toBe(
      'Saving my bike shop.'
    );
  });
});

test("tones differ in a newsletter whose headings are all the author's", () => {
  const source = GARDEN.replace(
    'Hey everyone, welcome back to the blog!',
    '## Why gardens fail'
  )
    .replace(/## Keep a notebook[^]*(?=## Final)/, '')
    .replace('Eight tips', 'Tips');
  expect(
    new Set(TONES.map((tone) => generateBody(source, { format: 'newsletter', tone })))
      .size
  ).toBe(TONES.length);
});

test('a script in another language has no English setup or payoff', () => {
  const { sections } = generateResult(SPANISH, { format: 'video_script' });
  expect(
    sections.flatMap(({ spans }) => spans).filter(({ origin }) => origin === 'generated')
  ).toEqual([]);
});
