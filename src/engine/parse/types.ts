export type SourceKind =
  | 'prose'
  | 'markdown'
  | 'bullet_notes'
  | 'captions'
  | 'timed_transcript'
  | 'speaker_transcript'
  | 'unpunctuated_speech'
  | 'earlier_post'
  | 'hard_wrapped';

export type BlockKind =
  'heading' | 'paragraph' | 'list_item' | 'quotation' | 'speaker_turn';

export interface Block {
  kind: BlockKind;
  /** Cleaned text with no markup. Never empty. A heading has exactly one entry. */
  sentences: string[];
  /** A heading's level (1 is the highest) or a list item's nesting depth (from 0). */
  depth: number;
  /** True for an item of a numbered list and for a heading whose number was removed. */
  isOrdered?: boolean;
  /** The bold text that opens the block. It is also a prefix of the block's text. */
  boldPrefix?: string;
  /** The text of each bold or italic span of several words. */
  emphasizedTexts?: string[];
  speaker?: string;
  /** True when a removed code block, table or image directly followed the block. */
  precedesRemovedContent?: boolean;
  /** The visible text of each link whose URL was removed. */
  linkTexts?: string[];
  /** For each sentence whose breaks were inferred, the probability that they are right. */
  boundaryConfidences?: ReadonlyMap<string, number>;
}

export interface ParsedSource {
  /** Not repeated in `blocks`. */
  title: string | null;
  sourceKind: SourceKind;
  blocks: Block[];
  /** True when sentence boundaries were inferred in unpunctuated text. */
  hasInferredBreaks: boolean;
  isEnglish: boolean;
}
