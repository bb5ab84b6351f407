import { closeLeadIn, endsWithColon } from '../analyze/assessUnits';
import type { Segment, SentenceRole, Unit } from '../analyze/types';
import { isWithinLimit, type TextSize } from '../text/textLimit';
import { createExcerpt, getPointExcerpts, getRemainingLimit, sumSizes } from './excerpts';
import { isMaxim } from './rankTakeaways';
import { repeats } from './scorePassage';
import { isAvailable, isIncluded, markUsed, type Selection } from './selection';
import { findPassage, type Passage } from './selectPassage';
import { isSelfSufficient, needsSupport } from './selectSegments';
import { getShortForms } from './shorten';
import type { Excerpt, FormatBudget, Plan, Point } from './types';

const MIN_SUPPORT_WORD_COUNT = 7;
/** The minimum score of support for a lead that is complete without it. */
const MIN_OPTIONAL_SCORE = 0.55;
/** The minimum score of a point that is not an item of the author's list. */
const MIN_PASSAGE_SCORE = 0.4;
/** Support that is shorter than this part of a point seldom reaches what the lead promises. */
const MIN_SUPPORT_RATIO = 0.68;
const AMPLE_SUPPORT_WORD_COUNT = 28;
/** Applies where the support has to make the point, because no lead does. */
const SHORTFALL_PENALTY = 0.45;
const CONDITION_PATTERN = /^(?:If|Depending|Unless|In case) /;
const ROLE_BONUSES: Partial<Record<SentenceRole, number>> = {
  conclusion: 0.4,
  advice: 0.2,
};
const MAX_INTRODUCTION_DISTANCE = 3;
const DISTANCE_PENALTY = 0.02;
const MAX_PENALIZED_DISTANCE = 10;
const MIN_SUBHEADING_COUNT = 3;
const HEADING_WORD_COUNT = 11;
const MAX_HEADING_RISK = 0.25;

function createLead(
  selection: Selection,
  unit: Unit | null,
  limit: TextSize
): Excerpt | null {
  if (!unit || !isAvailable(selection, unit)) return null;
  const text =
    (endsWithColon(unit) && closeLeadIn(unit.standaloneText)) || unit.standaloneText;
  const forms = isIncluded(selection, unit)
    ? [createExcerpt(unit, unit.text, true)]
    : [
        { ...createExcerpt(unit, text), isClipped: false },
        ...getShortForms(unit, selection.analysis.isEnglish),
      ];
  return forms.find((form) => isWithinLimit(sumSizes([form]), limit)) ?? null;
}

export function canBeHeading({
  size,
  stems,
  needsPrevious,
  needsNext,
  isFragment,
  contextRisk,
}: Unit): boolean {
  return (
    size.wordCount <= HEADING_WORD_COUNT &&
    stems.length >= 2 &&
    !needsPrevious &&
    !needsNext &&
    !isFragment &&
    contextRisk < MAX_HEADING_RISK
  );
}

/** Favours a general statement on the source's subject, which can head the point. */
function getOpeningBonus(unit: Unit, budget: FormatBudget): number {
  return (
    0.3 * unit.sectionCentrality +
    (canBeHeading(unit) ? budget.shortLeadBonus : 0) +
    (unit.role === 'advice' || unit.role === 'conclusion' ? 0.1 : 0) +
    (unit.cues.has('generalization') ? 0.05 : 0) +
    (unit.namesSubject ? 0.12 : 0)
  );
}

/** The risk of starting a section at `unit`, for a reader who has seen only its heading. */
function getSkipPenalty(unit: Unit): number {
  const isAccount = unit.isNarrative || (unit.isFirstPerson && unit.role !== 'advice');
  return 0.6 * unit.dependency + (isAccount && unit.role !== 'conclusion' ? 0.15 : 0);
}

/** Favours the sentence that states the lead's idea over an anecdote that leads up to it. */
function getSupportBonus(
  lead: Unit,
  unit: Unit,
  isContinuation: boolean,
  isListed: boolean
): number {
  const isRelevant = unit.stems.some((stem) => lead.stems.includes(stem));
  if (lead.isQuestion && isContinuation && !repeats(unit, lead)) return 0.5;
  if (!isListed && unit.cues.has('turningPoint')) return 0.45;
  if (lead.kind !== 'heading')
    return (isRelevant ? 0.1 : 0) + (isContinuation ? 0.15 : unit.isNarrative ? -0.2 : 0);
  // Advice that opens with a condition is about a special case.
  const isConditional =
    unit.role === 'advice' && CONDITION_PATTERN.test(unit.standaloneText);
  const pointBonus =
    (isConditional ? undefined : ROLE_BONUSES[unit.role]) ?? (isMaxim(unit) ? 0.1 : 0);
  const isAnecdote =
    pointBonus === 0 &&
    unit.isFirstPerson &&
    (unit.isNarrative || unit.nameStems.length > 0 || !isRelevant);
  const baseBonus =
    0.35 * unit.sectionCentrality - (isContinuation ? 0 : getSkipPenalty(unit));
  if (isSelfSufficient(lead) || isListed)
    return baseBonus + pointBonus - (isAnecdote ? 0.45 : 0);
  // A heading that only names a topic needs the section's own introduction of it.
  const distance = unit.index - lead.index;
  const introductionBonus =
    distance > MAX_INTRODUCTION_DISTANCE || unit.dependency === 1
      ? 0
      : (isRelevant ? 0.25 : 0) + (isContinuation ? 0.1 : 0);
  const distancePenalty =
    DISTANCE_PENALTY * Math.min(distance - 1, MAX_PENALIZED_DISTANCE);
  return baseBonus + pointBonus / 2 + introductionBonus - distancePenalty;
}

