import type { ParsedSource, SourceKind } from '../../parse/types';

export const SPEECH_KINDS: SourceKind[] = [
  'captions',
  'timed_transcript',
  'speaker_transcript',
  'unpunctuated_speech',
];
const MIN_SENTENCE_COUNT = 20;
const MIN_WRITTEN_BLOCK_COUNT = 3;
/** A transcriber's output has no paragraphs. */
const MAX_PARAGRAPH_SENTENCE_COUNT = 60;
const SPOKEN_OPENING_PATTERN =
  /^(?:And|So|Yeah|Okay|OK|All right|Alright|Oh|Like|I mean)\b/;
/** Written prose seldom opens a tenth of its sentences in this way. */
const MIN_OPENING_RATIOS = { alone: 0.2, withFillers: 0.1, withStructure: 0.16 };
const FILLER_PATTERN = /, right\?|[Yy]ou know,|I mean,|gonna|(?:kind|sort) of/g;
const MIN_FILLER_RATIO = 0.025;

/** A transcript with no timestamps or speaker labels still shows how its sentences open. */
export function isSpeechSource({ sourceKind, blocks }: ParsedSource): boolean {
  if (SPEECH_KINDS.includes(sourceKind)) return true;
  // Only a talk with its slides has headings together with lists, links or code.
  const hasWrittenStructure =
    blocks.some(({ kind }) => kind === 'heading') &&
    blocks.filter(
      ({ kind, linkTexts, precedesRemovedContent }) =>
        kind === 'list_item' || linkTexts?.length || precedesRemovedContent
    ).length >= MIN_WRITTEN_BLOCK_COUNT;

  const sentences = blocks.flatMap((block) => block.sentences);
  if (sentences.length < MIN_SENTENCE_COUNT) return false;
  const openingRatio =
    sentences.filter((sentence) => SPOKEN_OPENING_PATTERN.test(sentence)).length /
    sentences.length;
  if (openingRatio < MIN_OPENING_RATIOS.withFillers) return false;
  const fillerCount = sentences.join(' ').match(FILLER_PATTERN)?.length ?? 0;
  const hasFillers = fillerCount >= sentences.length * MIN_FILLER_RATIO;
  const hasUnbrokenText = blocks.some(
    (block) => block.sentences.length > MAX_PARAGRAPH_SENTENCE_COUNT
  );
  return hasWrittenStructure
    ? hasFillers && openingRatio >= MIN_OPENING_RATIOS.withStructure
    : hasFillers || hasUnbrokenText || openingRatio >= MIN_OPENING_RATIOS.alone;
}
