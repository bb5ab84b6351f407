import { startsWithLowercase } from '../../sentences/letterCase';
import type { Draft, DraftBlock } from '../draft';
import { endsMidPhrase, endsWithTerminator } from '../textShape';
import { cleanSpeech, isUnpunctuated } from './cleanSpeech';

const MIN_CAPTION_COUNT = 20;
/** Notes in lowercase also continue without a period, but they seldom break inside a phrase. */
const MIN_RATIOS = {
  continued: 0.25,
  midPhrase: 0.1,
  listed: 0.9,
  wrapped: 0.1,
  consistent: 0.95,
  terminated: 0.3,
  dictated: 0.5,
};
/** No written paragraph of this length lacks periods. */
const MIN_DICTATION_LENGTH = 600;

/** True when a note app has made each caption line a bullet. */
function hasCaptionItems(blocks: DraftBlock[]): boolean {
  const texts = blocks.filter(({ kind }) => kind === 'list_item').map(({ text }) => text);
  const isContinued = (text: string, index: number): boolean =>
    index > 0 && startsWithLowercase(text) && !endsWithTerminator(texts[index - 1]);
  if (texts.length < MIN_CAPTION_COUNT) return false;
  const continuedCount = texts.filter(isContinued).length;
  const breaksMidPhrase =
    continuedCount >= texts.length * MIN_RATIOS.continued &&
    texts.filter(endsMidPhrase).length >= texts.length * MIN_RATIOS.midPhrase;
  // In punctuated captions, a line starts in lowercase only where it continues a sentence.
  const wrapsSentences =
    texts.length >= blocks.length * MIN_RATIOS.listed &&
    continuedCount >= texts.length * MIN_RATIOS.wrapped &&
    continuedCount >= texts.filter(startsWithLowercase).length * MIN_RATIOS.consistent &&
    texts.filter(endsWithTerminator).length >= texts.length * MIN_RATIOS.terminated;
  return breaksMidPhrase || wrapsSentences;
}

function joinItems(blocks: DraftBlock[]): DraftBlock[] {
  const joinedBlocks: DraftBlock[] = [];
  blocks.forEach((block, index) => {
    if (block.kind !== 'list_item') joinedBlocks.push(block);
    else if (blocks[index - 1]?.kind === 'list_item')
      joinedBlocks[joinedBlocks.length - 1].text += ` ${block.text}`;
    else joinedBlocks.push({ kind: 'paragraph', depth: 0, text: block.text });
  });
  return joinedBlocks;
}

function hasDictation(blocks: DraftBlock[]): boolean {
  const joinTexts = (selected: DraftBlock[]): string =>
    selected.map(({ text }) => text).join(' ');
  const longBlocks = blocks.filter(({ text }) => text.length >= MIN_DICTATION_LENGTH);
  const text = joinTexts(blocks);
  return (
    joinTexts(longBlocks).length > text.length * MIN_RATIOS.dictated &&
    isUnpunctuated(text)
  );
}

/** Rereads a Markdown note as speech when it holds dictation or a list of caption lines. */
export function parseSpokenDocument({ title, blocks, sourceKind }: Draft): Draft | null {
  const isCaptionList = hasCaptionItems(blocks);
  if (!isCaptionList && !(sourceKind === 'markdown' && hasDictation(blocks))) return null;
  const speech = cleanSpeech(isCaptionList ? joinItems(blocks) : blocks);
  return {
    title,
    sourceKind: speech.hasInferredBreaks ? 'unpunctuated_speech' : 'speaker_transcript',
    ...speech,
  };
}
