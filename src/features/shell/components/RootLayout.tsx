import { useFonts } from 'expo-font';
import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { OverlayProvider } from '@/components/overlay';
import { ToastProvider } from '@/components/toast';
import { FONT_ASSETS } from '@/constants/fonts';
import { COLORS } from '@/constants/theme';
import { useBackgroundEffect } from '@/lib/useBackgroundEffect';
import { useLaunchStore, useStores } from '@/stores';

import { usePendingShareRedirect } from '../hooks/usePendingShareRedirect';
import { StorageErrorScreen } from './StorageErrorScreen';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: COLORS.background },
};

/** Routes that cover their parent and close with Done. */
const COVERING_ROUTES = [
  'source',
  'sentences',
  'edit',
  'rehearse/index',
  'rehearse/[id]',
];

function RootStack(): ReactNode {
  const isReducedMotion = useReducedMotion();
  usePendingShareRedirect();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: isReducedMotion ? 'fade' : 'default',
      }}
    >
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="incoming-share" options={{ animation: 'none' }} />
      {COVERING_ROUTES.map((name) => (
        <Stack.Screen
          key={name}
          name={name}
          options={{ animation: isReducedMotion ? 'fade' : 'fade_from_bottom' }}
        />
      ))}
    </Stack>
  );
}

export function RootLayout(): ReactNode {
  const { draft, settings } = useStores();
  const status = useLaunchStore((state) => state.status);
  const launch = useLaunchStore((state) => state.launch);
  // After a font error, text falls back to the system font.
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isSettled = status !== 'opening' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void launch();
  }, [launch]);

  useEffect(() => {
    if (isSettled) hideSplashScreen();
  }, [isSettled]);

  useBackgroundEffect(() => {
    void draft.getState().flush();
    void settings.getState().flush();
  });

  if (!isSettled) return null;
  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <StatusBar style="light" />
      {status === 'ready' ? (
        <ToastProvider>
          <OverlayProvider>
            <RootStack />
          </OverlayProvider>
        </ToastProvider>
      ) : (
        <StorageErrorScreen cause={status} onRetry={launch} />
      )}
    </ThemeProvider>
  );
}
