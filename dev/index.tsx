import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { AppRoot } from '@/AppRoot';

import { launchInBrowser } from './browser/launchInBrowser';
import { launchOnPhone } from './launchOnPhone';

const services = Platform.OS === 'web' ? launchInBrowser() : launchOnPhone();

function DevApp(): ReactElement {
  return <AppRoot services={services} />;
}

registerRootComponent(DevApp);
