import { analyzeSource } from '..';
import { generateTexts } from './fixtures';

const UNTITLED = `Last week was a busy one.

Good compost feeds a garden for free. Compost needs air, water and a mix of green and brown waste.

I turn my compost every Sunday. My neighbour does the same. A heap that smells needs more cardboard.

Spread the compost in autumn and let the worms dig it in.`;

test('the subject of an untitled source names what it is about', () => {
  const [subject] = generateTexts(UNTITLED, { format: 'newsletter' });
  expect(subject).toMatch(/compost/i);
});

test('a noun that is no more frequent than another is not the topic of an untitled source', () => {
  const source =
    'We plant beans beside the peas. The peas shade the beans. We pick the beans and the peas in June.';
  expect(analyzeSource(source).topic).toBeNull();
});

test('the title does not take the sentence that the takeaway needs', () => {
  const texts = generateTexts(UNTITLED, { format: 'blog_outline' });
  expect(texts.at(-1)).toContain('Spread the compost in autumn');
});
