import { analyzeSource, getSourceWordRatio } from '..';
import { generateResult, generateTexts } from './fixtures';
import {
  createArticle,
  createTipArticle,
  CYCLING_INTRODUCTION,
  CYCLING_TIPS,
} from './listFixtures';

const OPTIONS = { format: 'thread', tone: 'professional' };
const createList = (items) => items.map((item) => `- ${item}`).join('\n');
const CHECKLISTS = {
  'Two months before': [
    'Ask three removal firms for a written quote',
    'Give notice to your landlord in writing',
    'Sell the furniture that will not fit',
    'Book a day of leave from work',
  ],
  'The last week': [
    'Defrost the freezer and dry it well',
    'Label every box with its room',
    'Redirect your post to the new address',
    'Return the books to the library',
  ],
  'Keep in the car': [
    'A kettle and two mugs',
    'Sheets for each bed',
    'The toolbox',
    'Passports and the contract',
  ],
  'On the day': [
    'Read the gas and electricity meters',
    'Photograph every empty room for the deposit',
    'Check the loft and the garden shed',
    'Hand the keys to the agent in person',
  ],
};
const CHECKLIST = createArticle(
  'Moving house without the panic',
  'A house move goes wrong in small ways that a checklist can prevent.',
  Object.fromEntries(
    Object.entries(CHECKLISTS).map(([heading, items]) => [heading, createList(items)])
  )
);
const findPoint = (sourceText, heading, options = OPTIONS) =>
  generateTexts(sourceText, options).find((text) => text.startsWith(heading));

describe('a guide whose sections are lists', () => {
  test.each(Object.entries(CHECKLISTS))('"%s" keeps every item', (heading, items) => {
    expect(findPoint(CHECKLIST, heading)).toBe(
      `${heading}\n${createList(items.map((item) => `${item}.`))}`
    );
  });

  test('phrases on one line form a series', () => {
    expect(
      findPoint(CHECKLIST, 'Keep in the car', { ...OPTIONS, format: 'blog_outline' })
    ).toMatch(/A kettle and two mugs, sheets for each bed, the toolbox, passports/i);
  });

  test("bullets do not lower the share of the author's words", () => {
    const { sections } = generateResult(CHECKLIST, OPTIONS);
    expect(getSourceWordRatio(sections.slice(1, -1))).toBe(1);
  });

  test('the last item is not the takeaway', () => {
    expect(generateTexts(CHECKLIST, OPTIONS).at(-1)).not.toContain('Hand the keys');
  });

  test('an item that refers to omitted text does not open a list', () => {
    const sourceText = CHECKLIST.replace(
      'Defrost the freezer and dry it well',
      'This is the hardest part'
    );
    expect(generateResult(sourceText, OPTIONS).body).not.toContain('This is the hardest');
  });

  test('an excluded item does not appear', () => {
    const index = analyzeSource(CHECKLIST).sentences.findIndex(({ text }) =>
      text.startsWith('Label every box')
    );
    const sentenceOverrides = { includedIndexes: [], excludedIndexes: [index] };
    expect(
      generateResult(CHECKLIST, { ...OPTIONS, sentenceOverrides }).body
    ).not.toContain('Label every box');
  });
});

describe('a list under one tip', () => {
  test('follows its lead-in, whole', () => {
    const items = ['A spare inner tube', 'Two tyre levers', 'A small pump', 'Dry socks'];
    const text = `Every winter rider needs the same kit in the pannier:\n\n${createList(items)}`;
    expect(
      findPoint(createTipArticle({ 'Pack for trouble': text }), 'Pack for')
    ).toContain(`in the pannier:\n${createList(items.map((item) => `${item}.`))}`);
  });

  test('keeps each question with its answer', () => {
    const text = [
      '### Is ice safe to ride on?',
      'Only studded tyres grip on ice.',
      '### Does salt harm the frame?',
      'Steel frames rust unless you rinse them.',
    ].join('\n\n');
    expect(findPoint(createTipArticle({ 'Know the risks': text }), 'Know the')).toContain(
      '- Is ice safe to ride on? Only studded tyres grip on ice.\n- Does salt harm the frame? Steel'
    );
  });
});

test('a table of contents with no heading leaves the sections as the points', () => {
  const headings = Object.keys(CYCLING_TIPS);
  const sourceText = createArticle(
    'Winter riding',
    `${CYCLING_INTRODUCTION}\n\n${createList(headings)}`,
    CYCLING_TIPS
  );
  expect(
    analyzeSource(sourceText).outlines[0].segments.map(({ lead }) => [
      lead.kind,
      lead.text,
    ])
  ).toEqual(headings.map((heading) => ['heading', heading]));
});

test('tips that the author divides into several lists are one list', () => {
  const explain = (tip) =>
    `${tip}. Most people leave this until it is too late, and regret it on the day of the move.`;
  const headings = ['Two months before', 'The last week'];
  const sourceText = createArticle(
    'Moving house without the panic',
    'A house move goes wrong in small ways that a checklist can prevent.',
    Object.fromEntries(
      headings.map((heading) => [heading, createList(CHECKLISTS[heading].map(explain))])
    )
  );
  const { body } = generateResult(sourceText, OPTIONS);
  for (const tip of headings.flatMap((heading) => CHECKLISTS[heading]))
    expect(body).toContain(tip);
});
