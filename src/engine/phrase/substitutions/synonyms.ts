import {
  AFFIRMATIVE,
  AFTER_COPULA,
  AFTER_DETERMINER,
  AFTER_OPENING_PRONOUN,
  ANY_WORD,
  BEFORE_VERB,
  COMPARATIVE,
  GERUND,
  QUESTION_WORD,
  SENTENCE_START,
  SUBJECT,
} from './guards';
import type { SubstitutionGroup } from './types';

/** Pairs of equal register, which suit every tone. */
export const SYNONYM_GROUPS: SubstitutionGroup[] = [
  {
    replacements: {
      'each other': 'one another',
      'one another': 'each other',
      entirely: 'completely',
      particularly: 'especially',
      rapidly: 'quickly',
      amongst: 'among',
      whilst: 'while',
      'starts with': 'begins with',
      'begins with': 'starts with',
      'at the beginning of': 'at the start of',
      'at the start of': 'at the beginning of',
      'the most important thing is': 'what matters most is',
      'at some point,': 'at some stage,',
      'at this point,': 'at this stage,',
      'at that point,': 'at that stage,',
    },
  },
  {
    previous: SENTENCE_START,
    next: ANY_WORD,
    replacements: {
      'this means': 'that means',
      'that means': 'this means',
      'this meant': 'that meant',
      'this is why': 'that is why',
      'this is because': 'that is because',
      'this way,': 'that way,',
      'that way,': 'this way,',
      'in reality,': 'in truth,',
      'the truth is,': 'the fact is,',
      'the problem is that': 'the trouble is that',
      'over time,': 'as time goes on,',
      'since then,': 'since that time,',
      'obviously,': 'clearly,',
      'it turns out that': 'as it turns out,',
    },
  },
  {
    previous: SENTENCE_START,
    next: SUBJECT,
    replacements: { 'remember that': 'keep in mind that' },
  },
  { previous: /, $/, next: SUBJECT, replacements: { 'which means': 'meaning' } },
  {
    previous: /^(?!.*\b(?:almost|nearly|not|of|the|and) $)/i,
    next: /^(?:[,.]| (?:I|we|you|and|to|for|with) )/,
    replacements: {
      'every day': 'each day',
      'every week': 'each week',
      'every month': 'each month',
      'every year': 'each year',
      'each day': 'every day',
      'each week': 'every week',
      'each year': 'every year',
    },
  },
  {
    previous: /(?:\b(?:is|are|was|were)|['’](?:s|re)) $/,
    next: /^ (?:about|for|because|an?|the) /,
    replacements: { 'not just': 'not only', 'not only': 'not just' },
  },
  {
    previous: /\b(?:is|are|was|were)n['’]t $/,
    next: /^ (?:about|for) /,
    replacements: { just: 'only' },
  },
  {
    previous: /\b(?:can|could|can['’]t|cannot) $/,
    next: ANY_WORD,
    replacements: { just: 'simply' },
  },
  {
    previous: AFTER_OPENING_PRONOUN,
    next: ANY_WORD,
    replacements: { 'need to': 'have to' },
  },
  {
    previous: /\w{2} $/,
    next: /^ \w[^?]*$/,
    replacements: { 'is able to': 'can', 'are able to': 'can' },
  },
  {
    previous: BEFORE_VERB,
    next: GERUND,
    replacements: { start: 'begin', begin: 'start' },
  },
  {
    previous: AFTER_COPULA,
    replacements: { 'starting to': 'beginning to', 'beginning to': 'starting to' },
  },
  {
    previous: AFFIRMATIVE,
    next: /^ (?:be|have) /,
    replacements: {
      'seems to': 'appears to',
      'seem to': 'appear to',
      'seemed to': 'appeared to',
    },
  },
  {
    previous: /(?:\b(?:is|are|was|were|will|would)|['’](?:ll|s|re|m|ve)) $/,
    next: ANY_WORD,
    replacements: { definitely: 'certainly', certainly: 'definitely' },
  },
  { next: QUESTION_WORD, replacements: { exactly: 'precisely', precisely: 'exactly' } },
  {
    next: COMPARATIVE,
    replacements: { slightly: 'a little', significantly: 'considerably' },
  },
  {
    previous: AFTER_DETERMINER,
    next: /^ (?:reasons?|things?|points?|goals?|ideas?|difference|challenges?|problems?|benefits?)\b/,
    replacements: { main: 'key', primary: 'main' },
  },
  {
    previous: /\b(?:the|my|our|your|their) $/i,
    next: /^ (?:team|process|world|day|life|system|time|point|project|company)\b/,
    replacements: { whole: 'entire' },
  },
  {
    previous: /(?:^|\b(?:for|to|from|by) )$/i,
    replacements: { 'people who': 'those who', 'those who': 'people who' },
  },
];
