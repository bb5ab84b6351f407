import type { Line } from '../layout/lines';
import { endsWithTerminator } from '../textShape';

const MAX_METADATA_LENGTH = 80;
/** Bylines and dates are metadata only among this many first lines. */
const HEADER_LINE_COUNT = 8;

const PAGE_NUMBER_PATTERN =
  /^(?:\d{1,3}|\d{1,3} -|page \d{1,3}(?: of \d{1,3})?|\d{1,3} of \d{1,3})$/i;
const CONTROL_LABEL_PATTERN =
  /^(?:advertisement|skip to (?:main )?content|share (?:this(?: post| article| story)?|on \w+)|copy link|member-only story|(?:photo|image|illustration)(?: by| credit:|:) .+|(?:.+ [·•|] )?\d+[- ]min(?:ute)?s? read(?: [·•|] .+)?|(?:©|copyright ©?) ?\d{4}.*)$/i;
const MONTH = '(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)[a-z]*\\.?';
const DATE = String.raw`(?:[A-Z][a-z]+day, )?(?:${MONTH} \d{1,2}(?:st|nd|rd|th)?,? \d{4}|\d{1,2} ${MONTH},? \d{4}|\d{4}-\d\d-\d\d)`;
const BYLINE = String.raw`(?:[Bb]y|Written by|Posted by|Author:)(?: [A-Z][^\s,]*,?| and){2,6}`;
const HEADER_PATTERN = new RegExp(
  String.raw`^(?:${BYLINE}(?: [·•|–-] .+| on ${DATE})?|(?:(?:Published|Posted|Updated|Last updated|Date):?(?: on)? )?${DATE}(?: [·•|] .+)?|Share|Follow|Listen|Subscribe|Sign in)$`
);

/** Removes the bylines, dates and button labels that are copied along with a web page. */
export function removeWebMetadata(lines: Line[]): Line[] {
  return lines.filter(
    ({ text, marker }, index) =>
      marker ||
      text.length > MAX_METADATA_LENGTH ||
      !(
        CONTROL_LABEL_PATTERN.test(text) ||
        (index < HEADER_LINE_COUNT && HEADER_PATTERN.test(text))
      )
  );
}

/** Removes page numbers, and the running headers that recur beside them. */
export function removePageMarks(lines: Line[]): Line[] {
  const pageNumberFlags = lines.map(
    ({ text, followsBlankLine }, index) =>
      PAGE_NUMBER_PATTERN.test(text) && (followsBlankLine || index + 1 < lines.length)
  );
  const isBesidePageNumber = (index: number): boolean =>
    pageNumberFlags[index - 1] || pageNumberFlags[index + 1];
  const headerCounts = new Map<string, number>();
  lines.forEach(({ text }, index) => {
    if (isBesidePageNumber(index) && !endsWithTerminator(text)) {
      headerCounts.set(text, (headerCounts.get(text) ?? 0) + 1);
    }
  });
  return lines.filter(
    ({ text }, index) =>
      !pageNumberFlags[index] &&
      !(isBesidePageNumber(index) && (headerCounts.get(text) ?? 0) > 1)
  );
}
