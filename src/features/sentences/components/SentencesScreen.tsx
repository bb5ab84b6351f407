import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import {
  SourceNotice,
  WriteFailureBanner,
  type DraftScreenProps,
} from '@/components/draft';
import {
  DoneButton,
  FadingViewport,
  ResetButton,
  Screen,
  StackHeader,
  useBottomMargin,
} from '@/components/navigation';
import { useConfirm } from '@/components/overlay';
import { Text } from '@/components/ui';
import { COLORS, FORMAT_COLORS } from '@/constants/theme';
import { getSentenceReferences, isSameSentence, setSentenceRule } from '@/engine';
import { tw } from '@/lib/tw';
import { getSourceAnalysis, useDraftOutput, useDraftStore } from '@/stores';

import { SentenceRow } from './SentenceRow';

export function SentencesScreen({
  sourceText,
  variantIndex,
}: DraftScreenProps): ReactNode {
  const { t } = useTranslation('sentences');
  const rules = useDraftStore((state) => state.content.sentenceRules);
  const updateDraft = useDraftStore((state) => state.update);
  const { key, generatedResult } = useDraftOutput(sourceText, variantIndex);
  const analysis = getSourceAnalysis(sourceText);
  const references = useMemo(() => getSentenceReferences(analysis.sentences), [analysis]);
  const [expandedIndex, setExpandedIndex] = useState<number | null>(null);
  const bottomMargin = useBottomMargin();
  const confirm = useConfirm();

  async function resetRules(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('resetDialog.title'),
      message: t('resetDialog.message'),
      confirmLabel: t('reset'),
      isDestructive: true,
    });
    if (isConfirmed) updateDraft({ sentenceRules: [] });
  }

  return (
    <Screen>
      <StackHeader
        title={t('title')}
        leading={
          <ResetButton
            label={t('reset')}
            disabled={rules.length === 0}
            onPress={resetRules}
          />
        }
        trailing={<DoneButton />}
      />
      <FadingViewport>
        <FlatList
          data={references}
          keyExtractor={(_, index) => String(index)}
          initialNumToRender={20}
          contentContainerStyle={[
            tw`gap-2 px-4 pt-2`,
            { paddingBottom: bottomMargin + 12 },
          ]}
          ListHeaderComponent={
            <View style={tw`gap-2 pb-1`}>
              <WriteFailureBanner storeName="draft" />
              <Text
                variant="label"
                weight="regular"
                color={COLORS.secondary}
                style={tw`px-1`}
              >
                {t('instructions')}
              </Text>
              <SourceNotice analysis={analysis} />
            </View>
          }
          renderItem={({ item: reference, index }) => (
            <SentenceRow
              text={reference.text}
              ruleKind={
                rules.find((rule) => isSameSentence(rule, reference))?.kind ?? null
              }
              accentColor={FORMAT_COLORS[key.format]}
              isUnmet={generatedResult.unmetOverrideIndexes.includes(index)}
              isExpanded={index === expandedIndex}
              onPress={() => setExpandedIndex(index === expandedIndex ? null : index)}
              onChangeRule={(kind) => {
                updateDraft({ sentenceRules: setSentenceRule(rules, reference, kind) });
                setExpandedIndex(null);
              }}
            />
          )}
        />
      </FadingViewport>
    </Screen>
  );
}
