import {
  CONCLUSION_HEADING_PATTERN,
  INTRODUCTION_HEADING_PATTERN,
} from '../lexicon/patterns';
import type { Unit, UnitList } from '../types';
import { getCommandRatio, getRatio, splitBefore, sumWords } from './segments';
import { MIN_POINT_COUNT } from './series';
import { trimHeadings } from './trimHeadings';

export type LeadKind =
  | 'headings'
  | 'mixedHeadings'
  | 'boldLeads'
  | 'numberedItems'
  | 'bullets'
  | 'noteBullets'
  | 'mergedLists'
  | 'commands'
  | 'ordinals'
  | 'anaphora';

/** Units that open parallel points, and what marks them as such. */
export interface LeadGroup {
  leads: Unit[];
  kind: LeadKind;
}

const ANAPHORA_PATTERN = /^(?:They|Not|No|Never|Always|Stop|Because|You can|I learned) /;
const MAX_BOLD_LEAD_WORD_COUNT = 18;
/** An item with a higher flaw rating is navigation or housekeeping. */
const MAX_LEAD_FLAW = 0.5;
const MIN_TIP_RATIO = 0.5;
const SUBSTANTIAL_ITEM_WORD_COUNT = 20;

function findHeadingGroups(source: UnitList): LeadGroup[] {
  const { units } = source;
  const headings = units.filter(
    ({ kind, quality, text }) =>
      kind === 'heading' &&
      quality > 0 &&
      !INTRODUCTION_HEADING_PATTERN.test(text) &&
      !CONCLUSION_HEADING_PATTERN.test(text)
  );
  const groups = [...new Set(headings.map(({ depth }) => depth))].map(
    (depth): LeadGroup => ({
      leads: trimHeadings(
        headings.filter((unit) => unit.depth === depth),
        source
      ),
      kind: 'headings',
    })
  );
  const innermostHeadings = headings.filter(
    ({ index }) => units[index + 1]?.kind !== 'heading'
  );
  return groups.length > 1
    ? [...groups, { leads: innermostHeadings, kind: 'mixedHeadings' }]
    : groups;
}

/** Drops bold sentences at either end that are emphasis, unlike the short leads between. */
function trimLongLeads(leads: Unit[]): Unit[] {
  const wordCounts = leads.map(({ size }) => size.wordCount);
  const median = [...wordCounts].sort((left, right) => left - right)[
    Math.floor(leads.length / 2)
  ];
  const isTypical = wordCounts.map((wordCount) => wordCount <= median * 2.5 + 3);
  return leads.slice(isTypical.indexOf(true), isTypical.lastIndexOf(true) + 1);
}

/** True for bold sentences of running prose: long ones, dependent ones or a refrain. */
function isEmphasis(leads: Unit[]): boolean {
  const isProse = ({ isListItem, isRepeated, dependency, size }: Unit): boolean =>
    !isListItem &&
    (isRepeated || dependency === 1 || size.wordCount > MAX_BOLD_LEAD_WORD_COUNT);
  return getRatio(leads, isProse) >= 0.5;
}

/** Top-level list items and bold-led paragraphs, grouped by the heading above them. */
function findListGroups({ units, blocks }: UnitList): LeadGroup[] {
  const isNotes = getRatio(blocks, ({ kind }) => kind !== 'paragraph') > 0.7;
  const isNumbered = (unit: Unit): boolean => blocks[unit.blockIndex].isOrdered === true;
  const startsList = (unit: Unit): boolean => {
    const previous = units[unit.index - 1];
    return !previous.isListItem && (!isNumbered(unit) || previous.needsNext);
  };
  const canStandAlone = (leads: Unit[]): boolean =>
    getRatio(leads, (lead) => lead.needsPrevious) <= 0.5 ||
    sumWords(units.slice(leads[0].index, leads[leads.length - 1].index)) >
      SUBSTANTIAL_ITEM_WORD_COUNT * leads.length;
  const bulletKind = isNotes ? 'noteBullets' : 'bullets';

  return splitBefore(units, (unit) => unit.kind === 'heading').flatMap(
    (section): LeadGroup[] => {
      const starts = section.filter(
        (unit) =>
          unit.isBlockStart &&
          unit.kind !== 'heading' &&
          unit.quality > 0 &&
          unit.ratings.flaw < MAX_LEAD_FLAW
      );
      const boldLeads = starts.filter(({ blockIndex }) => blocks[blockIndex].boldPrefix);
      const items = starts.filter((unit) => unit.isListItem && unit.depth === 0);
      return [
        {
          leads: isEmphasis(boldLeads) ? [] : trimLongLeads(boldLeads),
          kind: 'boldLeads',
        },
        ...splitBefore(items, startsList)
          .filter(canStandAlone)
          .map((leads): LeadGroup => ({
            leads,
            kind: isNumbered(leads[0]) ? 'numberedItems' : bulletKind,
          })),
      ];
    }
  );
}

/** The items of all bulleted lists of explained tips together. Bare tips stay under their headings. */
function mergeTipLists(groups: LeadGroup[]): LeadGroup[] {
  const lists = groups.filter(
    ({ leads, kind }) =>
      (kind === 'bullets' || kind === 'noteBullets') &&
      leads.length >= MIN_POINT_COUNT &&
      getRatio(leads, ({ isBlockEnd }) => !isBlockEnd) >= MIN_TIP_RATIO &&
      getCommandRatio(leads) >= MIN_TIP_RATIO
  );
  const leads = lists.flatMap((list) => list.leads);
  return lists.length > 1 ? [{ leads, kind: 'mergedLists' }] : [];
}

function getLongestRun(leads: Unit[], maxBlockGap: number): Unit[] {
  return splitBefore(
    leads,
    (unit, run) => unit.blockIndex - run[run.length - 1].blockIndex > maxBlockGap
  ).reduce((longest, run) => (run.length > longest.length ? run : longest), []);
}

/** The longest run of adjacent paragraphs that open with one distinctive word. */
function findAnaphora(starts: Unit[]): Unit[] {
  const getOpening = ({ text }: Unit): string => ANAPHORA_PATTERN.exec(text)?.[0] ?? '';
  const openings = new Set(starts.map(getOpening).filter(Boolean));
  return [...openings]
    .map((opening) =>
      getLongestRun(
        starts.filter((unit) => getOpening(unit) === opening),
        1
      )
    )
    .reduce((longest, run) => (run.length > longest.length ? run : longest), []);
}

/** Paragraphs that open with a command, an ordinal or the same word. */
function findParagraphGroups({ units, isSpeech }: UnitList): LeadGroup[] {
  const sentences = units.filter(
    (unit) => unit.kind === 'sentence' && unit.quality > 0.25 && !unit.isListItem
  );
  const starts = sentences.filter((unit) => unit.isBlockStart);
  const commands = isSpeech
    ? []
    : starts.filter((unit) => unit.isImperative && !unit.needsPrevious);
  const ordinals = sentences.filter((unit) => unit.isEnumerated && !unit.needsPrevious);
  return [
    { leads: getLongestRun(commands, 3), kind: 'commands' },
    { leads: getLongestRun(ordinals, 4), kind: 'ordinals' },
    { leads: findAnaphora(starts), kind: 'anaphora' },
  ];
}

export function findLeadGroups(source: UnitList): LeadGroup[] {
  const listGroups = findListGroups(source);
  return [
    ...findHeadingGroups(source),
    ...listGroups,
    ...mergeTipLists(listGroups),
    ...findParagraphGroups(source),
  ].filter(({ leads }) => leads.length >= 2);
}
