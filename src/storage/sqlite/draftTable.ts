import { parseJson } from '../parseJson';
import { draftContentSchema } from '../schemas';
import type { Draft, DraftContent } from '../types';
import { decodeTextColumn } from './decodeTextColumn';
import type { SqlDatabase } from './types';

interface DraftRow {
  format: string;
  operation: string;
  tone: string;
  updated_at: string;
  remix_of_id: string | null;
  replaced_remix_of_id: string | null;
  source_text_json: string;
  sentence_rules_json: string;
  revisions_json: string;
  replaced_draft_json: string;
}

function decodeReplacedDraft(row: DraftRow): DraftContent | null {
  const content = draftContentSchema.safeParse(parseJson(row.replaced_draft_json)).data;
  return content ? { ...content, remixOfId: row.replaced_remix_of_id } : null;
}

export async function getDraft(database: SqlDatabase): Promise<Draft | null> {
  const row = await database.getFirstAsync<DraftRow>('SELECT * FROM draft', []);
  if (!row) return null;
  const content = draftContentSchema.parse({
    sourceText: decodeTextColumn(row.source_text_json),
    format: row.format,
    operation: row.operation,
    tone: row.tone,
    remixOfId: row.remix_of_id,
    sentenceRules: parseJson(row.sentence_rules_json),
    revisions: parseJson(row.revisions_json),
  });
  return {
    ...content,
    replacedDraft: decodeReplacedDraft(row),
    updatedAt: row.updated_at,
  };
}

export async function saveDraft(database: SqlDatabase, draft: Draft): Promise<void> {
  const { replacedDraft } = draft;
  // Each subquery yields NULL for an id that references no output.
  await database.runAsync(
    `INSERT OR REPLACE INTO draft (
       id, remix_of_id, replaced_remix_of_id, format, operation, tone, updated_at,
       source_text_json, sentence_rules_json, revisions_json, replaced_draft_json
     ) VALUES (
       1, (SELECT id FROM outputs WHERE id = ?), (SELECT id FROM outputs WHERE id = ?),
       ?, ?, ?, ?, ?, ?, ?, ?
     )`,
    [
      draft.remixOfId,
      replacedDraft?.remixOfId ?? null,
      draft.format,
      draft.operation,
      draft.tone,
      draft.updatedAt,
      JSON.stringify(draft.sourceText),
      JSON.stringify(draft.sentenceRules),
      JSON.stringify(draft.revisions),
      JSON.stringify(replacedDraft && { ...replacedDraft, remixOfId: undefined }),
    ]
  );
}
