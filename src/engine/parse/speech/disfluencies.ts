import { capitalize } from '../../text/sentenceCase';
import { endsWithTerminator } from '../textShape';
import { normalizeWords, removeFalseStarts, removeRepeats } from './restarts';
import { CLAUSE_WORDS, NON_FINAL_WORDS } from './speechWords';

const SOUND =
  'music|applause|laugh|chuckl|cheer|sigh|cough|inaudible|unintelligible|indistinct|crosstalk|silence|pause|clears throat|noise';
/** "[Music]", "(audience laughs)", "*kazoo*", "♪" and inline timestamps. */
const SOUND_CUE_PATTERN = new RegExp(
  String.raw`\\?\[[^[\]]{1,40}\]|\((?:\w+ ){0,2}(?:${SOUND})\w*(?: [\w:]+)?\)|\(\d+:\d\d(?::\d\d)?\)|\B\*[a-z ]{3,24}\*\B|[♪♫]`,
  'gi'
);

/** "mm" after a number is a unit. */
const HESITATION = String.raw`(?:[Uu]h-huh|[Mm]m-hmm|[Uu](?:h+m?|m+)|[Ee]rm?|[Aa]h|[Hh]m+|[Mm]h?m+(?<!\d mm))(?:(?:[,.?…]|--)?(?: |$)|\.\.\. ?)`;
/** A filler only when punctuation sets it off: "a bucket, you know, and". */
const ASIDE = '(?:[Yy]ou know|I mean|[Ll]ike|[Yy]ou see|kind of|sort of), ';
/** A filler only at the start of a sentence or after another: "Yeah, okay, we tried". */
const ACKNOWLEDGEMENT = '(?:Yeah|Yep|Okay|OK|All right|Alright|Oh|Well|Right|So), ';
const FILLER_RUN_PATTERN = new RegExp(
  `((?<![^ ])(?:${HESITATION}|(?<=^|[,.!?] )(?:${ASIDE}|${ACKNOWLEDGEMENT}))` +
    `(?:${HESITATION}|${ASIDE}|${ACKNOWLEDGEMENT}|(?:yeah|okay|well|so), ){0,20})`
);
/** Equivalent in text with no commas, and three times as fast. */
const HESITATION_RUN_PATTERN = new RegExp(`(\\b(?<![^ ])(?:${HESITATION}){1,21})`);

const TAG_QUESTION_PATTERN = /, (?:(?:you know|right|okay)\?|you know\.)/g;
/** "like" after a determiner, or between a conjunction and its clause. */
const LIKE_PATTERN =
  / like(?:(?<=\b(?:my|our|your|the|a|very) like)(?= (?!(?:button|of|count|and|or|on|if)\b))|(?<=\b(?:[Aa]nd|[Bb]ut|[Ss]o|because) like)(?= (?:if|when|we|they|it's|[Ii]'m) (?!said)))/g;
/** "you know" is a verb phrase after "do" or "if", and before an object. */
const YOU_KNOW_PATTERN =
  /\byou know(?<!\b(?:[Dd]o|[Dd]id|[Dd]on't|[Ii]f|[Aa]s|[Ww]hen|[Oo]nce|what|let|until|than|[Nn]ow|all|how|who|people|someone|things?|of) you know)(?:, | (?!(?:how|what|that|why|where|when|who|which|about|the|your|my|it|this|them|him|her|me|exactly|nothing|more|a lot|(?:some|any|every)(?:one|thing)|enough|better)\b|[A-HJ-Z]))/g;
const QUOTATION_PATTERN = /("[^"]{1,240}"|“[^“”]{1,240}”)/;

export function removeSoundCues(text: string): string {
  if (!/[[(*♪♫]/.test(text)) return text;
  return text
    .replace(SOUND_CUE_PATTERN, '')
    .replace(/(?:, +(?=[.;?!])| (?=[,.?!]))(.)(?= |$)/g, '$1');
}

/** True when the comma after `previousWord` would be there without the filler after it. */
function isClauseComma(previousWord: string, nextWord: string): boolean {
  if (NON_FINAL_WORDS.has(normalizeWords(previousWord))) return false;
  return CLAUSE_WORDS.has(normalizeWords(nextWord)) || /\d,$|^[A-Z]/.test(previousWord);
}

/** "We, uh, tested" loses both commas, and "moisture, um, and" only one. */
function repairPunctuation(before: string, filler: string, after: string): string {
  const text = before.trimEnd();
  if (text === '' || endsWithTerminator(text)) return before;
  const terminator = /[a-z]([.?]) ?$/.exec(filler)?.[1];
  if (terminator) return `${text.replace(/,$/, '')}${terminator} `;
  const previousWord = text.slice(text.lastIndexOf(' ') + 1);
  const isFillerComma =
    text.endsWith(',') && !isClauseComma(previousWord, after.split(' ', 1)[0]);
  return isFillerComma ? `${text.slice(0, -1)} ` : before;
}

function removeFillers(text: string): string {
  // The pattern's group makes the parts alternate between speech and fillers.
  const parts = text.split(
    text.includes(', ') ? FILLER_RUN_PATTERN : HESITATION_RUN_PATTERN
  );
  for (let index = 1; index < parts.length; index += 2) {
    const [before, filler, after] = parts.slice(index - 1, index + 2);
    const opensSentence =
      /^[A-Z]/.test(filler) && (before === '' || endsWithTerminator(before.trimEnd()));
    parts[index - 1] = repairPunctuation(before, filler, after);
    parts[index] = '';
    if (opensSentence) parts[index + 1] = capitalize(after);
  }
  return parts.join('');
}

/** Removes the fillers and tag questions that punctuation sets off. */
export function removePunctuatedFillers(text: string): string {
  return removeFillers(text).replace(TAG_QUESTION_PATTERN, '.');
}

function removeFromUnquotedText(text: string): string {
  const hasDash = text.includes('--');
  let result = hasDash ? text.replace(/([a-zI]) ?-- ?(?=\w)/g, '$1-- ') : text;
  result = removePunctuatedFillers(result);
  if (result.includes(' like ')) result = result.replace(LIKE_PATTERN, '');
  if (result.includes('you know')) result = result.replace(YOU_KNOW_PATTERN, '');
  result = removeRepeats(result);
  return hasDash ? removeFalseStarts(result) : result;
}

/** Removes English fillers, stutters and false starts outside quotation marks. */
export function removeDisfluencies(text: string): string {
  return text
    .split(QUOTATION_PATTERN)
    .map((part, index) => (index % 2 === 1 ? part : removeFromUnquotedText(part)))
    .join('');
}
