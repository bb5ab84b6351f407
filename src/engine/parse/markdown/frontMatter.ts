import { collapseWhitespace } from '../normalizeText';

const FRONT_MATTER_PATTERN =
  /^(---|\+\+\+)\n(?=\n*[\w"#-][^\n]*[:=])([^]*?)\n(?:\1|\.\.\.)(?:\n|$)/;
/** Pelican and MultiMarkdown write the fields with no fence. The groups match FRONT_MATTER_PATTERN's. */
const BARE_FRONT_MATTER_PATTERN =
  /^()(title:.+(?:\n(?:date|authors?|slug|category|tags|status|summary|modified|lang):.*){2,})(?:\n|$)/i;
/** A YAML or TOML title, including a quoted or a folded value that continues on the next lines. */
const TITLE_PATTERN =
  /^title *[:=] *(?:[>|][+-]?)?("[^"\n]+\n[^"\n:]+"$|.*(?:\n +.+)*)/im;

function matchFrontMatter(text: string): RegExpExecArray | null {
  return FRONT_MATTER_PATTERN.exec(text) ?? BARE_FRONT_MATTER_PATTERN.exec(text);
}

export function hasFrontMatter(text: string): boolean {
  return matchFrontMatter(text) !== null;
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
  const match = matchFrontMatter(text);
  if (!match) return { title: '', body: text };
  return {
    title: unquoteValue(collapseWhitespace(TITLE_PATTERN.exec(match[2])?.[1] ?? '')),
    body: text.slice(match[0].length),
  };
}
