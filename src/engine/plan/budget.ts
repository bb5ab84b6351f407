import { sumWords } from '../analyze/outline/segments';
import type { SourceAnalysis } from '../analyze/types';
import type { TextSize } from '../text/textLimit';
import { limitWordCount } from './excerpts';
import type { FormatBudget } from './types';

/** Repurpose leaves part of a source unused, so that Expand has sentences to add. */
const MAX_SOURCE_RATIO = 0.68;
/** A short source is used almost whole, since every gap in it shows. */
const SHORT_SOURCE_RATIO = 0.9;
const MAX_SHORT_SOURCE_WORD_COUNT = 600;
const MIN_WORD_COUNTS = { shortSource: 100, longSource: 160 };
const MAX_USABLE_FLAW = 0.5;
const MIN_POINT_WORD_COUNT = 12;
const MAX_TAKEAWAY_RATIO = 1.4;
const MIN_TAKEAWAY_WORD_COUNT = 18;
const CHARACTERS_PER_WORD = 6;
/** Packing leaves a part of each point unused. */
export const FILL_RATIO = 0.8;

/** The number of words of whole sentences that typically fit `limit`. */
export function getWordCapacity({ wordCount, characterCount }: TextSize): number {
  return FILL_RATIO * Math.min(wordCount, characterCount / CHARACTERS_PER_WORD);
}

/** `budget` with the targets of an output of `wordCount` words. Its limits are unchanged. */
export function scaleBudget(budget: FormatBudget, wordCount: number): FormatBudget {
  const ratio = wordCount / budget.wordCount;
  return {
    ...budget,
    wordCount,
    setupWordCount: Math.min(
      budget.setupLimit.wordCount,
      budget.setupWordCount * ratio ** 0.8
    ),
    pointWordCount: Math.max(
      MIN_POINT_WORD_COUNT,
      budget.pointWordCount * Math.sqrt(ratio)
    ),
    takeawayWordCount: budget.takeawayWordCount * ratio ** 0.6,
  };
}

/** The limit of a takeaway's candidates, which follows the target length of `budget`. */
export function getClosingLimit(budget: FormatBudget): TextSize {
  return limitWordCount(
    budget.takeawayLimit,
    Math.max(MIN_TAKEAWAY_WORD_COUNT, MAX_TAKEAWAY_RATIO * budget.takeawayWordCount)
  );
}

/** The number of the source's words that Repurpose may use. */
function getAvailableWordCount({ units }: SourceAnalysis): number {
  const usableWordCount = sumWords(
    units.filter(({ quality, ratings }) => quality > 0 && ratings.flaw < MAX_USABLE_FLAW)
  );
  const isShort = sumWords(units) <= MAX_SHORT_SOURCE_WORD_COUNT;
  return Math.max(
    isShort ? MIN_WORD_COUNTS.shortSource : MIN_WORD_COUNTS.longSource,
    isShort ? usableWordCount * SHORT_SOURCE_RATIO : 0,
    usableWordCount * MAX_SOURCE_RATIO
  );
}

/** `budget` at the length that Repurpose has for this source. */
export function fitBudget(budget: FormatBudget, analysis: SourceAnalysis): FormatBudget {
  const wordCount = analysis.isSpeech ? budget.recordingWordCount : budget.wordCount;
  return scaleBudget(budget, Math.min(wordCount, getAvailableWordCount(analysis)));
}
