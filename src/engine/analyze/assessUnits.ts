import type { Block } from '../parse/types';
import { terminate, trimSeparator } from '../text/sentenceCase';
import { BACK_MATTER_HEADING_PATTERN, TECHNICAL_TOKEN_PATTERN } from './lexicon/patterns';
import type { SentenceRole, Unit } from './types';

const LETTER_PATTERN = new RegExp('\\p{L}', 'u');
const ADDRESS_PATTERN = /(?:https?:\/\/|www\.|[#@])\S+/g;
const ENCLOSURE_PATTERN = /["“”()]/g;
const TRAILING_OFF_PATTERN = /\.\.\.|…|--|[—–-]$/;
/** A lead-in that ends with one of these words is not a sentence without its list. */
const OPEN_ENDING_PATTERN =
  /\b(?:is|are|was|were|be|to|by|of|for|with|as|like|that|will|can|should|must|may|including|includes?|included|following|follows|this|these|example|say|says|said|wrote|writes|it|we|you|they|and|or|on|in|about|if|when|because|have|has|need|from|below|here)$/i;
const COMFORTABLE_WORD_COUNT = 26;
const MAX_REFERENCE_DISTANCE = 40;

/** False for text that is only emoji, symbols, URLs, handles or hashtags. */
export function hasWords(text: string): boolean {
  return LETTER_PATTERN.test(text.replace(ADDRESS_PATTERN, ''));
}

export function endsWithColon({ text }: Unit): boolean {
  return text.endsWith(':') || text.endsWith('：');
}

/** The text of a colon's lead-in as a sentence, or null when it needs its list. */
export function closeLeadIn(text: string): string | null {
  const clause = trimSeparator(text);
  return OPEN_ENDING_PATTERN.test(clause.slice(-12)) ? null : terminate(clause);
}

function getRole({ cues, isImperative, isNarrative, hasNumber }: Unit): SentenceRole {
  if (cues.has('boilerplate')) return 'boilerplate';
  if (cues.has('conclusion')) return 'conclusion';
  if (isImperative || cues.has('advice')) return 'advice';
  if (cues.has('problem')) return 'problem';
  return hasNumber || isNarrative ? 'evidence' : 'claim';
}

function getLinkRatio(unit: Unit, block: Block): number {
  const links = block.linkTexts?.filter((linkText) => unit.text.includes(linkText)) ?? [];
  if (links.some((linkText) => /^(?:here|this)\b/i.test(linkText))) return 1;
  return links.join('').length / unit.text.length;
}

function getQuality(unit: Unit, block: Block, isSpeech: boolean): number {
  const { text, cues, size } = unit;
  if (unit.role === 'boilerplate' || (unit.stems.length === 0 && !hasWords(text)))
    return 0;
  if (unit.kind !== 'sentence') return 1;
  let quality = Math.min(1, COMFORTABLE_WORD_COUNT / size.wordCount);
  if (cues.has('pointer')) quality *= 0.2;
  if (cues.has('stageDirection')) quality *= isSpeech ? 0.3 : 0.7;
  if (cues.has('disfluency')) quality *= isSpeech ? 0.5 : 0.9;
  if (cues.has('announcement')) quality *= 0.7;
  if (TECHNICAL_TOKEN_PATTERN.test(text)) quality *= hasWords(text) ? 0.45 : 0;
  if (TRAILING_OFF_PATTERN.test(text)) quality *= 0.45;
  if (text.startsWith('(')) quality *= 0.3;
  if (block.kind === 'quotation') quality *= 0.3;
  if (block.linkTexts && getLinkRatio(unit, block) > 0.7) quality *= 0.5;
  if (isSpeech && unit.stems.length < 3) quality *= 0.3 + 0.2 * unit.stems.length;
  if (isSpeech && unit.isQuestion) quality *= 0.6;
  return quality;
}

/** Keeps the sentences of one quotation or parenthesis together. */
function linkEnclosures(units: Unit[]): void {
  let depth = 0;
  let isInStraightQuote = false;
  for (const unit of units) {
    if (unit.isBlockStart) {
      depth = 0;
      isInStraightQuote = false;
    }
    if (depth > 0 || isInStraightQuote) unit.needsPrevious = true;
    for (const mark of unit.text.match(ENCLOSURE_PATTERN) ?? []) {
      if (mark === '"') isInStraightQuote = !isInStraightQuote;
      else depth = Math.max(0, depth + (mark === '(' || mark === '“' ? 1 : -1));
    }
    if (depth > 0 || isInStraightQuote) {
      unit.needsNext = true;
      if (unit.isBlockEnd) unit.quality *= 0.1;
    }
  }
}

/** A lead-in to removed code or to an image becomes a sentence, where it can be one. */
function detachLeadIn(unit: Unit): void {
  const closedText = unit.cues.has('signpost') ? null : closeLeadIn(unit.text);
  unit.quality *= closedText ? 0.6 : 0;
  unit.text = closedText ?? unit.text;
  unit.standaloneText = closeLeadIn(unit.standaloneText) ?? unit.standaloneText;
}

/** Keeps only the references whose stem the source has mentioned shortly before. */
function resolveReferences(units: Unit[]): void {
  const firstIndexByStem = new Map<string, number>();
  for (const unit of units) {
    unit.referenceStems = unit.referenceStems.filter(
      (stem) =>
        unit.index - (firstIndexByStem.get(stem) ?? -Infinity) < MAX_REFERENCE_DISTANCE
    );
    for (const stem of unit.stems) {
      if (!firstIndexByStem.has(stem)) firstIndexByStem.set(stem, unit.index);
    }
  }
}

/** Sets each unit's role, quality and links to its neighbours, in place. */
export function assessUnits(units: Unit[], blocks: Block[], isSpeech: boolean): void {
  let isBackMatter = false;
  let isUnderLeadIn = false;
  units.forEach((unit, index) => {
    const block = blocks[unit.blockIndex];
    const previous = units[index - 1];
    const next = units[index + 1];
    if (unit.kind === 'heading')
      isBackMatter = BACK_MATTER_HEADING_PATTERN.test(unit.text);
    unit.role = isBackMatter ? 'boilerplate' : getRole(unit);
    unit.quality = getQuality(unit, block, isSpeech);
    if (unit.kind === 'heading') return;

    isUnderLeadIn =
      unit.isListItem &&
      index > 0 &&
      (previous.isListItem ? isUnderLeadIn : endsWithColon(previous));
    const followsRemovedContent =
      unit.isBlockStart && blocks[unit.blockIndex - 1]?.precedesRemovedContent;
    if (followsRemovedContent && unit.dependency === 1) unit.quality *= 0.2;
    const continuesLeadIn =
      isUnderLeadIn &&
      unit.isBlockStart &&
      !unit.isImperative &&
      (unit.isFragment || /^[a-z]|^\w+ing /.test(block.sentences[0]));
    unit.needsPrevious =
      index > 0 &&
      unit.kind === 'sentence' &&
      (unit.dependency === 1 ||
        (unit.isFragment && !unit.isEnumerated) ||
        continuesLeadIn ||
        previous.kind === 'label' ||
        block.kind === 'quotation');
    if (
      endsWithColon(unit) &&
      (!next ||
        next.kind === 'heading' ||
        (unit.isBlockEnd && block.precedesRemovedContent))
    ) {
      detachLeadIn(unit);
    }
    unit.needsNext =
      unit.kind === 'label' ||
      endsWithColon(unit) ||
      (next?.kind === 'sentence' &&
        ((unit.cues.has('signpost') &&
          !unit.text.includes(': ') &&
          unit.size.wordCount < 16) ||
          (unit.cues.has('concession') && next.isReversal)));
  });
  linkEnclosures(units);
  resolveReferences(units);
}
