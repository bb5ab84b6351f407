import type { Outline } from '../analyze/types';
import { isWithinLimit } from '../text/textLimit';
import { sumSizes } from './excerpts';
import { planTakeaway } from './planTakeaway';
import type { Selection } from './selection';
import { hasParallelLeads } from './selectSegments';
import type { Excerpt, FormatBudget } from './types';

interface Ending {
  /** The author's conclusion as the last point, when it is too long for a script's payoff. */
  conclusion: Excerpt[];
  takeaway: Excerpt[];
  closing: Excerpt[];
}

const CONCLUSION_LIMIT = { wordCount: 28, characterCount: 240 };
const MIN_CONCLUSION_SCORE = 0.7;
/** A payoff of this score is the conclusion, and needs no other. */
const MIN_PAYOFF_SCORE = 0.85;
/** After the conclusion, a weaker line than this is worse than the tone's own. */
const MIN_SECOND_PAYOFF_SCORE = 0.5;
const MAX_SHORT_LIST_COUNT = 3;
const MIN_CONCLUSION_BUDGET = 70;

export function planEnding(
  selection: Selection,
  outline: Outline,
  budget: FormatBudget
): Ending {
  const selectTakeaway = (minScore?: number): Excerpt[] =>
    planTakeaway(selection, outline, budget, minScore);
  if (budget.hookKind !== 'spoken')
    return { conclusion: [], takeaway: selectTakeaway(), closing: [] };
  if (!selection.analysis.isEnglish) {
    const takeaway = selectTakeaway();
    // The user's call to action replaces the closing, so an included sentence may not be there.
    return {
      conclusion: [],
      takeaway,
      closing: selectTakeaway().filter(({ isRequired }) => !isRequired),
    };
  }
  const payoff = selectTakeaway(MIN_PAYOFF_SCORE);
  const isShortClosedList =
    outline.ending.length > 0 && outline.segments.length <= MAX_SHORT_LIST_COUNT;
  const needsConclusion =
    payoff.length === 0 &&
    (!hasParallelLeads(outline) || isShortClosedList) &&
    budget.wordCount >= MIN_CONCLUSION_BUDGET;
  const conclusionBudget = {
    ...budget,
    takeawayLimit: CONCLUSION_LIMIT,
    takeawayWordCount: CONCLUSION_LIMIT.wordCount - 6,
  };
  const conclusion = needsConclusion
    ? planTakeaway(selection, outline, conclusionBudget, MIN_CONCLUSION_SCORE)
    : [];
  if (conclusion.length === 0)
    return {
      conclusion,
      takeaway: payoff.length > 0 ? payoff : selectTakeaway(),
      closing: [],
    };
  const lastSentence = conclusion.slice(-1);
  return isWithinLimit(sumSizes(lastSentence), budget.takeawayLimit)
    ? { conclusion: conclusion.slice(0, -1), takeaway: lastSentence, closing: [] }
    : { conclusion, takeaway: selectTakeaway(MIN_SECOND_PAYOFF_SCORE), closing: [] };
}
