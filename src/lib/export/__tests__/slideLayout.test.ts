import { getSlideLayouts } from '..';
import { getSpanText } from '@/engine';
import { createLeadSpan, createSection, createSpan } from './createSection';

const LEAD = 'Cost every recipe before you touch a price.';
const SUPPORT =
  'It took me two evenings, and it showed that 9 of our 24 products lost money.';
const LABELS = ['Hook', 'Setup', 'Point', 'Point', 'Close'];
const CAROUSEL = LABELS.map((label, index) =>
  createSection(`Slide ${index + 1} – ${label}`, LEAD)
);

function getLayout(...parameters: Parameters<typeof createSection>) {
  const [layout] = getSlideLayouts([createSection(...parameters)]);
  return {
    ...layout,
    heading: getSpanText(layout.headingSpans),
    body: getSpanText(layout.bodySpans),
  };
}

test('numbers only the points, from 01', () => {
  const numberTexts = getSlideLayouts(CAROUSEL).map((slide) => slide.numberText);

  expect(numberTexts).toEqual([null, null, '01', '02', null]);
});

test('marks only the final slide as last', () => {
  const lastFlags = getSlideLayouts(CAROUSEL).map((slide) => slide.isLast);

  expect(lastFlags).toEqual([false, false, false, false, true]);
});

test('splits a point into its lead and its support', () => {
  const layout = getLayout('Slide 3 – Point', createLeadSpan(LEAD), `\n${SUPPORT}`);

  expect(layout).toMatchObject({ heading: LEAD, body: SUPPORT });
});

test('puts a generated connector in the heading with its lead', () => {
  const connector = createSpan('Next: ', { origin: 'generated' });

  const layout = getLayout('Slide 3 – Point', connector, createLeadSpan(LEAD), ' Now.');

  expect(layout.headingSpans).toEqual([connector, createLeadSpan(LEAD)]);
});

test('makes a short text with no lead the heading', () => {
  expect(getLayout('Slide 2 – Setup', LEAD)).toMatchObject({ heading: LEAD, body: '' });
});

test('makes a long text with no lead the body', () => {
  const text = `${LEAD} ${SUPPORT}`;

  expect(getLayout('Slide 2 – Setup', text)).toMatchObject({ heading: '', body: text });
});

test('makes a long hook the heading', () => {
  const text = `${LEAD} ${SUPPORT}`;

  expect(getLayout('Slide 1 – Hook', text)).toMatchObject({ heading: text, body: '' });
});

test('sets a typical point at the full sizes', () => {
  const layout = getLayout('Slide 3 – Point', createLeadSpan(LEAD), ` ${SUPPORT}`);

  expect(layout).toMatchObject({ headingFontSize: 28, bodyFontSize: 16 });
});

test('shrinks an over-limit text without removing any of it', () => {
  const text = `${SUPPORT} `.repeat(250).trim();

  const layout = getLayout('Slide 3 – Point', text);

  expect(layout.body).toBe(text);
  expect(layout.bodyFontSize).toBeLessThan(4);
});

test('shrinks a heading so that a long word fits on one line', () => {
  const longWordLayout = getLayout('Slide 1 – Hook', 'Telecommunications');
  const shortWordLayout = getLayout('Slide 1 – Hook', 'Tele communi cations');

  expect(longWordLayout.headingFontSize).toBeLessThan(shortWordLayout.headingFontSize);
});

test('lays out an empty slide', () => {
  expect(getLayout('Slide 2 – Setup', '')).toMatchObject({ heading: '', body: '' });
});
