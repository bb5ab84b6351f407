import type { Block } from '../../parse/types';
import type { Unit } from '../types';

export interface OutlineSource {
  units: Unit[];
  blocks: Block[];
  titleUnit: Unit | null;
  isSpeech: boolean;
}

export function sumWords(units: Unit[]): number {
  let wordCount = 0;
  for (const unit of units) wordCount += unit.size.wordCount;
  return wordCount;
}

export function getRatio<Item>(
  items: Item[],
  predicate: (item: Item) => boolean
): number {
  return items.length === 0 ? 0 : items.filter(predicate).length / items.length;
}

/** Splits `units` before every unit for which `isBoundary` is true. */
export function splitBefore(
  units: Unit[],
  isBoundary: (unit: Unit, group: Unit[]) => boolean
): Unit[][] {
  const groups: Unit[][] = [];
  for (const unit of units) {
    const group = groups[groups.length - 1];
    if (!group || isBoundary(unit, group)) groups.push([unit]);
    else group.push(unit);
  }
  return groups;
}

const MAX_PARAGRAPH_WORD_COUNT = 70;
const MAX_INTRODUCTION_WORD_COUNT = 110;
const MIN_REMAINDER_WORD_COUNT = 80;

/** Paragraphs, each with its list. A long one is divided before a sentence that stands alone. */
export function splitParagraphs(units: Unit[]): Unit[][] {
  const maxWordCount = Math.min(MAX_PARAGRAPH_WORD_COUNT, sumWords(units) / 6);
  let wordCount = 0;
  return splitBefore(units, (unit, group) => {
    const previous = group[group.length - 1];
    wordCount += previous.size.wordCount;
    const continuesList =
      unit.isListItem && (group[0].needsNext || group[0].kind === 'heading');
    const isBound =
      previous.needsNext ||
      previous.kind === 'heading' ||
      continuesList ||
      (unit.needsPrevious && unit.isFragment);
    const isBoundary =
      !isBound &&
      (unit.isBlockStart || (!unit.needsPrevious && wordCount >= maxWordCount));
    if (isBoundary) wordCount = 0;
    return isBoundary;
  });
}

/** The number of leading `paragraphs` that hold `wordCount` usable words in two or more sentences. */
export function countLeadingParagraphs(paragraphs: Unit[][], wordCount: number): number {
  const usable: Unit[] = [];
  const index = paragraphs.findIndex((paragraph) => {
    usable.push(
      ...paragraph.filter(({ quality, kind }) => quality > 0.25 && kind === 'sentence')
    );
    return usable.length >= 2 && sumWords(usable) >= wordCount;
  });
  return index < 0 ? paragraphs.length : index + 1;
}

/** Splits `units` into an introduction and a remainder, which is empty unless it is substantial. */
export function splitIntroduction(units: Unit[]): [Unit[], Unit[]] {
  const paragraphs = splitParagraphs(units);
  const count = countLeadingParagraphs(paragraphs, MAX_INTRODUCTION_WORD_COUNT);
  const remainder = paragraphs.slice(count).flat();
  return sumWords(remainder) < MIN_REMAINDER_WORD_COUNT
    ? [units, []]
    : [paragraphs.slice(0, count).flat(), remainder];
}
