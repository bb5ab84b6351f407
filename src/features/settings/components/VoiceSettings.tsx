import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Signature from 'lucide-react-native/icons/signature';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OverlayActions, OverlayBody, useOverlay } from '@/components/overlay';
import { Button, ListRow, Text, TextField } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { tw } from '@/lib/tw';
import { MAX_CALL_TO_ACTION_LENGTH, MAX_SIGN_OFF_LENGTH, type Settings } from '@/storage';
import { useSettingsStore } from '@/stores';

import { SettingsGroup } from './SettingsGroup';

const TEXT_SETTINGS = {
  signOffName: { icon: Signature, maxLength: MAX_SIGN_OFF_LENGTH, isMultiline: false },
  callToAction: {
    icon: Megaphone,
    maxLength: MAX_CALL_TO_ACTION_LENGTH,
    isMultiline: true,
  },
};

/** Stores each change as it is typed, so that dismissing the sheet loses nothing. */
function TextSettingForm({
  name,
  onDone,
}: {
  name: keyof Settings;
  onDone(): void;
}): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const value = useSettingsStore((state) => state.settings[name]);
  const updateSettings = useSettingsStore((state) => state.update);
  const { maxLength, isMultiline } = TEXT_SETTINGS[name];
  return (
    <>
      <OverlayBody>
        <TextField
          autoFocus
          label={t(`${name}.label`)}
          placeholder={t(`${name}.placeholder`)}
          value={value}
          maxLength={maxLength}
          multiline={isMultiline}
          autoCapitalize={isMultiline ? 'sentences' : 'words'}
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          onSubmitEditing={onDone}
          onChangeText={(text) => updateSettings({ [name]: text })}
          style={[
            tw`rounded-md border border-outline bg-surface px-4 py-3`,
            isMultiline ? tw`min-h-24` : tw`min-h-12`,
          ]}
        />
        <View style={tw`flex-row gap-3 px-1`}>
          <Text variant="caption" color={COLORS.secondary} style={tw`flex-1`}>
            {t(`${name}.description`)}
          </Text>
          <Text variant="caption" color={COLORS.muted} isTabular>
            {value.length} / {maxLength}
          </Text>
        </View>
      </OverlayBody>
      <OverlayActions>
        <Button
          variant="primary"
          label={t('common:done')}
          onPress={onDone}
          style={tw`grow`}
        />
      </OverlayActions>
    </>
  );
}

function TextSettingRow({ name }: { name: keyof Settings }): ReactNode {
  const { t } = useTranslation('settings');
  const value = useSettingsStore((state) => state.settings[name].trim());
  const openOverlay = useOverlay();
  const label = t(`${name}.label`);
  return (
    <ListRow
      icon={TEXT_SETTINGS[name].icon}
      label={label}
      detail={value || t(`${name}.unset`)}
      accessory={<ChevronRight size={16} color={COLORS.muted} />}
      onPress={() =>
        openOverlay({
          kind: 'sheet',
          title: label,
          renderContent: (close) => (
            <TextSettingForm name={name} onDone={() => close()} />
          ),
        })
      }
    />
  );
}

export function VoiceSettings(): ReactNode {
  const { t } = useTranslation('settings');
  return (
    <SettingsGroup title={t('voiceGroup')}>
      <TextSettingRow name="signOffName" />
      <TextSettingRow name="callToAction" />
    </SettingsGroup>
  );
}
