import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/toast';
import type { SavedOutput } from '@/storage';
import { useLibraryStore } from '@/stores';

/** Returns a function that records a copied section of a saved output. */
export function useMarkSavedSection(): (
  output: SavedOutput,
  sectionIndex: number
) => void {
  const { t } = useTranslation('library');
  const updateCopiedIndexes = useLibraryStore((state) => state.updateCopiedIndexes);
  const showToast = useToast();
  return ({ id, copiedIndexes }, sectionIndex) => {
    updateCopiedIndexes(id, [...new Set([...copiedIndexes, sectionIndex])]).catch(() =>
      showToast({ kind: 'warning', message: t('detail.markFailed') })
    );
  };
}
