import type { Format, Section, SectionMeasure } from '../types';
import { FORMAT_DEFINITIONS } from './formats';
import { joinTexts, measureWords } from './section';

export { countWords } from '../text/countWords';

export function renderBody(format: Format, sections: Section[]): string {
  return sections.map(FORMAT_DEFINITIONS[format].renderSection).join('\n\n');
}

export function measureSection(format: Format, section: Section): SectionMeasure {
  return FORMAT_DEFINITIONS[format].measureSection(section);
}

export function measureOutput(format: Format, sections: Section[]): SectionMeasure {
  return (
    FORMAT_DEFINITIONS[format].measureOutput?.(sections) ??
    measureWords(joinTexts(sections))
  );
}

/** Renumbers posts and slides by position. Other formats are returned unchanged. */
export function relabelSections(format: Format, sections: Section[]): Section[] {
  const { getLabel } = FORMAT_DEFINITIONS[format];
  if (!getLabel) return sections;
  return sections.map((section, index) => ({
    ...section,
    label: getLabel(section, index, sections.length),
  }));
}
