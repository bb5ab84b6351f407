import { analyzeSource } from '..';
import { STORY } from './fixtures';

const getTitleUnit = (title) => analyzeSource(`# ${title}\n\n${STORY}`).titleUnit;

test.each([
  ['a file extension', 'wheelwork.md', 'Wheelwork'],
  ['an emoji and an issue number', '🚲 #12: Saving my shop', 'Saving my shop'],
  ['a part number', 'Saving my shop (Part 2)', 'Saving my shop'],
  ['a hashtag', 'Saving my shop #cycling', 'Saving my shop'],
  ['a tag', 'Saving my shop [Free Checklist]', 'Saving my shop'],
  ['brackets', 'How to [true a wheel] at home', 'How to true a wheel at home'],
  ['an author before it', 'Ines Varga | Saving my shop', 'Saving my shop'],
  ['a site after it', 'Bike Shop | Notes From Varga Cycles', 'Bike Shop'],
])('a title loses %s', (_, title, expected) => {
  expect(getTitleUnit(title).text).toBe(expected);
});

test('a title that ends with "ideas" is not a working title', () => {
  expect(getTitleUnit('Buried under too many good ideas').quality).toBe(1);
});

test('a quoted front matter title continues on an unindented line', () => {
  const source = `---\ntitle: "Saving my shop in 3\nmonths"\ndate: 2020-01-01\n---\n\n${STORY}`;
  expect(analyzeSource(source).title).toBe('Saving my shop in 3 months');
});
