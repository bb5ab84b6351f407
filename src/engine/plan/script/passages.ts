import type { Unit } from '../../analyze/types';
import { isWithinLimit, type TextSize } from '../../text/textLimit';
import { createExcerpt, sumSizes } from '../excerpts';
import { isAvailable, isIncluded, MIN_QUALITY, type Selection } from '../selection';
import { getShortForms } from '../shorten';
import type { Excerpt } from '../types';
import { splitAtLastClause } from './clauses';

/** Consecutive text of the source, as one beat or a part of one. */
export interface Passage {
  excerpts: Excerpt[];
  /** Unit indexes, with `end` exclusive. A half is the boundary between two clauses. */
  start: number;
  end: number;
  size: TextSize;
  needsPrevious: boolean;
  needsNext: boolean;
  /** True when the last sentence lacks a clause, so that the next one cannot refer to it. */
  isClipped: boolean;
  score: number;
}

const CLAUSE_OFFSET = 0.5;
/** A shorter sentence is never replaced by a part of it. */
const MIN_DIVISIBLE_WORD_COUNT = 8;
const MAX_SENTENCE_COUNT = 6;
const formsByUnit = new WeakMap<Unit, Passage[]>();

export function createPassage(excerpt: Excerpt, fields: Partial<Passage> = {}): Passage {
  const { index, needsPrevious, needsNext } = excerpt.unit;
  return {
    excerpts: [excerpt],
    start: index,
    end: index + 1,
    size: sumSizes([excerpt]),
    needsPrevious,
    needsNext,
    isClipped: excerpt.isClipped,
    score: 0,
    ...fields,
  };
}

export function joinPassages(first: Passage, second: Passage): Passage {
  return {
    excerpts: first.excerpts.concat(second.excerpts),
    start: first.start,
    end: second.end,
    size: {
      wordCount: first.size.wordCount + second.size.wordCount,
      characterCount: first.size.characterCount + second.size.characterCount,
    },
    needsPrevious: first.needsPrevious,
    needsNext: second.needsNext,
    isClipped: second.isClipped,
    score: first.score + second.score,
  };
}

export function getFirstUnit({ excerpts }: Passage): Unit {
  return excerpts[0].unit;
}

export function getLastUnit({ excerpts }: Passage): Unit {
  return excerpts[excerpts.length - 1].unit;
}

export function hasOverlap(left: Passage, right: Passage): boolean {
  return left.start < right.end && right.start < left.end;
}

/** The `count` items with the highest score, best first. */
export function selectBest<Item extends { score: number }>(
  items: Item[],
  count: number
): Item[] {
  return items
    .filter(({ score }) => score > -Infinity)
    .sort((left, right) => right.score - left.score)
    .slice(0, count);
}

function createForms(unit: Unit, isEnglish: boolean): Passage[] {
  const hasConnective = unit.text !== unit.standaloneText;
  const forms = [
    createPassage(createExcerpt(unit, unit.text), {
      needsPrevious: unit.needsPrevious || hasConnective,
    }),
  ];
  if (hasConnective) forms.push(createPassage(createExcerpt(unit, unit.standaloneText)));
  if (unit.size.wordCount < MIN_DIVISIBLE_WORD_COUNT) return forms;
  forms.push(...getShortForms(unit, isEnglish).map((excerpt) => createPassage(excerpt)));

  // A sentence may run from one beat into the next, where nothing of it is lost.
  const clauses = isEnglish ? splitAtLastClause(unit) : null;
  if (!clauses) return forms;
  const boundary = unit.index + CLAUSE_OFFSET;
  const [head, tail] = clauses.map((text) => createExcerpt(unit, text));
  return [
    ...forms,
    createPassage(head, { end: boundary, needsNext: true, isClipped: false }),
    createPassage(tail, { start: boundary, needsPrevious: true, isClipped: false }),
  ];
}

/** The ways to say `unit`: whole, without its connective, shortened, or one of its clauses. */
export function getForms(selection: Selection, unit: Unit): Passage[] {
  if (!isAvailable(selection, unit)) return [];
  if (isIncluded(selection, unit)) {
    // `applyInclusions` adds a sentence with a label, so that its two units stay together.
    const hasLabel =
      unit.kind === 'label' || selection.analysis.units[unit.index - 1]?.kind === 'label';
    return hasLabel ? [] : [createPassage(createExcerpt(unit, unit.text, true))];
  }
  if (unit.quality < MIN_QUALITY || unit.isRepeated) return [];
  let forms = formsByUnit.get(unit);
  if (!forms) {
    forms = createForms(unit, selection.analysis.isEnglish);
    formsByUnit.set(unit, forms);
  }
  return forms;
}

/** Every passage within `limit` that starts at `unit`. A heading ends a passage. */
export function findPassages(
  selection: Selection,
  unit: Unit,
  limit: TextSize
): Passage[] {
  const fits = ({ size }: Passage): boolean => isWithinLimit(size, limit);
  if (unit.kind === 'heading') return [];
  const passages = getForms(selection, unit).filter(fits);
  // The loop also visits the passages that it appends.
  for (const passage of passages) {
    const next = selection.analysis.units[passage.end];
    if (!next || next.kind === 'heading' || passage.isClipped) continue;
    if (passage.excerpts.length === MAX_SENTENCE_COUNT) continue;
    for (const form of getForms(selection, next)) {
      const lacksConnective =
        next.text !== next.standaloneText &&
        form.excerpts[0].text === next.standaloneText;
      const wordCount = passage.size.wordCount + form.size.wordCount;
      if (form.start !== passage.end || lacksConnective || wordCount > limit.wordCount)
        continue;
      const longer = joinPassages(passage, form);
      if (fits(longer)) passages.push(longer);
    }
  }
  return passages;
}
