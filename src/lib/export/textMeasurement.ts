import { splitGraphemes } from 'unicode-segmenter/grapheme';

export type FontWeight = 'regular' | 'bold';

/** Word widths in em, for each line that a newline delimits. */
export type MeasuredText = number[][];

const CJK_RANGES = '\u2E80-\u9FFF\uF900-\uFAFF\uFF00-\uFFEF';

/**
 * Upper bounds of a grapheme's advance in em: Archivo's for Latin, and those of the
 * system's fallback fonts for other scripts. The first matching class applies.
 */
const GRAPHEME_CLASSES = [
  { pattern: /^[ ]$/, regular: 0.22, bold: 0.2 },
  { pattern: /^[ijlI.,!'’|]$/, regular: 0.28, bold: 0.32 },
  { pattern: /^[frt:;()/-]$/, regular: 0.36, bold: 0.38 },
  { pattern: /^[mwMW%@…—ÆæŒœЖШЩЮМФЫжшщюмфы]$/, regular: 1.02, bold: 1.1 },
  { pattern: /^[a-zà-ÿ0-9?$"“”–]$/, regular: 0.58, bold: 0.62 },
  { pattern: /^[\u0020-\u052F]/, regular: 0.8, bold: 0.82 },
  { pattern: /^[\u0590-\u06FF]/, regular: 0.7, bold: 0.78 },
  { pattern: new RegExp(`^[${CJK_RANGES}\uAC00-\uD7AF]`), regular: 1.08, bold: 1.08 },
];
/** Emoji and every script that has no class above. */
const DEFAULT_GRAPHEME_CLASS = { regular: 1.4, bold: 1.4 };

/** A word with its trailing spaces. A line may break after any CJK character. */
const WORD_PATTERN = new RegExp(`[${CJK_RANGES}] *|[^ ${CJK_RANGES}]+ *| +`, 'g');

/** A word wider than a line breaks early at punctuation: at worst, lines are half full. */
const BROKEN_WORD_FILL_RATIO = 0.5;

/** Returns an upper estimate, in em, of the width of `text` on one line. */
export function estimateTextWidth(text: string, weight: FontWeight): number {
  let width = 0;
  for (const grapheme of splitGraphemes(text)) {
    const graphemeClass = GRAPHEME_CLASSES.find(({ pattern }) => pattern.test(grapheme));
    width += (graphemeClass ?? DEFAULT_GRAPHEME_CLASS)[weight];
  }
  return width;
}

export function measureText(text: string, weight: FontWeight): MeasuredText {
  const lines = text ? text.split('\n') : [];
  return lines.map((line) =>
    (line.match(WORD_PATTERN) ?? []).map((word) => estimateTextWidth(word, weight))
  );
}

/** Returns the number of lines that `text` wraps to, given `lineWidth` in em. */
export function estimateLineCount(text: MeasuredText, lineWidth: number): number {
  let lineCount = 0;
  for (const wordWidths of text) {
    let usedWidth = 0;
    lineCount += 1;
    for (const wordWidth of wordWidths) {
      if (usedWidth > 0 && usedWidth + wordWidth > lineWidth) {
        lineCount += 1;
        usedWidth = 0;
      }
      if (wordWidth > lineWidth) {
        const brokenWidth = wordWidth / BROKEN_WORD_FILL_RATIO;
        lineCount += Math.floor(brokenWidth / lineWidth);
        usedWidth = brokenWidth % lineWidth;
      } else {
        usedWidth += wordWidth;
      }
    }
  }
  return lineCount;
}
