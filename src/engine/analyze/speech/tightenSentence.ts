import { capitalize } from '../../text/sentenceCase';

const QUOTATION_PATTERN = /("[^"]*"|“[^“”]*”)/;
/** A filler before a quantity marks it as approximate, so it stays. */
const QUANTITY =
  '[$\\d]|(?:an? (?:hour|year|month|week|day|minute|hundred|thousand|million|billion|third|quarter)|one|two|three|four|five|six|seven|eight|nine|ten|twenty|half|all|every\\w*|no|nothing|none|zero|never|always|the same|impossible|free)\\b';

const OPENING_FILLER_PATTERN = new RegExp(
  '^(?:(?:' +
    [
      'and(?! (?:yet|or)\\b)',
      'so(?! (?:on|forth|far|much|many|long|few|little|often|do|does|did|is|was|that (?:i|we|you|they|it))\\b)',
      'yeah|yep|okay|ok|alright|all right|anyways?|oh(?: my (?:gosh|god))?|i mean(?! (?:it|that|this|what|to|no)\\b(?!.s))|you know(?=,)',
      `actually|obviously|honestly|(?:basically|essentially|literally)(?! (?:${QUANTITY}))`,
      // "Because" with no main clause only continues the previous sentence.
      'because(?= (?:if|when|to me|at the end|otherwise)\\b| (?!of )[^,]+$)',
      '(?:well|now|right|again|look|like|see|guys|also|i guess|by the way|to be honest)(?=,)',
      "like(?= (?:if|when|a lot|even|there|my|(?:i|you|we|it|they|that|there)['’]\\w+|it|they|(?:i|you|we)(?! (?:said|mentioned|were|was))|how|what|why)\\b)",
    ].join('|') +
    '),? )+(?=\\S+ \\S)',
  'i'
);
/** The same after "But", which stays because it carries the contrast. */
const CONTRAST_FILLER_PATTERN =
  /^But,? (?:(?:yeah|anyways?|I mean|like(?! I (?:said|mentioned))|basically|honestly|again(?=,)),? )+/;
/** Before a general claim. Before a name, a number or an event, "I think" marks doubt and stays. */
const OPINION_PATTERN =
  /^I (?:do )?think (?:that (?=\w+ \w)(?!is |was |would |will |can |has ))?(?=(?:the|there|you|we|people|most|a lot|if|when|one|what|it['’]s|it is|that['’]s|this is)\b)(?!.*(?:[\dA-HJ-Z]|\b(?:was|were|had)\b))/;
const CLOSING_FILLER_PATTERN =
  /(?:,? (?:or whatever|and whatnot|and stuff|(?:and|or) (?:stuff|things) like that|and (?:all )?that (?:kind|sort) of (?:stuff|thing)|(?:so|and) yeah)|,? (?:I would say|I guess|actually|or what have you)|, (?:so|right|okay|yeah|you know|basically|honestly|obviously|really))\.$/;

/** Transcribers mark a pause after a complete sentence with an ellipsis. */
const PAUSE_PATTERN =
  /(?<=\b(?!(?:about|because|where|which|there|their|would|could|should|really|maybe|think)\b)\w{5,})(?:\.\.\.|…)$/;

const BE = "am|is|are|was|were|be|been|['’](?:s|re|m)";
const BEFORE_VERB =
  "I|you|we|they|he|she|it|to|just|can|could|will|would|have|has|had|and|but|['’](?:ve|ll|d)";
const PREPOSITION = 'of|in|on|for|with|about|from|into|at|through|by';

