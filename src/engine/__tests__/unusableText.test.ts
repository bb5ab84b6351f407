import { analyzeSource, generateOutput } from '..';

const ESSAY =
  'Small teams hire slowly. A bad hire costs a year. We read every cover letter twice.';

test('a time marker in a Markdown transcript is removed', () => {
  const { units } = analyzeSource(`# **Hiring**\n\n[Time 0:03:32]\n\n${ESSAY}`);
  expect(units.map(({ text }) => text).join(' ')).toBe(ESSAY);
});

test('a sentence with an email address is not selected', () => {
  const sourceText = `${ESSAY} Always send your letter to jobs@example.org before Friday.`;
  const request = {
    format: 'pro_post',
    operation: 'repurpose',
    tone: 'casual',
    variantIndex: 0,
    signOff: '',
  };
  expect(generateOutput({ ...request, sourceText }).body).not.toContain('@');
});

test('a sentence that omits its predicate needs the previous one', () => {
  const { units } = analyzeSource(
    'Talent is not required. Showing us that you really care about the daily work is.'
  );
  expect(units[1].needsPrevious).toBe(true);
});
