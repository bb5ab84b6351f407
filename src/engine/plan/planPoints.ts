import { closeLeadIn, endsWithColon } from '../analyze/assessUnits';
import { splitBefore, sumWords } from '../analyze/outline/segments';
import type { Outline, Segment, Unit } from '../analyze/types';
import { isWithinLimit, type TextSize } from '../text/textLimit';
import {
  createExcerpt,
  getPointExcerpts,
  getSmallerLimit,
  subtractSize,
  sumSizes,
} from './excerpts';
import { isAvailable, isIncluded, markUsed, type Selection } from './selection';
import { findPassage } from './selectPassage';
import { getShortForms } from './shorten';
import type { Excerpt, FormatBudget, Point } from './types';

const MIN_SUPPORT_WORD_COUNT = 7;
const MIN_SUPPORT_SCORE = 0.15;
const MIN_PASSAGE_SCORE = 0.1;
const MIN_CLAIM_WORD_COUNT = 3;
const SHORT_LEAD_WORD_COUNT = 12;

/** True for a lead that makes its point with no support, such as a command. */
export function isSelfSufficient(lead: Unit | null): boolean {
  if (!lead || lead.isQuestion || lead.isFragment) return false;
  if (lead.isImperative) return lead.size.wordCount >= 2;
  return (
    lead.kind === 'sentence' &&
    lead.size.wordCount >= MIN_CLAIM_WORD_COUNT &&
    !lead.needsNext
  );
}

function getSegmentValue(selection: Selection, { lead, units }: Segment): number {
  const values = (lead ? [lead, ...units] : units).map(
    ({ index }) => selection.values[index]
  );
  const topValues = [...values].sort((left, right) => right - left).slice(0, 3);
  return (
    topValues.reduce((sum, value) => sum + value, 0) / topValues.length +
    0.03 * Math.min(values.length, 6) +
    (lead?.isImperative ? 0.1 : 0)
  );
}

/** Merges consecutive paragraphs into `count` groups of similar length. */
function mergeSegments(segments: Segment[], count: number): Segment[] {
  if (segments.length <= count) return segments;
  const totalWordCount = segments.reduce((sum, { units }) => sum + sumWords(units), 0);
  const groups: Unit[][] = Array.from({ length: count }, () => []);
  let wordCount = 0;
  for (const { units } of segments) {
    const midpoint = wordCount + sumWords(units) / 2;
    groups[Math.min(count - 1, Math.floor((midpoint / totalWordCount) * count))].push(
      ...units
    );
    wordCount += sumWords(units);
  }
  return groups
    .filter((units) => units.length > 0)
    .map((units) => ({ lead: null, units }));
}

/** Selects `count` segments, in source order, that cover the outline. */
export function selectSegments(
  selection: Selection,
  outline: Outline,
  count: number
): Segment[] {
  if (outline.kind === 'passages') return mergeSegments(outline.segments, count);
  const usable = outline.segments.filter(({ lead, units }) =>
    (lead?.kind === 'sentence' ? [lead, ...units] : units).some((unit) =>
      isAvailable(selection, unit)
    )
  );
  const best = usable
    .map((segment, position) => ({
      segment,
      value: getSegmentValue(selection, segment) + (position === 0 ? 0.1 : 0),
    }))
    .sort((left, right) => right.value - left.value)
    .slice(0, count);
  return usable.filter((segment) => best.some((entry) => entry.segment === segment));
}

function createLead(
  selection: Selection,
  unit: Unit | null,
  limit: TextSize
): Excerpt | null {
  if (!unit || !isAvailable(selection, unit)) return null;
  const text = endsWithColon(unit)
    ? (closeLeadIn(unit.standaloneText) ?? unit.standaloneText)
    : unit.standaloneText;
  const forms = isIncluded(selection, unit)
    ? [createExcerpt(unit, unit.text, true)]
    : [
        { ...createExcerpt(unit, text), isClipped: false },
        ...getShortForms(unit, selection.analysis.isEnglish),
      ];
  return forms.find((form) => isWithinLimit(sumSizes([form]), limit)) ?? null;
}

/** Favours an opening sentence that can head the point. */
export function getLeadBonus(unit: Unit): number {
  const isBrief = unit.size.wordCount <= SHORT_LEAD_WORD_COUNT && unit.stems.length >= 2;
  return (
    (isBrief ? 0.06 : 0) +
    (unit.role === 'advice' ? 0.06 : 0) -
    (unit.stems.length < 2 ? 0.2 : 0)
  );
}

/** Builds one point per segment. `wordCount` is the target for all of them together. */
export function planPoints(
  selection: Selection,
  outline: Outline,
  segments: Segment[],
  budget: FormatBudget,
  wordCount: number
): Point[] {
  const isListed = outline.kind === 'list';
  // Leads come first, so that no point is lost to the support of an earlier one.
  const drafts: Point[] = [];
  const getBodyLimit = (): TextSize =>
    subtractSize(budget.bodyLimit, drafts.flatMap(getPointExcerpts));
  for (const segment of segments) {
    const isSpokenLabel =
      budget.hookKind === 'spoken' && !isListed && !isSelfSufficient(segment.lead);
    const lead = isSpokenLabel
      ? null
      : createLead(
          selection,
          segment.lead,
          getSmallerLimit(budget.pointLimit, getBodyLimit())
        );
    if (lead) markUsed(selection, [lead]);
    drafts.push({ lead, support: [], pool: segment.units, isListed });
  }

  let remainingWordCount =
    wordCount - sumSizes(drafts.flatMap(getPointExcerpts)).wordCount;
  const isComplete = ({ lead }: Point): boolean =>
    isListed && isSelfSufficient(lead?.unit ?? null);
  drafts.forEach((point, position) => {
    const share = remainingWordCount / (drafts.length - position);
    const evenShare =
      (wordCount - sumSizes(drafts.flatMap(({ lead }) => lead ?? [])).wordCount) /
      drafts.length;
    if (isComplete(point) && Math.min(share, evenShare) < MIN_SUPPORT_WORD_COUNT) return;
    const passage = findPassage(selection, {
      pool: point.pool,
      wordCount: Math.max(
        MIN_SUPPORT_WORD_COUNT,
        Math.min(share, budget.pointLimit.wordCount - (point.lead?.size.wordCount ?? 0))
      ),
      limit: getSmallerLimit(
        subtractSize(budget.pointLimit, getPointExcerpts(point)),
        getBodyLimit()
      ),
      previous: point.lead,
      getStartBonus: point.lead ? undefined : getLeadBonus,
    });
    const minScore = isComplete(point)
      ? MIN_SUPPORT_SCORE
      : point.lead
        ? -Infinity
        : MIN_PASSAGE_SCORE - 0.5;
    if (!passage || passage.score < minScore) return;
    point.support = markUsed(selection, passage.excerpts);
    remainingWordCount -= sumSizes(point.support).wordCount;
  });
  return drafts.filter(
    ({ lead, support }) =>
      support.length > 0 ||
      (lead && isListed && !endsWithColon(lead.unit) && lead.unit.kind !== 'label') ||
      lead?.isRequired ||
      isSelfSufficient(lead?.unit ?? null)
  );
}

/** The units after the opening that no point has used, in runs that share a heading. */
export function getUnusedSegments(selection: Selection, units: Unit[]): Segment[] {
  return splitBefore(units, (unit) => unit.kind === 'heading').map(([first, ...rest]) =>
    first.kind === 'heading'
      ? { lead: isAvailable(selection, first) ? first : null, units: rest }
      : { lead: null, units: [first, ...rest] }
  );
}
