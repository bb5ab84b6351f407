import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateToTab } from '@/lib/navigation';

import { MessageScreen } from './MessageScreen';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation('shell');
  return (
    <MessageScreen
      icon={Compass}
      title={t('notFound.title')}
      message={t('notFound.message')}
      actionLabel={t('notFound.action')}
      onAction={() => navigateToTab('/')}
    />
  );
}
