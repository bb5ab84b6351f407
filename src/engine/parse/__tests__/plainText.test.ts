import { parseSource } from '../parseSource';
import { describeBlocks, parseSentences } from './helpers';

const BODY = 'A blunt chisel needs more force, and more force is how people get hurt.';

describe('prose that only resembles markup', () => {
  test.each([
    ['multiplication', 'The tray holds 2*3*4 rolls, or 2 ** 3 large ones.'],
    ['underscores', 'Open unit_cost_sheet and copy last_year_total.'],
    ['a tilde', 'It takes ~5 minutes and saves ~10% of the flour.'],
    ['angle brackets', 'Return a List<String> and sign with <your name> below.'],
    ['an ampersand', 'R&D and Q&A; both take time.'],
    ['square brackets', 'He wrote that it was rong [sic] and left (early).'],
    ['a hashtag inside a sentence', 'We were #1 in town and #proud of it.'],
    ['a number sign', '# of orders doubled in June.'],
    ['a year', '1999 was the year that we opened.'],
    ['a negative number', '-5 degrees is too cold for glue.'],
    ['a label', 'Note: the glue needs an hour.'],
    ['a written hesitation', 'The answer was, um, not what we had had in mind.'],
    ['a URL', 'See https://example.org/a_b_c?x=1&y=2#top for the plans.'],
    [
      'a long sentence with no period',
      'we sanded the top twice and then oiled it before the first frost came',
    ],
  ])('keeps %s', (_, text) => {
    expect(parseSource(text)).toMatchObject({
      sourceKind: 'prose',
      blocks: [{ sentences: [text] }],
    });
  });

  test.each([
    ['recipe fractions', ['1/3 cup of oil goes in first.', '2/3 cup of milk follows.']],
    [
      'a schedule',
      ['9:00 Doors open and coffee is served.', '9:30 The first class starts upstairs.'],
    ],
    [
      'clock times',
      ['10:45 was lunch for all of us.', '11:12 saw us back at the bench.'],
    ],
    ['a list of chapters', ['0:00 Intro', '1:24 Choosing wood', '4:51 Glue']],
    [
      'a glossary',
      ['Kerf: The slot that a saw cuts.', 'Burr: The wire edge on a blade.'],
    ],
    [
      'repeated labels',
      ['Problem: It warps.', 'Fix: Dry it.', 'Problem: It splits.', 'Fix: Drill first.'],
    ],
    [
      'lowercase notes',
      [
        'order more oak from the yard',
        'call the bank about the loan',
        'fix the bandsaw guide',
      ],
    ],
  ])('keeps the lines of %s', (_, lines) => {
    expect(describeBlocks(lines.join('\n'))).toEqual(
      lines.map((line) => `paragraph: ${line}`)
    );
  });
});

describe('articles', () => {
  test('reads an unmarked title and headings with one newline between paragraphs', () => {
    const text = `Sharp tools\n${BODY}\nStart with the back\n${BODY}`;
    expect(parseSource(text).title).toBe('Sharp tools');
    expect(describeBlocks(text)).toEqual([
      `paragraph: ${BODY}`,
      'heading: Start with the back',
      `paragraph: ${BODY}`,
    ]);
  });

  test('reads a title above short sentences', () => {
    expect(parseSource('Why I sold the saw\nIt was loud.\nIt was huge.').title).toBe(
      'Why I sold the saw'
    );
  });

  test('keeps the first line of a story told in single lines', () => {
    expect(
      parseSource(`I sold the saw\n\nNobody understood\n\nNot at first\n\n${BODY}`).title
    ).toBeNull();
  });

  test('keeps a rhetorical question as body text', () => {
    expect(parseSentences(`${BODY}\n\nWhy does it matter?\n\n${BODY}`)).toContain(
      'Why does it matter?'
    );
  });

  test('reads a numbered line above a paragraph as an ordered heading', () => {
    const { blocks } = parseSource(`${BODY}\n\n1. Flatten the back\n\n${BODY}`);
    expect(blocks[1]).toMatchObject({
      kind: 'heading',
      isOrdered: true,
      sentences: ['Flatten the back'],
    });
  });

  test('removes number labels from paragraphs', () => {
    expect(describeBlocks('Tip 1: Hone often.\n\nTip 2: Strop last.')).toEqual([
      'list_item: Hone often.',
      'list_item: Strop last.',
    ]);
  });

  test('removes the byline, date and reading time', () => {
    expect(
      parseSentences(`Sharp tools\nBy Ana Lee\nMarch 3, 2024\n4 min read\n${BODY}`)
    ).toEqual([BODY]);
  });

  test('removes a table of contents', () => {
    expect(parseSentences(`${BODY}\nContents\n1. Stones\n2. Strops\n${BODY}`)).toEqual([
      BODY,
      BODY,
    ]);
  });

  test('reads lines after a colon as a list', () => {
    expect(
      describeBlocks('You need only two things:\nA coarse stone\nA leather strop').slice(
        1
      )
    ).toEqual(['list_item: A coarse stone', 'list_item: A leather strop']);
  });

  test('drops the sentence that the length limit cut', () => {
    const text = `${BODY} `.repeat(300).slice(0, 20_000);
    expect(new Set(parseSentences(text))).toEqual(new Set([BODY]));
  });
});

