import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useReplaceSource } from '@/components/draft';
import { Screen } from '@/components/navigation';
import { useToast } from '@/components/toast';
import { navigateToTab } from '@/lib/navigation';
import { useServices } from '@/lib/services';
import { useStores } from '@/stores';

/** The route that a share from another app opens. It hands the text to Create and closes. */
export function IncomingShareScreen(): ReactNode {
  const { t } = useTranslation('create');
  const { sharing } = useServices();
  const { draft } = useStores();
  const { replaceSource } = useReplaceSource();
  const showToast = useToast();

  async function importShare(): Promise<void> {
    const share = sharing.getIncomingShare();
    if (share.kind !== 'text') {
      showToast({ kind: 'warning', message: t(`incomingShare.${share.kind}`) });
    } else if (await replaceSource({ sourceText: share.text })) {
      // Until the draft is stored, the payload is the only durable copy of the text.
      if (!(await draft.getState().flush())) return;
    }
    sharing.clearIncomingShare();
  }

  const handleMount = useEffectEvent(() => {
    importShare().catch(() =>
      showToast({ kind: 'error', message: t('incomingShare.failed') })
    );
    navigateToTab('/');
  });
  useEffect(() => handleMount(), []);

  return <Screen />;
}
