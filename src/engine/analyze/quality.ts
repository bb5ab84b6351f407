import type { Block } from '../parse/types';
import { parsePhrases } from '../text/wordList';
import { SUMMARY_LABEL_PATTERN, TECHNICAL_TOKEN_PATTERN } from './lexicon/patterns';
import type { Unit } from './types';
import type { Token } from './vocabulary';

/** A plan selects a unit of lower quality only as a last resort. */
export const MIN_SELECTABLE_QUALITY = 0.31;
/** Just below `MIN_SELECTABLE_QUALITY`. As a factor, it makes any unit a last resort. */
export const LAST_RESORT_QUALITY = 0.3;

const LETTER_PATTERN = new RegExp('\\p{L}', 'u');
const ADDRESS_PATTERN = /(?:https?:\/\/|www\.|[#@])\S+/gi;
/** Quoted markup, which a publishing tool would interpret, or the gap of a removed element. */
const MARKUP_PATTERN =
  /<\/?[A-Za-z][^>]{0,80}>|\][([]|\{\w+\}|; ?\}|\) ?\{|\*\*|```|\{[{%]|=[{"]|\/>|<[A-Z][a-z]|↩|&#\d+;|^#+ | \.$/;
/** TeX notation or a function call. */
const NOTATION_PATTERN = /\$\$|\$[A-Za-z\\][^$]{0,40}\$|\\[a-z]{2,}\{|\w\("[^()]*\)/;
/** "Note that r is the rate" explains a formula that the output does not have. */
const VARIABLE_PATTERN =
  /\b(?:where|that|and) [b-z] (?:is|denotes|represents|stands for) /;
const EMAIL_PATTERN = /\w@\w+\.\w/;
const HESITATION_PATTERN = /\b(?:[Uu]h|[Uu]mm)\b/;
const CROSS_REFERENCE_PATTERN = /\((?:\w+, )?see /;
const INTENTIONS = String.raw`Let(?:['’]s| us| me)|(?:I|We)(?:['’]ll| will| want(?:ed)? to|['’]d like to|(?:['’]m| am|['’]re) going to)`;
const PRESENTATION_VERBS = parsePhrases(`talk, write about, discuss, describe, cover,
  explain, show you, tell you, share (?:\\w+ )?(?:my|some|a few|with you), explore, examine, dissect, outline, highlight, go over,
  go through, walk through, break (?:\\w+ )?down, dive, dig, look at, have a look, recap`);
/** "Let's look at the data" and "I'll describe the method" only announce the content. */
const PREVIEW_PATTERN = new RegExp(
  `^(?:(?:Today,? |Here,? |In the next [^,]+, )?(?:${INTENTIONS}) (?:\\w+ )?(?:${PRESENTATION_VERBS.join('|')})\\b` +
    `|Let(?:['’]s| me) (?:see|start|begin|get started|digress|go back|back up)\\b` +
    `|This is an? (?:post|story|article|essay) (?:about|on|I) )`
);
/** A link on "here" or "this guide" points at something that the output does not have. */
const POINTING_LINK_PATTERN = /^(?:here|this|these)\b|\b(?:here|this|these)$/i;
/** Before "above" or "below", these words show a position: "over and above", "from below". */
const POSITION_MARKERS = new Set(['and', 'or', 'from', 'far', 'well']);
const FOOTNOTE_PATTERN = /^(?:[(*†]|\d: |\[\d+\])/;
/** Every sentence of a paragraph that opens with "[1]" belongs to the footnote. */
const NUMBERED_NOTE_PATTERN = /^\[\d+\]/;
/** A parenthesis of four or more words. */
const ASIDE_PATTERN = /\((?:[^\s)]+ ){3}/;
const FAQ_ENTRY_PATTERN = /^[QA]\d?: /;
const TRAILING_OFF_PATTERN = /\.\.\.|…|[—–-]$/;
/** "Repeat step 4" needs the author's numbering, which the output does not keep. */
const NUMBERED_REFERENCE_PATTERN =
  /. (?:step|option|tip|point|item|rule)s? #?\d\d?\b(?!:)|\b(?:figure|table|equation|section) \(?\d/i;
const COMFORTABLE_WORD_COUNT = 26;

/** False for a repeated unit, and for one that is only a last resort. */
export function isSelectable({ isRepeated, quality }: Unit): boolean {
  return !isRepeated && quality >= MIN_SELECTABLE_QUALITY;
}

/** False for text that is only emoji, symbols, URLs, handles or hashtags. */
export function hasWords(text: string): boolean {
  return LETTER_PATTERN.test(text.replace(ADDRESS_PATTERN, ''));
}

export function getLinkRatio(unit: Unit, block: Block): number {
  const links = block.linkTexts?.filter((linkText) => unit.text.includes(linkText)) ?? [];
  return links.join('').length / unit.text.length;
}

/** A sentence that exists for its link says little once the URL is removed. */
function getLinkFactor(unit: Unit, block: Block): number {
  const { text, isFragment, isListItem } = unit;
  const linkRatio = getLinkRatio(unit, block);
  if (linkRatio === 0) return 1;
  const isPointing = block.linkTexts?.some(
    (linkText) => text.includes(linkText) && POINTING_LINK_PATTERN.test(linkText)
  );
  if (isPointing) return 0.2;
  if (isFragment && !isListItem) return LAST_RESORT_QUALITY;
  return linkRatio > 0.7 ? 0.35 : 1;
}

/** "The sketch below explains" points into the document. "Below the surface" and "above all" do not. */
function isDirection(token: Token, index: number, tokens: Token[]): boolean {
  if (token.word !== 'above' && token.word !== 'below') return false;
  if (POSITION_MARKERS.has(tokens[index - 1]?.word)) return false;
  const next: Token | undefined = tokens[index + 1];
  if (!next || next.isPunctuation || next.classes.preposition) return true;
  if (next.classes.conjunction) return tokens[index - 1]?.stem != null;
  // An unlisted verb shows by its object: "The table below contains the results."
  if (next.word.endsWith('s') && tokens[index + 2]?.classes.determiner) return true;
  return next.isVerb && !next.classes.nounOrVerb;
}

function isPointer({ cues, tokens, text }: Unit): boolean {
  return (
    cues.has('pointer') ||
    (cues.has('visual') &&
      (tokens.some(isDirection) || CROSS_REFERENCE_PATTERN.test(text)))
  );
}

function hasNotation(text: string): boolean {
  const mayDefineVariable = text.startsWith('Note ') || text.includes('where ');
  const mayHaveNotation = text.includes('$') || text.includes('("') || text.includes('{');
  return (
    (mayDefineVariable && VARIABLE_PATTERN.test(text)) ||
    (mayHaveNotation && NOTATION_PATTERN.test(text))
  );
}

/** See `Unit.quality`. `unit.role` must be set. */
export function getQuality(unit: Unit, block: Block, isSpeech: boolean): number {
  const { text, cues, size } = unit;
  if (unit.role === 'boilerplate' || (unit.stems.length === 0 && !hasWords(text)))
    return 0;
  if (MARKUP_PATTERN.test(text) || HESITATION_PATTERN.test(text)) return 0;
  if (unit.kind === 'label' && SUMMARY_LABEL_PATTERN.test(text)) return 0;
  if (unit.kind !== 'sentence') return 1;
  let quality = Math.min(1, COMFORTABLE_WORD_COUNT / size.wordCount);
  if (isPointer(unit)) quality *= 0.2;
  if (PREVIEW_PATTERN.test(unit.standaloneText)) quality *= LAST_RESORT_QUALITY;
  if (cues.has('stageDirection')) quality *= isSpeech ? LAST_RESORT_QUALITY : 0.7;
  if (cues.has('disfluency')) quality *= isSpeech ? 0.5 : 0.9;
  if (cues.has('announcement')) quality *= 0.7;
  if (TECHNICAL_TOKEN_PATTERN.test(text))
    quality *= hasWords(text) && !EMAIL_PATTERN.test(text) ? 0.45 : 0;
  if (hasNotation(text)) quality *= 0.2;
  // In writing, "--" is a dash.
  if (TRAILING_OFF_PATTERN.test(text) || (isSpeech && text.includes('--')))
    quality *= isSpeech ? LAST_RESORT_QUALITY : 0.45;
  if (unit.isFragment && !unit.isListItem) quality *= 0.9;
  if (FAQ_ENTRY_PATTERN.test(text)) quality *= 0.2;
  if (cues.has('signpost') && block.precedesRemovedContent)
    quality *= LAST_RESORT_QUALITY;

  if (FOOTNOTE_PATTERN.test(text) || NUMBERED_NOTE_PATTERN.test(block.sentences[0]))
    quality *= 0.2;
  else if (ASIDE_PATTERN.test(text)) quality *= 0.75;

  if (unit.hasNumber && NUMBERED_REFERENCE_PATTERN.test(text))
    quality *= LAST_RESORT_QUALITY;
  return block.linkTexts ? quality * getLinkFactor(unit, block) : quality;
}
