import { createWordSet } from '../../../sentences/wordLists';
import { hasCjk } from '../../../text/countWords';
import { capitalize } from '../../../text/sentenceCase';
import { endsWithTerminator } from '../../textShape';
import { removePunctuatedFillers } from '../disfluencies';
import { inferSentences } from './inferSentences';
import { getEntry } from './lexicon';
import { parseModel, type Model } from './model';
import { MODEL_TEXT } from './modelText';
import type { Gap } from './predictMarks';
import { restoreCapitals } from './restoreCapitals';
import { selectBreaks } from './selectBreaks';

export interface RestoredSentence {
  text: string;
  /** See `InferredSentence.confidence`. */
  confidence: number;
}

/** A line of Chinese or Japanese captions is a clause, and is counted as one word. */
const CJK_LINES_PER_SENTENCE = 4;
/** Enough to choose where a long run splits, and too low to split a short one. */
const CAPITAL_BREAK_PROBABILITY = 0.1;

const OPENING_FILLER_PATTERN =
  /^(?:(?:okay|ok|alright|all right|yeah|well|anyway|oh|and so|so(?! (?:that|much|many|far) )|and(?! yet )|i mean)(?:,? (?=\S+ \S)|[.?]$))+/i;
/** The last words of the fillers that `removePunctuatedFillers` finds before a comma. */
const FILLER_END_WORDS = createWordSet(
  'know mean like see of yeah yep okay ok right alright oh well so'
);

let model: Model | undefined;

/** The model was fitted on lowercase words with no marks, and a transcript may have a few commas. */
function toKeys(speech: string): string[] {
  const text = speech.toLowerCase().replaceAll('’', "'");
  return text.replaceAll(', ', ' ').split(' ');
}

function closeSentence(words: string[], terminator: string): string {
  const text = words.join(' ');
  const lastCharacter = text[text.length - 1];
  if (lastCharacter >= 'a' && lastCharacter <= 'z') return text + terminator;
  if (endsWithTerminator(text)) return text;
  return lastCharacter === ',' ? text.slice(0, -1) + terminator : text + terminator;
}

/** Splits unpunctuated English speech into sentences, with their commas and capitals. */
export function restoreEnglishPunctuation(speech: string): RestoredSentence[] {
  model ??= parseModel(MODEL_TEXT);
  const { lexicon } = model;
  const keys = toKeys(speech);
  const entries = keys.map((key) => getEntry(lexicon, key));
  const words = restoreCapitals(lexicon, speech.split(' '), entries);
  return inferSentences(model, keys, entries).map(
    ({ start, end, commaIndexes, isQuestion, confidence }) => {
      let hasFiller = false;
      commaIndexes.forEach((index) => {
        words[index - 1] = words[index - 1].replace(/[\w%]$/, '$&,');
        hasFiller ||= FILLER_END_WORDS.has(keys[index - 1]) && index > start + 1;
      });
      const text = closeSentence(words.slice(start, end), isQuestion ? '?' : '.').replace(
        OPENING_FILLER_PATTERN,
        ''
      );
      return {
        text: capitalize(hasFiller ? removePunctuatedFillers(text) : text),
        confidence,
      };
    }
  );
}

/** With no model for the language, only a capital or a gap between ideographs suggests a break. */
export function restoreForeignPunctuation(speech: string): string {
  const words = speech.split(' ');
  const gaps = words.flatMap(([initial], index): Gap[] => {
    if (index === 0) return [];
    if (hasCjk(initial))
      return index % CJK_LINES_PER_SENTENCE === 0
        ? [{ index, terminator: 1, comma: 0 }]
        : [];
    const isCapital = initial !== initial.toLowerCase();
    return isCapital ? [{ index, terminator: CAPITAL_BREAK_PROBABILITY, comma: 0 }] : [];
  });
  const starts = selectBreaks(gaps, words.length);
  return starts
    .map((start, index) => {
      const end = starts[index + 1] ?? words.length;
      const terminator = hasCjk(words[end - 1].slice(-1)) ? '。' : '.';
      return capitalize(closeSentence(words.slice(start, end), terminator));
    })
    .join(' ');
}
