import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/overlay';
import { useToast } from '@/components/toast';
import { useStores } from '@/stores';

/** Returns a function that confirms, deletes a saved output and resolves to true on success. */
export function useDeleteOutput(): (id: string) => Promise<boolean> {
  const { t } = useTranslation('library');
  const { library } = useStores();
  const confirm = useConfirm();
  const showToast = useToast();
  return useCallback(
    async (id) => {
      const isConfirmed = await confirm({
        title: t('delete.title'),
        message: t('delete.message'),
        confirmLabel: t('delete.action'),
        isDestructive: true,
      });
      if (!isConfirmed) return false;
      try {
        await library.getState().deleteOutput(id);
      } catch {
        showToast({ kind: 'error', message: t('delete.failed') });
        return false;
      }
      showToast({ kind: 'success', message: t('delete.done') });
      return true;
    },
    [confirm, library, showToast, t]
  );
}
