import type { Block } from '../parse/types';
import { TECHNICAL_TOKEN_PATTERN } from './lexicon/patterns';
import type { Unit } from './types';

const LETTER_PATTERN = new RegExp('\\p{L}', 'u');
const ADDRESS_PATTERN = /(?:https?:\/\/|www\.|[#@])\S+/g;
/** Quoted markup, which a publishing tool would interpret, or the gap of a removed element. */
const MARKUP_PATTERN =
  /<\/?[A-Za-z][^>]{0,80}>|\][([]|\{\w+\}|; ?\}|\) ?\{|\*\*|```|\{[{%]|=[{"]|\/>|<[A-Z][a-z]|↩|&#\d+;|^#+ | \.$/;
const EMAIL_PATTERN = /\w@\w+\.\w/;
const HESITATION_PATTERN = /\b(?:[Uu]h|[Uu]mm)\b/;
const DIRECTION_PATTERN = /(?<!\b(?:and|or|from)) (?:above|below)[,):]|\((?:\w+, )?see /;
/** "Let's look at the data" only announces the content. */
const PREVIEW_PATTERN =
  /^(?:Let(?:['’]s| us) (?!say|face|not|be )|This is an? (?:post|story|article) about )/;
const FOOTNOTE_PATTERN = /^(?:[(*†]|\d: )/;
/** A parenthesis of four or more words. */
const ASIDE_PATTERN = /\((?:[^\s)]+ ){3}/;
const FAQ_ENTRY_PATTERN = /^[QA]\d?: /;
const TRAILING_OFF_PATTERN = /\.\.\.|…|--|[—–-]$/;
/** "Repeat step 4" needs the author's numbering, which the output does not keep. */
const NUMBERED_REFERENCE_PATTERN = /. (?:step|option|tip|point|item|rule)s? #?\d\b(?!:)/i;
const COMFORTABLE_WORD_COUNT = 26;

/** False for text that is only emoji, symbols, URLs, handles or hashtags. */
export function hasWords(text: string): boolean {
  return LETTER_PATTERN.test(text.replace(ADDRESS_PATTERN, ''));
}

export function getLinkRatio(unit: Unit, block: Block): number {
  const links = block.linkTexts?.filter((linkText) => unit.text.includes(linkText)) ?? [];
  if (links.some((linkText) => /^(?:here|this)\b/i.test(linkText))) return 1;
  return links.join('').length / unit.text.length;
}

/** See `Unit.quality`. `unit.role` must be set. */
export function getQuality(unit: Unit, block: Block, isSpeech: boolean): number {
  const { text, cues, size } = unit;
  if (unit.role === 'boilerplate' || (unit.stems.length === 0 && !hasWords(text)))
    return 0;
  if (MARKUP_PATTERN.test(text) || HESITATION_PATTERN.test(text)) return 0;
  if (unit.kind !== 'sentence') return 1;
  let quality = Math.min(1, COMFORTABLE_WORD_COUNT / size.wordCount);
  if (cues.has('pointer') || DIRECTION_PATTERN.test(text)) quality *= 0.2;
  if (!isSpeech && PREVIEW_PATTERN.test(unit.standaloneText)) quality *= 0.34;
  if (cues.has('stageDirection')) quality *= isSpeech ? 0.3 : 0.7;
  if (cues.has('disfluency')) quality *= isSpeech ? 0.5 : 0.9;
  if (cues.has('announcement')) quality *= 0.7;
  if (TECHNICAL_TOKEN_PATTERN.test(text))
    quality *= hasWords(text) && !EMAIL_PATTERN.test(text) ? 0.45 : 0;
  if (TRAILING_OFF_PATTERN.test(text)) quality *= isSpeech ? 0.3 : 0.45;
  if (unit.isFragment && !unit.isListItem) quality *= 0.9;
  if (FAQ_ENTRY_PATTERN.test(text)) quality *= 0.2;
  if (cues.has('signpost') && block.precedesRemovedContent) quality *= 0.3;

  if (FOOTNOTE_PATTERN.test(text)) quality *= 0.2;
  else if (ASIDE_PATTERN.test(text)) quality *= 0.75;

  if (unit.hasNumber && NUMBERED_REFERENCE_PATTERN.test(text)) quality *= 0.3;
  if (block.linkTexts && getLinkRatio(unit, block) > 0.7) quality *= 0.35;
  return quality;
}
