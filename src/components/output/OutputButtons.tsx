import type { LucideIcon } from 'lucide-react-native';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui';
import { tw } from '@/lib/tw';
import { useLayout } from '@/lib/useLayout';

import type { DisplayedOutput } from './types';
import { usePublishing } from './usePublishing';

interface OutputAction {
  icon: LucideIcon;
  label: string;
  onPress(): void;
}

interface OutputButtonsProps {
  output: DisplayedOutput;
  /** The screen's own action, between Share and Copy. */
  middleAction: OutputAction;
}

export function OutputButtons({ output, middleAction }: OutputButtonsProps): ReactNode {
  const { t } = useTranslation('output');
  const { isCompact } = useLayout();
  const { copyText, shareTextFile } = usePublishing();
  const actions: OutputAction[] = [
    { icon: Share, label: t('share'), onPress: () => shareTextFile(output) },
    middleAction,
    { icon: Copy, label: t('copy'), onPress: () => copyText(output.body) },
  ];
  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      {actions.map(({ icon, label, onPress }, index) => (
        <Button
          key={index}
          variant={index === actions.length - 1 ? 'primary' : 'secondary'}
          icon={isCompact ? undefined : icon}
          label={label}
          onPress={onPress}
          style={tw`min-w-[28%] grow px-1`}
        />
      ))}
    </View>
  );
}
