import { countWords, FORMATS } from '..';
import { generateResult, generateTexts, SPANISH } from './fixtures';

describe('thin sources', () => {
  const ONE_SENTENCE = 'Cold dough is easier to score than warm dough.';

  test('a script keeps its five beats', () => {
    expect(
      generateTexts(ONE_SENTENCE, { format: 'video_script' }).filter(Boolean)
    ).toHaveLength(5);
  });

  test('too few posts set isSourceShort', () => {
    expect(generateResult(ONE_SENTENCE).isSourceShort).toBe(true);
  });

  test('clauses are split to reach the minimum', () => {
    const source =
      'Bread takes time. We mix the dough at night, and we bake the loaves at dawn. Rye holds more water than wheat. Always weigh your flour.';
    expect(generateResult(source)).toMatchObject({
      isSourceShort: false,
      body: expect.stringContaining('We mix the dough at night.'),
    });
  });

  test.each(FORMATS)('%s is empty with no usable sentence', (format) => {
    expect(generateResult('🙂🙂🙂 🎉🎉🎉 🔥🔥🔥 🙂🙂🙂', { format })).toMatchObject({
      body: '',
      sections: [],
    });
  });
});

describe('other languages', () => {
  test.each(FORMATS)('%s has no English phrase', (format) => {
    const sections = generateResult(SPANISH, { format }).sections.filter(
      ({ label }) => label !== 'Sign-off'
    );
    const origins = sections.flatMap(({ spans, labelOrigin }) => [
      labelOrigin,
      ...spans.filter(({ text }) => /[a-z]/.test(text)).map(({ origin }) => origin),
    ]);
    expect(origins).not.toContain('generated');
  });

  test('two CJK characters count as one word', () => {
    expect(countWords('我每周整理食谱 today')).toBe(5);
  });
});
