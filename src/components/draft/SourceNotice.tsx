import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import type { SourceAnalysis } from '@/engine';
import { tw } from '@/lib/tw';

/** States how the source was read. Renders nothing for plain English prose. */
export function SourceNotice({ analysis }: { analysis: SourceAnalysis }): ReactNode {
  const { t } = useTranslation('create');
  const { sourceKind, hasInferredBreaks, isEnglish, hasUsableSentence } = analysis;
  const message = [
    sourceKind !== 'prose' && t(`notice.sourceKind.${sourceKind}`),
    hasInferredBreaks && t('notice.inferredBreaks'),
    !isEnglish && t('notice.notEnglish'),
  ]
    .filter(Boolean)
    .join(' ');
  if (!message || !hasUsableSentence) return null;
  return (
    <View style={tw`flex-row items-center gap-1.5 px-1`}>
      <Sparkles size={14} color={COLORS.muted} />
      <Text variant="caption" color={COLORS.secondary} style={tw`flex-1`}>
        {message}
      </Text>
    </View>
  );
}
