import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Text, TextField } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { tw } from '@/lib/tw';

import { OverlayActions, OverlayBody } from './OverlayParts';
import { useOverlay } from './OverlayProvider';

interface ConfirmOptions {
  title: string;
  message?: string;
  /** Without it, the dialog only informs and has a single button. */
  confirmLabel?: string;
  isDestructive?: boolean;
  /** Text that the user must type before the confirm button is enabled. */
  requiredText?: string;
}

function ConfirmContent({
  message,
  confirmLabel,
  isDestructive = false,
  requiredText,
  onClose,
}: ConfirmOptions & { onClose(isConfirmed: boolean): void }): ReactNode {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  return (
    <>
      <OverlayBody>
        {requiredText && (
          <View style={tw`gap-2`}>
            <Text variant="label">{t('typeToConfirm', { requiredText })}</Text>
            <TextField
              label={t('typeToConfirm', { requiredText })}
              value={typedText}
              onChangeText={setTypedText}
              autoCapitalize="characters"
              autoCorrect={false}
              autoFocus
              style={tw`min-h-12 rounded-md border border-outline bg-surface px-4`}
            />
          </View>
        )}
        {message && <Text color={COLORS.secondary}>{message}</Text>}
      </OverlayBody>
      <OverlayActions>
        <Button
          label={confirmLabel ? t('cancel') : t('ok')}
          onPress={() => onClose(false)}
          style={tw`grow`}
        />
        {confirmLabel && (
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            disabled={requiredText !== undefined && typedText.trim() !== requiredText}
            onPress={() => onClose(true)}
            style={tw`grow`}
          />
        )}
      </OverlayActions>
    </>
  );
}

/** Returns a function that opens a dialog and resolves to true when the user confirms. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const openOverlay = useOverlay();
  return useCallback(
    async (options) => {
      const isConfirmed = await openOverlay<boolean>({
        kind: 'dialog',
        title: options.title,
        renderContent: (close) => <ConfirmContent {...options} onClose={close} />,
      });
      return isConfirmed === true;
    },
    [openOverlay]
  );
}
