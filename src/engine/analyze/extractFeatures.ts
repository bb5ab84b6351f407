import { capitalize } from '../text/sentenceCase';
import { measureText } from '../text/textLimit';
import {
  getPromisedCount,
  getPronounDependency,
  getReferenceStems,
  isFragment,
  isImperative,
} from './grammar';
import type { Cue } from './lexicon/cuePhrases';
import {
  CONCLUSION_CONNECTIVE_PATTERN,
  CONNECTIVE_PATTERN,
  ENUMERATOR_PATTERN,
  ORDINAL_PATTERN,
  REVERSAL_PATTERN,
} from './lexicon/patterns';
import type { UnitFeatures } from './types';
import {
  OPENING_CUE_ROOT,
  type CueNode,
  type Token,
  type Vocabulary,
} from './vocabulary';

const QUESTION_END_PATTERN = /[?？؟]["”’)]?$/;
const CONTINUATION_DEPENDENCY = 0.25;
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
    if (node.cues.length > 0) node.cues.forEach((cue) => cues.add(cue));
    node = index < tokens.length ? node.children.get(tokens[index].word) : undefined;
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
  return /^["“]?\w/.test(remainder)
    ? { connective, enumerator, remainder }
    : { connective: '', enumerator: '', remainder: text };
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
  const cues = new Set<Cue>();
  const stems: string[] = [];
  let key = '';
  let isFirstPerson = false;
  let isSecondPerson = false;
  let hasNumber = false;
  let firstVerb: Token | undefined;
  for (let index = 0; index < tokens.length; index += 1) {
    const token = tokens[index];
    if (token.isPunctuation) continue;
    key += token.word;
    if (token.cueNode) collectCues(token.cueNode, tokens, index, cues);
    if (token.stem !== null) stems.push(token.stem);
    else if (token.classes.firstPerson) isFirstPerson = true;
    else if (token.classes.secondPerson) isSecondPerson = true;
    else if (token.isNumber) hasNumber = true;
    if (!firstVerb && (token.isPastTense || token.classes.auxiliary)) firstVerb = token;
    if (
      token.isCapitalized &&
      isBodyText &&
      index > 0 &&
      !tokens[index - 1].isPunctuation
    ) {
      token.occursMidSentence = true;
    }
  }
  if (isEnglish)
    collectCues(OPENING_CUE_ROOT.children.get(tokens[0]?.word), tokens, 0, cues);
  if (CONCLUSION_CONNECTIVE_PATTERN.test(connective)) cues.add('conclusion');

  const isQuestion = QUESTION_END_PATTERN.test(text.slice(-2));
  const isCommand = isEnglish && !isQuestion && isImperative(tokens);
  const dependency = Math.max(
    cues.has('backReference') && !cues.has('signpost') ? 1 : 0,
    cues.has('continuation') ? CONTINUATION_DEPENDENCY : 0,
    connective ? CONNECTIVE_DEPENDENCY : 0,
    getPronounDependency(tokens, standaloneText)
  );
  return {
    standaloneText,
    key: key || text,
    size: measureText(text),
    tokens,
    stems,
    referenceStems: isEnglish ? getReferenceStems(tokens) : [],
    cues,
    isImperative: isCommand,
    isQuestion,
    isFragment: isEnglish && !isCommand && isFragment(tokens),
    isNarrative: !isCommand && firstVerb?.isPastTense === true,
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
