import { getSpanText, mergeSpans } from '../text/spanText';
import type { TonePhrases } from '../phrase/types';
import type { Voice } from '../phrase/voice';
import type { FormatBudget, Plan } from '../plan/types';
import { countWords } from '../text/countWords';
import type { TextSize } from '../text/textLimit';
import type { Section, SectionMeasure, Span } from '../types';

/** One format: its limits, its sections and its body. */
export interface FormatDefinition {
  getBudget: (phrases: TonePhrases) => FormatBudget;
  createSections: (plan: Plan, voice: Voice) => Section[];
  /** The section as it appears in the body. */
  renderSection: (section: Section) => string;
  measureSection: (section: Section) => SectionMeasure;
  /** Defined where the format limits its total length. */
  measureOutput?: (sections: Section[]) => SectionMeasure;
  /** Defined where a label depends on the section's position. */
  getLabel?: (section: Section, index: number, sectionCount: number) => string;
}

/** Bounds text with very long words, which a word limit alone does not. */
const MAX_CHARACTERS_PER_WORD = 16;

export function limitWords(wordCount: number): TextSize {
  return { wordCount, characterCount: wordCount * MAX_CHARACTERS_PER_WORD };
}

export function createSection(label: string, spans: Span[]): Section {
  return { label, text: getSpanText(spans), spans: mergeSpans(spans) };
}

export function measureWords(text: string, limit: number | null = null): SectionMeasure {
  return { count: countWords(text), limit, unit: 'words' };
}

export function joinTexts(sections: Section[]): string {
  return sections.map(({ text }) => text).join('\n\n');
}

export function renderLabelledSection({ label, text }: Section): string {
  return `${label}\n${text}`;
}
