import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useReplaceSource } from '@/components/draft';
import { TabHeader } from '@/components/navigation';
import { Button, Mark, Text } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { tw } from '@/lib/tw';
import { useLayout } from '@/lib/useLayout';
import { useDraftStore } from '@/stores';

export function CreateHeader(): ReactNode {
  const { t } = useTranslation(['create', 'common']);
  const { isCompact, isLargeText, isWide } = useLayout();
  const canUndo = useDraftStore((state) => state.replacedDraft !== null);
  const { undoReplace } = useReplaceSource();
  return (
    <TabHeader
      title={t('common:appName')}
      leading={!isWide && <Mark size={26} />}
      trailing={
        <>
          {!(isCompact && (canUndo || isLargeText)) && (
            <View style={tw`flex-row items-center gap-1.5`}>
              <ShieldCheck size={14} color={COLORS.muted} />
              <Text variant="caption" color={COLORS.muted}>
                {t('onDevice')}
              </Text>
            </View>
          )}
          {canUndo && (
            <Button
              size="small"
              icon={Undo}
              label={t('undoLabel')}
              title={t('undo')}
              onPress={undoReplace}
            />
          )}
        </>
      }
    />
  );
}
