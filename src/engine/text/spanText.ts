import type { Span } from '../types';

export function getSpanText(spans: Span[]): string {
  return spans.map(({ text }) => text).join('');
}

/** Returns the spans that cover the text from offset `start` to offset `end`. */
export function sliceSpans(spans: Span[], start: number, end = Infinity): Span[] {
  let offset = 0;
  return spans.flatMap((span) => {
    const text = span.text.slice(Math.max(start - offset, 0), Math.max(end - offset, 0));
    offset += span.text.length;
    return text ? [{ ...span, text }] : [];
  });
}

export function trimSpans(spans: Span[]): Span[] {
  const text = getSpanText(spans);
  return sliceSpans(spans, text.length - text.trimStart().length, text.trimEnd().length);
}

/** Drops empty spans and merges neighbours that have the same attributes. */
export function mergeSpans(spans: Span[]): Span[] {
  const mergedSpans: Span[] = [];
  for (const span of spans.filter(({ text }) => text !== '')) {
    const previous = mergedSpans[mergedSpans.length - 1];
    if (previous?.origin === span.origin && previous.isLead === span.isLead) {
      previous.text += span.text;
    } else {
      mergedSpans.push({ ...span });
    }
  }
  return mergedSpans;
}
