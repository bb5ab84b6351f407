import type { Section } from '@/engine';

import { createDocumentBlocks } from './documentBlocks';
import type { Block, DocumentFormat, ListBlock, TextLine } from './documentBlocks';

/** Escapes `text` for element content. It is not sufficient for an attribute value. */
export function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

function renderLine({ prefix, boldText, suffix }: TextLine): string {
  const bold = boldText ? `<strong>${escapeHtml(boldText)}</strong>` : '';
  return escapeHtml(prefix) + bold + escapeHtml(suffix);
}

function renderLines(lines: TextLine[]): string {
  return lines.map(renderLine).join('<br>');
}

/** An item's first paragraph has no `<p>`, which editors would render as extra spacing. */
function renderListItem(blocks: Block[]): string {
  const content = blocks.map((block, index) =>
    index === 0 && block.kind === 'paragraph'
      ? renderLines(block.lines)
      : renderBlock(block)
  );
  return `<li>${content.join('')}</li>`;
}

function renderList({ startNumber, items }: ListBlock): string {
  const content = items.map(renderListItem).join('');
  return startNumber === null
    ? `<ul dir="auto">${content}</ul>`
    : `<ol dir="auto" start="${startNumber}">${content}</ol>`;
}

function renderBlock(block: Block): string {
  switch (block.kind) {
    case 'heading':
      return `<h${block.level} dir="auto">${escapeHtml(block.text)}</h${block.level}>`;
    case 'paragraph':
      return `<p dir="auto">${renderLines(block.lines)}</p>`;
    case 'list':
      return renderList(block);
  }
}

/** Returns an unstyled fragment for the clipboard. iOS needs the charset declaration. */
export function renderHtml(format: DocumentFormat, sections: Section[]): string {
  const blocks = createDocumentBlocks(format, sections).map(renderBlock);
  return ['<meta charset="utf-8">', ...blocks].join('\n');
}
