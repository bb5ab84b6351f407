import { startsWithLowercase } from '../../sentences/letterCase';
import type { DraftBlock } from '../draft';
import { endsWithTerminator } from '../textShape';
import {
  countSpeakerTurns,
  isSpeakerRole,
  matchSpeakerLabel,
  type SpeakerLabel,
} from './speakerLabel';

const CHAPTER_PATTERN = /^Chapter(?: \d+)?: (.+)/;
const CHAPTER_DEPTH = 2;
/** ">>" or a dialogue dash marks a change of speaker. */
const SPEAKER_CHANGE_PATTERN = /^(?:>>+ ?|- ?(?=[A-Z[]))/;
/** After ">>", any short text before a colon is a name: ">> ana.lee: Hello". */
const MARKED_LABEL_PATTERN = /^>> ([^:,!?]{1,30}):(?: |$)/;

const UNNAMED_SPEAKERS = ['Speaker 1', 'Speaker 2'];

function matchLabel(line: string): SpeakerLabel | null {
  if (!line.includes(':') && !line.startsWith('[')) return null;
  const match = MARKED_LABEL_PATTERN.exec(line);
  return match
    ? { speaker: match[1], text: line.slice(match[0].length) }
    : matchSpeakerLabel(line.replace(SPEAKER_CHANGE_PATTERN, ''));
}

/** A caption can break before "Python: the language", so one label needs other evidence. */
function readLabels(lines: string[]): (SpeakerLabel | null)[] {
  const labels = lines.map(matchLabel);
  const turnCounts = countSpeakerTurns(labels);
  return labels.map((label, index) => {
    if (!label) return null;
    const isAtSentenceStart =
      index === 0 ||
      endsWithTerminator(lines[index - 1]) ||
      lines[index - 1].endsWith(']');
    const isSpeaker =
      SPEAKER_CHANGE_PATTERN.test(lines[index]) ||
      isSpeakerRole(label.speaker) ||
      turnCounts.get(label.speaker) !== 1 ||
      (isAtSentenceStart && !startsWithLowercase(label.text));
    return isSpeaker ? label : null;
  });
}

/** Joins lines of speech into one block per speaker turn, paragraph or chapter. */
export function readTurns(lines: string[]): DraftBlock[] {
  const labels = readLabels(lines);
  const blocks: DraftBlock[] = [];
  let turn: DraftBlock | undefined;
  let speaker: string | undefined;
  lines.forEach((line, index) => {
    const chapterTitle = CHAPTER_PATTERN.exec(line)?.[1];
    if (chapterTitle)
      blocks.push({ kind: 'heading', depth: CHAPTER_DEPTH, text: chapterTitle });
    if (chapterTitle || (!line && endsWithTerminator(lines[index - 1] ?? '')))
      turn = undefined;
    if (chapterTitle || !line) return;

    const label = labels[index];
    const text = label?.text ?? line.replace(SPEAKER_CHANGE_PATTERN, '');
    if (label ? label.speaker !== speaker : text !== line) {
      // A change with no name is read as the other of two speakers.
      speaker =
        label?.speaker ?? UNNAMED_SPEAKERS[speaker === UNNAMED_SPEAKERS[1] ? 0 : 1];
      turn = undefined;
    }
    if (turn) {
      turn.text += ` ${text}`;
      return;
    }
    turn = speaker
      ? { kind: 'speaker_turn', depth: 0, speaker, text }
      : { kind: 'paragraph', depth: 0, text };
    blocks.push(turn);
  });
  return blocks;
}
