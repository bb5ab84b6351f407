import type { ReactNode } from 'react';

import { SourceGuard } from '@/components/draft';
import { SentencesScreen } from '@/features/sentences';

export default function SentencesRoute(): ReactNode {
  return <SourceGuard screen={SentencesScreen} />;
}
