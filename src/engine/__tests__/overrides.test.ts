import { analyzeSource, FORMATS } from '..';
import { BAKERY, findSentenceIndex, GARDEN, generateResult } from './fixtures';

const CALL_TO_ACTION = 'order a loaf at example.org';

function generateWithOverrides(sourceText, format, overrides, options = {}) {
  return generateResult(sourceText, {
    ...options,
    format,
    sentenceOverrides: { includedIndexes: [], excludedIndexes: [], ...overrides },
  });
}

describe('hook', () => {
  test.each(['video_script', 'pro_post', 'thread', 'carousel'])('opens %s', (format) => {
    const { sections } = generateWithOverrides(BAKERY, format, {
      hookIndex: findSentenceIndex(BAKERY, 'Being busy'),
    });
    expect(sections[0].text).toMatch(/eing busy had hidden the problem\.$/);
  });

  test.each(['newsletter', 'blog_outline'])(
    'opens the text under the headline of %s',
    (format) => {
      const { sections } = generateWithOverrides(
        BAKERY,
        format,
        { hookIndex: findSentenceIndex(BAKERY, 'Being busy') },
        { tone: 'direct' }
      );
      expect(sections[1].text).toMatch(/^Look: being busy had hidden the problem\./);
    }
  );

  test("is reported when it exceeds a script's first beat", () => {
    const hookIndex = findSentenceIndex(BAKERY, 'We sold out');
    expect(
      generateWithOverrides(BAKERY, 'video_script', { hookIndex }).unmetOverrideIndexes
    ).toEqual([hookIndex]);
  });
});

describe('included sentence', () => {
  test.each(FORMATS)('survives Summarise in %s', (format) => {
    const includedIndexes = [findSentenceIndex(GARDEN, 'Radishes')];
    const result = generateWithOverrides(
      GARDEN,
      format,
      { includedIndexes },
      { operation: 'summarise' }
    );
    expect(result).toMatchObject({
      body: expect.stringMatching(/adishes are ready in under a month/),
      unmetOverrideIndexes: [],
    });
  });

  test('comes with the sentence that it refers to', () => {
    const includedIndexes = [findSentenceIndex(GARDEN, 'They also fill')];
    expect(generateWithOverrides(GARDEN, 'thread', { includedIndexes }).body).toContain(
      'Potatoes are cheap to buy. They also fill'
    );
  });

  test('is not reworded by Rewrite', () => {
    const includedIndexes = [findSentenceIndex(GARDEN, 'Digging')];
    expect(
      generateWithOverrides(
        GARDEN,
        'thread',
        { includedIndexes },
        { operation: 'rewrite' }
      ).body
    ).toContain('igging is usually unnecessary.');
  });

  test('is reported when the script has no words left', () => {
    const includedIndexes = analyzeSource(BAKERY).sentences.map((_, index) => index);
    expect(
      generateWithOverrides(BAKERY, 'video_script', { includedIndexes })
        .unmetOverrideIndexes.length
    ).toBeGreaterThan(0);
  });
});

describe('excluded sentence', () => {
  test.each(FORMATS)('appears nowhere in %s', (format) => {
    const excludedIndexes = [findSentenceIndex(BAKERY, 'Cost every')];
    expect(generateWithOverrides(BAKERY, format, { excludedIndexes }).body).not.toMatch(
      /cost every recipe/i
    );
  });

  test('takes the sentence that refers to it along', () => {
    const excludedIndexes = [findSentenceIndex(BAKERY, 'Cost every')];
    expect(
      generateWithOverrides(BAKERY, 'thread', { excludedIndexes }).body
    ).not.toContain('It took me two evenings');
  });

  test('is not shown as a title with the same words', () => {
    const source = BAKERY.replace(/^.*/, '# Being busy had hidden the problem');
    const excludedIndexes = [findSentenceIndex(source, 'Being busy')];
    expect(
      generateWithOverrides(source, 'newsletter', { excludedIndexes }).body
    ).not.toMatch(/being busy/i);
  });

  test('leaves an empty result when it is every sentence', () => {
    const excludedIndexes = analyzeSource(BAKERY).sentences.map((_, index) => index);
    expect(generateWithOverrides(BAKERY, 'thread', { excludedIndexes })).toMatchObject({
      body: '',
      sections: [],
    });
  });
});

describe('call to action', () => {
  test("replaces the tone's in a script", () => {
    const { sections } = generateResult(BAKERY, {
      format: 'video_script',
      callToAction: CALL_TO_ACTION,
    });
    expect(sections[4].spans).toEqual([
      { text: CALL_TO_ACTION, origin: 'source', isLead: false },
    ]);
  });

  test.each(['pro_post', 'thread', 'carousel'])(
    'follows the takeaway in %s',
    (format) => {
      const { sections } = generateResult(BAKERY, {
        format,
        callToAction: CALL_TO_ACTION,
      });
      expect(sections.at(-1).text).toContain(
        `still be here next year.\n${CALL_TO_ACTION}`
      );
    }
  );

  test("comes before a newsletter's sign-off", () => {
    expect(
      generateResult(BAKERY, { format: 'newsletter', callToAction: CALL_TO_ACTION }).body
    ).toContain(`${CALL_TO_ACTION}\n\nThanks for reading`);
  });

  test('is left out where it exceeds the limit', () => {
    const options = { format: 'video_script' };
    expect(
      generateResult(BAKERY, { ...options, callToAction: 'buy '.repeat(13) })
    ).toEqual(generateResult(BAKERY, options));
  });
});

describe('an included sentence over the limit of one section', () => {
  const sentence = `We weighed ${'the flour and the butter and '.repeat(10)}the salt.`;
  const source = BAKERY.replace('Last March', `${sentence} Last March`);
  const includedIndexes = [findSentenceIndex(source, 'We weighed')];

  test('continues in the next post of a thread', () => {
    expect(
      generateWithOverrides(source, 'thread', { includedIndexes }).unmetOverrideIndexes
    ).toEqual([]);
  });

  test('is reported in a carousel', () => {
    expect(
      generateWithOverrides(source, 'carousel', { includedIndexes }).unmetOverrideIndexes
    ).toEqual(includedIndexes);
  });
});
