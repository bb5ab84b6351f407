import { getSpanText, sliceSpans, trimSpans, type Span } from '@/engine';

/** Returns the trimmed spans of each line. A blank line is an empty array. */
export function splitSpanLines(spans: Span[]): Span[][] {
  let lineOffset = 0;
  return getSpanText(spans)
    .split('\n')
    .map((line) => {
      const lineSpans = sliceSpans(spans, lineOffset, lineOffset + line.length);
      lineOffset += line.length + 1;
      return trimSpans(lineSpans);
    });
}

/**
 * Splits `spans` after the lead, which includes any generated connector before it.
 * Both parts retain their whitespace. `leadSpans` is empty when no lead opens the text.
 */
export function splitLeadSpans(spans: Span[]): {
  leadSpans: Span[];
  remainingSpans: Span[];
} {
  const startIndex = spans.findIndex((span) => span.isLead || span.origin === 'source');
  let endIndex = 0;
  for (let index = startIndex; spans[index]?.isLead; index += 1) {
    endIndex = index + 1;
  }
  return { leadSpans: spans.slice(0, endIndex), remainingSpans: spans.slice(endIndex) };
}
