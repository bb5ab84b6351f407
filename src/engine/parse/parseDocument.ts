import type { Draft } from './draft';
import { inferHeadings } from './layout/headings';
import { removeMetadata } from './layout/metadata';
import { parseMarkdown } from './markdown/parseMarkdown';
import { parsePlainText } from './plain/parsePlainText';
import { parseSpokenDocument } from './speech/parseSpokenDocument';
import { parseSpeakerTranscript } from './speech/parseSpeakerTranscript';

/** Reads Markdown or plain text. Speaker labels and unmarked headings occur in both. */
export function parseDocument(text: string): Draft {
  const rawDraft = parseMarkdown(text) ?? parsePlainText(text);
  const draft = { ...rawDraft, blocks: removeMetadata(rawDraft.blocks) };
  return (
    parseSpeakerTranscript(draft) ?? parseSpokenDocument(draft) ?? inferHeadings(draft)
  );
}
