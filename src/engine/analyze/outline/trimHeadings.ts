import type { Unit, UnitList } from '../types';
import { getMeanLeadRating, getRatio } from './segments';
import { findSeries, isMajority, MIN_POINT_COUNT } from './series';

/** An unnumbered heading after numbered ones is a further point above this ratio to their rating. */
const MIN_EXTRA_RATING_RATIO = 0.75;
const MAX_QUESTION_RATIO = 0.25;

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
