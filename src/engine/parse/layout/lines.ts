import { EMOJI_SOURCE } from '../../sentences/emoji';

export interface Line {
  /** Without indentation or list marker. */
  text: string;
  indentWidth: number;
  marker: 'bullet' | 'number' | null;
  followsBlankLine: boolean;
}

export const BULLET_SYMBOLS = '•◦▪▫■□●○‣⁃∙·►▸▶➤➢→☐☑☒✓✔\uf0a7\uf0b7';

const TAB_WIDTH = 4;
const BULLET = String.raw`[${BULLET_SYMBOLS}]\ufe0f?|(?:[-*+–]|->)(?=\s|$)|-(?=[A-Za-z]{2})|o(?=\t)`;
const NUMBER = String.raw`(?:\d{1,2}(?:\.\)|[.)])|\(\d{1,2}\)|[a-h]\))(?=\s)|\d\ufe0f?\u20e3|🔟|\d{1,2}、|[①-⑳]`;
const MARKER_PATTERN = new RegExp(
  String.raw`^(?:${BULLET}|(${NUMBER}))\s*(?:\[[ xX]\] )?`
);
const EMOJI_MARKER_PATTERN = new RegExp(
  String.raw`^(?:${EMOJI_SOURCE}){1,4} *(?=[\w"“$])`
);
const BARE_NUMBER_PATTERN = /^(\d{1,2})(?: [-–])? (?=[A-Z][a-z']* .{12})/;
const DIVIDER_PATTERN = /^[-_=*~—–─━⸻.•· ]+$/;

function readLine(rawLine: string, content: string, followsBlankLine: boolean): Line {
  const indent = rawLine.slice(0, rawLine.length - content.length);
  const match = MARKER_PATTERN.exec(content);
  return {
    text: match ? content.slice(match[0].length) : content,
    indentWidth:
      indent && indent.includes('\t') ? indent.length * TAB_WIDTH : indent.length,
    marker: match && (match[1] ? 'number' : 'bullet'),
    followsBlankLine,
  };
}

/** One line that opens with an emoji is decoration; two or more are a list. */
function readEmojiBullets(lines: Line[]): Line[] {
  const bulletCount = lines.filter(({ text }) => EMOJI_MARKER_PATTERN.test(text)).length;
  if (bulletCount < 2) return lines;
  return lines.map((line) => {
    const text = line.text.replace(EMOJI_MARKER_PATTERN, '');
    return text === line.text ? line : { ...line, text, marker: line.marker ?? 'bullet' };
  });
}

/** "1 Choose a pot" is numbered only when "2 " and "3 " follow in order. */
function readBareNumbers(lines: Line[]): Line[] {
  let itemCount = 0;
  let lastNumber = 0;
  const numberedLines = lines.map((line): Line => {
    const match = BARE_NUMBER_PATTERN.exec(line.text);
    const number = Number(match?.[1]);
    if (!match || (number !== 1 && number !== lastNumber + 1)) return line;
    lastNumber = number;
    itemCount = Math.max(itemCount, number);
    return { ...line, marker: 'number', text: line.text.slice(match[0].length) };
  });
  return itemCount >= 3 ? numberedLines : lines;
}

/** Returns the lines with content. Dividers and empty bullets count as blank lines. */
export function readLines(text: string): Line[] {
  const lines: Line[] = [];
  let followsBlankLine = false;
  for (const rawLine of text.split('\n')) {
    const content = rawLine.trim();
    const isBlank = content === '' || DIVIDER_PATTERN.test(content);
    if (!isBlank) lines.push(readLine(rawLine.trimEnd(), content, followsBlankLine));
    followsBlankLine = isBlank;
  }
  return lines.length > 1 ? readBareNumbers(readEmojiBullets(lines)) : lines;
}
