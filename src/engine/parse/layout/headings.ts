import type { Draft, DraftBlock } from '../draft';
import { countWords, endsMidPhrase, endsWithTerminator } from '../textShape';

const MAX_TITLE_LENGTH = 110;
const MAX_HEADING_LENGTH = 70;
/** A longer line that ends with a colon is a sentence that introduces its list. */
const MAX_LABEL_WORD_COUNT = 3;
const MIN_BODY_LENGTH = 60;
const MAX_HEADING_DEPTH = 6;
const INFERRED_HEADING_DEPTH = 2;

/** "2. ", "#3 ", "1.2 ", "Tip 4: " or "Step five – ", but not the count in "10 ways". */
const HEADING_NUMBER_PATTERN =
  /^(?:#?\d{1,2}(?:[.):]| [-–—]) +|#\d{1,2} +|\d\.\d\.? (?=[A-Z])|\d\ufe0f?\u20e3 *|(?:[Tt]ip|[Ss]tep|Rule|Lesson|Part|Mistake|Reason|Myth|Principle|Habit|Chapter) #?(?:\d{1,2}|[Oo]ne|[Tt]wo|[Tt]hree|[Ff]our|[Ff]ive|[Ss]ix|[Ss]even|[Ee]ight|[Nn]ine|[Tt]en)(?:[.:)]| ?[-–—]) +)/;

/** Converts `block` to a heading without its number or final colon. */
export function createHeading(block: DraftBlock, depth: number): DraftBlock {
  const text = block.text.replace(HEADING_NUMBER_PATTERN, '');
  const isOrdered = block.isOrdered || text !== block.text;
  return {
    kind: 'heading',
    depth,
    text: text.replace(/ ?[:：]$/, ''),
    ...(isOrdered && { isOrdered }),
  };
}

/** A short line with no sentence punctuation, other than a final question mark. */
function isLabel({ text }: DraftBlock, maxLength: number): boolean {
  if (text.length > maxLength || endsMidPhrase(text)) return false;
  if (/[:：]$/.test(text)) return countWords(text) <= MAX_LABEL_WORD_COUNT;
  if (/^[—–"“(@]|https?:|[a-z]{4}[.!?] |[;。]/.test(text)) return false;
  return text.endsWith('?') || !endsWithTerminator(text);
}

function isBodyParagraph(block: DraftBlock | undefined): boolean {
  return (
    block?.kind === 'paragraph' &&
    block.text.length >= MIN_BODY_LENGTH &&
    (endsWithTerminator(block.text) || !isLabel(block, MAX_TITLE_LENGTH))
  );
}

/** True when `block` is a label above a list or above a paragraph of prose. */
function isHeadingLine(block: DraftBlock, nextBlock: DraftBlock | undefined): boolean {
  return (
    block.kind === 'paragraph' &&
    isLabel(block, MAX_HEADING_LENGTH) &&
    (nextBlock?.kind === 'list_item' || isBodyParagraph(nextBlock))
  );
}

/** "2. Cut the menu" between two paragraphs is a heading, not an item of a list. */
function isNumberedHeading(blocks: DraftBlock[], index: number): boolean {
  const block = blocks[index];
  const nextBlock = blocks[index + 1];
  return (
    block.kind === 'list_item' &&
    block.isOrdered === true &&
    !blocks[index - 1]?.isOrdered &&
    isLabel(block, MAX_TITLE_LENGTH) &&
    nextBlock?.kind === 'paragraph' &&
    nextBlock.text.length > block.text.length
  );
}

/** A line that is all bold is a heading, one level below the marked heading above it. */
function markBoldHeadings(blocks: DraftBlock[]): DraftBlock[] {
  let parentDepth = 1;
  return blocks.map((block, index) => {
    if (block.kind === 'heading') parentDepth = block.depth;
    const isBoldLine =
      block.boldPrefix === block.text.replace(/:$/, '') ||
      block.boldPrefix === block.text;
    return isBoldLine && isHeadingLine(block, blocks[index + 1])
      ? createHeading(block, Math.min(parentDepth + 1, MAX_HEADING_DEPTH))
      : block;
  });
}

function markHeadings(blocks: DraftBlock[]): DraftBlock[] {
  const headingFlags = blocks.map(
    (block, index) =>
      isHeadingLine(block, blocks[index + 1]) || isNumberedHeading(blocks, index)
  );
  // A question on its own line is rhetoric unless the text has other headings.
  const hasStatementHeading = blocks.some(
    ({ text }, index) => index > 0 && headingFlags[index] && !text.endsWith('?')
  );
  return blocks.map((block, index) =>
    headingFlags[index] && (hasStatementHeading || !block.text.endsWith('?'))
      ? createHeading(block, INFERRED_HEADING_DEPTH)
      : block
  );
}

/** True when the first block is a standalone line above structured or punctuated text. */
function hasTitleLine([firstBlock, ...blocks]: DraftBlock[]): boolean {
  return (
    firstBlock?.kind === 'paragraph' &&
    isLabel(firstBlock, MAX_TITLE_LENGTH) &&
    blocks.some((block) => block.kind !== 'paragraph' || isBodyParagraph(block))
  );
}

/** Finds the title and the headings of a text that does not mark them. */
export function inferHeadings(draft: Draft): Draft {
  const hasMarkedHeading = draft.blocks.some(({ kind }) => kind === 'heading');
  const blocks = hasMarkedHeading
    ? markBoldHeadings(draft.blocks)
    : markHeadings(draft.blocks);
  if (draft.title || !hasTitleLine(draft.blocks)) return { ...draft, blocks };

  const isListHeading = (index: number): boolean =>
    blocks[index].kind === 'heading' && blocks[index + 1]?.kind === 'list_item';
  const isFirstOfSeveralHeadings =
    blocks[0].isOrdered ||
    (isListHeading(0) && blocks.some((_, index) => index > 0 && isListHeading(index)));
  if (isFirstOfSeveralHeadings) return { ...draft, blocks };
  return { ...draft, title: blocks[0].text.replace(/:$/, ''), blocks: blocks.slice(1) };
}
