import { analyzeSource } from '..';
import { BAKERY, GARDEN, GARDEN_TIPS, RUNNING_NOTES, SPANISH, STORY } from './fixtures';

/** The unit for `sentence`, analysed after an unrelated first sentence. */
const analyzeSentence = (sentence) =>
  analyzeSource(`The oven broke on a Monday. ${sentence}`).units[1];
const getLeadTexts = (sourceText) =>
  analyzeSource(sourceText).outlines[0].segments.map(({ lead }) => lead?.text);

describe('dependency on the previous sentence', () => {
  test.each([
    'This made the dough rise.',
    'They never came back.',
    'She asked for a refund.',
    'We sold it for a dollar.',
    'For example, rye needs more water.',
    'If that happens, start again.',
    'Most close within a year.',
    'You should too.',
    'Not a chance.',
  ])('"%s" needs it', (sentence) => {
    expect(analyzeSentence(sentence).needsPrevious).toBe(true);
  });

  test.each([
    'It is easy to overproof a loaf.',
    'This year we opened a second shop.',
    'Cut the menu before you raise it.',
    'Priya said that her order was late.',
    'But rye needs more water than wheat.',
  ])('"%s" stands alone', (sentence) => {
    expect(analyzeSentence(sentence).needsPrevious).toBe(false);
  });
});

describe('commands', () => {
  test.each([
    'Cost every recipe first.',
    'Never skip the rest.',
    'If it sticks, add flour.',
  ])('"%s" is one', (sentence) => {
    expect(analyzeSentence(sentence).isImperative).toBe(true);
  });

  test.each([
    'Walk breaks are training.',
    'Release notes help everyone.',
    'Work takes time.',
  ])('"%s" is not one', (sentence) => {
    expect(analyzeSentence(sentence).isImperative).toBe(false);
  });
});

test('a connective is removed from the standalone text', () => {
  expect(analyzeSentence('However, rye needs more water.').standaloneText).toBe(
    'Rye needs more water.'
  );
});

test('a spoken enumerator is removed from the standalone text', () => {
  expect(analyzeSentence('The second step is to fold the dough.').standaloneText).toBe(
    'Fold the dough.'
  );
});

test('a view that the next sentence rejects needs that sentence', () => {
  const { units } = analyzeSource(
    'You might think that rye is easy. But it sticks to everything.'
  );
  expect(units[0].needsNext).toBe(true);
});

test('a greeting is boilerplate and stays in the sentence list', () => {
  expect(analyzeSource(GARDEN).sentences[0]).toMatchObject({
    text: 'Hey everyone, welcome back to the blog!',
    role: 'boilerplate',
  });
});

test('a sentence with frequent keywords outranks its neighbour', () => {
  const { sentences } = analyzeSource(
    'Sourdough bread needs time. The van was late again. Good sourdough bread starts with flour. Sourdough keeps longer than other bread.'
  );
  expect(sentences[2].score).toBeGreaterThan(sentences[1].score);
});

test("a sponsor's message is boilerplate up to the last mention of the sponsor", () => {
  const { sentences } = analyzeSource(
    '0:01\nThis episode is brought to you by Crumbly. Great bread needs great tins.\n0:09\nCrumbly makes the best tins. Rye needs more water than wheat.'
  );
  expect(sentences.map(({ role }) => role === 'boilerplate')).toEqual([
    true,
    true,
    true,
    false,
  ]);
});

test('everything under a closing FAQ heading is boilerplate', () => {
  const { sentences } = analyzeSource(
    `${GARDEN}\n\n## FAQ\n\n### Can I sow in winter?\n\nBroad beans survive most frosts.`
  );
  expect(sentences.at(-1)).toMatchObject({
    text: 'Broad beans survive most frosts.',
    role: 'boilerplate',
  });
});

test('a sentence with an unlisted verb is not a fragment', () => {
  expect(analyzeSentence('Most ferns wilt from too much water.').isFragment).toBe(false);
});

test('a quotation that is never closed is not selected', () => {
  expect(analyzeSentence('The baker said “rye is difficult to shape.').quality).toBe(0);
});

describe('outline', () => {
  test('headings become the points, without the concluding one', () => {
    expect(getLeadTexts(GARDEN)).toEqual(GARDEN_TIPS);
  });

  test('paragraphs that open with a command become the points', () => {
    expect(getLeadTexts(BAKERY)).toEqual([
      'Cost every recipe before you touch a price.',
      'Cut the menu before you raise it.',
      'Tell customers early and tell them why.',
      'Raise prices once, and by enough.',
    ]);
  });

  test('the list of advice in notes becomes the points', () => {
    expect(analyzeSource(RUNNING_NOTES).outlines[0].heading?.text).toBe('What works');
  });

  test('bold labels become the points', () => {
    const source = `Good bread takes a few habits.\n\n- **Weigh it:** Cups vary by a fifth or more.\n- **Wait for it:** Slow dough has more flavour.\n- **Cool it:** A hot loaf slices badly.`;
    expect(getLeadTexts(source)).toEqual(['Weigh it', 'Wait for it', 'Cool it']);
  });

  test('a story is sequential prose', () => {
    expect(analyzeSource(STORY).outlines[0]).toMatchObject({
      kind: 'passages',
      isSequential: true,
    });
  });
});

describe('topic', () => {
  test('comes from the title', () => {
    expect(analyzeSource(BAKERY).topic).toBe('raising prices');
  });

  test("comes from a speaker's announcement", () => {
    expect(
      analyzeSource("Today we're talking about cold proofing. Chill the dough overnight.")
        .topic
    ).toBe('cold proofing');
  });

  test.each(['More on prices', 'Why prices'])('is not the whole of "%s"', (title) => {
    const { topic } = analyzeSource(BAKERY.replace(/^.*/, `# ${title}`));
    expect(topic).not.toBe(title.toLowerCase());
  });

  test('is null when nothing names it', () => {
    expect(analyzeSource(STORY).topic).toBeNull();
  });

  test('is null in another language', () => {
    expect(analyzeSource(SPANISH).topic).toBeNull();
  });
});

test.each([
  ['emoji', '🙂🙂🙂 🎉🎉🎉 🔥🔥🔥 🙂🙂🙂'],
  ['URLs', 'https://example.org/a https://example.org/b'],
  ['markup', '---\n\n![](a.png)\n\n<br><hr>\n\n***'],
])('a source of only %s has no usable sentence', (_, sourceText) => {
  expect(analyzeSource(sourceText).hasUsableSentence).toBe(false);
});
