import {
  CONCLUSION_HEADING_PATTERN,
  INTRODUCTION_HEADING_PATTERN,
  STEP_PATTERN,
} from '../lexicon/patterns';
import type { Outline, Segment, Unit } from '../types';
import { getRatio, splitBefore, sumWords, type OutlineSource } from './segments';

export interface ScoredOutline {
  outline: Outline;
  score: number;
}

/** Units that open parallel points, and the evidence that the author meant them as such. */
interface LeadGroup {
  leads: Unit[];
  priorScore: number;
}

const MIN_LEAD_COUNT = 3;
const MAX_LEAD_WORD_COUNT = 30;
const MAX_COMFORTABLE_LEAD_COUNT = 10;

function findHeadingGroups({ units, blocks }: OutlineSource): LeadGroup[] {
  const headings = units.filter(
    (unit) =>
      unit.kind === 'heading' &&
      unit.quality > 0 &&
      !INTRODUCTION_HEADING_PATTERN.test(unit.text) &&
      !CONCLUSION_HEADING_PATTERN.test(unit.text)
  );
  const getDepth = (unit: Unit): number => blocks[unit.blockIndex].depth;
  const groups = [...new Set(headings.map(getDepth))].map((depth) =>
    headings.filter((unit) => getDepth(unit) === depth)
  );
  // Headings of mixed depth: every heading that has text directly under it.
  if (groups.length > 1) {
    groups.push(headings.filter(({ index }) => units[index + 1]?.kind !== 'heading'));
  }
  return groups.map((leads, index) => ({
    leads,
    priorScore: index > 0 && index === groups.length - 1 ? 0.4 : 0.55,
  }));
}

/** Top-level list items and bold-led paragraphs, grouped by the heading above them. */
function findListGroups({ units, blocks }: OutlineSource): LeadGroup[] {
  return splitBefore(units, (unit) => unit.kind === 'heading').flatMap((section) => {
    const starts = section.filter(
      (unit) => unit.isBlockStart && unit.kind !== 'heading' && unit.quality > 0
    );
    const boldLeads = starts.filter(({ blockIndex }) => blocks[blockIndex].boldPrefix);
    const items = starts.filter(
      (unit) => unit.isListItem && blocks[unit.blockIndex].depth === 0
    );
    const lists = splitBefore(
      items,
      (unit) =>
        !units[unit.index - 1]?.isListItem &&
        !(blocks[unit.blockIndex].isOrdered && !units[unit.index - 1]?.needsNext)
    );
    return [
      { leads: boldLeads, priorScore: 0.45 },
      ...lists
        .filter(
          (leads) =>
            getRatio(leads, (lead) => lead.needsPrevious && !lead.isFirstPerson) <= 0.5 ||
            sumWords(units.slice(leads[0].index, leads[leads.length - 1].index)) >
              20 * leads.length
        )
        .map((leads) => ({
          leads,
          priorScore: blocks[leads[0].blockIndex].isOrdered ? 0.45 : 0.25,
        })),
    ];
  });
}

/** Paragraphs that open with a command, an ordinal or the same pronoun. */
function findParagraphGroups({ units, isSpeech }: OutlineSource): LeadGroup[] {
  const sentences = units.filter(
    (unit) => unit.kind === 'sentence' && unit.quality > 0.25 && !unit.isListItem
  );
  const starts = sentences.filter((unit) => unit.isBlockStart);
  const getLongestRun = (leads: Unit[], maxGap: number): Unit[] =>
    splitBefore(
      leads,
      (unit, group) => unit.blockIndex - group[group.length - 1].blockIndex > maxGap
    ).reduce((longest, run) => (run.length > longest.length ? run : longest), []);
  const commands = isSpeech
    ? []
    : starts.filter((unit) => unit.isImperative && !unit.needsPrevious);
  return [
    { leads: getLongestRun(commands, 2), priorScore: 0.15 },
    {
      leads: sentences.filter((unit) => unit.isEnumerated && !unit.needsPrevious),
      priorScore: 0.2,
    },
    {
      leads: getLongestRun(
        starts.filter(({ text }) => text.startsWith('They ')),
        1
      ),
      priorScore: 0.35,
    },
  ];
}

