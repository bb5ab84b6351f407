import type { Services } from '@/lib/services';
import { classifySharePayloads } from '@/lib/services/classifySharePayloads';

import { injectFaults } from './injectFaults';
import { seedLibrary } from './seed/seedLibrary';
import type { Switches } from './switches';

export function applySwitches(services: Services, switches: Switches): Services {
  let pendingSeed = switches.seed;
  let pendingShareText = switches.incomingShareText ?? '';

  async function openAndSeed(): Promise<void> {
    await services.storage.open();
    if (pendingSeed) await seedLibrary(services, pendingSeed);
    pendingSeed = undefined;
  }

  return injectFaults(
    {
      ...services,
      storage: { ...services.storage, open: openAndSeed },
      // Neither a browser nor Expo Go can receive a share.
      sharing: {
        ...services.sharing,
        hasIncomingShare: () => pendingShareText !== '',
        getIncomingShare: () =>
          classifySharePayloads([{ shareType: 'text', value: pendingShareText }]),
        clearIncomingShare: () => {
          pendingShareText = '';
        },
      },
    },
    switches
  );
}
