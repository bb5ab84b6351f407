import type { Section, Span } from '../types';

/** Returns the spans that cover the text from offset `start` to offset `end`. */
export function sliceSpans(spans: Span[], start: number, end = Infinity): Span[] {
  let offset = 0;
  return spans.flatMap((span) => {
    const text = span.text.slice(Math.max(start - offset, 0), Math.max(end - offset, 0));
    offset += span.text.length;
    return text ? [{ ...span, text }] : [];
  });
}

function mergeAdjacentSpans(spans: Span[]): Span[] {
  const mergedSpans: Span[] = [];
  for (const span of spans.filter(({ text }) => text !== '')) {
    const previous = mergedSpans.at(-1);
    if (previous?.origin === span.origin && previous.isLead === span.isLead) {
      previous.text += span.text;
    } else {
      mergedSpans.push({ ...span });
    }
  }
  return mergedSpans;
}

/** Replaces the spans of `section` and derives its text from them. */
export function replaceSpans<T extends Section>(section: T, spans: Span[]): T {
  const text = spans.map((span) => span.text).join('');
  return { ...section, text, spans: mergeAdjacentSpans(spans) };
}
