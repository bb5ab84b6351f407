import { startsWithLowercase } from '../../sentences/letterCase';
import { countWords } from '../../text/countWords';
import type { Line } from '../layout/lines';
import { endsWithTerminator } from '../textShape';

const MAX_ITEM_LENGTH = 140;
const MAX_LABEL_WORD_COUNT = 4;

function isItemShaped(line: Line | undefined): boolean {
  return (
    line !== undefined &&
    !line.marker &&
    line.text.length <= MAX_ITEM_LENGTH &&
    !line.text.endsWith(':') &&
    !endsWithTerminator(line.text)
  );
}

/** A lead-in with a colon, or a label of a few words that opens a group of lines. */
function introducesList(lines: Line[], index: number): boolean {
  const line = lines[index];
  if (line.marker) return false;
  if (line.text.endsWith(':')) return true;
  return (
    line.followsBlankLine &&
    lines[index + 1]?.followsBlankLine === false &&
    isItemShaped(line) &&
    countWords(line.text) <= MAX_LABEL_WORD_COUNT
  );
}

/** The end of the lines from `start` that no blank line separates, unlike the text around them. */
function findTightEnd(lines: Line[], start: number): number {
  let end = start + 1;
  while (lines[end]?.followsBlankLine === false) end += 1;
  const group = lines.slice(start, end);
  const isList =
    group.length > 1 &&
    group.every(({ marker, text }) => !marker && !startsWithLowercase(text));
  return isList ? end : start;
}

/** A web page's list keeps its tight spacing when it is copied, under a spaced lead-in or heading. */
function markTightItems(lines: Line[]): Line[] {
  const markedLines = [...lines];
  lines.forEach((line, index) => {
    const isLeadIn =
      line.followsBlankLine &&
      !line.marker &&
      (line.text.endsWith(':') || isItemShaped(line));
    if (!isLeadIn || !lines[index + 1]?.followsBlankLine) return;
    const end = findTightEnd(lines, index + 1);
    for (let itemIndex = index + 1; itemIndex < end; itemIndex += 1)
      markedLines[itemIndex] = { ...lines[itemIndex], marker: 'bullet' };
  });
  return markedLines;
}

/** A list copied from a web page, or typed in a hurry, has lines but no bullets. */
export function markUnbulletedItems(lines: Line[]): Line[] {
  const markedLines = [...lines];
  for (let index = 0; index < lines.length; index += 1) {
    if (!introducesList(lines, index)) continue;
    // Items are spaced alike: a blank line either separates all of them or ends the list.
    const isSpaced = lines[index + 2]?.followsBlankLine;
    let end = index + 1;
    while (
      isItemShaped(lines[end]) &&
      (end === index + 1 || lines[end].followsBlankLine === isSpaced)
    )
      end += 1;
    const itemCount = end - index - 1;
    const isList = isSpaced
      ? itemCount > 2 && lines[index].text.endsWith(':')
      : itemCount > 1;
    if (!isList) continue;
    for (let itemIndex = index + 1; itemIndex < end; itemIndex += 1) {
      markedLines[itemIndex] = { ...lines[itemIndex], marker: 'bullet' };
    }
    index = end - 1;
  }
  return markTightItems(markedLines);
}
