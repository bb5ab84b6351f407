import { analyzeSource } from '..';
import { isTopicSentence } from '../phrase/findHeading';
import { createExcerpt } from '../plan/excerpts';
import { generateResult } from './fixtures';
import { createTipArticle } from './listFixtures';

function headsParagraph(paragraph) {
  const [first, ...rest] = analyzeSource(paragraph).units.map((unit) =>
    createExcerpt(unit, unit.standaloneText)
  );
  return isTopicSentence(first, rest);
}

function getListText(extraSections) {
  const source = createTipArticle(extraSections);
  return generateResult(source, { format: 'newsletter', tone: 'professional' })
    .sections[2].text;
}

describe('a first sentence', () => {
  test('heads a section that keeps to its subject', () => {
    expect(
      headsParagraph(
        'Old harbours need constant dredging. Every tide carries silt into a harbour. Boats run aground within two seasons.'
      )
    ).toBe(true);
  });

  test('does not head a section on another subject', () => {
    expect(
      headsParagraph(
        'Old harbours need constant dredging. Ticket prices rise every April. Islanders pay half of the fare.'
      )
    ).toBe(false);
  });

  test("does not head a section when it is the author's account", () => {
    expect(
      headsParagraph(
        'I missed the last ferry. The ferry leaves at six in winter. Nobody posts the timetable.'
      )
    ).toBe(false);
  });
});

describe('a long list', () => {
  test('has each heading on its own numbered line', () => {
    const text = getListText({
      'Take the bus':
        'Sheet ice beats every tyre. One missed ride costs less than a broken wrist.',
    });
    expect(text).toMatch(/^5\. Take the bus\nSheet ice/m);
  });

  test('keeps the bullets under an item', () => {
    const text = getListText({
      'Pack a repair kit':
        'A winter kit has three parts:\n\n- A spare tube saves patching with cold hands.\n- Tyre levers spare numb thumbs.\n- A small pump works when cartridges freeze.',
    });
    expect(text).toMatch(/^- A spare tube.+\n- Tyre levers/m);
  });
});
