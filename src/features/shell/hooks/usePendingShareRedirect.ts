import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/lib/services';

/** On Android, a share that restarts a killed process stores its payload but opens no URL. */
export function usePendingShareRedirect(): void {
  const { sharing } = useServices();
  const pathname = usePathname();
  const redirectToShare = useEffectEvent(() => {
    if (pathname !== '/incoming-share' && sharing.hasIncomingShare()) {
      router.navigate('/incoming-share');
    }
  });
  useEffect(() => redirectToShare(), []);
}
