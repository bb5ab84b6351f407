const NON_ASCII_PATTERN = /[^\n\t -~]/;
/** Control characters, soft hyphens, zero-width spaces, direction marks and the BOM. */
const INVISIBLE_PATTERN =
  /[\0-\x08\x0e-\x1f\x7f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff\ufffc\ufffd]/g;
/** Joiners shape emoji and Arabic or Indic letters, and are noise beside ASCII. */
const STRAY_JOINER_PATTERN = /[\u200c\u200d]{1,4}(?=[\n -~]|$)/g;
const SPACE_PATTERN = /[\u00a0\u1680\u2000-\u200a\u202f\u205f]/g;
const LINE_SEPARATOR_PATTERN = /[\v\f\u0085\u2028\u2029]/g;
/** NFKC applies to ligatures only: on all text it would turn 10² into 102. */
const LIGATURE_PATTERN = /[\ufb00-\ufb06]/g;
const UNUSUAL_CHARACTER_PATTERN =
  /[\0-\x08\v\f\x0e-\x1f\x7f-\u00a0\u00ad\u1680\u2000-\u200f\u2028-\u202f\u205f-\u2069\ufb00-\ufb06\ufeff\ufffc\ufffd]/;

/** Drops a leading BOM and converts CRLF and CR to LF. */
export function normalizeLineEndings(text: string): string {
  const body = text.startsWith('\ufeff') ? text.slice(1) : text;
  return body.includes('\r') ? body.replace(/\r\n?/g, '\n') : body;
}

const SHORTCODE_PATTERN = /^(?::[a-z][a-z_+-]+: ?)+| :[a-z][a-z_+-]+:(?=[ .,!?)]|$)/gm;

function replaceUnusualCharacters(text: string): string {
  if (!UNUSUAL_CHARACTER_PATTERN.test(text)) return text;
  return text
    .replace(INVISIBLE_PATTERN, '')
    .replace(SPACE_PATTERN, ' ')
    .replace(LINE_SEPARATOR_PATTERN, '\n')
    .replace(STRAY_JOINER_PATTERN, '')
    .replace(LIGATURE_PATTERN, (ligature) => ligature.normalize('NFKC'));
}

/** Gives every encoding of the same visible text one form. Indentation is preserved. */
export function normalizeText(sourceText: string): string {
  const text = normalizeLineEndings(sourceText);
  const composedText = NON_ASCII_PATTERN.test(text)
    ? replaceUnusualCharacters(text).normalize('NFC')
    : text;
  return composedText
    .split('\n')
    .map((line) => line.trimEnd())
    .join('\n')
    .replace(/^\n+/, '')
    .trimEnd();
}

/** Joins lines and reduces each run of whitespace to one space. */
export function collapseWhitespace(text: string): string {
  const hasExtraWhitespace =
    text.includes('  ') || text.includes('\n') || text.includes('\t');
  return (hasExtraWhitespace ? text.replace(/[ \n\t]{2,}|[\n\t]/g, ' ') : text).trim();
}

/** Removes emoji names such as ":joy:", which only the site that they came from displays. */
export function removeShortcodes(text: string): string {
  return text.includes(':') ? text.replace(SHORTCODE_PATTERN, '') : text;
}
