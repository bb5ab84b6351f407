import type { Draft } from './draft';
import { inferHeadings } from './layout/headings';
import { parseMarkdown } from './markdown/parseMarkdown';
import { parsePlainText } from './plain/parsePlainText';
import { parseSpeakerTranscript } from './speech/parseSpeakerTranscript';
import { parseUnpunctuatedSpeech } from './speech/parseUnpunctuatedSpeech';

/** Reads text with no timing or post marks. Speaker labels can occur in either syntax. */
export function parseDocument(text: string): Draft {
  const markdownDraft = parseMarkdown(text);
  const draft = markdownDraft ?? parsePlainText(text);
  return (
    parseSpeakerTranscript(draft) ??
    (markdownDraft ? null : parseUnpunctuatedSpeech(text)) ??
    inferHeadings(draft)
  );
}
