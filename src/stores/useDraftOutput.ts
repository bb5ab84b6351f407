import { useMemo } from 'react';

import { applyRevision, generateVariant, type DraftOutput } from './draftOutput';
import { findRevision } from './revisions';
import { useDraftStore, useSettingsStore } from './StoresProvider';

/** `sourceText` is a parameter so that the preview can pass a debounced value. */
export function useDraftOutput(sourceText: string, variantIndex: number): DraftOutput {
  const format = useDraftStore((state) => state.content.format);
  const operation = useDraftStore((state) => state.content.operation);
  const tone = useDraftStore((state) => state.content.tone);
  const sentenceRules = useDraftStore((state) => state.content.sentenceRules);
  const settings = useSettingsStore((state) => state.settings);

  const key = useMemo(
    () => ({ format, operation, tone, variantIndex }),
    [format, operation, tone, variantIndex]
  );
  const revision = useDraftStore((state) => findRevision(state.content.revisions, key));
  const generatedResult = useMemo(
    () => generateVariant(sourceText, sentenceRules, key, settings),
    [sourceText, sentenceRules, key, settings]
  );
  return useMemo(
    () => applyRevision(key, generatedResult, revision),
    [key, generatedResult, revision]
  );
}
