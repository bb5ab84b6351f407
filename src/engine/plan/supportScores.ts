import { countSharedStems, hasSharedStem } from '../analyze/sharedStems';
import type { Unit } from '../analyze/types';
import { isRestatement } from './scores';

/** How a unit serves under `lead`, apart from its worth in any extract. */
interface Relation {
  lead: Unit;
  score: number;
  /** True when the lead is the only context that the unit needs: "The trick is to…". */
  refersToLead: boolean;
}

const SCORES = {
  sharedKeyword: 0.08,
  restatement: -0.5,
  ambiguousReference: -0.5,
  referenceToTip: -1.3,
  importance: 2,
  /** For ending inside an account, before its outcome. */
  unfinishedAccount: -0.5,
  advice: 0.3,
  /** For ending on the problem, before the section's "But". */
  beforeReversal: -0.5,
  /** For ending on a question, or on the common practice that the section goes on to correct. */
  unanswered: -1.2,
  /** For a sentence that announces itself as the point. */
  statedPoint: 0.8,
  fewKeywords: -0.3,
  endsParagraph: 0.2,
  /** By the context rating: a sentence that leans on the text around it says little alone. */
  context: -0.5,
};
const MAX_REVERSAL_DISTANCE = 6;
/** A sentence with fewer keywords adds little. */
const MIN_STEM_COUNT = 3;
const MIN_TIP_RATING = 0.7;
const NEUTRAL_IMPORTANCE = 0.24;
const relationsByUnit = new WeakMap<Unit, Relation>();

const BACKWARD_OPENING_PATTERN =
  /^(?:This|That|These|Those|He|She|For example|For instance)\b/;
/** Under a heading, these can only mean the heading's own tip. */
const NAMES_HEADING_PATTERN = /\bthis (?:one|tip|rule|step|habit|lesson)\b/i;
const STATED_POINT_PATTERN =
  /^(?:The|My|Our|One) (?:\w+ ){0,2}(?:idea|solution|key|trick|point|goal|answer|fix|problem|secret|rule|advice|lesson)\b[^,.]{0,30} (?:is|was)\b|\b(?:I|[Ww]e) (?:\w+ly )?(?:recommend|suggest)\b/;
const METHOD_PATTERN =
  /^The (?:\w+ )?(?:idea|key|trick|goal|secret) (?:here )?is to (?!.*\b(?:it|them|this|these|those)\b)/;
const ORDINAL_OPENING_PATTERN =
  /^(?:The|My|Our) (?:first|second|third|fourth|fifth|next|last|final) (?:way|tip|reason|rule|lesson|habit|option)\b/;
const HYPOTHESIS_PATTERN =
  /^(?:Imagine|Suppose|Picture|(?:Let['’]s )?[Ss]ay (?:that|the|you|your|we))\b/;
const COMMON_PRACTICE_PATTERN =
  /^(?:Most|Many|Some|A lot of|(?:Far )?[Tt]oo (?:many|often)|Traditional(?:ly)?|In the past|For (?:years|decades|the (?:past|last))|\w+ years ago|You(?:['’]ve| have)? (?:probably|might|may)|It(?:['’]s| is| can be) (?:\w+ )?(?:easy|tempting|hard|difficult|common))\b/;

/** True for "The idea is…" or "I recommend…". */
function statesPoint({ standaloneText }: Unit): boolean {
  return STATED_POINT_PATTERN.test(standaloneText);
}

/** True when `unit` announces `lead` again, or has most of its keywords and at most one other. */
export function repeatsLead(unit: Unit, lead: Unit): boolean {
  const sharedCount = countSharedStems(unit, lead.stems);
  const newCount = unit.stems.length - countSharedStems(lead, unit.stems);
  return (
    isRestatement(unit, lead) ||
    (sharedCount > 0 && ORDINAL_OPENING_PATTERN.test(unit.text)) ||
    (sharedCount > lead.stems.length / 2 && newCount <= 1)
  );
}

/** "This" under a heading may mean the text before the heading, unless the heading is a tip. */
function getAmbiguityScore({ text }: Unit, lead: Unit): number {
  const namesTip = text.startsWith('This ') && lead.ratings.lead >= MIN_TIP_RATING;
  if (namesTip) return SCORES.referenceToTip;
  return BACKWARD_OPENING_PATTERN.test(text) ? -Infinity : SCORES.ambiguousReference;
}

function scoreRelation(unit: Unit, lead: Unit): number {
  const isAmbiguous =
    lead.kind === 'heading' &&
    unit.index === lead.index + 1 &&
    unit.dependency === 1 &&
    !NAMES_HEADING_PATTERN.test(unit.text);
  return (
    SCORES.importance * (unit.ratings.importance - NEUTRAL_IMPORTANCE) +
    (hasSharedStem(unit, lead) ? SCORES.sharedKeyword : 0) +
    (repeatsLead(unit, lead) ? SCORES.restatement : 0) +
    (statesPoint(unit) ? SCORES.statedPoint : 0) +
    (unit.stems.length < MIN_STEM_COUNT ? SCORES.fewKeywords : 0) +
    SCORES.context * unit.ratings.context +
    (isAmbiguous ? getAmbiguityScore(unit, lead) : 0)
  );
}

/** A section often opens with an anecdote or a problem, and makes its point later. */
export function scoreLastUnit(unit: Unit, lead: Unit, pool: Unit[]): number {
  if (unit === lead) return 0;
  if (HYPOTHESIS_PATTERN.test(unit.standaloneText)) return -Infinity;
  if (unit.role === 'advice' || unit.role === 'conclusion') return SCORES.advice;
  const isUnfinished =
    unit.isNarrative &&
    pool.some(({ index, isNarrative }) => index > unit.index && !isNarrative);
  const isReversed = pool.some(
    ({ index, isReversal }) =>
      isReversal && index > unit.index && index <= unit.index + MAX_REVERSAL_DISTANCE
  );
  const isUnanswered =
    (unit.isQuestion || COMMON_PRACTICE_PATTERN.test(unit.standaloneText)) &&
    unit !== pool[pool.length - 1];
  return (
    (unit.isBlockEnd ? SCORES.endsParagraph : 0) +
    (isUnanswered ? SCORES.unanswered : 0) +
    (isUnfinished ? SCORES.unfinishedAccount : 0) +
    (isReversed ? SCORES.beforeReversal : 0)
  );
}

export function getRelation(unit: Unit, lead: Unit): Relation {
  const cached = relationsByUnit.get(unit);
  if (cached?.lead === lead) return cached;
  const relation = {
    lead,
    score: scoreRelation(unit, lead),
    refersToLead: METHOD_PATTERN.test(unit.standaloneText),
  };
  relationsByUnit.set(unit, relation);
  return relation;
}
