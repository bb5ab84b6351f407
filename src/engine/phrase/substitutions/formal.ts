import {
  AFTER_COPULA,
  AFTER_SUBJECT,
  ANY_WORD,
  BEFORE_SUBJECT,
  BEFORE_VERB,
  GRADABLE_ADJECTIVE,
  NEGATED_COMPLEMENT,
  NEGATED_PREDICATE,
  OBJECT,
  PLURAL_NOUN,
  SENTENCE_START,
  SUBJECT,
  UNMODIFIED_QUANTIFIER,
} from './guards';
import type { SubstitutionGroup } from './types';

/** Written-out contractions, and the more formal word of a pair. */
export const FORMAL_GROUPS: SubstitutionGroup[] = [
  {
    replacements: {
      incredibly: 'extremely',
      'pretty much': 'more or less',
      'keep in mind': 'bear in mind',
      'even though': 'although',
      'regardless of': 'irrespective of',
      'a great way to': 'an excellent way to',
      'right away': 'immediately',
      'ahead of time': 'in advance',
      basically: 'essentially',
      'you’re': 'you are',
      'we’re': 'we are',
      'they’re': 'they are',
      'i’m': 'I am',
      'you’ll': 'you will',
      'we’ll': 'we will',
      'they’ll': 'they will',
      'i’ll': 'I will',
      'it’ll': 'it will',
    },
  },
  {
    next: /^ (?!got(?:ta)?\b)\w/,
    replacements: {
      'i’ve': 'I have',
      'we’ve': 'we have',
      'you’ve': 'you have',
      'they’ve': 'they have',
    },
  },
  {
    // Before a participle, ’s can stand for "has".
    next: /^ (?:an?|the|no|not (?:an?|the|just|about)|about|how|why|what|where|when|because|easy|easier|hard|important|possible|worth|time|better|very|like|your|my|okay|true|something|nothing)\b/,
    replacements: {
      'it’s': 'it is',
      'that’s': 'that is',
    },
  },
  {
    next: NEGATED_PREDICATE,
    replacements: {
      'don’t': 'do not',
      'doesn’t': 'does not',
      'didn’t': 'did not',
      'can’t': 'cannot',
      'won’t': 'will not',
      'couldn’t': 'could not',
      'wouldn’t': 'would not',
      'shouldn’t': 'should not',
      'haven’t': 'have not',
      'hasn’t': 'has not',
      'hadn’t': 'had not',
    },
  },
  {
    next: NEGATED_COMPLEMENT,
    replacements: {
      'isn’t': 'is not',
      'aren’t': 'are not',
      'wasn’t': 'was not',
      'weren’t': 'were not',
    },
  },
  {
    previous: SENTENCE_START,
    next: ANY_WORD,
    replacements: {
      'also,': 'in addition,',
      'plus,': 'in addition,',
      'in fact,': 'indeed,',
      'luckily,': 'fortunately,',
      'thankfully,': 'fortunately,',
      'sadly,': 'unfortunately,',
      'honestly,': 'frankly,',
      'still,': 'nevertheless,',
      'in short,': 'in brief,',
      'right now,': 'at present,',
      'try to': 'aim to',
      'make sure to': 'be sure to',
    },
  },
  {
    previous: SENTENCE_START,
    next: /^ (?:I|you|we|they|it|there|the|this|if|when|in|most)\b[^?]*$/,
    replacements: { but: 'however,' },
  },
  { previous: BEFORE_SUBJECT, next: ANY_WORD, replacements: { maybe: 'perhaps' } },
  { previous: BEFORE_SUBJECT, next: SUBJECT, replacements: { though: 'although' } },
  {
    // In "what really matters" or a question, "really" means "in truth".
    previous:
      /^(?!.*(?:\b(?:not|never|what|whether|if)\b|n['’]t)|(?:is|are|was|do|does) )/i,
    next: GRADABLE_ADJECTIVE,
    replacements: { really: 'very', pretty: 'fairly', super: 'very' },
  },
  {
    previous: UNMODIFIED_QUANTIFIER,
    next: PLURAL_NOUN,
    replacements: {
      'a lot of': 'many',
      'lots of': 'many',
      'tons of': 'many',
      'a bunch of': 'a number of',
    },
  },
  {
    previous: AFTER_COPULA,
    replacements: {
      'hard to': 'difficult to',
      'harder to': 'more difficult to',
    },
  },
  {
    next: /^ (?:that|you|your|the|they|we|it|everyone)\b/,
    replacements: {
      'make sure': 'ensure',
      'makes sure': 'ensures',
      'making sure': 'ensuring',
      'made sure': 'ensured',
    },
  },
  { previous: BEFORE_VERB, next: OBJECT, replacements: { 'get rid of': 'eliminate' } },
  {
    // "There’s a few" is idiomatic, but "there is a few" is not.
    next: /^ (?:an? (?!few|couple|lot|bunch|number|ton)|(?:no|nothing|something|how|why|what|where)\b)/,
    replacements: { 'there’s': 'there is', 'here’s': 'here is' },
  },
  {
    previous: /\b(?:spent|spends?|takes?|took|put) $/,
    replacements: {
      'a lot of time': 'considerable time',
      'a lot of work': 'considerable work',
      'a lot of effort': 'considerable effort',
    },
  },
  { previous: /^(?!.*\b(?:more|very|so) $)/, replacements: { rarely: 'seldom' } },
  {
    previous: /\b(?:my|our|your|their|have|having) $/i,
    replacements: { kids: 'children' },
  },
  { next: /^ (?:who|can|to) /, replacements: { folks: 'people' } },
  {
    next: /^ (?:difference|problem|change|changes|impact|mistake|part|challenge|risk|step|factor|reason)\b/,
    replacements: { big: 'major' },
  },
  { previous: AFTER_COPULA, next: ANY_WORD, replacements: { often: 'frequently' } },
  { previous: AFTER_SUBJECT, next: ANY_WORD, replacements: { often: 'frequently' } },
  {
    previous: SENTENCE_START,
    next: /^ (?:that|it|this|the|we|there)\b.{15}/,
    replacements: { 'i think': 'I believe' },
  },
  {
    previous: SENTENCE_START,
    replacements: { 'pick one': 'choose one', 'pick the': 'choose the' },
  },
  {
    next: /^ \w/,
    replacements: {
      'a chance to': 'an opportunity to',
      'the chance to': 'the opportunity to',
    },
  },
  { previous: /, $/, next: /^\.$/, replacements: { too: 'as well' } },
];
