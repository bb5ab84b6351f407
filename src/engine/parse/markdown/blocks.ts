import type { Lexer, MarkedToken, Token, Tokens } from 'marked';

import { startsWithLowercase } from '../../sentences/letterCase';
import type { DraftBlock } from '../draft';
import { continuesSentence, joinLines, measureWrapWidth } from '../layout/hardWrap';
import { createHeading } from '../layout/headings';
import { readLines, type Line } from '../layout/lines';
import { collapseWhitespace } from '../normalizeText';
import { endsWithTerminator } from '../textShape';
import { readInline } from './inline';

/** A longer line that ends a sentence is a paragraph typed with a single newline. */
const MAX_SENTENCE_LINE_LENGTH = 160;
const MIN_WRAPPED_LINE_LENGTH = 55;
const BOLD_LINE_PATTERN = /^\*\*[^*]+\*\*:?$/;
const BOLD_LABEL_PATTERN = /^\*\*[^*]+(?::\*\*|\*\*:)/;
/** An italic line under an image. */
const CAPTION_PATTERN = /^(?:\*[^*]{1,200}\*|_[^_]{1,200}_)$/;
const TABLE_BORDER_PATTERN = /^[| :-]+$/;
const ATTRIBUTION_PATTERN = /^(?:[—–―]|--) ?\S/;

type Container = Pick<DraftBlock, 'kind' | 'depth' | 'isOrdered'>;

interface Reader {
  lexer: Lexer;
  blocks: DraftBlock[];
  followsImage: boolean;
}

function isSoftBreak(line: Line, nextLine: Line, isWrapped: boolean): boolean {
  if (continuesSentence(line, nextLine)) return true;
  if (BOLD_LABEL_PATTERN.test(nextLine.text) || ATTRIBUTION_PATTERN.test(nextLine.text))
    return false;
  if (startsWithLowercase(nextLine.text) && isWrapped) return true;
  if (BOLD_LINE_PATTERN.test(line.text)) return false;
  if (endsWithTerminator(line.text)) return line.text.length <= MAX_SENTENCE_LINE_LENGTH;
  return (
    isWrapped || (line.text.length >= MIN_WRAPPED_LINE_LENGTH && !line.text.endsWith(':'))
  );
}

/** Note apps show each newline as a line break, so a soft break may separate two blocks. */
function splitParagraph(markdown: string): Line[] {
  const lines = readLines(markdown);
  if (lines.length < 2) return lines;
  const lastText = lines[lines.length - 1].text;
  const isWrapped =
    endsWithTerminator(lastText) ||
    lastText.endsWith(':') ||
    measureWrapWidth(lines) !== null;
  return joinLines(lines, (line, nextLine) => isSoftBreak(line, nextLine, isWrapped));
}

function markRemovedContent({ blocks }: Reader): void {
  if (blocks.length > 0) blocks[blocks.length - 1].precedesRemovedContent = true;
}

function readParagraph(markdown: string, container: Container, reader: Reader): void {
  for (const line of splitParagraph(markdown)) {
    const { hasImage, ...content } = readInline(line.text, reader.lexer);
    if (container.kind === 'quotation' && ATTRIBUTION_PATTERN.test(content.text))
      continue;
    if (reader.followsImage && CAPTION_PATTERN.test(line.text)) continue;
    reader.followsImage = hasImage === true && !content.text;
    const isItem = line.marker && container.kind === 'paragraph';
    const item = {
      kind: 'list_item',
      depth: 0,
      isOrdered: line.marker === 'number',
    } as const;
    // The cell borders of a row of images are no text.
    if (hasImage && TABLE_BORDER_PATTERN.test(content.text)) content.text = '';
    if (content.text) reader.blocks.push({ ...(isItem ? item : container), ...content });
    if (hasImage) markRemovedContent(reader);
  }
}

/** An item's paragraphs form one block, up to its first nested list or quotation. */
function readListItem(item: Tokens.ListItem, container: Container, reader: Reader): void {
  const { blocks } = reader;
  const start = blocks.length;
  readTokens(item.tokens, container, reader);
  const firstBlock = blocks[start];
  const isItemParagraph = (block?: DraftBlock): boolean =>
    block?.kind === 'list_item' && block.depth === container.depth;
  while (isItemParagraph(firstBlock) && isItemParagraph(blocks[start + 1])) {
    const [{ text, linkTexts = [], emphasizedTexts, precedesRemovedContent }] =
      blocks.splice(start + 1, 1);
    const isClosed =
      endsWithTerminator(firstBlock.text) ||
      /[:,]$/.test(firstBlock.text) ||
      startsWithLowercase(text);
    firstBlock.text += `${isClosed ? '' : '.'} ${text}`;
    firstBlock.linkTexts = [...(firstBlock.linkTexts ?? []), ...linkTexts];
    if (emphasizedTexts) (firstBlock.emphasizedTexts ??= []).push(...emphasizedTexts);
    firstBlock.precedesRemovedContent ||= precedesRemovedContent;
  }
}

/** Word processors indent paragraphs, which Markdown reads as code. */
function isIndentedProse({ codeBlockStyle, text }: Tokens.Code): boolean {
  const content = text.trim();
  const isSentence =
    /^["“]?[A-Z][a-z'’]*,? /.test(content) && endsWithTerminator(content);
  return (
    codeBlockStyle === 'indented' &&
    (isSentence || content.startsWith('- ')) &&
    !/[{}=]/.test(content)
  );
}

function readToken(token: MarkedToken, container: Container, reader: Reader): void {
  switch (token.type) {
    case 'heading': {
      const text = collapseWhitespace(readInline(token.text, reader.lexer).text);
      // A "---" divider directly under a paragraph is not a heading's underline.
      const isParagraph = !token.raw.trimStart().startsWith('#') && text.endsWith('.');
      if (isParagraph) return readParagraph(token.text, container, reader);
      if (text) reader.blocks.push(createHeading({ ...container, text }, token.depth));
      return;
    }
    case 'blockquote':
      return readTokens(token.tokens, { kind: 'quotation', depth: 0 }, reader);
    case 'list': {
      const depth = container.kind === 'list_item' ? container.depth + 1 : 0;
      const itemContainer: Container = {
        kind: 'list_item',
        depth,
        ...(token.ordered && { isOrdered: true }),
      };
      return token.items.forEach((item) => readListItem(item, itemContainer, reader));
    }
    case 'code':
      return isIndentedProse(token)
        ? readParagraph(token.text, container, reader)
        : markRemovedContent(reader);
    case 'table':
      return markRemovedContent(reader);
    case 'html':
      return readParagraph(collapseWhitespace(token.text), container, reader);
    case 'paragraph':
    case 'text':
      return readParagraph(token.text, container, reader);
  }
}

function readTokens(tokens: Token[], container: Container, reader: Reader): void {
  for (const token of tokens) readToken(token as MarkedToken, container, reader);
}

/** Lexes block structure first; `readInline` lexes only the blocks that contain markup. */
export function readBlocks(markdown: string, lexer: Lexer): DraftBlock[] {
  const reader: Reader = { lexer, blocks: [], followsImage: false };
  readTokens(lexer.blockTokens(markdown, []), { kind: 'paragraph', depth: 0 }, reader);
  return reader.blocks;
}
