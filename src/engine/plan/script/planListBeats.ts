import type { TextSize } from '../../text/textLimit';
import type { Operation } from '../../types';
import {
  createPoint,
  getPointExcerpts,
  limitWordCount,
  subtractSize,
  sumSizes,
} from '../excerpts';
import { getRemainderCost } from '../findSetup';
import { addScore, restoreConnectives } from '../passages';
import { selectTakeaway } from '../planTakeaway';
import { getExitCost, getLastUnit } from '../scores';
import { keepsPromise, markUsed, pickCandidate, selectBest } from '../selection';
import type { Excerpt, FormatBudget, Plan } from '../types';
import { addSupports } from './addSupports';
import { findSetups } from './findSetups';
import {
  MAX_SUMMARY_WORD_COUNT,
  MIN_WORD_COUNTS,
  SHORTEST_PHRASE_WORD_COUNT,
  type BeatRequest,
} from './planBeats';

const SUMMARY_LIMITS = { frame: 11, listValue: 15 };
const MIN_LIST_SETUP_SCORE = -2.2;
const MAX_MOVED_WORD_COUNT = 30;
const SETUP_COUNT = 4;
const TOLERANCE = 0.3;

function limitForOperation(
  limit: TextSize,
  operation: Operation,
  summaryWordCount: number
): TextSize {
  return operation === 'summarise' ? limitWordCount(limit, summaryWordCount) : limit;
}

export function getListLimit(
  { bodyLimit }: FormatBudget,
  operation: Operation
): TextSize {
  return limitForOperation(bodyLimit, operation, SUMMARY_LIMITS.listValue);
}

/** The best opening of the introduction within `limit`, if one is good enough. */
function findListSetup(
  { outline, points, hook: hookExcerpts }: Plan,
  { selection, hook, rotation }: BeatRequest,
  limit: TextSize
): Excerpt[] {
  const { analysis } = selection;
  const listStart = outline.segments[0].lead?.index;
  const pool = outline.introduction.filter((unit) => keepsPromise(unit, points.length));
  const setups = findSetups(selection, pool, hook, limit)
    .map((setup) =>
      addScore(setup, setup.end === listStart ? 0 : -getExitCost(analysis, setup))
    )
    .filter(({ score }) => !analysis.isEnglish || score > MIN_LIST_SETUP_SCORE)
    .map((setup) =>
      getLastUnit(setup).kind === 'title'
        ? setup
        : addScore(setup, -getRemainderCost(analysis, outline.introduction, setup))
    );
  const setup = pickCandidate(selectBest(setups, SETUP_COUNT), rotation, TOLERANCE);
  return restoreConnectives(setup?.excerpts ?? [], hookExcerpts.at(-1), limit);
}

function findPayoff(
  { outline }: Plan,
  { selection, rotation }: BeatRequest,
  limit: TextSize
): Excerpt[] {
  const payoff = selectTakeaway(selection, outline, { limit, isSpoken: true }, rotation);
  return restoreConnectives(payoff?.excerpts ?? [], undefined, limit);
}

/** An opening or a conclusion that is too long for its own beat takes words that the items leave. */
function moveFrameToValue(plan: Plan, request: BeatRequest): void {
  const getLimit = (): TextSize =>
    limitWordCount(
      subtractSize(request.budget.bodyLimit, plan.points.flatMap(getPointExcerpts)),
      MAX_MOVED_WORD_COUNT
    );
  const { selection } = request;
  const opening = plan.setup.length === 0 ? findListSetup(plan, request, getLimit()) : [];
  if (opening[0]?.unit.kind === 'sentence')
    plan.points.unshift(createPoint(markUsed(selection, opening)));
  const conclusion =
    plan.takeaway.length === 0 ? findPayoff(plan, request, getLimit()) : [];
  if (plan.outline.ending.includes(conclusion[0]?.unit))
    plan.points.push(createPoint(markUsed(selection, conclusion)));
}

/** Fills `plan`, in place, with a setup from before its list, a payoff about it all, and support. */
export function planListBeats(plan: Plan, request: BeatRequest): void {
  const { selection, budget, operation, hook } = request;
  const [setupLimit, takeawayLimit] = [budget.setupLimit, budget.takeawayLimit].map(
    (limit) =>
      limitForOperation(
        limit,
        operation,
        hook?.needsNext ? Infinity : SUMMARY_LIMITS.frame
      )
  );
  plan.setup = markUsed(selection, findListSetup(plan, request, setupLimit));
  plan.takeaway = markUsed(selection, findPayoff(plan, request, takeawayLimit));
  if (operation !== 'summarise') moveFrameToValue(plan, request);

  const frameWordCount = [plan.hook, plan.setup, plan.takeaway].reduce(
    (count, beat) => count + (sumSizes(beat).wordCount || SHORTEST_PHRASE_WORD_COUNT),
    0
  );
  const valueLimit = limitForOperation(
    budget.bodyLimit,
    operation,
    Math.max(SUMMARY_LIMITS.listValue, MAX_SUMMARY_WORD_COUNT - frameWordCount)
  );
  addSupports(
    selection,
    plan.points,
    valueLimit,
    MIN_WORD_COUNTS[operation] - frameWordCount
  );
}
