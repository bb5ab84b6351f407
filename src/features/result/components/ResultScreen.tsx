import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Layers from 'lucide-react-native/icons/layers';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { DraftScreenProps } from '@/components/draft';
import { ActionBar, FadingViewport, Screen, StackHeader } from '@/components/navigation';
import {
  describeVariant,
  OutputButtons,
  OutputView,
  useMarkSavedSection,
  type DisplayedOutput,
} from '@/components/output';
import { useMenu } from '@/components/overlay';
import { EmptyState, IconButton } from '@/components/ui';
import type { Format } from '@/engine';
import { tw } from '@/lib/tw';
import { isDuplicateOutput } from '@/storage';
import {
  useDraftOutput,
  useDraftStore,
  useLibraryStore,
  useSettingsStore,
} from '@/stores';

import { useSaveOutputs } from '../hooks/useSaveOutputs';
import { FormatSwitcher } from './FormatSwitcher';
import { ResultBanners } from './ResultBanners';
import { VariantStepper } from './VariantStepper';

export function ResultScreen({
  sourceText,
  variantIndex: initialVariantIndex,
}: DraftScreenProps): ReactNode {
  const { t } = useTranslation(['result', 'common']);
  const format = useDraftStore((state) => state.content.format);
  const markSectionCopied = useDraftStore((state) => state.markSectionCopied);
  const authorName = useSettingsStore((state) => state.settings.signOffName.trim());
  const [variantIndexByFormat, setVariantIndexByFormat] = useState<
    Partial<Record<Format, number>>
  >({
    [format]: initialVariantIndex,
  });
  const variantIndex = variantIndexByFormat[format] ?? 0;
  const output = useDraftOutput(sourceText, variantIndex);
  const { key, sections, body, copiedIndexes } = output;
  const displayedOutput: DisplayedOutput = {
    format,
    sections,
    body,
    authorName,
    copiedIndexes,
  };
  const savedOutput = useLibraryStore((state) =>
    state.outputs.find((candidate) =>
      isDuplicateOutput(candidate, { ...key, sourceText, body })
    )
  );
  const { saveOutput, saveAllFormats } = useSaveOutputs();
  const showMenu = useMenu();
  const markSavedSection = useMarkSavedSection();

  const scrollViewRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [key]);

  function handleSectionCopied(sectionIndex: number): void {
    markSectionCopied(key, sections[sectionIndex].text);
    if (savedOutput) markSavedSection(savedOutput, sectionIndex);
  }

  function openSentences(): void {
    router.navigate({ pathname: '/sentences', params: { variantIndex } });
  }

  function openMenu(): void {
    void showMenu(t('menu.title'), [
      {
        icon: Highlighter,
        label: t('menu.sentences'),
        detail: t('menu.sentencesDetail'),
        onPress: openSentences,
      },
      {
        icon: Layers,
        label: t('menu.saveAll'),
        detail: t('menu.saveAllDetail'),
        isDisabled: output.generatedResult.sections.length === 0,
        onPress: () => saveAllFormats(variantIndexByFormat),
      },
    ]);
  }

  return (
    <Screen>
      <StackHeader
        title={t(`common:format.${format}`)}
        subtitle={describeVariant(key)}
        trailing={
          <IconButton
            variant="raised"
            icon={Ellipsis}
            label={t('menu.title')}
            onPress={openMenu}
          />
        }
      />
      <View style={tw`px-4 pt-2`}>
        <FormatSwitcher />
      </View>
      <FadingViewport bottomFadeHeight={24}>
        <ScrollView
          ref={scrollViewRef}
          contentContainerStyle={tw`grow gap-1.5 px-4 pb-6 pt-2`}
        >
          <ResultBanners
            sourceText={sourceText}
            output={output}
            onOpenSentences={openSentences}
          />
          {sections.length > 0 ? (
            <OutputView
              output={displayedOutput}
              onSectionCopied={handleSectionCopied}
              onEditSection={(sectionIndex) =>
                router.navigate({
                  pathname: '/edit',
                  params: { variantIndex, sectionIndex },
                })
              }
              onRehearse={() =>
                router.navigate({ pathname: '/rehearse', params: { variantIndex } })
              }
            />
          ) : (
            <EmptyState
              icon={EyeOff}
              title={t('empty.title')}
              message={t('empty.message')}
              actionLabel={t('menu.sentences')}
              onAction={openSentences}
            />
          )}
        </ScrollView>
      </FadingViewport>
      {sections.length > 0 && (
        <ActionBar>
          <VariantStepper
            variantIndex={variantIndex}
            onChange={(index) =>
              setVariantIndexByFormat({ ...variantIndexByFormat, [format]: index })
            }
          />
          <OutputButtons
            output={displayedOutput}
            middleAction={{
              icon: savedOutput ? BookmarkCheck : Bookmark,
              label: t(savedOutput ? 'save.savedAction' : 'save.action'),
              onPress: () => saveOutput(output),
            }}
          />
        </ActionBar>
      )}
    </Screen>
  );
}
