import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/toast';
import type { CarouselThemeId } from '@/constants/carouselThemes';
import { FONT_ASSETS } from '@/constants/fonts';
import { renderCarouselDocument } from '@/lib/export';
import { createFileName } from '@/lib/files';
import { useServices } from '@/lib/services';
import { useExclusiveTask } from '@/lib/useExclusiveTask';

import { getOutputTitle } from './outputText';
import type { DisplayedOutput } from './types';

/** No method rejects: each reports its own failure in a toast. */
interface Publishing {
  /** Resolves to true when the clipboard holds `text`. */
  copyText(text: string): Promise<boolean>;
  copyHtml(html: string): Promise<boolean>;
  sendText(text: string): Promise<void>;
  shareTextFile(output: DisplayedOutput): Promise<void>;
  sharePdf(output: DisplayedOutput, themeId: CarouselThemeId): Promise<void>;
}

export function usePublishing(): Publishing {
  const { t } = useTranslation('output');
  const { clipboard, files, sharing } = useServices();
  const showToast = useToast();
  const runExclusiveTask = useExclusiveTask();

  async function reportCopy(clipboardWrite: Promise<void>): Promise<boolean> {
    try {
      await clipboardWrite;
    } catch {
      showToast({ kind: 'error', message: t('copyFailed') });
      return false;
    }
    showToast({ kind: 'success', message: t('copied') });
    return true;
  }

  function runShare(failureMessage: string, share: () => Promise<void>): Promise<void> {
    return runExclusiveTask(share).catch(() =>
      showToast({ kind: 'error', message: failureMessage })
    );
  }

  return {
    copyText: (text) => reportCopy(clipboard.writeText(text)),
    copyHtml: (html) => reportCopy(clipboard.writeHtml(html)),
    // Not exclusive: on iOS, `Share.share` never settles after a cancelled activity.
    sendText: (text) =>
      sharing
        .shareText(text)
        .catch(() => showToast({ kind: 'error', message: t('shareFailed') })),

    shareTextFile: ({ sections, body }) =>
      runShare(t('shareFailed'), async () => {
        const fileName = createFileName(getOutputTitle(sections), 'txt');
        await sharing.shareFile(await files.writeTemporaryText(fileName, body), 'text');
      }),

    sharePdf: ({ sections, authorName }, themeId) =>
      runShare(t('pdf.failed'), async () => {
        const fonts = {
          regularBase64: await files.readAssetBase64(FONT_ASSETS.Archivo_400Regular),
          boldBase64: await files.readAssetBase64(FONT_ASSETS.Archivo_700Bold),
        };
        const document = renderCarouselDocument({ sections, authorName, themeId, fonts });
        const fileName = createFileName(getOutputTitle(sections), 'pdf');
        await sharing.shareFile(await files.writeTemporaryPdf(fileName, document), 'pdf');
      }),
  };
}
