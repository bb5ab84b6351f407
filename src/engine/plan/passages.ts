import { isItemStart } from '../analyze/isItemStart';
import { isSelectable } from '../analyze/quality';
import type { Unit } from '../analyze/types';
import { isWithinLimit, type TextSize } from '../text/textLimit';
import { splitAtLastClause } from './clauses';
import { createExcerpt, sumSizes } from './excerpts';
import { scoreExcerpt } from './scores';
import { isAvailable, isIncluded, type Selection } from './selection';
import { getShortForms } from './shorten';
import type { Excerpt, FormOptions, Passage } from './types';

export interface PassageOptions extends FormOptions {
  /** `MAX_SENTENCE_COUNT` by default. */
  maxSentenceCount?: number;
}

const CLAUSE_OFFSET = 0.5;
/** Keeps a sentence whole unless its halves go into two beats. */
const CLAUSE_COST = 0.1;
/** A shorter sentence is never replaced by a part of it. */
const MIN_DIVISIBLE_WORD_COUNT = 8;
const MAX_SENTENCE_COUNT = 3;
const clausesByUnit = new WeakMap<Unit, Excerpt[]>();

export function createPassage(excerpt: Excerpt, score = 0): Passage {
  const { index, needsPrevious, needsNext } = excerpt.unit;
  return {
    excerpts: [excerpt],
    start: index,
    end: index + 1,
    size: sumSizes([excerpt]),
    needsPrevious,
    needsNext,
    isClipped: excerpt.isClipped,
    score,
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

export function addScore(passage: Passage, score: number): Passage {
  return { ...passage, score: passage.score + score };
}

/** The two halves of `unit`, either of which needs the other beside it. */
function getClauses(selection: Selection, unit: Unit): Passage[] {
  const clauses =
    clausesByUnit.get(unit) ??
    splitAtLastClause(unit)?.map((text) => createExcerpt(unit, text)) ??
    [];
  clausesByUnit.set(unit, clauses);
  if (clauses.length === 0) return [];
  const [head, tail] = clauses.map((clause) =>
    createPassage(clause, scoreExcerpt(selection, clause) - CLAUSE_COST)
  );
  const boundary = unit.index + CLAUSE_OFFSET;
  return [
    { ...head, end: boundary, needsNext: true, isClipped: false },
    { ...tail, start: boundary, needsPrevious: true, isClipped: false },
  ];
}

/** The ways to show `unit` within the limit, each with its score. An opening connective is omitted. */
export function getForms(
  selection: Selection,
  unit: Unit,
  { limit, isSpoken, dividesClauses = isSpoken }: FormOptions
): Passage[] {
  if (unit.kind === 'heading' || !isAvailable(selection, unit)) return [];
  const { units, isEnglish } = selection.analysis;
  const createForm = (excerpt: Excerpt): Passage =>
    createPassage(excerpt, scoreExcerpt(selection, excerpt));
  const fits = ({ size }: Passage): boolean => isWithinLimit(size, limit);
  if (isIncluded(selection, unit)) {
    // `applyInclusions` adds a sentence with a label, so that its two units stay together.
    const hasLabel = unit.kind === 'label' || units[unit.index - 1]?.kind === 'label';
    return hasLabel
      ? []
      : [createForm(createExcerpt(unit, unit.text, true))].filter(fits);
  }
  if (!isSelectable(unit)) return [];
  const forms = [createForm(createExcerpt(unit, unit.standaloneText))];
  if (unit.size.wordCount >= MIN_DIVISIBLE_WORD_COUNT && (isSpoken || !fits(forms[0])))
    forms.push(
      ...getShortForms(unit, isEnglish).map(createForm),
      ...(dividesClauses && isEnglish ? getClauses(selection, unit) : [])
    );
  return forms.filter(fits);
}

/** Every passage within the limits of `options` that starts at `unit`. */
export function findPassages(
  selection: Selection,
  unit: Unit,
  options: PassageOptions
): Passage[] {
  const { maxSentenceCount = MAX_SENTENCE_COUNT } = options;
  const passages = getForms(selection, unit, options);
  // The loop also visits the passages that it appends.
  for (const passage of passages) {
    const next = selection.analysis.units[passage.end];
    if (!next || next.speaker !== unit.speaker || passage.isClipped) continue;
    if (passage.excerpts.length === maxSentenceCount) continue;
    for (const form of getForms(selection, next, options)) {
      const longer = joinPassages(passage, form);
      if (form.start === passage.end && isWithinLimit(longer.size, options.limit))
        passages.push(longer);
    }
  }
  return passages;
}

/**
 * `excerpts` with the connective of each sentence that directly follows the one it joins, as far
 * as `limit` allows. The first of them keeps only a contrast with `previous`.
 */
export function restoreConnectives(
  excerpts: Excerpt[],
  previous: Excerpt | undefined,
  limit: TextSize
): Excerpt[] {
  const restored = [...excerpts];
  excerpts.forEach((excerpt, position) => {
    const { unit } = excerpt;
    const before = excerpts[position - 1] ?? previous;
    const isJoined =
      before?.unit.kind === 'sentence' &&
      before.unit.index === unit.index - 1 &&
      (position > 0 || unit.isReversal) &&
      !isItemStart(unit);
    if (
      !isJoined ||
      excerpt.listRole ||
      excerpt.isClipped ||
      excerpt.text === unit.text ||
      unit.isEnumerated
    )
      return;
    restored[position] = createExcerpt(unit, unit.text);
    if (!isWithinLimit(sumSizes(restored), limit)) restored[position] = excerpt;
  });
  return restored;
}
