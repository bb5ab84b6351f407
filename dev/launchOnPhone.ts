import KeyValueStore from 'expo-sqlite/kv-store';

import type { Services } from '@/lib/services';
import { createDeviceServices } from '@/lib/services/createDeviceServices';

import { applySwitches } from './applySwitches';
import { parseSwitches } from './switches';

const LAST_SEED_KEY = 'lastSeed';

export function launchOnPhone(): Services {
  const switches = parseSwitches(process.env.EXPO_PUBLIC_SIXFOLD_SWITCHES ?? '');

  // The variable outlives a reload, so a seed applies only when it has changed.
  const serializedSeed = JSON.stringify(switches.seed ?? null);
  if (KeyValueStore.getItemSync(LAST_SEED_KEY) === serializedSeed) delete switches.seed;
  KeyValueStore.setItemSync(LAST_SEED_KEY, serializedSeed);

  return applySwitches(createDeviceServices(), switches);
}
