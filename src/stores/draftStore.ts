import { createStore, type StoreApi } from 'zustand';

import type { DraftContent, Revision, Storage, VariantKey } from '@/storage';

import { createAutosave } from './autosave';
import { findRevision, upsertRevision } from './revisions';

const EMPTY_SOURCE = {
  sourceText: '',
  remixOfId: null,
  sentenceRules: [],
  revisions: [],
};

const INITIAL_CONTENT: DraftContent = {
  ...EMPTY_SOURCE,
  format: 'thread',
  operation: 'repurpose',
  tone: 'professional',
};

export interface DraftState {
  content: DraftContent;
  replacedDraft: DraftContent | null;
  hasWriteFailed: boolean;
  load(): Promise<void>;
  update(changes: Partial<DraftContent>): void;
  updateRevision(key: VariantKey, changes: Partial<Revision>): void;
  markSectionCopied(key: VariantKey, sectionText: string): void;
  /** Starts a new source from `changes` and retains the current one for `undoReplace`. */
  replace(changes: Partial<DraftContent>): void;
  /** Swaps the two drafts, so that text typed since the replacement is not lost. */
  undoReplace(): void;
  /** Mirrors the `remixOfId` update that storage makes when it deletes outputs. */
  detachOutputs(ids: string[]): void;
  /** Writes a pending change now. Resolves to false when the write fails. */
  flush(): Promise<boolean>;
}

export function hasSource({ sourceText }: DraftContent): boolean {
  return sourceText.trim() !== '';
}

export function createDraftStore(storage: Storage): StoreApi<DraftState> {
  return createStore<DraftState>((set, get) => {
    const autosave = createAutosave(
      () => {
        const { content, replacedDraft } = get();
        return storage.saveDraft({
          ...content,
          replacedDraft,
          updatedAt: new Date().toISOString(),
        });
      },
      (hasWriteFailed) => set({ hasWriteFailed })
    );

    function commitContent(
      content: DraftContent,
      replacedDraft = get().replacedDraft
    ): void {
      set({ content, replacedDraft });
      autosave.schedule();
    }

    return {
      content: INITIAL_CONTENT,
      replacedDraft: null,
      hasWriteFailed: false,
      flush: autosave.flush,

      async load() {
        const draft = await storage.getDraft();
        if (!draft) return;
        const { replacedDraft, updatedAt, ...content } = draft;
        set({ content, replacedDraft });
      },

      update(changes) {
        commitContent({ ...get().content, ...changes });
      },

      updateRevision(key, changes) {
        get().update({
          revisions: upsertRevision(get().content.revisions, key, changes),
        });
      },

      markSectionCopied(key, sectionText) {
        const previousTexts =
          findRevision(get().content.revisions, key)?.copiedTexts ?? [];
        get().updateRevision(key, {
          copiedTexts: [...new Set([...previousTexts, sectionText])],
        });
      },

      replace(changes) {
        const { content, replacedDraft } = get();
        commitContent(
          { ...content, ...EMPTY_SOURCE, ...changes },
          hasSource(content) ? content : replacedDraft
        );
      },

      undoReplace() {
        const { content, replacedDraft } = get();
        if (replacedDraft)
          commitContent(replacedDraft, hasSource(content) ? content : null);
      },

      detachOutputs(ids) {
        const detachContent = (content: DraftContent): DraftContent =>
          content.remixOfId && ids.includes(content.remixOfId)
            ? { ...content, remixOfId: null }
            : content;
        const { content, replacedDraft } = get();
        set({
          content: detachContent(content),
          replacedDraft: replacedDraft && detachContent(replacedDraft),
        });
      },
    };
  });
}
