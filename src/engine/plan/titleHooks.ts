import { parseCount } from '../analyze/grammar';
import { hasSharedStem } from '../analyze/sharedStems';
import type { SourceAnalysis, Unit } from '../analyze/types';
import { countWords } from '../text/countWords';
import { capitalize, toHeadline } from '../text/sentenceCase';
import { isWithinLimit } from '../text/textLimit';
import { createExcerpt } from './excerpts';
import { createPassage } from './passages';
import { NEGATION_PATTERN } from './scores';
import { isAvailable, keepsPromise, type Selection } from './selection';
import { isSelfSufficient } from './selectSegments';
import type { FormatBudget, Passage } from './types';

const PART_SEPARATOR_PATTERN =
  /[:：] ?| [–—|-] |—| \((?![^)]*\) \w)|(?<=\w{3}[.?!]) (?=[A-Z])/;
const LEADING_COUNT_PATTERN =
  /^(?:(?:the|my|our|top) )*(?:\d+|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve) /i;
const TAIL_PATTERN =
  /, not |, (?=[^,]+,? and )| (?:to|for|with|in|into|on|about|after|before|when|that|at|from|while|by|without|using|as) | & (?=\w+ \w)|,? and (?=how|why|what)/gi;
const OPEN_ENDING_PATTERN =
  /, |[:("“]|\b(?:how|ways?|time|tips|guide|needs?|wants?|learned|is|are|be|been|easier|harder|easy|hard|up|set|go|do|and|the|an?|\w+(?:ing|ally))$/i;
const DEPENDENT_PART_PATTERN = /[()"“”]|^(?:it|this|that|they|but|and|or)\b/i;
/** A statement that opens otherwise may change its meaning without its last phrase. */
const QUESTION_WORD_PATTERN = /^(?:how|why|what|\d+) /i;
const MEASURE_PATTERN =
  /^(?:second|minute|hour|day|night|week|month|year|decade|mile|dollar)s$/;
const MIN_PART_WORD_COUNT = 3;
const MIN_PREFIX_WORD_COUNT = 4;
/** A part of a title has a keyword of at least this share of the frequency of the title's main one. */
const MIN_FREQUENCY_RATIO = 0.5;

/** A title this short is no hook by itself. */
export const MAX_LABEL_WORD_COUNT = 2;
const SCORES = {
  informative: 1.25,
  promise: 0.4,
  headlineBonus: 0.6,
  vague: 0.55,
  part: -0.15,
};

/** The title without a trailing phrase, longest first. Each keeps at least half of its words. */
function getPrefixes(title: string, isStatement: boolean): string[] {
  const minWordCount = Math.max(MIN_PREFIX_WORD_COUNT, countWords(title) / 2);
  return [...title.matchAll(TAIL_PATTERN)]
    .filter(([tail]) => !isStatement || tail.startsWith(','))
    .map(({ index }) => title.slice(0, index))
    .filter(
      (prefix) => countWords(prefix) >= minWordCount && !OPEN_ENDING_PATTERN.test(prefix)
    )
    .reverse();
}

/** The count in "Eight surprises of fatherhood", whose noun need not be a known list noun. */
function getLeadingCount({ tokens: [first, ...rest] }: Unit): number | null {
  const noun = rest.slice(0, 2).find(({ word, stem }) => stem && word.endsWith('s'));
  if (!first?.isNumber || !noun || MEASURE_PATTERN.test(noun.word)) return null;
  return parseCount(first.word);
}

/** Those of `parts` that still say what the source is about. "How to chart a course" omits "to fairer prices". */
function filterOnTopic(
  parts: string[],
  { tokens }: Unit,
  { units }: SourceAnalysis
): string[] {
  const keywords = tokens.map(({ word, stem }) => ({
    word,
    frequency: stem ? units.filter(({ stems }) => stems.includes(stem)).length : 0,
  }));
  const minFrequency =
    MIN_FREQUENCY_RATIO * Math.max(0, ...keywords.map(({ frequency }) => frequency));
  return parts.filter((part) =>
    keywords.some(
      ({ word, frequency }) =>
        frequency >= minFrequency && part.toLowerCase().includes(word)
    )
  );
}

/** The title as a hook, or its parts when it is too long. A count that the output breaks is removed. */
export function findTitleHooks(
  selection: Selection,
  budget: FormatBudget,
  listedCount: number
): Passage[] {
  const { titleUnit, isEnglish, units, topic } = selection.analysis;
  if (!titleUnit || !isAvailable(selection, titleUnit)) return [];
  const { hookKind, hookLimit } = budget;
  let title = titleUnit.text;
  const leadingCount = getLeadingCount(titleUnit);
  if (
    !keepsPromise(titleUnit, listedCount) ||
    (leadingCount !== null && leadingCount !== listedCount)
  ) {
    if (!LEADING_COUNT_PATTERN.test(title)) return [];
    title = capitalize(title.replace(LEADING_COUNT_PATTERN, ''));
  }

  const isLabel =
    (!isSelfSufficient(titleUnit) || titleUnit.size.wordCount === 1) &&
    !titleUnit.isQuestion &&
    titleUnit.size.wordCount <= MAX_LABEL_WORD_COUNT;
  // "Hummus" is a fine title, but a speaker would put it in a sentence.
  if (hookKind === 'spoken' && titleUnit.size.wordCount === 1 && topic !== null)
    return [];

  const namesContent = !isLabel || units.some((unit) => hasSharedStem(unit, titleUnit));
  const isInformative =
    titleUnit.quality === 1 && (!isEnglish || hookKind === 'headline' || namesContent);
  const score = isInformative
    ? SCORES.informative + (hookKind === 'sentence' ? 0 : SCORES.headlineBonus)
    : SCORES.vague;
  const whole = createExcerpt(titleUnit, title);
  if (isWithinLimit(whole.size, hookLimit))
    return [
      createPassage(
        whole,
        score + (titleUnit.promisedCount === listedCount ? SCORES.promise : 0)
      ),
    ];
  const parts = title
    .split(PART_SEPARATOR_PATTERN)
    .filter(
      (part) =>
        countWords(part) >= MIN_PART_WORD_COUNT && !DEPENDENT_PART_PATTERN.test(part)
    );
  const uncounted =
    titleUnit.promisedCount === null ? [] : [title.replace(LEADING_COUNT_PATTERN, '')];
  const isStatement =
    NEGATION_PATTERN.test(title) ||
    (isSelfSufficient(titleUnit) &&
      !titleUnit.isImperative &&
      !QUESTION_WORD_PATTERN.test(title));
  const prefixes = isEnglish
    ? getPrefixes(parts[0] && title.startsWith(parts[0]) ? parts[0] : title, isStatement)
    : [];
  return filterOnTopic(
    [...uncounted, ...parts, ...prefixes],
    titleUnit,
    selection.analysis
  ).map((part, position) =>
    createPassage(
      createExcerpt(titleUnit, capitalize(toHeadline(part))),
      score + SCORES.part * (1 + position / 2)
    )
  );
}
