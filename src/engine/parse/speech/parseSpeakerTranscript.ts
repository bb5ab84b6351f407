import type { Draft, DraftBlock } from '../draft';
import { inferHeadings } from '../layout/headings';
import { endsWithTerminator } from '../textShape';
import { cleanSpeech } from './cleanSpeech';
import {
  countSpeakerTurns,
  isSpeakerRole,
  matchSpeakerLabel,
  type SpeakerLabel,
} from './speakerLabel';

/** A glossary also has "Term: text" lines, but its terms do not recur. */
function hasSpeakers(labels: (SpeakerLabel | null)[], blocks: DraftBlock[]): boolean {
  const turnCounts = countSpeakerTurns(labels);
  const labelCount = labels.filter(Boolean).length;
  const firstIndex = labels.findIndex(Boolean);
  if (labelCount < 2 || firstIndex > Math.max(2, blocks.length / 3)) return false;
  if ([...turnCounts.keys()].every(isSpeakerRole)) return true;

  const recurringTurnCount = [...turnCounts.values()].reduce(
    (sum, count) => (count > 1 ? sum + count : sum),
    0
  );
  const isSentence = (label: SpeakerLabel | null): boolean =>
    label !== null &&
    (label.text === '' || label.text.length > 60 || endsWithTerminator(label.text));
  return (
    recurringTurnCount >= labelCount / 2 &&
    (firstIndex === 0 || labelCount >= blocks.length / 5) &&
    labels.filter(isSentence).length >= labelCount / 2
  );
}

/** Where the first label is bold, a label that is not bold is part of the speech. */
function readLabels(blocks: DraftBlock[]): (SpeakerLabel | null)[] {
  const labels = blocks.map(({ kind, text }) =>
    kind === 'paragraph' ? matchSpeakerLabel(text) : null
  );
  const isBold = blocks[labels.findIndex(Boolean)]?.boldPrefix !== undefined;
  return isBold
    ? labels.map((label, index) => (blocks[index].boldPrefix ? label : null))
    : labels;
}

/** Rereads a document whose paragraphs open with recurring "Name:" labels as speech. */
export function parseSpeakerTranscript(draft: Draft): Draft | null {
  const labels = readLabels(draft.blocks);
  if (!hasSpeakers(labels, draft.blocks)) return null;

  let speaker: string | undefined;
  const blocks = draft.blocks.map((block, index): DraftBlock => {
    const label = labels[index];
    speaker = label?.speaker ?? speaker;
    if (!speaker || block.kind !== 'paragraph') return block;
    return { ...block, kind: 'speaker_turn', speaker, text: label?.text ?? block.text };
  });
  const { title, blocks: bodyBlocks } = inferHeadings({ ...draft, blocks });
  return { title, sourceKind: 'speaker_transcript', ...cleanSpeech(bodyBlocks) };
}
