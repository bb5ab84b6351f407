import { parseSource } from '../parse/parseSource';
import { capitalize, toHeadline } from '../text/sentenceCase';
import { assessSpeech } from './assessSpeech';
import { assessUnits, hasWords } from './assessUnits';
import { extractFeatures } from './extractFeatures';
import { findTopic } from './findTopic';
import { INTRODUCTION_HEADING_PATTERN, WORKING_TITLE_PATTERN } from './lexicon/patterns';
import { linkContext } from './linkContext';
import { findOutlines } from './outline/findOutlines';
import { scoreUnits } from './scoreUnits';
import { isSpeechSource } from './speech/detectSpeech';
import { editSpeech } from './speech/editSpeech';
import { findSpeechOutlines } from './speech/findSpeechOutlines';
import { splitUnits } from './splitUnits';
import type { AnalyzedSentence, SourceAnalysis, Unit, UnitSource } from './types';
import { createVocabulary } from './vocabulary';

/** An issue number before the title, or the name of an author or a site after it. */
const TITLE_AFFIX_PATTERN = /^(?:[A-Z]*#\d+:?|(?:Ep(?:isode|\.)? )?\d+:) | \| [^|]*$/g;
const WORKING_TITLE_QUALITY = 0.4;

function createTitleSource(title: string): UnitSource {
  return {
    index: -1,
    kind: 'title',
    text: capitalize(toHeadline(title.replace(TITLE_AFFIX_PATTERN, ''))),
    sentenceIndex: null,
    blockIndex: -1,
    isBlockStart: true,
    isBlockEnd: true,
    isListItem: false,
  };
}

export function analyzeSource(sourceText: string): SourceAnalysis {
  const parsedSource = parseSource(sourceText);
  const { title, sourceKind, hasInferredBreaks, isEnglish } = parsedSource;
  const isSpeech = isSpeechSource(parsedSource);
  const isEnglishSpeech = isSpeech && isEnglish;
  const blocks = isEnglishSpeech ? editSpeech(parsedSource) : parsedSource.blocks;
  const vocabulary = createVocabulary(isEnglish);
  const createUnit = (source: UnitSource): Unit =>
    Object.assign(
      extractFeatures(source.text, vocabulary, isEnglish, source.kind === 'sentence'),
      source,
      {
        role: 'claim' as const,
        needsPrevious: false,
        needsNext: false,
        isRepeated: false,
        contextRisk: 0,
        quality: 1,
        centrality: 0,
        namesSubject: false,
        sectionCentrality: 0,
        score: 0,
      }
    );

  const { sources, sentenceTexts } = splitUnits(blocks);
  const units = sources.map(createUnit);
  const titleUnit =
    title && hasWords(title) && !INTRODUCTION_HEADING_PATTERN.test(title)
      ? createUnit(createTitleSource(title))
      : null;
  if (
    titleUnit &&
    WORKING_TITLE_PATTERN.test(titleUnit.text) &&
    titleUnit.size.wordCount <= 6
  )
    titleUnit.quality = WORKING_TITLE_QUALITY;
  assessUnits(units, blocks, isSpeech);
  if (isSpeech) assessSpeech(units);
  const subjectStems = scoreUnits(units, titleUnit);
  linkContext(units, subjectStems);

  const outlineSource = { units, blocks, titleUnit, isSpeech };
  const sentences: AnalyzedSentence[] = [];
  for (const { sentenceIndex, score, role } of units) {
    if (sentenceIndex === null) continue;
    sentences[sentenceIndex] = { text: sentenceTexts[sentenceIndex], score, role };
  }
  return {
    title,
    sourceKind,
    hasInferredBreaks,
    isEnglish,
    sentences,
    hasUsableSentence: sentenceTexts.some(hasWords),
    isSpeech,
    titleUnit,
    units,
    outlines: isEnglishSpeech
      ? findSpeechOutlines(outlineSource)
      : findOutlines(outlineSource),
    topic: isEnglish ? findTopic(titleUnit, units, subjectStems, vocabulary) : null,
    isCommonWord: vocabulary.isCommonWord,
  };
}
