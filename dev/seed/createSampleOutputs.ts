import { FORMATS, generateOutput, OPERATIONS, TONES } from '@/engine';
import type { SavedOutput } from '@/storage';

import type { Seed } from '../switches';
import { SAMPLE_SOURCES } from './sampleSources';

const FULL_SOURCE_LENGTH = 20_000;
const SIGN_OFF_NAME = 'Sam';
const MINUTE_MS = 60_000;
const MIN_AGE_MS = 25 * MINUTE_MS;
const MAX_AGE_MS = 6 * 7 * 24 * 60 * MINUTE_MS;

function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length];
}

/** Concatenates samples under headings that make each `outputIndex` a distinct source. */
function createFullSource(outputIndex: number): string {
  let sourceText = '';
  for (let partIndex = 0; sourceText.length < FULL_SOURCE_LENGTH; partIndex += 1) {
    const sample = getCyclicItem(SAMPLE_SOURCES, outputIndex + partIndex);
    sourceText += `## Notebook ${outputIndex + 1}, part ${partIndex + 1}\n\n${sample}\n\n`;
  }
  return `${sourceText.slice(0, FULL_SOURCE_LENGTH - 1)}.`;
}

/** Returns outputs newest first. Ages grow quadratically, so several are from today. */
export function createSampleOutputs(
  { outputCount, hasFullSources }: Seed,
  createId: () => string,
  nowMs: number
): SavedOutput[] {
  // The sample count is coprime with the format count, so one cycle has every pair once.
  const cycleLength = SAMPLE_SOURCES.length * FORMATS.length;
  return Array.from({ length: outputCount }, (_, index) => {
    const inputs = {
      sourceText: hasFullSources
        ? createFullSource(index)
        : getCyclicItem(SAMPLE_SOURCES, index),
      format: getCyclicItem(FORMATS, index),
      operation: getCyclicItem(OPERATIONS, Math.floor(index / SAMPLE_SOURCES.length)),
      tone: getCyclicItem(TONES, index + Math.floor(index / FORMATS.length)),
      variantIndex: Math.floor(index / cycleLength),
    };
    const { body, sections } = generateOutput({ ...inputs, signOff: SIGN_OFF_NAME });
    const ageMs = MIN_AGE_MS + MAX_AGE_MS * (index / outputCount) ** 2;
    return {
      ...inputs,
      id: createId(),
      body,
      sections,
      signOffUsed: inputs.format === 'newsletter' ? SIGN_OFF_NAME : null,
      sentenceRules: [],
      copiedIndexes: [],
      createdAt: new Date(nowMs - ageMs).toISOString(),
    };
  });
}
