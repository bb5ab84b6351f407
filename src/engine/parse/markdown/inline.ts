import type { Lexer, MarkedToken, Token } from 'marked';

import type { DraftBlock } from '../draft';
import { collapseWhitespace, removeShortcodes } from '../normalizeText';
import { decodeEntities } from './entities';
import { isHtmlTag } from './html';

export type InlineContent = Pick<
  DraftBlock,
  'text' | 'boldPrefix' | 'emphasizedTexts' | 'linkTexts'
> & {
  hasImage?: boolean;
};

/** `marked` is quadratic in the delimiters of one paragraph, and recurses on each pair. */
const MAX_DELIMITER_COUNT = 160;
const DELIMITER_PATTERN = /[*_~`[<\\]/g;
/** Markup that the lexer could not pair: "**Note: **text", "[text][missing]". */
const UNPAIRED_PATTERN = /\*\*(?=\D|$)|\[([^[\]]{2,})\](?:\[[^[\]]*\]|\([^()]*\))/g;

function readText(text: string): string {
  const hasUnpairedMarkup = text.includes('**') || text.includes(']');
  return decodeEntities(
    hasUnpairedMarkup
      ? text.replace(UNPAIRED_PATTERN, (markup, label = '', index: number) =>
          label && /\w/.test(text.charAt(index - 1)) ? markup : label
        )
      : text
  );
}

function readEmphasis(tokens: Token[], content: InlineContent): string {
  const text = readTokens(tokens, content);
  const emphasizedText = collapseWhitespace(text);
  // Bold italics are two nested spans with the same text.
  if (emphasizedText.includes(' ') && content.emphasizedTexts?.at(-1) !== emphasizedText)
    (content.emphasizedTexts ??= []).push(emphasizedText);
  return text;
}

function readToken(
  token: MarkedToken,
  precedingText: string,
  content: InlineContent
): string {
  switch (token.type) {
    case 'em':
      // The asterisks of "2*3*4" are operators.
      return /\w/.test(precedingText.slice(-1)) && /^\*\w/.test(token.raw)
        ? token.raw
        : readEmphasis(token.tokens, content);
    case 'strong':
      return readEmphasis(token.tokens, content);
    case 'del':
      // Struck text was retracted by its author. A single tilde means "about".
      return token.raw.startsWith('~~') ? '' : `~${readTokens(token.tokens, content)}~`;
    case 'link': {
      if (!token.raw.startsWith('[')) return token.text;
      const linkText = readTokens(token.tokens, content);
      if (linkText.trim()) (content.linkTexts ??= []).push(collapseWhitespace(linkText));
      return linkText;
    }
    case 'image':
      content.hasImage = true;
      return '';
    case 'html':
      if (token.raw.startsWith('<img')) content.hasImage = true;
      if (token.raw.startsWith('<br')) return ' ';
      if (token.raw === '<sup>' && /\d/.test(precedingText.slice(-1))) return '^';
      return isHtmlTag(token.raw) ? '' : token.raw;
    case 'codespan':
      return decodeEntities(token.text);
    case 'escape':
      return token.text;
    case 'text':
      return readText(token.raw);
    default:
      return ' ';
  }
}

function readTokens(tokens: Token[], content: InlineContent): string {
  const parts: string[] = [];
  for (const token of tokens) {
    parts.push(readToken(token as MarkedToken, parts[parts.length - 1] ?? '', content));
  }
  return parts.join('');
}

/** Returns the visible text of one block of Markdown. */
export function readInline(markdown: string, lexer: Lexer): InlineContent {
  const source = removeShortcodes(markdown);
  const delimiterCount = source.match(DELIMITER_PATTERN)?.length ?? 0;
  if (delimiterCount === 0) return { text: decodeEntities(source).trim() };
  if (delimiterCount > MAX_DELIMITER_COUNT) {
    return {
      text: readText(source)
        .replace(/<[^<>]+>|[*`]/g, '')
        .trim(),
    };
  }

  const tokens = lexer.inlineTokens(source);
  const content: InlineContent = { text: '' };
  content.text = collapseWhitespace(readTokens(tokens, content));
  if (tokens[0]?.type === 'strong') {
    content.boldPrefix = collapseWhitespace(readTokens([tokens[0]], { text: '' }));
  }
  return content;
}
