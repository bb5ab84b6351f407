import { extractFrontMatter } from '../markdown/frontMatter';
import { readCaptionCues, removeRollingDuplicates } from './captions';
import { readTimestampedLines } from './timestamps';

/** The line after which text is read as speech, also once its timing is gone. */
export const TRANSCRIPT_HEADER = 'Transcript';

/** Labels that are copied along with a video site's transcript panel. */
const PANEL_LABEL_PATTERN =
  /^(?:(?:#+ )?transcript:?|search (?:transcript|in video)|follow along using the transcript\.?|show transcript|in this video|chapters|timeline|toggle timestamps|transcribed by https?:\S+|english(?: \(auto-generated\))?)$/i;

export interface UntimedTranscript {
  sourceKind: 'captions' | 'timed_transcript';
  /** Any text before the first timestamp, TRANSCRIPT_HEADER, then the lines of speech. */
  text: string;
}

const BOLD_LABEL_PATTERN = /^\*\*([^*:\n]{1,30})(?::\*\*|\*\*:)/gm;
const HEADING_PATTERN = /^#{1,6} /gm;
const VOICE_TAG_PATTERN = /<v ([^>\n]{1,30})>/g;
const LINK_PATTERN = /\[([^[\]\n]{1,200})\]\([^()\s]{1,300}\)/g;

/** Speech with timestamps may still have headings, bold labels, voice tags and links. */
function removeMarkup(speech: string): string {
  let text = speech.includes('](') ? speech.replace(LINK_PATTERN, '$1') : speech;
  if (text.includes('&gt;')) text = text.replace(/&gt;&gt;/g, '>>');
  if (text.includes('# ')) text = text.replace(HEADING_PATTERN, 'Chapter: ');
  if (text.includes('**')) text = text.replace(BOLD_LABEL_PATTERN, '>> $1:');
  return text.includes('<v ') ? text.replace(VOICE_TAG_PATTERN, '>> $1: ') : text;
}

function removePanelLabels(lines: string[]): string[] {
  return lines.filter((line) => !PANEL_LABEL_PATTERN.test(line));
}

/** Removes timing lines and rolling duplicates. Returns null for any other kind of text. */
export function removeTiming(text: string): UntimedTranscript | null {
  if (!/\d:\d\d/.test(text)) return null;
  // Front matter may list chapter times, which are not the timing of the speech.
  const { body } = extractFrontMatter(text);
  const frontMatter = text.slice(0, text.length - body.length);
  const rawLines = body.split('\n');
  const lines = rawLines.map((line) => line.trim());

  const cues = readCaptionCues(lines);
  if (cues) {
    const speechLines = removeRollingDuplicates(cues);
    return {
      sourceKind: 'captions',
      text: frontMatter + [TRANSCRIPT_HEADER, ...speechLines].join('\n'),
    };
  }

  const transcript = readTimestampedLines(lines);
  if (!transcript) return null;
  const preambleLines = removePanelLabels(
    rawLines.slice(0, transcript.preambleLineCount)
  );
  const speechLines = removePanelLabels(transcript.speechLines);
  return {
    sourceKind: 'timed_transcript',
    text:
      frontMatter +
      [...preambleLines, TRANSCRIPT_HEADER, removeMarkup(speechLines.join('\n'))].join(
        '\n'
      ),
  };
}
