import { createWordSet } from '../../sentences/wordLists';
import type { Unit } from '../types';

/** How the keywords of a recording recur, by unit index. */
export interface Cohesion {
  /** The number of keywords that occur shortly before the unit and again from it on. */
  crossingCounts: number[];
  /** The number of times that the unit's keywords recur shortly after it. */
  forwardCounts: number[];
  /** The number of the unit's keywords that occur shortly before it. */
  backwardCounts: number[];
  /** From 0 to 1: the frequency of the unit's commonest keyword, against the recording's. */
  prominences: number[];
}

const MAX_LINK_DISTANCE = 7;
const COHESIVE_CROSSING_COUNT = 5;
/** Stems that are frequent in speech on any subject. */
const GENERAL_STEMS = createWordSet(`
  peopl person work year day start mean point part idea exampl question import interest call
  tri happen end help love feel hard easi nice say look think get come want need specif talk
  thought went made didn't find
`);

/** Links each keyword to its nearby mentions. Few links cross the boundary between two topics. */
export function measureCohesion(units: Unit[]): Cohesion {
  const crossingCounts = new Array<number>(units.length + 1).fill(0);
  const forwardCounts = [...crossingCounts];
  const backwardCounts = [...crossingCounts];
  const indexesByStem = new Map<string, number[]>();
  for (const { index, stems } of units) {
    for (const stem of stems) {
      if (GENERAL_STEMS.has(stem)) continue;
      const indexes = indexesByStem.get(stem);
      if (!indexes) {
        indexesByStem.set(stem, [index]);
        continue;
      }
      const lastIndex = indexes[indexes.length - 1];
      if (lastIndex === index) continue;
      if (index - lastIndex <= MAX_LINK_DISTANCE) {
        backwardCounts[index] += 1;
        for (let next = lastIndex + 1; next <= index; next += 1)
          crossingCounts[next] += 1;
      }
      for (
        let position = indexes.length - 1;
        index - indexes[position] <= MAX_LINK_DISTANCE;
        position -= 1
      )
        forwardCounts[indexes[position]] += 1;
      indexes.push(index);
    }
  }
  const frequencies = units.map(({ stems }) =>
    stems.reduce((max, stem) => Math.max(max, indexesByStem.get(stem)?.length ?? 0), 1)
  );
  const maxFrequency = Math.max(2, ...frequencies);
  const prominences = frequencies.map(
    (frequency) => Math.log(frequency) / Math.log(maxFrequency)
  );
  return { crossingCounts, forwardCounts, backwardCounts, prominences };
}

/** From 0 to 1: the evidence that a new topic starts at `index`. */
export function getBoundaryStrength(index: number, { crossingCounts }: Cohesion): number {
  return Math.max(0, 1 - crossingCounts[index] / COHESIVE_CROSSING_COUNT);
}
