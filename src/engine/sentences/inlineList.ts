const FIRST_MARKER_PATTERN = /^(?:[•⁃] ?)?(\d{1,2}|a)(\.\)|[.)]) /;

function getNextLabel(label: string): string {
  return /\d/.test(label)
    ? String(Number(label) + 1)
    : String.fromCharCode(label.charCodeAt(0) + 1);
}

/**
 * Splits "1) First 2) Second" before each marker. Markers count only in sequence from
 * the start of `paragraph`, so "see step 2. Then" is not a list.
 */
export function splitInlineList(paragraph: string): string[] {
  const match = FIRST_MARKER_PATTERN.exec(paragraph);
  if (!match) return [paragraph];

  const [firstMarker, firstLabel] = match;
  const items: string[] = [];
  let start = 0;
  for (let label = getNextLabel(firstLabel); ; label = getNextLabel(label)) {
    const end = paragraph.indexOf(` ${firstMarker.replace(firstLabel, label)}`, start);
    if (end < 0) return [...items, paragraph.slice(start)];
    items.push(paragraph.slice(start, end));
    start = end + 1;
  }
}
