import { MAX_SOURCE_LENGTH } from '../limit/sourceLength';
import { splitSentences } from '../sentences/splitSentences';
import {
  removeFootnoteMarks,
  removeLocatorLines,
  removePageCitations,
} from './citations';
import type { Draft, DraftBlock, SourceParser } from './draft';
import { isEnglishText } from './language';
import { collapseWhitespace, normalizeLineEndings, normalizeText } from './normalizeText';
import { parseDocument } from './parseDocument';
import { parseEarlierPost } from './post/parseEarlierPost';
import { parseTimedTranscript, parseUntimedTranscript } from './speech/parseTranscript';
import { endsWithTerminator } from './textShape';
import type { Block, ParsedSource } from './types';

/** A line such as "[Time 0:03:32]" in a transcript that is laid out as a document. */
const TIME_MARKER_PATTERN = /^[[(](?:time(?:stamp)?:? )?\d{1,2}:\d\d(?::\d\d)?[\])]$/i;

const FINAL_CHECKBOX_PATTERN = / [☐☑☒]$/;

/** Most specific first. `parseDocument` reads any text that these decline. */
const PARSERS: SourceParser[] = [
  parseTimedTranscript,
  parseEarlierPost,
  parseUntimedTranscript,
];

/** The cut is at a grapheme boundary, so it can fall this far before the limit. */
const MAX_GRAPHEME_LENGTH = 16;

/** An ASCII letter or digit, or any character outside the symbol and emoji ranges. */
const WORD_CHARACTER_PATTERN =
  /[A-Za-z0-9\u00c0-\u1fff\u3040-\ud7ff\uf900-\ufdff\ufe70-\ufefc\uff10-\uff9f]/;

function parseDraft(text: string): Draft {
  for (const parse of PARSERS) {
    const draft = parse(text);
    if (draft) return draft;
  }
  return parseDocument(text);
}

function splitBlock({ text, boldPrefix, ...fields }: DraftBlock): Block {
  const cleanText = collapseWhitespace(
    removePageCitations(removeFootnoteMarks(text.replace(FINAL_CHECKBOX_PATTERN, '')))
  );
  const sentences = fields.kind === 'heading' ? [cleanText] : splitSentences(cleanText);
  const block: Block = Object.assign(fields, {
    sentences: sentences.filter((sentence) => WORD_CHARACTER_PATTERN.test(sentence)),
  });
  if (boldPrefix && cleanText.startsWith(boldPrefix)) block.boldPrefix = boldPrefix;
  return block;
}

/** A source that fills the limit was cut there, usually inside its last sentence. */
function isCutMidSentence(sourceText: string): boolean {
  const text = normalizeLineEndings(sourceText);
  return (
    Math.abs(MAX_SOURCE_LENGTH - text.length) <= MAX_GRAPHEME_LENGTH &&
    !endsWithTerminator(text.trimEnd())
  );
}

/** Reads any pasted text as a title and blocks of clean sentences. Never throws. */
export function parseSource(sourceText: string): ParsedSource {
  const draft = parseDraft(removeLocatorLines(normalizeText(sourceText)));
  const allBlocks = draft.blocks
    .filter(({ text }) => !TIME_MARKER_PATTERN.test(text))
    .map(splitBlock);
  const hasOtherSentences = allBlocks.length > 1 || allBlocks[0]?.sentences.length > 1;
  if (hasOtherSentences && isCutMidSentence(sourceText))
    allBlocks[allBlocks.length - 1].sentences.pop();
  const blocks = allBlocks.filter((block) => block.sentences.length > 0);
  const bodyText = blocks.map((block) => block.sentences.join(' ')).join(' ');
  return {
    title: collapseWhitespace(draft.title ?? '') || null,
    sourceKind: draft.sourceKind,
    blocks,
    hasInferredBreaks: draft.hasInferredBreaks ?? false,
    isEnglish: isEnglishText(bodyText || (draft.title ?? '')),
  };
}
