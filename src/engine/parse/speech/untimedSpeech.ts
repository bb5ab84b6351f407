import { hasCjk } from '../../text/countWords';
import { isEnglishText } from '../language';
import { readLines, type Line } from '../layout/lines';
import { endsMidPhrase, endsWithTerminator } from '../textShape';
import type { SourceKind } from '../types';
import { isUnpunctuated } from './cleanSpeech';
import { NON_FINAL_WORDS } from './speechWords';

/** A shorter line may be one long sentence whose author omitted the period. */
const MIN_DICTATION_WORD_COUNT = 35;
const MIN_CAPTION_LINE_COUNT = 6;
/** Captions break anywhere, often after "the" or "to". Notes and poems break after a phrase. */
const MIN_OPEN_LINE_RATIO = 0.2;
const MAX_LIST_ITEM_RATIO = 0.2;

/** A speaker change, a hesitation, a stutter or a sound cue. */
const SPEECH_MARK_PATTERN =
  /^>> [A-Z]|(?:^| )(?:[Uu][mh],? |[Yy]ou know, |Yeah[.,] |(I|the|and|we|it's),? \1\b|\[(?:[Mm]usic|[Aa]pplause|[Ll]augh))/gm;
const CONCLUSIVE_MARK_COUNT = 10;
const MIN_MARK_COUNT = 3;
const MAX_CHARACTERS_PER_MARK = 1200;
const MAX_HEADER_LINE_COUNT = 3;
const MAX_HEADER_LINE_LENGTH = 120;

function isDictation({ text }: Line): boolean {
  return (
    !hasCjk(text[0] ?? '') &&
    text.split(' ', MIN_DICTATION_WORD_COUNT).length === MIN_DICTATION_WORD_COUNT
  );
}

function hasCaptionBreaks(lines: Line[]): boolean {
  const openLines = lines.filter(({ text }) =>
    NON_FINAL_WORDS.has(text.slice(text.lastIndexOf(' ') + 1))
  );
  return (
    lines.length >= MIN_CAPTION_LINE_COUNT &&
    openLines.length >= lines.length * MIN_OPEN_LINE_RATIO
  );
}

function isUnpunctuatedSpeech(text: string): boolean {
  if (!isUnpunctuated(text)) return false;
  const lines = readLines(text);
  const itemCount = lines.filter(({ marker }) => marker).length;
  return (
    itemCount <= lines.length * MAX_LIST_ITEM_RATIO &&
    (lines.some(isDictation) || hasCaptionBreaks(lines))
  );
}

function hasSpeechMarks(text: string): boolean {
  const markCount = text.match(SPEECH_MARK_PATTERN)?.length ?? 0;
  const isFrequent =
    markCount >= Math.min(CONCLUSIVE_MARK_COUNT, text.length / MAX_CHARACTERS_PER_MARK);
  return markCount >= MIN_MARK_COUNT && isFrequent && isEnglishText(text);
}

/** Recognises dictation, and captions that were copied without their timestamps. */
export function detectUntimedSpeech(text: string): SourceKind | null {
  if (isUnpunctuatedSpeech(text)) return 'unpunctuated_speech';
  return hasSpeechMarks(text) ? 'speaker_transcript' : null;
}

/** The number of short lines, such as a title and a link, above the first blank line. */
export function countHeaderLines(lines: string[]): number {
  const lineCount = lines.indexOf('');
  const hasLink = lines.slice(0, lineCount).some((line) => /^https?:\S+$/.test(line));
  const isHeader =
    lineCount > 0 &&
    lineCount <= MAX_HEADER_LINE_COUNT &&
    /^[A-Z\d]/.test(lines[0]) &&
    lines
      .slice(0, lineCount)
      .every(
        (line) =>
          line.length <= MAX_HEADER_LINE_LENGTH &&
          (hasLink || !endsWithTerminator(line)) &&
          !endsMidPhrase(line)
      );
  return isHeader ? lineCount : 0;
}
