import type { ReactNode } from 'react';

import { SourceGuard } from '@/components/draft';
import { SectionEditorScreen } from '@/features/editor';

export default function SectionEditorRoute(): ReactNode {
  return <SourceGuard screen={SectionEditorScreen} />;
}
