import { findNestedList } from '../analyze/outline/nestedList';
import type { Unit } from '../analyze/types';
import { subtractSize, sumSizes } from './excerpts';
import { findListSupport } from './findListSupport';
import { findExtract, type Extract } from './findExtract';
import { narrowPool } from './narrowPool';
import { omitFiller } from './omitFiller';
import { createPassage, getForms } from './passages';
import { getFirstUnit, getLastUnit } from './scores';
import { isIncluded, type Selection } from './selection';
import { isSelfSufficient } from './selectSegments';
import { getRelation, repeatsLead, scoreLastUnit } from './supportScores';
import type { Excerpt, Passage, Point, SupportTarget } from './types';
import { getWeights } from './weights';

/** For starting after the first sentence, which under a lead leaves no visible gap. */
const LATE_START_SCORE = -0.1;
const LIST_SCORE = 0.3;
const MIN_PREAMBLE_WORD_COUNT = 8;

function canSkipAfter(lead: Unit): boolean {
  return lead.kind === 'heading' || (!lead.needsNext && !lead.isQuestion);
}

/** `lead` as the start of an extract. It stands in for a first sentence that repeats it, so that the second can follow. */
function createOpening(lead: Excerpt, [first, second]: Unit[]): Passage {
  const { index, kind, needsNext } = lead.unit;
  const replacesFirst =
    second !== undefined &&
    !first.needsNext &&
    isSelfSufficient(lead.unit) &&
    repeatsLead(first, lead.unit);
  return {
    ...createPassage(lead),
    end: (replacesFirst ? first.index : index) + 1,
    size: { wordCount: 0, characterCount: 0 },
    needsNext: needsNext && kind === 'label',
  };
}

function relateToLead(form: Passage, lead: Unit): Passage {
  const { score, refersToLead } = getRelation(getFirstUnit(form), lead);
  return {
    ...form,
    needsPrevious: form.needsPrevious && !refersToLead,
    score: form.score + score,
  };
}

function findSupportExtract(
  selection: Selection,
  { lead, pool }: Point,
  target: SupportTarget
): Extract | null {
  const options = { ...target, dividesClauses: false };
  const opening = lead && createOpening(lead, pool);
  const forms = narrowPool(
    selection,
    lead ? omitFiller(selection, pool) : pool,
    target.minWordCount
  )
    .filter(({ index }) => index >= (opening?.end ?? 0))
    .flatMap((unit) => getForms(selection, unit, options));
  return findExtract(selection.analysis, {
    openings: opening ? [opening] : [],
    steps: lead ? forms.map((form) => relateToLead(form, lead.unit)) : forms,
    closings: [],
    scoreBareStart: () =>
      !lead ? 0 : canSkipAfter(lead.unit) ? LATE_START_SCORE : -Infinity,
    scoreBareEnd: (last) =>
      lead ? scoreLastUnit(getLastUnit(last), lead.unit, pool) : 0,
    bodyLimit: target.totalLimit,
    minWordCount: target.minWordCount,
    maxWordCount: target.totalLimit.wordCount,
    shortfallCost: getWeights(selection.analysis).shortfall,
    minStepCount: target.isRequired ? 1 : 0,
  });
}

/** The list under the lead of `point`, after as much of the text before it as the target has space for. */
function findListedExcerpts(
  selection: Selection,
  point: Point,
  target: SupportTarget
): Excerpt[] {
  const list = point.lead && findNestedList(point.pool);
  if (!list || point.pool.some((unit) => isIncluded(selection, unit))) return [];
  const listed = findListSupport(selection, list, target);
  const minWordCount = target.minWordCount - sumSizes(listed).wordCount;
  const needsPreamble = listed[0]?.unit.needsPrevious && listed[0].unit === list.leadIn;
  if (listed.length === 0 || (minWordCount < MIN_PREAMBLE_WORD_COUNT && !needsPreamble))
    return listed;
  const start = (list.leadIn ?? list.entries[0].head).index;
  // Text before the list never moves the list into another point.
  const totalLimit = subtractSize(target.limit, listed);
  const preamble = findSupportExtract(
    selection,
    {
      ...point,
      pool: point.pool.filter(({ index, isListItem }) => index < start && !isListItem),
    },
    {
      ...target,
      limit: totalLimit,
      totalLimit,
      minWordCount,
      isRequired: false,
    }
  );
  const earlier = listExcerpts(preamble);
  const isDetached =
    needsPreamble && (earlier.at(-1) ?? point.lead)?.unit.index !== start - 1;
  return [...earlier, ...listed.slice(isDetached ? 1 : 0)];
}

function listExcerpts(extract: Extract | null): Excerpt[] {
  return extract?.steps.flatMap(({ excerpts }) => excerpts) ?? [];
}

/** The sentences of `point.pool` that best follow its lead, and their score. */
export function findSupport(
  selection: Selection,
  point: Point,
  target: SupportTarget
): { excerpts: Excerpt[]; score: number } {
  const listed = findListedExcerpts(selection, point, target);
  if (listed.length > 0) return { excerpts: listed, score: LIST_SCORE };
  const extract =
    target.totalLimit.wordCount > 0 ? findSupportExtract(selection, point, target) : null;
  return {
    excerpts: listExcerpts(extract),
    score: extract?.score ?? -Infinity,
  };
}
