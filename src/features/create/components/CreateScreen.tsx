import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';

import { SourceNotice } from '@/components/draft';
import {
  ActionBar,
  FadingViewport,
  Screen,
  useTabBarClearance,
} from '@/components/navigation';
import { Button } from '@/components/ui';
import { isValidSource } from '@/engine';
import { tw } from '@/lib/tw';
import { useLayout } from '@/lib/useLayout';
import { getSourceAnalysis, useDraftStore } from '@/stores';

import { useSettledSource } from '../hooks/useSettledSource';
import { CreateHeader } from './CreateHeader';
import { DraftBanners } from './DraftBanners';
import { PreviewCard } from './PreviewCard';
import { RequestControls } from './RequestControls';
import { SourceCard } from './SourceCard';

const MAX_WIDTH = 1200;

export function CreateScreen(): ReactNode {
  const { t } = useTranslation('create');
  const { isWide } = useLayout();
  const tabBarClearance = useTabBarClearance();

  const isValid = useDraftStore((state) => isValidSource(state.content.sourceText));
  const settledSource = useSettledSource();
  const analysis = isValidSource(settledSource) ? getSourceAnalysis(settledSource) : null;

  function openResult(): void {
    Keyboard.dismiss();
    // Unlike `push`, `navigate` adds no second screen on a double tap.
    router.navigate('/result');
  }

  return (
    <Screen maxWidth={MAX_WIDTH}>
      <CreateHeader />
      <FadingViewport bottomFadeHeight={10}>
        <ScrollView
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            tw`grow px-4 pb-2.5 pt-1.5`,
            isWide ? tw`flex-row gap-4` : tw`gap-2`,
          ]}
        >
          <View style={[tw`gap-2`, isWide && tw`flex-1 overflow-hidden`]}>
            <DraftBanners />
            <SourceCard sentenceCount={analysis?.sentences.length ?? 0} />
            {analysis && <SourceNotice analysis={analysis} />}
            <RequestControls />
          </View>
          <View style={isWide ? tw`flex-1` : tw`grow`}>
            <PreviewCard sourceText={settledSource} />
          </View>
        </ScrollView>
      </FadingViewport>
      <ActionBar bottomPadding={tabBarClearance}>
        <Button
          variant="primary"
          label={t('generate')}
          disabled={!isValid || analysis?.hasUsableSentence === false}
          onPress={openResult}
        />
      </ActionBar>
    </Screen>
  );
}
