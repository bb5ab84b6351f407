import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { COLORS } from '@/constants/theme';
import { tw } from '@/lib/tw';

import { Control, type ControlProps } from './Control';
import { Text } from './Text';

const VARIANT_COLORS = {
  primary: { backgroundColor: COLORS.primary, color: COLORS.background },
  secondary: { backgroundColor: COLORS.control, color: COLORS.primary },
  destructive: { backgroundColor: COLORS.control, color: COLORS.error },
  plain: { backgroundColor: 'transparent', color: COLORS.secondary },
};

interface ButtonProps extends ControlProps {
  /** The visible text. Defaults to `label`. */
  title?: string;
  /** Defaults to `secondary`. */
  variant?: keyof typeof VARIANT_COLORS;
  /** Defaults to `regular`. */
  size?: 'regular' | 'small';
  icon?: LucideIcon;
}

export function Button({
  label,
  title = label,
  variant = 'secondary',
  size = 'regular',
  icon: Icon,
  style,
  ...props
}: ButtonProps): ReactNode {
  const isSmall = size === 'small';
  const { backgroundColor, color } = props.disabled
    ? {
        ...VARIANT_COLORS[variant === 'plain' ? 'plain' : 'secondary'],
        color: COLORS.muted,
      }
    : VARIANT_COLORS[variant];
  return (
    <Control
      label={label}
      hitSlop={isSmall ? 5 : 0}
      {...props}
      style={[
        tw`max-w-full flex-row items-center justify-center rounded-full py-1`,
        isSmall ? tw`min-h-[34px] gap-1.5 px-3` : tw`min-h-[50px] gap-2 px-5`,
        { backgroundColor },
        props.disabled && tw`opacity-70`,
        style,
      ]}
    >
      {Icon && <Icon size={isSmall ? 15 : 18} color={color} />}
      <Text
        variant={isSmall ? 'label' : 'heading'}
        weight={variant === 'primary' ? 'semibold' : undefined}
        color={color}
        style={tw`shrink text-center`}
      >
        {title}
      </Text>
    </Control>
  );
}
