import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { tw } from '@/lib/tw';

import { getPublishableText } from './outputText';
import type { OutputViewProps } from './types';
import { usePublishing } from './usePublishing';

interface SectionActionsProps extends OutputViewProps {
  sectionIndex: number;
  /** Completes the accessible names, as in "Copy post 2". */
  sectionName: string;
  /** Defaults to true. */
  canCopy?: boolean;
  /** Adds a button that sends this text to another app. */
  sendableText?: string;
}

export function SectionActions({
  output,
  sectionIndex,
  sectionName,
  canCopy = true,
  sendableText,
  onSectionCopied,
  onEditSection,
}: SectionActionsProps): ReactNode {
  const { t } = useTranslation('output');
  const { copyText, sendText } = usePublishing();
  const isCopied = output.copiedIndexes.includes(sectionIndex);

  async function copySection(): Promise<void> {
    const text = getPublishableText(output.format, output.sections[sectionIndex]);
    if (await copyText(text)) onSectionCopied(sectionIndex);
  }

  return (
    <View style={tw`-my-2.5 -mr-3 ml-auto flex-row`}>
      {onEditSection && (
        <IconButton
          icon={Pencil}
          label={t('editSection', { sectionName })}
          onPress={() => onEditSection(sectionIndex)}
        />
      )}
      {sendableText !== undefined && (
        <IconButton
          icon={Send}
          label={t('sendSection', { sectionName })}
          onPress={() => sendText(sendableText)}
        />
      )}
      {canCopy && (
        <IconButton
          icon={isCopied ? Check : Copy}
          color={isCopied ? COLORS.success : undefined}
          label={t('copySection', { sectionName })}
          aria-valuetext={isCopied ? t('copied') : undefined}
          onPress={copySection}
        />
      )}
    </View>
  );
}
