import { startsWithLowercase } from '../../sentences/letterCase';
import type { Draft } from '../draft';
import { hasMarkdownSyntax } from '../markdown/detectMarkdown';
import { parseDocument } from '../parseDocument';
import type { SourceKind } from '../types';
import { cleanSpeech } from './cleanSpeech';
import { removeTiming, TRANSCRIPT_HEADER } from './removeTiming';
import { readTurns } from './turns';
import { countHeaderLines, detectUntimedSpeech } from './untimedSpeech';

/** One unpunctuated line above a transcript is its title; a longer text is a document. */
function parsePreamble(text: string): Pick<Draft, 'title' | 'blocks'> {
  const { title, blocks } = parseDocument(text.replace(/\nhttps?:\S+$/, ''));
  const line = !title && blocks.length === 1 ? blocks[0].text : '';
  const isTitleLine = line !== '' && !line.endsWith('.') && !startsWithLowercase(line);
  return isTitleLine ? { title: line, blocks: [] } : { title, blocks };
}

function createDraft(
  sourceKind: SourceKind,
  preambleLines: string[],
  speechLines: string[]
): Draft {
  const preamble = parsePreamble(preambleLines.join('\n').trim());
  const turnLines = speechLines.join('\n').replace(/ >> /g, '\n>> ').split('\n');
  const { blocks, hasInferredBreaks } = cleanSpeech(readTurns(turnLines));
  return {
    title: preamble.title,
    sourceKind,
    blocks: [...preamble.blocks, ...blocks],
    hasInferredBreaks,
  };
}

/** Reads captions and timestamped transcripts, with their timing or after its removal. */
export function parseTimedTranscript(text: string): Draft | null {
  const transcript = removeTiming(text);
  if (!transcript && !text.includes(`${TRANSCRIPT_HEADER}\n`)) return null;
  const lines = (transcript?.text ?? text).split('\n');
  const headerIndex = lines.indexOf(TRANSCRIPT_HEADER);
  if (headerIndex < 0) return null;
  const speechLines = lines.slice(headerIndex + 1);
  // A Markdown article may also contain the header line; `parseDocument` removes its markup.
  if (!transcript && speechLines.some((line) => /^(?:\*\*|#+ )/.test(line))) return null;
  return createDraft(
    transcript?.sourceKind ?? 'timed_transcript',
    lines.slice(0, headerIndex),
    speechLines
  );
}

/** Reads plain text that is recognisable as speech by its words alone. */
export function parseUntimedTranscript(text: string): Draft | null {
  const sourceKind = hasMarkdownSyntax(text) ? null : detectUntimedSpeech(text);
  if (!sourceKind) return null;
  const lines = text.split('\n').map((line) => line.trim());
  const headerLineCount = countHeaderLines(lines);
  return createDraft(
    sourceKind,
    lines.slice(0, headerLineCount),
    lines.slice(headerLineCount)
  );
}
