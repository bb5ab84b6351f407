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
  isMinor,
  measureFit,
  MIN_LEAD_COUNT,
  scoreOutline,
  type OutlineFit,
} from './scoreOutline';
import {
  getBodyUnits,
  getCommandRatio,
  getLeads,
  getRatio,
  getSegmentUnits,
} from './segments';

interface ScoredOutline {
  outline: Outline;
  fit: OutlineFit;
  score: number;
}

const MIN_COLLECTION_COUNT = 7;
const MAX_LEAD_WORD_COUNT = 30;
/** A title's count may be exceeded by this many trailing headings, which are then not points. */
const MAX_SURPLUS_COUNT = 2;
const MIN_PROGRESS_RATIO = 0.4;
const MIN_GUIDE_SHARE = 0.45;

function createSegments(leads: Unit[], { units }: UnitList): Segment[] {
  let maxBlockSpan = 0;
  return leads.map((lead, position) => {
    const nextLead = leads[position + 1];
    if (nextLead)
      maxBlockSpan = Math.max(maxBlockSpan, nextLead.blockIndex - lead.blockIndex - 1);
    const isOutside = (unit: Unit): boolean => {
      if (unit === nextLead) return true;
      if (unit.kind === 'heading')
        return lead.kind !== 'heading' || unit.depth <= lead.depth;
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
  const hasSibling = blocks
    .slice(heading.blockIndex + 1, leads[leads.length - 1].blockIndex + 1)
    .some(({ kind, depth }) => kind === 'heading' && depth <= heading.depth);
  return hasSibling ? null : heading;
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
  const fit = measureFit(segments, source);
  if (!keepsPromise && isMinor(fit, source)) return null;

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
    fit,
    score: scoreOutline(group.kind, fit, source),
  };
}

/** The outlines that the author's headings, lists and parallel paragraphs give. */
export function findAuthoredOutlines(source: UnitList): ScoredOutline[] {
  const outlines = findLeadGroups(source).flatMap(
    (group) => createOutline(group, source) ?? []
  );
  // Where most sections are lists, one of those lists cannot stand for the source.
  const guideWordCount = Math.max(
    ...outlines.map(({ fit }) => (fit.isGuide ? fit.wordCount : 0))
  );
  return outlines.filter(
    ({ outline: { segments }, fit }) =>
      segments.length === source.titleUnit?.promisedCount ||
      fit.wordCount >= MIN_GUIDE_SHARE * guideWordCount
  );
}
