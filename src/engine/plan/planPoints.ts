import { closeLeadIn, endsWithColon } from '../analyze/leadIns';
import { getLeads } from '../analyze/outline/segments';
import { hasSeries } from '../analyze/outline/series';
import type { Segment, Unit } from '../analyze/types';
import { isWithinLimit, type TextSize } from '../text/textLimit';
import { getWordCapacity, FILL_RATIO } from './budget';
import {
  createExcerpt,
  createPoint,
  getPlanExcerpts,
  getPointExcerpts,
  getRemainingLimit,
  getSmallerLimit,
  limitWordCount,
  subtractSize,
  sumSizes,
} from './excerpts';
import { findSupport } from './findSupport';
import { packPoints } from './packPoints';
import { restoreConnectives } from './passages';
import { isAvailable, isIncluded, markUsed, type Selection } from './selection';
import { isSelfSufficient, needsSupport } from './selectSegments';
import { getShortForms } from './shorten';
import type { Excerpt, FormatBudget, Plan, Point } from './types';

interface Share {
  wordCount: number;
  maxWordCount: number;
  isRequired: boolean;
}

/** With fewer words than this for each point, a lead that makes its point gets no support. */
export const MIN_SHARE_WORD_COUNT = 9;
/** A lead that needs support may exceed its share for one sentence of this length. */
const MIN_REQUIRED_WORD_COUNT = 22;
const LONG_SENTENCE_WORD_COUNT = 55;
const SHARE_RATIOS = { min: 0.65, max: 1.7 };
/** With this many words for each point, a lead without support would look unfinished. */
const AMPLE_SHARE_WORD_COUNT = 12;
/** The share of the target length by which the points may exceed it. Under a limit, Expand needs the space. */
const OVERRUN_RATIOS = { limited: 0.08, unlimited: 0.2 };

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

/** Adds about `wordCount` words of support to `point`, which may continue in one further point. */
function addSupport(
  selection: Selection,
  plan: Plan,
  point: Point,
  budget: FormatBudget,
  { wordCount, maxWordCount, isRequired }: Share
): void {
  const limit = getRemainingLimit(plan, budget, point);
  const isDivided =
    plan.points.length < budget.maxPointCount &&
    !budget.hasHeadedSections &&
    wordCount > getWordCapacity(limit);
  const capacity = isDivided
    ? getSmallerLimit(
        subtractSize(budget.bodyLimit, plan.points.flatMap(getPointExcerpts)),
        {
          wordCount: FILL_RATIO * (limit.wordCount + budget.pointLimit.wordCount),
          characterCount:
            FILL_RATIO * (limit.characterCount + budget.pointLimit.characterCount),
        }
      )
    : limit;
  const totalLimit = limitWordCount(
    capacity,
    Math.max(maxWordCount, isRequired ? MIN_REQUIRED_WORD_COUNT : 0)
  );
  const { excerpts } = findSupport(selection, point, {
    limit: getSmallerLimit(limit, totalLimit),
    totalLimit,
    minWordCount: Math.min(
      SHARE_RATIOS.min * wordCount,
      FILL_RATIO * totalLimit.wordCount
    ),
    isRequired,
  });
  markUsed(selection, excerpts);
  if (isWithinLimit(sumSizes(excerpts), limit)) {
    point.support = restoreConnectives(excerpts, point.lead ?? undefined, limit);
    return;
  }
  const leads = point.lead ? [point.lead] : [];
  const [first, second] = packPoints([...leads, ...excerpts], undefined, budget, {
    minCount: 1,
    maxCount: 2,
  });
  point.support = first.slice(leads.length);
  if (second) plan.points.splice(plan.points.indexOf(point) + 1, 0, createPoint(second));
}

/** Adds one point per segment to `plan`, with the words that the rest of it leaves. */
export function planPoints(
  selection: Selection,
  plan: Plan,
  segments: Segment[],
  budget: FormatBudget
): void {
  const isListed = plan.outline.kind === 'list';
  // Leads come first, so that no point is lost to the support of an earlier one.
  for (const segment of segments) {
    const point: Point = {
      lead: null,
      support: [],
      pool: segment.units,
      isListed: isListed && segment.lead !== null,
    };
    point.lead = createLead(selection, segment.lead, getRemainingLimit(plan, budget));
    for (const step of segment.laterSteps ?? []) {
      const excerpt = createLead(selection, step, getRemainingLimit(plan, budget, point));
      if (excerpt) point.support.push(excerpt);
    }
    markUsed(selection, getPointExcerpts(point));
    plan.points.push(point);
  }

  const isComplete = ({ lead }: Point): boolean =>
    isListed && !needsSupport(lead?.unit ?? null, segments);
  const getRemainingWordCount = (): number =>
    budget.wordCount - sumSizes(getPlanExcerpts(plan)).wordCount;
  const meanShare = getRemainingWordCount() / segments.length;
  const overrunRatio =
    OVERRUN_RATIOS[budget.bodyLimit.characterCount < Infinity ? 'limited' : 'unlimited'];
  const isTight = meanShare < MIN_SHARE_WORD_COUNT;
  // The point with the least text comes first, and leaves the rest of its share to the others.
  const unsupported = plan.points
    .filter((point) => point.support.length === 0 && (!isTight || !isComplete(point)))
    .sort((left, right) => left.pool.length - right.pool.length);
  unsupported.forEach((point, position) => {
    const laterCount = unsupported.length - position - 1;
    const share = Math.max(meanShare, getRemainingWordCount() / (laterCount + 1));
    // A point exceeds its share only with the words that the later ones can spare.
    const spareWordCount =
      getRemainingWordCount() + overrunRatio * budget.wordCount - laterCount * meanShare;
    addSupport(selection, plan, point, budget, {
      wordCount: share,
      maxWordCount: Math.min(SHARE_RATIOS.max * share, Math.max(share, spareWordCount)),
      isRequired: share > AMPLE_SHARE_WORD_COUNT || !isComplete(point),
    });
    // A lead that needs support gets a long sentence when none fits its share.
    if (point.support.length === 0 && !isTight && !isComplete(point))
      addSupport(selection, plan, point, budget, {
        wordCount: 0,
        maxWordCount: LONG_SENTENCE_WORD_COUNT,
        isRequired: true,
      });
  });

  const isSeries = hasSeries(getLeads(segments));
  const keepsNames =
    isTight || selection.analysis.titleUnit?.promisedCount === segments.length;
  const standsAlone = ({ lead, pool }: Point): boolean => {
    if (!lead) return false;
    const { unit, isRequired } = lead;
    if (isSeries || isRequired || unit.isImperative) return true;
    const isUnexplainedName = unit.isFragment && pool.length > 0 && !keepsNames;
    return isListed && (isSelfSufficient(unit) || !(unit.needsNext || isUnexplainedName));
  };
  plan.points = plan.points.filter(
    (point) => point.support.length > 0 || standsAlone(point)
  );
}
