import { createWordSet } from '../../sentences/wordLists';

const BLOCK_TAGS =
  'p|div|section|article|header|footer|main|center|ul|ol|dl|dt|dd|details|summary|hr|body|html|aside|blockquote';
const INLINE_TAGS =
  'a|b|i|u|s|em|strong|span|br|img|code|kbd|sup|sub|small|mark|abbr|cite|q|del|ins|font|time|wbr|tt';
const KNOWN_TAGS = createWordSet(`${BLOCK_TAGS}|${INLINE_TAGS}|li`.replace(/\|/g, ' '));

/** Matches an element and its content. It stops at a second opening tag, so it is linear. */
function createElementPattern(tags: string): RegExp {
  return new RegExp(
    String.raw`<(${tags})(?: [^<>]*)?>((?:[^<]|<(?!\1[ >]))*?)</\1>`,
    'gi'
  );
}

const NON_PROSE_PATTERN = createElementPattern(
  'script|style|pre|table|figure|figcaption|iframe|object|svg|video|audio|form|nav|head'
);
const FOOTNOTE_PATTERN = createElementPattern('footnote|fntext|sidenote|marginnote');
const QUOTATION_PATTERN = createElementPattern('blockquote|aside');
const HEADING_PATTERN = createElementPattern('h[1-6]');
const BLOCK_TAG_PATTERN = new RegExp(
  String.raw`</?(?:${BLOCK_TAGS})(?:\s[^<>]*)?/?>\s*`,
  'gi'
);

/** An empty code fence, which the lexer reports as removed content. */
export const REMOVED_CONTENT = '\n\n```\n```\n\n';

/** False for text in angle brackets that is not markup: "List<String>", "<your name>". */
export function isHtmlTag(tag: string): boolean {
  const name = /\w+/.exec(tag)?.[0].toLowerCase() ?? '';
  return KNOWN_TAGS.has(name) || /^<[/!]|=|\/>$/.test(tag);
}

function convertQuotation(content: string): string {
  const lines = content.replace(BLOCK_TAG_PATTERN, '\n\n').split('\n');
  return `\n\n${lines.map((line) => `> ${line.trim()}`).join('\n')}\n\n`;
}

/** Removes the tags of components, which are capitalised or hyphenated and, unlike "<T>", closed. */
function removeComponentTags(text: string): string {
  const closingTags = new Set(text.match(/<\/(?:[A-Z]|[a-z]+-)[\w-]*>/g));
  if (closingTags.size === 0) return text;
  return text.replace(
    /<\/?([\w-]+)(?:\s[^<>]*)?>(?:(\n)[ \t]+)?/g,
    (tag, name: string, newline = '') => (closingTags.has(`</${name}>`) ? newline : tag)
  );
}

/** Rewrites block-level HTML as Markdown. Inline tags are left to the lexer. */
export function convertHtmlBlocks(text: string): string {
  if (!text.includes('</') && !text.includes('<hr')) return text;
  const proseText = text
    .replace(NON_PROSE_PATTERN, REMOVED_CONTENT)
    .replace(FOOTNOTE_PATTERN, '');
  return removeComponentTags(proseText)
    .replace(
      HEADING_PATTERN,
      (_, tag: string, content: string) =>
        `\n\n${'#'.repeat(Number(tag[1]))} ${content.trim()}\n\n`
    )
    .replace(/<li(?: [^<>]*)?>\s*(?:<p>)?/gi, '\n- ')
    .replace(QUOTATION_PATTERN, (_, _tag, content: string) => convertQuotation(content))
    .replace(BLOCK_TAG_PATTERN, '\n\n');
}
