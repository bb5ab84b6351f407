const VISIBLE_LINE_COUNT = 3;
const CHARACTERS_PER_LINE = 47;

export interface FoldPosition {
  paragraphIndex: number;
  /** The length of that paragraph's text above the fold. */
  offset: number;
}

/**
 * Finds where a feed hides the rest of a post: after three lines, about 140 characters.
 * The blank line between paragraphs counts. Returns null when the whole post is visible.
 */
export function findFoldPosition(paragraphs: string[]): FoldPosition | null {
  let remainingLineCount = VISIBLE_LINE_COUNT;
  for (const [paragraphIndex, paragraph] of paragraphs.entries()) {
    let lineStart = 0;
    for (const line of paragraph.split('\n')) {
      const visibleLength = remainingLineCount * CHARACTERS_PER_LINE;
      if (line.length > visibleLength) {
        const spaceIndex = line.lastIndexOf(' ', visibleLength);
        // Text with no spaces folds at the line's end, so that no character is divided.
        const lineOffset =
          spaceIndex >= 0 || visibleLength === 0 ? spaceIndex + 1 : line.length;
        return { paragraphIndex, offset: lineStart + lineOffset };
      }
      remainingLineCount = Math.max(
        remainingLineCount - Math.max(Math.ceil(line.length / CHARACTERS_PER_LINE), 1),
        0
      );
      lineStart += line.length + 1;
    }
    remainingLineCount = Math.max(remainingLineCount - 1, 0);
  }
  return null;
}
