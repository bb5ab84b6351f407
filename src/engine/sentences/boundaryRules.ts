import { startsWithLowercase } from './letterCase';
import {
  AMBIGUOUS_ABBREVIATIONS,
  NUMBER_ABBREVIATIONS,
  PREFIX_ABBREVIATIONS,
  SENTENCE_STARTERS,
} from './wordLists';

/** A run of terminal punctuation that may end a sentence. */
export interface BoundaryCandidate {
  terminator: string;
  /** Closing quotation marks and brackets directly after `terminator`. */
  closers: string;
  /** The token before `terminator`, without opening punctuation. */
  previousWord: string;
  /** True when `previousWord` is the first word of its sentence. */
  isFirstWord: boolean;
  hasSpace: boolean;
  /** The first characters after the candidate and its whitespace. */
  nextText: string;
}

/** Returns whether the candidate is a boundary, or undefined to defer to the next rule. */
type BoundaryRule = (candidate: BoundaryCandidate) => boolean | undefined;

function startsWithSentenceStarter(text: string): boolean {
  const match = /^["“‘(]?([A-Z][a-z]*)(?![\w.-])/.exec(text);
  return match !== null && SENTENCE_STARTERS.has(match[1]);
}

/** Punctuation cannot open a sentence: "etc., and", "why?, he asked". */
const joinBeforePunctuation: BoundaryRule = ({ nextText }) =>
  /^[,;，、；]/.test(nextText) ? false : undefined;

/** CJK, Arabic and Devanagari terminators have no other use and need no space. */
const splitAtScriptTerminator: BoundaryRule = ({ terminator, closers, nextText }) => {
  if (/[。！？؟۔।॥]/.test(terminator)) return !(closers && /^[とっ]/.test(nextText));
  const isBeforeCjk = /^[\u3040-\u30ff\u4e00-\u9fff]/.test(nextText);
  return isBeforeCjk && !closers && /^[!?]/.test(terminator) ? true : undefined;
};

/** With no space, only "done.So we" is a boundary: not "Node.js", "3.5" or a URL. */
const resolveMissingSpace: BoundaryRule = (candidate) => {
  const { hasSpace, terminator, previousWord, nextText } = candidate;
  if (hasSpace) return undefined;
  return (
    terminator.length === 1 &&
    /^[A-Za-z][a-z]+$/.test(previousWord) &&
    !PREFIX_ABBREVIATIONS.has(previousWord.toLowerCase()) &&
    /^[A-Za-z'’]+,? /.test(nextText) &&
    startsWithSentenceStarter(nextText)
  );
};

/** Three dots are a pause unless a capitalised word follows; a fourth is a period. */
const resolveEllipsis: BoundaryRule = ({ terminator, closers, nextText }) => {
  if (!/^(?:\. ?\.|…)/.test(terminator) || /[!?]/.test(terminator)) return undefined;
  if (closers.startsWith(']') || startsWithLowercase(nextText)) return false;
  return terminator.replace(/ /g, '').length > 3 || !/^I\b/.test(nextText);
};

/** A closed quotation continues into a lowercase word: '"Stop!" she said'. */
const joinAfterQuotation: BoundaryRule = ({ closers, nextText }) =>
  closers && (startsWithLowercase(nextText) || /^[—–-]/.test(nextText))
    ? false
    : undefined;

/** A name may contain an exclamation mark: "at Yahoo! in accounting". */
const joinAfterExclaimedName: BoundaryRule = (candidate) =>
  candidate.terminator === '!' &&
  !candidate.isFirstWord &&
  /^[A-Z][a-z]/.test(candidate.previousWord) &&
  startsWithLowercase(candidate.nextText)
    ? false
    : undefined;

/** A title may end with a terminator: "Who Moved My Kiln? is a short book". */
const joinAfterTitle: BoundaryRule = ({ previousWord, nextText }) =>
  /^(?:is|was|for|by|has) (?!(?:it|this|that|there|he|she|what)\b)[^?]*$/.test(
    nextText
  ) && previousWord !== ''
    ? false
    : undefined;

/** A spaced question mark before a word and a spaced colon is an operator: "ready ? a : b". */
const joinAtOperator: BoundaryRule = ({ terminator, previousWord, nextText }) =>
  terminator === '?' && previousWord === '' && /^[a-z]\w* : /.test(nextText)
    ? false
    : undefined;

/** A list marker belongs to its item: "1. Weigh the flour". */
const joinAfterListMarker: BoundaryRule = ({ isFirstWord, previousWord }) =>
  isFirstWord && /^(?:\d{1,2}|[a-z])$/.test(previousWord) ? false : undefined;

/** An abbreviation or an initial ends a sentence only before a sentence starter. */
const resolveAbbreviation: BoundaryRule = ({ previousWord, nextText }) => {
  const word = previousWord.toLowerCase();
  if (PREFIX_ABBREVIATIONS.has(word)) return false;
  if (NUMBER_ABBREVIATIONS.has(word) && /^\d/.test(nextText)) return false;
  const isAbbreviation =
    AMBIGUOUS_ABBREVIATIONS.has(word) ||
    /^(?:[A-Z]|(?:[A-Za-z]\.)+[A-Za-z]|\d+[ap]\.m)$/.test(previousWord);
  return isAbbreviation ? startsWithSentenceStarter(nextText) : undefined;
};

const PERIOD_RULES: BoundaryRule[] = [
  joinBeforePunctuation,
  resolveMissingSpace,
  joinAfterQuotation,
  joinAfterListMarker,
  resolveAbbreviation,
];

const OTHER_TERMINATOR_RULES: BoundaryRule[] = [
  joinBeforePunctuation,
  splitAtScriptTerminator,
  resolveMissingSpace,
  resolveEllipsis,
  joinAfterQuotation,
  joinAfterExclaimedName,
  joinAfterTitle,
  joinAtOperator,
];

/** The first rule that applies decides. With none, the candidate is a boundary. */
export function isBoundary(candidate: BoundaryCandidate): boolean {
  const rules = candidate.terminator === '.' ? PERIOD_RULES : OTHER_TERMINATOR_RULES;
  for (const applyRule of rules) {
    const decision = applyRule(candidate);
    if (decision !== undefined) return decision;
  }
  return true;
}
