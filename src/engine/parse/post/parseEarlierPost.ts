import type { Draft } from '../draft';
import { parseMarkdown } from '../markdown/parseMarkdown';
import { normalizeText } from '../normalizeText';
import { parseDocument } from '../parseDocument';
import { parsePlainText } from '../plain/parsePlainText';
import { parseUntimedTranscript } from '../speech/parseTranscript';
import { removeThreadNumbers } from './threadNumbers';

/** Mathematical bold, italic and script letters, which networks use as formatting. */
const STYLED_LETTER_PATTERN = /(?:\ud835[\udc00-\udfff]|\u210e)+/g;
const HASHTAG = String.raw`(?:hashtag)?#[A-Za-z\u00c0-\ud7ff][\w/\u00c0-\u1fff\u3040-\ud7ff-]*`;
/** Hashtags that fill a line or follow its last sentence. One inside a sentence is a word. */
const HASHTAG_BLOCK_PATTERN = new RegExp(
  String.raw`(^|[.!?\udc00-\udfff] )${HASHTAG}(?: +${HASHTAG})*$`,
  'gm'
);
/** "🧵", "A thread 🧵👇" or "(thread)", and a pointing hand that ends a line. */
const THREAD_MARK_PATTERN =
  /(?:(?<=^|[.!?:] )(?:A )?[Tt]hread:? ?)?🧵(?: ?(?:A )?(?:[Tt]hread|THREAD)\b[.:]?(?! \w))?|(?:👇|⬇\ufe0f?)(?:\ud83c[\udffb-\udfff])?(?=(?:👇|⬇| ){0,6}$)|[([](?:a )?thread[)\]]/gm;
/** A pointing hand directly after a word stands for a colon. */
const POINTER_PATTERN = /(\w) ?(?:👇|⬇\ufe0f?)$/gm;
/** The name, handle and date above each post that is copied from a timeline. */
const POST_HEADER_PATTERN = /^.{1,50}\n@\w{1,15}(?:\n·\n| · ).{1,20}$/gm;
const EXPANDER_PATTERN = /^(?:Show more|Show this thread)$|…(?:see )?more$/gm;

function removePostMarks(text: string): string {
  let result = text;
  if (result.includes('\ud835')) {
    result = result.replace(STYLED_LETTER_PATTERN, (letters) =>
      letters.normalize('NFKC')
    );
  }
  if (result.includes('#')) result = result.replace(HASHTAG_BLOCK_PATTERN, '$1');
  if (result.includes('\n@')) result = result.replace(POST_HEADER_PATTERN, '');
  if (['🧵', '👇', '⬇', 'thread)', 'thread]'].some((mark) => result.includes(mark))) {
    result = result.replace(POINTER_PATTERN, '$1:').replace(THREAD_MARK_PATTERN, '');
  }
  return result;
}

/** Reads a thread or a social post. Its first line is its hook, so it has no title. */
export function parseEarlierPost(text: string): Draft | null {
  const unmarkedText = removePostMarks(text);
  const body = removeThreadNumbers(
    unmarkedText === text ? text : normalizeText(unmarkedText)
  );
  if (body === text) return null;
  // A note with tags or a formula with styled letters is still a Markdown document.
  if (/^(?:#{1,6} |```|title:)/m.test(body)) return parseDocument(body);
  // A speaker may dictate a hashtag.
  const transcript = body.includes('>> ') ? parseUntimedTranscript(body) : null;
  if (transcript) return transcript;
  const postText = body.replace(EXPANDER_PATTERN, '');
  return {
    ...(parseMarkdown(postText) ?? parsePlainText(postText)),
    sourceKind: 'earlier_post',
  };
}
