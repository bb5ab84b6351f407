import { countWords } from '../../text/countWords';
import { endsWithTerminator, getMedian } from '../textShape';
import { SPEAKER_NAME_SOURCE } from './speakerLabel';

const TIME = String.raw`\d{1,2}:[0-5]\d(?::[0-5]\d)?(?:[.,]\d{1,3})?`;
const STAMP = String.raw`[[(]?(${TIME})(?: ?(?:-->|[-–]) ?${TIME})?[\])]?`;
/** The spoken duration that a video site's accessibility label adds: "1 minute, 2 seconds". */
const DURATION = String.raw`(?:\d+ hours?,? ?)?(?:\d+ minutes?,? ?)?(?:\d+ seconds?)?`;
const DURATION_LINE_PATTERN = new RegExp(`^${DURATION}$`);
const LEADING_STAMP_PATTERN = new RegExp(
  String.raw`^\*{0,2}${STAMP}\*{0,2}(?:(?: [-–|·]|:)?(?:\s+|$)(?![ap]\.?m\b)|(?=\d+ [hms])${DURATION}|(?=[A-Z][a-z ]))`
);
const SPEAKER_STAMP_PATTERN = new RegExp(
  String.raw`^\*{0,2}(${SPEAKER_NAME_SOURCE}):?\*{0,2}(?: [-–|])?\s+${STAMP}(?::?\*{0,2}$|(?<=[\])]):? +|: +|\s{2,})`
);
const SPEAKER_LINE_PATTERN = new RegExp(`^${SPEAKER_NAME_SOURCE}$`);

/** Fewer words after each timestamp make a list of chapters or an agenda. */
const MIN_MEDIAN_WORD_COUNT = 4;
const MIN_EXCERPT_SEGMENT_COUNT = 6;
const MAX_CHAPTER_WORD_COUNT = 8;

interface Segment {
  time: string;
  /** True for a time like the one in "10:45 was lunch": no brackets, text on its line. */
  isBarePrefix: boolean;
  lines: string[];
}

function toSeconds(time: string): number {
  return time.split(':').reduce((seconds, part) => seconds * 60 + parseInt(part, 10), 0);
}

function readSegmentStart(line: string): Segment | null {
  if (!line.includes(':')) return null;
  const stamp = LEADING_STAMP_PATTERN.exec(line);
  const match = stamp ?? SPEAKER_STAMP_PATTERN.exec(line);
  if (!match) return null;
  const text = line.slice(match[0].length);
  const lines = text ? [text] : [];
  return stamp
    ? { time: match[1], isBarePrefix: text !== '' && /^\d+:\d\d /.test(line), lines }
    : { time: match[2], isBarePrefix: false, lines: [`>> ${match[1]}:`, ...lines] };
}

/** Clock times do not start at 0, and are few or are multiples of five minutes. */
function hasClockTimes(segments: Segment[]): boolean {
  if (toSeconds(segments[0].time) < 60) return false;
  return (
    segments.every(({ time }) => /^\d+:\d[05]$/.test(time)) ||
    (segments.length < MIN_EXCERPT_SEGMENT_COUNT &&
      segments.every(({ isBarePrefix }) => isBarePrefix))
  );
}

function isTranscript(segments: Segment[]): boolean {
  if (segments.length < 2 || hasClockTimes(segments)) return false;
  const seconds = segments.map(({ time }) => toSeconds(time));
  const reversalCount = seconds.filter(
    (value, index) => value < seconds[index - 1]
  ).length;
  const wordCounts = segments.map(({ lines }) => {
    const text = lines.slice(0, 2).join(' ');
    return /[\u3040-\u9fff]/.test(text) ? text.length : countWords(text);
  });
  return (
    reversalCount <= segments.length / 10 &&
    getMedian(wordCounts) >= MIN_MEDIAN_WORD_COUNT
  );
}

/** Where each timestamp has one line, a second line is the title of the next chapter. */
function markChapters(segments: Segment[]): string[][] {
  const lineGroups = segments.map(({ lines }) => lines);
  if (lineGroups.filter((lines) => lines.length === 1).length < segments.length * 0.7)
    return lineGroups;
  return lineGroups.map((lines, index) => {
    const title = lines[1];
    const isChapter =
      lines.length === 2 &&
      index < segments.length - 1 &&
      /^(?!Chapter \d)[A-Z\d]/.test(title) &&
      !lines[0].startsWith('>>') &&
      countWords(title) <= MAX_CHAPTER_WORD_COUNT &&
      (title.endsWith('?') || !endsWithTerminator(title));
    return isChapter ? [lines[0], `Chapter: ${title}`] : lines;
  });
}

/** Some exports put the speaker's name on its own line after each timestamp. */
function markSpeakers(segments: Segment[]): Segment[] {
  const hasName = ({ lines }: Segment): boolean =>
    lines.length > 1 && SPEAKER_LINE_PATTERN.test(lines[0]);
  if (!segments.slice(0, -1).every(hasName)) return segments;
  return segments.map((segment) =>
    hasName(segment)
      ? { ...segment, lines: [`>> ${segment.lines[0]}:`, ...segment.lines.slice(1)] }
      : segment
  );
}

/**
 * Returns the lines before the first timestamp and the speech after it, or null when
 * `lines` are not a timestamped transcript.
 */
export function readTimestampedLines(
  lines: string[]
): { preambleLineCount: number; speechLines: string[] } | null {
  const segments: Segment[] = [];
  let preambleLineCount = 0;
  for (const line of lines) {
    const segment = readSegmentStart(line);
    const lastSegment = segments[segments.length - 1];
    if (segment) segments.push(segment);
    else if (!lastSegment) preambleLineCount += 1;
    else if (
      line &&
      !(lastSegment.lines.length === 0 && DURATION_LINE_PATTERN.test(line))
    ) {
      lastSegment.lines.push(line);
    }
  }
  if (!isTranscript(segments)) return null;
  return { preambleLineCount, speechLines: markChapters(markSpeakers(segments)).flat() };
}