function createSegments(leads: Unit[], { units, blocks }: OutlineSource): Segment[] {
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

function createOutline(group: LeadGroup, source: OutlineSource): ScoredOutline | null {
  const { units, blocks, titleUnit } = source;
  const hasHeadings = group.leads[0].kind === 'heading';
  const isNumbered =
    getRatio(group.leads, (lead) => blocks[lead.blockIndex].isOrdered === true) > 0.5;
  const commandRatio = getRatio(group.leads, (lead) => lead.isImperative);
  const keepsPromise = titleUnit?.promisedCount === group.leads.length;
  const isList = !hasHeadings || isNumbered || keepsPromise || commandRatio >= 0.6;

  let segments = createSegments(group.leads, source).filter(
    (segment) => !hasHeadings || segment.units.some((unit) => unit.quality > 0)
  );
  const hasIntroduction = units
    .slice(0, segments[0]?.lead?.index)
    .some((unit) => unit.kind === 'sentence' && unit.quality > 0.5);
  if (!hasIntroduction && !isList) segments = segments.slice(1);
  const leads = segments.flatMap(({ lead }) => lead ?? []);
  if (leads.length < (hasHeadings ? 2 : MIN_LEAD_COUNT)) return null;
  if (getRatio(leads, (lead) => lead.size.wordCount > MAX_LEAD_WORD_COUNT) > 0.4)
    return null;

  const introduction = units.slice(0, leads[0].index);
  const end =
    leads[leads.length - 1].index + segments[segments.length - 1].units.length + 1;
  const coveredWordCount =
    sumWords(leads) + segments.reduce((sum, segment) => sum + sumWords(segment.units), 0);
  const coverage = coveredWordCount / sumWords(units.filter((unit) => unit.quality > 0));
  const heading = introduction.filter((unit) => unit.kind === 'heading').pop() ?? null;
  const isStepList = [titleUnit, heading, units[leads[0].index - 1]].some(
    (unit) => unit && STEP_PATTERN.test(unit.text)
  );
  const sentences = segments.flatMap((segment) => segment.units);
  return {
    outline: {
      kind: isList ? 'list' : 'sections',
      isSequential:
        isStepList ||
        (isNumbered && !keepsPromise) ||
        leads.some((lead) => lead.isEnumerated) ||
        (!isList && getRatio(sentences, (unit) => unit.isNarrative) > 0.4),
      heading:
        heading &&
        !units
          .slice(leads[0].index + 1, end)
          .some(
            (unit) =>
              unit.kind === 'heading' &&
              !leads.includes(unit) &&
              blocks[unit.blockIndex].depth <= blocks[heading.blockIndex].depth
          )
          ? heading
          : null,
      introduction,
      segments,
      ending: units.slice(end),
    },
    score:
      group.priorScore +
      Math.min(coverage, 0.75) +
      0.45 * commandRatio +
      (keepsPromise ? 1 : 0) +
      (isNumbered && hasHeadings ? 0.3 : 0) -
      (leads.length < MIN_LEAD_COUNT ? 0.3 : 0) -
      (leads.length > MAX_COMFORTABLE_LEAD_COUNT ? 0.15 : 0) -
      (coverage < 0.2 ? 0.4 : 0),
  };
}

/** The outlines that the author's headings, lists and parallel paragraphs give. */
export function findAuthoredOutlines(source: OutlineSource): ScoredOutline[] {
  return [
    ...findHeadingGroups(source),
    ...findListGroups(source),
    ...findParagraphGroups(source),
  ]
    .filter(({ leads }) => leads.length >= 2)
    .flatMap((group) => createOutline(group, source) ?? []);
}
