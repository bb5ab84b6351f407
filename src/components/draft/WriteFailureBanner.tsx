import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { useStores } from '@/stores';

/** Visible from a failed automatic write of `storeName` until a retry succeeds. */
export function WriteFailureBanner({
  storeName,
}: {
  storeName: 'draft' | 'settings';
}): ReactNode {
  const { t } = useTranslation();
  const store = useStores()[storeName];
  const hasWriteFailed = useStore(store, (state) => state.hasWriteFailed);
  if (!hasWriteFailed) return null;
  return (
    <Banner
      icon={CircleAlert}
      iconColor={COLORS.error}
      message={t(`writeFailed.${storeName}`)}
      action={{ label: t('retry'), onPress: store.getState().flush }}
    />
  );
}
