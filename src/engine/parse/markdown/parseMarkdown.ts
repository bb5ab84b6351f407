import type { Draft, DraftBlock } from '../draft';
import { readBlocks } from './blocks';
import { hasMarkdownSyntax } from './detectMarkdown';
import { decodeEntities } from './entities';
import { rewriteExtensions } from './extensions';
import { extractFrontMatter } from './frontMatter';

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
  const frontMatterTitle = decodeEntities(title).replace(
    /`|\*\*|<\/?(?:em|i|b|code|br)>/g,
    ''
  );
  const blocks = readBlocks(rewriteExtensions(body));
  return hasTitleHeading(blocks, frontMatterTitle)
    ? { title: blocks[0].text, sourceKind: 'markdown', blocks: blocks.slice(1) }
    : { title: frontMatterTitle || null, sourceKind: 'markdown', blocks };
}
