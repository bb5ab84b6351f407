import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { COLORS } from '@/constants/theme';
import { tw } from '@/lib/tw';

import { Button } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface EmptyStateProps extends PropsWithChildren {
  icon: LucideIcon;
  iconColor?: string;
  title: string;
  message: string;
  actionLabel: string;
  onAction(): void;
}

/** Centres itself in its parent. Also used for error states. */
export function EmptyState({
  icon,
  iconColor,
  title,
  message,
  actionLabel,
  onAction,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View
      style={tw`w-full max-w-96 grow items-center justify-center self-center px-4 py-6`}
    >
      <IconTile icon={icon} size={60} color={iconColor} />
      <Text role="heading" variant="lead" style={tw`mt-4 max-w-full text-center`}>
        {title}
      </Text>
      <Text color={COLORS.secondary} style={tw`mt-1 text-center`}>
        {message}
      </Text>
      <Button
        variant="primary"
        label={actionLabel}
        onPress={onAction}
        style={tw`mt-6 min-w-40`}
      />
      {children}
    </View>
  );
}
