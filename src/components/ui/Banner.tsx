import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { COLORS } from '@/constants/theme';
import { tw } from '@/lib/tw';

import { Button } from './Button';
import { Text } from './Text';

/** With less width than this for the message, the action moves to its own row. */
const MIN_MESSAGE_WIDTH = 190;

interface BannerProps {
  icon: LucideIcon;
  /** Defaults to `COLORS.secondary`. */
  iconColor?: string;
  message: string;
  action?: { label: string; onPress(): void };
}

export function Banner({
  icon: Icon,
  iconColor = COLORS.secondary,
  message,
  action,
}: BannerProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const minWidth = Math.min(MIN_MESSAGE_WIDTH * fontScale, width * 0.75);
  return (
    <View
      style={tw`min-h-11 flex-row flex-wrap items-center justify-end gap-x-2 rounded-xl bg-raised py-[5px] pl-4 pr-[5px]`}
    >
      <View style={[tw`flex-1 flex-row items-center gap-2 py-1 pr-1`, { minWidth }]}>
        <Icon size={16} color={iconColor} />
        <Text variant="label" style={tw`flex-1`}>
          {message}
        </Text>
      </View>
      {action && <Button size="small" label={action.label} onPress={action.onPress} />}
    </View>
  );
}
