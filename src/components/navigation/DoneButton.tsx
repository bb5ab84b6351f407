import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { navigateBack } from '@/lib/navigation';
import { tw } from '@/lib/tw';

/** Closes a screen whose changes are stored as they are made. */
export function DoneButton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      size="small"
      variant="primary"
      label={t('done')}
      onPress={navigateBack}
      style={tw`px-4`}
    />
  );
}
