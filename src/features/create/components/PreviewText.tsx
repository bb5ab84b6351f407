import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  FadeIn,
  FadeOut,
  LayoutAnimationConfig,
} from 'react-native-reanimated';

import { describeOutputSize, describeSourceWordRatio } from '@/components/output';
import { EdgeFade, Text } from '@/components/ui';
import { COLORS, FORMAT_COLORS } from '@/constants/theme';
import type { Format, Section } from '@/engine';
import { tw } from '@/lib/tw';
import { useLayout } from '@/lib/useLayout';
import type { VariantKey } from '@/storage';

const CROSSFADE_MS = 180;
/** A phone's card clips the later sections, so they are not laid out. */
const PHONE_SECTION_COUNT = 5;

/** The part of the label that precedes a section's text in the preview. */
function getPreviewPrefix(format: Format, { label, labelOrigin }: Section): string {
  if (format === 'thread') return `${label} `;
  if (labelOrigin) return `${label}\n`;
  return label === 'Point' ? '• ' : '';
}

interface PreviewTextProps {
  variantKey: VariantKey;
  sections: Section[];
}

export function PreviewText({ variantKey: key, sections }: PreviewTextProps): ReactNode {
  const { t } = useTranslation('create');
  const { isWide } = useLayout();

  const visibleSections = isWide ? sections : sections.slice(0, PHONE_SECTION_COUNT);
  const color = FORMAT_COLORS[key.format];
  return (
    <View testID="preview" style={tw`grow pt-3.5`}>
      <View style={tw`flex-row flex-wrap justify-between gap-x-3 px-4`}>
        <Text variant="overline" color={color}>
          {t('preview.title')}
        </Text>
        <Text variant="caption" color={COLORS.secondary} style={tw`shrink`}>
          {describeOutputSize(key.format, sections, 'short')} ·{' '}
          {describeSourceWordRatio(sections)}
        </Text>
      </View>
      <View style={tw`mt-2 grow overflow-hidden`}>
        <LayoutAnimationConfig skipEntering skipExiting>
          <Animated.View
            key={`${key.format} ${key.operation} ${key.tone}`}
            entering={FadeIn.duration(CROSSFADE_MS)}
            exiting={FadeOut.duration(CROSSFADE_MS)}
            style={tw`absolute inset-x-0 top-0 gap-2.5 px-4`}
          >
            {visibleSections.map((section, index) => (
              <Text
                key={index}
                variant={index === 0 ? 'lead' : 'body'}
                color={index === 0 ? COLORS.primary : COLORS.secondary}
              >
                <Text variant={index === 0 ? 'lead' : 'body'} color={color}>
                  {getPreviewPrefix(key.format, section)}
                </Text>
                {section.text}
              </Text>
            ))}
          </Animated.View>
        </LayoutAnimationConfig>
        <EdgeFade edge="bottom" height={40} color={COLORS.surface} />
      </View>
    </View>
  );
}
