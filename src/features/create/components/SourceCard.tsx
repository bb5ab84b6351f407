import { router } from 'expo-router';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Maximize from 'lucide-react-native/icons/maximize-2';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useReplaceSource } from '@/components/draft';
import { Button, IconButton } from '@/components/ui';
import { TYPOGRAPHY } from '@/constants/theme';
import { tw } from '@/lib/tw';
import { useLayout } from '@/lib/useLayout';
import { useDraftStore } from '@/stores';

import { CharacterCount } from './CharacterCount';
import { ImportButtons } from './ImportButtons';
import { SourceField } from './SourceField';

const VISIBLE_LINE_COUNT = 3;

export function SourceCard({ sentenceCount }: { sentenceCount: number }): ReactNode {
  const { t } = useTranslation('create');
  const { fontScale } = useWindowDimensions();
  const { isCompact, isWide } = useLayout();
  const isEmpty = useDraftStore((state) => state.content.sourceText === '');
  const { replaceSource } = useReplaceSource();
  const fieldHeight = VISIBLE_LINE_COUNT * TYPOGRAPHY.body.lineHeight * fontScale;

  return (
    <View
      style={[
        tw`gap-2.5 rounded-lg border border-border bg-surface px-4 pb-2.5 pt-3`,
        isWide && tw`grow`,
      ]}
    >
      <SourceField variant="body" style={[{ height: fieldHeight }, isWide && tw`grow`]} />
      <View style={tw`-ml-1 flex-row flex-wrap items-center gap-2`}>
        {isEmpty ? (
          <ImportButtons />
        ) : (
          <>
            {sentenceCount > 0 && (
              <Button
                size="small"
                icon={Highlighter}
                title={isCompact ? String(sentenceCount) : undefined}
                label={t('source.sentenceCount', { count: sentenceCount })}
                onPress={() => router.navigate('/sentences')}
                style={tw`px-2.5`}
              />
            )}
            <IconButton
              variant="small"
              icon={Maximize}
              label={t('source.expand')}
              onPress={() => router.navigate('/source')}
            />
            <IconButton
              variant="small"
              icon={X}
              label={t('source.clear')}
              onPress={() => replaceSource({ sourceText: '' })}
            />
          </>
        )}
        <CharacterCount />
      </View>
    </View>
  );
}
