import { parseSource } from '../parseSource';
import { parseSentences } from './helpers';

const BODY = 'A blunt chisel needs more force, and more force is how people get hurt.';
const ARTICLE = Array.from({ length: 5 }, () => BODY).join('\n\n');
const getKinds = (text) => parseSource(text).blocks.map(({ kind }) => kind);

describe('the title', () => {
  test('may be an exclamation', () => {
    expect(parseSource(`Sharpen your tools!\n\n${ARTICLE}`).title).toBe(
      'Sharpen your tools!'
    );
  });

  test('is never a greeting', () => {
    expect(parseSource(`Hello again, everyone!\n\n${ARTICLE}`).title).toBeNull();
  });

  test('may start with an emoji', () => {
    expect(parseSource(`🔨 Sharpening by hand\n\n${ARTICLE}`).title).toMatch(
      /Sharpening by hand$/
    );
  });

  test('may be directly above the first of several lists', () => {
    const text =
      'Ways to keep a workshop safe\n- sweep daily\n- wear goggles\n\nTools\n- oil the saws\n- hang the chisels';
    expect(parseSource(text).title).toBe('Ways to keep a workshop safe');
  });
});

describe('a short line is no heading', () => {
  test('under a quotation', () => {
    const text = `${BODY}\n\n"A sharp tool is a safe tool in any hand."\n\nAna Silva\n\n${BODY}`;
    expect(getKinds(text)).not.toContain('heading');
  });

  test('under an image', () => {
    const text = `${BODY}\n\n![](bench.jpg)\n\nMy bench in June\n\n${BODY}`;
    expect(getKinds(text)).not.toContain('heading');
  });
});

test('a numbered sentence between paragraphs is a heading', () => {
  const text = `${BODY}\n\n1. Flatten the back.\n\n${BODY}\n\n2. Hone the edge.\n\n${BODY}`;
  expect(getKinds(text).filter((kind) => kind === 'heading')).toHaveLength(2);
});

test('a recurring "Or:" between examples names no speaker', () => {
  const text = [
    'Asking for help: a guide',
    ...Array.from({ length: 3 }, () => `${BODY}\n\nOr:`),
    BODY,
  ].join('\n\n');
  expect(parseSource(text).sourceKind).toBe('prose');
});

test('unpunctuated bullets with one long item are not dictation', () => {
  const items = Array.from(
    { length: 40 },
    (_, index) => `- Oil chisel ${index} before winter`
  );
  const text = `# Workshop notes\n\n${items.join('\n')}\n- ${'keep the stone wet and flat '.repeat(24)}`;
  expect(parseSource(text).sourceKind).toBe('markdown');
});

test('a heading loses a label with two numbers', () => {
  expect(
    parseSource(`${BODY}\n\n## Rules 2 and 3: The stone\n\n${BODY}`).blocks[1].sentences
  ).toEqual(['The stone']);
});

test('tightly spaced lines under a spaced lead-in are a list', () => {
  const text = `${BODY}\n\nYou need these:\n\nA flat stone costs little.\nA leather strop lasts for years.\n\n${BODY}`;
  expect(getKinds(text).filter((kind) => kind === 'list_item')).toHaveLength(2);
});

test.each([
  ['an emoji name', 'The edge is sharp :tada:.'],
  ['an asterisk', 'The edge is sharp.*'],
  ['a final checkbox', 'The edge is sharp. ☑'],
  ['a citation', 'The edge is sharp.[3]'],
])('removes %s', (_, text) => {
  expect(parseSentences(text)).toEqual(['The edge is sharp.']);
});
