import Database from 'lucide-react-native/icons/database';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { useLibraryStore } from '@/stores';

export function LibraryErrorState(): ReactNode {
  const { t } = useTranslation(['library', 'common']);
  const loadLibrary = useLibraryStore((state) => state.load);
  return (
    <EmptyState
      icon={Database}
      iconColor={COLORS.error}
      title={t('loadFailed.title')}
      message={t('loadFailed.message')}
      actionLabel={t('common:retry')}
      onAction={loadLibrary}
    />
  );
}
