import { endsWithColon } from '../analyze/leadIns';
import { STRUCTURAL_HEADING_PATTERN } from '../analyze/lexicon/patterns';
import {
  getBodyUnits,
  getLeads,
  getMeanLeadRating,
  getRatio,
  getSegmentUnits,
  sumWords,
} from '../analyze/outline/segments';
import { findNestedList, hasListedSections } from '../analyze/outline/nestedList';
import { hasSeries } from '../analyze/outline/series';
import type { Outline, Segment, Unit } from '../analyze/types';
import { isAvailable, type Selection } from './selection';
import type { FormatBudget } from './types';

const MIN_CLAIM_WORD_COUNT = { sentence: 3, heading: 4 };
const MIN_SUPPORT_WORD_COUNT = 13;
/** More sections with less text each cover the source better, up to this ratio. */
const MAX_SECTION_RATIO = 1.35;
/** A list may exceed its target length by this ratio to keep its items. */
const MAX_LIST_LENGTH_RATIO = 1.4;
const MIN_HEADED_COUNT = 3;
const MIN_SPARE_UNIT_COUNT = 3;
const MAX_SECTION_WORD_COUNTS = { tiny: 45, brief: 110 };
const MIN_CLAIM_RATIO = 0.5;
const MIN_ADVICE_RATIO = 0.3;
/** The least mean lead rating of headings that mark points, and of those that form a collection. */
const MIN_LEAD_RATINGS = { points: 0.35, collection: 0.45 };

function isStatement({ isFragment, size }: Unit): boolean {
  return !isFragment && size.wordCount > MIN_CLAIM_WORD_COUNT.sentence;
}

/** True for a lead that makes its point with no support: a command or a claim. */
export function isSelfSufficient(lead: Unit | null): boolean {
  if (!lead || lead.isQuestion || lead.isFragment) return false;
  if (lead.isImperative) return true;
  if (lead.kind === 'sentence')
    return lead.size.wordCount >= MIN_CLAIM_WORD_COUNT.sentence && !lead.needsNext;
  const [first] = lead.tokens;
  const isStatement =
    lead.dependency < 1 &&
    !first?.classes.interrogative &&
    !first?.isNumber &&
    !first?.word.endsWith('ing');
  return isStatement && lead.size.wordCount >= MIN_CLAIM_WORD_COUNT.heading;
}

/** In a list of commands, a lead of several words is taken for one even if its verb is unlisted. */
export function needsSupport(
  lead: Unit | null,
  siblings: { lead: Unit | null }[]
): boolean {
  if (isSelfSufficient(lead)) return false;
  const isParallel =
    getRatio(siblings, (sibling) => isSelfSufficient(sibling.lead)) > 0.45;
  return !(
    lead &&
    isParallel &&
    lead.size.wordCount >= MIN_CLAIM_WORD_COUNT.sentence &&
    !lead.isQuestion &&
    !endsWithColon(lead)
  );
}

export function hasClaimLeads(segments: Segment[]): boolean {
  return getRatio(segments, ({ lead }) => isSelfSufficient(lead)) > 0.6;
}

/** True when `segment` keeps enough support after the setup or the takeaway takes a sentence of it. */
export function hasSpareUnit({ units }: Segment): boolean {
  return units.length >= MIN_SPARE_UNIT_COUNT;
}

/** True for sections of a few sentences each, which an output can show almost whole. */
export function hasTinySections({ kind, segments }: Outline): boolean {
  return (
    kind === 'sections' &&
    sumWords(getBodyUnits(segments)) <= MAX_SECTION_WORD_COUNTS.tiny * segments.length
  );
}

/** True for sections that are parallel, so that an omitted one is missed. */
function isCollection({ segments }: Outline): boolean {
  const leads = getLeads(segments);
  return (
    hasSeries(leads) ||
    hasListedSections(segments) ||
    getMeanLeadRating(leads) >= MIN_LEAD_RATINGS.collection
  );
}

/** One excerpt stands for a section only when the section is short, collects advice or has its point as its heading. */
function hasSelfContainedSections(outline: Outline): boolean {
  const { segments, isSequential } = outline;
  const leads = getLeads(segments);
  // A heading that recurs under several parents means nothing without its parent.
  if (leads.some(({ isRepeated }) => isRepeated)) return false;
  if (hasTinySections(outline) || hasSeries(leads) || hasListedSections(segments))
    return true;
  if (isCollection(outline) && leads.length > MIN_HEADED_COUNT) return true;
  if (getMeanLeadRating(leads) < MIN_LEAD_RATINGS.points) return false;
  const wordCount = sumWords(getBodyUnits(segments));
  const isBrief =
    !isSequential && wordCount <= MAX_SECTION_WORD_COUNTS.brief * segments.length;
  const collectsAdvice =
    getRatio(getBodyUnits(segments), ({ role }) => role === 'advice') >= MIN_ADVICE_RATIO;
  return (
    isBrief ||
    collectsAdvice ||
    getRatio(segments, ({ lead }) => isSelfSufficient(lead)) >= MIN_CLAIM_RATIO
  );
}

