import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { COLORS } from '@/constants/theme';
import { tw } from '@/lib/tw';

import { getTextStyle, type TextAppearance } from './Text';

interface TextFieldProps extends TextInputProps, TextAppearance {
  /** The accessible name. */
  label: string;
}

/** An undecorated input. The caller draws its container. */
export function TextField({
  label,
  variant = 'reading',
  weight,
  color,
  style,
  ...props
}: TextFieldProps): ReactNode {
  const { lineHeight, ...textStyle } = getTextStyle({ variant, weight, color });
  return (
    <TextInput
      aria-label={label}
      keyboardAppearance="dark"
      placeholderTextColor={COLORS.muted}
      cursorColor={COLORS.primary}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      {...props}
      style={[
        tw`min-w-0 p-0`,
        textStyle,
        { outlineStyle: 'solid', outlineWidth: 0 },
        // On iOS, a line height moves single-line text off centre.
        props.multiline && { lineHeight },
        style,
      ]}
    />
  );
}
