import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { COLORS } from '@/constants/theme';
import { tw } from '@/lib/tw';

import { Control, type ControlProps } from './Control';

const MIN_TARGET_SIZE = 44;

const VARIANTS = {
  plain: { size: 44, iconSize: 18, fill: 'transparent', iconColor: COLORS.secondary },
  small: { size: 34, iconSize: 16, fill: COLORS.control, iconColor: COLORS.primary },
  raised: { size: 44, iconSize: 22, fill: COLORS.raised, iconColor: COLORS.primary },
  primary: { size: 64, iconSize: 26, fill: COLORS.primary, iconColor: COLORS.background },
};

interface IconButtonProps extends ControlProps {
  icon: LucideIcon;
  /** Defaults to `plain`. */
  variant?: keyof typeof VARIANTS;
  /** Defaults to the variant's icon colour. */
  color?: string;
}

export function IconButton({
  icon: Icon,
  variant = 'plain',
  color,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const { size, iconSize, fill, iconColor } = VARIANTS[variant];
  return (
    <Control
      hitSlop={Math.max(MIN_TARGET_SIZE - size, 0) / 2}
      {...props}
      style={[
        tw`items-center justify-center rounded-full`,
        { width: size, height: size, backgroundColor: fill },
        props.disabled && tw`opacity-40`,
        style,
      ]}
    >
      <Icon size={iconSize} color={color ?? iconColor} />
    </Control>
  );
}
