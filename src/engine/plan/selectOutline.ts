import type { Outline } from '../analyze/types';
import type { Preferences } from './selection';

/** Every third variant uses the next outline of a written source, when it has one. */
const OUTLINE_INTERVAL = 3;

export function selectOutline({
  analysis: { outlines, isSpeech },
  variantIndex,
}: Preferences): Outline {
  const rotation = isSpeech ? variantIndex : Math.floor(variantIndex / OUTLINE_INTERVAL);
  return outlines[rotation % outlines.length];
}
