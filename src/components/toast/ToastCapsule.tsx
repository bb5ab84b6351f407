import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { Button, Text } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { tw } from '@/lib/tw';

const KIND_ICONS = {
  success: { Icon: CircleCheck, color: COLORS.success },
  info: { Icon: Info, color: COLORS.secondary },
  warning: { Icon: TriangleAlert, color: COLORS.warning },
  error: { Icon: CircleAlert, color: COLORS.error },
};

export interface ToastOptions {
  kind: keyof typeof KIND_ICONS;
  message: string;
  action?: { label: string; onPress(): void };
}

export function ToastCapsule({ kind, message, action }: ToastOptions): ReactNode {
  const { Icon, color } = KIND_ICONS[kind];
  return (
    <Animated.View
      role="alert"
      entering={FadeInDown.duration(180)}
      style={[
        tw`min-h-11 max-w-full flex-row items-center gap-2 rounded-xl border border-outline bg-raised py-1 pl-4 shadow-lg`,
        action ? tw`w-full pr-1` : tw`pr-4`,
      ]}
    >
      <Icon size={18} color={color} style={tw`shrink-0`} />
      <Text variant="label" style={[tw`shrink py-1`, action && tw`grow`]}>
        {message}
      </Text>
      {action && <Button size="small" variant="primary" {...action} />}
    </Animated.View>
  );
}
