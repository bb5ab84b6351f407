import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/overlay';
import { useToast } from '@/components/toast';
import { FORMATS, type Format } from '@/engine';
import { navigateToTab } from '@/lib/navigation';
import { useServices } from '@/lib/services';
import { useExclusiveTask } from '@/lib/useExclusiveTask';
import { MAX_OUTPUT_COUNT, type InsertStatus, type SavedOutput } from '@/storage';
import {
  applyRevision,
  findRevision,
  generateVariant,
  selectOutputCount,
  useStores,
  type DraftOutput,
} from '@/stores';

interface OutputSaver {
  saveOutput(output: DraftOutput): Promise<void>;
  /** Saves the given variant of each format, with its edits, in one transaction. */
  saveAllFormats(variantIndexByFormat: Partial<Record<Format, number>>): Promise<void>;
}

export function useSaveOutputs(): OutputSaver {
  const { t } = useTranslation('result');
  const { createId, device } = useServices();
  const { draft, library, settings } = useStores();
  const confirm = useConfirm();
  const showToast = useToast();
  const runExclusiveTask = useExclusiveTask();

  function createSavedOutput({
    key,
    body,
    sections,
    copiedIndexes,
  }: DraftOutput): SavedOutput {
    const { sourceText, sentenceRules } = draft.getState().content;
    const signOffName = settings.getState().settings.signOffName.trim();
    return {
      ...key,
      id: createId(),
      sourceText,
      sentenceRules,
      body,
      sections,
      copiedIndexes,
      signOffUsed: key.format === 'newsletter' && signOffName ? signOffName : null,
      createdAt: new Date().toISOString(),
    };
  }

  function getDraftOutput(format: Format, variantIndex: number): DraftOutput {
    const { sourceText, sentenceRules, operation, tone, revisions } =
      draft.getState().content;
    const key = { format, operation, tone, variantIndex };
    const result = generateVariant(
      sourceText,
      sentenceRules,
      key,
      settings.getState().settings
    );
    return applyRevision(key, result, findRevision(revisions, key));
  }

  async function showCapacityDialog(): Promise<void> {
    const count = selectOutputCount(library.getState());
    const isPartlyFree =
      library.getState().status === 'ready' && count < MAX_OUTPUT_COUNT;
    device.triggerHaptic('warning');
    const shouldOpenLibrary = await confirm({
      title: t(isPartlyFree ? 'capacity.insufficient' : 'capacity.full', {
        count,
        limit: MAX_OUTPUT_COUNT,
      }),
      confirmLabel: t('capacity.openLibrary'),
    });
    if (shouldOpenLibrary) navigateToTab('/library');
  }

  function runInsert(
    insert: () => Promise<InsertStatus>,
    savedMessage: string
  ): Promise<void> {
    return runExclusiveTask(async () => {
      const status = await insert();
      if (status === 'saved') showToast({ kind: 'success', message: savedMessage });
      if (status === 'duplicate')
        showToast({ kind: 'info', message: t('save.duplicate') });
      if (status === 'capacity_exceeded') await showCapacityDialog();
    }).catch(() => showToast({ kind: 'error', message: t('save.failed') }));
  }

  return {
    saveOutput: (output) =>
      runInsert(
        () => library.getState().insertOutput(createSavedOutput(output)),
        t('save.done')
      ),
    saveAllFormats: (variantIndexByFormat) =>
      runInsert(() => {
        const outputs = FORMATS.map((format) =>
          getDraftOutput(format, variantIndexByFormat[format] ?? 0)
        );
        return library.getState().insertOutputs(outputs.map(createSavedOutput));
      }, t('save.allDone')),
  };
}
