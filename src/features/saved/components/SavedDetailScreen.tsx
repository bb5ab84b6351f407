import { router } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat-2';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useReplaceSource } from '@/components/draft';
import { ActionBar, FadingViewport, Screen, StackHeader } from '@/components/navigation';
import {
  describeVariant,
  OutputButtons,
  OutputView,
  useDeleteOutput,
  useMarkSavedSection,
  type DisplayedOutput,
} from '@/components/output';

import { IconButton, Text } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { formatDate } from '@/lib/dates';
import { navigateToTab } from '@/lib/navigation';
import { tw } from '@/lib/tw';
import { useExclusiveTask } from '@/lib/useExclusiveTask';
import type { SavedOutput } from '@/storage';
import { useSettingsStore } from '@/stores';

export function SavedDetailScreen({ output }: { output: SavedOutput }): ReactNode {
  const { t } = useTranslation(['library', 'common']);
  const { id, format, operation, tone, sourceText, sentenceRules } = output;
  const authorName = useSettingsStore((state) => state.settings.signOffName.trim());
  const markSavedSection = useMarkSavedSection();
  const { replaceSource } = useReplaceSource();
  const deleteOutput = useDeleteOutput();

  const runExclusiveTask = useExclusiveTask();
  const displayedOutput: DisplayedOutput = { ...output, authorName };

  async function remixOutput(): Promise<void> {
    const isReplaced = await replaceSource({
      sourceText,
      format,
      operation,
      tone,
      sentenceRules,
      remixOfId: id,
    });
    if (isReplaced) navigateToTab('/');
  }

  async function handleDelete(): Promise<void> {
    if (await deleteOutput(id)) navigateToTab('/library');
  }

  return (
    <Screen>
      <StackHeader
        title={t(`common:format.${format}`)}
        subtitle={describeVariant(output)}
        trailing={
          <IconButton
            variant="raised"
            icon={Trash}
            color={COLORS.error}
            label={t('delete.action')}
            onPress={handleDelete}
          />
        }
      />
      <FadingViewport bottomFadeHeight={24}>
        <ScrollView contentContainerStyle={tw`gap-4 px-4 pb-6 pt-2`}>
          <OutputView
            output={displayedOutput}
            onSectionCopied={(index) => markSavedSection(output, index)}
            onRehearse={() =>
              router.navigate({ pathname: '/rehearse/[id]', params: { id } })
            }
          />
          <View style={tw`gap-2 rounded-lg bg-surface p-4`}>
            <View style={tw`flex-row flex-wrap justify-between gap-x-3`}>
              <Text variant="overline" color={COLORS.muted}>
                {t('detail.source')}
              </Text>
              <Text variant="caption" color={COLORS.muted}>
                {t('detail.savedOn', { date: formatDate(output.createdAt) })}
              </Text>
            </View>
            <Text
              variant="label"
              weight="regular"
              color={COLORS.secondary}
              numberOfLines={3}
            >
              {sourceText.replace(/\s+/g, ' ')}
            </Text>
          </View>
        </ScrollView>
      </FadingViewport>
      <ActionBar>
        <OutputButtons
          output={displayedOutput}
          middleAction={{
            icon: Repeat,
            label: t('detail.remix'),
            onPress: () => runExclusiveTask(remixOutput),
          }}
        />
      </ActionBar>
    </Screen>
  );
}
