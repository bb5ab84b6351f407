import type { Block } from '../parse/types';
import { terminate, trimSeparator } from '../text/sentenceCase';
import {
  demoteAttributions,
  demoteSignOff,
  linkEnclosures,
  linkListItems,
} from './assessParagraphs';
import {
  BACK_MATTER_HEADING_PATTERN,
  EXPLETIVE_IT_PATTERN,
  POSTSCRIPT_HEADING_PATTERN,
} from './lexicon/patterns';
import { isProhibitedItem } from './isProhibitedItem';
import { getRatio } from './outline/segments';
import { getLinkRatio, getQuality } from './quality';
import type { SentenceRole, Unit } from './types';

/** A lead-in that ends with one of these words is not a sentence without its list. */
const OPEN_ENDING_PATTERN =
  /\b(?:is|are|was|were|be|to|by|of|for|with|as|like|that|will|can|should|must|may|including|includes?|included|following|follows|this|these|example|say|says|said|wrote|writes|it|we|you|they|and|or|on|in|about|if|when|because|have|has|need|from|below|here)$/i;
/** A line that the next one completes, with no colon between them. */
const UNFINISHED_PATTERN = /,$| (?:as|like|is|are|that|the|an?|including|says?|said)$/;
/** A lead-in after which the next paragraph is someone else's words. */
const ATTRIBUTION_PATTERN =
  /\b(?:quot\w+|says|said|writes|wrote|puts? it|according to|excerpt|tweet\w*|words of)\b[^.]*:$/i;
const POINTING_PATTERN =
  /\b(?:this|following) (?:\w+ )?\w+:$|\b(?:like this|like so|below|look(?:s|ed)? like.{0,30}):$/;
const BACK_MATTER_START_RATIO = 0.7;
const CLOSING_START_RATIO = 0.92;
/** "Once you do," omits the verb phrase of the sentence before it. */
const ELLIPTICAL_OPENING_PATTERN =
  /^(?:Once|If|When|Until|Unless) (?:not|(?:you|we|I|they) (?:do|don['’]t|did|can|can['’]t|have|are)),/;
/** "Who never documents anything." continues a noun of the sentence before it. */
const RELATIVE_CLAUSE_PATTERN = /^(?:Who [^?]*|Where the [^,?]*)$/;
/** "Honesty is." omits the predicate of the sentence before it. */
const ELLIPTICAL_ENDING_PATTERN =
  /^(?!.*\b(?:what|how|who|where|why|as|than|whatever)\b).* (?:is|are|does|isn['’]t|aren['’]t)\.$/i;
const MODAL_ENDING_PATTERN = /\b(?:will|would|could|to|you):$/;
const LIST_CONTINUATION_PATTERN = /^[a-z]|^\w+ing /;
const MAX_FRAGMENT_WORD_COUNT = 8;
const MAX_BARE_ITEM_WORD_COUNT = 3;
const MAX_SIGNPOST_WORD_COUNT = 26;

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

/** A lead-in to removed code or to an image becomes a sentence, where it can be one. */
function detachLeadIn(unit: Unit): void {
  const closedText =
    unit.cues.has('signpost') || POINTING_PATTERN.test(unit.text)
      ? null
      : closeLeadIn(unit.text);
  unit.quality *= closedText ? 0.6 : 0;
  unit.text = closedText ?? unit.text;
  unit.standaloneText = closeLeadIn(unit.standaloneText) ?? unit.standaloneText;
}

/** True when what a lead-in announces was an image, code or an embed, which parsing removed. */
function hasLostSequel(unit: Unit, next: Unit | undefined, blocks: Block[]): boolean {
  if (!next || next.kind === 'heading') return true;
  if (!unit.isBlockEnd) return false;
  const pointsAtObject =
    blocks[next.blockIndex].kind === 'paragraph' && POINTING_PATTERN.test(unit.text);
  return pointsAtObject || blocks[unit.blockIndex].precedesRemovedContent === true;
}

function needsPrevious(
  unit: Unit,
  previous: Unit,
  block: Block,
  leadIn: Unit | null
): boolean {
  if (unit.dependency === 1 || previous.kind === 'label') return true;
  if (ELLIPTICAL_OPENING_PATTERN.test(unit.standaloneText)) return true;
  if (unit.tokens.at(-1)?.classes.auxiliary && ELLIPTICAL_ENDING_PATTERN.test(unit.text))
    return true;
  if (RELATIVE_CLAUSE_PATTERN.test(unit.standaloneText)) return true;
  // A later "it is easy to" does not make an opening "It" impersonal.
  if (
    /^It\b/.test(unit.standaloneText) &&
    EXPLETIVE_IT_PATTERN.exec(unit.standaloneText)?.index !== 0 &&
    previous.kind === 'sentence'
  )
    return true;
  // After "Participants will:", an item that looks like a command completes the lead-in.
  if (leadIn && unit.isBlockStart && MODAL_ENDING_PATTERN.test(leadIn.text)) return true;
  // In "Selling food? Keep it fresh." the question is the answer's condition.
  if (previous.isQuestion && previous.isFragment && !unit.isBlockStart) return true;
  if (unit.isImperative || unit.isEnumerated) return false;
  if (!unit.isListItem || !unit.isBlockStart)
    return unit.isFragment && unit.size.wordCount <= MAX_FRAGMENT_WORD_COUNT;
  if (leadIn)
    return unit.isFragment || LIST_CONTINUATION_PATTERN.test(block.sentences[0]);
  return unit.isFragment && unit.size.wordCount <= MAX_BARE_ITEM_WORD_COUNT;
}

