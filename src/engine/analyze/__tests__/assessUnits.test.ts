import { closeLeadIn } from '../leadIns';
import { MIN_SELECTABLE_QUALITY } from '../quality';
import { readUnits } from '../readUnits';

const OPENING = 'The kiln cracked on a Monday.';
const ENDING = 'Clay needs a week to dry. Glaze hides few faults.';

const findUnit = (sourceText, word) =>
  readUnits(sourceText).units.find(({ text }) => text.includes(word));
const assessSentence = (sentence) =>
  readUnits(`${OPENING} ${sentence}\n\n${ENDING}`).units[1];

describe('quality', () => {
  test.each([
    'The blurry clip below shows a bowl collapsing.',
    'I’ll briefly describe my firing schedule.',
    'Let’s look at the glaze.',
    'Shameless plug: my mugs are on sale.',
    'Buy a wheel from [here](https://example.org/wheels) first.',
    'Wedge the clay as in Figure 2.',
    'Thanks to Mara for reading a draft.',
  ])('omits "%s"', (sentence) => {
    expect(assessSentence(sentence).quality).toBeLessThan(MIN_SELECTABLE_QUALITY);
  });

  test.each([
    'Never fire a kiln below the recommended temperature.',
    'Keep your hands above water.',
    'Clay is patient -- potters are not.',
    'Figure out the shrinkage first.',
    'Thanks to the dry summer, we fired twice a week.',
    'Thickness and cracking are linked.',
    'Let’s celebrate every pot that survives.',
  ])('keeps "%s"', (sentence) => {
    expect(assessSentence(sentence).quality).toBeGreaterThan(0.6);
  });

  test.each([
    ['removed code', 'A typical firing schedule might read\n\n```\n600 1200\n```'],
    ['a heading', 'A typical mistake is that...\n\n## ...pots dry too fast'],
  ])('omits an unfinished lead-in to %s', (_, text) => {
    const { quality } = findUnit(`${OPENING}\n\n${text}\n\n${ENDING}`, 'typical');
    expect(quality).toBeLessThan(MIN_SELECTABLE_QUALITY);
  });
});

test('the text under a request for comments is boilerplate', () => {
  const text = `${OPENING} ${ENDING}\n\n## Share your thoughts\n\nEvery kiln differs.`;
  expect(findUnit(text, 'differs').role).toBe('boilerplate');
});

describe('needsPrevious', () => {
  test.each([
    'To realise that the whole batch is lost.',
    'Indeed, is a hard craft to learn.',
    'A long grey morning of dust, shards and cold tea in the yard.',
    '…or so the repairer claimed.',
    'It’s a habit that ruins shelves.',
    'E.g. porcelain warps in a cool corner.',
    'And made me a far more patient potter than before.',
    'Instead of the usual glaze, I tried ash.',
  ])('is true for "%s"', (sentence) => {
    expect(assessSentence(sentence).needsPrevious).toBe(true);
  });

  test.each([
    'To centre clay is to slow down.',
    'Were I younger, I would build a wood kiln.',
    'When it comes to glaze, thinner is safer.',
    'The idea of a perfect pot stops many beginners.',
    'The next time a pot cracks, keep the pieces.',
    'For cheaper clay, dig some.',
  ])('is false for "%s"', (sentence) => {
    expect(assessSentence(sentence).needsPrevious).toBe(false);
  });

  test('is true for a short answer to a question', () => {
    const text = `${OPENING} What should a potter buy first? A scale is enough.`;
    expect(findUnit(text, 'scale').needsPrevious).toBe(true);
  });

  test('is false after the label of a summary', () => {
    const text = `${OPENING}\n\n**TL;DR:** Slow drying prevents most cracks.`;
    expect(findUnit(text, 'Slow').needsPrevious).toBe(false);
  });

  test.each(['## How not to fire a kiln', '## Bad habits', 'Things I never do:'])(
    'is true for an item under "%s"',
    (introduction) => {
      const text = `${OPENING}\n\n${introduction}\n\n- Open the lid early.\n- Stack wet pots.`;
      expect(findUnit(text, 'Stack').needsPrevious).toBe(true);
    }
  );
});

test('a warning keeps the opening that makes it one', () => {
  const sentence = 'The last thing you want to do is open a hot kiln.';
  expect(assessSentence(sentence).standaloneText).toBe(sentence);
});

test('a numbered way loses its number', () => {
  expect(
    assessSentence('The fourth way is to dry pots upside down.').standaloneText
  ).toBe('Dry pots upside down.');
});

describe('closeLeadIn', () => {
  test.each([
    'In particular she points out:',
    'In practice that means:',
    'A careful potter needs to track:',
    'There is a difference between:',
    'As the manual notes, they crack:',
  ])('rejects "%s"', (leadIn) => {
    expect(closeLeadIn(leadIn)).toBeNull();
  });

  test('closes a complete clause', () => {
    expect(closeLeadIn('A firing has three steps:')).toBe('A firing has three steps.');
  });
});

describe('block quotations', () => {
  const QUOTATION = '> Fire decides everything. A potter only proposes. Ash is a gift.';

  test('are omitted from an article', () => {
    const { quality } = findUnit(`${OPENING}\n\n${QUOTATION}\n\n${ENDING}`, 'Fire');
    expect(quality).toBeLessThan(MIN_SELECTABLE_QUALITY);
  });

  test('get quotation marks when they are most of the source', () => {
    expect(findUnit(`${OPENING}\n\n${QUOTATION}`, 'Fire')).toMatchObject({
      standaloneText: '“Fire decides everything.”',
      quality: 1,
    });
  });

  test('are the author’s words when they are the whole source', () => {
    expect(findUnit(QUOTATION, 'Fire').text).toBe('Fire decides everything.');
  });

  test('are the author’s words after a summary label', () => {
    const text = `${OPENING}\n\n> TL;DR: Slow drying prevents most cracks.\n\n${ENDING}`;
    expect(findUnit(text, 'Slow').isQuoted).toBe(false);
  });

  test('include the paragraph after an attribution', () => {
    const text = `${OPENING} My teacher replied:\n\nFire decides everything.\n\n${ENDING}`;
    expect(findUnit(text, 'Fire').isQuoted).toBe(true);
  });
});
