import type { Tone } from '../types';

/**
 * Rewrite's replacements. An entry is listed only if it is right in every context, so
 * most are phrases. "^" anchors an entry to the start of a sentence.
 */
type Substitutions = Record<string, string>;

const SHARED: Substitutions = {
  'in order to': 'to',
  'due to the fact that': 'because',
  'at this point in time': 'now',
  'on a regular basis': 'regularly',
  'on a daily basis': 'daily',
  'the majority of the': 'most of the',
  'prior to': 'before',
  utilize: 'use',
  utilise: 'use',
  utilizing: 'using',
  utilising: 'using',
  'allows you to': 'lets you',
  'allow you to': 'let you',
  'allows us to': 'lets us',
  'began to': 'started to',
  'started to': 'began to',
  'figure out': 'work out',
  'figured out': 'worked out',
  'each time': 'every time',
  additional: 'extra',
  completely: 'entirely',
  constantly: 'continually',
  entire: 'whole',
  especially: 'particularly',
  particularly: 'especially',
  primarily: 'mainly',
  mainly: 'mostly',
  mostly: 'mainly',
  'for example,': 'for instance,',
  'for instance,': 'for example,',
  usually: 'typically',
  typically: 'usually',
  'a wide variety of': 'a wide range of',
  'a wide range of': 'a wide variety of',
  'almost always': 'nearly always',
  'almost every': 'nearly every',
  'almost all': 'nearly all',
  'nearly every': 'almost every',
  '^sometimes': 'at times',
  everybody: 'everyone',
  somebody: 'someone',
  'is crucial': 'is vital',
  'is essential': 'is vital',
  'is vital': 'is essential',
  'all of a sudden': 'suddenly',
  'over and over again': 'again and again',
  'from time to time': 'now and then',
};

const FORMAL: Substitutions = {
  '^but': 'yet',
  '^also,': 'in addition,',
  '^plus,': 'in addition,',
  maybe: 'perhaps',
  rarely: 'seldom',
  incredibly: 'remarkably',
  'a lot of people': 'many people',
  'lots of people': 'many people',
  'a lot of time': 'a great deal of time',
  'a lot of work': 'a great deal of work',
  'pretty much': 'more or less',
  'really important': 'very important',
  'really hard': 'very hard',
  'make sure to': 'be sure to',
  'make sure you': 'ensure you',
  'keep in mind': 'bear in mind',
};

const PLAIN: Substitutions = {
  '^however,': 'but',
  '^nevertheless,': 'even so,',
  '^additionally,': 'also,',
  '^furthermore,': 'also,',
  '^moreover,': 'also,',
  '^in addition,': 'also,',
  '^therefore,': 'so',
  '^consequently,': 'so',
  '^fortunately,': 'luckily,',
  perhaps: 'maybe',
  seldom: 'rarely',
  'such as': 'like',
  obtain: 'get',
  although: 'though',
  approximately: 'roughly',
  '^numerous': 'many',
  'more frequently': 'more often',
  'is difficult to': 'is hard to',
  'was difficult to': 'was hard to',
  'ensure that': 'make sure that',
  'be sure to': 'make sure to',
  'bear in mind': 'keep in mind',
  '^there is': 'there’s',
};

const FORMAL_SUBSTITUTIONS = { ...SHARED, ...FORMAL };
const PLAIN_SUBSTITUTIONS = { ...SHARED, ...PLAIN };

export const TONE_SUBSTITUTIONS: Record<Tone, Substitutions> = {
  professional: FORMAL_SUBSTITUTIONS,
  casual: PLAIN_SUBSTITUTIONS,
  educational: PLAIN_SUBSTITUTIONS,
  authoritative: FORMAL_SUBSTITUTIONS,
  inspirational: PLAIN_SUBSTITUTIONS,
  direct: PLAIN_SUBSTITUTIONS,
};
