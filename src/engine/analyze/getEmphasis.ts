import type { Block } from '../parse/types';
import type { Unit } from './types';

/**
 * `sentence`: the sentence stands out from its block, as a key sentence does.
 * `block`: all of the block is emphasised, as a caption or an editorial note is.
 */
export type Emphasis = 'sentence' | 'block';

const MIN_RATIOS = { sentence: 0.5, block: 0.9 };

/** Null unless the author set the sentence `unit` mostly in bold or italics. */
export function getEmphasis({ kind, text }: Unit, block: Block): Emphasis | null {
  const { emphasizedTexts, sentences } = block;
  if (!emphasizedTexts || kind !== 'sentence') return null;
  if (emphasizedTexts.join('').length > sentences.join(' ').length * MIN_RATIOS.block)
    return 'block';

  // A unit can have a capital and a final period that the emphasised text lacks.
  if (emphasizedTexts.some((span) => span.includes(text.slice(1, -1)))) return 'sentence';
  const innerSpans = emphasizedTexts.filter((span) => text.includes(span.slice(1)));
  return innerSpans.join('').length > text.length * MIN_RATIOS.sentence
    ? 'sentence'
    : null;
}
