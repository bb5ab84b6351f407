import { LAST_RESORT_QUALITY } from '../analyze/quality';
import type { SourceAnalysis, Unit } from '../analyze/types';
import { getWeights } from './weights';

/** By unit index, what the units before it and from it on are worth. */
interface OmissionTable {
  /** The number of earlier units whose omission leaves a gap. Housekeeping leaves none. */
  contentCounts: number[];
  /** The highest closing rating from the index on. */
  closingRatings: number[];
}

const HOUSEKEEPING_RATING = 0.35;
const MAX_OMITTED_COUNT = 7;
/** The number of a recording's sentences over which a late start costs little. */
const START_SCALE = 8;
const RATING_WEIGHTS = { opening: 3, closing: 4.5 };
const AFTERTHOUGHT_COSTS = { listItem: 1.2, announcement: 0.6 };
const tablesByAnalysis = new WeakMap<SourceAnalysis, OmissionTable>();

/** The last item of a list and a wish end many texts, and conclude none. */
export function getAfterthoughtCost({ isListItem, role, cues }: Unit): number {
  return (
    (isListItem && role !== 'conclusion' ? AFTERTHOUGHT_COSTS.listItem : 0) +
    (cues.has('announcement') ? AFTERTHOUGHT_COSTS.announcement : 0)
  );
}

function isContent({ kind, quality, ratings }: Unit): boolean {
  return (
    kind === 'sentence' &&
    quality > LAST_RESORT_QUALITY &&
    ratings.flaw < HOUSEKEEPING_RATING
  );
}

function createTable({ units, isSpeech }: SourceAnalysis): OmissionTable {
  const contentCounts = [0];
  for (const unit of units)
    contentCounts.push(contentCounts[unit.index] + (isSpeech || isContent(unit) ? 1 : 0));
  const closingRatings = contentCounts.map(() => 0);
  for (let index = units.length - 1; index >= 0; index -= 1) {
    const unit = units[index];
    const rating =
      isContent(unit) && getAfterthoughtCost(unit) === 0 ? unit.ratings.closing : 0;
    closingRatings[index] = Math.max(rating, closingRatings[index + 1]);
  }
  return { contentCounts, closingRatings };
}

export function getOmissionTable(analysis: SourceAnalysis): OmissionTable {
  const table = tablesByAnalysis.get(analysis) ?? createTable(analysis);
  tablesByAnalysis.set(analysis, table);
  return table;
}

function getCost(
  count: number,
  bestRating: number,
  role: keyof typeof RATING_WEIGHTS
): number {
  return (
    Math.log(1 + Math.min(count, MAX_OMITTED_COUNT)) +
    RATING_WEIGHTS[role] * bestRating ** 2
  );
}

/** The cost of opening after `skippedUnits`: by their number, and by the best opening among them. */
export function getLateOpeningCost(skippedUnits: Unit[]): number {
  const ratings = skippedUnits.filter(isContent).map((unit) => unit.ratings.opening);
  return getCost(ratings.length, Math.max(0, ...ratings), 'opening');
}

/** The cost of starting at `unit`. The later a speaker says something, the more it assumes what came before. */
export function getLateStartCost(analysis: SourceAnalysis, { index }: Unit): number {
  return getWeights(analysis).lateStart * Math.log(1 + index / START_SCALE);
}

/** The cost of closing with `unit`: by the number of later sentences, and by the best closing among them. */
export function getEarlyClosingCost(analysis: SourceAnalysis, { index }: Unit): number {
  const { contentCounts, closingRatings } = getOmissionTable(analysis);
  const count = contentCounts[analysis.units.length] - contentCounts[index + 1];
  return getCost(count, closingRatings[index + 1], 'closing');
}
