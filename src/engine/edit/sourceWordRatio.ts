import { countWords } from '../render';
import type { Section, SpanOrigin } from '../types';

const LIST_MARKER_PATTERN = /^\s*(?:-|\d+\.) $/;

/** The fraction of words, from 0 to 1, that the user wrote. Structural labels and list markers are not counted. */
export function getSourceWordRatio(sections: Section[]): number {
  const wordCounts: Record<SpanOrigin, number> = { source: 0, generated: 0 };
  for (const { label, labelOrigin, spans } of sections) {
    if (labelOrigin) wordCounts[labelOrigin] += countWords(label);
    for (const { origin, text } of spans)
      if (!LIST_MARKER_PATTERN.test(text)) wordCounts[origin] += countWords(text);
  }
  const totalWordCount = wordCounts.source + wordCounts.generated;
  return totalWordCount === 0 ? 1 : wordCounts.source / totalWordCount;
}
