import type { Services } from '@/lib/services';

import { applySwitches } from '../applySwitches';
import { faultNamesSchema, parseSwitches } from '../switches';
import { createBrowserServices } from './createBrowserServices';
import { emulateFontScale } from './emulateFontScale';

/** Removed from the URL at launch, so that a reload does not apply them again. */
const SINGLE_USE_PARAMETERS = ['seed', 'fullSources', 'incomingShare'];

export function launchInBrowser(): Services {
  const url = new URL(window.location.href);
  const switches = parseSwitches(url.search);
  for (const name of SINGLE_USE_PARAMETERS) url.searchParams.delete(name);
  window.history.replaceState(null, '', url);

  window.sixfoldDev = {
    sharedTexts: [],
    sharedFiles: [],
    temporaryFiles: {},
    isKeepAwakeEnabled: false,
    setFaults(faultNames) {
      switches.faultNames = faultNamesSchema.parse(faultNames);
    },
  };

  if (switches.fontScale) emulateFontScale(switches.fontScale);
  return applySwitches(createBrowserServices(window.sixfoldDev), switches);
}
