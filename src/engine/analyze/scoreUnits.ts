import type { Unit } from './types';

const TITLE_STEM_BOOST = 1.6;

const SUBJECT_STEM_COUNT = 3;
const MIN_SUBJECT_FREQUENCY = 3;
/** The bits of `Unit.keywordMask`. With more, the mask would not be a small integer. */
const MASKED_KEYWORD_COUNT = 30;
/** Damps the centrality of very short units, whose mean keyword weight is unreliable. */
const STEM_COUNT_PRIOR = 3;
const POSITION_WEIGHT = 1;
/** The unit index at which the position weight has halved. */
const POSITION_HALF_LIFE = 12;
const BLOCK_START_WEIGHT = 0.15;
const QUALITY_WEIGHT = 0.15;
const BOILERPLATE_FACTOR = 0.5;

interface Keyword {
  stem: string;
  frequency: number;
  weight: number;
  /** Its bit in `Unit.keywordMask`, or 0. */
  bit: number;
}

function countKeywords(units: Unit[]): Map<string, Keyword> {
  const keywords = new Map<string, Keyword>();
  const countStem = (stem: string): void => {
    const keyword = keywords.get(stem);
    if (keyword) keyword.frequency += 1;
    else keywords.set(stem, { stem, frequency: 1, weight: 0, bit: 0 });
  };
  for (const { stems, quality } of units) if (quality !== 0) stems.forEach(countStem);
  return keywords;
}

function applyKeywords(unit: Unit, keywords: Map<string, Keyword>): void {
  let weightSum = 0;
  unit.stems.forEach((stem) => {
    const keyword = keywords.get(stem);
    if (!keyword) return;
    weightSum += keyword.weight;
    unit.keywordMask |= keyword.bit;
  });
  unit.centrality = weightSum / (unit.stems.length + STEM_COUNT_PRIOR);
}

/** Sets `centrality`, `score` and `keywordMask` in place, and returns the stems that name the subject. */
export function scoreUnits(units: Unit[], titleUnit: Unit | null): Set<string> {
  const keywords = countKeywords(units);
  const repeatedKeywords: Keyword[] = [];
  keywords.forEach((keyword) => {
    keyword.weight = Math.log(1 + keyword.frequency);
    if (keyword.frequency > 1) repeatedKeywords.push(keyword);
  });
  for (const stem of new Set(titleUnit?.stems)) {
    const keyword = keywords.get(stem);
    if (keyword) keyword.weight *= TITLE_STEM_BOOST;
  }

  repeatedKeywords.sort((left, right) => right.weight - left.weight);
  repeatedKeywords.slice(0, MASKED_KEYWORD_COUNT).forEach((keyword, position) => {
    keyword.bit = 1 << position;
  });

  if (titleUnit) applyKeywords(titleUnit, keywords);
  let maxCentrality = Number.MIN_VALUE;
  for (const unit of units) {
    applyKeywords(unit, keywords);
    maxCentrality = Math.max(maxCentrality, unit.centrality);
  }
  for (const unit of units) {
    unit.centrality /= maxCentrality;
    const position =
      POSITION_WEIGHT / (1 + unit.index / POSITION_HALF_LIFE) +
      (unit.isBlockStart ? BLOCK_START_WEIGHT : 0);
    const qualityFactor =
      unit.quality === 0 ? BOILERPLATE_FACTOR : 1 - QUALITY_WEIGHT * (1 - unit.quality);
    unit.score = (position + unit.centrality) * qualityFactor;
  }

  return new Set(
    repeatedKeywords
      .filter(({ frequency }) => frequency >= MIN_SUBJECT_FREQUENCY)
      .slice(0, SUBJECT_STEM_COUNT)
      .map(({ stem }) => stem)
  );
}
