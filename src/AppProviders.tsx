import type { PropsWithChildren, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { i18n } from '@/lib/i18n';
import { ServicesProvider, type Services } from '@/lib/services';
import { tw } from '@/lib/tw';
import { StoresProvider } from '@/stores';

export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactNode {
  return (
    <GestureHandlerRootView style={tw`flex-1 bg-background`}>
      <KeyboardProvider>
        <I18nextProvider i18n={i18n}>
          <ServicesProvider services={services}>
            <StoresProvider>{children}</StoresProvider>
          </ServicesProvider>
        </I18nextProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
