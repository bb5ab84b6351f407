import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';
import type { Page } from '@playwright/test';

import { CAROUSEL_THEME_IDS } from '@/constants/carouselThemes';
import { renderCarouselDocument } from '@/lib/export';
import type { CarouselDocumentOptions } from '@/lib/export';
import { createLeadSpan, createSection } from '@/lib/export/__tests__/createSection';

const FORTY_WORDS =
  'Experienced independent bakers consistently underestimate ingredient costs, packaging, electricity and their own working hours, which means that apparently successful neighbourhood businesses quietly lose money throughout their busiest seasons while customers happily queue outside every single morning before opening time.';

const HARD_CASES = {
  'forty words': FORTY_WORDS,
  'forty capitalised wide words': 'WOMEN MOW MAMMOTH MEADOWS '.repeat(10).trim(),
  'several lines':
    'Checklist:\n- Flour\n- Butter\n\n1. Weigh\n2. Cost\n3. Price\n4. Tell\nDone.',
  'a long URL': `Read https://example.com/${'pricing-guide/2026_edition?ref=a1b2c3&'.repeat(6)}end`,
  'one unbroken word': 'W'.repeat(300),
  emoji: '🥐👩‍👩‍👧‍👦🇯🇵 sold out 🎉🎉🎉 '.repeat(12).trim(),
  Chinese:
    '我们每天中午前就卖光了，却仍然在亏钱。先算清每个配方的成本，再调整价格。'.repeat(2),
  Korean: '우리는 매일 정오 전에 다 팔았지만 여전히 손해를 보았습니다. '.repeat(4).trim(),
  Arabic: 'كنا نبيع كل شيء قبل الظهر كل يوم ومع ذلك كنا نخسر المال. '.repeat(3).trim(),
  Hebrew: 'מכרנו הכול עד הצהריים בכל יום ועדיין הפסדנו כסף. '.repeat(4).trim(),
  Russian: 'Ежедневно распродавая широчайший ассортимент, мы теряли деньги. '
    .repeat(5)
    .trim(),
  markup: '</p></section><img src="x.png"><script>document.body.remove()</script> &amp;',
  'an edit of 400 words': `${FORTY_WORDS} `.repeat(10).trim(),
};

function readFontBase64(weight: string) {
  const fontPath = `@expo-google-fonts/archivo/${weight}/Archivo_${weight}.ttf`;
  return readFileSync(require.resolve(fontPath), 'base64');
}

/** Puts `text` in every role: hook, body alone, lead alone, and body under a lead. */
function createSections(text: string) {
  return [
    createSection('Slide 1 – Hook', text),
    createSection('Slide 2 – Setup', text),
    createSection('Slide 3 – Point', createLeadSpan(text)),
    createSection('Slide 4 – Point', createLeadSpan('Cost every recipe.'), ` ${text}`),
    createSection('Slide 5 – Close', 'Charge what it takes.'),
  ];
}

async function loadDocument(page: Page, options: Partial<CarouselDocumentOptions>) {
  const { html } = renderCarouselDocument({
    sections: createSections(FORTY_WORDS),
    authorName: 'Sam',
    themeId: 'violet',
    fonts: {
      regularBase64: readFontBase64('400Regular'),
      boldBase64: readFontBase64('700Bold'),
    },
    ...options,
  });
  await page.emulateMedia({ media: 'print' });
  await page.setContent(html);
  await page.evaluate(() => document.fonts.ready);
}

/** Returns the PDF's bytes as text, in which Chromium leaves dictionaries uncompressed. */
async function printPdf(page: Page) {
  const path = test.info().outputPath('carousel.pdf');
  return (await page.pdf({ path, preferCSSPageSize: true })).toString('latin1');
}

function getPageSizes(pdf: string) {
  return [...pdf.matchAll(/\/MediaBox \[0 0 ([\d.]+) ([\d.]+)\]/g)].map(
    ([, width, height]) => [Math.round(Number(width)), Math.round(Number(height))]
  );
}

/** Returns the text of each element that extends beyond its row of the slide. */
function findOverflowingTexts(page: Page) {
  return page.locator('h2, p, footer > *').evaluateAll((elements) =>
    elements
      .filter((element) => {
        const bounds = element.getBoundingClientRect();
        const rowBounds = element.parentElement!.getBoundingClientRect();
        return (
          element.scrollWidth > element.clientWidth + 1 ||
          bounds.top < rowBounds.top - 1 ||
          bounds.bottom > rowBounds.bottom + 1 ||
          bounds.right > rowBounds.right + 1
        );
      })
      .map((element) => element.textContent)
  );
}

for (const [name, text] of Object.entries(HARD_CASES)) {
  test(`fits ${name} on one page per slide`, async ({ page }) => {
    const sections = createSections(text);
    await loadDocument(page, { sections });

    expect(await page.locator('article').first().textContent()).toBe(text);
    expect(await findOverflowingTexts(page)).toEqual([]);
    expect(getPageSizes(await printPdf(page))).toHaveLength(sections.length);
  });
}

for (const themeId of CAROUSEL_THEME_IDS) {
  test(`prints 4:5 pages in the ${themeId} theme`, async ({ page }) => {
    await loadDocument(page, { themeId });

    expect(getPageSizes(await printPdf(page))).toEqual(Array(5).fill([936, 1170]));
  });
}

test('fits an author name of 40 wide characters', async ({ page }) => {
  await loadDocument(page, { authorName: 'W'.repeat(40) });

  expect(await findOverflowingTexts(page)).toEqual([]);
});

test('embeds both weights of Archivo', async ({ page }) => {
  await loadDocument(page, {});

  const pdf = await printPdf(page);
  expect(pdf).toContain('Archivo-Regular');
  expect(pdf).toContain('Archivo-Bold');
});
