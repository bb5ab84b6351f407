import { hasFrontMatter } from './frontMatter';

/**
 * Each entry is a substring and the pattern that confirms it as markup. Bullets are absent,
 * because notes without other markup are plain text.
 */
const SYNTAX_PATTERNS: [trigger: string, pattern: RegExp][] = [
  ['# ', /^#{1,6} (?!of )\S/m],
  ['](', /\[[^[\]]*\]\([^()\s]*[./#{][^()]*[()]/],
  [']:', /^\[[^[\]\n]+\]: +(?:https?:|[/<])|^\[\^/m],
  ['**', /\*\*[^\s*\d][^*]*\*\*|\B\*\*\d[^*]*\*\*/],
  ['*', /(?:^|[\s(])\*[^\s*](?:[^*\n]*[^\s*])?\*(?![\w*])/],
  ['_', /(?:^|\s)(__?)[^\s_](?:[^_\n]*[^\s_])?\1(?!\w)/],
  ['`', /^```|(?:^|\s)`[^`\n]+`/m],
  ['~~', /~~\w[^~\n]*~~/],
  ['> ', /^> \S/m],
  ['[[', /\[\[[A-Za-z][^[\]\n]*\]\]/],
  ['==', /(?:^|\s)==\w[^=\n]*==|\S\n===+$/m],
  ['%%', /%%\w[^%]*%%/],
  ['|', /^\|? ?:?-{3,}:? ?\|/m],
  ['</', /<\/(?:p|div|a|b|i|em|strong|span|li|h[1-6]|aside|blockquote|[A-Z]\w+)>/],
  ['<br', /<br ?\/?>/],
  ['<!--', /-->/],
  ['export const ', /^export const \w+ = \{/m],
  ['{%', /\{%[^{}]*%\}/],
  ['{#', /\]\{#/],
  ['{{', /\{\{[<%]/],
  ['&', /&(?:amp|nbsp|quot|[lg]t|[lr][sd]quo|[mn]dash|#\d+);/],
];

export function hasMarkdownSyntax(text: string): boolean {
  return (
    hasFrontMatter(text) ||
    SYNTAX_PATTERNS.some(
      ([trigger, pattern]) => text.includes(trigger) && pattern.test(text)
    )
  );
}