/** True for a list, and for a collection whose headings are claims: neither builds to a conclusion. */
export function hasParallelLeads(outline: Outline): boolean {
  const { kind, segments, isSequential } = outline;
  return (
    kind === 'list' || (!isSequential && hasClaimLeads(segments) && isCollection(outline))
  );
}

/** Merges consecutive `paragraphs` into at most `count` groups of similar length. */
function groupParagraphs(paragraphs: Unit[][], count: number): Unit[][] {
  if (paragraphs.length <= count) return paragraphs;
  const wordCounts = paragraphs.map(sumWords);
  const totalWordCount = wordCounts.reduce((sum, wordCount) => sum + wordCount, 0);
  const groups: Unit[][] = Array.from({ length: count }, () => []);
  let precedingWordCount = 0;
  paragraphs.forEach((paragraph, position) => {
    const midpoint = precedingWordCount + wordCounts[position] / 2;
    groups[Math.min(count - 1, Math.floor((midpoint / totalWordCount) * count))].push(
      ...paragraph
    );
    precedingWordCount += wordCounts[position];
  });
  return groups.filter((group) => group.length > 0);
}

/** A procedure fails without any one step, so neighbouring steps share a point. */
function mergeSteps(segments: Segment[], count: number): Segment[] {
  return groupParagraphs(
    segments.map(({ lead }) => (lead ? [lead] : [])),
    count
  ).map(([lead, ...laterSteps]) => ({ lead, units: [], laterSteps }));
}

function getSegmentValue({ values }: Selection, segment: Segment): number {
  const { lead, units } = segment;
  const topValues = getSegmentUnits(segment)
    .map(({ index }) => values[index])
    .sort((left, right) => right - left)
    .slice(0, 3);
  const meanValue = topValues.reduce((sum, value) => sum + value, 0) / topValues.length;
  return (
    meanValue + 0.02 * Math.min(units.length, 10) + (isSelfSufficient(lead) ? 0.15 : 0)
  );
}

function selectStrongest(
  selection: Selection,
  segments: Segment[],
  count: number
): Segment[] {
  const best = segments
    .map((segment, position) => ({
      segment,
      value:
        getSegmentValue(selection, segment) +
        (position === 0 || position === segments.length - 1 ? 0.15 : 0),
    }))
    .sort((left, right) => right.value - left.value)
    .slice(0, count);
  return segments.filter((segment) => best.some((entry) => entry.segment === segment));
}

/** A list keeps all of its items where their leads fit `wordCount`. */
function getListedCount(
  segments: Segment[],
  budget: FormatBudget,
  wordCount: number
): number {
  const leadWordCount = sumWords(getLeads(segments));
  const supportedCount = segments.filter(({ lead }) =>
    needsSupport(lead, segments)
  ).length;
  const availableWordCount = Math.min(
    wordCount * MAX_LIST_LENGTH_RATIO,
    budget.bodyLimit.wordCount
  );
  const count = Math.floor(
    (availableWordCount * segments.length) /
      (leadWordCount + supportedCount * MIN_SUPPORT_WORD_COUNT)
  );
  // One missing item is not worth the words that it saves.
  return count === segments.length - 1 ? segments.length : count;
}

/** Selects the segments that become points, in source order. With none, the source is read as prose. */
export function selectSegments(
  selection: Selection,
  outline: Outline,
  budget: FormatBudget,
  wordCount: number
): Segment[] {
  const clamp = (count: number, maxCount: number): number =>
    Math.max(budget.minPointCount, Math.min(count, maxCount));

  const segments = outline.segments.filter(({ lead, units }) =>
    (lead?.kind === 'sentence' ? [lead, ...units] : units).some((unit) =>
      isAvailable(selection, unit)
    )
  );
  if (outline.kind === 'list') {
    // An optional setup gives way to the last item of a list.
    const isOneOver =
      budget.countsSetupAsPoint && segments.length === budget.maxListedCount + 1;
    const maxCount = isOneOver ? segments.length : budget.maxListedCount;
    const listedCount = clamp(getListedCount(segments, budget, wordCount), maxCount);
    const hasSentenceSteps =
      outline.isProcedure &&
      getRatio(segments, ({ lead }) => lead?.kind === 'sentence') > 0.5;
    const mergesSteps =
      hasSentenceSteps && listedCount === maxCount && segments.length > maxCount;
    return mergesSteps
      ? mergeSteps(segments, maxCount)
      : selectStrongest(selection, segments, listedCount);
  }
  const headed = segments.filter(
    ({ lead, units }) =>
      lead &&
      !STRUCTURAL_HEADING_PATTERN.test(lead.standaloneText) &&
      (isSelfSufficient(lead) || units.some(isStatement) || findNestedList(units))
  );
  if (headed.length < MIN_HEADED_COUNT || !hasSelfContainedSections(outline)) return [];
  const count = isCollection(outline)
    ? clamp(getListedCount(headed, budget, wordCount), budget.maxListedCount)
    : clamp(
        Math.round((MAX_SECTION_RATIO * wordCount) / budget.pointWordCount),
        budget.maxPointCount
      );
  return selectStrongest(selection, headed, count);
}
