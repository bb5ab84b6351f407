import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useReplaceSource } from '@/components/draft';
import { FORMAT_ICONS } from '@/components/output';
import { Button, Text } from '@/components/ui';
import { applyOpacity, COLORS, FORMAT_COLORS } from '@/constants/theme';
import { isValidSource } from '@/engine';
import { tw } from '@/lib/tw';
import { getSourceAnalysis, useDraftOutput, useDraftStore } from '@/stores';

import { PreviewText } from './PreviewText';

const MIN_HEIGHT = 140;

function PreviewHint({
  message,
  children,
}: PropsWithChildren<{ message: string }>): ReactNode {
  const format = useDraftStore((state) => state.content.format);
  const Icon = FORMAT_ICONS[format];
  return (
    <View style={tw`grow items-center justify-center gap-3 px-4 py-3`}>
      <Icon size={30} color={FORMAT_COLORS[format]} />
      <Text variant="label" color={COLORS.secondary} style={tw`text-center`}>
        {message}
      </Text>
      {children}
    </View>
  );
}

function OutputPreview({ sourceText }: { sourceText: string }): ReactNode {
  const { t } = useTranslation('create');
  const output = useDraftOutput(sourceText, 0);
  // A stale edit would hide the effect of the user's latest change.
  const { sections } = output.isEditStale ? output.generatedResult : output;
  if (sections.length > 0)
    return <PreviewText variantKey={output.key} sections={sections} />;
  const { hasUsableSentence } = getSourceAnalysis(sourceText);
  return (
    <PreviewHint
      message={t(hasUsableSentence ? 'preview.allExcluded' : 'preview.noSentences')}
    />
  );
}

export function PreviewCard({ sourceText }: { sourceText: string }): ReactNode {
  const { t } = useTranslation('create');
  const { fontScale } = useWindowDimensions();
  const color = FORMAT_COLORS[useDraftStore((state) => state.content.format)];
  const { replaceSource } = useReplaceSource();
  return (
    <View
      style={[
        tw`grow overflow-hidden rounded-lg border bg-surface`,
        { minHeight: MIN_HEIGHT * fontScale, borderColor: applyOpacity(color, 0.25) },
      ]}
    >
      <LinearGradient
        colors={[applyOpacity(color, 0.19), applyOpacity(color, 0)]}
        start={{ x: 0.3, y: 0 }}
        end={{ x: 0.6, y: 0.8 }}
        style={tw`absolute inset-0`}
      />
      {isValidSource(sourceText) ? (
        <OutputPreview sourceText={sourceText} />
      ) : (
        <PreviewHint message={t('preview.tooShort')}>
          {sourceText === '' && (
            <Button
              size="small"
              label={t('example.action')}
              onPress={() => replaceSource({ sourceText: t('example.text') })}
            />
          )}
        </PreviewHint>
      )}
    </View>
  );
}
