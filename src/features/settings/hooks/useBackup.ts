import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/overlay';
import { useToast } from '@/components/toast';
import { formatDate } from '@/lib/dates';
import { createFileName, pickTextFile } from '@/lib/files';
import { useServices } from '@/lib/services';
import { useExclusiveTask } from '@/lib/useExclusiveTask';
import {
  MAX_BACKUP_BYTE_COUNT,
  MAX_OUTPUT_COUNT,
  parseBackup,
  selectNewOutputs,
  serializeBackup,
  type SavedOutput,
  type Settings,
} from '@/storage';
import { selectOutputCount, useStores } from '@/stores';

interface BackupActions {
  exportBackup(): Promise<void>;
  restoreBackup(): Promise<void>;
}

/** The backup's values for the settings that are empty, because a restore never overwrites. */
function selectNewSettings(current: Settings, restored: Settings): Partial<Settings> {
  const names = Object.keys(current) as (keyof Settings)[];
  return Object.fromEntries(
    names
      .filter((name) => !current[name] && restored[name])
      .map((name) => [name, restored[name]])
  );
}

/** Both actions require a loaded library. */
export function useBackup(): BackupActions {
  const { t } = useTranslation('settings');
  const { files, sharing } = useServices();
  const { library, settings } = useStores();
  const confirm = useConfirm();
  const showToast = useToast();
  const runExclusiveTask = useExclusiveTask();

  async function shareBackupFile(): Promise<void> {
    const exportedAt = new Date().toISOString();
    const backup = {
      outputs: library.getState().outputs,
      settings: settings.getState().settings,
    };
    const fileName = createFileName(
      t('export.fileName', { date: formatDate(exportedAt) }),
      'json'
    );
    const uri = await files.writeTemporaryText(
      fileName,
      serializeBackup(backup, exportedAt)
    );
    await sharing.shareFile(uri, 'json');
  }

  async function showRestoreError(cause: string): Promise<void> {
    await confirm({
      title: t('restore.errorTitle'),
      message: `${cause} ${t('restore.unchanged')}`,
    });
  }

  async function mergeBackup(backup: {
    outputs: SavedOutput[];
    settings: Settings;
  }): Promise<void> {
    const { outputs, unreadableIds } = library.getState();
    const newOutputs = selectNewOutputs(outputs, backup.outputs, unreadableIds);
    const newSettings = selectNewSettings(settings.getState().settings, backup.settings);
    const newSettingNames = Object.keys(newSettings) as (keyof Settings)[];
    const skippedCount = backup.outputs.length - newOutputs.length;
    const freeCount = MAX_OUTPUT_COUNT - selectOutputCount(library.getState());
    const capacityCause = t('restore.capacity', {
      count: newOutputs.length,
      freeCount,
      limit: MAX_OUTPUT_COUNT,
    });

    if (newOutputs.length > freeCount) return showRestoreError(capacityCause);
    if (newOutputs.length === 0 && newSettingNames.length === 0) {
      await confirm({
        title: t('restore.nothingNewTitle'),
        message: t('restore.nothingNew'),
      });
      return;
    }
    const summary = [
      newOutputs.length > 0 && t('restore.adds', { count: newOutputs.length }),
      skippedCount > 0 && t('restore.skips', { count: skippedCount }),
      ...newSettingNames.map((name) => t(`restore.sets.${name}`)),
      t('restore.neverOverwrites'),
    ];
    const isConfirmed = await confirm({
      title: t('restore.confirmTitle'),
      message: summary.filter(Boolean).join(' '),
      confirmLabel: t('restore.confirm'),
    });
    if (!isConfirmed) return;

    if (newOutputs.length > 0) {
      const status = await library.getState().insertOutputs(newOutputs);
      if (status === 'capacity_exceeded') return showRestoreError(capacityCause);
    }
    settings.getState().update(newSettings);
    showToast({ kind: 'success', message: t('restore.done') });
  }

  async function restoreFromFile(): Promise<void> {
    const file = await pickTextFile(files, MAX_BACKUP_BYTE_COUNT);
    if (file.status === 'cancelled') return;
    const result = file.status === 'picked' ? parseBackup(file.text) : file;
    if (result.status === 'parsed') await mergeBackup(result.backup);
    else if (result.status !== 'cancelled')
      await showRestoreError(t(`restore.cause.${result.status}`));
  }

  return {
    exportBackup: () =>
      runExclusiveTask(shareBackupFile).catch(() =>
        showToast({ kind: 'error', message: t('export.failed') })
      ),
    restoreBackup: () =>
      runExclusiveTask(restoreFromFile).catch(() =>
        showRestoreError(t('restore.cause.failed'))
      ),
  };
}
