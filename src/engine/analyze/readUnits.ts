import { parseSource } from '../parse/parseSource';
import { EMOJI_SOURCE } from '../sentences/emoji';
import { capitalize, toHeadline } from '../text/sentenceCase';
import { assessSpeech } from './assessSpeech';
import { assessUnits } from './assessUnits';
import { hasWords } from './quality';
import { extractFeatures } from './extractFeatures';
import { INTRODUCTION_HEADING_PATTERN, WORKING_TITLE_PATTERN } from './lexicon/patterns';
import { linkContext, resolveTitleReferences } from './linkContext';
import { NO_RATINGS } from './rating/rateUnits';
import { scoreUnits } from './scoreUnits';
import { isSpeechSource } from './speech/detectSpeech';
import { editSpeech } from './speech/editSpeech';
import { splitUnits } from './splitUnits';
import type { Unit, UnitList, UnitSource } from './types';
import { createVocabulary } from './vocabulary';

/** A tag or an issue number before the title, or an episode number after it. */
const TITLE_AFFIX_PATTERN =
  /^\[[^\]]{1,20}\] |^(?:[A-Z]*#\d+:?|(?:Ep(?:isode|\.)? )?\d+:) | \((?:Week|Ep(?:isode|\.)?) \d+\)$/g;
/** What a browser tab or a download adds to a video's title. */
const VIDEO_AFFIX_PATTERN = /^\d{4}-\d\d-\d\d\S* - | - YouTube$| \[[\w-]{11}\]$/g;
/** A guest's name after the title of a recording. */
const GUEST_PATTERN =
  / (?:[–—-] |\(|(?:with|ft\.|feat\.) )(?:Dr\. )?[A-Z][a-z]+ [A-Z][a-z]+\)?$/;
/** A note's file name, such as "my-first-year.md". In capitals, as "AGENTS.md", it is a subject. */
const FILE_NAME_PATTERN = /^([A-Z]?[a-z\d]+(?:[-_][A-Za-z\d]+)*)\.(?:md|txt)$/;
/** A category emoji before the title, or a hashtag or a tag after it. */
const TITLE_TAG_PATTERN = new RegExp(
  String.raw`^(?:${EMOJI_SOURCE} ?)+(?=\S)|(?: #[a-z]\w+)+$| \[[^\]]{1,20}\]$`,
  'g'
);
/** The number of a part in a series, whose other parts the output does not have. */
const PART_NUMBER_PATTERN =
  /^\((?:part|pt)[^)]{1,8}\) |(?<=\S \S+)(?:[,:]| [–—-])? \(?(?:part |pt\.? ?)(?:\d+|[IV]+|one|two|three)(?: of \d+)?\)?$/i;
const PERSON_NAME_PATTERN = /^[A-Z][a-z]+ [A-Z][a-z]+$/;
const PAGE_NAME_PATTERN = /^(?:about|readme|index|home|blog|post|transcript)$/i;
const WORKING_TITLE_QUALITY = 0.4;
const MAX_WORKING_TITLE_WORD_COUNT = 6;

/** True when `units` use one of the lowercase `words` outside a URL, so that it is no name. */
function hasCommonWord(words: string[], units: Unit[]): boolean {
  return units.some(
    (unit) =>
      !unit.text.includes('://') && unit.tokens.some(({ text }) => words.includes(text))
  );
}

/** `title` without the author's name before " | ", or the name of an author or a site after it. */
function removeSourceName(title: string, units: Unit[]): string {
  const [first, second] = title.split(' | ');
  if (second === undefined) return title;
  const opensWithName =
    PERSON_NAME_PATTERN.test(first) &&
    !hasCommonWord(first.toLowerCase().split(' '), units);
  return opensWithName ? second : title.slice(0, title.lastIndexOf(' | '));
}

function cleanTitle(title: string): string {
  const text = FILE_NAME_PATTERN.exec(title)?.[1].replace(/[-_]/g, ' ') ?? title;
  // An emoji can stand before or after an issue number.
  return text
    .replace(TITLE_TAG_PATTERN, '')
    .replace(TITLE_AFFIX_PATTERN, '')
    .replace(TITLE_TAG_PATTERN, '')
    .replace(PART_NUMBER_PATTERN, '')
    .replace(/\[([^\]]+)\]/g, '$1');
}

function createTitleSource(title: string): UnitSource {
  return {
    index: -1,
    kind: 'title',
    text: capitalize(toHeadline(cleanTitle(title))),
    sentenceIndex: null,
    blockIndex: -1,
    headingIndex: -1,
    isBlockStart: true,
    isBlockEnd: true,
    isListItem: false,
    depth: 0,
  };
}

function removeGuest(title: string, units: Unit[]): string {
  const words: string[] =
    GUEST_PATTERN.exec(title)?.[0]
      .toLowerCase()
      .match(/[a-z]+(?=\)?$| [a-z]+\)?$)/g) ?? [];
  return hasCommonWord(words, units) ? title : title.replace(GUEST_PATTERN, '');
}

/** Parses `sourceText` into units with every property but their ratings. */
export function readUnits(sourceText: string): UnitList {
  const parsedSource = parseSource(sourceText);
  const { title, isEnglish } = parsedSource;
  const isSpeech = isSpeechSource(parsedSource);
  const blocks = isSpeech && isEnglish ? editSpeech(parsedSource) : parsedSource.blocks;
  const vocabulary = createVocabulary(isEnglish);
  const createUnit = (source: UnitSource): Unit => ({
    role: 'claim',
    needsPrevious: false,
    needsNext: false,
    isRepeated: false,
    isQuoted: false,
    restartCount: 0,
    parent: null,
    references: [],
    quality: 1,
    centrality: 0,
    namesSubject: false,
    score: 0,
    ratings: NO_RATINGS,
    ...source,
    ...extractFeatures(source.text, vocabulary, isEnglish, source.kind === 'sentence'),
  });

  const { sources, sentenceTexts } = splitUnits(blocks);
  const units = sources.map(createUnit);
  const titleUnit =
    title &&
    hasWords(title) &&
    !INTRODUCTION_HEADING_PATTERN.test(title) &&
    !PAGE_NAME_PATTERN.test(title)
      ? createUnit(
          createTitleSource(
            removeSourceName(
              isSpeech
                ? removeGuest(title.replace(VIDEO_AFFIX_PATTERN, ''), units)
                : title,
              units
            )
          )
        )
      : null;
  if (
    titleUnit &&
    WORKING_TITLE_PATTERN.test(titleUnit.text) &&
    titleUnit.size.wordCount <= MAX_WORKING_TITLE_WORD_COUNT
  )
    titleUnit.quality = WORKING_TITLE_QUALITY;
  if (titleUnit) resolveTitleReferences(units, titleUnit);
  assessUnits(units, blocks, isSpeech);
  if (isSpeech) assessSpeech(units, blocks, isEnglish);
  const subjectStems = scoreUnits(units, titleUnit);
  linkContext(units, subjectStems, titleUnit);
  return {
    ...parsedSource,
    blocks,
    isSpeech,
    units,
    titleUnit,
    sentenceTexts,
    subjectStems,
    vocabulary,
  };
}
