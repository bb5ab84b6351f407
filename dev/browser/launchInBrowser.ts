import type { Services } from '@/lib/services';

import { applySwitches } from '../applySwitches';
import { faultNamesSchema, parseSwitches } from '../switches';
import { createBrowserServices } from './createBrowserServices';
import { emulateFontScale } from './emulateFontScale';

export function launchInBrowser(): Services {
  const switches = parseSwitches(window.location.search);
  // The query outlives a reload, which must not replace the library or the draft again.
  const navigations = performance.getEntriesByType(
    'navigation'
  ) as PerformanceNavigationTiming[];
  if (navigations.some(({ type }) => type !== 'navigate')) {
    delete switches.seed;
    delete switches.incomingShareText;
  }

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
