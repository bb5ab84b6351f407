import { analyzeSource } from '..';
import { createExcerpt } from '../plan/excerpts';
import { getRemainderCost } from '../plan/findSetup';
import { createPassage } from '../plan/passages';
import { generateResult, generateTexts } from './fixtures';
import {
  createArticle,
  createTipArticle,
  CYCLING_INTRODUCTION,
  CYCLING_TIPS,
  CYCLING_TITLE,
  FERRY_STORY,
} from './listFixtures';

const OPTIONS = { format: 'carousel', tone: 'professional' };

const findPoint = (sections, heading) =>
  generateTexts(createTipArticle(sections), OPTIONS).find((text) =>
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

  test('may continue a first sentence that repeats its heading', () => {
    const text =
      'The second way is to carry lights.\n\nThey should be bright enough to show a pothole at ten metres.';
    expect(findPoint({ 'Carry two lights': text }, 'Carry two lights')).toBe(
      'Carry two lights\nThey should be bright enough to show a pothole at ten metres.'
    );
  });

  test('does not end on a hypothesis', () => {
    const text =
      'Cold air drains a battery within days, so charge both lamps every night.\n\nImagine a dark lane with a lorry behind you.\n\nThat is when it matters, and that is when it will be far too late to go back home and fetch the other one from its charger in the hall.';
    expect(findPoint({ 'Carry two lights': text }, 'Carry two lights')).not.toMatch(
      /behind you\.$/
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
  test('costs more when it stops before a more important sentence', () => {
    const analysis = analyzeSource(FERRY_STORY);
    const introduction = analysis.units.slice(0, 2);
    const [first, second] = introduction;
    const getCost = (importance) => {
      second.ratings.importance = importance;
      return getRemainderCost(
        analysis,
        introduction,
        createPassage(createExcerpt(first, first.text))
      );
    };
    expect(getCost(1)).toBeGreaterThan(getCost(0));
  });

  test('does not stop inside a list of short items', () => {
    const items =
      'tyres lamps mudguards mittens goggles overshoes reflectors batteries grease rags tubes levers pumps bells'
        .split(' ')
        .flatMap((item) => [
          `- Two pairs of spare ${item}`,
          `- Two pairs of older ${item}`,
          `- Two pairs of lighter ${item}`,
        ]);
    const source = createArticle(
      CYCLING_TITLE,
      `${CYCLING_INTRODUCTION}\n\n${items.join('\n')}`,
      CYCLING_TIPS
    );
    expect(generateResult(source, OPTIONS).body).not.toContain('Two pairs');
  });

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
    expect(getTakeaway(createTipArticle({ Conclusion: conclusion }))).toBe(conclusion);
  });

  test('is not a sentence from a middle point', () => {
    const source = createTipArticle({
      'Carry two lights': `${CYCLING_TIPS['Carry two lights']} Remember that safety always comes before speed.`,
    });
    expect(getTakeaway(source)).not.toContain('before speed');
  });

  test('follows the text of a long ending that leads to it', () => {
    const source = createTipArticle({ Conclusion: FERRY_STORY });
    const texts = generateTexts(source, OPTIONS);
    expect(FERRY_STORY).toContain(texts.at(-2).split('.')[0]);
  });

  test('follows the last point when the ending is short', () => {
    const source = createTipArticle({
      Conclusion:
        'My own first winter was hard.\n\nPrepare the bicycle before the frost and you will ride until spring.',
    });
    expect(generateTexts(source, OPTIONS).at(-2)).toMatch(/^Dress in thin layers/);
  });

  test('leaves a short last point its support', () => {
    const text =
      'That is simple.\n\nYou should always choose the safest option when the roads are bad.';
    expect(findPoint({ 'Take the bus': text }, 'Take the bus')).toContain(
      'safest option'
    );
  });
});

test('a name gets its explanation when that is longer than its share', () => {
  const explanation =
    'Studded tyres with a soft winter compound and a few hundred carbide spikes will hold a straight line across the frozen puddles on the canal path even in the first hours after a very hard frost has turned every towpath and cobbled lane in the old town to glass.';
  const sourceText = createTipArticle({ Spikes: explanation });
  expect(
    generateResult(sourceText, { format: 'pro_post', tone: 'professional' }).body
  ).toContain(explanation);
});
