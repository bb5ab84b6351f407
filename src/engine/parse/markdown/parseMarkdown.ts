import type { Draft, DraftBlock } from '../draft';
import { readBlocks } from './blocks';
import { createLexer } from './createLexer';
import { hasMarkdownSyntax } from './detectMarkdown';
import { rewriteExtensions } from './extensions';
import { extractFrontMatter } from './frontMatter';
import { readInline } from './inline';
import { findExportedTitle } from './mdx';

/** An opening heading is the title unless it is the first of several equal sections. */
function hasTitleHeading(
  [firstBlock, ...blocks]: DraftBlock[],
  frontMatterTitle: string
): boolean {
  if (firstBlock?.kind !== 'heading' || firstBlock.isOrdered) return false;
  if (frontMatterTitle)
    return firstBlock.text.toLowerCase() === frontMatterTitle.toLowerCase();
  return (
    firstBlock.depth === 1 ||
    !blocks.some(({ kind, depth }) => kind === 'heading' && depth <= firstBlock.depth)
  );
}

export function parseMarkdown(text: string): Draft | null {
  if (!hasMarkdownSyntax(text)) return null;
  const { title, body } = extractFrontMatter(text);
  const lexer = createLexer();
  const frontMatterTitle = readInline(title || findExportedTitle(body), lexer).text;
  const blocks = readBlocks(rewriteExtensions(body), lexer);
  return hasTitleHeading(blocks, frontMatterTitle)
    ? { title: blocks[0].text, sourceKind: 'markdown', blocks: blocks.slice(1) }
    : { title: frontMatterTitle || null, sourceKind: 'markdown', blocks };
}
