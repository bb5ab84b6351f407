import { findTextEdit } from '../limit/textEdit';
import { relabelSections } from '../render';
import type { Format, Section, Span } from '../types';
import { getSpanText, mergeSpans, sliceSpans, trimSpans } from '../text/spanText';

export interface EditedSection extends Section {
  /** The index of the generated section that this one reverts to. Null after a split or merge. */
  baseIndex: number | null;
}

const REORDERABLE_PREDICATES: Record<Format, (section: Section) => boolean> = {
  video_script: () => false,
  pro_post: ({ label }) => label === 'Insight',
  thread: () => true,
  carousel: () => true,
  newsletter: ({ labelOrigin }) => labelOrigin !== undefined,
  blog_outline: ({ label }) => label === 'Point',
};

function updateLabels(format: Format, sections: EditedSection[]): EditedSection[] {
  const labels = relabelSections(format, sections).map(({ label }) => label);
  return sections.map((section, index) => ({ ...section, label: labels[index] }));
}

function replaceSpans<T extends Section>(section: T, spans: Span[]): T {
  return { ...section, text: getSpanText(spans), spans: mergeSpans(spans) };
}

function trimSection(section: EditedSection): EditedSection {
  return replaceSpans(section, trimSpans(section.spans));
}

/** Unchanged text retains its spans. Inserted text has the origin `source`. */
export function replaceSectionText<T extends Section>(section: T, text: string): T {
  const { prefix, insertedText, suffix } = findTextEdit(section.text, text);
  const prefixSpans = sliceSpans(section.spans, 0, prefix.length);
  const suffixSpans = sliceSpans(section.spans, section.text.length - suffix.length);
  const adjacentSpan = prefixSpans.at(-1) ?? suffixSpans.at(0);
  const insertedSpan: Span = {
    text: insertedText,
    origin: 'source',
    isLead: Boolean(adjacentSpan?.isLead) && !insertedText.includes('\n'),
  };
  return replaceSpans(section, [...prefixSpans, insertedSpan, ...suffixSpans]);
}

/** A split requires text on both sides of `offset`. */
export function canSplitPost({ text }: Section, offset: number): boolean {
  return text.slice(0, offset).trim() !== '' && text.slice(offset).trim() !== '';
}

export function splitPost(
  posts: EditedSection[],
  index: number,
  offset: number
): EditedSection[] {
  const post = { ...posts[index], baseIndex: null };
  const halves = [sliceSpans(post.spans, 0, offset), sliceSpans(post.spans, offset)].map(
    (spans) => trimSection(replaceSpans(post, spans))
  );
  return updateLabels('thread', [
    ...posts.slice(0, index),
    ...halves,
    ...posts.slice(index + 1),
  ]);
}

export function mergePostWithNext(
  posts: EditedSection[],
  index: number
): EditedSection[] {
  const [first, second] = posts.slice(index, index + 2).map(trimSection);
  const separator: Span = { text: ' ', origin: 'source', isLead: false };
  const mergedPost = trimSection(
    replaceSpans({ ...first, baseIndex: null }, [
      ...first.spans,
      separator,
      ...second.spans,
    ])
  );
  return updateLabels('thread', [
    ...posts.slice(0, index),
    mergedPost,
    ...posts.slice(index + 2),
  ]);
}

/** True for a section that the format repeats, as opposed to one of its fixed parts. */
export function isSectionReorderable(
  format: Format,
  section: Section | undefined
): boolean {
  return section !== undefined && REORDERABLE_PREDICATES[format](section);
}

export function swapSections(
  format: Format,
  sections: EditedSection[],
  firstIndex: number,
  secondIndex: number
): EditedSection[] {
  const swappedSections = [...sections];
  swappedSections[firstIndex] = sections[secondIndex];
  swappedSections[secondIndex] = sections[firstIndex];
  return updateLabels(format, swappedSections);
}

export function deleteSection(
  format: Format,
  sections: EditedSection[],
  index: number
): EditedSection[] {
  return updateLabels(
    format,
    sections.filter((_, sectionIndex) => sectionIndex !== index)
  );
}
