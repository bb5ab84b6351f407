import { collapseWhitespace } from '../normalizeText';

const FRONT_MATTER_PATTERN =
  /^(---|\+\+\+)\n(?=\n*[\w"#-][^\n]*[:=])([^]*?)\n(?:\1|\.\.\.)(?:\n|$)/;
/** A YAML or TOML title, including a folded value on the following indented lines. */
const TITLE_PATTERN = /^title *[:=] *(?:[>|][+-]?)?(.*(?:\n +.+)*)/im;

export function hasFrontMatter(text: string): boolean {
  return FRONT_MATTER_PATTERN.test(text);
}

function unquoteValue(value: string): string {
  const match = /^(["'])([^]*)\1$/.exec(value);
  if (!match) return value;
  if (match[1] === "'") return match[2].replace(/''/g, "'");
  return match[2]
    .replace(/\\(?:U000([\dA-F]{5})|u([\dA-F]{4}))/g, (_, astral?: string, basic = '') =>
      String.fromCodePoint(parseInt(astral ?? basic, 16))
    )
    .replace(/\\(["\\])/g, '$1');
}

export function extractFrontMatter(text: string): { title: string; body: string } {
  const match = FRONT_MATTER_PATTERN.exec(text);
  if (!match) return { title: '', body: text };
  return {
    title: unquoteValue(collapseWhitespace(TITLE_PATTERN.exec(match[2])?.[1] ?? '')),
    body: text.slice(match[0].length),
  };
}
