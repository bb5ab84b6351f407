import { collapseWhitespace } from '../../parse/normalizeText';
import { removeDisfluencies, removeSoundCues } from '../../parse/speech/disfluencies';
import type { Block, ParsedSource } from '../../parse/types';
import { SPEECH_KINDS } from './detectSpeech';
import { removeAbandonedStart } from './removeAbandonedStart';
import { listSpeakerNames, removeVocatives } from './removeVocatives';
import { splitRunOn } from './splitRunOn';
import { tightenSentence } from './tightenSentence';

/** A sentence that only acknowledges the other speaker or holds the floor. */
const BACKCHANNEL_PATTERN =
  /^(?:(?:yeah|yep|yup|okay|ok|all right|alright|right|sure|exactly|totally|cool|nice|great|awesome|wow|oh|so|and|well|anyway|interesting|gotcha|got it|for sure|i see|you know|i mean|(?:that|it)['’]s (?:a |so |really |very |pretty )*(?:right|true|good|great|cool|awesome|amazing|interesting|funny)(?: question| point)?|(?:good|great) (?:question|point))[,.!?]* ?)*$/i;
const QUOTATION_MARK_PATTERN = /["“”]/g;
const MAX_BACKCHANNEL_LENGTH = 40;

interface EditOptions {
  hasDisfluencies: boolean;
  speakerNames: string[];
}

function isBackchannel(sentence: string): boolean {
  return sentence.length <= MAX_BACKCHANNEL_LENGTH && BACKCHANNEL_PATTERN.test(sentence);
}

function editSentence(
  sentence: string,
  { hasDisfluencies, speakerNames }: EditOptions
): string[] {
  const text = hasDisfluencies
    ? removeDisfluencies(collapseWhitespace(removeSoundCues(sentence)))
    : sentence;
  const statement = removeVocatives(text, speakerNames);
  if (isBackchannel(statement)) return [];
  return splitRunOn(statement).map((clause) =>
    removeAbandonedStart(tightenSentence(clause))
  );
}

function editBlock(block: Block, options: EditOptions): Block {
  if (block.kind !== 'paragraph' && block.kind !== 'speaker_turn') return block;
  let isInQuotation = false;
  const editedLists = block.sentences.map((sentence) => {
    // A quotation that spans sentences stays verbatim.
    const startsInQuotation = isInQuotation;
    if ((sentence.match(QUOTATION_MARK_PATTERN)?.length ?? 0) % 2 === 1)
      isInQuotation = !isInQuotation;
    return startsInQuotation || isInQuotation
      ? [sentence]
      : editSentence(sentence, options);
  });
  const editedBlock = { ...block, sentences: editedLists.flat() };
  const { boundaryConfidences } = block;
  if (!boundaryConfidences) return editedBlock;
  const editedConfidences = new Map<string, number>();
  block.sentences.forEach((sentence, index) => {
    const confidence = boundaryConfidences.get(sentence) ?? 1;
    for (const text of editedLists[index]) editedConfidences.set(text, confidence);
  });
  return { ...editedBlock, boundaryConfidences: editedConfidences };
}

/** Edits English speech into written sentences, by deletion and by splitting run-ons. */
export function editSpeech({ blocks, sourceKind }: ParsedSource): Block[] {
  // The parser cleans only the kinds that it recognises as speech.
  const hasDisfluencies = !SPEECH_KINDS.includes(sourceKind);
  const options = { hasDisfluencies, speakerNames: listSpeakerNames(blocks) };
  const editedBlocks = blocks
    .map((block) => editBlock(block, options))
    .filter(({ sentences }) => sentences.length > 0);
  return editedBlocks.length > 0 ? editedBlocks : blocks;
}
