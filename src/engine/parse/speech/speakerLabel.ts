import { createWordSet } from '../../sentences/wordLists';

const NAME_WORD = String.raw`[A-ZÀ-Þ][\w.'’À-ž-]{0,20}`;
/** Regex source for "Ana", "Dr. Ana de Souza", "SPEAKER 2", "Ana Lee, PhD" or "Ana (host)". */
export const SPEAKER_NAME_SOURCE = String.raw`${NAME_WORD}(?: (?:${NAME_WORD}|\d{1,2}|de|van|von|da)){0,3}(?:, (?:[A-Z][a-z]{0,2}\.?[A-Z]{1,2}\.?|[JS]r\.?))?(?: \([A-Za-z][^()]{0,30}\))?`;
const LABEL_PATTERN = new RegExp(
  String.raw`^(?:(${SPEAKER_NAME_SOURCE}|(?:wo)?man(?: #?\d)?):(?: +|$)|\[(Speaker ?\w+)\]:? *)`
);

/** First words of labels that structure notes and articles, and name no speaker. */
const NON_SPEAKER_WORDS = createWordSet(`
  note notes tip tips step example examples warning important update edit source sources
  pros cons pro con before after problem solution fix why what how when where who result
  results goal goals action todo decision status date time location attendees agenda
  summary takeaway lesson myth fact reality truth day week month year chapter part rule
  mistake reason option bonus remember reminder good bad do don't instead try cost price
  ingredients method input output subject re ps p.s. title link image photo figure table
  monday tuesday wednesday thursday friday saturday sunday first second third next then
  finally key idea benefit risk cause effect impact verdict hint use usage best avoid no yes
  or and but also so like plus versus alternatively hence namely
`);

export interface SpeakerLabel {
  speaker: string;
  /** The rest of the line. */
  text: string;
}

/** Matches a line that opens with something shaped like "Name:". */
export function matchSpeakerLabel(line: string): SpeakerLabel | null {
  const match = LABEL_PATTERN.exec(line);
  if (!match) return null;
  const speaker = match[1] ?? match[2];
  if (NON_SPEAKER_WORDS.has(speaker.split(' ', 1)[0].toLowerCase())) return null;
  return { speaker, text: line.slice(match[0].length) };
}

export function countSpeakerTurns(labels: (SpeakerLabel | null)[]): Map<string, number> {
  const turnCounts = new Map<string, number>();
  for (const label of labels) {
    if (label) turnCounts.set(label.speaker, (turnCounts.get(label.speaker) ?? 0) + 1);
  }
  return turnCounts;
}

/** True for a label that names a speaker even when it occurs once. */
export function isSpeakerRole(speaker: string): boolean {
  return /^(?:speaker|host|guest|interviewer|interviewee|narrator|presenter|instructor|professor|[QA]$)/i.test(
    speaker
  );
}
