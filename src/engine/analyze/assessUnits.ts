import type { Block } from '../parse/types';
import { endsWithEllipsis, isTerminated } from '../text/sentenceCase';
import {
  demoteAttributions,
  demoteSignOff,
  linkEnclosures,
  linkListItems,
} from './assessParagraphs';
import { assessQuotations } from './assessQuotations';
import { closeLeadIn, endsWithColon } from './leadIns';
import {
  BACK_MATTER_HEADING_PATTERN,
  POSTSCRIPT_HEADING_PATTERN,
} from './lexicon/patterns';
import { isProhibitedItem } from './isProhibitedItem';
import { needsPrevious } from './needsPrevious';
import { getLinkRatio, getQuality } from './quality';
import type { SentenceRole, Unit } from './types';

/** A line that the next one completes, with no colon between them. */
const UNFINISHED_PATTERN =
  /,$| (?:as|like|is|are|that|the|an?|and|but|or|because|including|says?|said|(?:when|if) (?:you|we))$/;
const POINTING_PATTERN =
  /\b(?:this|following) (?:\w+ )?\w+:$|\b(?:like this|like so|below|look(?:s|ed)? like.{0,30}):$/;
const DENIAL_PATTERN =
  /^(?!.*(?:\b[Ii]f | - )).*(?:\b(?:is|are|was)(?: not|n['’]t)|['’](?:s|re) not) [^,;:—–]*\.$/;
const CORRECTION_PATTERN = /^(?:It(?:['’]s| is| was)|They(?:['’]re| are)) (?!not )/;
const BACK_MATTER_START_RATIO = 0.7;
const CLOSING_START_RATIO = 0.92;
const MAX_TRAILING_WORD_COUNT = 8;
const MAX_SIGNPOST_WORD_COUNT = 26;

/** "Thanks to the rain, we saved water" gives a cause and thanks nobody. */
function isCausalThanks({ tokens }: Unit): boolean {
  if (tokens[0]?.word !== 'thanks' || tokens[1]?.word !== 'to') return false;
  const commaIndex = tokens.findIndex(({ word }) => word === ',');
  return commaIndex > 0 && tokens[commaIndex + 1]?.classes.subjectPronoun === true;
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
  const needsContent =
    unit.isFragment ||
    unit.promisedCount !== null ||
    unit.cues.has('signpost') ||
    unit.tokens.some(({ classes }) => classes.demonstrative) ||
    POINTING_PATTERN.test(unit.text);
  const closedText = needsContent ? null : closeLeadIn(unit.text);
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

/** "The problem isn't the oven." says what is true only with the next sentence: "It's the flour." */
function isCorrectedByNext({ text }: Unit, next: Unit): boolean {
  return (
    next.dependency === 1 &&
    CORRECTION_PATTERN.test(next.text) &&
    DENIAL_PATTERN.test(text)
  );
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
    endsWithEllipsis(unit.text) &&
    (next.isListItem || unit.size.wordCount <= MAX_TRAILING_WORD_COUNT);
  return (
    isSignpost ||
    trailsIntoNext ||
    isCorrectedByNext(unit, next) ||
    (unit.cues.has('concession') && (next.isReversal || next.dependency === 1))
  );
}

function isBackMatterHeading({ text, key, cues }: Unit, isInTail: boolean): boolean {
  return (
    BACK_MATTER_HEADING_PATTERN.test(text) ||
    (isInTail &&
      (cues.has('boilerplate') ||
        key === 'notes' ||
        POSTSCRIPT_HEADING_PATTERN.test(text)))
  );
}

/** Sets each unit's `role`. Everything under a heading of references or credits is boilerplate. */
function assignRoles(units: Unit[]): void {
  let backMatterDepth = Infinity;
  for (const unit of units) {
    const { depth } = unit;
    // A table of contents near the start may be the parent of the real sections.
    const isInTail = unit.index > units.length * BACK_MATTER_START_RATIO;
    if (unit.kind === 'heading' && (depth <= backMatterDepth || !isInTail))
      backMatterDepth = isBackMatterHeading(unit, isInTail) ? depth : Infinity;
    if (isCausalThanks(unit)) unit.cues.delete('boilerplate');
    unit.role = backMatterDepth < Infinity ? 'boilerplate' : getRole(unit);
  }
}

/** True for a caption of removed content, a remark on it, or a lead-in to it with no colon. */
function belongsToRemovedContent(unit: Unit, blocks: Block[]): boolean {
  const isParagraphEnd = unit.isBlockEnd && !unit.isListItem && unit.kind === 'sentence';
  const followsContent =
    unit.isBlockStart && blocks[unit.blockIndex - 1]?.precedesRemovedContent;
  if (followsContent && (unit.dependency === 1 || (isParagraphEnd && unit.isFragment)))
    return true;
  return (
    isParagraphEnd &&
    blocks[unit.blockIndex].precedesRemovedContent === true &&
    !isTerminated(unit.text)
  );
}

/** Sets the `quality` and `needsNext` of a sentence or a label from what surrounds it. */
function assessContext(unit: Unit, units: Unit[], blocks: Block[]): void {
  const next: Unit | undefined = units[unit.index + 1];
  // A link in the last lines is mostly a promotion.
  if (
    unit.index >= units.length * CLOSING_START_RATIO &&
    getLinkRatio(unit, blocks[unit.blockIndex]) > 0
  )
    unit.quality *= 0.5;
  const trailsIntoHeading = next?.kind === 'heading' && endsWithEllipsis(unit.text);
  const trailsIntoQuotation =
    unit.isBlockEnd &&
    blocks[unit.blockIndex + 1]?.kind === 'quotation' &&
    !unit.isListItem &&
    !isTerminated(unit.text);
  if (trailsIntoHeading || trailsIntoQuotation || belongsToRemovedContent(unit, blocks))
    unit.quality *= 0.2;
  if (endsWithColon(unit) && hasLostSequel(unit, next, blocks)) detachLeadIn(unit);
  unit.needsNext = needsNext(unit, next);
}

/** Sets each unit's role, quality and links to its neighbours, in place. */
export function assessUnits(units: Unit[], blocks: Block[], isSpeech: boolean): void {
  assignRoles(units);
  for (const unit of units) {
    unit.quality = getQuality(unit, blocks[unit.blockIndex], isSpeech);
    if (unit.kind !== 'heading') assessContext(unit, units, blocks);
  }
  linkListItems(units);
  for (const unit of units) {
    if (unit.index === 0 || unit.kind !== 'sentence') continue;
    const leadIn = unit.parent && endsWithColon(unit.parent) ? unit.parent : null;
    unit.needsPrevious =
      needsPrevious(unit, units[unit.index - 1], blocks[unit.blockIndex], leadIn) ||
      isProhibitedItem(unit, units[unit.headingIndex] ?? null);
  }
  linkEnclosures(units);
  assessQuotations(units, blocks);
  if (isSpeech) return;
  demoteAttributions(units);
  demoteSignOff(units);
}
