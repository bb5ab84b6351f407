import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import type { Services } from '@/lib/services';

import { AppProviders } from './AppProviders';

const routeContext = require.context('./app', true, /\.tsx?$/);

// The root layout hides the splash screen when the fonts and the draft have loaded.
void preventAutoHideAsync();

export function AppRoot({ services }: { services: Services }): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
