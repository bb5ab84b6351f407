import type { Outline, SourceAnalysis, Unit } from '../analyze/types';
import { isLongRecording } from './selection';

export interface RankedUnit {
  unit: Unit;
  score: number;
}

/** The number of final sentences that count as the source's close. */
const CLOSING_SENTENCE_COUNT = 9;
const MIN_CLOSING_BLOCK_DISTANCE = 3;
const MIN_QUALITY = 0.4;
/** In a source with more sentences, those with no sign of a takeaway are not scored. */
const MAX_EXHAUSTIVE_COUNT = 40;
const FINAL_SENTENCE_BONUS = 0.22;
const MAX_TERSE_WORD_COUNT = 6;
const SUBJECT_BONUS = 0.12;
const DETAIL_PENALTY = 0.4;
/** A thesis in the introduction ranks like a sentence this close to the end. */
const THESIS_CLOSENESS = 0.6;
/** The end of the last point is about that point, unless it turns general. */
const LAST_POINT_CLOSENESS = { general: 0.8, other: 0.3 };
const MIN_TOPICAL_COUNT = 3;
const PERSONAL_PRONOUN_PATTERN = /\b(?:I|[Mm]y|me|[Ss]?[Hh]e|[Hh]is|[Hh]er)\b/;
const SPECIFIC_MARK_PATTERN = /^["“]|[(\d/]| [-–] |\bfirst (?:thing|step)\b/;

function countTitleStems({ titleUnit }: SourceAnalysis, { stems }: Unit): number {
  return titleUnit?.stems.filter((stem) => stems.includes(stem)).length ?? 0;
}

/** True for a sentence that has the title's keywords or, with no title, the subject's. */
export function isOnSubject(analysis: SourceAnalysis, unit: Unit): boolean {
  const titleStemCount = analysis.titleUnit?.stems.length ?? 0;
  if (titleStemCount === 0) return unit.namesSubject;
  const sharedCount = countTitleStems(analysis, unit);
  return sharedCount >= 2 || (sharedCount === 1 && unit.namesSubject);
}

/** True for a sentence about the author or another individual. */
function isPersonal({ text }: Unit): boolean {
  return PERSONAL_PRONOUN_PATTERN.test(text);
}

/** True for advice or a general claim in the present tense, with no name, figure or aside. */
export function isMaxim(unit: Unit): boolean {
  const { cues, role } = unit;
  const isGeneral =
    role === 'advice' ||
    role === 'conclusion' ||
    ((cues.has('generalization') || unit.isSecondPerson) && !isPersonal(unit));
  return (
    isGeneral &&
    !unit.isNarrative &&
    !unit.isFragment &&
    !unit.isQuestion &&
    !cues.has('announcement') &&
    !cues.has('signpost') &&
    !(cues.has('concession') && !cues.has('contrast')) &&
    unit.nameStems.length === 0 &&
    !SPECIFIC_MARK_PATTERN.test(unit.text)
  );
}

/** True for a maxim on the subject that needs no context. A command is a step, not a thesis. */
export function isThesis(analysis: SourceAnalysis, unit: Unit): boolean {
  return (
    isMaxim(unit) &&
    isOnSubject(analysis, unit) &&
    !unit.isImperative &&
    !unit.isListItem &&
    !unit.hasNumber &&
    !unit.cues.has('continuation')
  );
}

function statesProblem({ role, cues }: Unit): boolean {
  return role === 'problem' || cues.has('concession');
}

/** True when each point has its own topic, so that the last one need not conclude the source. */
export function hasTopicalPoints({ kind, segments }: Outline): boolean {
  return kind === 'list' || (kind === 'sections' && segments.length >= MIN_TOPICAL_COUNT);
}

/** How general and instructive `unit` is. `closeness` is 1 for the source's last sentence. */
function getSubstance(unit: Unit, closeness: number): number {
  const { cues } = unit;
  return (
    (unit.role === 'conclusion' ? 0.35 * (unit.isNarrative ? closeness : 1) : 0) +
    (unit.isImperative || cues.has('advice') ? 0.25 : 0) +
    (cues.has('generalization') && !isPersonal(unit) ? 0.12 : 0) +
    (cues.has('contrast') ? 0.04 : 0) +
    (unit.isSecondPerson ? 0.1 : 0) +
    (unit.namesSubject ? 0.12 : 0) +
    0.2 * unit.centrality
  );
}

/** How much `unit` is an announcement, an anecdote or a detail. */
function getWeakness(unit: Unit): number {
  const { cues, stems, isImperative } = unit;
  const anecdote =
    (unit.isNarrative ? 0.15 : 0) +
    (unit.isFirstPerson ? 0.06 : 0) +
    (unit.namesSubject || isImperative ? 0 : 0.1);
  return (
    (unit.role === 'conclusion' ? 0 : anecdote) +
    (cues.has('announcement') ? 0.7 : 0) +
    (SPECIFIC_MARK_PATTERN.test(unit.text) ? 0.2 : 0) +
    (unit.role === 'problem' ? 0.15 : 0) +
    (cues.has('signpost') || unit.promisedCount !== null ? 0.3 : 0) +
    (unit.isListItem ? 0.35 : 0) +
    (cues.has('continuation') && unit.role !== 'conclusion' ? 0.12 : 0) +
    (unit.isEnumerated && !unit.isBlockEnd ? 0.2 : 0) +
    (unit.isFragment ? 0.7 : 0) +
    0.15 * Math.min(unit.nameStems.length, 3) +
    (stems.length < (unit.isFirstPerson ? 3 : 2) && !isImperative ? 0.3 : 0) +
    (unit.size.wordCount < 5 ? 0.3 : 0) +
    0.9 * (1 - unit.quality)
  );
}

/** True for an item of a checklist, which is terse itself or has a terse neighbour. */
function isChecklistItem(
  { units }: SourceAnalysis,
  { index, isListItem }: Unit
): boolean {
  return (
    isListItem &&
    units
      .slice(Math.max(0, index - 1), index + 2)
      .some(
        (item) =>
          item.isListItem &&
          item.isBlockStart &&
          item.isBlockEnd &&
          item.size.wordCount <= MAX_TERSE_WORD_COUNT
      )
  );
}

/** A long last section often ends by concluding the whole source. */
function isInClosingParagraph({ segments, ending, kind }: Outline, unit: Unit): boolean {
  const { lead } = segments[segments.length - 1];
  const isLate =
    kind === 'sections' ||
    unit.blockIndex - (lead?.blockIndex ?? 0) >= MIN_CLOSING_BLOCK_DISTANCE;
  return ending.length === 0 && !unit.isListItem && isLate;
}

/** True for a sentence of the last point that is about the whole source, or that ends its story. */
function canConclude(analysis: SourceAnalysis, outline: Outline, unit: Unit): boolean {
  if (unit.role === 'conclusion') return true;
  if (outline.isProcedure || unit.hasNumber || unit.role === 'problem') return false;
  if (isOnSubject(analysis, unit)) return true;
  return (
    outline.kind === 'sections' &&
    ((isMaxim(unit) && !unit.isImperative) ||
      (outline.isSequential && unit.isFirstPerson))
  );
}

/** Scores the sentences that satisfy `isEligible` by how well they sum up the source, best first. */
export function rankTakeaways(
  analysis: SourceAnalysis,
  outline: Outline,
  isEligible: (unit: Unit) => boolean
): RankedUnit[] {
  const sentences = [
    ...outline.introduction,
    ...outline.segments.flatMap(({ units }) => units),
    ...outline.ending,
  ].filter(
    (unit) => unit.kind === 'sentence' && unit.quality >= MIN_QUALITY && !unit.isQuestion
  );
  const isTopical = hasTopicalPoints(outline);
  const introduction = new Set(outline.introduction);
  const bodyStart = outline.segments[0]?.lead?.index ?? 0;
  const endingStart = outline.ending[0]?.index ?? Infinity;
  const getCloseness = (unit: Unit, distanceToEnd: number): number => {
    const ramp = Math.max(0, 1 - distanceToEnd / CLOSING_SENTENCE_COUNT) ** 1.5;
    if (unit.index >= endingStart) return 0.6 + 0.4 * ramp;
    if (introduction.has(unit) && isThesis(analysis, unit) && !statesProblem(unit))
      return Math.max(ramp, THESIS_CLOSENESS);
    if (ramp === 0) return 0;
    if (isTopical) {
      const concludes =
        isInClosingParagraph(outline, unit) && canConclude(analysis, outline, unit);
      return LAST_POINT_CLOSENESS[concludes ? 'general' : 'other'] * ramp;
    }
    // A recording may be cut anywhere.
    return isLongRecording(analysis, outline) ? 0.25 * ramp : ramp;
  };

  const ranked: RankedUnit[] = [];
  sentences.forEach((unit, position) => {
    const closeness = getCloseness(unit, sentences.length - 1 - position);
    const isBackground =
      closeness === 0 && unit.role !== 'advice' && unit.role !== 'conclusion';
    const isSkipped =
      isBackground && !unit.namesSubject && sentences.length > MAX_EXHAUSTIVE_COUNT;
    if (isSkipped || !isEligible(unit)) return;
    if (outline.kind !== 'passages' && isChecklistItem(analysis, unit)) return;
    // A sentence moved from the middle of prose leaves a gap there, unless it is the author's lesson.
    const isDetail =
      (isBackground && !unit.cues.has('generalization')) ||
      (closeness === 0 &&
        !isTopical &&
        !analysis.isSpeech &&
        !(unit.role === 'conclusion' && unit.isFirstPerson)) ||
      (isTopical &&
        closeness <= LAST_POINT_CLOSENESS.other &&
        unit.index > bodyStart &&
        (outline.kind === 'list' ||
          statesProblem(unit) ||
          !isThesis(analysis, unit) ||
          (closeness === 0 && unit.role !== 'conclusion')));
    const substance =
      getSubstance(unit, closeness) + (isOnSubject(analysis, unit) ? SUBJECT_BONUS : 0);
    // A last sentence is the author's conclusion only if it says something general.
    const positionScore =
      closeness * Math.min(0.95, 0.6 + substance) +
      (closeness === 1 ? FINAL_SENTENCE_BONUS : 0);
    ranked.push({
      unit,
      score:
        substance + positionScore - getWeakness(unit) - (isDetail ? DETAIL_PENALTY : 0),
    });
  });
  return ranked.sort((left, right) => right.score - left.score);
}
