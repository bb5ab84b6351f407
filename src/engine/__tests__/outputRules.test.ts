import { analyzeSource, countWords, FORMATS, TONES, VARIANT_COUNT } from '..';
import { rewriteText } from '../phrase/rewriteText';
import { TONE_PHRASES } from '../phrase/tones';
import { getShortForms } from '../plan/shorten';
import { truncateText } from '../text/textLimit';
import {
  BAKERY,
  GARDEN,
  GARDEN_TIPS,
  generateResult,
  generateTexts,
  STORY,
} from './fixtures';

const VARIANT_INDEXES = Array.from({ length: VARIANT_COUNT }, (_, index) => index);
const getBody = (sourceText, overrides) => generateResult(sourceText, overrides).body;
const getWordCount = (overrides) =>
  countWords(generateTexts(GARDEN, overrides).join(' '));
const getTipOrder = (body) =>
  GARDEN_TIPS.filter((tip) => body.includes(tip)).sort(
    (left, right) => body.indexOf(left) - body.indexOf(right)
  );
const shortenSentence = (sentence) =>
  getShortForms(analyzeSource(sentence).units[0], true).map(({ text }) => text);
const rewriteSentence = (sentence) =>
  rewriteText(sentence, 'casual')
    .map(({ text }) => text)
    .join('');

test.each(FORMATS)('%s has no greeting or promotion', (format) => {
  expect(getBody(GARDEN, { format, operation: 'expand' })).not.toMatch(
    /welcome back|follow me/i
  );
});

test('a sentence that refers to its predecessor never appears without it', () => {
  const bodies = VARIANT_INDEXES.map((variantIndex) =>
    getBody(STORY, { variantIndex, operation: 'summarise' })
  );
  expect(
    bodies.filter(
      (body) => body.includes('She asked why') && !body.includes('named Priya')
    )
  ).toEqual([]);
});

test('a title that promises eight tips is followed by eight', () => {
  const body = getBody(GARDEN, { format: 'blog_outline' });
  expect(body).toMatch(/^Eight tips/);
  expect(getTipOrder(body)).toEqual(GARDEN_TIPS);
});

test('a title loses its count when the format holds fewer points', () => {
  expect(generateTexts(GARDEN, { format: 'carousel', tone: 'direct' })[0]).not.toMatch(
    /eight/i
  );
});

test('a name keeps its capital after a lead-in', () => {
  const source =
    'Priya never paid for a single repair. We thanked Priya every week for the customers she sent.';
  expect(generateTexts(source)[0]).toMatch(/: Priya never/);
});

test("a title of two sentences gives its first as a script's hook", () => {
  const source = BAKERY.replace(
    /^.*/,
    '# Low prices will sink you. Here is what works instead.'
  );
  expect(generateTexts(source, { format: 'video_script' })[0]).toBe(
    'Low prices will sink you.'
  );
});

test("a conclusion too long for a script's payoff ends the value beat", () => {
  const conclusion =
    'Every shop owner should count the jobs that are waiting before hiring more hands.';
  const source = STORY.replace(/A queue.*$/, conclusion);
  expect(generateTexts(source, { format: 'video_script' })[2].endsWith(conclusion)).toBe(
    true
  );
});

describe('shortening', () => {
  test('drops a trailing clause', () => {
    expect(
      shortenSentence('We raised our prices in March, which surprised the regulars.')
    ).toEqual(['We raised our prices in March.']);
  });

  test('keeps a clause that qualifies the statement', () => {
    expect(
      shortenSentence('We can bake the rye today; but only if the flour arrives.')
    ).toEqual([]);
  });

  test('keeps the reason of a negated statement', () => {
    expect(shortenSentence('We did not close the shop because sales were low.')).toEqual(
      []
    );
  });

  test('truncation ends at a word boundary', () => {
    expect(truncateText('one two three', { wordCount: 5, characterCount: 10 })).toBe(
      'one two'
    );
  });

  test('truncation never splits a grapheme', () => {
    expect(truncateText('👩‍👩‍👧👩‍👩‍👧', { wordCount: 5, characterCount: 20 })).toBe('👩‍👩‍👧');
  });
});

