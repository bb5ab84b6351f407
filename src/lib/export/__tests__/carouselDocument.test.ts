import { CAROUSEL_THEME_IDS, CAROUSEL_THEMES } from '@/constants/carouselThemes';

import { renderCarouselDocument } from '..';
import type { CarouselDocumentOptions } from '..';
import { createSection } from './createSection';

function renderDocument(options: Partial<CarouselDocumentOptions> = {}) {
  return renderCarouselDocument({
    sections: [
      createSection('Slide 1 – Hook', 'Why beginners quit'),
      createSection('Slide 2 – Close', 'Slow down.'),
    ],
    authorName: 'Sam',
    themeId: 'violet',
    fonts: { regularBase64: 'UkVH', boldBase64: 'Qk9M' },
    ...options,
  });
}

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors: [string, string]) {
  const luminances = colors.map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test('returns the page size that the stylesheet declares', () => {
  const { html, width, height } = renderDocument();

  expect(html).toContain(`size: ${width}pt ${height}pt`);
});

test("escapes the author's name", () => {
  const { html } = renderDocument({ authorName: '<b>Sam & Co' });

  expect(html).toContain('&lt;b&gt;Sam &amp; Co');
});

test('refers only to the embedded fonts', () => {
  expect(renderDocument().html.match(/url\(.*?\)|https?:|href=|src=/g)).toEqual([
    'url(data:font/ttf;base64,UkVH)',
    'url(data:font/ttf;base64,Qk9M)',
  ]);
});

test('draws the arrow on every slide but the last', () => {
  const slides = renderDocument().html.split('<section>').slice(1);

  expect(slides.map((slide) => slide.includes('<svg'))).toEqual([true, false]);
});

test.each(CAROUSEL_THEME_IDS)('the %s theme has a contrast of 4.5', (themeId) => {
  const { gradient, accent, heading, body, footer } = CAROUSEL_THEMES[themeId];

  const ratios = [accent, heading, body, footer].flatMap((color) =>
    gradient.map((background) => getContrastRatio(color, background))
  );

  expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
});
