import { decodeEntities } from '../markdown/entities';

const TIME = String.raw`\d{1,2}:\d\d(?::\d\d)?[.,]\d{1,3}`;
/** An SRT, VTT or SBV timing line. */
const TIMING_PATTERN = new RegExp(String.raw`^${TIME}(?: ?--?> ?|,)${TIME}`);
/** What remains of a timing line when a paste starts or ends inside it. */
const PARTIAL_TIMING_PATTERN = /^(?:[\d:.,]* ?-*> ?[\d:.,]*|\d\d:[\d:.,]*(?: -*)?)$/;
const METADATA_BLOCK_PATTERN = /^(?:WEBVTT|NOTE(?: |$)|STYLE$|REGION$)/;
const VOICE_TAG_PATTERN = /<v(?:\.[\w.]+)? ([^<>]+)>/g;
const TAG_PATTERN =
  /<\/?(?:[biuv]|c|font|lang|ruby|rt|\d[\d:.]+)(?:[. ][^<>]*)?>|\{\\[^{}]*\}/g;

/** An identifier is a number, or any line between a blank line and a timing line. */
function isCueIdentifier(lines: string[], index: number): boolean {
  const isNumber = /^\d+$/.test(lines[index]);
  if (index === lines.length - 1) return isNumber && !lines[index - 1];
  const nextLine = lines[index + 1];
  if (!isNumber && lines[index - 1]) return false;
  return (
    (index > 0 || isNumber) &&
    (TIMING_PATTERN.test(nextLine) || PARTIAL_TIMING_PATTERN.test(nextLine))
  );
}

function removeTags(line: string): string {
  if (!line.includes('<') && !line.includes('{')) return decodeEntities(line);
  return decodeEntities(
    line.replace(VOICE_TAG_PATTERN, '>> $1: ').replace(TAG_PATTERN, '')
  ).trim();
}

/** Returns the text lines of each cue, or null when `lines` are not SRT, VTT or SBV. */
export function readCaptionCues(lines: string[]): string[][] | null {
  const timingFlags = lines.map((line) => TIMING_PATTERN.test(line));
  const timingCount = timingFlags.filter(Boolean).length;
  const hasHeader = lines[0].startsWith('WEBVTT') || lines[0] === '1';
  if (timingCount < (hasHeader ? 1 : 2)) return null;

  const cues: string[][] = [[]];
  let isMetadata = false;
  lines.forEach((line, index) => {
    if (!line || timingFlags[index]) isMetadata = false;
    else if (!lines[index - 1] && METADATA_BLOCK_PATTERN.test(line)) isMetadata = true;

    if (timingFlags[index]) cues.push([]);
    else if (
      line &&
      !isMetadata &&
      !isCueIdentifier(lines, index) &&
      !PARTIAL_TIMING_PATTERN.test(line)
    ) {
      const text = removeTags(line);
      if (text) cues[cues.length - 1].push(text);
    }
  });
  return cues;
}

/** Automatic captions repeat the previous cue's last line, or extend it word by word. */
export function removeRollingDuplicates(cues: string[][]): string[] {
  const lines: string[] = [];
  for (const cue of cues) {
    const lastLine = lines[lines.length - 1];
    const repeatedCount = cue.indexOf(lastLine) + 1;
    if (
      repeatedCount === 0 &&
      lastLine?.includes(' ') &&
      cue[0]?.startsWith(`${lastLine} `)
    )
      lines.pop();
    for (const line of cue.slice(repeatedCount)) lines.push(line);
  }
  return lines;
}
