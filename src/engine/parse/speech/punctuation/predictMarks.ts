import { PADDING, type Attributes } from './attributes';
import type { Model } from './model';
import { PACKING_FACTOR, WEIGHT_SCALE } from './weightTable';

/** A gap that may have a mark, with the probability of each. */
export interface Gap {
  /** The index of the word after the gap. */
  index: number;
  terminator: number;
  comma: number;
}

/** Odds of about 0.05. A gap where both marks score less has none. */
const MIN_SCORE = -3 * WEIGHT_SCALE;

/**
 * A softmax over no mark, a terminator and a comma, at each gap whose classes have a row in
 * `classesAcross`. The sum is unrolled because, with no JIT, a loop over the tables triples the time.
 */
export function predictMarks(
  { markTables: tables }: Model,
  attributes: Attributes
): Gap[] {
  const { word: words, class: classes, lastRole, nextRole, subordinator } = attributes;
  const { classesAcross } = tables;
  const gaps: Gap[] = [];
  for (let index = PADDING + 1, end = words.length - PADDING; index < end; index += 1) {
    const classBefore = classes[index - 1];
    const classAfter = classes[index];
    let sum = classesAcross[classBefore][classAfter];
    if (sum === 0) continue;
    const secondClassBefore = classes[index - 2];
    const secondClassAfter = classes[index + 1];
    const secondWordBefore = words[index - 2];
    const wordBefore = words[index - 1];
    const wordAfter = words[index];
    const secondWordAfter = words[index + 1];
    sum +=
      tables.classesFarBefore[classes[index - 3]][secondClassBefore] +
      tables.classesBefore[secondClassBefore][classBefore] +
      tables.classesAfter[classAfter][secondClassAfter] +
      tables.classesFarAfter[secondClassAfter][classes[index + 2]] +
      tables.secondWordBefore[0][secondWordBefore] +
      tables.wordBefore[0][wordBefore] +
      tables.wordAfter[0][wordAfter] +
      tables.secondWordAfter[0][secondWordAfter] +
      tables.wordsBefore[secondWordBefore][wordBefore] +
      tables.wordsAcross[wordBefore][wordAfter] +
      tables.wordsAfter[wordAfter][secondWordAfter] +
      tables.lastRole[lastRole[index]][classAfter] +
      tables.nextRole[nextRole[index]][classAfter] +
      tables.subordinator[subordinator[index]][classAfter];
    const commaScore = Math.round(sum / PACKING_FACTOR);
    const terminatorScore = sum - commaScore * PACKING_FACTOR;
    if (terminatorScore < MIN_SCORE && commaScore < MIN_SCORE) continue;
    const terminatorOdds = Math.exp(terminatorScore / WEIGHT_SCALE);
    const commaOdds = Math.exp(commaScore / WEIGHT_SCALE);
    const totalOdds = 1 + terminatorOdds + commaOdds;
    gaps.push({
      index: index - PADDING,
      terminator: terminatorOdds / totalOdds,
      comma: commaOdds / totalOdds,
    });
  }
  return gaps;
}

/** True when the sentence that starts at word `start` is more likely a question than not. */
export function predictQuestion(
  { questionTables: tables }: Model,
  { word: words, class: classes }: Attributes,
  start: number
): boolean {
  const index = PADDING + start;
  const score =
    tables.wordAfter[0][words[index]] +
    tables.wordsAfter[words[index]][words[index + 1]] +
    tables.wordsFarAfter[words[index + 1]][words[index + 2]] +
    tables.classesAfter[classes[index]][classes[index + 1]] +
    tables.classesFarAfter[classes[index + 1]][classes[index + 2]];
  return score > 0;
}
