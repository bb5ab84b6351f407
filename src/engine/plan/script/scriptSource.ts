import { getRatio, sumWords } from '../../analyze/outline/segments';
import type { Outline, Unit } from '../../analyze/types';
import { hasCjk } from '../../text/countWords';
import { isIncluded, isLongRecording, type Selection } from '../selection';
import type { Excerpt } from '../types';

/** The part of the source that one script covers. */
export interface ScriptSource {
  selection: Selection;
  outline: Outline;
  units: Unit[];
  /** The units that can be spoken. Greetings and promotions have no position among them. */
  sentences: Unit[];
  /** By unit index: how much the unit says of the main point, from about -1 to 1. */
  merits: number[];
  /** By unit index: from 0 to 1, how near the unit is to the author's close. */
  closeness: number[];
  /** False for a stretch of a recording, whose first and last sentences are arbitrary. */
  isComplete: boolean;
}

const MIN_SENTENCE_QUALITY = 0.5;
/** The number of sentences at each end in which an author usually states the point. */
const FRAME_SENTENCE_COUNT = 9;
const COMFORTABLE_WORD_COUNT = 22;
const MIN_STRETCH_WORD_COUNT = 180;
const MIN_STRETCH_UNIT_COUNT = 20;
const INCLUDED_MERIT = 2;
/** Brackets, symbols and addresses, which a speaker cannot read aloud. */
const UNSPOKEN_PATTERN =
  /[([/@#=→~_<>\u2190-\u2bff\ud83c-\ud83e]|\w\.[a-z]{2}|\be\.g\.|\bi\.e\.|\b(?:that|the|and|of|which)$/;
/** The author's own flag on the main point: "one rule:", "the real problem is". */
const THESIS_PATTERN =
  /\b(?:the|one|a|my|our) (?:\w+ ){0,2}(?:rule|lesson|test|secret|answer|solution|principle|trick|point|problem|reason|truth|insight|key)(?::| is | was )/i;
/** The author's remarks on the writing itself, or on what the reader has read. */
const ASIDE_PATTERN =
  /\b(?:(?:I|we)(?:['’]ll| will| won['’]t| could| want to| wanted to) (?:\w+ )?(?:talk|write|discuss|explain|detail|cover|go (?:on|into))|if you re(?:member|call)|get me (?:wrong|started)|as (?:I|we)(?:['’]ve)? (?:said|noted|saw)|later this week|let(?: us|['’]s) (?:start|begin|look|dive)|(?:gif|image|photo|picture|chart|video|list)s? (?:below|above)|(?:my|this|that) (?:\w+ ){0,3}(?:article|blog post)|more about that|twitter (?:account|either)|follow (?:her|him)|love to know|leaves me to say|I['’]m sure|you (?:may|might) (?:be )?(?:ask|conclude|wonder|shrug|think|say)\w*)\b/i;

export function hasTitleStem({ analysis }: Selection, { stems }: Unit): boolean {
  return stems.some((stem) => analysis.titleUnit?.stems.includes(stem));
}

function computeSpeechPenalty({ unit, text, size, isClipped }: Excerpt): number {
  return (
    (UNSPOKEN_PATTERN.test(text) ? 0.3 : 0) +
    (ASIDE_PATTERN.test(text) ? 0.35 : 0) +
    (isClipped ? (hasCjk(text) ? 0.3 : 0.06) : 0) +
    (unit.isFragment ? (unit.isListItem ? 0.15 : 0.25) : 0) +
    (unit.cues.has('announcement') ? 0.2 : 0) +
    (unit.cues.has('signpost') || unit.promisedCount !== null ? 0.2 : 0) +
    0.05 * Math.min(3, unit.nameStems.length) +
    0.012 * Math.max(0, size.wordCount - COMFORTABLE_WORD_COUNT)
  );
}

const speechPenalties = new WeakMap<Excerpt, number>();

/** How badly `excerpt` reads aloud and away from its page. */
export function getSpeechPenalty(excerpt: Excerpt): number {
  let penalty = speechPenalties.get(excerpt);
  if (penalty === undefined) {
    penalty = computeSpeechPenalty(excerpt);
    speechPenalties.set(excerpt, penalty);
  }
  return penalty;
}

/** `unit.quality` without its length factor, which does not apply to a part of the unit. */
export function getClauseQuality({ quality, size }: Unit): number {
  return Math.min(1, quality * Math.max(1, size.wordCount / 26));
}

/** How general and instructive `unit` is, from below 0 to about 1. */
export function getSubstance(selection: Selection, unit: Unit): number {
  const { cues } = unit;
  return (
    (unit.role === 'conclusion' ? 0.3 : 0) +
    (unit.isImperative || cues.has('advice') ? 0.2 : 0) +
    (cues.has('generalization') ? 0.15 : 0) +
    (cues.has('contrast') ? 0.05 : 0) +
    (unit.isSecondPerson ? 0.08 : 0) +
    (unit.namesSubject || hasTitleStem(selection, unit) ? 0.2 : 0) +
    0.2 * unit.centrality -
    (unit.isNarrative && unit.role !== 'conclusion' ? 0.2 : 0) -
    (unit.isFirstPerson ? 0.05 : 0) -
    (unit.role === 'problem' ? 0.1 : 0)
  );
}

function getMerit(selection: Selection, unit: Unit): number {
  if (isIncluded(selection, unit)) return INCLUDED_MERIT;
  // `values` carries the random factor that makes later variants select other text.
  const valueWeight = selection.variantIndex === 0 ? 0.25 : 0.9;
  const { cues } = unit;
  return (
    valueWeight * (selection.values[unit.index] / Math.max(unit.quality, 0.1) - 0.8) +
    0.35 * unit.centrality +
    0.25 *
      Math.sqrt(
        getRatio(selection.analysis.titleUnit?.stems ?? [], (stem) =>
          unit.stems.includes(stem)
        )
      ) +
    (THESIS_PATTERN.test(unit.text) ? 0.2 : 0) +
    (unit.role === 'conclusion' ? 0.25 : 0) +
    (unit.role === 'advice' ? 0.12 : 0) +
    (cues.has('generalization') ? 0.06 : 0) +
    (cues.has('contrast') ? 0.05 : 0) +
    (unit.isSecondPerson ? 0.04 : 0) -
    (unit.isListItem ? 0.05 : 0) -
    0.9 * (1 - getClauseQuality(unit))
  );
}

function getRamp(distance: number): number {
  return Math.max(0, 1 - distance / FRAME_SENTENCE_COUNT);
}

/** The units of `outline`. A stretch too short to fill a script runs on past its end. */
function getStretch(units: Unit[], { introduction, segments, ending }: Outline): Unit[] {
  const outlined = [
    ...introduction,
    ...segments.flatMap((segment) => segment.units),
    ...ending,
  ];
  const start = Math.min(outlined[0]?.index ?? 0, segments[0]?.lead?.index ?? Infinity);
  const end = (outlined[outlined.length - 1]?.index ?? units.length) + 1;
  if (sumWords(outlined) >= MIN_STRETCH_WORD_COUNT) return units.slice(start, end);
  return units.slice(
    Math.min(start, Math.max(0, units.length - MIN_STRETCH_UNIT_COUNT)),
    Math.max(end, start + MIN_STRETCH_UNIT_COUNT)
  );
}

export function createScriptSource(selection: Selection, outline: Outline): ScriptSource {
  const { analysis } = selection;
  const units = analysis.isSpeech ? getStretch(analysis.units, outline) : analysis.units;
  const sentences = units.filter(
    (unit) => unit.kind === 'sentence' && getClauseQuality(unit) >= MIN_SENTENCE_QUALITY
  );
  const isComplete = !isLongRecording(analysis, outline);
  const merits = analysis.units.map((unit) => getMerit(selection, unit));
  const closeness = analysis.units.map(() => 0);
  const endingStart = outline.ending[0]?.index ?? Infinity;
  const framed = isComplete
    ? sentences.filter(({ cues }) => !cues.has('announcement'))
    : [];
  framed.forEach((unit, position) => {
    const ramp = getRamp(framed.length - 1 - position) ** 2;
    closeness[unit.index] = unit.index >= endingStart ? 0.4 + 0.6 * ramp : ramp;
    merits[unit.index] +=
      0.18 * getRamp(position) +
      0.5 * Math.sqrt(closeness[unit.index]) * getSubstance(selection, unit);
  });
  return { selection, outline, units, sentences, merits, closeness, isComplete };
}