describe('bullet notes', () => {
  const NOTES =
    'Class ideas\n\nwhat to bring\n\t•\tan apron\n\t\t◦\tnot nylon\n\nwhat to skip\n\t•\tpower tools';

  test('reads the first standalone line as the title', () => {
    expect(parseSource(NOTES)).toMatchObject({
      title: 'Class ideas',
      sourceKind: 'bullet_notes',
    });
  });

  test('reads lines above bullets as headings', () => {
    expect(describeBlocks(NOTES).filter((block) => block.startsWith('heading'))).toEqual([
      'heading: what to bring',
      'heading: what to skip',
    ]);
  });

  test('records nesting depth', () => {
    const items = parseSource(NOTES).blocks.filter(({ kind }) => kind === 'list_item');
    expect(items.map(({ depth }) => depth)).toEqual([0, 1, 0]);
  });

  test('does not take the first of several headings as the title', () => {
    expect(
      parseSource('bring\n- an apron\n- a pencil\nskip\n- power tools').title
    ).toBeNull();
  });
});

describe('hard-wrapped text', () => {
  test('keeps the hyphen of a compound', () => {
    expect(
      parseSentences('Oak is the most common and well-\nknown timber in the whole shop.')
    ).toEqual(['Oak is the most common and well-known timber in the whole shop.']);
  });

  test('joins a sentence across a page footer', () => {
    const text =
      'Boards must dry for a year before\nthey are cut, because green timber\n\nTimber Guide     14\n\nshrinks across its whole width as\nit loses water.';
    expect(parseSentences(text)).toEqual([
      'Boards must dry for a year before they are cut, because green timber shrinks across its whole width as it loses water.',
    ]);
  });

  test('starts a paragraph after a short line', () => {
    const text =
      'Boards must dry for a year before\nthey are cut.\nKilns do the same work in about\nthree weeks.';
    expect(parseSource(text)).toMatchObject({
      sourceKind: 'hard_wrapped',
      blocks: [{}, {}],
    });
  });
});

describe('earlier posts', () => {
  test.each([
    ['leading numbers', '1/ Buy one good saw.\n\n2/ Learn to sharpen it.'],
    ['numbers with a total', '1/2 Buy one good saw.\n\n2/2 Learn to sharpen it.'],
    ['trailing numbers', 'Buy one good saw. 1/2\n\nLearn to sharpen it. 2/2'],
    ['a thread emoji', 'Buy one good saw. A thread 🧵\n\nLearn to sharpen it.'],
    [
      'hashtag blocks',
      'Buy one good saw. #tools #wood\n\nLearn to sharpen it.\n\nhashtag#craft',
    ],
    [
      'opening and closing marks',
      '🧵 1/ Buy one good saw.\n\n2/ Learn to sharpen it. /end',
    ],
    ['emoji bullets', '✅ Buy one good saw.\n✅ Learn to sharpen it.\n\n#tools'],
    [
      'timeline headers',
      'Ana Lee\n@analee\n·\nMar 3\nBuy one good saw.\nLearn to sharpen it.',
    ],
  ])('removes %s', (_, text) => {
    expect(parseSource(text).sourceKind).toBe('earlier_post');
    expect(parseSentences(text)).toEqual(['Buy one good saw.', 'Learn to sharpen it.']);
  });

  test('keeps an unpunctuated hook in the body', () => {
    expect(parseSentences(`I sold my table saw\n\n${BODY}\n\n#tools`)[0]).toBe(
      'I sold my table saw'
    );
  });
});
