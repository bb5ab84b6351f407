import { analyzeSource } from '..';
import { generateResult } from './fixtures';
import { createCyclingArticle, CYCLING_TIPS, FERRY_STORY } from './listFixtures';

const getOutline = (sourceText) => analyzeSource(sourceText).outlines[0];
const getLeadTexts = (sourceText) =>
  getOutline(sourceText).segments.map(({ lead }) => lead?.text);
const labelHeadings = (getLabel) =>
  Object.fromEntries(
    Object.entries(CYCLING_TIPS).map(([heading, text], index) => [
      `${getLabel(index + 1)} ${heading}`,
      text,
    ])
  );
const CLOSING_SECTION = {
  'The long view':
    'Winter riding rewards steady habits more than courage. Spring arrives sooner for those who kept pedalling.',
};

describe('headings', () => {
  test('an unnumbered heading after numbered ones is no point', () => {
    const source = createCyclingArticle({
      ...labelHeadings((number) => `${number}.`),
      ...CLOSING_SECTION,
    });
    expect(getLeadTexts(source)).toEqual(Object.keys(CYCLING_TIPS));
  });

  test('a heading after a labelled series is no point', () => {
    const source = createCyclingArticle({
      ...labelHeadings((number) => `Week ${number}:`),
      ...CLOSING_SECTION,
    });
    expect(getLeadTexts(source)).toHaveLength(4);
  });

  test('a question that the later headings answer is no point', () => {
    const source = createCyclingArticle({
      'So what can be done?': 'Most of the trouble comes from water, salt and darkness.',
      ...CYCLING_TIPS,
    });
    expect(getLeadTexts(source)).toEqual(Object.keys(CYCLING_TIPS));
  });

  test('two numbered parts are not a list', () => {
    const [first, second] = Object.entries(labelHeadings((number) => `${number}.`));
    expect(
      getOutline(createCyclingArticle(Object.fromEntries([first, second]))).kind
    ).not.toBe('list');
  });

  test('a part of a series is kept without support', () => {
    const sections = {
      ...labelHeadings((number) => `Week ${number}:`),
      'Week 5: Rest days': 'That is why it matters.',
    };
    expect(generateResult(createCyclingArticle(sections)).body).toContain('Week 5');
  });

  test('headings that recur under several parents lead no points', () => {
    const paragraphs = FERRY_STORY.split('\n\n');
    const source = `# Two boats\n\n${paragraphs[0]}\n\n## The old ferry\n\n### Strengths\n\n${paragraphs[1]}\n\n### Weaknesses\n\n${paragraphs[2]}\n\n## The borrowed boat\n\n### Strengths\n\n${paragraphs[3]}\n\n### Weaknesses\n\n${paragraphs[4]}`;
    expect(generateResult(source).body).not.toContain('Strengths');
  });

  test('a newsletter keeps every part of a series', () => {
    const sections = labelHeadings((number) => `Week ${number}:`);
    sections['Week 5: Rest days'] =
      'Ice on the canal path is a reason to walk. One missed ride costs less than a broken wrist.';
    const { body } = generateResult(createCyclingArticle(sections), {
      format: 'newsletter',
    });
    expect(body.match(/Week \d/g)).toHaveLength(5);
  });
});

describe('lists', () => {
  test('a short list inside a story is not its outline', () => {
    const paragraphs = FERRY_STORY.split('\n\n');
    const list =
      '- **Check the tides.** Low water closes the pier.\n- **Bring a coat.** The deck is open.\n- **Book early.** Seats are few.';
    const source = [
      paragraphs[0],
      list,
      ...paragraphs.slice(1),
      FERRY_STORY.replace(/The /g, 'Our '),
    ].join('\n\n');
    expect(getOutline(source).kind).toBe('passages');
  });

  test('tips stay the outline when a longer text follows them', () => {
    const tips = Object.entries(CYCLING_TIPS).map(
      ([lead, support]) => `- **${lead}:** ${support}`
    );
    const source = [
      '# Cycling through winter',
      'A little preparation keeps a bicycle running until spring. These tips have helped me most:',
      tips.join('\n'),
      '## The winter without a ferry',
      FERRY_STORY,
      FERRY_STORY.replace(/The /g, 'Our '),
    ].join('\n\n');
    expect(getLeadTexts(source)).toEqual(Object.keys(CYCLING_TIPS));
  });

  test('a glossary is not a list of points', () => {
    const terms =
      'bow stern keel hull mast boom tiller rudder cleat galley bilge hatch winch anchor'.split(
        ' '
      );
    const entries = terms.map(
      (term, index) =>
        `- The ${term} appears on page ${index + 10} of the sailing manual.`
    );
    expect(getOutline(`# Boat words\n\n${entries.join('\n')}`).kind).toBe('passages');
  });
});
