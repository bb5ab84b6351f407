import type { Segment, Unit, UnitList } from '../types';
import type { LeadKind } from './leadGroups';
import { hasListedSections } from './nestedList';
import {
  getCommandRatio,
  getLeads,
  getMeanLeadRating,
  getSegmentUnits,
  sumWords,
} from './segments';

/** How much of a source an outline's segments cover. */
export interface OutlineFit {
  leads: Unit[];
  /** The words of the segments, and the selectable words of the source. */
  wordCount: number;
  usableWordCount: number;
  /** True when the segments are sections that are lists. */
  isGuide: boolean;
}

/** The evidence that the author meant leads of each kind as parallel points. */
const PRIOR_SCORES: Record<LeadKind, number> = {
  headings: 0.55,
  mixedHeadings: 0,
  boldLeads: 0.45,
  numberedItems: 0.45,
  bullets: 0.25,
  /** In notes, a list is the content rather than an aside. */
  noteBullets: 0.5,
  mergedLists: 0.5,
  commands: 0.15,
  ordinals: 0.2,
  anaphora: 0.35,
};
export const MIN_LEAD_COUNT = 3;
const LEAD_RATING_WEIGHT = 5;
const MAX_COMFORTABLE_LEAD_COUNT = 10;
/** The most words around a list that are only its introduction and its ending. */
const MAX_FRAME_WORD_COUNT = 200;
/** The least sum of a list's share of the source and its lead rating. */
const MIN_PROMINENCE = 0.5;
const MAX_ENDING_RATIO = 1.5;
/** Commands with this share of the source are its points, however much text follows them. */
const MIN_TIP_COVERAGE = 0.2;
const MAX_TIP_COUNT = 12;
const MIN_TIP_RATING = 0.16;

function countUsableWords(units: Unit[]): number {
  return sumWords(units.filter(({ quality }) => quality > 0));
}

export function measureFit(segments: Segment[], { units }: UnitList): OutlineFit {
  return {
    leads: getLeads(segments),
    wordCount: sumWords(segments.flatMap(getSegmentUnits)),
    usableWordCount: countUsableWords(units),
    isGuide: hasListedSections(segments),
  };
}

/** True for a minor list of a longer text, or one without tips after which the text goes on. */
function isAside(
  { leads, wordCount, usableWordCount }: OutlineFit,
  { units }: UnitList
): boolean {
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

/** True when the outline's points cannot stand for the source. */
export function isMinor(fit: OutlineFit, source: UnitList): boolean {
  return isAside(fit, source) || (isCatalogue(fit.leads) && !fit.isGuide);
}

export function scoreOutline(
  leadKind: LeadKind,
  { leads, wordCount, usableWordCount, isGuide }: OutlineFit,
  { blocks, titleUnit }: UnitList
): number {
  const coverage = wordCount / usableWordCount;
  const hasNumberedHeadings = leads.every(
    ({ kind, blockIndex }) => kind === 'heading' && blocks[blockIndex].isOrdered
  );
  return (
    PRIOR_SCORES[leadKind] +
    LEAD_RATING_WEIGHT * getMeanLeadRating(leads) +
    0.22 * Math.min(leads.length, 6) -
    (leads[0].kind === 'heading' ? 0.9 : 0) +
    Math.min(coverage, 0.75) +
    0.45 * getCommandRatio(leads) +
    (titleUnit?.promisedCount === leads.length ? 1 : 0) +
    (hasNumberedHeadings ? 0.3 : 0) +
    (isGuide ? 1.5 * coverage : 0) -
    (leads.length < MIN_LEAD_COUNT ? 1.3 : 0) -
    (leads.length > MAX_COMFORTABLE_LEAD_COUNT ? 0.15 : 0) -
    (coverage < 0.2 ? 0.4 : 0)
  );
}
