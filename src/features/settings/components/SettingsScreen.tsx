import Constants from 'expo-constants';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { WriteFailureBanner } from '@/components/draft';
import {
  FadingViewport,
  Screen,
  TabHeader,
  useTabBarClearance,
} from '@/components/navigation';
import { useToastInset } from '@/components/toast';
import { Mark, Text } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { tw } from '@/lib/tw';

import { LibrarySettings } from './LibrarySettings';
import { SettingsGroup } from './SettingsGroup';
import { VoiceSettings } from './VoiceSettings';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const tabBarClearance = useTabBarClearance();
  useToastInset(tabBarClearance);
  return (
    <Screen>
      <TabHeader title={t('common:tab.settings')} />
      <FadingViewport bottomFadeHeight={tabBarClearance}>
        <ScrollView
          contentContainerStyle={[
            tw`gap-5 px-4 pt-2`,
            { paddingBottom: tabBarClearance },
          ]}
        >
          <WriteFailureBanner storeName="settings" />
          <SettingsGroup>
            <View style={tw`flex-row gap-3 p-4`}>
              <ShieldCheck size={26} color={COLORS.success} />
              <View style={tw`flex-1 gap-1`}>
                <Text variant="heading">{t('privacy.title')}</Text>
                <Text variant="label" weight="regular" color={COLORS.secondary}>
                  {t('privacy.message')}
                </Text>
              </View>
            </View>
          </SettingsGroup>
          <VoiceSettings />
          <LibrarySettings />
          <View style={tw`flex-row items-center justify-center gap-2`}>
            <Mark size={14} />
            <Text variant="caption" color={COLORS.muted}>
              {t('common:appName')} {Constants.expoConfig?.version}
            </Text>
          </View>
        </ScrollView>
      </FadingViewport>
    </Screen>
  );
}
