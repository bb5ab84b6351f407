import type { Span } from '../types';

export function createSourceSpan(text: string, isLead = false): Span {
  return { text, origin: 'source', isLead };
}

export function createGeneratedSpan(text: string, isLead = false): Span {
  return { text, origin: 'generated', isLead };
}

export function getSpanText(spans: Span[]): string {
  return spans.map(({ text }) => text).join('');
}

export function markLead(spans: Span[]): Span[] {
  return spans.map((span) => ({ ...span, isLead: true }));
}

/** Concatenates the non-empty `parts` with `separator` between them. */
export function joinSpans(parts: Span[][], separator: string): Span[] {
  return parts
    .filter((part) => part.length > 0)
    .flatMap((part, index) =>
      index === 0 ? part : [createSourceSpan(separator), ...part]
    );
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
