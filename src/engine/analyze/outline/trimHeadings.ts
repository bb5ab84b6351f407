import type { Unit, UnitList } from '../types';
import { getMeanLeadRating, getRatio } from './segments';

const MIN_POINT_COUNT = 3;
/** An unnumbered heading after numbered ones is a further point above this ratio to their rating. */
const MIN_EXTRA_RATING_RATIO = 0.75;
const MAX_QUESTION_RATIO = 0.25;
/** The label before the number in "Day 2: Audit" or "Regret #3". */
const SERIES_LABEL_PATTERN = /^([^\d:]{2,20}?) #?\d{1,2}(?:$|[:.)]| [-–—])/;

/** The `headings` that share a label and are numbered after it. Empty when they are a minority. */
export function findSeries(headings: Unit[]): Unit[] {
  const labels = headings.map(({ text }) => SERIES_LABEL_PATTERN.exec(text)?.[1]);
  const label = labels.find(Boolean);
  const series = headings.filter((_, position) => label && labels[position] === label);
  return isMajority(series, headings) ? series : [];
}

function isMajority(subset: Unit[], headings: Unit[]): boolean {
  return subset.length >= Math.max(MIN_POINT_COUNT, headings.length / 2);
}

/** The numbered `headings`, those between them, and later ones that read like them. */
function trimUnnumbered(headings: Unit[], numbered: Unit[]): Unit[] {
  const minRating = MIN_EXTRA_RATING_RATIO * getMeanLeadRating(numbered);
  let end = headings.indexOf(numbered[numbered.length - 1]) + 1;
  while (headings[end]?.ratings.lead >= minRating) end += 1;
  return headings.slice(headings.indexOf(numbered[0]), end);
}

/** `headings` without those that introduce or conclude the others. */
export function trimHeadings(headings: Unit[], { blocks }: UnitList): Unit[] {
  const numbered = [
    headings.filter(({ blockIndex }) => blocks[blockIndex].isOrdered),
    findSeries(headings),
  ].find((subset) => isMajority(subset, headings));
  if (numbered) return trimUnnumbered(headings, numbered);
  const [first, ...others] = headings;
  const answersFirst =
    others.length >= MIN_POINT_COUNT &&
    first.isQuestion &&
    getRatio(others, ({ isQuestion }) => isQuestion) < MAX_QUESTION_RATIO &&
    first.ratings.lead < getMeanLeadRating(others) / 2;
  return answersFirst ? others : headings;
}
