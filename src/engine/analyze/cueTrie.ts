import { parsePhrases } from '../text/wordList';
import { CUE_PHRASES, type Cue } from './lexicon/cuePhrases';

/** A node of the cue phrase trie, keyed by lowercase word. */
export interface CueNode {
  /** The cues of the phrases that end at this node. */
  cues: Cue[] | undefined;
  children: Map<string, CueNode> | undefined;
}

/** The first words of the phrases that match anywhere in a sentence. */
export const CUE_ROOTS = new Map<string, CueNode>();
/** The first words of the phrases that match only at the start of a sentence. */
export const OPENING_CUE_ROOTS = new Map<string, CueNode>();

function getOrAddNode(nodes: Map<string, CueNode>, word: string): CueNode {
  let node = nodes.get(word);
  if (!node) {
    node = { cues: undefined, children: undefined };
    nodes.set(word, node);
  }
  return node;
}

function addPhrase(phrase: string, cue: Cue): void {
  const isAnchored = phrase.startsWith('^');
  const words = (isAnchored ? phrase.slice(1) : phrase).split(' ');
  let node = getOrAddNode(isAnchored ? OPENING_CUE_ROOTS : CUE_ROOTS, words[0]);
  for (let index = 1; index < words.length; index += 1) {
    node.children ??= new Map();
    node = getOrAddNode(node.children, words[index]);
  }
  node.cues ??= [];
  node.cues.push(cue);
}

for (const cue of Object.keys(CUE_PHRASES) as Cue[]) {
  parsePhrases(CUE_PHRASES[cue]).forEach((phrase) => addPhrase(phrase, cue));
}
