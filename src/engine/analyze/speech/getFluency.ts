import { createWordSet } from '../../sentences/wordLists';
import type { Unit } from '../types';
import {
  isAddressed,
  isFiller,
  isIncomplete,
  isRestart,
  isSplice,
} from './sentenceDefects';

/** Words that tie a sentence to the recording: its room, its screen or its running order. */
const SITUATION_WORDS = createWordSet(`
  here tonight episode episodes podcast listeners slide slides session lecture video channel
  screen earlier discuss discussed mentioned mention talk talked covered guys thank
  thanks sorry excited curious gosh let's visit we'll today's listening welcome kidding dot slash please donate donation
`);
const VAGUE_WORDS = createWordSet(`
  stuff whatever just yeah okay oh cool awesome etc cetera today
  interesting maybe super amazing guess gotta
`);
const BREAK_MARK_PATTERN = / - |[A-Z]\w+ [A-Z]\w+: |\.\.\.|…|-$|[a-z], [A-Z][a-z]+[.?]$/;
/** A reply, or the naming of something that only the audience sees. */
const DEICTIC_OPENING_PATTERN =
  /^(?:(?:No|Yes|Absolutely|Definitely|Once again),|That (?:I|we|you|these|this) |(?:This is|These are) (?:an? |the |my |our |[A-Z])|Look at |The following is |["“])/;
/** The fluency of a sentence by its number of keywords, for the fewest. */
const FLUENCY_BY_STEM_COUNT = [0.3, 0.45, 0.72, 0.9];
/** Each defect multiplies the fluency by its factor. */
const FACTORS = {
  restart: 0.35,
  breakMark: 0.6,
  filler: 0.6,
  splice: 0.72,
  situation: 0.55,
  vagueWord: 0.9,
  extraSubject: 0.92,
  extraComma: 0.92,
  incomplete: 0.3,
  addressed: 0.35,
  question: 0.8,
};

/** From 0 to 1: how much a spoken sentence reads like a written one. */
export function getFluency(unit: Unit): number {
  const { tokens, stems, size, text } = unit;
  let fluency = BREAK_MARK_PATTERN.test(text) ? FACTORS.breakMark : 1;
  let [subjectCount, commaCount] = [0, 0];
  for (let index = 0; index < tokens.length; index += 1) {
    const { word, classes, stem } = tokens[index];
    if (isRestart(tokens, index)) fluency *= FACTORS.restart;
    if (classes.subjectPronoun) {
      subjectCount += 1;
      if (isSplice(tokens, index)) fluency *= FACTORS.splice;
    } else if (word === ',') commaCount += 1;
    else if (SITUATION_WORDS.has(word)) fluency *= FACTORS.situation;
    else if (VAGUE_WORDS.has(word)) fluency *= FACTORS.vagueWord;
    else if (stem === null && isFiller(tokens, index)) fluency *= FACTORS.filler;
  }
  if (unit.isEnumerated) return fluency;
  // Sentences of mostly function words say little outside the conversation.
  const density = Math.min(
    FLUENCY_BY_STEM_COUNT[stems.length] ?? 1,
    0.58 + (1.8 * stems.length) / Math.max(size.wordCount, 1)
  );
  return (
    fluency *
    density *
    FACTORS.extraComma ** Math.max(0, commaCount - 2) *
    FACTORS.extraSubject ** Math.max(0, subjectCount - 3) *
    (isIncomplete(unit) ? FACTORS.incomplete : 1) *
    (DEICTIC_OPENING_PATTERN.test(text) ? FACTORS.situation : 1) *
    (isAddressed(unit) ? FACTORS.addressed : 1) *
    (unit.isQuestion ? FACTORS.question : 1)
  );
}
