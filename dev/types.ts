import type { EdgeInsets } from 'react-native-safe-area-context';

import type { Services } from '@/lib/services';

/** The props that the dev entry passes to `AppRoot`. */
export interface LaunchProps {
  services: Services;
  safeAreaInsets?: EdgeInsets;
}
