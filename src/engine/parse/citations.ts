/** A citation, an asterisk or a superscript after punctuation: "in 1998.[4]", "for free.*". */
const FOOTNOTE_MARK_PATTERN =
  /([.,;:!?"”])(?:(?:\[(?:\d{1,3}|citation needed)\])+|[*†‡¹²³⁰⁴-⁹]{1,3}(?= |$))/g;
/** A mark after a word: "on a worn chain [4].", "on a worn chain*." */
const WORD_FOOTNOTE_MARK_PATTERN =
  /([a-z)])(?: \[\d{1,2}\](?=[.,;:]| [a-z]|$)|\*(?=[.,](?: |$)))/g;
const OPEN_EMPHASIS_PATTERN = /(?:^| )\*+\S/;

export function removeFootnoteMarks(text: string): string {
  return /[[*†‡¹²³⁰⁴-⁹]/.test(text) && !OPEN_EMPHASIS_PATTERN.test(text)
    ? text.replace(FOOTNOTE_MARK_PATTERN, '$1').replace(WORD_FOOTNOTE_MARK_PATTERN, '$1')
    : text;
}

/** The page of a quotation, after it or at its end: '"Oil it" -24', '"Oil it" (24)', "oil it (p. 24)". */
const PAGE_CITATION_PATTERN =
  /(["”]) ?(?:[–—-] ?\d{1,3}$|\(\d{1,3}\))| \((?:pp?\.|pg\.?|page|location) ?\d[\d–-]*\)| \(\d{1,3}\)(?=\.["”]?$)/gi;
const CITATION_END_PATTERN = /\d(?:\)|$)/;

export function removePageCitations(text: string): string {
  return CITATION_END_PATTERN.test(text)
    ? text.replace(PAGE_CITATION_PATTERN, '$1')
    : text;
}

/** The line above each highlight that an e-reader exports: "Chapter 2 > Page 31 · Location 402". */
const LOCATOR_LINE_PATTERN =
  /^.{0,160}(?:[Pp]age \d+ [·|]|Highlight (?:on|\(\w+\) -)) Location \d[\d-]*(?: \| Added on .*)?$/gm;

export function removeLocatorLines(text: string): string {
  return text.includes(' Location ') ? text.replace(LOCATOR_LINE_PATTERN, '') : text;
}
