import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageScreen } from '@/components/navigation';
import { Button } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { tw } from '@/lib/tw';
import { useDraftStore } from '@/stores';

/** The stores live above the router, so the draft survives a rendering error. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation('shell');
  const replaceDraft = useDraftStore((state) => state.replace);

  // A draft that causes the error would otherwise cause it again at every launch.
  function retryWithEmptyDraft(): void {
    replaceDraft({});
    void retry();
  }

  return (
    <MessageScreen
      icon={TriangleAlert}
      iconColor={COLORS.warning}
      title={t('crash.title')}
      message={t('crash.message')}
      actionLabel={t('crash.retry')}
      onAction={retry}
    >
      <Button
        variant="plain"
        label={t('crash.newDraft')}
        onPress={retryWithEmptyDraft}
        style={tw`mt-2`}
      />
    </MessageScreen>
  );
}
