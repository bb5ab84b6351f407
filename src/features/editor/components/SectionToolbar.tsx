import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Merge from 'lucide-react-native/icons/merge';
import Scissors from 'lucide-react-native/icons/scissors';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useConfirm } from '@/components/overlay';
import { Control, Text } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import {
  canSplitPost,
  deleteSection,
  isSectionReorderable,
  mergePostWithNext,
  splitPost,
  swapSections,
  type EditedSection,
  type Format,
} from '@/engine';
import { tw } from '@/lib/tw';
import { useLayout } from '@/lib/useLayout';

interface SectionToolbarProps {
  format: Format;
  sections: EditedSection[];
  sectionIndex: number;
  caretOffset: number;
  /** `sectionIndex` is the section to edit next. */
  onChange(sections: EditedSection[], sectionIndex: number): void;
}

/** Structural edits. Renders nothing for a fixed part of the format. */
export function SectionToolbar({
  format,
  sections,
  sectionIndex: index,
  caretOffset,
  onChange,
}: SectionToolbarProps): ReactNode {
  const { t } = useTranslation('editor');
  const { isCompact } = useLayout();
  const confirm = useConfirm();
  if (!isSectionReorderable(format, sections[index])) return null;

  const canMoveUp = isSectionReorderable(format, sections[index - 1]);
  const canMoveDown = isSectionReorderable(format, sections[index + 1]);

  function moveSection(targetIndex: number): void {
    onChange(swapSections(format, sections, index, targetIndex), targetIndex);
  }

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deleteDialog.title'),
      message: t('deleteDialog.message'),
      confirmLabel: t('tool.delete.title'),
      isDestructive: true,
    });
    if (isConfirmed)
      onChange(deleteSection(format, sections, index), canMoveDown ? index : index - 1);
  }

  const postTools = [
    {
      name: 'split',
      Icon: Scissors,
      isEnabled: canSplitPost(sections[index], caretOffset),
      onPress: () => onChange(splitPost(sections, index, caretOffset), index + 1),
    },
    {
      name: 'merge',
      Icon: Merge,
      isEnabled: canMoveDown,
      onPress: () => onChange(mergePostWithNext(sections, index), index),
    },
  ] as const;
  const sectionTools = [
    {
      name: 'moveUp',
      Icon: ArrowUp,
      isEnabled: canMoveUp,
      onPress: () => moveSection(index - 1),
    },
    {
      name: 'moveDown',
      Icon: ArrowDown,
      isEnabled: canMoveDown,
      onPress: () => moveSection(index + 1),
    },
    {
      name: 'delete',
      Icon: Trash,
      isEnabled: canMoveUp || canMoveDown,
      onPress: confirmDelete,
    },
  ] as const;
  const tools = format === 'thread' ? [...postTools, ...sectionTools] : sectionTools;

  return (
    <View role="toolbar" style={tw`flex-row rounded-xl bg-raised px-1`}>
      {tools.map(({ name, Icon, isEnabled, onPress }) => {
        const color = name === 'delete' ? COLORS.error : COLORS.primary;
        return (
          <Control
            key={name}
            label={t(`tool.${name}.label`)}
            disabled={!isEnabled}
            onPress={onPress}
            style={[
              tw`min-h-12 flex-1 items-center justify-center gap-0.5 py-2`,
              !isEnabled && tw`opacity-40`,
            ]}
          >
            <Icon size={18} color={color} />
            {!isCompact && (
              <Text variant="caption" color={color}>
                {t(`tool.${name}.title`)}
              </Text>
            )}
          </Control>
        );
      })}
    </View>
  );
}
