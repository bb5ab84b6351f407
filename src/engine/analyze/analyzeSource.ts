import { hasWords } from './quality';
import { findTopic } from './findTopic';
import { findOutlines } from './outline/findOutlines';
import { rateUnits } from './rating/rateUnits';
import { readUnits } from './readUnits';
import type { AnalyzedSentence, SourceAnalysis } from './types';

export function analyzeSource(sourceText: string): SourceAnalysis {
  const list = readUnits(sourceText);
  rateUnits(list);
  const { title, sourceKind, hasInferredBreaks, isEnglish, isSpeech } = list;
  const { units, titleUnit, sentenceTexts, subjectStems, vocabulary } = list;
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
    outlines: findOutlines(list),
    topic: isEnglish ? findTopic(titleUnit, units, subjectStems, vocabulary) : null,
    isCommonWord: vocabulary.isCommonWord,
  };
}
