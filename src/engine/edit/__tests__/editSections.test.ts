import {
  canSplitPost,
  deleteSection,
  getSourceWordRatio,
  mergePostWithNext,
  replaceSectionText,
  splitPost,
  swapSections,
} from '..';

const createSpan = (text, origin = 'source') => ({ text, origin, isLead: false });
const createPosts = (...texts) =>
  texts.map((text, index) => ({
    label: `${index + 1}/${texts.length}`,
    text,
    spans: [createSpan(text)],
    baseIndex: index,
  }));
const getLines = (posts) => posts.map(({ label, text }) => `${label} ${text}`);

const HOOK = {
  label: 'Hook',
  text: 'Real talk: we lost money.',
  spans: [createSpan('Real talk: ', 'generated'), createSpan('we lost money.')],
};

test('an edit retains the origin of unchanged text', () => {
  expect(replaceSectionText(HOOK, 'Real talk: we lost cash.').spans).toEqual([
    createSpan('Real talk: ', 'generated'),
    createSpan('we lost cash.'),
  ]);
});

test('text typed over a generated phrase counts as source text', () => {
  expect(getSourceWordRatio([replaceSectionText(HOOK, 'Oh no, we lost money.')])).toBe(1);
});

test('the source word ratio excludes generated words', () => {
  expect(getSourceWordRatio([HOOK])).toBe(3 / 5);
});

test('a split trims both halves and renumbers', () => {
  expect(getLines(splitPost(createPosts('One. Two.', 'End.'), 0, 4))).toEqual([
    '1/3 One.',
    '2/3 Two.',
    '3/3 End.',
  ]);
});

test.each([0, 4, 5])('a split at offset %d would leave an empty post', (offset) => {
  expect(canSplitPost(createPosts('One. ')[0], offset)).toBe(false);
});

test('a merge joins with a space and renumbers', () => {
  expect(getLines(mergePostWithNext(createPosts('A.', 'B.', 'C.'), 1))).toEqual([
    '1/2 A.',
    '2/2 B. C.',
  ]);
});

test('a moved post is renumbered and retains its baseIndex', () => {
  const [firstPost] = swapSections('thread', createPosts('A.', 'B.'), 0, 1);
  expect(firstPost).toMatchObject({ label: '1/2', text: 'B.', baseIndex: 1 });
});

test('a deletion renumbers the remaining posts', () => {
  expect(getLines(deleteSection('thread', createPosts('A.', 'B.', 'C.'), 0))).toEqual([
    '1/2 B.',
    '2/2 C.',
  ]);
});
