import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { COLORS } from '@/constants/theme';
import { tw } from '@/lib/tw';

import { Button } from './Button';
import { Text } from './Text';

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
  return (
    <View
      style={tw`min-h-11 flex-row flex-wrap items-center justify-end gap-x-2 rounded-xl bg-raised py-[5px] pl-4 pr-[5px]`}
    >
      <View style={tw`min-w-[60%] flex-1 flex-row items-center gap-2 py-1 pr-1`}>
        <Icon size={16} color={iconColor} />
        <Text variant="label" aria-live="polite" style={tw`flex-1`}>
          {message}
        </Text>
      </View>
      {action && <Button size="small" label={action.label} onPress={action.onPress} />}
    </View>
  );
}
