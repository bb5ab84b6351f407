import { capitalize } from '../text/sentenceCase';
import { measureText } from '../text/textLimit';
import { OPENING_CUE_ROOTS, type CueNode } from './cueTrie';
import {
  getPromisedCount,
  getPronounDependency,
  isFragment,
  isImperative,
} from './grammar';
import type { Cue } from './lexicon/cuePhrases';
import {
  CONCLUSION_CONNECTIVE_PATTERN,
  CONNECTIVE_PATTERN,
  ENUMERATOR_PATTERN,
  FOREIGN_DEPENDENT_OPENING_PATTERN,
  ORDINAL_PATTERN,
  REVERSAL_PATTERN,
} from './lexicon/patterns';
import type { UnitFeatures } from './types';
import type { Token, Vocabulary } from './vocabulary';

const QUESTION_END_PATTERN = /[?？؟]["”’)]?$/;
const CONTINUATION_DEPENDENCY = 0.25;
const FOREIGN_DEPENDENCY = 0.9;
const POINTER_ENDINGS = new Set(['above', 'below']);
const FINAL_MARKS = '.!?:。！？';
const CONNECTIVE_DEPENDENCY = 0.15;

/** Adds the cues of every phrase that continues from `firstNode`, at `tokens[start]`. */
function collectCues(
  firstNode: CueNode | undefined,
  tokens: Token[],
  start: number,
  cues: Set<Cue>
): void {
  let node = firstNode;
  for (let index = start + 1; node; index += 1) {
    if (node.cues) for (const cue of node.cues) cues.add(cue);
    node = node.children?.get(tokens[index]?.word);
  }
}

/** Splits off an opening connective and an enumerator, when words remain after them. */
function splitOpening(text: string): {
  connective: string;
  enumerator: string;
  remainder: string;
} {
  const connective = CONNECTIVE_PATTERN.exec(text)?.[0] ?? '';
  const enumerator = ENUMERATOR_PATTERN.exec(text.slice(connective.length))?.[0] ?? '';
  const remainder = text.slice(connective.length + enumerator.length);
  return remainder !== text && /^["“]?\w/.test(remainder)
    ? { connective, enumerator, remainder }
    : { connective: '', enumerator: '', remainder: text };
}

function toKey(text: string): string {
  const hasFinalMark = text.length > 1 && FINAL_MARKS.includes(text[text.length - 1]);
  return (hasFinalMark ? text.slice(0, -1) : text).toLowerCase().replaceAll('’', "'");
}

/** The features that one pass over the words gives. */
type WordFeatures = Pick<
  UnitFeatures,
  | 'stems'
  | 'definiteStems'
  | 'nameStems'
  | 'cues'
  | 'isFirstPerson'
  | 'isSecondPerson'
  | 'hasNumber'
  | 'isNarrative'
>;

function scanTokens(tokens: Token[], isBodyText: boolean): WordFeatures {
  const stems: string[] = [];
  const definiteStems: string[] = [];
  const nameStems: string[] = [];
  const cues = new Set<Cue>();
  let isFirstPerson = false;
  let isSecondPerson = false;
  let hasNumber = false;
  let isNarrative = false;
  let hasTense = false;
  const tokenCount = tokens.length;
  for (let index = 0; index < tokenCount; index += 1) {
    const token = tokens[index];
    const { stem, cueNode } = token;
    if (cueNode) collectCues(cueNode, tokens, index, cues);
    if (!hasTense && (token.isPastTense || token.classes.auxiliary)) {
      hasTense = true;
      isNarrative = token.isPastTense;
    }
    if (stem === null) {
      const { classes } = token;
      if (classes.firstPerson) isFirstPerson = true;
      else if (classes.secondPerson) isSecondPerson = true;
      else if (token.isNumber) hasNumber = true;
      continue;
    }
    stems.push(stem);
    if (index === 0) continue;
    const previous = tokens[index - 1];
    if (token.isCapitalized) {
      const isInLongerName = previous.isCapitalized || tokens[index + 1]?.isCapitalized;
      if (isBodyText && !previous.isPunctuation && !isInLongerName) token.isName = true;
      if (!previous.isCapitalized) nameStems.push(stem);
    } else if (previous.word === 'the' && tokens[index + 1]?.word !== 'of') {
      definiteStems.push(stem);
    }
  }
  return {
    stems,
    definiteStems,
    nameStems,
    cues,
    isFirstPerson,
    isSecondPerson,
    hasNumber,
    isNarrative,
  };
}

export function extractFeatures(
  text: string,
  vocabulary: Vocabulary,
  isEnglish: boolean,
  isBodyText: boolean
): UnitFeatures {
  const { connective, enumerator, remainder } = splitOpening(isEnglish ? text : '');
  const standaloneText = connective || enumerator ? capitalize(remainder) : text;
  const tokens = vocabulary.tokenize(standaloneText);
  const {
    stems,
    definiteStems,
    nameStems,
    cues,
    isFirstPerson,
    isSecondPerson,
    hasNumber,
    isNarrative,
  } = scanTokens(tokens, isBodyText);
  if (isEnglish) collectCues(OPENING_CUE_ROOTS.get(tokens[0]?.word), tokens, 0, cues);
  if (connective && CONCLUSION_CONNECTIVE_PATTERN.test(connective))
    cues.add('conclusion');

  if (POINTER_ENDINGS.has(tokens[tokens.length - 1]?.word)) cues.add('pointer');

  const isQuestion = QUESTION_END_PATTERN.test(text.slice(-2));
  const isCommand = isEnglish && !isQuestion && isImperative(tokens);
  const dependency = Math.max(
    cues.has('backReference') && !cues.has('signpost') ? 1 : 0,
    cues.has('continuation') ? CONTINUATION_DEPENDENCY : 0,
    !isEnglish && FOREIGN_DEPENDENT_OPENING_PATTERN.test(text) ? FOREIGN_DEPENDENCY : 0,
    connective ? CONNECTIVE_DEPENDENCY : 0,
    getPronounDependency(tokens, standaloneText)
  );
  return {
    standaloneText,
    key: toKey(standaloneText),
    size: measureText(text),
    tokens,
    stems,
    definiteStems,
    nameStems: isEnglish ? nameStems : [],
    keywordMask: 0,
    cues,
    isImperative: isCommand,
    isQuestion,
    isFragment: isEnglish && !isCommand && isFragment(tokens),
    isNarrative: !isCommand && isNarrative,
    isFirstPerson,
    isSecondPerson,
    hasNumber,
    isEnumerated:
      enumerator !== '' || (connective !== '' && ORDINAL_PATTERN.test(connective)),
    isReversal: connective !== '' && REVERSAL_PATTERN.test(connective),
    dependency,
    promisedCount: hasNumber ? getPromisedCount(tokens) : null,
  };
}
