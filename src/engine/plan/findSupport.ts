import type { Unit } from '../analyze/types';
import type { TextSize } from '../text/textLimit';
import { findExtract, type Extract } from './findExtract';
import { narrowPool } from './narrowPool';
import { createPassage, getForms, type FormOptions } from './passages';
import { getFirstUnit, getLastUnit } from './scores';
import type { Selection } from './selection';
import { refersToLead, scoreLastUnit, scoreRelation } from './supportScores';
import type { Excerpt, Passage, Point } from './types';
import { getWeights } from './weights';

export interface SupportTarget extends FormOptions {
  /** The limit of all sentences together. `limit` is that of one. */
  totalLimit: TextSize;
  minWordCount: number;
  /** True when the lead does not make the point by itself. */
  isRequired: boolean;
}

/** For starting after the first sentence, which under a lead leaves no visible gap. */
const LATE_START_SCORE = -0.1;

function canSkipAfter(lead: Unit): boolean {
  return lead.kind === 'heading' || (!lead.needsNext && !lead.isQuestion);
}

function relateToLead(form: Passage, lead: Unit): Passage {
  const unit = getFirstUnit(form);
  return {
    ...form,
    needsPrevious: form.needsPrevious && !refersToLead(unit),
    score: form.score + scoreRelation(unit, lead),
  };
}

function findSupportExtract(
  selection: Selection,
  { lead, pool }: Point,
  target: SupportTarget
): Extract | null {
  const options = { ...target, dividesClauses: false };
  const forms = narrowPool(selection, pool, target.minWordCount).flatMap((unit) =>
    getForms(selection, unit, options)
  );
  const opening = lead && {
    ...createPassage(lead),
    size: { wordCount: 0, characterCount: 0 },
  };
  return findExtract(selection.analysis, {
    openings: opening
      ? [{ ...opening, needsNext: opening.needsNext && lead.unit.kind === 'label' }]
      : [],
    steps: lead ? forms.map((form) => relateToLead(form, lead.unit)) : forms,
    closings: [],
    scoreBareStart: () =>
      !lead ? 0 : canSkipAfter(lead.unit) ? LATE_START_SCORE : -Infinity,
    scoreBareEnd: (last) =>
      lead ? scoreLastUnit(getLastUnit(last), lead.unit, pool) : 0,
    bodyLimit: target.totalLimit,
    minWordCount: target.minWordCount,
    maxWordCount: target.totalLimit.wordCount,
    shortfallCost: getWeights(selection.analysis).shortfall,
    minStepCount: target.isRequired ? 1 : 0,
  });
}

/** The sentences of `point.pool` that best follow its lead, and their score. */
export function findSupport(
  selection: Selection,
  point: Point,
  target: SupportTarget
): { excerpts: Excerpt[]; score: number } {
  const extract =
    target.totalLimit.wordCount > 0 ? findSupportExtract(selection, point, target) : null;
  return {
    excerpts: extract?.steps.flatMap(({ excerpts }) => excerpts) ?? [],
    score: extract?.score ?? -Infinity,
  };
}
