import { startsWithLowercase } from '../../sentences/letterCase';
import { createWordSet } from '../../sentences/wordLists';
import { hasCjk } from '../../text/countWords';
import {
  endsMidPhrase,
  endsWithTerminator,
  getLineSeparator,
  getMedian,
} from '../textShape';
import type { Line } from './lines';

const MIN_WRAP_WIDTH = 20;
const MAX_WRAP_WIDTH = 160;
const MAX_SENTENCE_LINE_COUNT = 6;
const MIN_BROKEN_LINE_RATIO = 0.125;
/** Lines in a proportional font differ in length, so a full line is only near the width. */
const FULL_LINE_RATIO = 0.9;

/** First parts of compounds whose hyphen is not a typesetter's: "well-known". */
const COMPOUND_PREFIXES = createWordSet(`
  well self non long short high low full half open real cross third first second one two
  three four five six ten twenty thirty year user large small follow decision evidence so
`);

function isBrokenSentence(line: Line, nextLine: Line): boolean {
  if (
    nextLine.marker ||
    line.text.length > MAX_WRAP_WIDTH ||
    endsWithTerminator(line.text)
  )
    return false;
  if (hasCjk(line.text.slice(-1)))
    return !nextLine.followsBlankLine && line.text.length > MIN_WRAP_WIDTH;
  if (!startsWithLowercase(nextLine.text)) return false;
  return !nextLine.followsBlankLine || endsMidPhrase(line.text);
}

/** Lowercase notes also break before a lowercase word, but never close their sentences. */
function isSentenceClosedAfter(lines: Line[], start: number): boolean {
  const end = Math.min(lines.length, start + MAX_SENTENCE_LINE_COUNT);
  for (let index = start; index < end; index += 1) {
    const { text, marker, followsBlankLine } = lines[index];
    if (index > start && (marker || followsBlankLine)) return false;
    if (endsWithTerminator(text) || /[.?!] [A-Z]|:$/.test(text)) return true;
  }
  return false;
}

/** Returns the typical length of a line that breaks mid-sentence, or null with too few. */
export function measureWrapWidth(lines: Line[]): number | null {
  const brokenLines = lines.filter(
    (line, index) =>
      index + 1 < lines.length &&
      isBrokenSentence(line, lines[index + 1]) &&
      isSentenceClosedAfter(lines, index + 1)
  );
  const width = getMedian(brokenLines.map(({ text }) => text.length));
  const isWrapped =
    width >= MIN_WRAP_WIDTH &&
    width <= MAX_WRAP_WIDTH &&
    brokenLines.length >= lines.length * MIN_BROKEN_LINE_RATIO;
  return isWrapped ? width : null;
}

/** True when the first word of `nextLine` would not have fitted on `line`. */
export function isFullLine(line: Line, nextLine: Line, wrapWidth: number): boolean {
  const firstWordLength = Math.max(0, nextLine.text.indexOf(' '));
  return (
    line.text.length + firstWordLength >= wrapWidth * FULL_LINE_RATIO &&
    line.text.length <= Math.max(MAX_WRAP_WIDTH, wrapWidth * 2)
  );
}

/** True when `nextLine` continues the sentence on `line`, whatever the wrap width. */
export function continuesSentence(line: Line, nextLine: Line): boolean {
  return (
    endsMidPhrase(line.text) &&
    (!nextLine.followsBlankLine || startsWithLowercase(nextLine.text))
  );
}

/** "struc-" before "ture" loses its hyphen unless `sourceText` shows a compound. */
export function removeWrapHyphen(
  text: string,
  nextText: string,
  sourceText: string
): string {
  if (!text.endsWith('-')) return text;
  const head = /(?:^|[ ("“])([A-Za-zÀ-ÿ][a-zß-ÿ]+)-$/.exec(text.slice(-24))?.[1];
  const tail = /^[a-zß-ÿ]+(?![\w-])/.exec(nextText)?.[0];
  if (!head || !tail) return text;
  const isCompound =
    COMPOUND_PREFIXES.has(head.toLowerCase()) || sourceText.includes(`${head}-${tail}`);
  return isCompound ? text : text.slice(0, -1);
}

/** Joins each line to its predecessor where `isContinuation` holds. */
export function joinLines(
  lines: Line[],
  isContinuation: (line: Line, nextLine: Line) => boolean,
  trimLineEnd: (text: string, nextText: string) => string = (text) => text
): Line[] {
  const joinedLines: Line[] = [];
  let firstLine: Line | undefined;
  let text = '';
  lines.forEach((line, index) => {
    const nextLine = lines[index + 1];
    firstLine ??= line;
    if (nextLine && !nextLine.marker && isContinuation(line, nextLine)) {
      const isHyphenated =
        /\S-$/.test(line.text.slice(-2)) && !/^(?:and|or) /.test(nextLine.text);
      text += isHyphenated
        ? trimLineEnd(line.text, nextLine.text)
        : line.text + getLineSeparator(line.text, nextLine.text);
      return;
    }
    joinedLines.push(text ? { ...firstLine, text: text + line.text } : line);
    firstLine = undefined;
    text = '';
  });
  return joinedLines;
}
