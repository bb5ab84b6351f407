import { applySwitches } from '../applySwitches';
import { faultNamesSchema, parseSwitches } from '../switches';
import type { LaunchProps } from '../types';
import { createBrowserServices } from './createBrowserServices';

/** Removed from the URL at launch, so that a reload does not apply them again. */
const SINGLE_USE_PARAMETERS = ['seed', 'fullSources', 'incomingShare'];

export function launchInBrowser(): LaunchProps {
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

  return {
    services: applySwitches(createBrowserServices(window.sixfoldDev), switches),
    safeAreaInsets: switches.safeAreaInsets,
  };
}