/** Each pattern runs only on text that contains its `trigger`. */
const INNER_RULES = [
  { trigger: 'really', pattern: /\b(?:really,? |just )(?=really )/g, replacement: '' },
  { trigger: 'gonna', pattern: /\bgonna\b/g, replacement: 'going to' },
  { trigger: 'cuz', pattern: /\bcuz\b/g, replacement: 'because' },
  { trigger: 'cause', pattern: / ['’]cause\b/g, replacement: ' because' },
  { trigger: 'gotta', pattern: /(?<=['’](?:ve|s) )gotta\b/g, replacement: 'got to' },
  {
    trigger: 'gotta',
    pattern: /(?<=\b(?:I|[Yy]ou|[Ww]e|[Tt]hey) (?:just )?)gotta\b/g,
    replacement: 'have to',
  },
  { trigger: 'kinda', pattern: /\bkinda\b/g, replacement: 'kind of' },
  // A tag between two clauses. In "left, right, and centre", it is a list item.
  {
    trigger: ', right, ',
    pattern:
      /(?<!\b(?:left|wrong)), right,(?= (?:I|we|you|they|it|because|so|but|which|where|if|when)\b)/g,
    replacement: ',',
  },
  {
    trigger: 'or whatever,',
    pattern: /,? or whatever(?=, (?:I|we|you|they|it|and|but|so)\b)/g,
    replacement: '',
  },
  // "like" between a conjunction and its clause.
  {
    trigger: ' like ',
    pattern:
      /(?<=\b(?:and|[Bb]ut|so)) like(?= (?:I|we|you|they|it|there|that)['’](?:s|re|ll) (?!said|been))/g,
    replacement: '',
  },
  { trigger: 'wanna', pattern: /\bwanna\b/g, replacement: 'want to' },
  {
    trigger: 'ally',
    pattern:
      /, (?:actually|basically|literally|essentially),(?= (?!and|but|so|which|because))/g,
    replacement: '',
  },
  {
    trigger: 'ly ',
    pattern: new RegExp(
      ` (?:actually|basically|literally|obviously|really(?<!\\b(?:what|who|that|you|I|we|they) really))(?<!(?:n['’]t|\\b(?:an?|not|never|than|or|taken?|it|so|more|less)) \\w+)(?= (?!${QUANTITY})\\w)`,
      'g'
    ),
    replacement: '',
  },
  {
    trigger: ' of ',
    pattern: new RegExp(
      ` (?:kind|sort) of(?:(?<=(?:\\b(?:${BE}|${BEFORE_VERB}|${PREPOSITION}|really|also)|,) \\w+ of)|(?<!\\b(?:some|any|what|th\\w+|an?|same) \\w+ of)(?= (?:an?|the|like|just) ))(?= (?!${QUANTITY}|(?:you|him|her|them) to)\\w)`,
      'gi'
    ),
    replacement: '',
  },
  {
    trigger: ' like ',
    pattern: new RegExp(
      ` like(?:(?<=\\b(?:${PREPOSITION}|because|if|where|when|really,|have|had|get|got) like)|(?<=\\b(?:${BE}) like)(?= (?:really|very|super|so|too|pretty|not|just|kind of|totally|good at|able to|way (?:more|less|too)) ))(?= (?!${QUANTITY}|minded)\\w)`,
      'g'
    ),
    replacement: '',
  },
  { trigger: 'very', pattern: /\bvery,? (?=very )/g, replacement: '' },
  { trigger: 'go ahead', pattern: /\bgo ahead and /g, replacement: '' },
  // A restart at a comma: "it's the, it's a cheap fix".
  {
    trigger: ', ',
    pattern:
      /\b(I|I'm|we|we're|you|you're|they|it|it's|that's|there's|the|a|to|in|if|when) (?:(?:is|was|are|were|have|just) )?(?:the|an?|my|your), (?=\1 )/gi,
    replacement: '',
  },
];

function removeInnerFillers(text: string): string {
  let result = text;
  for (const { trigger, pattern, replacement } of INNER_RULES) {
    if (result.includes(trigger)) result = result.replace(pattern, replacement);
  }
  return result;
}

/** Deletes the words of a spoken English sentence that add no meaning, outside quotations. */
export function tightenSentence(sentence: string): string {
  const parts = /["“]/.test(sentence) ? sentence.split(QUOTATION_PATTERN) : [sentence];
  const text = parts
    .map((part, index) => (index % 2 === 1 ? part : removeInnerFillers(part)))
    .join('')
    .replace(OPENING_FILLER_PATTERN, '')
    .replace(OPINION_PATTERN, '')
    .replace(CONTRAST_FILLER_PATTERN, 'But ');
  const endingStart = Math.max(0, text.length - 40);
  return capitalize(
    text.slice(0, endingStart) +
      text
        .slice(endingStart)
        .replace(PAUSE_PATTERN, '.')
        .replace(CLOSING_FILLER_PATTERN, '.')
  );
}
