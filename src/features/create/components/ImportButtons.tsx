import { ClipboardPasteButton } from 'expo-clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useReplaceSource } from '@/components/draft';
import { useToast } from '@/components/toast';
import { Button } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { pickTextFile } from '@/lib/files';
import { useServices } from '@/lib/services';
import { tw } from '@/lib/tw';
import { useExclusiveTask } from '@/lib/useExclusiveTask';

const MAX_FILE_BYTE_COUNT = 2 * 1024 * 1024;

export function ImportButtons(): ReactNode {
  const { t } = useTranslation('create');
  const { clipboard, files } = useServices();
  const { replaceSource } = useReplaceSource();
  const showToast = useToast();
  const runExclusiveTask = useExclusiveTask();

  async function importText(sourceText: string, emptyMessage: string): Promise<void> {
    if (sourceText.trim() === '') showToast({ kind: 'warning', message: emptyMessage });
    else await replaceSource({ sourceText });
  }

  async function pasteText(): Promise<void> {
    try {
      await importText(await clipboard.readText(), t('paste.empty'));
    } catch {
      showToast({ kind: 'error', message: t('paste.failed') });
    }
  }

  async function openFile(): Promise<void> {
    try {
      const file = await pickTextFile(files, MAX_FILE_BYTE_COUNT);
      if (file.status === 'picked') await importText(file.text, t('file.empty'));
      else if (file.status !== 'cancelled')
        showToast({ kind: 'error', message: t(`file.${file.status}`) });
    } catch {
      showToast({ kind: 'error', message: t('file.failed') });
    }
  }

  return (
    <>
      {clipboard.isPasteButtonRequired ? (
        <ClipboardPasteButton
          acceptedContentTypes={['plain-text']}
          cornerStyle="capsule"
          backgroundColor={COLORS.control}
          foregroundColor={COLORS.primary}
          onPress={(payload) =>
            importText(payload.type === 'text' ? payload.text : '', t('paste.empty'))
          }
          style={tw`h-9 w-25`}
        />
      ) : (
        <Button
          size="small"
          icon={ClipboardPaste}
          label={t('paste.action')}
          onPress={pasteText}
        />
      )}
      <Button
        size="small"
        icon={FileUp}
        label={t('file.action')}
        onPress={() => runExclusiveTask(openFile)}
      />
    </>
  );
}
