import { TONES } from '..';
import { rewriteText } from '../phrase/rewriteText';
import { getSpanText } from '../text/spanText';
import { TONE_PHRASES } from '../phrase/tones';
import { BAKERY, generateResult, generateTexts } from './fixtures';

const TITLED_ACCOUNT = `# A month on the river

My sister and I spent June on a narrowboat. We set off from Oxford with two bicycles.

The locks took most of each morning. A lock keeper showed us how to tie up.

The towpath ran beside us for the last week. We cycled ahead to buy bread.

We returned the boat at Reading on the last day of the month.`;

const rewriteSentence = (sentence, tone, maxGrowth = undefined) =>
  getSpanText(rewriteText(sentence, tone, maxGrowth));
const getHookOrigins = (tone) =>
  generateResult(TITLED_ACCOUNT, { tone }).sections[0].spans.map(({ origin }) => origin);

describe('substitution', () => {
  test.each([
    ['professional', "But we don't rush.", 'However, we do not rush.'],
    ['casual', 'However, we do not rush.', 'But we don’t rush.'],
    ['educational', 'For instance, mint spreads.', 'To illustrate, mint spreads.'],
    ['authoritative', 'But the frost returned.', 'Yet the frost returned.'],
    ['inspirational', 'Also, mint spreads.', 'What’s more, mint spreads.'],
    ['direct', 'You should never start in May.', 'Never start in May.'],
  ])('follows the %s tone', (tone, sentence, expected) => {
    expect(rewriteSentence(sentence, tone)).toBe(expected);
  });

  test.each([
    ['a negative question', 'professional', "Why don't people water?"],
    ['"’s" for "has"', 'professional', "It's taken years."],
    ['"there’s" before a plural', 'professional', "There's a few left."],
    ['"is not" before a gerund', 'casual', 'The risk is not knowing.'],
    ['an idiom of quantity', 'casual', 'It costs quite a bit more.'],
    ['a compound noun', 'casual', 'Check each time zone.'],
    ['a URL', 'casual', 'See example.com/usually for more.'],
  ])('leaves %s unchanged', (_, tone, sentence) => {
    expect(rewriteSentence(sentence, tone)).toBe(sentence);
  });

  test('is skipped where it exceeds maxGrowth, while the others apply', () => {
    const maxGrowth = { wordCount: 0, characterCount: Infinity };
    expect(rewriteSentence("We don't usually rush.", 'professional', maxGrowth)).toBe(
      "We don't typically rush."
    );
  });

  test('leaves a block quotation unchanged', () => {
    const source = '> Frost usually comes late in the valley. It rarely stays for long.';
    expect(generateResult(source, { operation: 'rewrite' }).body).toContain('usually');
  });
});

describe('tone', () => {
  test('Professional adds no phrase to a titled hook', () => {
    expect(getHookOrigins('professional')).not.toContain('generated');
  });

  test('Direct follows a titled hook with a command', () => {
    expect(generateTexts(TITLED_ACCOUNT, { tone: 'direct' })[0]).toMatch(/\. Read on\.$/);
  });

  test("Expand introduces the author's account as experience", () => {
    const source = BAKERY.replace(/Last March.*\n\n/, '');
    expect(
      generateResult(source, { tone: 'professional', operation: 'expand' }).body
    ).toContain('In practice: it took me two evenings');
  });

  test.each(TONES)("a blog outline's fallback takeaway is no question in %s", (tone) => {
    const source = 'The river froze in March. The ferry stopped for a week.';
    const takeaway = generateTexts(source, { format: 'blog_outline', tone }).at(-1);
    expect(takeaway).toBe(TONE_PHRASES[tone].outlineTakeaways[0]);
  });
});
