import { CAROUSEL_THEMES } from '@/constants/carouselThemes';
import type { CarouselTheme, CarouselThemeId } from '@/constants/carouselThemes';
import { getSpanText, type Section, type Span } from '@/engine';
import type { PdfDocument } from '@/lib/services/types';

import { escapeHtml } from './html';
import { getSlideLayouts, SLIDE_CONTENT_WIDTH, SLIDE_METRICS } from './slideLayout';
import type { SlideLayout } from './slideLayout';
import { estimateTextWidth } from './textMeasurement';

/** Archivo's regular and bold TrueType files. */
export interface CarouselFonts {
  regularBase64: string;
  boldBase64: string;
}

export interface CarouselDocumentOptions {
  sections: Section[];
  /** An empty string omits the name. */
  authorName: string;
  themeId: CarouselThemeId;
  fonts: CarouselFonts;
}

/*
 * Android's WebView prints at 4/3 CSS pixels per point. WKWebView lays out at 1.25 and
 * then scales a wider document down to the page. A body that is 4/3 of the page width
 * therefore fills the page on both. The page, 13 x 16.25 inches, is a whole number of
 * the mils that Android rounds to.
 */
const POINTS_PER_UNIT = 3;
const PIXELS_PER_UNIT = 4;
/** A slide is shorter than its page by this, so that rounding adds no blank page. */
const PAGE_TOLERANCE_UNITS = 0.25;

const PAGE_WIDTH = SLIDE_METRICS.width * POINTS_PER_UNIT;
const PAGE_HEIGHT = SLIDE_METRICS.height * POINTS_PER_UNIT;

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; font-src data:";
const ARROW_SVG = '<svg viewBox="0 0 24 24"><path d="M5 12h14M12 5l7 7-7 7"/></svg>';

function formatPixels(units: number): string {
  return `${(units * PIXELS_PER_UNIT).toFixed(2)}px`;
}

function renderFontFace(weight: number, base64: string): string {
  return `@font-face {
    font-family: Archivo; font-weight: ${weight}; font-display: swap;
    src: url(data:font/ttf;base64,${base64}) format('truetype');
  }`;
}

/** The author's name shrinks to fit the single line beside the arrow. */
function fitAuthorFontSize(authorName: string): number {
  const { gap, footerHeight, footerFontSize } = SLIDE_METRICS;
  const availableWidth = SLIDE_CONTENT_WIDTH - gap - footerHeight;
  return Math.min(
    footerFontSize,
    availableWidth / estimateTextWidth(authorName, 'regular')
  );
}

function renderStyles(theme: CarouselTheme, authorName: string): string {
  const metrics = SLIDE_METRICS;
  const [startColor, endColor] = theme.gradient;
  return `
  @page { size: ${PAGE_WIDTH}pt ${PAGE_HEIGHT}pt; margin: 0; }
  * {
    box-sizing: border-box; margin: 0;
    -webkit-print-color-adjust: exact; print-color-adjust: exact;
  }
  html { background: ${endColor}; -webkit-text-size-adjust: none; }
  body { width: ${formatPixels(metrics.width)}; font-family: Archivo, sans-serif; }
  section {
    display: flex; flex-direction: column; gap: ${formatPixels(metrics.gap)};
    height: ${formatPixels(metrics.height - PAGE_TOLERANCE_UNITS)};
    padding: ${formatPixels(metrics.padding)};
    background: linear-gradient(to bottom right, ${startColor}, ${endColor});
    overflow: hidden; page-break-inside: avoid;
  }
  section + section { page-break-before: always; }
  .number {
    color: ${theme.accent}; font-weight: 700; line-height: 1;
    font-size: ${formatPixels(metrics.numberFontSize)};
  }
  .accent-bar {
    flex: none; background: ${theme.accent};
    width: ${formatPixels(metrics.accentBarWidth)};
    height: ${formatPixels(metrics.accentBarHeight)};
    border-radius: ${formatPixels(metrics.accentBarHeight / 2)};
  }
  article {
    display: flex; flex: 1; flex-direction: column; justify-content: center;
    gap: ${formatPixels(metrics.gap)}; min-height: 0;
    white-space: pre-wrap; overflow-wrap: anywhere; tab-size: 2;
  }
  h2 {
    color: ${theme.heading}; font-weight: 700;
    line-height: ${metrics.headingLineHeightRatio};
  }
  p { color: ${theme.body}; line-height: ${metrics.bodyLineHeightRatio}; }
  footer {
    display: flex; flex: none; align-items: center; justify-content: space-between;
    height: ${formatPixels(metrics.footerHeight)}; color: ${theme.footer};
    font-size: ${formatPixels(fitAuthorFontSize(authorName))}; white-space: nowrap;
  }
  svg {
    height: 100%; width: ${formatPixels(metrics.footerHeight)}; fill: none;
    stroke: currentColor; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round;
  }`;
}

function renderTextElement(tag: string, spans: Span[], fontSize: number): string {
  if (spans.length === 0) {
    return '';
  }
  const text = escapeHtml(getSpanText(spans));
  return `<${tag} dir="auto" style="font-size: ${formatPixels(fontSize)}">${text}</${tag}>`;
}

function renderSlide(slide: SlideLayout, authorName: string): string {
  const topRow = slide.numberText
    ? `<div class="number">${slide.numberText}</div>`
    : '<div class="accent-bar"></div>';
  const heading = renderTextElement('h2', slide.headingSpans, slide.headingFontSize);
  const body = renderTextElement('p', slide.bodySpans, slide.bodyFontSize);
  const footer = `<bdi>${escapeHtml(authorName)}</bdi>${slide.isLast ? '' : ARROW_SVG}`;
  return `<section>${topRow}<article>${heading}${body}</article><footer>${footer}</footer></section>`;
}

/**
 * Returns a self-contained document with one page per slide. Print it with no margins
 * and with `textZoom: 100`, because Android's default follows the system font scale.
 */
export function renderCarouselDocument({
  sections,
  authorName,
  themeId,
  fonts,
}: CarouselDocumentOptions): PdfDocument {
  const slides = getSlideLayouts(sections).map((slide) => renderSlide(slide, authorName));
  const html = `<!DOCTYPE html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>${escapeHtml(sections[0]?.text ?? '')}</title>
<style>
  ${renderFontFace(400, fonts.regularBase64)}
  ${renderFontFace(700, fonts.boldBase64)}
  ${renderStyles(CAROUSEL_THEMES[themeId], authorName)}
</style>
</head>
<body>${slides.join('')}</body>
</html>`;
  return { html, width: PAGE_WIDTH, height: PAGE_HEIGHT };
}
