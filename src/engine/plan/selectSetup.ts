import { closeLeadIn, endsWithColon } from '../analyze/assessUnits';
import type { Outline, SourceAnalysis, Unit } from '../analyze/types';
import {
  isAvailable,
  isLongRecording,
  keepsPromise,
  toExcerpt,
  type Selection,
} from './selection';
import { findPassage, type Passage } from './selectPassage';
import type { Excerpt, FormatBudget } from './types';

/** The part of a long recording from which its setup may come. */
const RECORDING_OPENING_RATIO = 0.25;
const FIRST_POINT_UNIT_COUNT = 4;
const MIN_FIRST_POINT_SCORE = 0.6;
const SHORTFALL_PENALTY = 0.35;
const MIN_BRIDGE_QUALITY = 0.7;

/** A recording opens with housekeeping, so its setup may come from further in. */
function getOpeningUnits(selection: Selection, outline: Outline): Unit[] {
  const { introduction, segments, kind } = outline;
  const isRecording = kind === 'passages' && isLongRecording(selection.analysis, outline);
  const earlySegments = isRecording
    ? segments.slice(0, Math.floor(segments.length * RECORDING_OPENING_RATIO))
    : [];
  return [...introduction, ...earlySegments.flatMap(({ units }) => units)];
}

/** Favours a sentence that names the subject or the problem. */
function getSetupBonus(unit: Unit, isSpeech: boolean): number {
  return (
    0.35 * unit.centrality +
    (unit.role === 'problem' ? 0.12 : 0) +
    (unit.namesSubject ? (isSpeech ? 0.4 : 0.15) : 0) -
    (unit.stems.length < 3 ? 0.25 : 0) -
    (unit.isFragment || unit.isImperative ? 0.3 : 0) -
    (unit.cues.has('signpost') ? 0.45 : 0)
  );
}

/** A setup has no text before it, so it needs context even less than a point does. */
function getContextPenalty(unit: Unit): number {
  const { isBlockStart, dependency, isReversal, isNarrative, index } = unit;
  return (
    (isBlockStart ? 0 : 0.2) +
    (isReversal ? 0.1 : 0) +
    (isNarrative && index > 1 ? 0.12 : 0) +
    0.6 * dependency
  );
}

export function findFirstSentence({ introduction }: Outline): Unit | undefined {
  return introduction.find((unit) => unit.kind === 'sentence' && unit.quality > 0.5);
}

/** True when a structured source opens with a paragraph that is not about its subject. */
export function opensWithSmallTalk(
  { titleUnit }: SourceAnalysis,
  outline: Outline
): boolean {
  const blockIndex = findFirstSentence(outline)?.blockIndex;
  return (
    outline.kind !== 'passages' &&
    !outline.introduction.some(
      (unit) =>
        unit.blockIndex === blockIndex &&
        (unit.namesSubject || unit.stems.some((stem) => titleUnit?.stems.includes(stem)))
    )
  );
}

/** The best setup to follow `hook`. */
export function findSetup(
  selection: Selection,
  outline: Outline,
  budget: FormatBudget,
  hook: Excerpt[],
  listedCount: number
): Passage | null {
  const { analysis } = selection;
  const firstSentence = isLongRecording(analysis, outline)
    ? undefined
    : findFirstSentence(outline);
  const firstSentenceBonus = opensWithSmallTalk(analysis, outline) ? 0.25 : 0.55;
  const searchUnits = (units: Unit[], minScore = -Infinity): Passage | null => {
    const passage = findPassage(selection, {
      pool: units.filter(
        (unit) =>
          keepsPromise(unit, listedCount) &&
          !hook.some((excerpt) => excerpt.unit.key === unit.key)
      ),
      wordCount: budget.setupWordCount,
      limit: budget.setupLimit,
      shortfallPenalty: SHORTFALL_PENALTY,
      previous: hook[hook.length - 1],
      getStartBonus: (unit, isContinuation) =>
        getSetupBonus(unit, analysis.isSpeech) +
        (isContinuation ? 0.25 : -getContextPenalty(unit)) +
        (unit === firstSentence ? firstSentenceBonus : 0),
    });
    return passage && passage.score > minScore ? passage : null;
  };

  const setup = searchUnits(getOpeningUnits(selection, outline));
  if (setup || outline.kind === 'list') return setup;
  const firstPoint = searchUnits(
    outline.segments[0]?.units.slice(0, FIRST_POINT_UNIT_COUNT) ?? [],
    MIN_FIRST_POINT_SCORE
  );
  return firstPoint && { ...firstPoint, score: 0 };
}

/** The author's own sentence that introduces the list, such as "Here's why." */
export function findBridge(
  selection: Selection,
  { introduction, kind }: Outline,
  listedCount: number
): Excerpt | null {
  const unit = introduction[introduction.length - 1];
  if (kind !== 'list' || unit?.kind !== 'sentence') return null;
  const isUsable =
    (unit.cues.has('signpost') || unit.promisedCount === listedCount) &&
    keepsPromise(unit, listedCount) &&
    unit.quality >= MIN_BRIDGE_QUALITY &&
    isAvailable(selection, unit) &&
    (!unit.needsPrevious ||
      selection.usedUnits.some(({ index }) => index === unit.index - 1));
  const text = endsWithColon(unit)
    ? closeLeadIn(unit.standaloneText)
    : unit.standaloneText;
  return isUsable && text ? toExcerpt(selection, unit, text) : null;
}
