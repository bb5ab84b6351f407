import type { Section } from '@/engine';

import { createDocumentBlocks } from './documentBlocks';
import type { Block, DocumentFormat, ListBlock, TextLine } from './documentBlocks';

/** A URL without the punctuation that ends its sentence. Parentheses must be paired. */
const URL_PATTERN =
  /(https?:\/\/(?:[^\s<>()]|\([^\s<>()]*\))*(?:[^\s<>().,;:!?'"”’\]]|\([^\s<>()]*\)))/;
/** An underscore is syntax only at a word boundary, and an ampersand only in an entity. */
const INLINE_SYNTAX_PATTERN = /[\\`*[\]<~|]|\b_+|_+\b|&(?=#?\w+;)/g;
/** The position in a line at which a backslash disables a heading, quote, rule or list. */
const BLOCK_SYNTAX_PATTERN = /^(?=[#>+=-])|^\d+(?=[.)](?:\s|$))/;
const HARD_LINE_BREAK = '  \n';

/** A URL becomes an autolink, because a backslash inside it would alter the address. */
function escapeInline(text: string): string {
  return text
    .split(URL_PATTERN)
    .map((segment, index) =>
      index % 2 === 1
        ? `<${segment}>`
        : segment.replace(INLINE_SYNTAX_PATTERN, (syntax) => syntax.replace(/./g, '\\$&'))
    )
    .join('');
}

function renderBoldText({ prefix, boldText, suffix }: TextLine): string {
  if (!boldText) {
    return '';
  }
  // CommonMark ignores `**` between punctuation and a letter, as in unspaced CJK text.
  const isAdjacentToText = /\S$/.test(prefix) || /^\S/.test(suffix);
  const text = escapeInline(boldText);
  return isAdjacentToText ? `<strong>${text}</strong>` : `**${text}**`;
}

function renderLine(line: TextLine): string {
  const text =
    escapeInline(line.prefix) + renderBoldText(line) + escapeInline(line.suffix);
  return text.replace(BLOCK_SYNTAX_PATTERN, '$&\\');
}

function renderList({ startNumber, items }: ListBlock): string {
  return items
    .map((blocks, index) => {
      const marker = startNumber === null ? '- ' : `${startNumber + index}. `;
      const indent = ' '.repeat(marker.length);
      return marker + renderBlocks(blocks).replace(/\n(?=.)/g, `\n${indent}`);
    })
    .join('\n');
}

function renderBlock(block: Block): string {
  switch (block.kind) {
    case 'heading': {
      // Trailing number signs would be parsed as the heading's closing sequence.
      const text = escapeInline(block.text).replace(/#$/, '\\#');
      return `${'#'.repeat(block.level)} ${text}`;
    }
    case 'paragraph':
      return block.lines.map(renderLine).join(HARD_LINE_BREAK);
    case 'list':
      return renderList(block);
  }
}

function renderBlocks(blocks: Block[]): string {
  return blocks.map(renderBlock).join('\n\n');
}

/** Returns CommonMark that renders to the same document as `renderHtml`. */
export function renderMarkdown(format: DocumentFormat, sections: Section[]): string {
  return `${renderBlocks(createDocumentBlocks(format, sections))}\n`;
}
