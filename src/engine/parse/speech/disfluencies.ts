import { createWordSet } from '../../sentences/wordLists';
import { capitalize } from '../../text/sentenceCase';
import { endsWithTerminator } from '../textShape';
import { getWordKey, removeFalseStarts, removeRepeats } from './restarts';
import { CLAUSE_WORDS, NON_FINAL_WORDS } from './speechWords';

const SOUND =
  'music|applause|laugh|chuckl|cheer|sigh|cough|inaudible|unintelligible|indistinct|crosstalk|silence|pause|clears throat|noise';
/** "[Music]", "(audience laughs)", "*kazoo*", "♪" and inline timestamps. */
const SOUND_CUE_PATTERN = new RegExp(
  String.raw`\[[^[\]]{1,40}\]|\((?:\w+ ){0,2}(?:${SOUND})\w*(?: [\w:]+)?\)|\(\d+:\d\d(?::\d\d)?\)|\B\*[a-z ]{3,24}\*\B|[♪♫]`,
  'gi'
);

const HESITATIONS = createWordSet(
  'um umm ummm uh uhh uhm er erm ah hmm hm mm mmm mhm mm-hmm uh-huh'
);
/** Fillers only when punctuation sets them off: "a bucket, you know, and". */
const PARENTHETICAL_PATTERN =
  /(, |[.!?] |^)(?:(?:[Yy]ou know|I mean|[Ll]ike|[Yy]ou see|kind of|sort of), )+(\S+)|, (?:you know|right|okay)(\?)|, you know(?=\.)/g;
/** "like" after a determiner, or between a conjunction and its clause. */
const LIKE_PATTERN =
  /\b(?:(my|our|your|the|a|very) like (?!button|of|count|and|or|on|if)|([Aa]nd|[Bb]ut|[Ss]o|because) like (?=(?:if|when|we|they|it's|[Ii]'m) (?!said)))/g;
/** "you know" is a verb phrase after "do" or "if", and before an object. */
const YOU_KNOW_PATTERN =
  /\byou know(?<!\b(?:[Dd]o|[Dd]id|[Dd]on't|[Ii]f|[Aa]s|[Ww]hen|[Oo]nce|what|let|until|than|[Nn]ow|all|how|who|people|someone|things?|of) you know)(?:, | (?!(?:how|what|that|why|where|when|who|which|about|the|your|my|it|this|them|him|her|me|exactly|nothing|more|a lot|(?:some|any|every)(?:one|thing)|enough|better) |[A-HJ-Z]))/g;
/** Acknowledgements that open a sentence: "Yeah, okay, we tried it". */
const ACKNOWLEDGEMENT_PATTERN =
  /([.!?] |^)(?:(?:Yeah|Yep|Okay|OK|All right|Alright|Oh|Well|Right|So),(?: yeah,| okay,| well,| so,)* )+(\S+)/g;

export function removeSoundCues(text: string): string {
  if (!/[[(*♪♫]/.test(text)) return text;
  return text.replace(SOUND_CUE_PATTERN, '').replace(/ ([,.?!])(?= |$)/g, '$1');
}

/** "We, uh, tested" loses both commas, and "moisture, um, and" only one. */
function removeHesitations(words: string[]): string[] {
  const result: string[] = [];
  let isSentenceStart = false;
  words.forEach((word, index) => {
    const punctuation = word.length <= 9 ? /^([A-Z]?[a-z-]+)([,.?…]*)$/.exec(word) : null;
    if (
      !punctuation ||
      !HESITATIONS.has(punctuation[1].toLowerCase().replace(/-+$/, '')) ||
      (/\d$/.test(words[index - 1] ?? '') && word.startsWith('mm'))
    ) {
      result.push(isSentenceStart ? capitalize(word) : word);
      isSentenceStart = false;
      return;
    }
    const previousWord = result[result.length - 1];
    if (previousWord === undefined || endsWithTerminator(previousWord)) {
      isSentenceStart ||= /^[A-Z]/.test(word);
    } else if (/^[.?]$/.test(punctuation[2])) {
      result[result.length - 1] = previousWord.replace(/,$/, '') + punctuation[2];
    } else if (
      previousWord.endsWith(',') &&
      !isClauseComma(previousWord, words[index + 1] ?? '')
    ) {
      result[result.length - 1] = previousWord.slice(0, -1);
    }
  });
  return result;
}

/** True when the comma after `previousWord` would be there without the filler that follows. */
function isClauseComma(previousWord: string, nextWord: string): boolean {
  const key = getWordKey(previousWord);
  if (NON_FINAL_WORDS.has(key)) return false;
  return CLAUSE_WORDS.has(getWordKey(nextWord)) || /\d,$|^[A-Z]/.test(previousWord);
}

function removeParentheticals(text: string): string {
  return text.replace(
    PARENTHETICAL_PATTERN,
    (_, boundary?: string, nextWord = '', tag?: string, index = 0) => {
      if (boundary === undefined) return tag ? '.' : '';
      if (boundary !== ', ') return boundary + capitalize(nextWord);
      const previousWord = text.slice(text.lastIndexOf(' ', index) + 1, index + 1);
      return (isClauseComma(previousWord, nextWord) ? ', ' : ' ') + nextWord;
    }
  );
}

function removeFromUnquotedText(text: string): string {
  const hasDash = text.includes('--');
  const spacedText = text.includes('...')
    ? text.replace(/\b([Uu][mh])\.\.\.(?=\w)/g, '$1, ')
    : text;
  const words = (
    hasDash ? spacedText.replace(/([a-zI]) ?-- ?(?=\w)/g, '$1-- ') : spacedText
  ).split(' ');
  let result = removeHesitations(words).join(' ');
  if (result.includes(' like ')) result = result.replace(LIKE_PATTERN, '$1$2 ');
  if (result.includes(',')) {
    result = result.replace(
      ACKNOWLEDGEMENT_PATTERN,
      (_, boundary: string, nextWord: string) => boundary + capitalize(nextWord)
    );
    result = removeParentheticals(result);
  }
  if (result.includes('you know')) result = result.replace(YOU_KNOW_PATTERN, '');
  result = removeRepeats(result.split(' ')).join(' ');
  return hasDash ? removeFalseStarts(result) : result;
}

/** Removes English fillers, stutters and false starts outside quotation marks. */
export function removeDisfluencies(text: string): string {
  return text
    .split(/("[^"]{1,240}"|“[^“”]{1,240}”)/)
    .map((part, index) => (index % 2 === 1 ? part : removeFromUnquotedText(part)))
    .join('');
}
