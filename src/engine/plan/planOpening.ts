import { closeLeadIn, endsWithColon } from '../analyze/assessUnits';
import type { Outline } from '../analyze/types';
import { isWithinLimit } from '../text/textLimit';
import { sumSizes } from './excerpts';
import { findExtract } from './findExtract';
import { findOpenings } from './findFrames';
import { narrowPool } from './narrowPool';
import { addScore, getForms, restoreConnectives } from './passages';
import { getFirstUnit, isRestatement } from './scores';
import {
  isAvailable,
  keepsPromise,
  markUsed,
  selectBest,
  toExcerpt,
  type Selection,
} from './selection';
import type { Excerpt, FormatBudget, Passage, Plan } from './types';

const MAX_BRIDGE_RATIO = 0.7;
const MIN_BRIDGE_QUALITY = 0.7;
const MIN_SUBTITLE_STEM_COUNT = 2;
const SUBTITLE_WORD_COUNT = 14;
const LENGTH_RATIOS = { min: 0.6, max: 1.25 };
const MIN_MAX_WORD_COUNT = 20;
const EARLY_SEGMENT_COUNT = 2;
const MIN_SPARE_UNIT_COUNT = 3;
const SHORTFALL_COST = 0.02;
/** The least score of a setup, by whether the format can omit it. */
const MIN_SCORES = { optional: -2, required: -3.4, statement: 0 };

/** True when `hook` is a title under which `excerpts` fit and add to it. */
export function canFollowTitle(
  hook: Excerpt[],
  excerpts: Excerpt[],
  { titledHookLimit }: FormatBudget
): boolean {
  const [title] = hook;
  return (
    titledHookLimit !== undefined &&
    hook.length === 1 &&
    title.unit.kind !== 'sentence' &&
    excerpts.length > 0 &&
    excerpts.flatMap(({ unit }) => unit.stems).length >= MIN_SUBTITLE_STEM_COUNT &&
    excerpts.every(
      ({ unit }) =>
        unit.kind === 'sentence' && !unit.isListItem && !isRestatement(unit, title.unit)
    ) &&
    isWithinLimit(sumSizes([title, ...excerpts]), titledHookLimit)
  );
}

/** The author's own sentence that introduces the list, such as "Here's why." */
function findBridge(
  selection: Selection,
  { introduction, kind }: Outline,
  setup: Excerpt[],
  listedCount: number
): Excerpt | null {
  const unit = introduction[introduction.length - 1];
  if (kind !== 'list' || unit?.kind !== 'sentence') return null;
  const isUsable =
    (unit.cues.has('signpost') ||
      endsWithColon(unit) ||
      unit.promisedCount === listedCount) &&
    keepsPromise(unit, listedCount) &&
    unit.quality >= MIN_BRIDGE_QUALITY &&
    isAvailable(selection, unit) &&
    (!unit.needsPrevious || setup.at(-1)?.unit.index === unit.index - 1);
  const text = endsWithColon(unit)
    ? closeLeadIn(unit.standaloneText)
    : unit.standaloneText;
  return isUsable && text ? toExcerpt(selection, unit, text) : null;
}

function findSetup(
  selection: Selection,
  { introduction }: Outline,
  budget: FormatBudget,
  hook: Passage | null,
  listedCount: number
): Excerpt[] {
  const pool = narrowPool(
    selection,
    introduction.filter((unit) => keepsPromise(unit, listedCount)),
    budget.setupWordCount
  );
  const options = { limit: budget.setupLimit };
  const hasSubtitle = budget.titledHookLimit && hook?.excerpts[0].unit.kind === 'title';
  const wordCount = budget.setupWordCount + (hasSubtitle ? SUBTITLE_WORD_COUNT : 0);
  const extract = findExtract(selection.analysis, {
    openings: findOpenings(selection, pool, options, hook).filter(
      ({ excerpts }) => excerpts.length === 1
    ),
    steps: pool.flatMap((unit) => getForms(selection, unit, options)),
    closings: [],
    scoreBareStart: () => -Infinity,
    scoreBareEnd: () => 0,
    bodyLimit: budget.setupLimit,
    minWordCount: LENGTH_RATIOS.min * wordCount,
    maxWordCount: Math.max(MIN_MAX_WORD_COUNT, LENGTH_RATIOS.max * wordCount),
    shortfallCost: SHORTFALL_COST,
    minStepCount: 0,
  });
  const requiredScore = selection.analysis.isEnglish ? MIN_SCORES.required : -Infinity;
  const minScore = budget.isSetupOptional ? MIN_SCORES.optional : requiredScore;
  return extract?.opening && extract.score > minScore
    ? [extract.opening, ...extract.steps].flatMap(({ excerpts }) => excerpts)
    : [];
}

/** For a source with no usable introduction: a sentence on its subject that a point can spare. */
function findGeneralStatement(
  selection: Selection,
  { segments }: Outline,
  { setupLimit }: FormatBudget
): Excerpt[] {
  const statements = segments
    .slice(0, EARLY_SEGMENT_COUNT)
    .flatMap(({ units }) => (units.length >= MIN_SPARE_UNIT_COUNT ? units : []))
    .filter(
      (unit) =>
        unit.namesSubject &&
        !unit.needsPrevious &&
        !unit.needsNext &&
        !unit.isImperative &&
        !unit.isFragment
    )
    .flatMap((unit) => getForms(selection, unit, { limit: setupLimit }))
    .map((statement) => {
      const { hook, opening, context, sequel } = getFirstUnit(statement).ratings;
      return addScore(statement, hook + opening - context - sequel);
    })
    .filter(({ score }) => score > MIN_SCORES.statement);
  return selectBest(statements, 1)[0]?.excerpts ?? [];
}

/** `excerpts` without as many of its last sentences as exceed the setup's limit. */
function fitSetup(excerpts: Excerpt[], budget: FormatBudget): Excerpt[] {
  const isComplete =
    isWithinLimit(sumSizes(excerpts), budget.setupLimit) &&
    !excerpts.at(-1)?.unit.needsNext;
  return isComplete ? excerpts : fitSetup(excerpts.slice(0, -1), budget);
}

/** Sets the setup of a list, in place, from the text before it. A title takes the first sentence. */
export function planOpening(
  selection: Selection,
  plan: Plan,
  budget: FormatBudget,
  hook: Passage | null,
  listedCount: number
): void {
  const excerpts = findSetup(selection, plan.outline, budget, hook, listedCount);
  if (excerpts.length === 0 && !budget.isSetupOptional)
    excerpts.push(...findGeneralStatement(selection, plan.outline, budget));
  const [first, second] = excerpts;
  const isSubtitle =
    first &&
    !first.unit.needsNext &&
    (second !== undefined || budget.isSetupOptional) &&
    canFollowTitle(plan.hook, [first], budget);
  if (isSubtitle) plan.hook = [...plan.hook, ...excerpts.splice(0, 1)];
  plan.setup = restoreConnectives(
    fitSetup(excerpts, budget),
    plan.hook.at(-1),
    budget.setupLimit
  );
  markUsed(selection, [...plan.hook, ...plan.setup]);

  const bridge = findBridge(selection, plan.outline, plan.setup, listedCount);
  if (!bridge) return;
  const isBrief =
    plan.setup.length === 0 ||
    bridge.size.wordCount <= budget.setupWordCount * MAX_BRIDGE_RATIO;
  if (isBrief && isWithinLimit(sumSizes([...plan.setup, bridge]), budget.setupLimit))
    plan.setup.push(...markUsed(selection, [bridge]));
}
