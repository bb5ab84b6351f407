import type { AttributeName } from '../../src/engine/parse/speech/punctuation/attributes';
import type { ModelText } from '../../src/engine/parse/speech/punctuation/model';

/** The attributes that select a row of a weight table, each with its offset from the word after the gap. */
export type Template = [name: AttributeName, offset: number][];

/** `predictMarks` reads the same attributes. Every row of the first table is kept. */
export const MARK_TEMPLATES: Record<keyof ModelText['markWeights'], Template> = {
  classesAcross: [
    ['class', -1],
    ['class', 0],
  ],
  classesFarBefore: [
    ['class', -3],
    ['class', -2],
  ],
  classesBefore: [
    ['class', -2],
    ['class', -1],
  ],
  classesAfter: [
    ['class', 0],
    ['class', 1],
  ],
  classesFarAfter: [
    ['class', 1],
    ['class', 2],
  ],
  secondWordBefore: [['word', -2]],
  wordBefore: [['word', -1]],
  wordAfter: [['word', 0]],
  secondWordAfter: [['word', 1]],
  wordsBefore: [
    ['word', -2],
    ['word', -1],
  ],
  wordsAcross: [
    ['word', -1],
    ['word', 0],
  ],
  wordsAfter: [
    ['word', 0],
    ['word', 1],
  ],
  lastRole: [
    ['lastRole', 0],
    ['class', 0],
  ],
  nextRole: [
    ['nextRole', 0],
    ['class', 0],
  ],
  subordinator: [
    ['subordinator', 0],
    ['class', 0],
  ],
};

/** `predictQuestion` reads the same attributes, at the gap before a sentence. */
export const QUESTION_TEMPLATES: Record<keyof ModelText['questionWeights'], Template> = {
  wordAfter: [['word', 0]],
  wordsAfter: [
    ['word', 0],
    ['word', 1],
  ],
  wordsFarAfter: [
    ['word', 1],
    ['word', 2],
  ],
  classesAfter: [
    ['class', 0],
    ['class', 1],
  ],
  classesFarAfter: [
    ['class', 1],
    ['class', 2],
  ],
};
