import { hasCjk } from '../../text/countWords';
import type { Passage } from '../types';

/** Brackets, symbols and addresses, which a speaker cannot read aloud. */
const UNSPOKEN_PATTERN =
  /[([/@#=→~_<>\u2190-\u2bff\ud83c-\ud83e]|\w\.[a-z]{2}|\be\.g\.|\bi\.e\./;
const COSTS = { unspoken: 0.3, fragment: 0.15, clippedCjk: 0.3, excessWord: 0.01 };
const COMFORTABLE_WORD_COUNT = 22;

/** How badly `passage` reads aloud and away from its page. */
export function getSpeakingCost({ excerpts }: Passage): number {
  let cost = 0;
  for (const { unit, text, size, isClipped } of excerpts)
    cost +=
      (UNSPOKEN_PATTERN.test(text) ? COSTS.unspoken : 0) +
      (unit.isFragment ? COSTS.fragment : 0) +
      (isClipped && hasCjk(text) ? COSTS.clippedCjk : 0) +
      COSTS.excessWord * Math.max(0, size.wordCount - COMFORTABLE_WORD_COUNT);
  return cost;
}
