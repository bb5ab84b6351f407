import { BULLET_SYMBOLS } from '../layout/lines';
import { convertHtmlBlocks, REMOVED_CONTENT } from './html';
import { removeMdxSyntax } from './mdx';

interface Rewrite {
  /** `pattern` runs only on text that contains this substring. */
  trigger: string;
  pattern: RegExp;
  replacement: string;
}

/** Syntax of site generators and note apps that `marked` would leave in the text. */
const REWRITES: Rewrite[] = [
  // HTML and Obsidian comments
  { trigger: '-->', pattern: /<!--(?:[^<]|<(?!!--))*?-->/g, replacement: '' },
  { trigger: '%%', pattern: /%%[^]*?%%/g, replacement: '' },
  // Liquid and Hugo code blocks, and display maths
  {
    trigger: 'highlight',
    pattern: /\{(?:%|\{<) ?highlight(?:[^{]|\{(?!%|\{<))*\{[%{][^{}]*\}\}?/g,
    replacement: REMOVED_CONTENT,
  },
  { trigger: '$$', pattern: /^\$\$\n[^$]*\$\$$/gm, replacement: REMOVED_CONTENT },
  // Liquid and Hugo tags that embed an image, a video, a post or code
  {
    trigger: '{',
    pattern:
      /^\{(?:%-?|\{[<%])\s*(?:include|im(?:g|age)|picture|figure|video|youtube|vimeo|tweet|twitter|gist|embed)\b[^{}]*\}\}?$/gm,
    replacement: REMOVED_CONTENT,
  },
  // Liquid quotations
  {
    trigger: 'quote %}',
    pattern: /\{% ((?:block)?quote)\b[^{}]*%\}([^{}]*)\{% end\1 %\}/g,
    replacement: '<blockquote>$2</blockquote>',
  },
  // Liquid and Hugo tags, and Kramdown and Pandoc attributes
  {
    trigger: '{',
    pattern:
      /\{%[^{}]*(?:\{\{[^{}]*\}\}[^{}]*)*%\}|\{\{[^{}]*\}\}|\{(?:[:#]|\.[a-z]|[a-z]+=)[^{}\n]*\}/g,
    replacement: '',
  },
  // Directives: ":quote[text]"
  { trigger: '[', pattern: /(?<!\S):{1,3}[a-z]+\[([^[\]]*)\]/g, replacement: '$1' },
  // WordPress shortcodes that enclose text
  {
    trigger: '[/',
    pattern: /\\?\[([a-z_]+)(?: [^[\]\n]*)?\]([^[\n]*?)\\?\[\/\1\\?\]/g,
    replacement: '$2',
  },
  // Admonition fences
  { trigger: ':::', pattern: /^:::.*$/gm, replacement: '' },
  { trigger: '!!! ', pattern: /^!!! \w+(?: ".*")?$/gm, replacement: '' },
  // Callout headers
  { trigger: '[!', pattern: /^> ?\[!\w+\].*$/gm, replacement: '>' },
  // Footnote definitions and references
  { trigger: '^[', pattern: /\^\[[^[\]]*\]/g, replacement: '' },
  {
    trigger: '[^',
    pattern: /^\[\^[^\]\s]+\]:.*(?:\n+ {2,}.*)*|\[\^[^[\]\s]+\]/gm,
    replacement: '',
  },
  {
    trigger: '<sup',
    pattern:
      /<sup[^<>]*>(?:<a [^<>]*>\[?[\d*]+\]?<\/a>|(?:\[\d+\](?:\([^()]*\))?,?)+)<\/sup>/g,
    replacement: '',
  },
  {
    trigger: '<sup',
    pattern: / ?\[<sup>\d+<\/sup>\]\([^()]*\)|(?<=[.,!?”])<sup>\d+<\/sup>/g,
    replacement: '',
  },
  {
    trigger: '](#',
    pattern: /(?:(?<=\S)\[\d{1,2}\]| ?\[\[\d{1,2}\]\])\(#[^()]*\)/g,
    replacement: '',
  },
  {
    trigger: '<a href="#',
    pattern: /(?<=\S)<a href="#[^<>]*>\[?\d{1,2}\]?<\/a>/g,
    replacement: '',
  },
  // The marker of a definition under its term
  { trigger: '\n: ', pattern: /^: +/gm, replacement: '' },
  // The ASCII form of a dash, outside a URL
  { trigger: '---', pattern: /(?<=(?:^|\s)[A-Za-z]+)---(?=[A-Za-z])/g, replacement: '—' },
  // Bracketed links from a transcript to the times of its video
  { trigger: ')]', pattern: /\[\[\d[\d:]{3,7}\]\([^()]*\)\]/g, replacement: '' },
  // Wiki links that tag a finished line
  {
    trigger: ']]',
    pattern: /(?<=[.!?)"”])(?: +\[\[[^[\]\n]+\]\])+$|(?: +\[\[[^[\]\n]+\]\]){2,}$/gm,
    replacement: '',
  },
  // Embeds, wiki links, highlights and block identifiers
  { trigger: '![[', pattern: /!\[\[[^[\]\n]+\]\]/g, replacement: '![]()' },
  {
    trigger: '[[',
    pattern: /\[\[(?:[^[\]|\n]*\|)?([^[\]|#\n]+)(?:#[^[\]\n]*)?\]\](?!\()/g,
    replacement: '$1',
  },
  { trigger: '==', pattern: /==([^\s=](?:[^=\n]*[^\s=])?)==/g, replacement: '$1' },
  { trigger: ' ^', pattern: / \^[a-z\d]{6}$/gm, replacement: '' },
];

const SYMBOL_BULLET_PATTERN = new RegExp(
  `^\\t?([ \\t]*)[${BULLET_SYMBOLS}][ \\t]+`,
  'gm'
);
/** `marked` recurses once per level, and overflows the stack on thousands of levels. */
const DEEP_NESTING_PATTERN = /^(?:[ \t]*(?:>|[-*+][ \t]|\d{1,9}[.)][ \t])){6,}/gm;
const DEEP_INDENT_PATTERN = /^([ \t]{20})[ \t]+/gm;

/** Hides the characters of inline code from REWRITES; `decodeEntities` restores them. */
function escapeCodeSpan(codeSpan: string): string {
  return codeSpan.replace(/[<{[%=&]/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Reduces `text` to standard Markdown with bounded nesting. */
export function rewriteExtensions(text: string): string {
  const escapedText = text.includes('`')
    ? text.replace(/`[^`\n]+`/g, escapeCodeSpan)
    : text;
  const standardText = REWRITES.reduce(
    (result, { trigger, pattern, replacement }) =>
      result.includes(trigger) ? result.replace(pattern, replacement) : result,
    removeMdxSyntax(escapedText)
  );
  return convertHtmlBlocks(standardText)
    .replace(SYMBOL_BULLET_PATTERN, '$1- ')
    .replace(DEEP_INDENT_PATTERN, '$1')
    .replace(DEEP_NESTING_PATTERN, '> ');
}
