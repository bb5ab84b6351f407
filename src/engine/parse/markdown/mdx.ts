import { REMOVED_CONTENT } from './html';

/** A statement of several lines ends at a blank line, or at the fence of its code block. */
const STATEMENT_PATTERN =
  /^import (?:.* from )?['"].*$|^(?:import \{$|export const \w+ =|export default \w*(?:[({;]|$)).*(?:\n(?!```|~~~).+)*/gm;
const EXPORTED_TITLE_PATTERN =
  /^export const \w+ = \{\n?(?:.+\n)*?[ \t]*title:\s*(['"`])(.*?[^\\])\1/m;
const COMMENT_PATTERN = /\{\/\*[^{}]*\*\/\}/g;

/** A JavaScript expression with up to three levels of braces. */
const EXPRESSION = String.raw`\{(?:[^{}]|\{(?:[^{}]|\{[^{}]*\})*\})*\}`;
const ATTRIBUTE = String.raw`\s+[\w:-]+(?:=(?:"[^"]*"|'[^']*'|${EXPRESSION}))?`;
const OPENING_TAG_PATTERN = new RegExp(
  String.raw`<([A-Za-z][\w.-]*)((?:${ATTRIBUTE})*)\s*(/?)>`,
  'g'
);

/** The `title` of an exported object such as `meta`, or '' with none. */
export function findExportedTitle(text: string): string {
  if (!text.includes('export const ')) return '';
  const [textBeforeCode] = text.split('```', 1);
  return (
    EXPORTED_TITLE_PATTERN.exec(textBeforeCode)?.[2].replace(/\\(['"`])/g, '$1') ?? ''
  );
}

/** The lexer reads a tag only on one line and with no expression. */
function simplifyTag(
  tag: string,
  name: string,
  attributes: string,
  slash: string,
  index: number,
  text: string
): string {
  const isLineStart = index === 0 || text[index - 1] === '\n';
  if (slash && isLineStart && /^[A-Z]/.test(name)) return REMOVED_CONTENT;
  // With no "=", the brackets may be prose: "<your\nname>".
  if (!attributes.includes('=') || !/[\n{]/.test(tag)) return tag;
  return `<${name}${slash && ' /'}>`;
}

/** Removes the statements, comments and empty components of MDX. */
export function removeMdxSyntax(text: string): string {
  let result = text;
  if (result.includes('import ') || result.includes('export '))
    result = result.replace(STATEMENT_PATTERN, '');
  if (result.includes('{/*')) result = result.replace(COMMENT_PATTERN, '');
  return result.includes('<') ? result.replace(OPENING_TAG_PATTERN, simplifyTag) : result;
}
