import { parseSource } from '../parse/parseSource';
import { assessSpeech } from './assessSpeech';
import { assessUnits } from './assessUnits';
import { cleanTitle } from './cleanTitle';
import { extractFeatures } from './extractFeatures';
import { WORKING_TITLE_PATTERN } from './lexicon/patterns';
import { linkContext, resolveTitleReferences } from './linkContext';
import { NO_RATINGS } from './rating/rateUnits';
import { scoreUnits } from './scoreUnits';
import { isSpeechSource } from './speech/detectSpeech';
import { editSpeech } from './speech/editSpeech';
import { splitUnits } from './splitUnits';
import type { Unit, UnitList, UnitSource } from './types';
import { createVocabulary } from './vocabulary';

const WORKING_TITLE_QUALITY = 0.4;
const MAX_WORKING_TITLE_WORD_COUNT = 6;

function createTitleSource(text: string): UnitSource {
  return {
    index: -1,
    kind: 'title',
    text,
    sentenceIndex: null,
    blockIndex: -1,
    headingIndex: -1,
    isBlockStart: true,
    isBlockEnd: true,
    isListItem: false,
    depth: 0,
  };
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
  const titleText = title && cleanTitle(title, units, isSpeech);
  const titleUnit = titleText ? createUnit(createTitleSource(titleText)) : null;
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
