import { isMaxim } from '../analyze/isMaxim';
import { CONCLUSION_HEADING_PATTERN } from '../analyze/lexicon/patterns';
import { findNestedList, hasListedSections } from '../analyze/outline/nestedList';
import { getCommandRatio, getRatio } from '../analyze/outline/segments';
import type { Outline, Segment, SourceAnalysis, Unit } from '../analyze/types';
import { findClosings } from './findFrames';
import { addScore } from './passages';
import { getEntryCost, getFirstUnit, getLastUnit } from './scores';
import { isAvailable, pickCandidate, selectBest, type Selection } from './selection';
import { listUnits } from './selectOutline';
import { hasSpareUnit } from './selectSegments';
import type { FormOptions, Passage } from './types';

const TAKEAWAY_TOLERANCE = 0.25;
const CANDIDATE_COUNT = 6;
const SEARCHED_COUNT = 4;
const MIN_STEM_COUNT = 3;
/** Below these scores, the tone's own line closes better than the author's sentence does. */
const MIN_SCORES = { adviceList: -1.6, other: -2.5 };
const COSTS = {
  furtherSentence: 0.5,
  fewKeywords: 0.8,
  /** For a sentence from before the last point. */
  displaced: 2.5,
  /** By the lead rating of the last point, which is low for a section that concludes. */
  lastPoint: 1,
  /** For a sentence of the last point that has a keyword of its lead, and for one that is no maxim. */
  namesLastPoint: 1.4,
  particular: 1,
};
/** After the last point, these words can only mean the points together. */
const REFERS_TO_POINTS_PATTERN = /^(?:All (?:of )?(?:these|the above)|These)\b/;

function hasListedCommands(segments: Segment[]): boolean {
  if (!hasListedSections(segments)) return false;
  const entries = segments.flatMap(({ units }) => findNestedList(units)?.entries ?? []);
  return getCommandRatio(entries.map(({ head }) => head)) > 0.45;
}

export function isAdviceList({ kind, isProcedure, segments }: Outline): boolean {
  return (
    isProcedure ||
    (kind !== 'passages' && hasListedCommands(segments)) ||
    (kind === 'list' &&
      getRatio(segments, ({ lead }) => lead?.isImperative === true) > 0.45 &&
      getRatio(segments, ({ lead }) => lead?.isFirstPerson === true) < 0.25)
  );
}

/** The cost of closing all of the points with `unit`, when it is not from the text after them. */
function getDetailCost(
  { titleUnit }: SourceAnalysis,
  { segments, ending }: Outline,
  unit: Unit
): number {
  if (ending.includes(unit)) return 0;
  const { lead, units } = segments[segments.length - 1];
  const wordingCost = isMaxim(unit) ? 0 : COSTS.particular;
  if (!lead || !units.includes(unit)) return COSTS.displaced + wordingCost;
  const namesLead = lead.stems.some(
    (stem) => unit.stems.includes(stem) && !titleUnit?.stems.includes(stem)
  );
  return (
    COSTS.lastPoint * lead.ratings.lead +
    (namesLead ? COSTS.namesLastPoint : 0) +
    wordingCost
  );
}

function getFormCost({ excerpts }: Passage): number {
  const stemCount = excerpts.flatMap(({ unit }) => unit.stems).length;
  return (
    (stemCount < MIN_STEM_COUNT ? COSTS.fewKeywords : 0) +
    COSTS.furtherSentence * (excerpts.length - 1)
  );
}

/** The units that the point of `segment` needs, which the takeaway may not use. */
function getReservedUnits({ isEnglish }: SourceAnalysis, segment: Segment): Unit[] {
  const { lead, units } = segment;
  if (!lead) return [];
  const list = isEnglish ? findNestedList(units) : null;
  if (list)
    return [
      lead,
      units[0],
      ...list.entries.flatMap(({ head, details }) => [head, ...details.slice(0, 1)]),
    ];
  return isEnglish && !hasSpareUnit(segment) ? [lead, ...units] : [lead, units[0]];
}

/** The best-rated closings of `units`, each with the unit before it. */
function narrowToClosings(units: Unit[]): Unit[] {
  const indexes = selectBest(
    units.map(({ index, ratings }) => ({ index, score: ratings.closing })),
    SEARCHED_COUNT
  ).map(({ index }) => index);
  return units.filter(
    ({ index }) => indexes.includes(index) || indexes.includes(index + 1)
  );
}

function refersToPoints({ ending }: Outline, closing: Passage): boolean {
  return (
    getFirstUnit(closing) === ending.find(({ kind }) => kind === 'sentence') &&
    REFERS_TO_POINTS_PATTERN.test(closing.excerpts[0].text)
  );
}

/** The closing statement of a list or of headed sections. Every point keeps its lead and first sentence. */
export function selectTakeaway(
  selection: Selection,
  outline: Outline,
  options: FormOptions,
  rotation: number
): Passage | null {
  const { analysis } = selection;
  const { kind, ending, segments } = outline;
  const hasConclusionHeading = ending.some(
    ({ kind, text }) => kind === 'heading' && CONCLUSION_HEADING_PATTERN.test(text)
  );
  // An item of a further list is one more tip, not a conclusion.
  const isSpareItem = (closing: Passage): boolean =>
    getLastUnit(closing).isListItem &&
    !hasConclusionHeading &&
    ending.filter(({ isListItem }) => isListItem).length > 1;
  const reserved = new Set(
    segments.flatMap((segment) => getReservedUnits(analysis, segment))
  );
  const pool = narrowToClosings(
    listUnits(outline).filter(
      (unit) => !reserved.has(unit) && isAvailable(selection, unit)
    )
  );
  const minScore = analysis.isEnglish
    ? MIN_SCORES[isAdviceList(outline) ? 'adviceList' : 'other']
    : -Infinity;
  const closings = findClosings(selection, pool, options)
    .map((closing) =>
      addScore(
        closing,
        -(refersToPoints(outline, closing) ? 0 : getEntryCost(analysis, closing)) -
          getDetailCost(analysis, outline, getLastUnit(closing)) -
          getFormCost(closing)
      )
    )
    .filter(
      (closing) => closing.score > minScore && !(kind === 'list' && isSpareItem(closing))
    );
  return (
    pickCandidate(selectBest(closings, CANDIDATE_COUNT), rotation, TAKEAWAY_TOLERANCE) ??
    null
  );
}
