import { parseSource } from '../parse/parseSource';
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

/** A tag or an issue number before the title, or the name of an author or a site after it. */
const TITLE_AFFIX_PATTERN =
  /^\[[^\]]{1,20}\] |^(?:[A-Z]*#\d+:?|(?:Ep(?:isode|\.)? )?\d+:) | \| [^|]*$| \((?:Week|Ep(?:isode|\.)?) \d+\)$/g;
/** What a browser tab or a download adds to a video's title. */
const VIDEO_AFFIX_PATTERN = /^\d{4}-\d\d-\d\d\S* - | - YouTube$| \[[\w-]{11}\]$/g;
/** A guest's name after the title of a recording. */
const GUEST_PATTERN =
  / (?:[–—-] |\(|(?:with|ft\.|feat\.) )(?:Dr\. )?[A-Z][a-z]+ [A-Z][a-z]+\)?$/;
/** A note's file name of several words, such as "my-first-year.md". */
const FILE_NAME_PATTERN = /^([a-z\d]+(?:[-_][a-z\d]+)+)\.(?:md|txt)$/i;
const PAGE_NAME_PATTERN = /^(?:about|readme|index|home|blog|post|transcript)$/i;
const WORKING_TITLE_QUALITY = 0.4;
const MAX_WORKING_TITLE_WORD_COUNT = 6;

function createTitleSource(title: string): UnitSource {
  const text = FILE_NAME_PATTERN.exec(title)?.[1].replace(/[-_]/g, ' ') ?? title;
  return {
    index: -1,
    kind: 'title',
    text: capitalize(toHeadline(text.replace(TITLE_AFFIX_PATTERN, ''))),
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
  const isCommon = units.some(({ tokens }) =>
    tokens.some(({ text }) => words.includes(text))
  );
  return isCommon ? title : title.replace(GUEST_PATTERN, '');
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
            isSpeech ? removeGuest(title.replace(VIDEO_AFFIX_PATTERN, ''), units) : title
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
