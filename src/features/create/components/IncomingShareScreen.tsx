import { router } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useReplaceSource } from '@/components/draft';
import { Screen } from '@/components/navigation';
import { useToast } from '@/components/toast';

import { useServices } from '@/lib/services';
import { useLibraryStore, useStores } from '@/stores';

/** The route that a share from another app opens. It hands the text to Create and closes. */
export function IncomingShareScreen(): ReactNode {
  const { t } = useTranslation('create');
  const { sharing } = useServices();
  const { draft } = useStores();
  // The library tells `replaceSource` whether the draft's edits have been saved.
  const isLibraryLoading = useLibraryStore((state) => state.status === 'loading');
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

  const handleShare = useEffectEvent(() => {
    importShare().catch(() =>
      showToast({ kind: 'error', message: t('incomingShare.failed') })
    );
    router.dismissTo('/');
  });
  useEffect(() => {
    if (!isLibraryLoading) handleShare();
  }, [isLibraryLoading]);

  return <Screen />;
}
