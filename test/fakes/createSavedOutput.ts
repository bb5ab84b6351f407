import type { SavedOutput } from '@/storage';

const BASE_TIMESTAMP = Date.parse('2026-01-01T00:00:00.000Z');

let sequenceNumber = 0;

/** Each call returns a distinct output, one minute newer than the previous one. */
export function createSavedOutput(overrides: Partial<SavedOutput> = {}): SavedOutput {
  sequenceNumber += 1;
  const body = overrides.body ?? `Saved body number ${sequenceNumber}.`;
  return {
    id: `00000000-0000-4000-8000-${String(sequenceNumber).padStart(12, '0')}`,
    format: 'pro_post',
    operation: 'repurpose',
    tone: 'professional',
    sourceText: `This is the source text of saved output number ${sequenceNumber}.`,
    body,
    sections: [
      {
        label: 'Hook',
        text: body,
        spans: [{ text: body, origin: 'source', isLead: false }],
      },
    ],
    variantIndex: 0,
    signOffUsed: null,
    sentenceRules: [],
    copiedIndexes: [],
    createdAt: new Date(BASE_TIMESTAMP + sequenceNumber * 60_000).toISOString(),
    ...overrides,
  };
}

export function createSavedOutputs(outputCount: number): SavedOutput[] {
  return Array.from({ length: outputCount }, () => createSavedOutput());
}
