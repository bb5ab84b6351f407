import Hash from 'lucide-react-native/icons/hash';
import Type from 'lucide-react-native/icons/type';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui';
import type { Section } from '@/engine';
import { renderHtml, renderMarkdown, type DocumentFormat } from '@/lib/export';
import { tw } from '@/lib/tw';

import { usePublishing } from '../usePublishing';

interface FormattedCopyButtonsProps {
  format: DocumentFormat;
  sections: Section[];
}

export function FormattedCopyButtons({
  format,
  sections,
}: FormattedCopyButtonsProps): ReactNode {
  const { t } = useTranslation('output');
  const { copyHtml, copyText } = usePublishing();
  return (
    <View style={tw`flex-row flex-wrap gap-2.5`}>
      <Button
        size="small"
        icon={Type}
        label={t('copyFormatted')}
        onPress={() => copyHtml(renderHtml(format, sections))}
        style={tw`grow`}
      />
      <Button
        size="small"
        icon={Hash}
        label={t('copyMarkdown')}
        onPress={() => copyText(renderMarkdown(format, sections))}
        style={tw`grow`}
      />
    </View>
  );
}
