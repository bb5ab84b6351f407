import { startsWithLowercase } from '../../sentences/letterCase';
import type { Draft, DraftBlock } from '../draft';
import {
  continuesSentence,
  isFullLine,
  joinLines,
  measureWrapWidth,
  removeWrapHyphen,
} from '../layout/hardWrap';
import { readLines, type Line } from '../layout/lines';
import { removeShortcodes } from '../normalizeText';
import { matchSpeakerLabel } from '../speech/speakerLabel';
import { endsWithTerminator } from '../textShape';
import type { SourceKind } from '../types';
import { removePageMarks } from './pageMarks';
import { markUnbulletedItems } from './unbulletedLists';

/** With a smaller share of list items, the text is an article that contains a list. */
const MIN_NOTES_ITEM_RATIO = 0.35;

function isWrappedLine(line: Line, nextLine: Line, wrapWidth: number): boolean {
  if (continuesSentence(line, nextLine)) return true;
  const isFull = isFullLine(line, nextLine, wrapWidth);
  if (startsWithLowercase(nextLine.text) && !endsWithTerminator(line.text)) {
    return isFull || !nextLine.followsBlankLine;
  }
  if (
    nextLine.followsBlankLine ||
    (line.marker && !nextLine.indentWidth && endsWithTerminator(line.text))
  )
    return false;
  return isFull && !(endsWithTerminator(line.text) && matchSpeakerLabel(nextLine.text));
}

function unwrapLines(lines: Line[], wrapWidth: number, sourceText: string): Line[] {
  return joinLines(
    removePageMarks(lines),
    (line, nextLine) => isWrappedLine(line, nextLine, wrapWidth),
    (text, nextText) => removeWrapHyphen(text, nextText, sourceText)
  );
}

function createBlocks(lines: Line[]): DraftBlock[] {
  let parentIndents: number[] = [];
  return lines.map(({ text, marker, indentWidth }): DraftBlock => {
    if (!marker) {
      parentIndents = [];
      return { kind: 'paragraph', depth: 0, text };
    }
    parentIndents = [
      ...parentIndents.filter((width) => width < indentWidth),
      indentWidth,
    ];
    const depth = parentIndents.length - 1;
    return {
      kind: 'list_item',
      depth,
      text,
      ...(marker === 'number' && { isOrdered: true }),
    };
  });
}

function getSourceKind(lines: Line[], isWrapped: boolean): SourceKind {
  const itemCount = lines.filter(({ marker }) => marker).length;
  if (itemCount > 1 && itemCount >= lines.length * MIN_NOTES_ITEM_RATIO)
    return 'bullet_notes';
  return isWrapped ? 'hard_wrapped' : 'prose';
}

/** Reads prose, bullet notes and hard-wrapped text. Each unwrapped line is one block. */
export function parsePlainText(text: string): Draft {
  const lines = readLines(removeShortcodes(text));
  // An emoji before the first line decorates a title, unless more bullets follow.
  if (lines[0]?.marker === 'bullet' && lines[1]?.followsBlankLine && !lines[1].marker)
    lines[0].marker = null;
  const wrapWidth = measureWrapWidth(lines);
  const unwrappedLines = wrapWidth
    ? unwrapLines(lines, wrapWidth, text)
    : joinLines(lines, continuesSentence);
  return {
    title: null,
    sourceKind: getSourceKind(unwrappedLines, wrapWidth !== null),
    blocks: createBlocks(markUnbulletedItems(unwrappedLines)),
  };
}
