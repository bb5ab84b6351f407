import { countWords } from '../text/countWords';
import { generateTexts } from './fixtures';
import {
  createArticle,
  createCyclingArticle,
  createTipArticle,
  CYCLING_TIPS,
  FERRY_STORY,
} from './listFixtures';

const LONG_CONCLUSION =
  'You will ride through the whole winter if you prepare the bicycle before the first frost arrives.';
const CONCLUDED_ARTICLE = createTipArticle({ Conclusion: LONG_CONCLUSION });

const generateBeats = (sourceText, overrides) =>
  generateTexts(sourceText, {
    format: 'video_script',
    tone: 'professional',
    ...overrides,
  });
const getValueLines = (sourceText, overrides) =>
  generateBeats(sourceText, overrides)[2].split('\n');

test('a conclusion that is too long for the payoff ends the value', () => {
  expect(getValueLines(CONCLUDED_ARTICLE).at(-1)).toBe(LONG_CONCLUSION);
});

test('Rewrite reorders the items and keeps the conclusion last', () => {
  const lines = getValueLines(CONCLUDED_ARTICLE, { operation: 'rewrite' });
  expect(lines[0]).not.toMatch(/^Fit wider tyres/);
  expect(lines.at(-1)).toMatch(/first frost arrives\.$/);
});

test('an opening that is too long for the setup starts the value', () => {
  const opening =
    'Winter mornings in northern cities put most regular bicycle commuters back on crowded buses for five long dark months of every year.';
  expect(getValueLines(createArticle('Winter riding', opening, CYCLING_TIPS))[0]).toBe(
    opening
  );
});

test('a short list is filled to 85 words', () => {
  const sections = Object.fromEntries(Object.entries(CYCLING_TIPS).slice(0, 3));
  const beats = generateBeats(createCyclingArticle(sections));
  expect(countWords(beats.join(' '))).toBeGreaterThanOrEqual(85);
});

test('the labels of long sections are not read aloud', () => {
  const sections = Object.fromEntries(
    ['Spring', 'Summer', 'Autumn'].map((season, index) => [
      `${index + 1}. ${season} crossings`,
      FERRY_STORY.replace(/\. /g, ` that ${season.toLowerCase()}. `),
    ])
  );
  const source = createArticle(
    'A year without a ferry',
    'Our island lost its only boat.',
    sections
  );
  expect(getValueLines(source).join(' ')).not.toContain('crossings');
});
