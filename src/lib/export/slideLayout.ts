import { getSpanText, trimSpans, type Section, type Span } from '@/engine';

import { splitLeadSpans } from './spans';
import { estimateLineCount, estimateTextWidth, measureText } from './textMeasurement';

/**
 * Lengths in slide units; a renderer multiplies them by its own width / `width`.
 * Inside `padding`, a slide is a column of three rows that `gap` separates: the number
 * (or the accent bar), the vertically centred heading and body, and the footer. `gap`
 * also separates the heading from the body. The number and the heading are bold.
 */
export const SLIDE_METRICS = {
  width: 312,
  height: 390,
  padding: 26,
  gap: 12,
  /** Also the height of the number row. */
  numberFontSize: 44,
  accentBarWidth: 32,
  accentBarHeight: 4,
  footerFontSize: 13,
  /** Also the size of the arrow. */
  footerHeight: 18,
  headingLineHeightRatio: 1.18,
  bodyLineHeightRatio: 1.42,
} as const;

export interface SlideLayout {
  /** "01" for the first Point slide. Null for Hook, Setup and Close. */
  numberText: string | null;
  headingSpans: Span[];
  bodySpans: Span[];
  headingFontSize: number;
  bodyFontSize: number;
  isLast: boolean;
}

type SlideText = Pick<SlideLayout, 'headingSpans' | 'bodySpans'>;
type FontSizes = Pick<SlideLayout, 'headingFontSize' | 'bodyFontSize'>;

export const SLIDE_CONTENT_WIDTH = SLIDE_METRICS.width - 2 * SLIDE_METRICS.padding;

const MAX_HOOK_FONT_SIZE = 36;
const MAX_HEADING_FONT_SIZE = 28;
const MAX_BODY_FONT_SIZE = 16;
const MAX_BODY_TO_HEADING_RATIO = 0.72;
const FONT_SIZE_STEP_RATIO = 0.96;
/** The heading shrinks as far as this size to avoid a line break inside a word. */
const MIN_UNBROKEN_FONT_SIZE = 20;
/** In em: about 100 Latin characters. */
const MAX_SHORT_TEXT_WIDTH = 50;

/** Without a lead, a hook or a close (`isStatement`) is all heading, as is any short text. */
function splitSlideText(section: Section, isStatement: boolean): SlideText {
  const spans = trimSpans(section.spans);
  const { leadSpans, remainingSpans } = splitLeadSpans(spans);
  if (leadSpans.length > 0) {
    return { headingSpans: trimSpans(leadSpans), bodySpans: trimSpans(remainingSpans) };
  }
  const isShort = estimateTextWidth(section.text, 'bold') <= MAX_SHORT_TEXT_WIDTH;
  return isStatement || isShort
    ? { headingSpans: spans, bodySpans: [] }
    : { headingSpans: [], bodySpans: spans };
}

function getTextAreaHeight(hasNumber: boolean): number {
  const { height, padding, gap, numberFontSize, accentBarHeight, footerHeight } =
    SLIDE_METRICS;
  const topRowHeight = hasNumber ? numberFontSize : accentBarHeight;
  return height - 2 * padding - 2 * gap - topRowHeight - footerHeight;
}

/** Returns the largest sizes at which `text` fits. There is no minimum, so none is cut. */
function fitFontSizes(
  text: SlideText,
  maxHeadingFontSize: number,
  areaHeight: number
): FontSizes {
  const { gap, headingLineHeightRatio, bodyLineHeightRatio } = SLIDE_METRICS;
  const heading = measureText(getSpanText(text.headingSpans), 'bold');
  const body = measureText(getSpanText(text.bodySpans), 'regular');
  const availableHeight = areaHeight - (heading.length > 0 && body.length > 0 ? gap : 0);
  const maxBodyFontSize = heading.length > 0 ? MAX_BODY_FONT_SIZE : Infinity;
  const unbrokenFontSize = SLIDE_CONTENT_WIDTH / Math.max(1, ...heading.flat());

  let headingFontSize = Math.min(
    maxHeadingFontSize,
    Math.max(MIN_UNBROKEN_FONT_SIZE, unbrokenFontSize)
  );
  while (true) {
    const bodyFontSize = Math.min(
      maxBodyFontSize,
      headingFontSize * MAX_BODY_TO_HEADING_RATIO
    );
    const headingLineCount = estimateLineCount(
      heading,
      SLIDE_CONTENT_WIDTH / headingFontSize
    );
    const bodyLineCount = estimateLineCount(body, SLIDE_CONTENT_WIDTH / bodyFontSize);
    const textHeight =
      headingLineCount * headingFontSize * headingLineHeightRatio +
      bodyLineCount * bodyFontSize * bodyLineHeightRatio;
    if (textHeight <= availableHeight) {
      return { headingFontSize, bodyFontSize };
    }
    headingFontSize *= FONT_SIZE_STEP_RATIO;
  }
}

/** Describes each section of a carousel, for both the in-app slide and the PDF page. */
export function getSlideLayouts(sections: Section[]): SlideLayout[] {
  const pointSections = sections.filter((section) => section.label.endsWith('Point'));
  return sections.map((section, index) => {
    const pointNumber = pointSections.indexOf(section) + 1;
    const isHook = section.label.endsWith('Hook');
    const text = splitSlideText(section, isHook || section.label.endsWith('Close'));
    return {
      numberText: pointNumber > 0 ? String(pointNumber).padStart(2, '0') : null,
      ...text,
      ...fitFontSizes(
        text,
        isHook ? MAX_HOOK_FONT_SIZE : MAX_HEADING_FONT_SIZE,
        getTextAreaHeight(pointNumber > 0)
      ),
      isLast: index === sections.length - 1,
    };
  });
}