describe('operations', () => {
  const WRITTEN_FORMATS = FORMATS.filter((format) => format !== 'video_script');

  test.each(FORMATS)('Summarise is 30 to 55%% of Repurpose in %s', (format) => {
    const ratio =
      getWordCount({ format, operation: 'summarise' }) / getWordCount({ format });
    expect(ratio).toBeGreaterThanOrEqual(0.3);
    expect(ratio).toBeLessThanOrEqual(0.55);
  });

  test.each(WRITTEN_FORMATS)('Expand is 125 to 175%% of Repurpose in %s', (format) => {
    const ratio =
      getWordCount({ format, operation: 'expand' }) / getWordCount({ format });
    expect(ratio).toBeGreaterThanOrEqual(1.25);
    expect(ratio).toBeLessThanOrEqual(1.75);
  });

  test('Expand adds a connector to some points only', () => {
    const points = generateResult(GARDEN, { operation: 'expand' }).sections.slice(2, -1);
    const connectedCount = points.filter(({ spans }) =>
      spans.some(({ origin }) => origin === 'generated')
    ).length;
    expect(connectedCount).toBeGreaterThan(0);
    expect(connectedCount).toBeLessThan(points.length / 2);
  });

  test('Rewrite reorders tips', () => {
    const order = getTipOrder(getBody(GARDEN, { operation: 'rewrite' }));
    expect(order).not.toEqual(GARDEN_TIPS);
    expect([...order].sort()).toEqual([...GARDEN_TIPS].sort());
  });

  test('Rewrite keeps steps in order', () => {
    const source = GARDEN.replace('Eight tips for', 'Eight steps to');
    expect(getTipOrder(getBody(source, { operation: 'rewrite' }))).toEqual(GARDEN_TIPS);
  });

  test('a substituted word is marked as generated', () => {
    expect(
      rewriteText('Soak the bed in order to cool it.', 'casual').filter(
        ({ origin }) => origin === 'generated'
      )
    ).toEqual([{ text: 'to', origin: 'generated', isLead: false }]);
  });

  test.each([
    ['a quotation', 'She said “it is usually late” and left.'],
    ['a name', 'We read Mostly Harmless twice.'],
    ['a word after an article', 'We lost an entire batch.'],
  ])('substitution leaves %s unchanged', (_, sentence) => {
    expect(rewriteSentence(sentence)).toBe(sentence);
  });
});

describe('tones', () => {
  test.each(FORMATS)('all six differ in %s', (format) => {
    expect(new Set(TONES.map((tone) => getBody(GARDEN, { format, tone }))).size).toBe(
      TONES.length
    );
  });

  test.each(['video_script', 'pro_post', 'thread', 'carousel'])(
    'Professional and Direct word the hook differently in %s',
    (format) => {
      expect(generateTexts(BAKERY, { format, tone: 'professional' })[0]).not.toBe(
        generateTexts(BAKERY, { format, tone: 'direct' })[0]
      );
    }
  );

  test.each(TONES)("the %s phrases fit a script's beats", (tone) => {
    const {
      plainHooks,
      callOpeners,
      callsToAction,
      listTakeaways,
      stepTakeaways,
      plainTakeaways,
    } = TONE_PHRASES[tone];
    const getMaxWordCount = (phrases) => Math.max(...phrases.map(countWords));
    expect(getMaxWordCount(plainHooks)).toBeLessThanOrEqual(7);
    expect(
      getMaxWordCount([...listTakeaways, ...stepTakeaways, ...plainTakeaways])
    ).toBeLessThanOrEqual(12);
    expect(
      getMaxWordCount(callOpeners) + getMaxWordCount(callsToAction)
    ).toBeLessThanOrEqual(12);
  });
});

describe('variants', () => {
  test('the same request gives the same result', () => {
    expect(generateResult(GARDEN, { variantIndex: 7 })).toEqual(
      generateResult(GARDEN, { variantIndex: 7 })
    );
  });

  test.each(FORMATS)('all twenty differ in %s', (format) => {
    expect(
      new Set(
        VARIANT_INDEXES.map((variantIndex) => getBody(GARDEN, { format, variantIndex }))
      ).size
    ).toBe(VARIANT_COUNT);
  });

  test("most differ in the author's words, not only in a phrase", () => {
    const getSourceText = (variantIndex) =>
      generateResult(GARDEN, { variantIndex })
        .sections.flatMap(({ spans }) =>
          spans.filter(({ origin }) => origin === 'source').map(({ text }) => text)
        )
        .join('');
    expect(new Set(VARIANT_INDEXES.map(getSourceText)).size).toBeGreaterThanOrEqual(15);
  });
});
