import KeyValueStore from 'expo-sqlite/kv-store';

import { createDeviceServices } from '@/lib/services/createDeviceServices';

import { applySwitches } from './applySwitches';
import { parseSwitches } from './switches';
import type { LaunchProps } from './types';

const LAST_SEED_KEY = 'lastSeed';

export function launchOnPhone(): LaunchProps {
  const switches = parseSwitches(process.env.EXPO_PUBLIC_SIXFOLD_SWITCHES ?? '');

  // The variable outlives a reload, so a seed applies only when it has changed.
  const serializedSeed = JSON.stringify(switches.seed ?? null);
  if (KeyValueStore.getItemSync(LAST_SEED_KEY) === serializedSeed) delete switches.seed;
  KeyValueStore.setItemSync(LAST_SEED_KEY, serializedSeed);

  return { services: applySwitches(createDeviceServices(), switches) };
}
