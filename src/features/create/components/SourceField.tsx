import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { getLimitMessage, useReplaceSource } from '@/components/draft';
import { useToast } from '@/components/toast';
import { TextField, type TextAppearance } from '@/components/ui';
import { isFullReplacement, limitSourceText } from '@/engine';
import { useDraftStore, useStores } from '@/stores';

type SourceFieldProps = Pick<TextInputProps, 'style'> & Pick<TextAppearance, 'variant'>;

export function SourceField(props: SourceFieldProps): ReactNode {
  const { t } = useTranslation('create');
  const { draft } = useStores();
  const sourceText = useDraftStore((state) => state.content.sourceText);
  const { replaceSource } = useReplaceSource();
  const showToast = useToast();

  // The limit is applied here because `maxLength` would cut a paste with no event.
  function handleChangeText(text: string): void {
    const previousText = draft.getState().content.sourceText;
    if (isFullReplacement(previousText, text)) {
      void replaceSource({ sourceText: text });
      return;
    }
    const limitedSource = limitSourceText(previousText, text);
    draft.getState().update({ sourceText: limitedSource.text });
    const message = getLimitMessage(limitedSource);
    if (message) showToast({ kind: 'warning', message });
  }

  return (
    <TextField
      multiline
      label={t('source.label')}
      placeholder={t('source.placeholder')}
      value={sourceText}
      onChangeText={handleChangeText}
      {...props}
    />
  );
}
