import { countMissingPoints } from './completePlan';
import { getPlanExcerpts, sumSizes } from './excerpts';
import { isSelfSufficient } from './selectSegments';
import { getShortForms } from './shorten';
import type { Excerpt, FormatBudget, Plan } from './types';

/** A passage of the plan that can be replaced by a shorter one. */
interface Slot {
  excerpts: Excerpt[];
  minCount: number;
  replace: (excerpts: Excerpt[]) => void;
}

const MIN_LENGTH_RATIO = 0.82;
const MAX_LENGTH_RATIO = 1.08;

function getSlots(plan: Plan, budget: FormatBudget): Slot[] {
  const canRemovePoint = countMissingPoints(plan, budget) < 0 && plan.points.length > 1;
  const slots: Slot[] = [
    { excerpts: plan.setup, minCount: 1, replace: (excerpts) => (plan.setup = excerpts) },
    {
      excerpts: plan.takeaway,
      minCount: Infinity,
      replace: (excerpts) => (plan.takeaway = excerpts),
    },
    ...plan.points.map((point): Slot => {
      const isOptional = point.isListed
        ? isSelfSufficient(point.lead?.unit ?? null)
        : canRemovePoint;
      return {
        excerpts: point.support,
        minCount: isOptional ? 0 : 1,
        replace: (excerpts) => (point.support = excerpts),
      };
    }),
  ];
  const hasDependent = ({ unit: last }: Excerpt): boolean =>
    getPlanExcerpts(plan).some(
      ({ unit, text }) =>
        unit.index === last.index + 1 &&
        (unit.needsPrevious || text !== unit.standaloneText)
    );
  return slots
    .filter(
      ({ excerpts }) =>
        excerpts.length > 0 && !hasDependent(excerpts[excerpts.length - 1])
    )
    .sort(
      (left, right) =>
        sumSizes(right.excerpts).wordCount - sumSizes(left.excerpts).wordCount
    );
}

/** The excerpts without the last sentence and that sentence's lead-in. */
function dropLastSentence({ excerpts, minCount }: Slot): Excerpt[] | null {
  let count = excerpts.length - 1;
  while (
    count > 0 &&
    (excerpts[count - 1].unit.needsNext || excerpts[count - 1].unit.isQuestion)
  )
    count -= 1;
  return count < minCount || excerpts.slice(count).some(({ isRequired }) => isRequired)
    ? null
    : excerpts.slice(0, count);
}

function shortenLastSentence({ excerpts }: Slot, isEnglish: boolean): Excerpt[] | null {
  const { unit, isRequired, isClipped } = excerpts[excerpts.length - 1];
  const [shortForm] =
    isRequired || isClipped || unit.kind !== 'sentence' || unit.isReversal
      ? []
      : getShortForms(unit, isEnglish);
  return shortForm ? [...excerpts.slice(0, -1), shortForm] : null;
}

/** Shortens the longest passage that allows it. Returns false when none does. */
function trimOnce(plan: Plan, budget: FormatBudget, isEnglish: boolean): boolean {
  const slots = getSlots(plan, budget);
  const maxRemovedWordCount =
    sumSizes(getPlanExcerpts(plan)).wordCount - budget.wordCount * MIN_LENGTH_RATIO;
  for (const shorten of [dropLastSentence, shortenLastSentence]) {
    for (const slot of slots) {
      const excerpts = shorten(slot, isEnglish);
      const removedWordCount =
        sumSizes(slot.excerpts).wordCount - sumSizes(excerpts ?? []).wordCount;
      if (!excerpts || removedWordCount > maxRemovedWordCount) continue;
      slot.replace(excerpts);
      plan.points = plan.points.filter(
        ({ lead, support, isListed }) =>
          support.length > 0 || (lead !== null && (isListed || lead.isRequired))
      );
      return true;
    }
  }
  return false;
}

/** Shortens `plan`, in place, until it is near `budget.wordCount` or nothing more can go. */
export function trimPlan(plan: Plan, budget: FormatBudget, isEnglish: boolean): void {
  const isTooLong = (): boolean =>
    sumSizes(getPlanExcerpts(plan)).wordCount > budget.wordCount * MAX_LENGTH_RATIO;
  let canTrim = true;
  while (canTrim && isTooLong()) canTrim = trimOnce(plan, budget, isEnglish);
}
