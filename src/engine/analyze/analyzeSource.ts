import { parseSource } from '../parse/parseSource';
import type { SourceKind } from '../parse/types';
import { capitalize, toHeadline } from '../text/sentenceCase';
import { assessUnits, hasWords } from './assessUnits';
import { extractFeatures } from './extractFeatures';
import { findTopic } from './findTopic';
import { findOutlines } from './outline/findOutlines';
import { scoreUnits } from './scoreUnits';
import { splitUnits } from './splitUnits';
import type { AnalyzedSentence, SourceAnalysis, Unit, UnitSource } from './types';
import { createVocabulary } from './vocabulary';

const SPEECH_KINDS: SourceKind[] = [
  'captions',
  'timed_transcript',
  'speaker_transcript',
  'unpunctuated_speech',
];

function createTitleSource(title: string): UnitSource {
  return {
    index: -1,
    kind: 'title',
    text: capitalize(title.includes('. ') ? title : toHeadline(title)),
    sentenceIndex: null,
    blockIndex: -1,
    isBlockStart: true,
    isBlockEnd: true,
    isListItem: false,
  };
}

export function analyzeSource(sourceText: string): SourceAnalysis {
  const { title, sourceKind, blocks, hasInferredBreaks, isEnglish } =
    parseSource(sourceText);
  const isSpeech = SPEECH_KINDS.includes(sourceKind);
  const vocabulary = createVocabulary(isEnglish);
  const createUnit = (source: UnitSource): Unit =>
    Object.assign(
      extractFeatures(source.text, vocabulary, isEnglish, source.kind === 'sentence'),
      source,
      {
        role: 'claim' as const,
        needsPrevious: false,
        needsNext: false,
        quality: 1,
        centrality: 0,
        score: 0,
      }
    );

  const { sources, sentenceTexts } = splitUnits(blocks);
  const units = sources.map(createUnit);
  const titleUnit =
    title && hasWords(title) ? createUnit(createTitleSource(title)) : null;
  assessUnits(units, blocks, isSpeech);
  const subjectStems = scoreUnits(units, titleUnit);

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
    outlines: findOutlines({ units, blocks, titleUnit, isSpeech }),
    topic: isEnglish ? findTopic(titleUnit, units, subjectStems, vocabulary) : null,
    subjectStems,
    isCommonWord: vocabulary.isCommonWord,
  };
}
