import type { Section, Span } from '@/engine';

export function createSpan(text: string, overrides: Partial<Span> = {}): Span {
  return { text, origin: 'source', isLead: false, ...overrides };
}

export function createLeadSpan(text: string): Span {
  return createSpan(text, { isLead: true });
}

/** A string in `parts` becomes a source span that is not a lead. */
export function createSection(label: string, ...parts: (string | Span)[]): Section {
  const spans = parts.map((part) => (typeof part === 'string' ? createSpan(part) : part));
  return { label, text: spans.map((span) => span.text).join(''), spans };
}
