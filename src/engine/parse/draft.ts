import type { Block, SourceKind } from './types';

/** A block whose text is clean but not yet split into sentences. */
export interface DraftBlock extends Omit<Block, 'sentences'> {
  text: string;
}

/** The result of one source kind's parser. */
export interface Draft {
  title: string | null;
  sourceKind: SourceKind;
  blocks: DraftBlock[];
  hasInferredBreaks?: boolean;
}

/** Returns null when the normalised `text` is not of the parser's source kind. */
export type SourceParser = (text: string) => Draft | null;
