import { analyzeSource, generateOutput } from '..';
import {
  BAKERY,
  createRequest,
  GARDEN_TIPS,
  findSentenceIndex,
  generateResult,
  STORY,
} from './fixtures';

const generateBody = (sourceText, overrides) =>
  generateResult(sourceText, { tone: 'professional', ...overrides }).body;

test('consecutive quoted sentences share one pair of quotation marks', () => {
  const source = STORY.split('\n\n')
    .map((paragraph) => `> ${paragraph}`)
    .join('\n\n');
  expect(
    generateBody(`These lines stayed with me.\n\n${source}`, { format: 'newsletter' })
  ).toContain('“We changed one rule the next morning. Every customer');
});

test('a bold label with no punctuation is separate from its sentence', () => {
  const { units } = analyzeSource('- **Rest days** You need one in every week.');
  expect(units.map(({ text }) => text)).toEqual([
    'Rest days',
    'You need one in every week.',
  ]);
});

test('a bold first word of a name is not a label', () => {
  const { units } = analyzeSource('- **Priya** Shah stayed to chat one evening.');
  expect(units).toHaveLength(1);
});

test('"And so" stays before an inverted verb', () => {
  const [unit] = analyzeSource('And so began a long year of repairs.').units;
  expect(unit.standaloneText).toBe('So began a long year of repairs.');
});

test('a script does not say its title again as a sentence', () => {
  const sentence = 'A long queue can look a lot like success';
  const body = generateBody(`# ${sentence}\n\n${STORY}\n\n${sentence}.`, {
    format: 'video_script',
  });
  expect(body.split(sentence)).toHaveLength(2);
});

test('a line that a nested list completes ends with a colon', () => {
  const source = `${STORY}\n\n- A price limit works well when you\n  - agree it at the counter\n  - write it on the ticket`;
  const includedIndexes = [
    findSentenceIndex(source, 'A price'),
    findSentenceIndex(source, 'Agree'),
  ];
  const sentenceOverrides = { includedIndexes, excludedIndexes: [] };
  expect(generateBody(source, { format: 'newsletter', sentenceOverrides })).toContain(
    'works well when you:'
  );
});

test('the setup after a hook from later in the text gives the premise', () => {
  expect(generateBody(BAKERY)).toMatch(/^2\/7 I run a small bakery/m);
});

test("a short bridge to the list ends the hook's post", () => {
  const tips = GARDEN_TIPS.map((tip) => `- ${tip}`).join('\n');
  const source = `Most first gardens fail in July, not in April.\n\nHere's what helps.\n\n${tips}`;
  expect(generateBody(source)).toMatch(
    /^1\/\d+ Most first gardens .* Here's what helps\.$/m
  );
});

test('"So" stays in "So busy that"', () => {
  const [unit] = analyzeSource('So busy that we turned customers away.').units;
  expect(unit.standaloneText).toBe(unit.text);
});

test('a quotation too long for one slide is omitted', () => {
  const quotation =
    '“A queue is only a list of promises that nobody has kept so far. Each bike on the rack stands for a customer who is walking to work in the rain. Nobody ever thanked a mechanic for a full rack, and nobody ever will, in this town or in any other town that I have seen.”';
  const source = STORY.replace('That night', `${quotation}\n\nThat night`);
  expect(generateBody(source, { format: 'newsletter' })).not.toContain(
    'list of promises'
  );
});

test('a last sentence with a low closing rating is not the takeaway', () => {
  const sourceText = STORY.replace(/The wait fell[^]*/, 'The rack now holds six bikes.');
  const analysis = analyzeSource(sourceText);
  for (const { ratings } of analysis.units) ratings.closing = 0.001;
  analysis.units.at(-1).ratings.closing = 0.09;
  const request = createRequest(sourceText, { format: 'blog_outline' });
  const takeaway = generateOutput(request, analysis).sections.at(-1);
  expect(takeaway.text).not.toContain('six bikes');
});
