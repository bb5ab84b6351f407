import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/navigation';
import { useToast } from '@/components/toast';
import { navigateToTab } from '@/lib/navigation';

/** Opens the Library in place of a route whose output is not stored, and says why. */
export function MissingOutputRedirect(): ReactNode {
  const { t } = useTranslation('library');
  const showToast = useToast();
  useEffect(() => {
    showToast({ kind: 'info', message: t('detail.missing') });
    navigateToTab('/library');
  }, [showToast, t]);
  return <Screen />;
}
