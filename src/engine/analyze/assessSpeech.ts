import type { SourceKind } from '../parse/types';
import { SPONSOR_PATTERN } from './lexicon/patterns';
import type { Unit } from './types';

const SPEECH_KINDS: SourceKind[] = [
  'captions',
  'timed_transcript',
  'speaker_transcript',
  'unpunctuated_speech',
];
/** A transcript with no timestamps or speaker labels still shows its fillers. */
const MIN_DISFLUENT_RATIO = 0.14;
const MIN_TRANSCRIPT_UNIT_COUNT = 20;
const MAX_SPONSOR_GAP = 6;
const MAIN_SPEAKER_RATIO = 0.55;

export function isSpeechSource(sourceKind: SourceKind, units: Unit[]): boolean {
  const disfluentCount = units.filter(({ cues }) => cues.has('disfluency')).length;
  return (
    SPEECH_KINDS.includes(sourceKind) ||
    (units.length >= MIN_TRANSCRIPT_UNIT_COUNT &&
      disfluentCount >= units.length * MIN_DISFLUENT_RATIO)
  );
}

/** From 0 to 1: how much a spoken sentence reads like a written one. */
export function getFluency({
  tokens,
  stems,
  isQuestion,
  isFragment,
  isEnumerated,
  size,
}: Unit): number {
  let restartCount = 0;
  let breakCount = 0;
  tokens.forEach((token, index) => {
    const isRepeated = (offset: number): boolean =>
      token.word === tokens[index + offset]?.word &&
      tokens[index + 1]?.word === tokens[index + offset + 1]?.word;
    if (token.isPunctuation) breakCount += token.word === ',' ? 1 : 2;
    else if (
      token.classes.subjectPronoun &&
      (isRepeated(2) || isRepeated(3) || tokens[index + 1]?.classes.subjectPronoun)
    )
      restartCount += 1;
    else if (token.word === 'like' || token.word === 'so') breakCount += 1;
  });
  if (isEnumerated && restartCount === 0) return 1;
  // Sentences of mostly function words say little outside the conversation.
  const density = Math.min(1, 0.35 + (2 * stems.length) / Math.max(size.wordCount, 8));
  return (
    density *
    0.5 ** restartCount *
    0.87 ** Math.max(0, breakCount - 1) *
    (isQuestion ? 0.6 : 1) *
    (isFragment ? 0.6 : 1)
  );
}

/** An advertisement runs from its announcement to the last nearby mention of the sponsor. */
function removeSponsorMessages(units: Unit[]): void {
  for (const { text, role, index } of units) {
    const sponsor =
      role === 'boilerplate' ? SPONSOR_PATTERN.exec(text)?.[1].toLowerCase() : undefined;
    if (!sponsor) continue;
    let end = index;
    for (
      let next = index + 1;
      next < units.length && next - end <= MAX_SPONSOR_GAP;
      next += 1
    ) {
      if (units[next].text.toLowerCase().includes(sponsor)) end = next;
    }
    for (const unit of units.slice(index, end + 1))
      Object.assign(unit, { role: 'boilerplate', quality: 0 });
  }
}

/** An output has one voice, so the main speaker's sentences are preferred. */
function favorMainSpeaker(units: Unit[]): void {
  const wordCounts = new Map<string | undefined, number>();
  let totalWordCount = 0;
  for (const { speaker, size } of units) {
    wordCounts.set(speaker, (wordCounts.get(speaker) ?? 0) + size.wordCount);
    totalWordCount += size.wordCount;
  }
  const mainSpeaker = [...wordCounts].find(
    ([, wordCount]) => wordCount > totalWordCount * MAIN_SPEAKER_RATIO
  );
  if (!mainSpeaker) return;
  for (const unit of units) if (unit.speaker !== mainSpeaker[0]) unit.quality *= 0.55;
}

/** Lowers, in place, the quality of the parts of a recording that are not its content. */
export function assessSpeech(units: Unit[]): void {
  removeSponsorMessages(units);
  favorMainSpeaker(units);
}
