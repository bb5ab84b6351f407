import type { Span } from '../types';

export function createSourceSpan(text: string, isLead = false): Span {
  return { text, origin: 'source', isLead };
}

export function createGeneratedSpan(text: string, isLead = false): Span {
  return { text, origin: 'generated', isLead };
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
