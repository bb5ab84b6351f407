import Database from 'lucide-react-native/icons/database';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageScreen } from '@/components/navigation';
import { Text } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { tw } from '@/lib/tw';
import { useExclusiveTask } from '@/lib/useExclusiveTask';

interface StorageErrorScreenProps {
  cause: 'failed' | 'unsupported_version';
  onRetry(): Promise<void>;
}

export function StorageErrorScreen({
  cause,
  onRetry,
}: StorageErrorScreenProps): ReactNode {
  const { t } = useTranslation(['shell', 'common']);
  const runExclusiveTask = useExclusiveTask();
  const [hasRetried, setHasRetried] = useState(false);

  async function retry(): Promise<void> {
    await onRetry();
    setHasRetried(true);
  }

  return (
    <MessageScreen
      icon={Database}
      iconColor={COLORS.error}
      title={t(`storageError.${cause}.title`)}
      message={t(`storageError.${cause}.message`)}
      actionLabel={t('common:retry')}
      onAction={() => runExclusiveTask(retry)}
    >
      {hasRetried && (
        <Text
          role="alert"
          variant="label"
          color={COLORS.muted}
          style={tw`mt-4 text-center`}
        >
          {t(`storageError.${cause}.retryFailed`)}
        </Text>
      )}
    </MessageScreen>
  );
}
