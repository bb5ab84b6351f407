import type { ReactNode } from 'react';

import type { DraftScreenProps } from '@/components/draft';
import { NotFoundScreen } from '@/components/navigation';
import type { Section } from '@/engine';
import type { SavedOutput } from '@/storage';
import { useDraftOutput } from '@/stores';

import { TeleprompterScreen } from './TeleprompterScreen';

/** Only the sections of a video script have a time range. */
function renderTeleprompter(sections: Section[]): ReactNode {
  return sections.at(-1)?.endSec ? (
    <TeleprompterScreen beats={sections} />
  ) : (
    <NotFoundScreen />
  );
}

export function DraftTeleprompter({
  sourceText,
  variantIndex,
}: DraftScreenProps): ReactNode {
  return renderTeleprompter(useDraftOutput(sourceText, variantIndex).sections);
}

export function SavedTeleprompter({ output }: { output: SavedOutput }): ReactNode {
  return renderTeleprompter(output.sections);
}
