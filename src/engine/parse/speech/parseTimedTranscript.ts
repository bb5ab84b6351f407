import { startsWithLowercase } from '../../sentences/letterCase';
import type { Draft, DraftBlock } from '../draft';
import { parseDocument } from '../parseDocument';
import { endsWithTerminator, getLineSeparator } from '../textShape';
import { cleanSpeech } from './cleanSpeech';
import { removeTiming, TRANSCRIPT_HEADER } from './removeTiming';
import { countSpeakerTurns, isSpeakerRole, matchSpeakerLabel } from './speakerLabel';

const CHAPTER_PATTERN = /^Chapter(?: \d+)?: (.+)/;
/** ">>" or a dialogue dash marks a change of speaker. */
const SPEAKER_CHANGE_PATTERN = /^(?:>>+ ?|- ?(?=[A-Z[]))/;
const EXPLICIT_LABEL_PATTERN = /^>> ([^:.!?]{1,40}):(?: |$)/;

/** Joins caption lines into one block per speaker turn or chapter. */
function readTurns(lines: string[]): DraftBlock[] {
  const texts = lines.map((line) => line.replace(SPEAKER_CHANGE_PATTERN, ''));
  const labels = texts.map(matchSpeakerLabel);
  const turnCounts = countSpeakerTurns(labels);
  const blocks: DraftBlock[] = [];
  let turn: DraftBlock | undefined;

  lines.forEach((line, index) => {
    const chapterTitle = CHAPTER_PATTERN.exec(line)?.[1];
    if (chapterTitle) {
      blocks.push({ kind: 'heading', depth: 2, text: chapterTitle });
      turn = undefined;
      return;
    }
    const hasChangeMark = texts[index] !== line;
    const label = labels[index];
    // "Python: the language" can open a caption line, so a single label needs other evidence.
    const isSpeaker =
      label !== null &&
      (hasChangeMark ||
        (label.text === '' && (index === 0 || endsWithTerminator(lines[index - 1]))) ||
        label.speaker === label.speaker.toUpperCase() ||
        isSpeakerRole(label.speaker) ||
        turnCounts.get(label.speaker) !== 1);
    const explicitLabel = isSpeaker ? null : EXPLICIT_LABEL_PATTERN.exec(line);
    const speaker = isSpeaker ? label.speaker : explicitLabel?.[1];
    const text = isSpeaker
      ? label.text
      : explicitLabel
        ? line.slice(explicitLabel[0].length)
        : texts[index];

    if (turn && (speaker ? speaker === turn.speaker : !hasChangeMark)) {
      turn.text += getLineSeparator(lines[index - 1], text) + text;
      return;
    }
    turn = speaker
      ? { kind: 'speaker_turn', depth: 0, speaker, text }
      : { kind: 'paragraph', depth: 0, text };
    blocks.push(turn);
  });
  return blocks;
}

/** One unpunctuated line above a transcript is its title; a longer text is a document. */
function parsePreamble(text: string): Pick<Draft, 'title' | 'blocks'> {
  const { title, blocks } = parseDocument(text);
  const line = !title && blocks.length === 1 ? blocks[0].text : '';
  const isTitleLine =
    line !== '' && !endsWithTerminator(line) && !startsWithLowercase(line);
  return isTitleLine ? { title: line, blocks: [] } : { title, blocks };
}

/** Reads captions and timestamped transcripts, with their timing or after its removal. */
export function parseTimedTranscript(text: string): Draft | null {
  const transcript = removeTiming(text);
  if (!transcript && !text.includes(`${TRANSCRIPT_HEADER}\n`)) return null;
  const lines = (transcript?.text ?? text).split('\n');
  const headerIndex = lines.indexOf(TRANSCRIPT_HEADER);
  if (headerIndex < 0) return null;
  const speechLines = lines.slice(headerIndex + 1).filter(Boolean);
  // A Markdown article may also contain the header line; `parseDocument` removes its markup.
  if (!transcript && speechLines.some((line) => /^(?:\*\*|#+ )/.test(line))) return null;

  const preamble = parsePreamble(lines.slice(0, headerIndex).join('\n').trim());
  const { blocks, hasInferredBreaks } = cleanSpeech(readTurns(speechLines));
  return {
    title: preamble.title,
    sourceKind: transcript?.sourceKind ?? 'timed_transcript',
    blocks: [...preamble.blocks, ...blocks],
    hasInferredBreaks,
  };
}
