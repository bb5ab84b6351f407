import type { Block } from '../parse/types';
import { terminate } from '../text/sentenceCase';
import { measureText } from '../text/textLimit';
import { OPENING_QUOTE_PATTERN, SUMMARY_LABEL_PATTERN } from './lexicon/patterns';
import { LAST_RESORT_QUALITY } from './quality';
import type { Unit } from './types';

/** A lead-in after which the next paragraph is someone else's words. */
const ATTRIBUTION_PATTERN =
  /\b(?:quot\w+|says|said|writes|wrote|argues|asserts|replied|responded|told me|points out|puts? it|according to|excerpt|tweet\w*|words of)\b[^.]*:$/i;
const QUOTE_MARK_PATTERN = /["“”]/;

/** True when `block` holds someone else's words. A labelled callout is the author's. */
function isQuotedBlock(block: Block, previous: Block | undefined): boolean {
  const leadIn = previous?.sentences.at(-1) ?? '';
  if (block.kind === 'quotation')
    return (
      !SUMMARY_LABEL_PATTERN.test(block.sentences[0]) &&
      !SUMMARY_LABEL_PATTERN.test(leadIn)
    );
  return (
    block.kind === 'paragraph' &&
    leadIn.endsWith(':') &&
    !previous?.precedesRemovedContent &&
    ATTRIBUTION_PATTERN.test(leadIn)
  );
}

/** A label, a lead-in or a sentence with quotation marks of its own is omitted instead. */
function addQuoteMarks(unit: Unit): void {
  if (unit.needsNext || QUOTE_MARK_PATTERN.test(unit.text)) {
    if (!OPENING_QUOTE_PATTERN.test(unit.text)) unit.quality *= LAST_RESORT_QUALITY;
    return;
  }
  unit.text = `“${terminate(unit.text)}”`;
  unit.standaloneText = `“${terminate(unit.standaloneText)}”`;
  unit.size = measureText(unit.text);
}

/**
 * Keeps block quotations from reading as the author's words. They are omitted, unless they
 * are most of the source, as in reading notes: then each sentence gets quotation marks.
 */
export function assessQuotations(units: Unit[], blocks: Block[]): void {
  const quotedFlags = blocks.map((block, index) =>
    isQuotedBlock(block, blocks[index - 1])
  );
  const quotedUnits = units.filter(({ blockIndex }) => quotedFlags[blockIndex]);
  for (const unit of quotedUnits) unit.isQuoted = true;
  // With no other sentence, the author has indented their own text.
  if (units.every(({ kind, isQuoted }) => isQuoted || kind === 'heading')) return;

  const isMostlyQuoted = quotedUnits.length > units.length / 2;
  for (const unit of quotedUnits) {
    if (isMostlyQuoted) addQuoteMarks(unit);
    else {
      unit.quality *= LAST_RESORT_QUALITY;
      unit.needsPrevious = unit.index > 0 && unit.kind === 'sentence';
    }
  }
}
