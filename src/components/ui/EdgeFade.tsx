import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';

import { applyOpacity, COLORS } from '@/constants/theme';
import { tw } from '@/lib/tw';

interface EdgeFadeProps {
  edge: 'top' | 'bottom';
  height: number;
  /** Defaults to `COLORS.background`. */
  color?: string;
}

/** Fades the content of its parent to `color` at one edge. */
export function EdgeFade({
  edge,
  height,
  color = COLORS.background,
}: EdgeFadeProps): ReactNode {
  const transparentColor = applyOpacity(color, 0);
  return (
    <LinearGradient
      colors={edge === 'top' ? [color, transparentColor] : [transparentColor, color]}
      style={[tw`absolute inset-x-0`, { [edge]: 0, height, pointerEvents: 'none' }]}
    />
  );
}
