import { countWords } from '../../text/countWords';
import type { Draft, DraftBlock } from '../draft';
import { endsMidPhrase, endsWithTerminator } from '../textShape';
import { markNumberedParagraphs, removeNumberLabel } from './numberLabels';

const MAX_TITLE_LENGTH = 110;
const MAX_HEADING_LENGTH = 70;
/** A longer line that ends with a colon is a sentence that introduces its list. */
const MAX_LABEL_WORD_COUNT = 3;
/** A longer first line is the title, even above a list. */
const MAX_SECTION_NAME_WORD_COUNT = 5;
const MIN_BODY_LENGTH = 60;
const MIN_INFERRED_DEPTH = 2;
const MIN_ARTICLE_PARAGRAPH_COUNT = 5;
const EXCLAIMED_TITLE_PATTERN =
  /^(?!(?:Hi|Hey|Hello|Welcome|Good|Happy|Dear|I|We)\b)[^.!?]{10,60}!$/;
/** A line that joins two examples. */
const CONNECTOR_PATTERN = /^(?:or|and|but|also|like|versus|vs\.?|for example):$/i;
const QUOTATION_PATTERN = /^["“][^"“”]{20,}["”]$/;
/** An ellipsis that continues the text before a heading, and a final colon. */
const HEADING_AFFIX_PATTERN = /^(?:\.{3,}|…) ?| ?[:：]$/g;

/** Converts `block` to a heading without its number, opening ellipsis or final colon. */
export function createHeading(block: DraftBlock, depth: number): DraftBlock {
  const text = removeNumberLabel(block.text);
  const isOrdered = block.isOrdered || text !== block.text;
  return {
    kind: 'heading',
    depth,
    text: text.replace(HEADING_AFFIX_PATTERN, ''),
    ...(isOrdered && { isOrdered }),
  };
}

/** A short line with no sentence punctuation, other than a final question mark. */
function isLabel({ text }: DraftBlock, maxLength: number): boolean {
  if (text.length > maxLength || endsMidPhrase(text)) return false;
  if (/[:：]$/.test(text))
    return countWords(text) <= MAX_LABEL_WORD_COUNT && !CONNECTOR_PATTERN.test(text);
  if (/^(?:\d+:\d\d |[—–"“(@]|Note:|P\.?S\b)|https?:|[a-z]{4}[.!?] |[;。]/.test(text))
    return false;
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
    block.depth === 0 &&
    !blocks[index - 1]?.isOrdered &&
    isLabel(
      { ...block, text: block.text.replace(/[.!](?: |$)/g, ' ').trim() },
      MAX_TITLE_LENGTH
    ) &&
    ((nextBlock?.kind !== 'list_item' &&
      nextBlock?.kind !== 'heading' &&
      nextBlock?.text.length > block.text.length) ||
      (nextBlock?.kind === 'list_item' &&
        !nextBlock.isOrdered &&
        nextBlock.depth === block.depth))
  );
}

/**
 * A bold line always qualifies. A plain line does only in a text without marked headings,
 * and a question only beside other headings, because alone it is rhetoric.
 */
function canBeHeading(
  block: DraftBlock,
  hasMarkedHeadings: boolean,
  hasPlainHeading: boolean
): boolean {
  const isBoldLine =
    block.boldPrefix === block.text || `${block.boldPrefix}:` === block.text;
  return (
    isBoldLine || (!hasMarkedHeadings && (hasPlainHeading || !block.text.endsWith('?')))
  );
}

/** True for an image or a quotation, under which a short line is a caption or an attribution. */
function isCaptioned(block: DraftBlock | undefined): boolean {
  return (
    block?.precedesRemovedContent === true ||
    (block?.kind === 'paragraph' && QUOTATION_PATTERN.test(block.text))
  );
}

/** An inferred heading is one level below the marked heading above it. */
function markHeadings(blocks: DraftBlock[]): DraftBlock[] {
  const lineFlags = blocks.map((block, index) => isHeadingLine(block, blocks[index + 1]));
  const hasMarkedHeadings = blocks.filter(({ kind }) => kind === 'heading').length > 1;
  const hasPlainHeading = blocks.some(
    ({ text }, index) => index > 0 && lineFlags[index] && !text.endsWith('?')
  );
  let depth = MIN_INFERRED_DEPTH;
  return blocks.map((block, index) => {
    if (block.kind === 'heading')
      depth = hasMarkedHeadings ? block.depth + 1 : block.depth;
    const isCaption = !block.boldPrefix && isCaptioned(blocks[index - 1]);
    const isHeading =
      isNumberedHeading(blocks, index) ||
      (lineFlags[index] &&
        !isCaption &&
        canBeHeading(block, hasMarkedHeadings, hasPlainHeading));
    return isHeading ? createHeading(block, depth) : block;
  });
}

/** "Keep a backup!" above an article. A greeting or the first line of a post is no title. */
function isExclaimedTitle({ text }: DraftBlock, blocks: DraftBlock[]): boolean {
  return (
    EXCLAIMED_TITLE_PATTERN.test(text) &&
    blocks.filter(isBodyParagraph).length >= MIN_ARTICLE_PARAGRAPH_COUNT
  );
}

/** True when the first block is a standalone line above structured or punctuated text. */
function hasTitleLine([firstBlock, ...blocks]: DraftBlock[]): boolean {
  if (
    firstBlock?.kind !== 'paragraph' ||
    !(isLabel(firstBlock, MAX_TITLE_LENGTH) || isExclaimedTitle(firstBlock, blocks)) ||
    blocks.length === 0
  )
    return false;
  // "I quit my job" above another unpunctuated line opens a story told in single lines.
  const opensStory =
    /^(?:I|We) /.test(firstBlock.text) &&
    isLabel(blocks[0], MAX_TITLE_LENGTH) &&
    blocks[0].kind === 'paragraph' &&
    !isHeadingLine(blocks[0], blocks[1]);
  const isPunctuated =
    !endsWithTerminator(firstBlock.text) &&
    blocks.length > 1 &&
    blocks.every(({ text }) => endsWithTerminator(text));
  return (
    !opensStory &&
    (isPunctuated ||
      blocks.some((block) => block.kind !== 'paragraph' || isBodyParagraph(block)))
  );
}

/** Finds the title and the headings of a text that does not mark them. */
export function inferHeadings(draft: Draft): Draft {
  const blocks = markHeadings(markNumberedParagraphs(draft.blocks));
  if (draft.title || !hasTitleLine(draft.blocks)) return { ...draft, blocks };

  const isListHeading = (index: number): boolean =>
    blocks[index].kind === 'heading' && blocks[index + 1]?.kind === 'list_item';
  const isFirstOfSeveralHeadings =
    (blocks[0].isOrdered && blocks.slice(1).some(({ isOrdered }) => isOrdered)) ||
    (isListHeading(0) &&
      countWords(blocks[0].text) <= MAX_SECTION_NAME_WORD_COUNT &&
      blocks.some((_, index) => index > 0 && isListHeading(index)));
  if (isFirstOfSeveralHeadings) return { ...draft, blocks };
  return { ...draft, title: blocks[0].text.replace(/:$/, ''), blocks: blocks.slice(1) };
}
