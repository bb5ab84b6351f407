import type { ReactNode } from 'react';

import { SourceGuard } from '@/components/draft';
import { DraftTeleprompter } from '@/features/teleprompter';

export default function DraftTeleprompterRoute(): ReactNode {
  return <SourceGuard screen={DraftTeleprompter} />;
}
