import type { Draft, DraftBlock } from '../draft';
import { isEnglishText } from '../language';
import { collapseWhitespace } from '../normalizeText';
import { removeDisfluencies, removeSoundCues } from './disfluencies';
import {
  restoreEnglishPunctuation,
  restoreForeignPunctuation,
} from './punctuation/restorePunctuation';
import { NON_FINAL_WORDS } from './speechWords';

/** Punctuated speech averages about 90 characters a sentence. */
const MAX_CHARACTERS_PER_TERMINATOR = 400;
const TERMINATOR_PATTERN = /[.!?](?![^\s"”])|[。！？؟۔।]/g;

/** The space that joined two caption lines of Chinese or Japanese. */
const CJK_GAP_PATTERN = /(?<=[\u3040-\u9fff]) (?=[\u3040-\u9fff])/g;

/** A word, then a capitalised function word that no capitalised word follows, as in a title. */
const UNMARKED_BREAK_PATTERN =
  / ([a-z]+)(?= (?:And|But|So|Because|If|When|Now|Then|Next|Like|Okay|Yeah|Th(?:e|is|at|ere|ese|ey)|It|We|You|What|How|In)(?:['’][a-z]+)?,? (?:[a-z]|I\b))/g;

const MARKED_BREAK_PATTERN = / (?=[A-Z])(?<=[a-z]{2}[.?!] )/;

/** Captions often start a sentence with a capital letter and omit the period before it. */
function markBreaks(text: string): string {
  if (text === text.toLowerCase()) return text;
  return text.replace(UNMARKED_BREAK_PATTERN, (match, word: string) =>
    NON_FINAL_WORDS.has(word) || /^(?:say|says|said|like|asks?|asked)$/.test(word)
      ? match
      : `${match}.`
  );
}

function splitAtMarkedBreaks(text: string): string[] {
  const hasMark = ['. ', '? ', '! '].some((mark) => text.includes(mark));
  return hasMark ? text.split(MARKED_BREAK_PATTERN) : [text];
}

export function isUnpunctuated(text: string): boolean {
  const maxTerminatorCount = Math.floor(text.length / MAX_CHARACTERS_PER_TERMINATOR);
  TERMINATOR_PATTERN.lastIndex = 0;
  for (let count = 0; count <= maxTerminatorCount; count += 1) {
    if (!TERMINATOR_PATTERN.test(text)) return true;
  }
  return false;
}

type CleanText = Pick<DraftBlock, 'text' | 'boundaryConfidences'>;

function cleanEnglishText(speech: string, infersBreaks: boolean): CleanText {
  const text = markBreaks(removeDisfluencies(speech)).trim();
  if (!infersBreaks || text === '') return { text };
  const sentences = splitAtMarkedBreaks(text).flatMap(restoreEnglishPunctuation);
  return {
    text: sentences.map((sentence) => sentence.text).join(' '),
    boundaryConfidences: new Map(
      sentences.map((sentence) => [sentence.text, sentence.confidence])
    ),
  };
}

function cleanForeignText(speech: string, infersBreaks: boolean): CleanText {
  if (!infersBreaks) return { text: speech.replace(CJK_GAP_PATTERN, '') };
  const text = splitAtMarkedBreaks(speech).map(restoreForeignPunctuation).join(' ');
  return { text: text.replace(CJK_GAP_PATTERN, '，') };
}

/** Turns transcribed speech into written sentences. Headings and quotations are unchanged. */
export function cleanSpeech(
  blocks: DraftBlock[]
): Pick<Draft, 'blocks' | 'hasInferredBreaks'> {
  const speechText = blocks.map(({ text }) => text).join(' ');
  // "um" and "er" are words in other languages, and "nous nous" is not a stutter.
  const isEnglish = isEnglishText(speechText);
  const hasInferredBreaks = isUnpunctuated(speechText);

  const cleanBlock = (block: DraftBlock): DraftBlock => {
    if (block.kind !== 'paragraph' && block.kind !== 'speaker_turn') return block;
    const spokenText = collapseWhitespace(removeSoundCues(block.text));
    if (spokenText === '') return { ...block, text: '' };
    const cleanText = isEnglish ? cleanEnglishText : cleanForeignText;
    return { ...block, ...cleanText(spokenText, hasInferredBreaks) };
  };
  return { blocks: blocks.map(cleanBlock), hasInferredBreaks };
}
