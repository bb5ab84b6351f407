import type { Draft } from '../draft';
import { inferHeadings } from '../layout/headings';
import { readLines, type Line } from '../layout/lines';
import { countWords, isCjk } from '../textShape';
import { cleanSpeech, isUnpunctuated } from './cleanSpeech';
import { NON_FINAL_WORDS } from './speechWords';

/** A shorter line may be one long sentence whose author omitted the period. */
const MIN_DICTATION_WORD_COUNT = 35;
const MIN_CAPTION_LINE_COUNT = 6;
/** Captions break anywhere, often after "the" or "to". Notes and poems break after a phrase. */
const MIN_OPEN_LINE_RATIO = 0.2;

function isDictation({ text }: Line): boolean {
  return countWords(text) >= MIN_DICTATION_WORD_COUNT && !isCjk(text[0]);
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

/** Reads dictation, and automatic captions that were copied without their timestamps. */
export function parseUnpunctuatedSpeech(text: string): Draft | null {
  if (!isUnpunctuated(text)) return null;
  const lines = readLines(text);
  if (lines.filter(({ marker }) => marker).length > lines.length / 5) return null;
  const lineTexts = lines.map((line) => line.text);
  const hasDictation = lines.some(isDictation);
  if (!hasDictation && !hasCaptionBreaks(lines)) return null;

  const paragraphs = hasDictation ? lineTexts : [lineTexts.join(' ')];
  const { title, sourceKind, blocks } = inferHeadings({
    title: null,
    sourceKind: 'unpunctuated_speech',
    blocks: paragraphs.map((paragraph) => ({
      kind: 'paragraph',
      depth: 0,
      text: paragraph,
    })),
  });
  return { title, sourceKind, ...cleanSpeech(blocks) };
}
