import { Lexer, type Token } from 'marked';

import type { Draft, DraftBlock } from '../draft';
import { decodeEntities } from './entities';
import { extractFrontMatter } from './frontMatter';

function readInline(tokens: Token[]): string {
  return tokens
    .map((token) => {
      if (token.type === 'image' || token.type === 'html' || token.type === 'list')
        return '';
      if ('tokens' in token && token.tokens) return readInline(token.tokens);
      return 'text' in token ? decodeEntities(token.text) : ' ';
    })
    .join('');
}

function readBlock(token: Token): DraftBlock[] {
  if (token.type === 'list') return token.items.flatMap(readBlock);
  const text = token.type === 'code' ? '' : readInline([token]);
  if (token.type === 'heading') return [{ kind: 'heading', depth: token.depth, text }];
  if (token.type === 'list_item') return [{ kind: 'list_item', depth: 0, text }];
  return [
    { kind: token.type === 'blockquote' ? 'quotation' : 'paragraph', depth: 0, text },
  ];
}

export function parseMarkdown(text: string): Draft | null {
  if (!/^#|^---|\*\*|\]\(/m.test(text)) return null;
  const { title, body } = extractFrontMatter(text);
  const blocks = Lexer.lex(body).flatMap(readBlock);
  const heading = !title && blocks[0]?.kind === 'heading' ? blocks.shift() : undefined;
  return { title: heading?.text ?? title, sourceKind: 'markdown', blocks };
}
