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
  return match[1] === '"' ? match[2].replace(/\\"/g, '"') : match[2].replace(/''/g, "'");
}

export function extractFrontMatter(text: string): { title: string; body: string } {
  const match = FRONT_MATTER_PATTERN.exec(text);
  if (!match) return { title: '', body: text };
  return {
    title: unquoteValue(TITLE_PATTERN.exec(match[2])?.[1].trim() ?? ''),
    body: text.slice(match[0].length),
  };
}
