import type { ReactNode } from 'react';

import { SavedOutputGuard } from '@/components/output';
import { SavedTeleprompter } from '@/features/teleprompter';

export default function SavedTeleprompterRoute(): ReactNode {
  return <SavedOutputGuard screen={SavedTeleprompter} />;
}
