import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WriteFailureBanner, type DraftScreenProps } from '@/components/draft';
import {
  ActionBar,
  CreateRedirect,
  DoneButton,
  ResetButton,
  Screen,
  StackHeader,
} from '@/components/navigation';
import { LimitCounter } from '@/components/output';
import { useConfirm } from '@/components/overlay';
import { ChipRow, EditorViewport, TextField } from '@/components/ui';
import { FORMAT_COLORS } from '@/constants/theme';
import {
  measureOutput,
  measureSection,
  renderBody,
  replaceSectionText,
  type EditedSection,
} from '@/engine';
import { parseIndexParam } from '@/lib/navigation';
import { tw } from '@/lib/tw';
import { useLayout } from '@/lib/useLayout';
import { useDraftOutput, useDraftStore } from '@/stores';

import { SectionToolbar } from './SectionToolbar';

/** Numbers the labels that repeat, as in "Point 2". A heading is named `headingName`. */
function getSectionNames(sections: EditedSection[], headingName: string): string[] {
  const names = sections.map(({ label, labelOrigin }) =>
    labelOrigin ? headingName : label
  );
  return names.map((name, index) => {
    const firstIndex = names.indexOf(name);
    return firstIndex === names.lastIndexOf(name)
      ? name
      : `${name} ${index - firstIndex + 1}`;
  });
}

/** Edits one section at a time. Every change is stored in the draft as it is made. */
export function SectionEditorScreen({
  sourceText,
  variantIndex,
}: DraftScreenProps): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const params = useLocalSearchParams<{ sectionIndex?: string }>();
  const confirm = useConfirm();
  const { isCompact } = useLayout();
  const updateRevision = useDraftStore((state) => state.updateRevision);
  const {
    key,
    generatedResult,
    editableSections: sections,
    isEditStale,
  } = useDraftOutput(sourceText, variantIndex);
  const [selectedIndex, setSelectedIndex] = useState(
    parseIndexParam(params.sectionIndex, sections.length)
  );
  const [caretOffset, setCaretOffset] = useState(0);
  if (sections.length === 0) return <CreateRedirect />;

  const { format } = key;
  const sectionIndex = Math.min(selectedIndex, sections.length - 1);
  const section = sections[sectionIndex];
  const baseSection =
    isEditStale || section.baseIndex === null
      ? undefined
      : generatedResult.sections[section.baseIndex];
  const isHeadingChanged =
    section.labelOrigin !== undefined && section.label !== baseSection?.label;
  const canRevert =
    baseSection !== undefined && (section.text !== baseSection.text || isHeadingChanged);

  function commitSections(editedSections: EditedSection[]): void {
    const isUnchanged = renderBody(format, editedSections) === generatedResult.body;
    updateRevision(key, {
      editedSections: isUnchanged ? null : editedSections,
      ...((isUnchanged || !isEditStale) && { baseBody: generatedResult.body }),
    });
  }

  function updateSection(changes: Partial<EditedSection>): void {
    commitSections(
      sections.map((other) => (other === section ? { ...section, ...changes } : other))
    );
  }

  function selectSection(index: number): void {
    if (index !== sectionIndex) setCaretOffset(0);
    setSelectedIndex(index);
  }

  async function revertSection(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('revertDialog.title'),
      message: t('revertDialog.message'),
      confirmLabel: t('revertDialog.confirm'),
      isDestructive: true,
    });
    // A structural label reflects the section's current position, so only a heading reverts.
    if (isConfirmed)
      updateSection({
        ...baseSection,
        ...(!isHeadingChanged && { label: section.label }),
      });
  }

  return (
    <Screen>
      <StackHeader
        title={isCompact ? t('shortTitle') : t(`title.${format}`)}
        leading={
          <ResetButton
            label={t('revert')}
            disabled={!canRevert}
            onPress={revertSection}
          />
        }
        trailing={<DoneButton />}
      />
      <EditorViewport>
        <ChipRow
          label={t('sectionGroup')}
          items={getSectionNames(sections, t('section')).map((label, value) => ({
            value,
            label,
          }))}
          selectedValue={sectionIndex}
          onSelect={selectSection}
        />
        {section.labelOrigin && (
          <TextField
            variant="lead"
            label={t('heading')}
            placeholder={t('heading')}
            value={section.label}
            onChangeText={(label) => updateSection({ label, labelOrigin: 'source' })}
            style={tw`min-h-11 border-b border-border`}
          />
        )}
        <TextField
          // A structural edit remounts the field, because iOS moves its caret with no event.
          key={`${sectionIndex}/${sections.length}`}
          multiline
          autoFocus
          label={t('text')}
          placeholder={t('placeholder')}
          value={section.text}
          onChangeText={(text) => updateSection(replaceSectionText(section, text))}
          onSelectionChange={({ nativeEvent }) =>
            setCaretOffset(nativeEvent.selection.start)
          }
          style={tw`flex-1 text-[18px] leading-[26px]`}
        />
      </EditorViewport>
      <ActionBar>
        <WriteFailureBanner storeName="draft" />
        <View style={tw`flex-row justify-end px-1`}>
          <LimitCounter
            measure={
              format === 'pro_post'
                ? measureOutput(format, sections)
                : measureSection(format, section)
            }
            ringColor={FORMAT_COLORS[format]}
          />
        </View>
        <SectionToolbar
          format={format}
          sections={sections}
          sectionIndex={sectionIndex}
          caretOffset={caretOffset}
          onChange={(nextSections, nextIndex) => {
            commitSections(nextSections);
            setCaretOffset(0);
            setSelectedIndex(nextIndex);
          }}
        />
      </ActionBar>
    </Screen>
  );
}
