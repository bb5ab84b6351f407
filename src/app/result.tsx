import type { ReactNode } from 'react';

import { SourceGuard } from '@/components/draft';
import { ResultScreen } from '@/features/result';

export default function ResultRoute(): ReactNode {
  return <SourceGuard screen={ResultScreen} />;
}
