import { useFocusEffect } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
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
  const message = t(`writeFailed.${storeName}`);

  useFocusEffect(
    useCallback(() => {
      if (hasWriteFailed) AccessibilityInfo.announceForAccessibility(message);
    }, [hasWriteFailed, message])
  );

  if (!hasWriteFailed) return null;
  return (
    <Banner
      icon={CircleAlert}
      iconColor={COLORS.error}
      message={message}
      action={{ label: t('retry'), onPress: store.getState().flush }}
    />
  );
}
