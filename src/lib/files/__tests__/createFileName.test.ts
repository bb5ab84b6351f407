import { createFileName } from '../index';

test.each([
  ['Why we’re raising prices', 'Why-were-raising-prices.txt'],
  ['../a/b\\c: *?"<>|%#\0\n.d', 'a-b-c-d.txt'],
  ['Cafe\u0301 価格 कीमतें цены', 'Café-価格-कीमतें-цены.txt'],
  ['.hidden', 'hidden.txt'],
  ['invoice\u202Efdp', 'invoice-fdp.txt'],
  ['❤️ 🎉 \ud83d', 'Sixfold.txt'],
  ['', 'Sixfold.txt'],
  [`${'a'.repeat(49)} b`, `${'a'.repeat(49)}.txt`],
])('%j becomes %j', (title, expected) => {
  expect(createFileName(title, 'txt')).toBe(expected);
});

test('a title of four-byte letters fits 255 bytes without a split code point', () => {
  const fileName = createFileName(`a${'𠮷'.repeat(500)}`, 'json');
  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  expect(fileName).toMatch(/^a𠮷+\.json$/u);
});

test('a long title ends at a whole word', () => {
  expect(createFileName('sourdough '.repeat(4) + 'extraordinarily good', 'txt')).toBe(
    'sourdough-sourdough-sourdough-sourdough.txt'
  );
});
