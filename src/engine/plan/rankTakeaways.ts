import type { Outline, SourceAnalysis, Unit } from '../analyze/types';
import { isLongRecording } from './selection';
import { hasParallelLeads } from './selectSegments';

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
const FINAL_SENTENCE_BONUS = 0.15;
const DETAIL_PENALTY = 0.3;

/** How general and instructive `unit` is. `closeness` is 1 for the source's last sentence. */
function getSubstance(unit: Unit, closeness: number): number {
  const { cues } = unit;
  return (
    (unit.role === 'conclusion' ? 0.35 * (unit.isNarrative ? closeness : 1) : 0) +
    (unit.isImperative || cues.has('advice') ? 0.25 : 0) +
    (cues.has('generalization') ? 0.12 : 0) +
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
    (cues.has('announcement') ? 0.4 : 0) +
    (cues.has('signpost') || unit.promisedCount !== null ? 0.3 : 0) +
    (unit.isListItem ? 0.15 : 0) +
    (unit.isFragment ? 0.5 : 0) +
    0.15 * Math.min(unit.nameStems.length, 3) +
    (stems.length < (unit.isFirstPerson ? 3 : 2) && !isImperative ? 0.3 : 0) +
    (unit.size.wordCount < 5 ? 0.3 : 0) +
    0.9 * (1 - unit.quality)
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
  const isParallel = hasParallelLeads(outline);
  const bodyStart = outline.segments[0]?.lead?.index ?? 0;
  const endingStart = outline.ending[0]?.index ?? Infinity;
  const getCloseness = (unit: Unit, distanceToEnd: number): number => {
    const ramp = Math.max(0, 1 - distanceToEnd / CLOSING_SENTENCE_COUNT) ** 1.5;
    if (unit.index >= endingStart) return 0.6 + 0.4 * ramp;
    if (ramp === 0) return 0;
    // The end of the last tip is about that tip, and a recording may be cut anywhere.
    if (isParallel) return (isInClosingParagraph(outline, unit) ? 0.8 : 0.4) * ramp;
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
    const isDetail =
      (isBackground && !unit.cues.has('generalization')) ||
      (isParallel && closeness < 0.5 && unit.index > bodyStart);
    const substance = getSubstance(unit, closeness);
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
