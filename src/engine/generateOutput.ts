import { analyzeSource } from './analyze/analyzeSource';
import type { SourceAnalysis } from './analyze/types';
import { TONE_PHRASES } from './phrase/tones';
import { createVoice } from './phrase/voice';
import { createPlan } from './plan/createPlan';
import { planScript } from './plan/script/planScript';
import { createPreferences } from './plan/selection';
import { renderBody } from './render';
import { FORMAT_DEFINITIONS } from './render/formats';
import type { GenerationRequest, GenerationResult } from './types';

/** Deterministic: equal requests give equal results. `analysis` must be that of `request.sourceText`. */
export function generateOutput(
  request: GenerationRequest,
  analysis: SourceAnalysis = analyzeSource(request.sourceText)
): GenerationResult {
  const { format, operation, tone, variantIndex, sentenceOverrides } = request;
  const preferences = createPreferences(
    analysis,
    variantIndex,
    TONE_PHRASES[tone].sentenceWordCount,
    sentenceOverrides
  );
  const hasSentence = analysis.units.some(
    ({ kind, index }) => kind === 'sentence' && preferences.values[index] > 0
  );
  if (!analysis.hasUsableSentence || !hasSentence) {
    return { body: '', sections: [], isSourceShort: true, unmetOverrideIndexes: [] };
  }

  const definition = FORMAT_DEFINITIONS[format];
  const planOutput = format === 'video_script' ? planScript : createPlan;
  const plan = planOutput(
    preferences,
    definition.getBudget(TONE_PHRASES[tone]),
    operation
  );
  const voice = createVoice(request, analysis, preferences.excludedKeys);
  const sections = definition.createSections(plan, voice);
  return {
    body: renderBody(format, sections),
    sections,
    isSourceShort: plan.isSourceShort,
    unmetOverrideIndexes: plan.unmetOverrideIndexes,
  };
}
