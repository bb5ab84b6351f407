import type { SourceAnalysis } from '../analyze/types';

/** The weight of each term in an extract's score. A score of -3 is about one fault that the creator would mend. */
export const WRITTEN_WEIGHTS = {
  importance: 1.2,
  flaw: 1.6,
  /** By the square of the flaw rating. */
  certainFlaw: 4,
  context: 1.25,
  distantContext: 0.4,
  sequel: 0.8,
  missingReference: 0.3,
  /** By the logarithm of the number of units between a setup and the first point. */
  gap: 0.3,
  /** By the probability that a gap reads as a jump. */
  jump: 4,
  /** By the context rating after a gap, beyond its share in that probability. */
  gapContext: 0.55,
  /** Per omitted unit, so that an extract keeps to one topic. */
  distance: 0,

  opening: 0.35,
  closing: 0.4,
  /** By the logarithm of the number of sentences before the opening or after the closing. */
  lateOpening: 0.3,
  earlyClosing: 0.7,
  /** By the logarithm of the opening's position in a recording. */
  lateStart: 0,
  /** For the tone's phrase in place of the author's opening or closing, in a written format. */
  absentOpening: 4,
  absentClosing: 4.4,
  /** The least cost of each word by which an output falls short of its length. */
  shortfall: 0.035,
};

export type Weights = typeof WRITTEN_WEIGHTS;

/** A recording offers more text than any format needs, so its extract can afford to be strict. */
export const SPEECH_WEIGHTS: Weights = {
  importance: 4,
  flaw: 4,
  certainFlaw: 3,
  context: 1.6,
  distantContext: 0.8,
  sequel: 1.2,
  missingReference: 0.3,
  gap: 0.35,
  jump: 6,
  gapContext: 0.9,
  distance: 0.05,

  opening: 0.9,
  closing: 0.9,
  lateOpening: 0,
  earlyClosing: 0,
  lateStart: 4,
  absentOpening: 9,
  absentClosing: 7,
  shortfall: 0.35,
};

export function getWeights({ isSpeech }: SourceAnalysis): Weights {
  return isSpeech ? SPEECH_WEIGHTS : WRITTEN_WEIGHTS;
}

/** `weights` with the cost of a jump and of a missing reference multiplied by `factor`. */
export function scaleCoherence(weights: Weights, factor: number): Weights {
  return {
    ...weights,
    jump: factor * weights.jump,
    distantContext: factor * weights.distantContext,
    missingReference: factor * weights.missingReference,
  };
}
