import type { Draft, DraftContent } from '@/storage';

export function createDraftContent(overrides: Partial<DraftContent> = {}): DraftContent {
  return {
    sourceText: 'This is the source text of the draft.',
    format: 'thread',
    operation: 'repurpose',
    tone: 'casual',
    remixOfId: null,
    sentenceRules: [],
    revisions: [],
    ...overrides,
  };
}

export function createDraft(overrides: Partial<Draft> = {}): Draft {
  return {
    ...createDraftContent(),
    replacedDraft: null,
    updatedAt: '2026-01-01T00:00:00.000Z',
    ...overrides,
  };
}
