import {
  PROCEDURE_PATTERN,
  PROGRESS_PATTERN,
  STEP_PATTERN,
  TIP_PATTERN,
} from '../lexicon/patterns';
import { isProhibitedItem } from '../isProhibitedItem';
import type { Outline, Segment, Unit, UnitList } from '../types';
import { findLeadGroups, type LeadGroup } from './leadGroups';
import { findNestedList, hasListedSections } from './nestedList';
import {
  getBodyUnits,
  getLeads,
  getMeanLeadRating,
  getRatio,
  getSegmentUnits,
  sumWords,
} from './segments';

interface ScoredOutline {
  outline: Outline;
  score: number;
}

const MIN_LEAD_COUNT = 3;
const MIN_COLLECTION_COUNT = 7;
const MAX_LEAD_WORD_COUNT = 30;
const MAX_COMFORTABLE_LEAD_COUNT = 10;
/** A title's count may be exceeded by this many trailing headings, which are then not points. */
const MAX_SURPLUS_COUNT = 2;
const LEAD_RATING_WEIGHT = 5;
const MIN_PROGRESS_RATIO = 0.4;
/** The most words around a list that are only its introduction and its ending. */
const MAX_FRAME_WORD_COUNT = 200;
/** The least sum of a list's share of the source and its lead rating. */
const MIN_PROMINENCE = 0.5;
const MAX_ENDING_RATIO = 1.5;
/** Commands with this share of the source are its points, however much text follows them. */
const MIN_TIP_COVERAGE = 0.2;
const MIN_GUIDE_SHARE = 0.45;
const MAX_TIP_COUNT = 12;
const MIN_TIP_RATING = 0.16;

function createSegments(leads: Unit[], { units, blocks }: UnitList): Segment[] {
  const getDepth = (unit: Unit): number => blocks[unit.blockIndex].depth;
  let maxBlockSpan = 0;
  return leads.map((lead, position) => {
    const nextLead = leads[position + 1];
    if (nextLead)
      maxBlockSpan = Math.max(maxBlockSpan, nextLead.blockIndex - lead.blockIndex - 1);
    const isOutside = (unit: Unit): boolean => {
      if (unit === nextLead) return true;
      if (unit.kind === 'heading')
        return lead.kind !== 'heading' || getDepth(unit) <= getDepth(lead);
      if (nextLead || lead.kind === 'heading') return false;
      // The last point has no closing mark, so it spans no more blocks than the others.
      return (
        unit.blockIndex - lead.blockIndex > maxBlockSpan || unit.role === 'conclusion'
      );
    };
    let end = lead.index + 1;
    while (end < units.length && !isOutside(units[end])) end += 1;
    return { lead, units: units.slice(lead.index + 1, end) };
  });
}

/** The heading that all of the leads are under. */
function findParentHeading(
  introduction: Unit[],
  leads: Unit[],
  { blocks }: UnitList
): Unit | null {
  const heading = introduction.filter((unit) => unit.kind === 'heading').pop();
  if (!heading) return null;
  const getDepth = (unit: Unit): number => blocks[unit.blockIndex].depth;
  const hasSibling = blocks
    .slice(heading.blockIndex + 1, leads[leads.length - 1].blockIndex + 1)
    .some(({ kind, depth }) => kind === 'heading' && depth <= getDepth(heading));
  return hasSibling ? null : heading;
}

function getCommandRatio(leads: Unit[]): number {
  return getRatio(leads, ({ isImperative }) => isImperative);
}

function countUsableWords(units: Unit[]): number {
  return sumWords(units.filter(({ quality }) => quality > 0));
}

function countOutlinedWords(segments: Segment[]): number {
  return sumWords(segments.flatMap(getSegmentUnits));
}

/** True for a minor list of a longer text, or one without tips after which the text goes on. */
function isAside(leads: Unit[], segments: Segment[], { units }: UnitList): boolean {
  const wordCount = countOutlinedWords(segments);
  const usableWordCount = countUsableWords(units);
  const laterWordCount = countUsableWords(units.slice(leads[0].index)) - wordCount;
  const coverage = wordCount / usableWordCount;
  const hasTips = coverage >= MIN_TIP_COVERAGE && getCommandRatio(leads) >= 0.5;
  return (
    usableWordCount - wordCount > MAX_FRAME_WORD_COUNT &&
    (coverage + getMeanLeadRating(leads) < MIN_PROMINENCE ||
      (!hasTips && laterWordCount > MAX_ENDING_RATIO * wordCount))
  );
}

/** True for reading notes or a glossary: many entries, of which none is a main point. */
function isCatalogue(leads: Unit[]): boolean {
  return (
    leads.length > MAX_TIP_COUNT &&
    getMeanLeadRating(leads) < MIN_TIP_RATING &&
    getCommandRatio(leads) < 0.5
  );
}

function getScore(
  group: LeadGroup,
  leads: Unit[],
  segments: Segment[],
  { units, blocks, titleUnit }: UnitList
): number {
  const coverage = countOutlinedWords(segments) / countUsableWords(units);
  const hasNumberedHeadings = leads.every(
    ({ kind, blockIndex }) => kind === 'heading' && blocks[blockIndex].isOrdered
  );
  return (
    group.priorScore +
    LEAD_RATING_WEIGHT * getMeanLeadRating(leads) +
    0.22 * Math.min(leads.length, 6) -
    (leads[0].kind === 'heading' ? 0.9 : 0) +
    Math.min(coverage, 0.75) +
    0.45 * getCommandRatio(leads) +
    (titleUnit?.promisedCount === leads.length ? 1 : 0) +
    (hasNumberedHeadings ? 0.3 : 0) +
    (hasListedSections(segments) ? 1.5 * coverage : 0) -
    (leads.length < MIN_LEAD_COUNT ? 1.3 : 0) -
    (leads.length > MAX_COMFORTABLE_LEAD_COUNT ? 0.15 : 0) -
    (coverage < 0.2 ? 0.4 : 0)
  );
}

