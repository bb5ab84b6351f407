import { measureOutput, measureSection, relabelSections, renderBody } from '..';
import {
  BAKERY,
  GARDEN,
  GARDEN_TIPS,
  generateResult,
  generateTexts,
  RUNNING_NOTES,
  STORY,
} from './fixtures';

const getLabels = (sourceText, format) =>
  generateResult(sourceText, { format }).sections.map(({ label }) => label);
const createSection = (label, text) => ({
  label,
  text,
  spans: [{ text, origin: 'source', isLead: false }],
});

describe('video script', () => {
  test('has five timed beats', () => {
    expect(getLabels(BAKERY, 'video_script')).toEqual([
      '[0:00–0:03] HOOK',
      '[0:03–0:10] SETUP',
      '[0:10–0:35] VALUE',
      '[0:35–0:40] PAYOFF',
      '[0:40–0:45] CTA',
    ]);
  });

  test('limits each beat to 2.5 words a second', () => {
    const { sections } = generateResult(BAKERY, { format: 'video_script' });
    expect(
      sections.map((section) => measureSection('video_script', section).limit)
    ).toEqual([7, 17, 62, 12, 12]);
  });

  test.each([BAKERY, GARDEN, STORY])(
    'fills at least 85 of its 112 words (%#)',
    (sourceText) => {
      const { count, limit } = measureOutput(
        'video_script',
        generateResult(sourceText, { format: 'video_script' }).sections
      );
      expect(limit).toBe(112);
      expect(count).toBeGreaterThanOrEqual(85);
    }
  );
});

describe('professional post', () => {
  test('is a hook, insights and a takeaway', () => {
    expect(getLabels(BAKERY, 'pro_post').join(' ')).toMatch(/^Hook (Insight )+Takeaway$/);
  });

  test("numbers the author's list", () => {
    expect(generateResult(GARDEN, { format: 'pro_post' }).body).toContain(
      `8. ${GARDEN_TIPS[7]}`
    );
  });
});

describe('thread', () => {
  test('opens with the most striking sentence', () => {
    expect(generateTexts(BAKERY)[0]).toBe(
      'Real talk: we sold out by noon every day and still lost money.'
    );
  });

  test('ends with the takeaway', () => {
    expect(generateTexts(BAKERY).at(-1)).toMatch(
      /harge what it takes to still be here next year\.$/
    );
  });

  test('splits a sentence of over 280 characters at word boundaries', () => {
    const words = Array.from({ length: 90 }, (_, index) => `loaf${index}`);
    const shownWords = generateResult(`We baked ${words.join(' ')}.`).body.match(
      /loaf\d*/g
    );
    expect(shownWords).toEqual(words);
  });

  test('counts the label', () => {
    expect(measureSection('thread', createSection('1/7', 'Hello'))).toEqual({
      count: 9,
      limit: 280,
      unit: 'characters',
    });
  });

  test('counts a short URL as 23 characters', () => {
    expect(measureSection('thread', createSection('1/7', 'a.com')).count).toBe(27);
  });

  test('counts a long URL by its length', () => {
    const url = `https://example.org/${'a'.repeat(40)}`;
    expect(measureSection('thread', createSection('1/7', url)).count).toBe(
      4 + url.length
    );
  });

  test('counts a CJK character twice', () => {
    expect(measureSection('thread', createSection('1/7', '面包')).count).toBe(8);
  });
});

describe('carousel', () => {
  test('uses the opening heading of notes as the hook, with its bullets one to a line', () => {
    const [hook, setup] = generateTexts(RUNNING_NOTES, {
      format: 'carousel',
      tone: 'professional',
    });
    expect(hook).toBe('Why beginners quit');
    expect(setup).toMatch(
      /^They run every run too fast\.\nSoreness peaks on day two, not day one\./
    );
  });

  test("marks a point's lead", () => {
    const { spans } = generateResult(BAKERY, { format: 'carousel' }).sections[2];
    expect(spans.filter(({ isLead }) => isLead).map(({ text }) => text)).toEqual([
      'Cost every recipe before you touch a price.',
    ]);
  });

  test('merges steps that outnumber the slides', () => {
    const steps = [
      'Weigh',
      'Mix',
      'Rest',
      'Fold',
      'Shape',
      'Chill',
      'Cut',
      'Bake',
      'Check',
    ].map((verb) => `${verb} the dough.`);
    const source = `# How to bake a loaf\n\nA good loaf takes two days.\n\n${steps.map((step, index) => `${index + 1}. ${step}`).join('\n')}`;
    expect(
      generateResult(source, { format: 'carousel' }).body.match(/\w+ the dough\./g)
    ).toEqual(steps);
  });
});

describe('newsletter', () => {
  test('takes its subject from the title', () => {
    expect(generateResult(BAKERY, { format: 'newsletter' }).body).toMatch(
      /^Subject: What raising prices taught me\n\n/
    );
  });

  test('shortens a long title at a phrase boundary', () => {
    const source = BAKERY.replace(
      /^.*/,
      '# How I raised every price in my bakery without losing the regulars who built it'
    );
    expect(generateTexts(source, { format: 'newsletter' })[0]).toBe(
      'How I raised every price in my bakery'
    );
  });

  test("heads a section with the point's lead", () => {
    expect(generateResult(BAKERY, { format: 'newsletter' }).sections[2]).toMatchObject({
      label: 'Cost every recipe before you touch a price',
      labelOrigin: 'source',
    });
  });

  test('keeps every item of a long list', () => {
    const { body } = generateResult(GARDEN, { format: 'newsletter' });
    expect(GARDEN_TIPS.filter((tip) => !body.includes(tip))).toEqual([]);
  });

  test('ends with the sign-off name', () => {
    expect(generateResult(BAKERY, { format: 'newsletter', signOff: 'Sam' }).body).toMatch(
      /\n\nThanks for reading,\nSam$/
    );
  });

  test('ends with thanks alone when there is no name', () => {
    expect(generateResult(BAKERY, { format: 'newsletter' }).body).toMatch(
      /\n\nThanks for reading$/
    );
  });

  test('renders a heading that reads "Subject" as a heading', () => {
    expect(
      renderBody('newsletter', [
        { ...createSection('Subject', 'Text.'), labelOrigin: 'source' },
      ])
    ).toBe('Subject\nText.');
  });
});

describe('blog outline', () => {
  test('is a title, why it matters, points and a takeaway', () => {
    expect(getLabels(BAKERY, 'blog_outline').join('|')).toMatch(
      /^Title\|Why this matters\|(Point\|){4,8}Takeaway$/
    );
  });

  test('has bullet marks in the body only', () => {
    const { body, sections } = generateResult(BAKERY, { format: 'blog_outline' });
    expect(body).toContain(`\n- ${sections[2].text}\n`);
  });
});

describe('relabelSections', () => {
  test('renumbers posts', () => {
    const sections = relabelSections('thread', [
      createSection('3/7', 'a'),
      createSection('1/7', 'b'),
    ]);
    expect(sections.map(({ label }) => label)).toEqual(['1/2', '2/2']);
  });

  test('renumbers slides and keeps their roles', () => {
    const sections = relabelSections('carousel', [
      createSection('Slide 4 – Point', 'a'),
      createSection('Slide 1 – Hook', 'b'),
    ]);
    expect(sections.map(({ label }) => label)).toEqual([
      'Slide 1 – Point',
      'Slide 2 – Hook',
    ]);
  });

  test('leaves other formats unchanged', () => {
    const sections = [createSection('Takeaway', 'a')];
    expect(relabelSections('pro_post', sections)).toBe(sections);
  });
});
