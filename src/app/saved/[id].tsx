import type { ReactNode } from 'react';

import { SavedOutputGuard } from '@/components/output';
import { SavedDetailScreen } from '@/features/saved';

export default function SavedDetailRoute(): ReactNode {
  return <SavedOutputGuard screen={SavedDetailScreen} />;
}
