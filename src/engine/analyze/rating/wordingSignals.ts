import { isAddressed, isFiller, isIncomplete, isSplice } from '../speech/sentenceDefects';
import type { Unit } from '../types';
import { createScale } from './scale';

const getLengthSignal = createScale('words', [4, 6, 9, 13, 19, 26, 34, 46]);
const getKeywordSignal = createScale('keywords', [1, 2, 3, 5, 8]);
const getDensitySignal = createScale('keywordPercent', [20, 30, 40, 50]);
const getDependencySignal = createScale('dependencyPercent', [10, 20, 30, 90]);
const getQualitySignal = createScale('qualityPercent', [1, 30, 50, 70, 90, 100]);
const getCentralitySignal = createScale('centralityPercent', [30, 45, 60, 75]);
const getReferenceSignal = createScale('references', [1, 2, 4]);
const getNameSignal = createScale('names', [1, 2]);
const MARK_PATTERN = /["“(:;!—…]/g;
const SPOKEN_BREAK_PATTERN = / - |\.\.\.|-$|[a-z], [A-Z][a-z]+[.?]$/;

function addSpeechSignals(unit: Unit, signals: string[]): void {
  const { tokens, text, restartCount } = unit;
  for (let count = 0; count < restartCount; count += 1) signals.push('speech:restart');
  tokens.forEach((token, index) => {
    if (token.classes.subjectPronoun)
      signals.push(isSplice(tokens, index) ? 'speech:splice' : 'speech:subject');
    else if (token.stem === null && isFiller(tokens, index))
      signals.push('speech:filler');
  });
  if (SPOKEN_BREAK_PATTERN.test(text)) signals.push('speech:break');
  if (isIncomplete(unit)) signals.push('speech:incomplete');
  if (tokens.length > 0 && isAddressed(unit)) signals.push('speech:addressed');
}

function getForm(unit: Unit): string {
  if (unit.isImperative) return 'command';
  if (unit.isQuestion) return 'question';
  if (unit.isFragment) return 'fragment';
  if (unit.isNarrative) return unit.isFirstPerson ? 'ownAccount' : 'account';
  if (unit.isFirstPerson) return 'ownStatement';
  return unit.isSecondPerson ? 'address' : 'statement';
}

function addGrammarSignals(unit: Unit, signals: string[]): void {
  const { cues, isSecondPerson } = unit;
  const form = getForm(unit);
  signals.push(`form:${form}`);
  if (cues.has('writing')) signals.push(`writing:${form}`);
  if (cues.has('visual')) signals.push(`visual:${form}`);
  if (unit.isBlockStart && unit.isBlockEnd && !unit.isListItem)
    signals.push(`alone:${form}`);
  if (isSecondPerson) signals.push('has:you');
  if (unit.hasNumber) signals.push('has:number');
  if (unit.promisedCount !== null) signals.push('has:promise');
  if (unit.namesSubject) signals.push('has:subject');
  if (cues.has('contrast') && cues.has('problem')) signals.push('has:tension');
  if (unit.isEnumerated) signals.push('opens:enumerator');
  else if (unit.isReversal) signals.push('opens:reversal');
  else if (unit.text !== unit.standaloneText) signals.push('opens:connective');
  if (unit.tokens[0]?.stem) signals.push('opens:keyword');
  if (unit.needsPrevious) signals.push('needs:previous');
  if (unit.needsNext) signals.push('needs:next');

  cues.forEach((cue) => signals.push(`cue:${cue}`));
}

/** Adds what the words of `unit` show. A word is its own signal: "^word" if first, "word$" if last. */
export function addWordingSignals(
  unit: Unit,
  isSpeech: boolean,
  signals: string[]
): void {
  const { tokens, stems, size } = unit;
  tokens.forEach((token) => signals.push(token.word));
  if (tokens.length > 0)
    signals.push(`^${tokens[0].word}`, `${tokens[tokens.length - 1].word}$`);
  signals.push(
    `kind:${unit.kind}`,
    getLengthSignal(size.wordCount),
    getKeywordSignal(stems.length),
    getDensitySignal((100 * stems.length) / (tokens.length + 1)),
    getDependencySignal(100 * unit.dependency),
    getQualitySignal(100 * unit.quality),
    getCentralitySignal(100 * unit.centrality),
    getReferenceSignal(unit.references.length),
    getNameSignal(unit.nameStems.length)
  );
  unit.text
    .match(MARK_PATTERN)
    ?.forEach((mark) => signals.push(mark === '“' ? 'mark:"' : `mark:${mark}`));
  addGrammarSignals(unit, signals);
  if (isSpeech) addSpeechSignals(unit, signals);
}
