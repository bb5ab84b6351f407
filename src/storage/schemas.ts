// The zod/v3 entry compiles to a fifth of the Hermes bytecode of zod or zod/mini, whose
// indexes import every locale.
import { z } from 'zod/v3';

import {
  FORMATS,
  OPERATIONS,
  SENTENCE_RULE_KINDS,
  SPAN_ORIGINS,
  TONES,
  VARIANT_COUNT,
} from '@/engine';

import type { SavedOutput, Settings } from './types';

export const DEFAULT_SETTINGS: Settings = { signOffName: '', callToAction: '' };

const indexSchema = z.number().int().nonnegative();
const originSchema = z.enum(SPAN_ORIGINS);

const sectionSchema = z.object({
  label: z.string(),
  text: z.string(),
  spans: z.array(
    z.object({ text: z.string(), origin: originSchema, isLead: z.boolean() })
  ),
  labelOrigin: originSchema.optional(),
  startSec: z.number().optional(),
  endSec: z.number().optional(),
});

const sentenceRuleSchema = z.object({
  text: z.string(),
  occurrence: indexSchema,
  kind: z.enum(SENTENCE_RULE_KINDS),
});

const optionFields = {
  format: z.enum(FORMATS),
  operation: z.enum(OPERATIONS),
  tone: z.enum(TONES),
};
const variantKeyFields = {
  ...optionFields,
  variantIndex: indexSchema.lt(VARIANT_COUNT),
};

export const savedOutputSchema: z.ZodType<SavedOutput> = z.object({
  // The id is a route segment, so it is restricted to URL-safe characters.
  id: z.string().regex(/^[\w-]{1,64}$/),
  ...variantKeyFields,
  sourceText: z.string(),
  body: z.string(),
  sections: z.array(sectionSchema).min(1),
  signOffUsed: z.string().nullable(),
  sentenceRules: z.array(sentenceRuleSchema),
  copiedIndexes: z.array(indexSchema),
  createdAt: z.string().datetime(),
});

const revisionSchema = z.object({
  ...variantKeyFields,
  editedSections: z
    .array(sectionSchema.extend({ baseIndex: indexSchema.nullable() }))
    .nullable(),
  baseBody: z.string(),
  copiedTexts: z.array(z.string()),
});

/** An invalid field takes a default, so that it cannot make `sourceText` unreadable. */
export const draftContentSchema = z.object({
  sourceText: z.string(),
  format: optionFields.format.catch(FORMATS[0]),
  operation: optionFields.operation.catch(OPERATIONS[0]),
  tone: optionFields.tone.catch(TONES[0]),
  remixOfId: z.string().nullable().catch(null),
  sentenceRules: z.array(sentenceRuleSchema).catch(() => []),
  revisions: z.array(revisionSchema).catch(() => []),
});

export const settingsSchema: z.ZodType<Settings> = z.object({
  signOffName: z.string(),
  callToAction: z.string(),
});