function createOutline(group: LeadGroup, source: UnitList): ScoredOutline | null {
  const { units, blocks, titleUnit } = source;
  const hasHeadings = group.leads[0].kind === 'heading';
  let segments = createSegments(group.leads, source).filter(({ lead, units: body }) =>
    hasHeadings
      ? body.some((unit) => unit.quality > 0)
      : !/^\(.*\)\.?$/.test(lead?.text ?? '')
  );
  const surplusCount = segments.length - (titleUnit?.promisedCount ?? Infinity);
  const keepsPromise = surplusCount >= 0 && surplusCount <= MAX_SURPLUS_COUNT;
  if (keepsPromise) {
    const surplus = segments.splice(segments.length - surplusCount);
    segments[segments.length - 1].units.push(...surplus.flatMap(getSegmentUnits));
  }

  const isNumbered =
    getRatio(group.leads, (lead) => blocks[lead.blockIndex].isOrdered === true) > 0.5;
  const isList =
    !hasHeadings || isNumbered || keepsPromise || getCommandRatio(group.leads) >= 0.6;
  const preambleSentences = units
    .slice(0, segments[0]?.lead?.index)
    .filter((unit) => unit.kind === 'sentence' && unit.quality > 0.5);
  const hasIntroduction = preambleSentences.some(
    (unit) => !unit.needsPrevious && !unit.needsNext && !unit.isFragment
  );
  // A statement above a list of commands is the list's introduction.
  const opensWithStatement =
    !hasHeadings &&
    !isNumbered &&
    !keepsPromise &&
    !group.leads[0].isImperative &&
    getCommandRatio(group.leads) > 0.5;
  // The first of a few sections introduces the others. The first of many is one more of them.
  const opensWithTopic =
    !isList &&
    (segments.length < MIN_COLLECTION_COUNT || hasListedSections(segments)) &&
    !findNestedList(segments[0]?.units ?? []);
  if (!hasIntroduction && (opensWithTopic || opensWithStatement))
    segments = segments.slice(1);
  const leads = getLeads(segments);
  if (leads.length < (hasHeadings && (keepsPromise || !isList) ? 2 : MIN_LEAD_COUNT))
    return null;
  if (getRatio(leads, (lead) => lead.size.wordCount > MAX_LEAD_WORD_COUNT) > 0.4)
    return null;
  const isMinor =
    isAside(leads, segments, source) ||
    (isCatalogue(leads) && !hasListedSections(segments));
  if (!keepsPromise && isMinor) return null;

  const preamble = units.slice(0, leads[0].index);
  const heading = findParentHeading(preamble, leads, source);
  // As points, the items of a list of what not to do would read as advice.
  if (
    leads.some(
      (lead) =>
        isProhibitedItem(lead, heading) || isProhibitedItem(lead, preamble.at(-1) ?? null)
    )
  )
    return null;
  const hasSteps = [titleUnit, heading].some(
    (unit) => unit && STEP_PATTERN.test(unit.text)
  );
  const namesSteps = [titleUnit, heading, leads[0]].some(
    (unit) => unit && PROCEDURE_PATTERN.test(unit.text)
  );
  const isStory = getRatio(getBodyUnits(segments), (unit) => unit.isNarrative) > 0.35;
  const tracksProgress =
    isList &&
    getRatio(segments, (segment) =>
      segment.units.some(({ text }) => PROGRESS_PATTERN.test(text))
    ) >= MIN_PROGRESS_RATIO;
  const isSequential =
    hasSteps ||
    tracksProgress ||
    (!isList && isStory) ||
    (isNumbered &&
      !keepsPromise &&
      !TIP_PATTERN.test(
        `${titleUnit?.text} ${heading?.text} ${preamble.at(-1)?.text}`
      )) ||
    getRatio(leads, (lead) => lead.isEnumerated) > 0.5;

  return {
    outline: {
      kind: isList ? 'list' : 'sections',
      isSequential,
      isProcedure:
        isList &&
        isSequential &&
        (namesSteps ||
          tracksProgress ||
          (hasSteps &&
            (isNumbered || !hasHeadings) &&
            getCommandRatio(leads) > 0.4 &&
            getRatio(leads, (lead) => lead.isFirstPerson) < 0.25)),
      heading,
      introduction: preamble,
      segments,
      ending: units.slice(
        (segments[segments.length - 1].units.at(-1) ?? leads[leads.length - 1]).index + 1
      ),
    },
    score: getScore(group, leads, segments, source),
  };
}

/** The outlines that the author's headings, lists and parallel paragraphs give. */
export function findAuthoredOutlines(source: UnitList): ScoredOutline[] {
  const outlines = findLeadGroups(source).flatMap(
    (group) => createOutline(group, source) ?? []
  );
  // Where most sections are lists, one of those lists cannot stand for the source.
  const guideWordCount = Math.max(
    ...outlines.map(({ outline: { segments } }) =>
      hasListedSections(segments) ? countOutlinedWords(segments) : 0
    )
  );
  return outlines.filter(
    ({ outline: { segments } }) =>
      segments.length === source.titleUnit?.promisedCount ||
      countOutlinedWords(segments) >= MIN_GUIDE_SHARE * guideWordCount
  );
}