function needsNext(unit: Unit, next: Unit | undefined): boolean {
  if (
    unit.kind === 'label' ||
    endsWithColon(unit) ||
    UNFINISHED_PATTERN.test(unit.text.slice(-10))
  )
    return true;
  if (next?.kind !== 'sentence') return false;
  const isSignpost =
    unit.cues.has('signpost') &&
    !unit.text.includes(': ') &&
    unit.size.wordCount <= MAX_SIGNPOST_WORD_COUNT;
  const trailsIntoNext =
    unit.isBlockEnd &&
    /(?:\.\.\.|…)$/.test(unit.text) &&
    (next.isListItem || unit.size.wordCount <= MAX_FRAGMENT_WORD_COUNT);
  return (
    isSignpost ||
    trailsIntoNext ||
    (unit.cues.has('concession') && (next.isReversal || next.dependency === 1))
  );
}

/** Sets each unit's role, quality and links to its neighbours, in place. */
export function assessUnits(units: Unit[], blocks: Block[], isSpeech: boolean): void {
  // The depth of the heading of the references or credits that the unit is under.
  let backMatterDepth = Infinity;
  let leadIn: Unit | null = null;
  let heading: Unit | null = null;
  let isQuoted = false;
  // Some authors indent their own text as a block quotation.
  const isMostlyQuotation =
    getRatio(units, ({ blockIndex }) => blocks[blockIndex].kind === 'quotation') > 0.5;
  units.forEach((unit, index) => {
    const block = blocks[unit.blockIndex];
    const previous = units[index - 1];
    const next = units[index + 1];
    // A table of contents near the start may be the parent of the real sections.
    const isInTail = index > units.length * BACK_MATTER_START_RATIO;
    if (unit.kind === 'heading' && (block.depth <= backMatterDepth || !isInTail)) {
      backMatterDepth =
        BACK_MATTER_HEADING_PATTERN.test(unit.text) ||
        (isInTail &&
          (unit.cues.has('boilerplate') ||
            unit.key === 'notes' ||
            POSTSCRIPT_HEADING_PATTERN.test(unit.text)))
          ? block.depth
          : Infinity;
    }
    unit.role = backMatterDepth < Infinity ? 'boilerplate' : getRole(unit);
    unit.quality = getQuality(unit, block, isSpeech);
    if (unit.kind === 'heading') {
      heading = unit;
      return;
    }
    // A link in the last lines is mostly a promotion.
    if (index >= units.length * CLOSING_START_RATIO && getLinkRatio(unit, block) > 0)
      unit.quality *= 0.5;

    if (!unit.isListItem) leadIn = null;
    else if (previous && !previous.isListItem)
      leadIn = endsWithColon(previous) ? previous : null;
    if (unit.isBlockStart)
      isQuoted =
        (block.kind === 'quotation' && !isMostlyQuotation) ||
        (block.kind === 'paragraph' &&
          previous?.kind === 'sentence' &&
          endsWithColon(previous) &&
          ATTRIBUTION_PATTERN.test(previous.text));
    unit.isQuoted = isQuoted || block.kind === 'quotation';
    if (isQuoted) unit.quality *= 0.3;
    const followsRemovedContent =
      unit.isBlockStart && blocks[unit.blockIndex - 1]?.precedesRemovedContent;
    const isCaption =
      unit.isFragment && unit.isBlockEnd && !unit.isListItem && unit.kind === 'sentence';
    if (followsRemovedContent && (unit.dependency === 1 || isCaption))
      unit.quality *= 0.2;
    unit.needsPrevious =
      index > 0 &&
      unit.kind === 'sentence' &&
      (isQuoted ||
        needsPrevious(unit, previous, block, leadIn) ||
        isProhibitedItem(unit, leadIn ?? heading));
    if (endsWithColon(unit) && hasLostSequel(unit, next, blocks)) detachLeadIn(unit);
    unit.needsNext = needsNext(unit, next);
  });
  linkEnclosures(units);
  linkListItems(units, blocks);
  if (isSpeech) return;
  demoteAttributions(units);
  demoteSignOff(units);
}
