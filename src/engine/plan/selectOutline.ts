import { getSegmentUnits } from '../analyze/outline/segments';
import type { Outline, Unit } from '../analyze/types';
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

/** All units of `outline`, in source order. */
export function listUnits({ introduction, segments, ending }: Outline): Unit[] {
  return introduction.concat(...segments.map(getSegmentUnits), ending);
}
