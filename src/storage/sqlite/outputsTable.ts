import { planBatchInsert, selectNewOutputs } from '../insertRules';
import { parseJson } from '../parseJson';
import { savedOutputSchema } from '../schemas';
import { MAX_OUTPUT_COUNT } from '../types';
import type {
  BatchInsertResult,
  InsertStatus,
  OutputListing,
  SavedOutput,
} from '../types';
import type { SqlDatabase } from './types';

interface OutputRow {
  id: string;
  format: string;
  operation: string;
  tone: string;
  variant_index: number;
  created_at: string;
  copied_indexes_json: string;
  sign_off_used_json: string;
  body_json: string;
  sections_json: string;
  sentence_rules_json: string;
  source_text_json: string;
}

function encodeRow(output: SavedOutput): OutputRow {
  return {
    id: output.id,
    format: output.format,
    operation: output.operation,
    tone: output.tone,
    variant_index: output.variantIndex,
    created_at: output.createdAt,
    copied_indexes_json: JSON.stringify(output.copiedIndexes),
    sign_off_used_json: JSON.stringify(output.signOffUsed),
    body_json: JSON.stringify(output.body),
    sections_json: JSON.stringify(output.sections),
    sentence_rules_json: JSON.stringify(output.sentenceRules),
    source_text_json: JSON.stringify(output.sourceText),
  };
}

/** Returns undefined when `row` fails validation. */
function decodeRow(row: OutputRow): SavedOutput | undefined {
  return savedOutputSchema.safeParse({
    id: row.id,
    format: row.format,
    operation: row.operation,
    tone: row.tone,
    variantIndex: row.variant_index,
    createdAt: row.created_at,
    copiedIndexes: parseJson(row.copied_indexes_json),
    signOffUsed: parseJson(row.sign_off_used_json),
    body: parseJson(row.body_json),
    sections: parseJson(row.sections_json),
    sentenceRules: parseJson(row.sentence_rules_json),
    sourceText: parseJson(row.source_text_json),
  }).data;
}

function decodeRows(rows: OutputRow[]): OutputListing {
  const listing: OutputListing = { outputs: [], unreadableIds: [] };
  for (const row of rows) {
    const output = decodeRow(row);
    if (output) listing.outputs.push(output);
    else listing.unreadableIds.push(row.id);
  }
  return listing;
}

/** Rejects an invalid `output`, which would be reported as saved and be unreadable. */
async function insertRow(database: SqlDatabase, output: SavedOutput): Promise<void> {
  const row = encodeRow(savedOutputSchema.parse(output));
  const columnNames = Object.keys(row);
  const placeholders = columnNames.map(() => '?');
  await database.runAsync(
    `INSERT INTO outputs (${columnNames.join()}) VALUES (${placeholders.join()})`,
    Object.values(row)
  );
}

export async function listOutputs(database: SqlDatabase): Promise<OutputListing> {
  const rows = await database.getAllAsync<OutputRow>(
    'SELECT * FROM outputs ORDER BY created_at DESC, rowid DESC',
    []
  );
  return decodeRows(rows);
}

export async function insertOutput(
  database: SqlDatabase,
  output: SavedOutput
): Promise<InsertStatus> {
  const [{ rowCount }] = await database.getAllAsync<{ rowCount: number }>(
    'SELECT COUNT(*) AS rowCount FROM outputs',
    []
  );
  if (rowCount >= MAX_OUTPUT_COUNT) return 'capacity_exceeded';

  // Only these rows can conflict, so a save does not decode the whole library.
  const rows = await database.getAllAsync<OutputRow>(
    'SELECT * FROM outputs WHERE id = ? OR body_json = ?',
    [output.id, JSON.stringify(output.body)]
  );
  const { outputs, unreadableIds } = decodeRows(rows);
  if (selectNewOutputs(outputs, [output], unreadableIds).length === 0) return 'duplicate';

  await insertRow(database, output);
  return 'saved';
}

export async function insertOutputs(
  database: SqlDatabase,
  outputs: SavedOutput[]
): Promise<BatchInsertResult> {
  const result = planBatchInsert(await listOutputs(database), outputs);
  for (const output of result.insertedOutputs) await insertRow(database, output);
  return result;
}

export async function updateCopiedIndexes(
  database: SqlDatabase,
  id: string,
  copiedIndexes: number[]
): Promise<void> {
  await database.runAsync('UPDATE outputs SET copied_indexes_json = ? WHERE id = ?', [
    JSON.stringify(copiedIndexes),
    id,
  ]);
}

export async function deleteOutput(database: SqlDatabase, id: string): Promise<void> {
  await database.runAsync('DELETE FROM outputs WHERE id = ?', [id]);
}

export async function deleteAllOutputs(database: SqlDatabase): Promise<void> {
  await database.runAsync('DELETE FROM outputs', []);
}
