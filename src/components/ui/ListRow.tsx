import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { COLORS } from '@/constants/theme';
import { tw } from '@/lib/tw';

import { Control } from './Control';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface ListRowProps {
  icon: LucideIcon;
  label: string;
  /** A second line below the label. */
  detail?: string;
  accessory?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

/** A pressable row of a settings group or a menu. */
export function ListRow({
  icon,
  label,
  detail,
  accessory,
  isDestructive = false,
  isDisabled = false,
  onPress,
}: ListRowProps): ReactNode {
  const color = isDestructive ? COLORS.error : COLORS.primary;
  return (
    <Control
      label={label}
      accessibilityHint={detail}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        tw`min-h-13 flex-row items-center gap-3 px-4 py-2`,
        isDisabled && tw`opacity-50`,
      ]}
    >
      <IconTile icon={icon} size={30} color={color} />
      <View style={tw`flex-1`}>
        <Text variant="reading" color={color}>
          {label}
        </Text>
        {detail ? (
          <Text variant="caption" color={COLORS.muted} numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
      </View>
      {accessory}
    </Control>
  );
}
