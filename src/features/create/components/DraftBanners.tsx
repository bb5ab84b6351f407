import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useReplaceSource, WriteFailureBanner } from '@/components/draft';
import { Banner } from '@/components/ui';
import type { Revision } from '@/storage';
import { useDraftStore } from '@/stores';

export function DraftBanners(): ReactNode {
  const { t } = useTranslation(['create', 'common']);
  const isRemixing = useDraftStore((state) => state.content.remixOfId !== null);
  const latestRevision = useDraftStore((state) => state.content.revisions.at(-1));
  const updateDraft = useDraftStore((state) => state.update);
  const { replaceSource } = useReplaceSource();

  function openRevision({ format, operation, tone, variantIndex }: Revision): void {
    updateDraft({ format, operation, tone });
    router.navigate({ pathname: '/result', params: { variantIndex } });
  }

  return (
    <>
      <WriteFailureBanner storeName="draft" />
      {isRemixing && (
        <Banner
          icon={Repeat}
          message={t('remix.title')}
          action={{
            label: t('remix.clear'),
            onPress: () => replaceSource({ sourceText: '' }),
          }}
        />
      )}
      {latestRevision && (
        <Banner
          icon={Pencil}
          message={t('resume.message', {
            format: t(`common:shortFormat.${latestRevision.format}`),
            number: latestRevision.variantIndex + 1,
          })}
          action={{
            label: t('resume.action'),
            onPress: () => openRevision(latestRevision),
          }}
        />
      )}
    </>
  );
}
