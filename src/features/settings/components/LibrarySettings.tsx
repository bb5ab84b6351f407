import Archive from 'lucide-react-native/icons/archive';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileUp from 'lucide-react-native/icons/file-up';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useConfirm } from '@/components/overlay';
import { useToast } from '@/components/toast';
import { Banner, ListRow, Text } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { tw } from '@/lib/tw';
import { MAX_OUTPUT_COUNT } from '@/storage';
import { selectOutputCount, useLibraryStore } from '@/stores';

import { useBackup } from '../hooks/useBackup';
import { SettingsGroup } from './SettingsGroup';

function StorageMeter({ outputCount }: { outputCount: number }): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const isFull = outputCount >= MAX_OUTPUT_COUNT;
  return (
    <View style={tw`gap-2.5 p-4`}>
      <View style={tw`flex-row flex-wrap justify-between gap-x-3`}>
        <Text variant="reading">{t('savedOutputs')}</Text>
        <Text variant="reading" color={isFull ? COLORS.warning : COLORS.muted}>
          {t('common:outputCount', { count: outputCount, limit: MAX_OUTPUT_COUNT })}
        </Text>
      </View>
      <View aria-hidden style={tw`h-1.5 overflow-hidden rounded-full bg-outline`}>
        <View
          style={[
            tw`h-full rounded-full`,
            isFull ? tw`bg-warning` : tw`bg-primary`,
            { width: `${(outputCount / MAX_OUTPUT_COUNT) * 100}%` },
          ]}
        />
      </View>
    </View>
  );
}

export function LibrarySettings(): ReactNode {
  const { t } = useTranslation(['settings', 'library', 'common']);
  const status = useLibraryStore((state) => state.status);
  const outputCount = useLibraryStore(selectOutputCount);
  const loadLibrary = useLibraryStore((state) => state.load);
  const deleteAllOutputs = useLibraryStore((state) => state.deleteAllOutputs);
  const { exportBackup, restoreBackup } = useBackup();
  const confirm = useConfirm();
  const showToast = useToast();
  const isReady = status === 'ready';
  const isEmpty = !isReady || outputCount === 0;
  const chevron = <ChevronRight size={16} color={COLORS.muted} />;

  async function confirmDeleteAll(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deleteAll.title'),
      message: t('deleteAll.message', { count: outputCount }),
      requiredText: t('deleteAll.requiredText'),
      confirmLabel: t('deleteAll.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await deleteAllOutputs();
      showToast({ kind: 'success', message: t('deleteAll.done') });
    } catch {
      showToast({ kind: 'error', message: t('library:delete.failed') });
    }
  }

  return (
    <>
      <SettingsGroup title={t('libraryGroup')}>
        {isReady && <StorageMeter outputCount={outputCount} />}
        {status === 'failed' && (
          <Banner
            icon={CircleAlert}
            iconColor={COLORS.error}
            message={t('library:loadFailed.title')}
            action={{ label: t('common:retry'), onPress: loadLibrary }}
          />
        )}
        <ListRow
          icon={Archive}
          label={t('export.action')}
          accessory={chevron}
          isDisabled={isEmpty}
          onPress={exportBackup}
        />
        <ListRow
          icon={FileUp}
          label={t('restore.action')}
          accessory={chevron}
          isDisabled={!isReady}
          onPress={restoreBackup}
        />
      </SettingsGroup>
      <SettingsGroup>
        <ListRow
          icon={Trash}
          label={t('deleteAll.action')}
          isDestructive
          isDisabled={isEmpty}
          onPress={confirmDeleteAll}
        />
      </SettingsGroup>
    </>
  );
}
