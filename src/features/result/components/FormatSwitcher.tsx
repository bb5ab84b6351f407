import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FORMAT_ICONS } from '@/components/output';
import { SegmentedControl } from '@/components/ui';
import { FORMAT_COLORS } from '@/constants/theme';
import { FORMATS } from '@/engine';
import { useDraftStore } from '@/stores';

export function FormatSwitcher(): ReactNode {
  const { t } = useTranslation(['common', 'create']);
  const selectedFormat = useDraftStore((state) => state.content.format);
  const updateDraft = useDraftStore((state) => state.update);
  return (
    <SegmentedControl
      label={t('create:formatGroup')}
      items={FORMATS.map((format) => ({
        value: format,
        label: t(`format.${format}`),
        title: null,
        icon: FORMAT_ICONS[format],
        iconColor: FORMAT_COLORS[format],
      }))}
      selectedValue={selectedFormat}
      onSelect={(format) => updateDraft({ format })}
    />
  );
}
