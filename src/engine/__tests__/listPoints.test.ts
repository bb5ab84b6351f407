import { generateResult, generateTexts } from './fixtures';
import {
  createArticle,
  CYCLING_INTRODUCTION,
  CYCLING_TIPS,
  CYCLING_TITLE,
  FERRY_STORY,
} from './listFixtures';

const OPTIONS = { format: 'carousel', tone: 'professional' };

const createCyclingArticle = (sections) =>
  createArticle(CYCLING_TITLE, CYCLING_INTRODUCTION, { ...CYCLING_TIPS, ...sections });
const findPoint = (sections, heading) =>
  generateTexts(createCyclingArticle(sections), OPTIONS).find((text) =>
    text.startsWith(heading)
  );
const getTakeaway = (sourceText) => generateTexts(sourceText, OPTIONS).at(-1);

describe('support', () => {
  test('does not end on the common practice that its section corrects', () => {
    const text =
      'Most riders follow the same quiet back streets that they enjoy in summer, long after the first frost has settled on them.\n\nGritted bus routes stay clear of ice from dawn, and their street lamps show every puddle on the way to the office.';
    expect(findPoint({ 'Change your route': text }, 'Change your route')).toContain(
      'Gritted bus routes'
    );
  });

  test('has the sentence that states the point', () => {
    const text =
      'Lamps come in many designs and prices. Shops stock dozens of models for bars and helmets. Catalogues compare their weights in grams.\n\nThe trick is to aim one beam at the road and one at the traffic.';
    expect(findPoint({ 'Carry two lights': text }, 'Carry two lights')).toContain(
      'The trick is'
    );
  });

  test('does not repeat its heading', () => {
    const text =
      'You should check the forecast.\n\nBlack ice forms on clear nights after a wet afternoon.';
    expect(findPoint({ 'Check the forecast': text }, 'Check the forecast')).not.toContain(
      'You should check'
    );
  });
});

describe('opening', () => {
  test('a long introduction continues after the setup', () => {
    const source = createArticle('Keeping a ferry running', FERRY_STORY, {
      'Write every week': 'Letters pile up where a single complaint is lost.',
      'Call the local paper': 'Editors want a story with names and dates.',
      'Ask the neighbours': 'Another district may have a vessel to lend.',
    });
    const texts = generateTexts(source, OPTIONS);
    expect(
      texts.findIndex((text) => text.startsWith('Write every week'))
    ).toBeGreaterThan(2);
  });

  test('a lead-in that is no sentence without its list is omitted', () => {
    const tips = Object.entries(CYCLING_TIPS).map(
      ([lead, text]) => `- **${lead}.** ${text}`
    );
    const source = `# ${CYCLING_TITLE}\n\n${CYCLING_INTRODUCTION}\n\nMy mechanic always points out:\n\n${tips.join('\n')}`;
    expect(generateResult(source, OPTIONS).body).not.toContain('points out.');
  });
});

describe('takeaway', () => {
  test('may refer to the points as "these"', () => {
    const conclusion =
      'These habits will keep you riding safely through the darkest months.';
    expect(getTakeaway(createCyclingArticle({ Conclusion: conclusion }))).toBe(
      conclusion
    );
  });

  test('is not a sentence from a middle point', () => {
    const source = createCyclingArticle({
      'Carry two lights': `${CYCLING_TIPS['Carry two lights']} You should always keep a spare battery with you.`,
    });
    expect(getTakeaway(source)).not.toContain('spare battery');
  });

  test('leaves a short last point its support', () => {
    const text =
      'That is simple.\n\nYou should always choose the safest option when the roads are bad.';
    expect(findPoint({ 'Take the bus': text }, 'Take the bus')).toContain(
      'safest option'
    );
  });
});
