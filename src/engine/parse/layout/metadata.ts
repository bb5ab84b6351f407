import type { DraftBlock } from '../draft';
import { endsWithTerminator } from '../textShape';

const MAX_METADATA_LENGTH = 120;
/** Bylines, dates and properties are metadata only among this many first blocks. */
const HEADER_BLOCK_COUNT = 8;

const READING_TIME = String.raw`(?:.+ [·•|] )?\d+[- ]min(?:ute)?s? read(?: [·•|] .+)?`;
const IMAGE_CREDIT = '(?:photo|image|illustration|pic)(?: by| credit:|:) .+';
const BUTTON_LABEL = String.raw`advertisement|skip to (?:main )?content|subscribe(?: now)?|share(?: this(?: post| article| story)?| on \w+)?|copy link|member-only story`;
const PAGE_LABEL_PATTERN = new RegExp(
  String.raw`^(?:${READING_TIME}|${IMAGE_CREDIT}|${BUTTON_LABEL}|(?:©|copyright ©?) ?\d{4}.*|(?:source|url|link): https?:\S+)$`,
  'i'
);

const MONTH = String.raw`(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)[a-z]*\.?`;
const DATE = String.raw`(?:[A-Z][a-z]+day, )?(?:${MONTH} \d{1,2}(?:st|nd|rd|th)?,? \d{4}|\d{1,2} ${MONTH},? \d{4}|\d{4}-\d\d-\d\d)`;
const DATELINE = `(?:(?:Published|Posted|Updated|Last updated):?(?: on)? )?${DATE}(?: [·•|/–-] [^.]+)?`;
const BYLINE = String.raw`(?:[Bb]y|Written by|Posted by)(?: [A-Z][^\s,]*,?| and){2,7}(?: [·•|–-] .+| on ${DATE})?`;
/** Notion exports a page's properties as lines under its title. */
const PROPERTY =
  '(?:(?:Created|Last edited)(?: by| time)?|Tags|Status|Owner|Category|Date|Author): [^.]+';
const HEADER_PATTERN = new RegExp(
  `^(?:${DATELINE}|${BYLINE}|${PROPERTY}|Follow|Listen|Sign in)$`
);

const CONTENTS_PATTERN = /^(?:(?:table of )?contents|on this page|in this article):?$/i;

function isMetadata({ kind, text }: DraftBlock, index: number): boolean {
  if (kind !== 'paragraph' || text.length > MAX_METADATA_LENGTH) return false;
  return (
    PAGE_LABEL_PATTERN.test(text) ||
    (index < HEADER_BLOCK_COUNT && HEADER_PATTERN.test(text))
  );
}

function isContentsEntry(block: DraftBlock | undefined): boolean {
  if (!block || block.kind === 'heading' || block.text.length > MAX_METADATA_LENGTH)
    return false;
  return (
    block.kind === 'list_item' ||
    (/^\d/.test(block.text) && !endsWithTerminator(block.text))
  );
}

function removeTableOfContents(blocks: DraftBlock[]): DraftBlock[] {
  const start = blocks.findIndex(({ text }) => CONTENTS_PATTERN.test(text));
  if (start < 0) return blocks;
  let end = start + 1;
  while (isContentsEntry(blocks[end])) end += 1;
  // With nothing after it, the list is the text itself: "Contents" of a box.
  return end < blocks.length ? [...blocks.slice(0, start), ...blocks.slice(end)] : blocks;
}

/** Removes the bylines, dates, buttons and table of contents that surround an article. */
export function removeMetadata(blocks: DraftBlock[]): DraftBlock[] {
  return removeTableOfContents(blocks).filter(
    (block, index) => !isMetadata(block, index)
  );
}