/** The best support for `point`. `previous` is the excerpt before the point. */
export function findSupport(
  selection: Selection,
  plan: Plan,
  point: Point,
  budget: FormatBudget,
  wordCount: number,
  previous?: Excerpt
): Passage | null {
  const { lead, pool } = point;
  return findPassage(selection, {
    pool,
    wordCount: Math.max(
      Math.min(budget.pointWordCount * MIN_SUPPORT_RATIO, AMPLE_SUPPORT_WORD_COUNT),
      Math.min(wordCount, budget.pointLimit.wordCount - (lead?.size.wordCount ?? 0))
    ),
    limit: getRemainingLimit(plan, budget, point),
    shortfallPenalty:
      lead && (lead.unit.kind === 'sentence' || isSelfSufficient(lead.unit))
        ? 0
        : SHORTFALL_PENALTY,
    previous: lead ?? previous,
    getStartBonus: (unit, isContinuation) =>
      lead
        ? getSupportBonus(lead.unit, unit, isContinuation, point.isListed)
        : getOpeningBonus(unit, budget),
  });
}

/** The subheadings of a section whose heading only names a topic, when all of them fit. */
function findSubheadings(
  selection: Selection,
  plan: Plan,
  point: Point,
  budget: FormatBudget
): Excerpt[] {
  const { lead, pool, isListed } = point;
  if (lead?.unit.kind !== 'heading' || isListed || budget.hasHeadedSections) return [];
  const subheadings = pool.filter(({ kind }) => kind === 'heading');
  const excerpts = subheadings.map((unit) => createExcerpt(unit, unit.standaloneText));
  const isInformative = (unit: Unit): boolean =>
    unit.stems.length >= 2 &&
    !unit.isQuestion &&
    unit.dependency < 1 &&
    isAvailable(selection, unit);
  const size = sumSizes(excerpts);
  const isUsable =
    subheadings.length >= MIN_SUBHEADING_COUNT &&
    subheadings.every(isInformative) &&
    size.wordCount <= budget.pointWordCount &&
    isWithinLimit(size, getRemainingLimit(plan, budget, point));
  return isUsable ? excerpts : [];
}

/** Sets `plan.points`, one per segment. `wordCount` is the target for all of them together. */
export function planPoints(
  selection: Selection,
  plan: Plan,
  segments: Segment[],
  budget: FormatBudget,
  wordCount: number
): void {
  const isListed = plan.outline.kind === 'list';
  // Leads come first, so that no point is lost to the support of an earlier one.
  for (const segment of segments) {
    const point: Point = { lead: null, support: [], pool: segment.units, isListed };
    point.lead = createLead(selection, segment.lead, getRemainingLimit(plan, budget));
    for (const step of segment.laterSteps ?? []) {
      const excerpt = createLead(selection, step, getRemainingLimit(plan, budget, point));
      if (excerpt) point.support.push(excerpt);
    }
    point.support.push(...findSubheadings(selection, plan, point, budget));
    markUsed(selection, getPointExcerpts(point));
    plan.points.push(point);
  }

  const isComplete = ({ lead }: Point): boolean =>
    isListed && !needsSupport(lead?.unit ?? null, segments);
  let remainingWordCount =
    wordCount - sumSizes(plan.points.flatMap(getPointExcerpts)).wordCount;
  const isTight = remainingWordCount / plan.points.length < MIN_SUPPORT_WORD_COUNT;
  const unsupported = plan.points.filter(
    (point) => point.support.length === 0 && (!isTight || !isComplete(point))
  );
  let previous = [...plan.hook, ...plan.setup].pop();
  unsupported.forEach((point, position) => {
    const passage = findSupport(
      selection,
      plan,
      point,
      budget,
      remainingWordCount / (unsupported.length - position),
      previous
    );
    const minScore = isComplete(point)
      ? MIN_OPTIONAL_SCORE
      : point.lead && isListed
        ? -Infinity
        : MIN_PASSAGE_SCORE;
    if (passage && passage.score >= minScore)
      point.support = markUsed(selection, passage.excerpts);
    remainingWordCount -= sumSizes(point.support).wordCount;
    previous = getPointExcerpts(point).pop() ?? previous;
  });

  const standsAlone = ({ lead }: Point): boolean =>
    lead !== null &&
    (lead.isRequired ||
      lead.unit.isImperative ||
      (isListed && (isSelfSufficient(lead.unit) || !lead.unit.needsNext)));
  plan.points = plan.points.filter(
    (point) => point.support.length > 0 || standsAlone(point)
  );
}
