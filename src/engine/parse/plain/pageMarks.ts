import type { Line } from '../layout/lines';
import { endsWithTerminator } from '../textShape';

/** "12", "Page 3 of 9", or a footer whose page number is set apart by a gap or a bar. */
const PAGE_NUMBER_PATTERN =
  /^(?:(?:page )?\d{1,3}(?: of \d{1,3}| -)?|[^.]{0,70}(?: {3}|\t| \| )(?:page )?\d{1,3})$/i;

/** Removes page numbers, and the running headers that recur beside them. */
export function removePageMarks(lines: Line[]): Line[] {
  const pageNumberFlags = lines.map(
    ({ text }) => /[\d-]/.test(text.slice(-1)) && PAGE_NUMBER_PATTERN.test(text)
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
