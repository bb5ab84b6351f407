import type { Tone } from '../../types';
import { FORMAL_GROUPS } from './formal';
import {
  AFFIRMATIVE,
  AFTER_COPULA,
  AFTER_IMPERSONAL_COPULA,
  AFTER_OPENING_PRONOUN,
  ANY_WORD,
  GENERAL_SUBJECT,
  GRADABLE_ADJECTIVE,
  PLURAL_NOUN,
  SENTENCE_START,
  SUBJECT,
} from './guards';
import { PLAIN_GROUPS } from './plain';
import { SHARED_GROUPS } from './shared';
import { SYNONYM_GROUPS } from './synonyms';
import type { SubstitutionGroup } from './types';

const CASUAL_GROUPS: SubstitutionGroup[] = [
  { previous: AFTER_COPULA, replacements: { 'hard to': 'tough to' } },
  { previous: SENTENCE_START, replacements: { 'the key is to': 'the trick is to' } },
  {
    replacements: {
      'ended up': 'wound up',
      everyone: 'everybody',
      someone: 'somebody',
      anyone: 'anybody',
      huge: 'massive',
      'years ago,': 'years back,',
    },
  },
  {
    previous: SENTENCE_START,
    next: ANY_WORD,
    replacements: {
      'also,': 'plus,',
      'in addition,': 'plus,',
      'additionally,': 'plus,',
      'in fact,': 'actually,',
    },
  },
  { previous: SENTENCE_START, next: PLURAL_NOUN, replacements: { many: 'lots of' } },
  {
    previous: AFFIRMATIVE,
    next: GRADABLE_ADJECTIVE,
    replacements: { very: 'really', fairly: 'pretty' },
  },
  { previous: AFTER_IMPERSONAL_COPULA, replacements: { useful: 'handy' } },
];

/** Connectors that spell out the relation which the author's shorter one implies. */
const EDUCATIONAL_GROUPS: SubstitutionGroup[] = [
  {
    previous: SENTENCE_START,
    next: ANY_WORD,
    replacements: {
      'for example,': 'as an example,',
      'for instance,': 'to illustrate,',
      'therefore,': 'for that reason,',
      'as a result,': 'because of that,',
      'in short,': 'to sum up,',
      'remember,': 'keep in mind,',
      'note that': 'notice that',
    },
  },
  { previous: SENTENCE_START, next: SUBJECT, replacements: { but: 'however,' } },
];

const AUTHORITATIVE_GROUPS: SubstitutionGroup[] = [
  {
    previous: AFTER_OPENING_PRONOUN,
    next: ANY_WORD,
    replacements: { 'need to': 'must' },
  },
  {
    previous: SENTENCE_START,
    next: GENERAL_SUBJECT,
    replacements: { but: 'yet', 'however,': 'yet' },
  },
  {
    previous: SENTENCE_START,
    replacements: { 'also,': 'moreover,', 'plus,': 'moreover,' },
  },
];

const INSPIRATIONAL_GROUPS: SubstitutionGroup[] = [
  { previous: SENTENCE_START, next: GENERAL_SUBJECT, replacements: { but: 'and yet' } },
  { previous: SENTENCE_START, replacements: { 'also,': 'what’s more,' } },
  {
    previous: AFFIRMATIVE,
    replacements: { 'really matters': 'truly matters', 'really matter': 'truly matter' },
  },
];

/** Shorter wording, and a command where the author gives advice. */
const DIRECT_GROUPS: SubstitutionGroup[] = [
  {
    previous: SENTENCE_START,
    // Only a verb of action makes a command: "You should see a prompt" is a prediction.
    next: /^ (?:use|make|start|keep|ask|write|take|try|avoid|focus|think|consider|choose|set|check|plan|remember|understand|learn|build|create|give|read|put|add)\b[^?]*$/,
    replacements: {
      'you should always': 'always',
      'you should never': 'never',
      'it’s important to': 'be sure to',
      'it is important to': 'be sure to',
      'you’ll want to': 'be sure to',
    },
  },
  {
    replacements: {
      'the reason why': 'the reason',
      'each and every': 'every',
    },
  },
];

/** Where two groups match the same phrase, the earlier one applies. */
export const TONE_SUBSTITUTIONS: Record<Tone, SubstitutionGroup[]> = {
  professional: [...FORMAL_GROUPS, ...SHARED_GROUPS, ...SYNONYM_GROUPS],
  casual: [...CASUAL_GROUPS, ...PLAIN_GROUPS, ...SHARED_GROUPS, ...SYNONYM_GROUPS],
  educational: [
    ...EDUCATIONAL_GROUPS,
    ...PLAIN_GROUPS,
    ...SHARED_GROUPS,
    ...SYNONYM_GROUPS,
  ],
  authoritative: [
    ...AUTHORITATIVE_GROUPS,
    ...FORMAL_GROUPS,
    ...SHARED_GROUPS,
    ...SYNONYM_GROUPS,
  ],
  inspirational: [
    ...INSPIRATIONAL_GROUPS,
    ...PLAIN_GROUPS,
    ...SHARED_GROUPS,
    ...SYNONYM_GROUPS,
  ],
  direct: [...DIRECT_GROUPS, ...PLAIN_GROUPS, ...SHARED_GROUPS, ...SYNONYM_GROUPS],
};
