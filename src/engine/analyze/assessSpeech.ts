import type { SourceKind } from '../parse/types';
import { SPONSOR_PATTERN } from './lexicon/patterns';
import type { Unit } from './types';
import type { Token } from './vocabulary';

const SPEECH_KINDS: SourceKind[] = [
  'captions',
  'timed_transcript',
  'speaker_transcript',
  'unpunctuated_speech',
];
/** A transcript with no timestamps or speaker labels still shows its fillers. */
const MIN_DISFLUENT_RATIO = 0.16;
const MIN_TRANSCRIPT_UNIT_COUNT = 20;
const SPOKEN_OPENING_PATTERN =
  /^(?:And so|And then|Yeah|Okay|All right|So,? (?:I|we|yeah))\b/;
const MAX_SPONSOR_GAP = 6;
const MIN_MEDIAN_QUALITY = 0.62;
const MAIN_SPEAKER_RATIO = 0.55;

export function isSpeechSource(sourceKind: SourceKind, units: Unit[]): boolean {
  const disfluentCount = units.filter(
    ({ cues, text }) => cues.has('disfluency') || SPOKEN_OPENING_PATTERN.test(text)
  ).length;
  return (
    SPEECH_KINDS.includes(sourceKind) ||
    (units.length >= MIN_TRANSCRIPT_UNIT_COUNT &&
      disfluentCount >= units.length * MIN_DISFLUENT_RATIO)
  );
}

/** Counts false starts: "we we", "it's the, it's the", "I you". */
function countRestarts(tokens: Token[]): number {
  let count = 0;
  for (let index = 0; index < tokens.length - 1; index += 1) {
    const { word, classes, isPunctuation } = tokens[index];
    const next = tokens[index + 1];
    if (isPunctuation) {
      if (word === '—' || word === '–') count += 1;
    } else if (
      word === next.word ||
      (next.isPunctuation && word === tokens[index + 2]?.word)
    ) {
      count += 1;
    } else if (
      classes.subjectPronoun &&
      word !== 'it' &&
      word !== 'there' &&
      word !== 'you'
    ) {
      if (
        next.classes.subjectPronoun ||
        word === tokens[index + 2]?.word ||
        word === tokens[index + 3]?.word
      )
        count += 1;
    }
  }
  return count;
}

/** From 0 to 1: how much a spoken sentence reads like a written one. */
export function getFluency({
  tokens,
  stems,
  isQuestion,
  isFragment,
  isEnumerated,
  isImperative,
  size,
  isFirstPerson,
  isSecondPerson,
}: Unit): number {
  const restartFactor = 0.45 ** countRestarts(tokens);
  if (isEnumerated) return restartFactor;
  const breakCount = tokens.filter(
    ({ word }) => word === ',' || word === 'like' || word === 'so'
  ).length;
  // Unmarked run-on speech shows as many subjects in one sentence.
  const subjectCount = tokens.filter(({ classes }) => classes.subjectPronoun).length;
  const lacksSubject =
    !isQuestion &&
    !isImperative &&
    tokens[0]?.classes.auxiliary &&
    !tokens[0].word.includes("'");
  const last = tokens[tokens.length - 1];
  const isCutOff =
    last?.classes.conjunction ??
    last?.classes.determiner ??
    last?.classes.subordinator ??
    last?.word === 'like';
  // Sentences of mostly function words say little outside the conversation.
  const density = Math.min(1, 0.3 + (2 * stems.length) / Math.max(size.wordCount, 9));
  return (
    density *
    restartFactor *
    0.87 ** Math.max(0, breakCount - 1) *
    0.8 ** Math.max(0, subjectCount - 2) *
    (isCutOff ? 0.3 : 1) *
    (isQuestion ? 0.7 : 1) *
    (isFragment || lacksSubject ? 0.5 : 1) *
    (isFirstPerson && !isSecondPerson ? 0.9 : 1)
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

/** Lifts the qualities of a rambling recording, so that its better sentences are still usable. */
function normalizeQualities(units: Unit[]): void {
  const qualities = units
    .map(({ quality }) => quality)
    .filter((quality) => quality > 0)
    .sort((left, right) => left - right);
  const median = qualities[Math.floor(qualities.length / 2)];
  if (qualities.length === 0 || median >= MIN_MEDIAN_QUALITY) return;
  const exponent = Math.log(MIN_MEDIAN_QUALITY) / Math.log(median);
  for (const unit of units) unit.quality **= exponent;
}

/** Lowers, in place, the quality of the parts of a recording that are not its content. */
export function assessSpeech(units: Unit[]): void {
  removeSponsorMessages(units);
  favorMainSpeaker(units);
  normalizeQualities(units);
}
