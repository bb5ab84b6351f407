import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { tw } from '@/lib/tw';

export interface ControlProps extends Omit<PressableProps, 'style'> {
  /** The accessible name. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every pressable element. `role` defaults to `button`. */
export function Control({
  label,
  role = 'button',
  style,
  ...props
}: ControlProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-label={label}
      {...props}
      style={({ pressed }) => [style, pressed && tw`opacity-60`]}
    />
  );
}
