import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/overlay';
import { useToast } from '@/components/toast';
import { limitSourceText, renderBody, type LimitedSource } from '@/engine';
import { i18n } from '@/lib/i18n';
import type { DraftContent } from '@/storage';
import { hasSource, useStores } from '@/stores';

type Replacement = Partial<DraftContent> & { sourceText: string };

interface SourceReplacer {
  /** Resolves to false when the user declines to discard their edits. */
  replaceSource(replacement: Replacement): Promise<boolean>;
  undoReplace(): Promise<void>;
}

/** Returns null when the source was within the limit. */
export function getLimitMessage({
  isTrimmed,
  isTimingRemoved,
}: LimitedSource): string | null {
  if (isTrimmed) return i18n.t('create:limit.trimmed');
  return isTimingRemoved ? i18n.t('create:limit.timingRemoved') : null;
}

/** Every replacement of the source goes through this hook, which guards edits and offers Undo. */
export function useReplaceSource(): SourceReplacer {
  const { t } = useTranslation('create');
  const { draft, library } = useStores();
  const confirm = useConfirm();
  const showToast = useToast();

  function countUnsavedEdits(): number {
    const savedBodies = new Set(library.getState().outputs.map(({ body }) => body));
    return draft
      .getState()
      .content.revisions.filter(
        ({ format, editedSections }) =>
          editedSections && !savedBodies.has(renderBody(format, editedSections))
      ).length;
  }

  function confirmDiscard(editCount: number): Promise<boolean> {
    return confirm({
      title: t('discardEdits.title'),
      message: t('discardEdits.message', { count: editCount }),
      confirmLabel: t('discardEdits.confirm'),
      isDestructive: true,
    });
  }

  async function undoReplace(): Promise<void> {
    const editCount = countUnsavedEdits();
    if (editCount > 0 && !(await confirmDiscard(editCount))) return;
    draft.getState().undoReplace();
  }

  async function replaceSource(replacement: Replacement): Promise<boolean> {
    const editCount = countUnsavedEdits();
    if (editCount > 0 && !(await confirmDiscard(editCount))) return false;

    const limitedSource = limitSourceText('', replacement.sourceText);
    const canUndo = hasSource(draft.getState().content);
    draft.getState().replace({ ...replacement, sourceText: limitedSource.text });

    const limitMessage = getLimitMessage(limitedSource);
    if (limitMessage || canUndo) {
      showToast({
        kind: limitMessage ? 'warning' : 'info',
        message:
          limitMessage ?? t(limitedSource.text ? 'sourceReplaced' : 'sourceCleared'),
        action: canUndo ? { label: t('undo'), onPress: undoReplace } : undefined,
      });
    }
    return true;
  }

  return { replaceSource, undoReplace };
}
