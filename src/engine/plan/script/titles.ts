import { toSentenceCase } from '../../analyze/titleCase';
import type { SourceAnalysis, Unit } from '../../analyze/types';
import { capitalize } from '../../text/sentenceCase';
import { fitsLimit, type TextSize } from '../../text/textLimit';
import { createExcerpt } from '../excerpts';
import { createPassage } from '../passages';
import { NEGATION_PATTERN } from '../scores';
import { isAvailable, keepsPromise, type Selection } from '../selection';
import { findTitleHooks } from '../titleHooks';
import type { FormatBudget, Passage } from '../types';

const SCORES = {
  whole: 1.2,
  firstSentence: 1.15,
  part: 1.05,
  lacksTopic: -0.25,
  vague: 0.5,
};
const MAX_VAGUE_WORD_COUNT = 3;
const PICTOGRAPH_PATTERN = new RegExp('[\\p{Extended_Pictographic}\\uFE0F\\u200D]', 'gu');
const EDITORIAL_TAG_PATTERN = / \[[^\]]*\]$/;
/** A question that its author left unpunctuated. */
const QUESTION_PATTERN =
  /^(?:(?:what|why|how|when|where|who) )?(?:is|are|do(?= (?:I|we|you) )|does|did|can|should|will) [\w'’ -]+$/i;

const INTENSIFIER_PATTERN = /\b(?:exactly|even|really|actually|truly|absolutely) /gi;
const DISPENSABLE_OPENING_PATTERN =
  /^(?:on(?= \w+ing)|some|the(?= \w+s of| most | \w+est )|(?:\d+ )?tips (?:for|on)(?= how)) /i;
/** "How to bake rye" and "Why rye is hard" stand as a command and a statement without it. */
const FRAME_PATTERN = /^(?:how to|(?:how|why)(?= (?:I|we|you) )) /i;
const PART_NUMBER_PATTERN = /,? \(?part \w+\)?(?::.*)?$/i;
/** An aside in brackets, a year or the author of a book. */
const SUFFIX_PATTERN = / \([^()]+\)$| in 20\d\d$| by [A-Z][a-z]+ [A-Z][a-z]+$/;
const OWN_SUBJECT_PATTERN = / (?:during|from|about|on) ((?:my|our) .+)$/i;
const HOW_TO_PATTERN = /^(?:how|why) /i;
const TWO_SENTENCE_PATTERN = /^([^.?!]+ [^.?!]*\w{2}[.?!]) ([A-Z].+)$/;
const SIGNPOST_PATTERN = /^Here(?:['’]s| is) (?:\w+ ?){1,3}[.!]?$/i;

/** `text`, from the title, as a speaker would say it: no emoji, and in sentence case. */
export function createTitlePassage(
  analysis: SourceAnalysis,
  titleUnit: Unit,
  text: string,
  score: number
): Passage {
  const plain =
    text
      .replace(PICTOGRAPH_PATTERN, '')
      .replace(EDITORIAL_TAG_PATTERN, '')
      .replace(/^(how to):/i, '$1')
      .trim() || text;
  const spoken = analysis.isEnglish
    ? toSentenceCase(capitalize(plain), analysis) +
      (QUESTION_PATTERN.test(plain) ? '?' : '')
    : plain;
  return { ...createPassage(createExcerpt(titleUnit, spoken), score), isClipped: false };
}

/** The sentences of a title such as "Writing is easy. Editing is not.", which need each other. */
export function splitTitle({ text }: Unit): [string, string] | null {
  const match = TWO_SENTENCE_PATTERN.exec(text);
  return match && !SIGNPOST_PATTERN.test(match[2]) ? [match[1], match[2]] : null;
}

/** `title` without the words that add nothing to it, and its subject alone, such as "My first year". */
function condenseTitle(title: string): string[] {
  if (NEGATION_PATTERN.test(title)) return [title.replace(SUFFIX_PATTERN, '')];
  const condensed = title
    .replace(PART_NUMBER_PATTERN, '')
    .replace(SUFFIX_PATTERN, '')
    .replace(INTENSIFIER_PATTERN, '')
    .replace(DISPENSABLE_OPENING_PATTERN, '');
  const subject = OWN_SUBJECT_PATTERN.exec(title)?.[1];
  return [
    condensed,
    condensed.replace(FRAME_PATTERN, ''),
    ...(subject ? [subject] : []),
  ].map(capitalize);
}

/** The title and its parts as hooks. One that `needsNext` continues in the setup. */
export function findSpokenTitles(
  selection: Selection,
  budget: FormatBudget,
  listedCount: number
): Passage[] {
  const { analysis } = selection;
  const { titleUnit, topic } = analysis;
  if (!titleUnit || !isAvailable(selection, titleUnit)) return [];
  const findTitles = (hookLimit: TextSize): string[] =>
    findTitleHooks(selection, { ...budget, hookLimit }, listedCount).map(
      ({ excerpts }) => excerpts[0].text
    );
  const namesSubject =
    titleUnit.quality === 1 &&
    (titleUnit.stems.length > 1 ||
      titleUnit.isImperative ||
      (!titleUnit.isFragment && titleUnit.size.wordCount === MAX_VAGUE_WORD_COUNT) ||
      titleUnit.size.wordCount > MAX_VAGUE_WORD_COUNT);
  const createHook = (text: string, score: number, needsNext = false): Passage => ({
    ...createTitlePassage(analysis, titleUnit, text, namesSubject ? score : SCORES.vague),
    needsNext,
  });

  const [whole] = findTitles(budget.bodyLimit);
  if (!whole) return [];
  if (fitsLimit(whole, budget.hookLimit)) return [createHook(whole, SCORES.whole)];
  const halves = splitTitle(titleUnit);
  if (halves) {
    const fits =
      fitsLimit(halves[1], budget.setupLimit) && keepsPromise(titleUnit, listedCount);
    const standsAlone = halves[0].endsWith('?');
    return fits || standsAlone ? [createHook(halves[0], SCORES.firstSentence, fits)] : [];
  }
  const topicWord = topic?.split(' ').pop()?.toLowerCase() ?? '';
  const condensed = analysis.isEnglish ? condenseTitle(whole) : [];
  // "My first year" is not what "My first year as a father" is about.
  const parts = findTitles(budget.hookLimit).filter(
    (part) => !whole.toLowerCase().startsWith(`${part.toLowerCase()} as `)
  );
  const lacksTopic = (text: string): boolean =>
    !text.toLowerCase().includes(topicWord) && !HOW_TO_PATTERN.test(text);
  return [...new Set([...condensed, ...parts])].map((text, position) =>
    createHook(
      text,
      SCORES.part - 0.04 * position + (lacksTopic(text) ? SCORES.lacksTopic : 0)
    )
  );
}
