import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Text } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { navigateBack } from '@/lib/navigation';
import { tw } from '@/lib/tw';
import { useLayout } from '@/lib/useLayout';

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  /** Defaults to a back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function StackHeader({
  title,
  subtitle,
  leading,
  trailing,
}: StackHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  // Equal side widths centre the title between text buttons, unless the layout is compact.
  const sideStyle = !isCompact && leading !== undefined && tw`min-w-18`;
  return (
    <View style={tw`min-h-12 flex-row items-center gap-2 px-4`}>
      <View style={[tw`items-start`, sideStyle]}>
        {leading ?? (
          <IconButton
            variant="raised"
            icon={ChevronLeft}
            label={t('back')}
            onPress={navigateBack}
          />
        )}
      </View>
      <View style={tw`flex-1`}>
        <Text role="heading" variant="heading" numberOfLines={2} style={tw`text-center`}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="caption" color={COLORS.muted} style={tw`text-center`}>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={[tw`min-w-11 items-end`, sideStyle]}>{trailing}</View>
    </View>
  );
}
