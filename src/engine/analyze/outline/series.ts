import type { Unit } from '../types';

export const MIN_POINT_COUNT = 3;
/** The label before the number in "Day 2: Audit" or "Regret #3". */
const SERIES_LABEL_PATTERN = /^([^\d:]{2,20}?) #?\d{1,2}(?:$|[:.)]| [-–—])/;

/** The `headings` that share a label and are numbered after it. Empty when they are a minority. */
export function findSeries(headings: Unit[]): Unit[] {
  const labels = headings.map(({ text }) => SERIES_LABEL_PATTERN.exec(text)?.[1]);
  const label = labels.find(Boolean);
  const series = headings.filter((_, position) => label && labels[position] === label);
  return isMajority(series, headings) ? series : [];
}

/** True when `subset` is at least half of `headings`, and enough for a list of points. */
export function isMajority(subset: Unit[], headings: Unit[]): boolean {
  return subset.length >= Math.max(MIN_POINT_COUNT, headings.length / 2);
}

export function hasSeries(headings: Unit[]): boolean {
  return findSeries(headings).length > 0;
}
