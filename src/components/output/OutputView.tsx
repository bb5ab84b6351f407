import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Control, Text } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { measureOutput, type Format } from '@/engine';
import { tw } from '@/lib/tw';

import { describeOutputSize, describeSourceWordRatio, isOverLimit } from './outputText';
import { UnderlineContext } from './SpanText';
import type { OutputViewProps } from './types';
import { BlogOutlineView } from './views/BlogOutlineView';
import { CarouselView } from './views/CarouselView';
import { NewsletterView } from './views/NewsletterView';
import { ProfessionalPostView } from './views/ProfessionalPostView';
import { ThreadView } from './views/ThreadView';
import { VideoScriptView } from './views/VideoScriptView';

const FORMAT_VIEWS: Record<Format, ComponentType<OutputViewProps>> = {
  video_script: VideoScriptView,
  pro_post: ProfessionalPostView,
  thread: ThreadView,
  carousel: CarouselView,
  newsletter: NewsletterView,
  blog_outline: BlogOutlineView,
};

/** The view for the output's format, below its size and its source word ratio. */
export function OutputView(props: OutputViewProps): ReactNode {
  const { t } = useTranslation('output');
  const [isUnderlined, setIsUnderlined] = useState(false);
  const { format, sections, copiedIndexes } = props.output;
  const FormatView = FORMAT_VIEWS[format];
  const isExceeded = isOverLimit(measureOutput(format, sections));
  const ratioText = describeSourceWordRatio(sections);
  const summary = [
    describeOutputSize(format, sections, 'full'),
    isExceeded && t('overLimit'),
    copiedIndexes.length > 0 && t('copiedCount', { count: copiedIndexes.length }),
  ];

  return (
    <View testID="output">
      <View style={tw`flex-row flex-wrap items-center justify-between gap-x-3`}>
        <Text
          variant="caption"
          color={isExceeded ? COLORS.error : COLORS.secondary}
          style={tw`shrink`}
        >
          {summary.filter(Boolean).join(' · ')}
        </Text>
        <Control
          role="switch"
          label={ratioText}
          accessibilityHint={t('underlineHint')}
          aria-checked={isUnderlined}
          hitSlop={6}
          onPress={() => setIsUnderlined(!isUnderlined)}
          style={tw`min-h-8 justify-center`}
        >
          <Text
            variant="caption"
            color={isUnderlined ? COLORS.primary : COLORS.secondary}
            style={{ textDecorationLine: 'underline', textDecorationStyle: 'dotted' }}
          >
            {ratioText}
          </Text>
        </Control>
      </View>
      {isUnderlined && (
        <Text variant="caption" color={COLORS.muted} style={tw`mb-3`}>
          {t('underlineLegend')}
        </Text>
      )}
      <UnderlineContext value={isUnderlined}>
        <FormatView {...props} />
      </UnderlineContext>
    </View>
  );
}
