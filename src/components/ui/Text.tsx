import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { COLORS, FONT_FAMILIES, TYPOGRAPHY } from '@/constants/theme';

export interface TextAppearance {
  /** Defaults to `body`. */
  variant?: keyof typeof TYPOGRAPHY;
  /** Defaults to the variant's weight. */
  weight?: keyof typeof FONT_FAMILIES;
  /** Defaults to `COLORS.primary`. */
  color?: string;
  /** Gives digits equal widths, for counters. Defaults to false. */
  isTabular?: boolean;
}

export function getTextStyle({
  variant = 'body',
  weight,
  color = COLORS.primary,
  isTabular = false,
}: TextAppearance): TextStyle {
  return {
    ...TYPOGRAPHY[variant],
    color,
    ...(weight && { fontFamily: FONT_FAMILIES[weight] }),
    ...(isTabular && { fontVariant: ['tabular-nums'] }),
  };
}

export function Text({
  variant,
  weight,
  color,
  isTabular,
  style,
  ...props
}: TextAppearance & NativeTextProps): ReactNode {
  return (
    <NativeText
      {...props}
      style={[getTextStyle({ variant, weight, color, isTabular }), style]}
    />
  );
}
