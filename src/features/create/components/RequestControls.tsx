import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FORMAT_ICONS } from '@/components/output';
import { ChipRow, Option, SegmentedControl, Text } from '@/components/ui';
import { COLORS, FORMAT_COLORS } from '@/constants/theme';
import { FORMATS, OPERATIONS, TONES } from '@/engine';
import { tw } from '@/lib/tw';
import { useLayout } from '@/lib/useLayout';
import { useDraftStore } from '@/stores';

function FormatGrid(): ReactNode {
  const { t } = useTranslation(['common', 'create']);
  const { isCompact, isLargeText } = useLayout();
  const selectedFormat = useDraftStore((state) => state.content.format);
  const updateDraft = useDraftStore((state) => state.update);
  return (
    <View
      role="radiogroup"
      aria-label={t('create:formatGroup')}
      style={tw`-m-1 flex-row flex-wrap`}
    >
      {FORMATS.map((format) => (
        <View
          key={format}
          style={[tw`grow p-1`, isLargeText ? tw`min-w-1/2` : tw`min-w-[33.3%]`]}
        >
          <Option
            variant="chip"
            item={{
              value: format,
              label: t(`shortFormat.${format}`),
              icon: isCompact ? undefined : FORMAT_ICONS[format],
              iconColor: FORMAT_COLORS[format],
            }}
            isSelected={format === selectedFormat}
            onSelect={() => updateDraft({ format })}
            style={tw`min-h-10 px-1`}
          />
        </View>
      ))}
    </View>
  );
}

export const RequestControls = memo(function RequestControls(): ReactNode {
  const { t } = useTranslation(['common', 'create']);
  const operation = useDraftStore((state) => state.content.operation);
  const tone = useDraftStore((state) => state.content.tone);
  const updateDraft = useDraftStore((state) => state.update);
  return (
    <>
      <FormatGrid />
      <SegmentedControl
        label={t('create:operationGroup')}
        items={OPERATIONS.map((value) => ({ value, label: t(`operation.${value}`) }))}
        selectedValue={operation}
        onSelect={(value) => updateDraft({ operation: value })}
      />
      <ChipRow
        label={t('create:toneGroup')}
        items={TONES.map((value) => ({ value, label: t(`tone.${value}`) }))}
        selectedValue={tone}
        onSelect={(value) => updateDraft({ tone: value })}
      />
      <Text variant="caption" color={COLORS.muted} style={tw`px-1`}>
        {t(`create:operationDescription.${operation}`)}{' '}
        {t(`create:toneDescription.${tone}`)}
      </Text>
    </>
  );
});
